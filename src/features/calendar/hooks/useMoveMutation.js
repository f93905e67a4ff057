import { useQueryClient } from '@tanstack/react-query';

import { showMoveRefusal } from './useMoveRequest';
import { showSuccessToast } from '../../../components';
import { playErrorHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { waitForCalendar } from '../../../queries/calendar';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { isUnknownOutcome } from '../../../utils/errorMessages';

/** Saves a move or a swap. An unknown outcome does not call `onSettle`, so the user can retry. */
export function useMoveMutation(write, successMessage, onSettle) {
  const queryClient = useQueryClient();
  const propertyId = usePropertyId();
  return useWrite({
    ...write,
    async onSuccess() {
      // The dropped bar stays until the grid has the new data, so that the stay does not jump back.
      await waitForCalendar(queryClient, propertyId);
      showSuccessToast(successMessage);
      onSettle(true);
    },
    onError(error) {
      if (isUnknownOutcome(error)) {
        playErrorHaptic();
      } else {
        showMoveRefusal(error);
        onSettle(false);
      }
    },
  });
}
