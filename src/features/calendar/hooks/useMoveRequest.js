import { showErrorToast } from '../../../components';
import { useSheetState } from '../../../hooks/useSheetState';
import { i18n } from '../../../i18n';
import { fetchMoveProposal, fetchSwapProposal } from '../../../services/calendar';
import { describeRefusal } from '../../../utils/refusalMessages';

export function showMoveRefusal(error, swapRefusal) {
  const reason = [describeRefusal(error), swapRefusal].filter(Boolean).join(' ');
  showErrorToast(i18n.t('calendar.move.refused', { reason }));
}

/** Returns nothing for an error that the refusal of the move already explains. */
function describeSwapRefusal(error, sourceUnit) {
  if (error.code === 'overlap') {
    return i18n.t('calendar.swap.refusals.taken', { unitName: sourceUnit.name });
  }
  if (error.code === 'restriction_violation') return i18n.t('calendar.swap.refusals.restricted');
  const isTooSmall = error.details?.fieldErrors?.[0].code === 'too_many_guests';
  return isTooSmall ? i18n.t('calendar.swap.refusals.tooSmall') : undefined;
}

/** Resolves to `{ proposal }` for a move, to `{ swap }` for a swap, or to null after a refusal. */
async function proposeChange({ reservationId, sourceUnit, targetUnit, night, targetNight }) {
  const query = { reservationId, unitId: targetUnit.id, night };
  let moveError;
  try {
    return { proposal: await fetchMoveProposal({ ...query, targetNight }) };
  } catch (error) {
    moveError = error;
  }
  if (moveError.code !== 'overlap' || targetUnit.id === sourceUnit.id) {
    showMoveRefusal(moveError);
    return null;
  }
  try {
    return { swap: { query, moves: await fetchSwapProposal(query) } };
  } catch (swapError) {
    showMoveRefusal(moveError, describeSwapRefusal(swapError, sourceUnit));
    return null;
  }
}

/**
 * `requestMove` has a dropped bar checked and confirmed, and resolves to whether it moved. It calls
 * `onSwapOffer` if the stay would keep its dates and swap units instead.
 */
export function useMoveRequest() {
  const { subject, isOpen, openSheet, closeSheet } = useSheetState();

  async function requestMove(drop, onSwapOffer) {
    const change = await proposeChange(drop);
    if (!change) return false;
    if (change.swap) onSwapOffer();
    const { sourceUnit, targetUnit } = drop;
    return new Promise((resolve) => openSheet({ ...change, sourceUnit, targetUnit, resolve }));
  }

  function settleMove(isMoved) {
    closeSheet();
    subject.resolve(isMoved);
  }

  return { move: subject, isOpen, requestMove, settleMove };
}
