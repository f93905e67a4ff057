import { createHotelWithRooms } from './api';
import { getButton, openApp } from './app';
import { getRelativeDate, pickDateRange } from './dates';

export function buildStay(unit, [arrivalOffset, departureOffset], mainGuestName) {
  return {
    unitId: unit.id,
    arrival: getRelativeDate(arrivalOffset),
    departure: getRelativeDate(departureOffset),
    adults: 2,
    mainGuestName,
  };
}

/** Creates two identical rooms, of which neither is free from day 2 to day 6 without a move. */
export async function createFragmentedHotel() {
  const hotel = await createHotelWithRooms(2);
  const { property, units } = hotel;
  const unitIds = units.map((unit) => unit.id);
  await hotel.sendRequest('POST', '/unit-groups', {
    propertyId: property.id,
    name: 'Doubles',
    unitIds,
  });
  await hotel.createReservation(buildStay(units[0], [2, 4], 'Marco Rossi'));
  await hotel.createReservation(buildStay(units[1], [4, 6], 'Emma Baker'));
  return hotel;
}

export async function startEnquiry(page, session, [arrivalOffset, departureOffset]) {
  await openApp(page, session);
  await getButton(page, 'New reservation').click();
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, getRelativeDate(arrivalOffset), getRelativeDate(departureOffset));
}

/** Books every unit of `hotel` for two nights from today. `fields` apply to each reservation. */
export function createGroup(hotel, fields) {
  return hotel.sendRequest('POST', '/reservation-groups', {
    propertyId: hotel.property.id,
    name: 'Novak wedding',
    reservations: hotel.units.map((unit) => ({
      ...buildStay(unit, [0, 2], 'Nika Novak'),
      ...fields,
    })),
  });
}

export async function openGroup(page, session, group) {
  await openApp(page, session, `/reservations/${group.reservations[0].id}`);
  await getButton(page, /^Part of a group/).click();
  await page.getByRole('heading', { name: group.name }).waitFor();
}
