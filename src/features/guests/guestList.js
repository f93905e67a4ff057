const STATUSES_WITHOUT_STAY = ['cancelled', 'no_show'];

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
  return (
    !STATUSES_WITHOUT_STAY.includes(reservation.status) && countUnlistedGuests(reservation) > 0
  );
}
