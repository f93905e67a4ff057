import { useQueryClient } from '@tanstack/react-query';

import { useWrite } from '../../../hooks/useWrite';
import { cacheReservation } from '../../../queries/reservations';
import { buildStatusChange } from '../../../queries/reservationWrites';

/** A write that takes `{ actionName, reservation, fields }`. */
export function useStatusChange({ onSuccess, onError }) {
  const queryClient = useQueryClient();
  return useWrite({
    ...buildStatusChange(),
    onSuccess(reservation, { actionName }) {
      cacheReservation(queryClient, reservation);
      onSuccess(reservation, actionName);
    },
    onError: (error, { reservation }) => onError(error, reservation),
  });
}
