import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { getButton, openApp } from './app';
import { getRelativeDate } from './dates';

export const BOOKING_COM_SUMMARY = 'CLOSED - Not available';

function formatEvent([arrivalOffset, departureOffset, summary = 'Reserved']) {
  const formatDay = (dayOffset) => getRelativeDate(dayOffset).replaceAll('-', '');
  return [
    'BEGIN:VEVENT',
    `UID:${formatDay(arrivalOffset)}`,
    `DTSTART;VALUE=DATE:${formatDay(arrivalOffset)}`,
    `DTEND;VALUE=DATE:${formatDay(departureOffset)}`,
    `SUMMARY:${summary}`,
    'END:VEVENT',
  ];
}

/** Stores a stand-in calendar of `[arrivalOffset, departureOffset, summary?]` events at `url`. */
export async function publishCalendar(events, url = `${API_URL}/dev/feeds/${randomUUID()}.ics`) {
  const lines = ['BEGIN:VCALENDAR', ...events.flatMap(formatEvent), 'END:VCALENDAR'];
  await fetch(url, { method: 'PUT', body: lines.join('\r\n') });
  return url;
}

/** Connects a unit to a stand-in calendar with `events`, and imports it. */
export async function connectFeed(hotel, channelName, events, fields) {
  const channels = await hotel.sendRequest('GET', `/channels?propertyId=${hotel.property.id}`);
  const importUrl = await publishCalendar(events);
  const { id, exportUrl } = await hotel.sendRequest('POST', '/calendar-feeds', {
    unitId: hotel.units[0].id,
    channelId: channels.items.find(({ name }) => name === channelName).id,
    importUrl,
    ...fields,
  });

  async function syncEvents(listedEvents) {
    await publishCalendar(listedEvents, importUrl);
    await hotel.sendRequest('POST', `/calendar-feeds/${id}/sync`);
  }

  await syncEvents(events);
  return { exportUrl, syncEvents };
}

export async function openFeed(page, hotel, unitName = 'Unit A') {
  await openApp(page, hotel.session, '/channels');
  await getButton(page, new RegExp(`^${unitName}`)).click();
}

export async function openNewestReservation(page, hotel) {
  const [reservation] = await hotel.listReservations();
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
}
