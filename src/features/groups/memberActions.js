import { sumAmounts } from '../../utils/amounts';

const allowsAction = (name) => (member) => member.allowedActions.includes(name);

/** The actions on some or all members, by their name in the API. */
export const MEMBER_ACTIONS = {
  confirm: { icon: 'check', tint: 'green', isEligible: allowsAction('confirm') },
  'check-in': { icon: 'login', tint: 'green', isEligible: allowsAction('check_in') },
  'undo-check-in': {
    icon: 'undo',
    tint: 'amber',
    isEligible: (member) => member.allowedCorrection === 'undo_check_in',
  },
  'change-units': { icon: 'swap-horizontal', tint: 'purple', isEligible: allowsAction('move') },
  move: { icon: 'calendar-arrow-right', tint: 'purple', isEligible: allowsAction('cancel') },
  unlink: { icon: 'link-variant-off', tint: 'grey', isEligible: () => true },
  cancel: { icon: 'close-circle-outline', tint: 'red', isEligible: allowsAction('cancel') },
};

export function listEligibleMembers(group, action) {
  return group.reservations.filter(MEMBER_ACTIONS[action].isEligible);
}

/** Returns the members that are not cancelled, or all members if there is none. */
export function listCurrentMembers(group) {
  const members = group.reservations.filter((member) => !member.isCancelled);
  return members.length > 0 ? members : group.reservations;
}

/** Returns the group's options as one, which ends when the first of them does, or null. */
export function mergeOptions(group) {
  const options = listEligibleMembers(group, 'confirm');
  if (options.length === 0) return null;
  return {
    holdUntil: options.map((option) => option.holdUntil).sort()[0],
    departure: options.map((option) => option.departure).sort()[0],
    requestedDeposit: sumAmounts(options.map((option) => option.requestedDeposit ?? '0')),
    currency: group.currency,
  };
}

/** Returns the item of a request's `members` for `member`. */
export function buildMemberFields({ id, version }) {
  return { reservationId: id, version };
}

export function findPayer(group) {
  return group.reservations.find(({ id }) => id === group.payerReservationId);
}

/** Returns the `arrival` of the first of `stays` and the `departure` of the last. */
export function getOverallDates(stays) {
  const dates = stays.flatMap(({ arrival, departure }) => [arrival, departure]).sort();
  return { arrival: dates[0], departure: dates.at(-1) };
}
