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

export function findPayer(group) {
  return group.reservations.find(({ id }) => id === group.payerReservationId);
}

/** Returns the `arrival` of the first of `stays` and the `departure` of the last. */
export function getOverallDates(stays) {
  const dates = stays.flatMap(({ arrival, departure }) => [arrival, departure]).sort();
  return { arrival: dates[0], departure: dates.at(-1) };
}
