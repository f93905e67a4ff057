import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getCalendarQueryKey } from './useCalendarQuery';
import { showMoveRefusal } from './useMoveRequest';
import { showSuccessToast } from '../../../components';
import { moveReservation } from '../../../services/reservationActions';
import { updateReservation } from '../../../services/reservations';

function sendMove({ proposal, targetUnit }, totalPrice) {
  const { reservation, arrival, departure, fromDate, violations } = proposal;
  const { id, version, adults, mainGuestName } = reservation;
  const overrideRestrictions = violations.length > 0;
  const fields = { version, unitId: targetUnit.id, totalPrice, overrideRestrictions };
  return arrival === reservation.arrival
    ? moveReservation(id, { ...fields, fromDate })
    : updateReservation(id, { ...fields, arrival, departure, adults, mainGuestName });
}

/** Saves `move`. The mutation takes the new total price, or null to keep the agreed one. */
export function useMoveMutation(move, onSettle) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (totalPrice) => sendMove(move, totalPrice),
    async onSuccess({ propertyId }) {
      // The dropped bar stays until the grid has the new data, so that the stay does not jump back.
      await queryClient.refetchQueries(
        { queryKey: getCalendarQueryKey(propertyId), type: 'active' },
        { cancelRefetch: false },
      );
      showSuccessToast(t('calendar.move.done'));
      onSettle(true);
    },
    onError(error) {
      showMoveRefusal(error);
      onSettle(false);
    },
  });
}
