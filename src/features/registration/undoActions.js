import { appendCancellationWarning, describeCancellation } from './cancellationTexts';
import { confirmAction } from '../../components';
import { i18n } from '../../i18n';

const UNDO_NAMES_BY_ACTION = { check_in: 'undo_check_in', check_out: 'undo_check_out' };

/** `actionName` is "undo_check_in" or "undo_check_out". */
export function confirmUndo(actionName, { mainGuestName, guests }) {
  const message = i18n.t(`reservations.undo.${actionName}.message`, { guestName: mainGuestName });
  return confirmAction({
    icon: 'undo',
    title: i18n.t(`reservations.undo.${actionName}.title`),
    message: appendCancellationWarning(message, actionName === 'undo_check_in' ? guests : []),
    confirmLabel: i18n.t(`reservations.actions.${actionName}`),
  });
}

/** Returns the Undo button of the toast after `actionName`, if that action can be undone. */
export function buildUndoAction(actionName, reservation, changeStatus) {
  const undoName = UNDO_NAMES_BY_ACTION[actionName];
  if (!undoName) return undefined;
  // Only a cancelled registration is worth a second tap.
  const asksFirst = undoName === 'undo_check_in' && describeCancellation(reservation.guests) !== '';
  return {
    label: i18n.t('reservations.actions.undo'),
    async onPress() {
      if (asksFirst && !(await confirmUndo(undoName, reservation))) return;
      changeStatus({ actionName: undoName, reservation });
    },
  };
}
