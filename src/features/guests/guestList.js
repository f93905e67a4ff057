import { isActive, isSold } from '../reservations/reservationStatus';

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
  return isSold(reservation) && countUnlistedGuests(reservation) > 0;
}

/** A synced stay without a guest's name has its channel's name. */
export function hasMainGuestName({ mainGuestName, channelName }) {
  return mainGuestName !== channelName;
}

/** A calendar feed has no number of guests, so its stays start with one adult. */
export function isPartySizeAssumed(reservation) {
  return isActive(reservation) && Boolean(reservation.feedLink) && getPartySize(reservation) === 1;
}
