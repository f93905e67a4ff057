import { createHotel, createRequestSender, PASSWORD, signInUser } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openTab,
  stallApiRequests,
} from '../support/app';
import { addCharge, createExtra, createPriceList, openBill } from '../support/bills';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { bookLastMonth, setUpRegistration } from '../support/registration';
import {
  bookInHouseStay,
  bookStay,
  openDetail,
  openSheet,
  openSheetFromMenu,
  recordPayment,
} from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

async function bookBilledStay(hotel) {
  await setUpRegistration(hotel);
  await createPriceList(hotel);
  const stay = await bookInHouseStay(hotel, { unitId: hotel.units[1].id, children: 1 });
  const discount = { version: stay.version, pct: '10', reason: 'Returning guest' };
  await hotel.sendRequest('PUT', `/reservations/${stay.id}/discount`, discount);
  await addCharge(hotel, stay, { quantity: 2 });
  const deposit = { amount: '180', method: 'transfer', note: 'Deposit', date: getRelativeDate(-5) };
  await recordPayment(hotel, stay, deposit);
  return stay;
}

test('Bill and its charges', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookBilledStay(hotel));
  await captureScreen(page, 'bill');

  const extrasSheet = await openSheet(page, 'Bike hire', 'Add charge');
  await getButton(extrasSheet, 'Breakfast: more').click();
  await captureScreen(page, 'bill-add-charge');

  await getButton(extrasSheet, 'Other item').click();
  await captureScreen(page, 'bill-other-item');

  await getButton(page, 'Close').click();
  const chargeSheet = await openSheet(page, /^Wine/, 'Wine');
  await captureScreen(page, 'bill-charge');

  await getButton(chargeSheet, 'Void charge').click();
  await getButton(chargeSheet, 'On the house').click();
  await captureScreen(page, 'bill-void');
});

test('Discount and payments', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookBilledStay(hotel));
  await getButton(page, /^Discount/).click();
  await captureScreen(page, 'bill-discount');

  await getButton(page, 'Close').click();
  const sheet = await openSheet(page, /^Payment/, 'Payment');
  await captureScreen(page, 'bill-payment');

  await getButton(sheet, /^Correct/).click();
  await getInput(page, 'Amount').fill('1800');
  await captureScreen(page, 'payment-correction');

  await getButton(page, 'Save').click();
  await captureScreen(page, 'payment-overpayment');
});

test('Changes from another device', async ({ page, hotel }) => {
  // A session gets no live update for its own writes.
  const session = await signInUser({ email: hotel.session.user.email, password: PASSWORD });
  const otherDevice = { sendRequest: createRequestSender(session) };
  const stay = await bookInHouseStay(hotel);
  const payment = await recordPayment(hotel, stay, { amount: '120' });
  await openBill(page, hotel, stay);
  const paymentSheet = await openSheet(page, /^Payment/, 'Payment');
  await otherDevice.sendRequest('POST', `/payments/${payment.id}/void`, {
    reason: 'Entered twice',
  });
  await expect(paymentSheet.getByText('Payment voided')).toBeVisible();
  await captureScreen(page, 'bill-payment-voided');

  await getButton(paymentSheet, 'Close').click();
  await getButton(page, 'Give a discount').click();
  await getInput(page, 'Discount').fill('10');
  const discount = { version: stay.version, amount: '50' };
  await otherDevice.sendRequest('PUT', `/reservations/${stay.id}/discount`, discount);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The discount has just changed')).toBeVisible();
  await captureScreen(page, 'bill-discount-conflict');

  await openDetail(page, hotel, stay);
  await getButton(page, 'Check out').click();
  const checkOutSheet = page.getByRole('dialog', { name: 'Check out' });
  await checkOutSheet.getByRole('radio', { name: 'Cash' }).click();
  await addCharge(otherDevice, stay);
  await expect(checkOutSheet.getByText('How is €368.00 paid?')).toBeVisible();
  await getButton(checkOutSheet, 'Check out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-out-bill-changed');
});

test('A channel that collects', async ({ page, hotel }) => {
  const { items } = await hotel.sendRequest('GET', `/channels?propertyId=${hotel.property.id}`);
  const channelId = items.find(({ name }) => name === 'Airbnb').id;
  const reservation = await bookStay(hotel, 0, { channelId });
  await addCharge(hotel, reservation);
  await openBill(page, hotel, reservation);
  await captureScreen(page, 'bill-channel-collects');
});

test('Deposit shortcuts', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 20));
  await getButton(page, 'Record payment').click();
  await getButton(page, '30%').click();
  await captureScreen(page, 'payment-deposit');
});

for (const [currency, totalPrice, amount] of [
  ['JPY', '1280000', '384000'],
  ['KWD', '1250.500', '375.125'],
]) {
  test(`Bill in ${currency}`, async ({ page }) => {
    const hotel = await createHotel({ currency });
    const reservation = await bookStay(hotel, 0, { totalPrice });
    await recordPayment(hotel, reservation, { amount });
    await openBill(page, hotel, reservation);
    await captureScreen(page, `bill-${currency.toLowerCase()}`);
  });
}

test('Bill offline', async ({ page, hotel, context }) => {
  await openBill(page, hotel, await bookBilledStay(hotel));
  await expect(getButton(page, 'Bike hire')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'bill-offline');
});

test('An untaxed stay, and its Bill while loading', async ({ page, hotel }) => {
  const { id, version } = await bookLastMonth(hotel);
  await addGuest(hotel, { id });
  const stay = await hotel.sendRequest('POST', `/reservations/${id}/check-in`, { version });
  await hotel.sendRequest('POST', `/reservations/${id}/check-out`, { version: stay.version });
  await setUpRegistration(hotel);
  await openApp(page, hotel.session, '/registration');
  await getButton(page, /^Monthly report/).click();
  await getButton(page, /^Lena Hoffmann/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'monthly-report-untaxed');

  await stallApiRequests(page, '/reservations');
  await getButton(page, /^Lena Hoffmann/).click();
  await captureScreen(page, 'bill-loading');
});

test('PDF', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookStay(hotel, 20));
  await getButton(page, 'Share PDF').click();
  await page.getByRole('radio', { name: 'Pro forma' }).click();
  await captureScreen(page, 'bill-pdf');

  await getButton(page, 'Payer and invoice number').click();
  await captureScreen(page, 'bill-payer');

  await getButton(page, 'Close').click();
  await getButton(page, /^Your details on bills/).click();
  await captureScreen(page, 'billing-profile');

  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').click();
  await (await fileChooserEvent).setFiles('assets/icon.png');
  await getButton(page, 'Remove logo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing-profile-logo');
});

test('Check-out, takings and a tax correction', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookBilledStay(hotel));
  await getButton(page, 'Check out').click();
  const sheet = page.getByRole('dialog', { name: 'Check out' });
  await sheet.getByRole('radio', { name: 'Fewer came' }).click();
  await captureScreen(page, 'check-out-party');

  await sheet.getByRole('radio', { name: 'Several methods' }).click();
  await getInput(sheet, 'Cash').fill('100');
  await getInput(sheet, 'Card').fill('250');
  await getButton(sheet, 'Check out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-out-split');

  await getButton(sheet, 'Check out').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Open bill').click();
  await getButton(page, 'Correct the tourist tax').click();
  await captureScreen(page, 'bill-tax-correction');

  await page.goto('/');
  await getButton(page, /^Day’s takings/).click();
  await captureScreen(page, 'takings');

  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'takings-empty');

  await stallApiRequests(page, '/payments');
  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'takings-loading');
});

test('Cancellation with a deposit', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 5);
  await addCharge(hotel, reservation);
  await recordPayment(hotel, reservation, { amount: '120' });
  await openDetail(page, hotel, reservation);
  const sheet = await openSheetFromMenu(page, 'Cancel', 'Cancel this reservation?');
  await sheet.getByRole('radio', { name: 'Charge another fee' }).click();
  await getInput(sheet, 'Fee').fill('50');
  await sheet.getByRole('radio', { name: 'Refund later' }).click();
  await captureScreen(page, 'cancel-with-deposit');

  await getButton(sheet, 'Cancel reservation').click();
  await getButton(page, 'Open bill').click();
  await captureScreen(page, 'bill-refund-due');

  await getButton(page, /^Cancellation fee/).click();
  await failApiRequests(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'bill-fee-offline');
});

test('Unpaid reservations', async ({ page, hotel }) => {
  await recordPayment(hotel, await bookStay(hotel, -20), { amount: '120' });
  await bookStay(hotel, -10, { mainGuestName: 'Daan Jansen', guestCountry: 'NL' });
  await recordPayment(hotel, await bookStay(hotel, 5), { amount: '450' });
  await openApp(page, hotel.session);
  await getButton(page, /^2 balances to collect/).click();
  await captureScreen(page, 'dashboard-debts');

  await getButton(page, 'Settle past stays').click();
  await captureScreen(page, 'settlement');

  await page.goto('/');
  await openTab(page, 'Reservations');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await captureScreen(page, 'reservations-unpaid');

  await getButton(page, /^Refunds due/).click();
  await captureScreen(page, 'reservations-refunds');
});

test('Price list', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookStay(hotel, 0));
  const sheet = await openSheet(page, 'Add charge', 'Add charge');
  await captureScreen(page, 'bill-no-extras');

  await getButton(sheet, 'Set up extras').click();
  await captureScreen(page, 'extras-empty');

  await getButton(page, /^Final cleaning/).click();
  await getInput(page, 'Price').fill('40');
  await captureScreen(page, 'extra-form');

  await createExtra(hotel, { name: 'Bike hire', icon: 'bike', price: '15' });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '€40.00 per stay')).toBeVisible();
  await captureScreen(page, 'extras');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Bill', async ({ page, hotel }) => {
    await openDetail(page, hotel, await bookBilledStay(hotel));
    await getButton(page, 'Odpri obračun').click();
    await captureScreen(page, 'sl-bill');

    await openSheet(page, 'Breakfast', 'Dodaj postavko');
    await captureScreen(page, 'sl-bill-add-charge');
  });

  test('Check-out', async ({ page, hotel }) => {
    await openDetail(page, hotel, await bookBilledStay(hotel));
    await getButton(page, 'Odjavi').click();
    const sheet = page.getByRole('dialog', { name: 'Odjava gosta' });
    await sheet.getByRole('radio', { name: 'Prišlo jih je manj' }).click();
    await captureScreen(page, 'sl-check-out-party');

    await sheet.getByRole('radio', { name: 'Več načinov' }).click();
    await getButton(sheet, 'Odjavi').scrollIntoViewIfNeeded();
    await captureScreen(page, 'sl-check-out-split');
  });
});
