import { useMutation, useQueryClient } from '@tanstack/react-query';

import { cacheReservation } from './useReservationQuery';
import {
  cancelReservation,
  checkInReservation,
  checkOutReservation,
  markNoShow,
  releaseNights,
} from '../../../services/reservationActions';
import { fetchReservation } from '../../../services/reservations';

const REQUESTS_BY_ACTION = {
  check_in: checkInReservation,
  check_out: checkOutReservation,
  cancel: cancelReservation,
  no_show: markNoShow,
  release_nights: releaseNights,
};

const STALE_DATA_ERROR_CODES = ['version_conflict', 'invalid_transition'];

async function sendStatusChange({ actionName, reservation, fields }) {
  const version = reservation.version ?? (await fetchReservation(reservation.id)).version;
  return REQUESTS_BY_ACTION[actionName](reservation.id, { version, ...fields });
}

/** A mutation of `{ actionName, reservation, fields }`. A refusal due to stale data reloads it. */
export function useStatusChange({ onSuccess, onError }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendStatusChange,
    onSuccess(reservation, { actionName }) {
      cacheReservation(queryClient, reservation);
      onSuccess(reservation, actionName);
    },
    onError(error, { reservation }) {
      if (STALE_DATA_ERROR_CODES.includes(error.code)) queryClient.invalidateQueries();
      onError(error, reservation);
    },
  });
}
