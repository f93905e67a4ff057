import { canAddGuest } from '../../utils/guestList';

/** An action without `isAvailable` is available when the server names it as allowed. */
const ACTIONS = [
  { name: 'confirm', icon: 'check', tint: 'green' },
  { name: 'extend_hold', icon: 'timer-sand', tint: 'purple' },
  { name: 'check_in', icon: 'login', tint: 'green' },
  { name: 'check_out', icon: 'logout', tint: 'amber' },
  {
    name: 'book_again',
    icon: 'calendar-refresh-outline',
    tint: 'green',
    isAvailable: (reservation) => !reservation.isActive,
  },
  { name: 'release_nights', icon: 'lock-open-variant-outline', tint: 'blue' },
  {
    name: 'call',
    icon: 'phone-outline',
    tint: 'green',
    worksOffline: true,
    isAvailable: () => true,
  },
  {
    name: 'message',
    icon: 'message-text-outline',
    tint: 'blue',
    worksOffline: true,
    isAvailable: () => true,
  },
  { name: 'scan_id', icon: 'line-scan', tint: 'purple', isAvailable: canAddGuest },
  {
    name: 'add_guest',
    icon: 'account-plus-outline',
    tint: 'blue',
    isAvailable: canAddGuest,
  },
  {
    name: 'open_bill',
    icon: 'receipt-text-outline',
    tint: 'blue',
    worksOffline: true,
    isAvailable: () => true,
  },
  {
    name: 'add_charge',
    icon: 'cart-plus',
    tint: 'blue',
    isAvailable: (reservation) => !reservation.isCancelled,
  },
  { name: 'record_payment', icon: 'cash', tint: 'green', isAvailable: () => true },
  {
    name: 'guest_page',
    icon: 'cellphone-link',
    tint: 'blue',
    isAvailable: () => true,
  },
  { name: 'move', icon: 'swap-horizontal', tint: 'purple' },
  { name: 'edit', icon: 'pencil-outline', tint: 'amber', isAvailable: () => true },
  {
    name: 'make_group',
    icon: 'account-group-outline',
    tint: 'blue',
    isAvailable: (reservation) => reservation.isActive && !reservation.groupId,
  },
  { name: 'undo_check_in', icon: 'undo', tint: 'grey' },
  { name: 'undo_check_out', icon: 'undo', tint: 'grey' },
  { name: 'no_show', icon: 'account-off-outline', tint: 'amber' },
  { name: 'cancel', icon: 'close-circle-outline', tint: 'red' },
  { name: 'history', icon: 'history', tint: 'grey', worksOffline: true, isAvailable: () => true },
];

/** Returns true if the server allows the action or correction `actionName` on `reservation`. */
export function isActionAllowed({ allowedActions, allowedCorrection }, actionName) {
  return allowedActions.includes(actionName) || allowedCorrection === actionName;
}

export function listActions(reservation) {
  return ACTIONS.filter(({ name, isAvailable }) =>
    isAvailable ? isAvailable(reservation) : isActionAllowed(reservation, name),
  );
}

/** Whether guests have checked in online, and the desk has yet to accept them. */
export function hasOnlineCheckIn({ status, submittedGuestCount }) {
  return submittedGuestCount > 0 && ['confirmed', 'checked_in'].includes(status);
}

/** Returns NewReservation's `prefill` for the same guest and party. */
export function getPrefill({
  mainGuestName,
  guestCountry,
  phone,
  email,
  adults,
  children,
  contactId,
}) {
  return { mainGuestName, guestCountry, phone, email, adults, children, contactId };
}

/** Returns NewReservation's parameters: the same guest, and the unused nights that are still ahead. */
export function buildRebookingParams(reservation, today) {
  const prefill = getPrefill(reservation);
  if (reservation.isSold || reservation.departure <= today) return { prefill };
  return {
    prefill,
    arrival: reservation.arrival < today ? today : reservation.arrival,
    departure: reservation.departure,
    unitId: reservation.nightsReleased ? reservation.unitId : undefined,
  };
}

/** For a stay that has ended, Book again only starts a new reservation for the same guest. */
export function canRestoreBooking(reservation, today) {
  return reservation.allowedCorrection === 'rebook' && reservation.departure > today;
}
