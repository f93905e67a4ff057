import { showErrorToast } from '../../../components';
import { useSheetState } from '../../../hooks/useSheetState';
import { i18n } from '../../../i18n';
import { fetchMoveProposal } from '../../../services/calendar';
import { describeRefusal } from '../../../utils/refusalMessages';

export function showMoveRefusal(error) {
  showErrorToast(i18n.t('calendar.move.refused', { reason: describeRefusal(error) }));
}

/** `requestMove` has a dropped bar checked and confirmed, and resolves to whether it moved. */
export function useMoveRequest() {
  const { subject, isOpen, openSheet, closeSheet } = useSheetState();

  async function requestMove({ reservationId, sourceUnit, targetUnit, night, targetNight }) {
    try {
      const params = { reservationId, unitId: targetUnit.id, night, targetNight };
      const proposal = await fetchMoveProposal(params);
      return new Promise((resolve) => openSheet({ proposal, sourceUnit, targetUnit, resolve }));
    } catch (error) {
      showMoveRefusal(error);
      return false;
    }
  }

  function settleMove(isMoved) {
    closeSheet();
    subject.resolve(isMoved);
  }

  return { move: subject, isOpen, requestMove, settleMove };
}
