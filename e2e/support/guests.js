import { expect } from '@playwright/test';

import { getButton, getInput, openApp } from './app';
import { getRelativeDate } from './dates';

const GUEST_FIELDS = {
  firstName: 'Lena',
  lastName: 'Hoffmann',
  birthDate: '1988-03-14',
  sex: 'F',
  nationality: 'DE',
  documentType: 'passport',
  documentNumber: 'C01X00T47',
};

export function addGuest(hotel, reservation, fields) {
  const body = { reservationId: reservation.id, ...GUEST_FIELDS, ...fields };
  return hotel.sendRequest('POST', '/guests', body);
}

/** Returns a checked-out stay of Lena and Mia Hoffmann. `fields` are those of the reservation. */
export async function createPastFamilyStay(hotel, fields) {
  const reservation = await hotel.createReservation({
    arrival: getRelativeDate(-60),
    departure: getRelativeDate(-56),
    guestCountry: 'DE',
    phone: '+49 171 555 0142',
    email: 'lena@example.com',
    ...fields,
  });
  await addGuest(hotel, reservation);
  await addGuest(hotel, reservation, {
    firstName: 'Mia',
    birthDate: '2016-05-02',
    documentType: 'id_card',
    documentNumber: 'L9Z558K21',
  });
  const path = `/reservations/${reservation.id}`;
  const { version } = await hotel.sendRequest('POST', `${path}/check-in`, {
    version: reservation.version,
  });
  return hotel.sendRequest('POST', `${path}/check-out`, { version });
}

/** Fills in the fields that the Guest form never prefills, without saving. */
export async function fillGuestForm(page, { documentNumber = GUEST_FIELDS.documentNumber } = {}) {
  await getInput(page, 'Date of birth').pressSequentially('14031988');
  await page.getByRole('combobox', { name: 'Sex' }).selectOption('F');
  await getInput(page, 'Document number').fill(documentNumber);
}

/** Opens the form of a new stay's guest. Returns the guest's API path. */
export async function openStoredGuest(page, hotel) {
  const dates = { arrival: getRelativeDate(0), departure: getRelativeDate(2) };
  const reservation = await hotel.createReservation(dates);
  const guest = await addGuest(hotel, reservation);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await getButton(page, /0T47/).click();
  await expect(getInput(page, 'Document number')).toHaveValue('C01X00T47');
  return `/guests/${guest.id}`;
}
