import { failApiRequests, getButton, getInput, stallApiRequests } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import {
  bookInHouseStay,
  bookStay,
  chooseFromMenu,
  openDetail,
  openSheet,
  recordPayment,
} from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

const BOOKING_FIELDS = {
  phone: '+49 555 010 2030',
  email: 'lena.hoffmann@example.com',
  externalReference: '4821 930 117',
};

test.beforeEach(emulatePhone);

test('Reservation on its arrival day', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0, BOOKING_FIELDS);
  await recordPayment(hotel, reservation, { amount: '120', method: 'transfer' });
  await openDetail(page, hotel, reservation);
  await expect(getButton(page, 'Check in')).toBeVisible();
  await captureScreen(page, 'detail');

  const sheet = await openSheet(page, 'More actions', 'Lena Hoffmann');
  await captureScreen(page, 'detail-actions');

  await getButton(sheet, 'Close').click();
  await failApiRequests(page);
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'detail-offline');
});

test('Reservation from a move to its check-out', async ({ page, hotel }) => {
  const reservation = await bookInHouseStay(hotel, {
    ...BOOKING_FIELDS,
    note: 'Travels with a small dog.',
  });
  await recordPayment(hotel, reservation, { amount: '120', date: getRelativeDate(-2) });
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Unit B' }).click();
  await captureScreen(page, 'move');

  await getButton(page, 'Use €500.00').click();
  await getButton(page, 'Move to Unit B').click();
  await captureScreen(page, 'detail-moved');

  await getButton(page, 'Record payment').click();
  await getInput(page, 'Amount').fill('50');
  await captureScreen(page, 'payment');

  await getButton(page, 'Save').click();
  await getButton(page, /^History/).click();
  await captureScreen(page, 'history');

  await getButton(page, 'Back').click();
  await getButton(page, /^History/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-payments');

  await openSheet(page, 'Check out', 'Check out');
  await captureScreen(page, 'detail-check-out');
});

test('Reservation of a guest who does not come', async ({ page, hotel }) => {
  const longFields = {
    mainGuestName: 'Maximiliane von Hohenzollern-Sigmaringen',
    totalPrice: '1234567',
  };
  await openDetail(page, hotel, await bookStay(hotel, -1, longFields));
  await expect(getButton(page, 'Check in')).toBeVisible();
  await captureScreen(page, 'detail-overdue');

  await chooseFromMenu(page, 'Cancel');
  await captureScreen(page, 'detail-cancel');

  await getButton(page, 'Keep reservation').click();
  const sheet = await openSheet(page, 'Mark no-show', 'Mark as a no-show?');
  await captureScreen(page, 'detail-mark-no-show');

  await getButton(sheet, 'Mark no-show').click();
  await captureScreen(page, 'detail-no-show');
});

test('Action on a reservation that someone else changed', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 3);
  await openDetail(page, hotel, reservation);
  await chooseFromMenu(page, 'Cancel');
  await hotel.sendRequest('PUT', `/reservations/${reservation.id}`, {
    ...reservation,
    departure: getRelativeDate(6),
    totalPrice: '300',
  });
  await openSheet(page, 'Cancel reservation', 'Changed by someone else');
  await captureScreen(page, 'detail-conflict');
});

test('Reservation while loading', async ({ page, hotel }) => {
  await stallApiRequests(page, '/reservations');
  await openDetail(page, hotel, await bookStay(hotel, 0));
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

test('Cancelled reservation', async ({ page, hotel }) => {
  const { id, version } = await bookStay(hotel, 3);
  await hotel.sendRequest('POST', `/reservations/${id}/cancel`, { version });
  await openDetail(page, hotel, { id });
  await expect(getButton(page, 'Book again')).toBeVisible();
  await captureScreen(page, 'detail-cancelled');

  await stallApiRequests(page, '/reservations');
  await getButton(page, /^History/).click();
  await captureScreen(page, 'history-loading');
});

test('Reservation that does not exist', async ({ page, hotel }) => {
  await openDetail(page, hotel, { id: crypto.randomUUID() });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'detail-not-found');
});

test('Refund', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 3);
  await recordPayment(hotel, reservation, { amount: '120' });
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Record payment').click();
  await page.getByRole('radio', { name: 'Refund' }).click();
  await getInput(page, 'Amount').fill('20');
  const sheet = await openSheet(page, /^Date:/, 'Date');
  await captureScreen(page, 'date-picker');

  await getButton(sheet, /choose another month$/).click();
  await captureScreen(page, 'date-picker-months');

  await getButton(sheet, 'Close').click();
  await stallApiRequests(page, '/payments');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'refund-saving');
});
