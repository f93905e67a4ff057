import { getButton } from './app';
import { getRelativeDate } from './dates';
import { addGuest } from './guests';

/** Creates a stay that can be checked in. The offsets are days from today. */
export async function createStayWithGuest(hotel, [arrivalOffset, departureOffset], fields) {
  const reservation = await hotel.createReservation({
    arrival: getRelativeDate(arrivalOffset),
    departure: getRelativeDate(departureOffset),
    ...fields,
  });
  await addGuest(hotel, reservation);
  return reservation;
}

export async function createCheckedInStay(hotel, dayOffsets, fields) {
  const { id, version } = await createStayWithGuest(hotel, dayOffsets, fields);
  return hotel.sendRequest('POST', `/reservations/${id}/check-in`, { version });
}

export function getSection(page, name) {
  return page.getByRole('group', { name, exact: true });
}

/** `name` is the title of a tile, such as "Departures". */
export function getListTile(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}: \\d`) });
}

export function expandAttention(page) {
  return getButton(getSection(page, 'Needs attention'), /^\d+ more$/).click();
}
