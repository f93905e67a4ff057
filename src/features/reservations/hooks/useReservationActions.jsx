import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast, showToastForError } from '../../../components';
import { startCall } from '../../../components/contactLinks';
import { playErrorHaptic, playImpactHaptic, playSuccessHaptic } from '../../../device/haptics';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useSheetState } from '../../../hooks/useSheetState';
import { useWrite } from '../../../hooks/useWrite';
import { buildGroupCreation } from '../../../queries/groups';
import { cacheReservation } from '../../../queries/reservations';
import { buildStatusChange } from '../../../queries/reservationWrites';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { findFieldErrorMessage } from '../../../utils/errorMessages';
import { describeRefusal } from '../../../utils/refusalMessages';
import { confirmUnreadyCheckIn, isUnitUnready } from '../../cleaning/readiness';
import { MessageSheet } from '../../messages/components/MessageSheet';
import { buildUndoAction, confirmUndo } from '../../registration/undoActions';
import { confirmAddingContact, confirmCancellation, confirmRelease } from '../actionConfirmations';
import { ActionSheet } from '../components/actions/ActionSheet';
import { buildRebookingParams, canRestoreBooking, hasOnlineCheckIn } from '../reservationActions';

const ACTIONS_OFFERING_REBOOKING = ['cancel', 'no_show'];

const SCREENS_BY_ACTION = {
  add_guest: 'GuestForm',
  edit: 'EditReservation',
  guest_page: 'GuestLink',
  history: 'ReservationHistory',
  move: 'MoveReservation',
  open_bill: 'Bill',
  record_payment: 'PaymentForm',
  review_check_in: 'OnlineCheckIn',
  scan_id: 'ScanDocument',
};

/**
 * The actions on any reservation. A screen calls this once and renders `sheets`.
 *
 * `checkIn`, `checkOut` and `openActionSheet` need only `reservation.id`; `runAction` takes a
 * ReservationDetail. A screen that has its own "Book again" button sets `offersRebooking` to false.
 */
export function useReservationActions({ offersRebooking = true } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const property = useCurrentProperty();
  const today = useToday();
  const { subject: sheet, isOpen: isSheetOpen, openSheet, closeSheet } = useSheetState();
  const messageSheet = useSheetState();
  const statusChange = useWrite({
    ...buildStatusChange(),
    onSuccess: handleSuccess,
    onError: handleError,
  });
  const groupCreation = useWrite({
    ...buildGroupCreation(property.id),
    getSubject: ({ reservationIds }) => `group ${reservationIds}`,
    onSuccess: (group) => openScreen('Group', { groupId: group.id }),
    onError: showToastForError,
  });
  // A fast check-in puts Check out, or the next guest's Check in, under a double tap's second tap.
  const { isPaused, pauseTaps } = useDoubleTapGuard();

  function openScreen(screenName, params) {
    closeSheet();
    navigation.navigate(screenName, params);
  }

  function openMessageSheet(reservationId) {
    closeSheet();
    messageSheet.openSheet(reservationId);
  }

  function changeStatus(actionName, reservation, fields) {
    if (!statusChange.isPending) statusChange.mutate({ actionName, reservation, fields });
  }

  function handleSuccess(reservation, { actionName }) {
    cacheReservation(queryClient, reservation);
    const resultMessage = t(`reservations.actionResults.${actionName}`, {
      guestName: reservation.mainGuestName,
    });
    if (offersRebooking && ACTIONS_OFFERING_REBOOKING.includes(actionName)) {
      // The sheet states the result, because a toast would cover its buttons.
      playSuccessHaptic();
      openSheet({ name: 'rebooking', reservation, resultMessage });
    } else {
      showSuccessToast(
        resultMessage,
        buildUndoAction(actionName, reservation, statusChange.mutate),
      );
      closeSheet();
      if (actionName === 'rebook')
        openScreen('ReservationDetail', { reservationId: reservation.id });
    }
  }

  function handleError(error, { reservation }) {
    const fieldErrorMessage = findFieldErrorMessage(error);
    if (error.code === 'guest_required') {
      openScreen('GuestForm', { reservationId: reservation.id, isCheckingIn: true });
    } else if (error.code === 'version_conflict' && navigation.isFocused()) {
      // The toast's Undo outlives the screen, and with it the sheet.
      playErrorHaptic();
      openSheet({ name: 'conflict', reservation, error });
    } else if (fieldErrorMessage) {
      showErrorToast(fieldErrorMessage);
    } else if (error.code === 'restriction_violation') {
      openSheet({ name: 'rebooking', reservation, error });
    } else if (error.code === 'overlap') {
      showErrorToast(describeRefusal(error));
    } else {
      showToastForError(error);
    }
  }

  async function runAction(actionName, reservation) {
    const { id: reservationId, phone, email } = reservation;
    if (isPaused && ['check_in', 'check_out'].includes(actionName)) return;
    if (actionName === 'check_in' && hasOnlineCheckIn(reservation)) {
      await runAction('review_check_in', reservation);
      return;
    }
    const isUnready = actionName === 'check_in' && isUnitUnready(reservation, property);
    if (isUnready && !(await confirmUnreadyCheckIn(reservation, today))) return;
    playImpactHaptic();
    switch (actionName) {
      case 'accept':
      case 'decline':
      case 'confirm':
      case 'check_in':
        pauseTaps();
        changeStatus(actionName, reservation);
        break;
      case 'menu':
      case 'check_out':
      case 'add_night':
      case 'extend_hold':
      case 'no_show':
        openSheet({ name: actionName, reservation });
        break;
      case 'cancel':
        if (reservation.paidAmount > 0) openSheet({ name: actionName, reservation });
        else if (await confirmCancellation(reservation)) {
          changeStatus(actionName, reservation, { expectedBalance: '0' });
        }
        break;

      case 'undo_check_in':
      case 'undo_check_out':
        if (await confirmUndo(actionName, reservation)) changeStatus(actionName, reservation);
        break;
      case 'release_nights':
        if (await confirmRelease(reservation)) changeStatus(actionName, reservation);
        break;
      case 'make_group':
        groupCreation.mutate({ name: reservation.mainGuestName, reservationIds: [reservationId] });
        break;
      case 'call':
        if (phone) startCall(phone);
        else if (await confirmAddingContact(actionName)) runAction('edit', reservation);
        break;
      case 'message':
        if (phone || email) openMessageSheet(reservationId);
        else if (await confirmAddingContact(actionName)) runAction('edit', reservation);
        break;
      case 'book_again':
        if (canRestoreBooking(reservation, today)) openSheet({ name: 'rebooking', reservation });
        else runAction('book_other_stay', reservation);
        break;
      case 'add_charge':
        openScreen('Bill', { reservationId, isAddingCharge: true });
        break;
      case 'book_other_stay':
        openScreen('NewReservation', buildRebookingParams(reservation, today));
        break;
      default:
        openScreen(SCREENS_BY_ACTION[actionName], { reservationId });
    }
  }

  const actions = {
    checkIn: (reservation) => runAction('check_in', reservation),
    checkOut: (reservation) => runAction('check_out', reservation),
    openActionSheet: (reservation) => runAction('menu', reservation),
    runAction,
    changeStatus,
    /** True just after a tap on Check in, while check-in and check-out are ignored. */
    isPaused,
    /** `{ actionName, reservation }` of the status change that is being saved, or null. */
    pendingChange: statusChange.isPending ? statusChange.variables : null,
  };
  const isUnanswered = statusChange.isPending || statusChange.isOutcomeUnknown;
  return {
    ...actions,
    sheets: (
      <>
        {sheet && (
          <ActionSheet
            {...sheet}
            isOpen={isSheetOpen}
            onClose={closeSheet}
            actions={actions}
            unansweredChange={isUnanswered ? statusChange.variables : null}
          />
        )}
        <MessageSheet
          reservationId={messageSheet.subject}
          isOpen={messageSheet.isOpen}
          onClose={messageSheet.closeSheet}
        />
      </>
    ),
  };
}
