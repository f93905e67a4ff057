import { useTranslation } from 'react-i18next';

import { useCheckInUndo } from './useCheckInUndo';
import { showErrorToast, showSuccessToast } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildStatusChange } from '../../../queries/reservationWrites';

/**
 * Returns a function that checks `reservation` in after its guests are saved. The group of texts
 * `textGroup` has the messages `checkedIn` and `checkInFailed`.
 */
export function useCheckInCompletion(reservation, textGroup) {
  const { t } = useTranslation();
  const checkInMutation = useWrite(buildStatusChange());
  const buildUndoButton = useCheckInUndo();

  // Catches its error, because a retry of the caller's write would add the stored guests again.
  return async function completeCheckIn() {
    try {
      const checkedIn = await checkInMutation.mutateAsync({ actionName: 'check_in', reservation });
      showSuccessToast(t(`${textGroup}.checkedIn`), buildUndoButton(checkedIn));
    } catch (error) {
      showErrorToast(t(`${textGroup}.checkInFailed`, { context: error.code }));
    }
  };
}
