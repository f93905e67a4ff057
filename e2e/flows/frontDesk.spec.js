import { getButton, getInput, getVisibleText } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  bookInHouseStay,
  bookStay,
  chooseFromMenu,
  openDetail,
  openSheet,
  recordPayment,
} from '../support/reservationDetail';

test('acceptance check 6: Check-in without guests', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await openDetail(page, hotel, reservation);

  await getButton(page, 'Check in').click();

  await expect(getVisibleText(page, 'Add a guest first')).toBeVisible();
  const stored = await hotel.sendRequest('GET', `/reservations/${reservation.id}`);
  expect(stored.status).toBe('confirmed');
});

test('an early check-out reduces the price and settles the balance', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookInHouseStay(hotel));
  const sheet = await openSheet(page, 'Check out', 'Check out');

  await sheet.getByRole('radio', { name: 'reduce the price' }).click();
  await sheet.getByRole('radio', { name: 'Cash' }).click();
  await getButton(sheet, 'Check out').click();

  await expect(sheet).toBeHidden();
  await expect(getVisibleText(page, '2 nights')).toBeVisible();
  await expect(getVisibleText(page, '€200.00 paid of €200.00')).toBeVisible();
});

test('a cancelled reservation can be booked again', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 5));
  await chooseFromMenu(page, 'Cancel');
  await getButton(page, 'Cancel reservation').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const sheet = await openSheet(page, 'Book again', 'Book this guest again?');
  await getButton(sheet, 'Book again').click();

  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await expect(getVisibleText(page, '€400.00 due')).toBeVisible();
});

test('a no-show keeps its nights until they are released', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0));
  await openSheet(page, 'More actions', 'Lena Hoffmann');
  const sheet = await openSheet(page, 'Mark no-show', 'Mark as a no-show?');
  await getButton(sheet, 'Mark no-show').click();
  await expect(sheet).toBeHidden();
  await expect(bookStay(hotel, 0)).rejects.toThrow('overlap');

  await getButton(page, 'Release nights').click();
  await getButton(page, 'Release').click();

  await expect(getVisibleText(page, 'no longer holds its nights')).toBeVisible();
  await expect(bookStay(hotel, 0)).resolves.toMatchObject({ status: 'confirmed' });
});

test('a mid-stay move shows both parts of the stay', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookInHouseStay(hotel));

  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Unit B' }).click();
  await getButton(page, /^Keep €/).click();
  await getButton(page, 'Move to Unit B').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  await expect(getVisibleText(page, /^Unit [AB]$/)).toHaveText(['Unit A', 'Unit B']);
});

test('a payment lowers the balance and appears in the history', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0));

  await getButton(page, 'Record payment').click();
  await getInput(page, 'Amount').fill('80,50');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€319.50 due')).toBeVisible();
  await getButton(page, /^History/).click();
  await expect(getVisibleText(page, 'Payment of €80.50 · Cash')).toBeVisible();
});

test('a mistaken payment can be voided', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await recordPayment(hotel, reservation, { amount: '150' });
  await openDetail(page, hotel, reservation);

  await getButton(page, 'Open bill').click();
  const sheet = await openSheet(page, /^Payment/, 'Payment');
  await getButton(sheet, 'Void payment').click();
  await getButton(sheet, 'Entered twice').click();
  await getButton(sheet, 'Void payment').click();

  await expect(getVisibleText(page, '€400.00 due')).toBeVisible();
});

test('an action on a stale reservation is explained and reloads it', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await openDetail(page, hotel, reservation);
  await chooseFromMenu(page, 'Cancel');
  await hotel.sendRequest('PUT', `/reservations/${reservation.id}`, {
    ...reservation,
    totalPrice: '360',
  });

  const sheet = await openSheet(page, 'Cancel reservation', 'Changed by someone else');

  await expect(sheet).toContainText('Total price: €400.00 → €360.00');
  await getButton(sheet, 'Got it').click();
  await expect(getVisibleText(page, '€360.00 due')).toBeVisible();
});
