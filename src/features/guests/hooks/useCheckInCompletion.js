import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildStatusChange } from '../../../queries/reservationWrites';
import { buildUndoAction } from '../../registration/undoActions';

/**
 * Returns a function that checks `reservation` in after its guests are saved. The group of texts
 * `textGroup` has the messages `checkedIn` and `checkInFailed`.
 */
export function useCheckInCompletion(reservation, textGroup) {
  const { t } = useTranslation();
  const checkInMutation = useWrite(buildStatusChange());
  const undoMutation = useWrite({
    ...buildStatusChange(),
    onSuccess: ({ mainGuestName: guestName }) =>
      showSuccessToast(t('reservations.actionResults.undo_check_in', { guestName })),
    onError: showToastForError,
  });

  // Catches its error, because a retry of the caller's write would add the stored guests again.
  return async function completeCheckIn() {
    try {
      const checkedIn = await checkInMutation.mutateAsync({ actionName: 'check_in', reservation });
      showSuccessToast(
        t(`${textGroup}.checkedIn`),
        buildUndoAction('check_in', checkedIn, undoMutation.mutate),
      );
    } catch (error) {
      showErrorToast(t(`${textGroup}.checkInFailed`, { context: error.code }));
    }
  };
}
