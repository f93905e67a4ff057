import { getButton, openApp, waitForSheet } from './app';
import { getRelativeDate } from './dates';
import { addGuest } from './guests';

/** Books four nights from `arrivalOffset` days after today. In Unit A they cost €400. */
export function bookStay(hotel, arrivalOffset, fields) {
  const dates = {
    arrival: getRelativeDate(arrivalOffset),
    departure: getRelativeDate(arrivalOffset + 4),
  };
  return hotel.createReservation({ ...dates, guestCountry: 'DE', ...fields });
}

/** Books four nights, of which two have passed, and checks the guest in. */
export async function bookInHouseStay(hotel, fields) {
  const { id, version } = await bookStay(hotel, -2, fields);
  await addGuest(hotel, { id });
  return hotel.sendRequest('POST', `/reservations/${id}/check-in`, { version });
}

export function recordPayment(hotel, reservation, fields) {
  const defaults = { reservationId: reservation.id, date: getRelativeDate(0), method: 'card' };
  return hotel.sendRequest('POST', '/payments', { ...defaults, ...fields });
}

export function openDetail(page, hotel, reservation) {
  return openApp(page, hotel.session, `/reservations/${reservation.id}`);
}

/** Taps the last button named `buttonName`, and returns the sheet that it opens. */
export async function openSheet(page, buttonName, sheetName) {
  await getButton(page, buttonName).last().click();
  const sheet = page.getByRole('dialog', { name: sheetName });
  await waitForSheet(sheet);
  return sheet;
}

/** Taps the action `name` in the menu of the open reservation or group. */
export async function chooseFromMenu(page, name) {
  await getButton(page, 'More actions').click();
  const menu = page.getByRole('dialog');
  await waitForSheet(menu);
  await getButton(menu, name).click();
}

/** Like `openSheet`, for an action of the menu. */
export async function openSheetFromMenu(page, actionName, sheetName = actionName) {
  await chooseFromMenu(page, actionName);
  const sheet = page.getByRole('dialog', { name: sheetName });
  await waitForSheet(sheet);
  return sheet;
}
