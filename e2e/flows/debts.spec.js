import { getButton, getInput, getVisibleText, openApp, openTab } from '../support/app';
import { fetchBalance } from '../support/bills';
import { expect, test } from '../support/fixtures';
import { setUpRegistration } from '../support/registration';
import {
  bookInHouseStay,
  bookStay,
  openDetail,
  openSheet,
  openSheetFromMenu,
  recordPayment,
} from '../support/reservationDetail';

async function openCheckOut(page, hotel) {
  const reservation = await bookInHouseStay(hotel);
  await openDetail(page, hotel, reservation);
  return openSheet(page, 'Check out', 'Check out');
}

test('a check-out by two methods appears in the day’s takings', async ({ page, hotel }) => {
  const sheet = await openCheckOut(page, hotel);
  await sheet.getByRole('radio', { name: 'Several methods' }).click();
  await getInput(sheet, 'Cash').fill('150');
  await getInput(sheet, 'Card').fill('250');
  await getButton(sheet, 'Check out').click();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Back').click();
  await getButton(page, /^Day’s takings/).click();

  await expect(getButton(page, /^Lena Hoffmann (Cash|Card)/)).toHaveText([
    /Cash.*€150\.00/,
    /Card.*€250\.00/,
  ]);
});

test('a guest who pays later stays on the Dashboard', async ({ page, hotel }) => {
  const sheet = await openCheckOut(page, hotel);
  await sheet.getByRole('radio', { name: 'Pay later' }).click();
  await getButton(sheet, 'Check out').click();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^1 balance to collect/)).toContainText('€400.00');
});

test('check-out drops the tax of a guest who never came', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  const sheet = await openCheckOut(page, hotel);
  await expect(sheet).toContainText('How is €412.52 paid?');

  await sheet.getByRole('radio', { name: 'Fewer came' }).click();

  await expect(sheet).toContainText('How is €406.26 paid?');
});

test('a cancellation keeps the deposit as its fee', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 5);
  await recordPayment(hotel, reservation, { amount: '90' });
  await openDetail(page, hotel, reservation);

  const sheet = await openSheetFromMenu(page, 'Cancel', 'Cancel this reservation?');
  await sheet.getByRole('radio', { name: 'Keep it as a fee' }).click();
  await getButton(sheet, 'Cancel reservation').click();

  await expect(getVisibleText(page, '€90.00 paid of €90.00')).toBeVisible();
});

test('past stays are settled from the Unpaid list', async ({ page, hotel }) => {
  const pastStay = await bookStay(hotel, -20);
  await bookStay(hotel, 5, { totalPrice: '250' });
  await openApp(page, hotel.session);
  await openTab(page, 'Reservations');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await expect(getVisibleText(page, '€650.00 due')).toBeVisible();

  await getButton(page, 'Settle past stays').click();
  await getButton(page, 'Mark as paid').click();

  await expect(getVisibleText(page, /^1 reservation$/)).toBeVisible();
  expect(await fetchBalance(hotel, pastStay)).toBe('0.00');
});
