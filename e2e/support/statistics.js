import { addDays, addMonths, format, parseISO, startOfMonth } from 'date-fns';

import { API_URL } from './addresses';
import { createHotelWithRooms } from './api';
import { getButton } from './app';
import { getRelativeDate } from './dates';

export function openView(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** `monthOffset` is 0 for the current month. */
export function getOutlookMonth(page, monthOffset) {
  return getButton(page, /\d+% booked/).nth(monthOffset);
}

/**
 * Creates a hotel of 12 rooms, 8 of which were booked early around the month after next, last year.
 * This year they are too, except for that month's 21st to 24th, which the result has as `range`.
 */
export async function createHotelWithSlowDates() {
  const hotel = await createHotelWithRooms(12);
  const monthStart = startOfMonth(addMonths(parseISO(getRelativeDate(0)), 2));
  const getDate = (dayOffset) => format(addDays(monthStart, dayOffset), 'yyyy-MM-dd');
  // The arrival, the departure and the booking date, in days from `monthStart`.
  const stays = [
    [-400, -300, -500],
    [0, 20, -100],
    [24, 31, -80],
  ];
  const lines = hotel.units
    .slice(0, 8)
    .flatMap(({ name }) => stays.map((days) => [`Guest of ${name}`, name, ...days.map(getDate)]));
  const body = new FormData();
  body.set('propertyId', hotel.property.id);
  body.set(
    'file',
    new Blob([['Guest,Unit,Arrival,Departure,Booked on', ...lines].join('\n')]),
    'a.csv',
  );
  const headers = { Authorization: `Bearer ${hotel.session.accessToken}` };
  const response = await fetch(`${API_URL}/imports`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST /imports failed: ${await response.text()}`);
  return { hotel, range: { from: getDate(20), to: getDate(23) } };
}
