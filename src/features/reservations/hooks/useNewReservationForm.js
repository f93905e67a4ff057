import { useQueryClient } from '@tanstack/react-query';

import { useMutationForm } from '../../../hooks/useMutationForm';
import { createReservation } from '../../../services/reservations';
import { useStaleFeedRefresh } from '../../feeds/hooks/useStaleFeedRefresh';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useToday } from '../../properties/hooks/useToday';
import { createReservationSchema, getNewReservationValues } from '../reservationForm';
import { cacheReservation } from './useReservationQuery';

/** Without arguments, the stay is tonight in the first free unit. */
export function useNewReservationForm(params = {}) {
  const queryClient = useQueryClient();
  const { currency } = useCurrentProperty();
  const today = useToday();
  useStaleFeedRefresh();
  return useMutationForm({
    schema: createReservationSchema(currency),
    defaultValues: getNewReservationValues({ ...params, arrival: params.arrival ?? today }),
    mutationFn: createReservation,
    onSuccess: (reservation) => cacheReservation(queryClient, reservation),
  });
}
