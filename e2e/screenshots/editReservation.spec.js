import { getButton, getInput, waitForSheet } from '../support/app';
import { getRelativeDate, pickDate, pickDateRange } from '../support/dates';
import { openEditForm } from '../support/editForm';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

const FIELDS = { arrival: getRelativeDate(0), departure: getRelativeDate(3), guestCountry: 'DE' };

test.beforeEach(emulatePhone);

test('Edit reservation with a conflict', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation(FIELDS);
  await openEditForm(page, hotel.session, reservation);
  await page.getByRole('radio', { name: 'Unit B' }).click();
  await captureScreen(page, 'edit-reservation');

  await getButton(page, 'Use €450.00').click();
  await getInput(page, 'Note').fill('Wants the lake view.');
  await hotel.sendRequest('PUT', `/reservations/${reservation.id}`, {
    ...reservation,
    phone: '+49 555 010 2030',
    totalPrice: '280',
  });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Reload')).toBeVisible();
  await captureScreen(page, 'edit-reservation-conflict');

  await getButton(page, 'Keep my changes').click();
  await captureScreen(page, 'edit-reservation-merged');
});

test('Edit reservation of a moved stay', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation(FIELDS);
  await hotel.sendRequest('POST', `/reservations/${reservation.id}/move`, {
    version: reservation.version,
    unitId: hotel.units[1].id,
    fromDate: getRelativeDate(1),
  });
  await openEditForm(page, hotel.session, reservation);
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, FIELDS.arrival, getRelativeDate(4));
  await captureScreen(page, 'edit-reservation-moved');
});

test('Edit reservation of a no-show', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation(FIELDS);
  const { id, version } = reservation;
  await hotel.sendRequest('POST', `/reservations/${id}/no-show`, { version });
  await openEditForm(page, hotel.session, reservation);
  await captureScreen(page, 'edit-reservation-no-show');
});

test('Change of the departure alone', async ({ page, hotel }) => {
  await openEditForm(page, hotel.session, await hotel.createReservation(FIELDS));
  await getButton(page, /^Dates:/).click();
  const sheet = page.getByRole('dialog');
  await waitForSheet(sheet);
  await captureScreen(page, 'edit-reservation-dates');

  await getButton(sheet, /^Departure/).click();
  await captureScreen(page, 'edit-reservation-departure');

  await pickDate(sheet, getRelativeDate(5));
  await getButton(sheet, 'Done').click();
  await getButton(page, 'Use €500.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-reservation-proposal');
});
