import { addStaffMember } from '../support/api';
import { clickAndDropResponse, getButton, getInput, getVisibleText, openApp } from '../support/app';
import { addCharge, createPriceList, fetchBalance, openBill } from '../support/bills';
import { expect, test } from '../support/fixtures';
import { bookStay, openSheet, recordPayment } from '../support/reservationDetail';

test('a common extra becomes automatic for new reservations', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/prices');
  await getButton(page, /^Extras/).click();

  await getButton(page, /^Final cleaning/).click();
  await getInput(page, 'Price').fill('40');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€40.00 per stay')).toBeVisible();
  expect((await bookStay(hotel, 0)).balance).toBe('440.00');
});

test('staff add breakfast for the whole stay in two taps', async ({ page, hotel }) => {
  await createPriceList(hotel);
  await openBill(page, { session: await addStaffMember(hotel) }, await bookStay(hotel, 0));

  const sheet = await openSheet(page, 'Breakfast', 'Add charge');
  await getButton(sheet, 'Add to bill · €96.00').click();

  await expect(getVisibleText(page, '€496.00 due')).toBeVisible();
});

test('a charge whose response is lost is added once', async ({ page, hotel }) => {
  await createPriceList(hotel);
  const reservation = await bookStay(hotel, 0);
  await openBill(page, hotel, reservation);
  const sheet = await openSheet(page, 'Bike hire', 'Add charge');
  await clickAndDropResponse(getButton(sheet, /^Add to bill/), '/charges/batch');

  await getButton(sheet, /^Add to bill/).click();

  await expect(sheet).toBeHidden();
  expect(await fetchBalance(hotel, reservation)).toBe('415.00');
});

test('a free-text charge needs no price list', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookStay(hotel, 0));

  await getButton(await openSheet(page, 'Add charge', 'Add charge'), 'Other item').click();
  await getInput(page, 'Description').fill('Honey');
  await getInput(page, 'Price').fill('7,50');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€407.50 due')).toBeVisible();
});

test('a voided charge stays listed with its reason', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await addCharge(hotel, reservation);
  await openBill(page, hotel, reservation);

  const sheet = await openSheet(page, /^Wine/, 'Wine');
  await getButton(sheet, 'Void charge').click();
  await getButton(sheet, 'On the house').click();
  await getButton(sheet, 'Void charge').click();

  await expect(getVisibleText(page, '€400.00 due')).toBeVisible();
  await expect(getVisibleText(page, 'On the house · Maja Zupan')).toBeVisible();
});

test('a percentage discount lowers the balance', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookStay(hotel, 0));

  await getButton(page, 'Give a discount').click();
  await getInput(page, 'Discount').fill('10');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€360.00 due')).toBeVisible();
});

test('a mistyped payment is corrected', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await recordPayment(hotel, reservation, { amount: '15' });
  await openBill(page, hotel, reservation);

  await getButton(await openSheet(page, /^Payment/, 'Payment'), /^Correct/).click();
  await getInput(page, 'Amount').fill('150');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€250.00 due').first()).toBeVisible();
});

test('a balance that a colleague has just taken asks first', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await openBill(page, hotel, reservation);
  await getButton(page, 'Record payment').click();
  await expect(getInput(page, 'Amount')).toHaveValue('400.00');
  await recordPayment(hotel, reservation, { amount: '400' });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog', { name: 'Record €400.00 too much?' })).toBeVisible();
  expect(await fetchBalance(hotel, reservation)).toBe('0.00');
});

test('a pro forma is shared as a PDF', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 20);
  await openBill(page, hotel, reservation);
  await getButton(page, 'Share PDF').click();
  await page.getByRole('radio', { name: 'Pro forma' }).click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();

  const download = await downloadEvent;
  const content = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(download.suggestedFilename()).toBe(`pro-forma-${reservation.reference}.pdf`);
  expect(content.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a pro forma above the balance gets an error at its field', async ({ page, hotel }) => {
  await openBill(page, hotel, await bookStay(hotel, 20));
  await getButton(page, 'Share PDF').click();
  await page.getByRole('radio', { name: 'Pro forma' }).click();
  await getInput(page, 'Amount').fill('401');

  await getButton(page, 'Share PDF').click();

  await expect(getVisibleText(page, 'more than is left to pay')).toBeVisible();
});
