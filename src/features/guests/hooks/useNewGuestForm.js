import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast, showToastForError } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import { buildGuestCreation } from '../../../queries/guests';
import { waitForReservation } from '../../../queries/reservations';
import { buildStatusChange } from '../../../queries/reservationWrites';
import { buildUndoAction } from '../../registration/undoActions';
import { guestSchema } from '../guestForm';

/**
 * Adds a guest to `reservation`. With `isCheckingIn`, it then checks the reservation in. Saving
 * lasts until the optional `onAdded(savedGuest)` resolves.
 */
export function useNewGuestForm({ reservation, defaultValues, isCheckingIn, onAdded }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const checkInMutation = useWrite(buildStatusChange());
  const undoMutation = useWrite({
    ...buildStatusChange(),
    onSuccess: ({ mainGuestName: guestName }) =>
      showSuccessToast(t('reservations.actionResults.undo_check_in', { guestName })),
    onError: showToastForError,
  });

  // Catches its error, because a retry of the form would add the stored guest again.
  async function completeCheckIn() {
    try {
      const checkedIn = await checkInMutation.mutateAsync({ actionName: 'check_in', reservation });
      showSuccessToast(
        t('guestForm.checkedIn'),
        buildUndoAction('check_in', checkedIn, undoMutation.mutate),
      );
    } catch (error) {
      showErrorToast(t('guestForm.checkInFailed', { context: error.code }));
    }
  }

  return useMutationForm({
    schema: guestSchema,
    defaultValues,
    ...buildGuestCreation(reservation.id),
    async onSuccess(guest) {
      if (isCheckingIn) await completeCheckIn();
      else showSuccessToast(t('guestForm.added'));
      await onAdded?.(guest);
      await waitForReservation(queryClient, reservation);
    },
  });
}
