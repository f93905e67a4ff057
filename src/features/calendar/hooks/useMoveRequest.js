import { useState } from 'react';

import { showErrorToast } from '../../../components';
import { i18n } from '../../../i18n';
import { fetchMoveProposal, fetchSwapProposal } from '../../../services/calendar';
import { countDaysBetween, shiftDate } from '../../../utils/dates';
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

/** A swap keeps the dates, so after a shift of `dayCount` it can involve other stays than the drop. */
function isDroppedOnSwappedStay([draggedMove, ...otherMoves], dayCount) {
  const fromDate = shiftDate(draggedMove.fromDate, dayCount);
  const toDate = shiftDate(draggedMove.toDate, dayCount);
  return otherMoves.some((move) => move.fromDate <= toDate && fromDate <= move.toDate);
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
    const moves = await fetchSwapProposal(query);
    if (isDroppedOnSwappedStay(moves, countDaysBetween(night, targetNight))) {
      return { swap: { query, moves } };
    }
    showMoveRefusal(moveError);
  } catch (swapError) {
    showMoveRefusal(moveError, describeSwapRefusal(swapError, sourceUnit));
  }
  return null;
}

/**
 * `requestMove` has a dropped bar checked and confirmed, and resolves to whether it moved. It calls
 * `onSwapOffer` if the stay would keep its dates and swap units instead.
 */
export function useMoveRequest() {
  const [move, setMove] = useState(null);
  const [openMove, setOpenMove] = useState(null);

  async function requestMove(drop, onSwapOffer) {
    const change = await proposeChange(drop);
    if (!change) return false;
    if (change.swap) onSwapOffer();
    return new Promise((resolve) => {
      const newMove = { ...change, targetUnit: drop.targetUnit, resolve };
      setMove(newMove);
      setOpenMove(newMove);
    });
  }

  function settleMove(isMoved) {
    // The response to a move whose sheet was closed must leave the next move's sheet open.
    setOpenMove((currentMove) => (currentMove === move ? null : currentMove));
    move.resolve(isMoved);
  }

  return { move, isOpen: openMove !== null, requestMove, settleMove };
}
