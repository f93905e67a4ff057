import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showMoveRefusal } from './useMoveRequest';
import { showSuccessToast } from '../../../components';
import { playErrorHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { waitForCalendar } from '../../../queries/calendar';
import { buildProposedMove } from '../../../queries/reservationWrites';
import { isUnknownOutcome } from '../../../utils/errorMessages';

/** Saves `move`. An unknown outcome does not call `onSettle`, so that the user can retry. */
export function useMoveMutation(move, onSettle) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite({
    ...buildProposedMove(move),
    async onSuccess({ propertyId }) {
      // The dropped bar stays until the grid has the new data, so that the stay does not jump back.
      await waitForCalendar(queryClient, propertyId);
      showSuccessToast(t('calendar.move.done'));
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
