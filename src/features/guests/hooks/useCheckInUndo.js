import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { cacheReservation } from '../../../queries/reservations';
import { buildStatusChange } from '../../../queries/reservationWrites';
import { buildUndoAction } from '../../registration/undoActions';

/** Returns a function that builds the Undo button of the toast for a checked-in reservation. */
export function useCheckInUndo() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useWrite({
    ...buildStatusChange(),
    onSuccess(reservation) {
      cacheReservation(queryClient, reservation);
      const guestName = reservation.mainGuestName;
      showSuccessToast(t('reservations.actionResults.undo_check_in', { guestName }));
    },
    onError: showToastForError,
  });
  return (reservation) => buildUndoAction('check_in', reservation, mutation.mutate);
}
