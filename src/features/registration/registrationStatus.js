const PILLS = {
  not_sent: { tint: 'grey' },
  sending: { tint: 'blue' },
  updating: { tint: 'blue' },
  sent: { tint: 'green', icon: 'check' },
  retrying: { tint: 'amber' },
  waiting: { tint: 'amber' },
  unconfirmed: { tint: 'amber' },
  failed: { tint: 'red', icon: 'alert-circle-outline' },
};

export function isInSlovenia(property) {
  return property.countryCode === 'SI';
}

/** Only an owner's property has `registrationUsername`. */
export function isRegistrationSetUp(property) {
  return isInSlovenia(property) && Boolean(property.registrationUsername);
}

export function isRegistered(guest) {
  return guest.registrationStatus === 'sent';
}

export function needsRegistration(property, reservation) {
  return isInSlovenia(property) && reservation.isSold && reservation.guests.length > 0;
}

function getPillName({ registrationStatus, registrationPending, registrationProblem }) {
  if (registrationProblem === 'service_unavailable') return 'retrying';
  if (registrationProblem === 'database_restored') return 'waiting';
  if (registrationProblem === 'unconfirmed') return 'unconfirmed';
  if (registrationStatus === 'failed' || !registrationPending) return registrationStatus;
  return registrationStatus === 'sent' ? 'updating' : 'sending';
}

/** Returns `{ name, tint, icon }`. The label is the translation `registration.status.<name>`. */
export function getRegistrationPill(guest) {
  const name = getPillName(guest);
  return { name, ...PILLS[name] };
}
