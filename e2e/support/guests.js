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
