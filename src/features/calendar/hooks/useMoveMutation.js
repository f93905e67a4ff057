import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showMoveRefusal } from './useMoveRequest';
import { showSuccessToast } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { waitForCalendar } from '../../../queries/calendar';
import { buildProposedMove } from '../../../queries/reservationWrites';

/** Saves `move`. The mutation takes the new total price, or null to keep the agreed one. */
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
      showMoveRefusal(error);
      onSettle(false);
    },
  });
}
