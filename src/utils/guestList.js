export function formatGuestName(guest) {
  return `${guest.firstName} ${guest.lastName}`;
}

export function getPartySize(reservation) {
  return reservation.adults + reservation.children;
}

export function countUnlistedGuests(reservation) {
  return getPartySize(reservation) - reservation.guests.length;
}

export function canAddGuest(reservation) {
  return !reservation.isCancelled && countUnlistedGuests(reservation) > 0;
}

/** A reservation with `feedLink` starts with one adult, because a feed has no party size. */
export function isPartySizeAssumed(reservation) {
  return reservation.isActive && Boolean(reservation.feedLink) && getPartySize(reservation) === 1;
}
