import { createHotel } from '../support/api';
import { getButton, getInput, getVisibleText, openApp } from '../support/app';
import { editRates, pickBulkEditDates, pickPriceMode } from '../support/bulkEdit';
import { getRelativeDate } from '../support/dates';
import { startEnquiry } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { setUpRegistration } from '../support/registration';

const NINE_UNITS = ['85', '130', '150'].flatMap((basePrice, typeIndex) =>
  [1, 2, 3].map((number) => ({ name: `Room ${typeIndex + 1}${number}`, maxGuests: 2, basePrice })),
);
// The days are offsets from today: the first and the last of each range.
const SEASONS = [
  { days: [30, 59, 200, 229], pct: '10' },
  { days: [60, 109, 170, 199], pct: '25' },
  { days: [110, 169], pct: '45' },
];

/** Runs `action`, and returns how often it tapped the screen. Typing and scrolling do not count. */
async function countTaps(page, action) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.onpointerdown = () => (window.tapCount += 1);
  });
  await action();
  return page.evaluate(() => window.tapCount);
}

async function typeInto(page, label, text) {
  await getInput(page, label).click();
  await getInput(page, label).fill(text);
}

/** Returns the price of the first unit for the night `dayOffset` days from today. */
async function fetchNightPrice(hotel, dayOffset) {
  const [arrival, departure] = [dayOffset, dayOffset + 1].map(getRelativeDate);
  const query = new URLSearchParams({ propertyId: hotel.property.id, arrival, departure });
  return (await hotel.sendRequest('GET', `/availability?${query}`)).items[0].totalPrice;
}

test('three seasons for nine units take at most 30 taps', async ({ page }) => {
  test.slow();
  const hotel = await createHotel({ units: NINE_UNITS });
  await openApp(page, hotel.session, '/calendar');
  await getButton(page, 'Bulk edit').waitFor();

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Bulk edit').click();
    await pickPriceMode(page, 'Raise by a percentage');
    await page.getByRole('radio', { name: '€1', exact: true }).click();
    for (const season of SEASONS) {
      await pickBulkEditDates(page, ...season.days.map(getRelativeDate));
      await typeInto(page, 'Raise by', season.pct);
      await getButton(page, 'Apply').click();
      await getButton(page, season === SEASONS.at(-1) ? 'Done' : 'Edit more').click();
    }
  });

  expect(await fetchNightPrice(hotel, 140)).toBe('123.00');
  expect(tapCount).toBeLessThanOrEqual(30);
});

test('the prices of the next year take at most 6 taps', async ({ page, hotel }) => {
  await editRates(hotel, getRelativeDate(110), getRelativeDate(169), { price: '123' });
  await openApp(page, hotel.session, '/calendar');
  await getButton(page, 'Bulk edit').waitFor();

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Bulk edit').click();
    await getButton(page, /^Copy last year/).click();
    await typeInto(page, 'Raise last year’s prices by', '5');
    await page.getByRole('radio', { name: '€5', exact: true }).click();
    await getButton(page, 'Apply').click();
    await getButton(page, 'Done').click();
  });

  expect(await fetchNightPrice(hotel, 140 + 52 * 7)).toBe('130.00');
  expect(tapCount).toBeLessThanOrEqual(6);
});

test('an undo keeps the day that was changed since, and says so', async ({ page, hotel }) => {
  const [firstDate, lastDate] = [3, 5].map(getRelativeDate);
  await editRates(hotel, firstDate, lastDate, { price: '80' });
  await editRates(hotel, lastDate, lastDate, { price: '95' });
  await openApp(page, hotel.session, '/bulk-edit');
  await getButton(page, 'Recent edits').click();

  await getButton(page, 'Undo: Set to €80').click();
  await getButton(page, 'Undo this edit').click();

  await expect(page.getByRole('dialog', { name: '4 unit-days restored' })).toContainText(
    '2 unit-days were changed again since',
  );
  expect(await fetchNightPrice(hotel, 3)).toBe('100.00');
  expect(await fetchNightPrice(hotel, 5)).toBe('95.00');
});

test('one tap makes a gap bookable', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(3) });
  await hotel.createReservation({ arrival: getRelativeDate(5), departure: getRelativeDate(8) });
  await editRates(hotel, getRelativeDate(0), getRelativeDate(9), { minStay: 3 });
  await openApp(page, hotel.session, '/bulk-edit');
  await getButton(page, /^Gaps between stays/).click();

  await getButton(page, /^Allow 2 nights/).click();

  await expect(getVisibleText(page, 'No unsellable gaps')).toBeVisible();
});

test('a discount that is added in Prices lowers a long stay', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/prices');

  await getButton(page, /^Long-stay discounts/).click();
  await getButton(page, 'Add discount').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Discounts saved')).toBeVisible();
  const dates = { arrival: getRelativeDate(2), departure: getRelativeDate(9) };
  expect(await hotel.createReservation(dates)).toMatchObject({ totalPrice: '630.00' });
});

test('a family pays what the lines of its quote say', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  const items = [{ minNights: 7, pct: '10' }];
  await hotel.sendRequest('PUT', '/stay-discounts', { propertyId: hotel.property.id, items });
  const partyPrices = { includedGuests: 2, extraChildPrice: '10' };
  await hotel.sendRequest('PUT', `/units/${hotel.units[1].id}`, partyPrices);
  await startEnquiry(page, hotel.session, [2, 9]);

  await getButton(page, 'Children: more').click();
  await getButton(page, /^Total for 7 nights.*€1,069\.74/).click();
  const sheet = page.getByRole('dialog', { name: 'Price details' });
  await expect(sheet).toContainText(
    /Nights.*€1,050\.00.*-€105\.00.*Extra children.*€70\.00.*Tourist tax/,
  );
  await getButton(sheet, 'Close').click();
  await getInput(page, 'Name').fill('Ana Novak');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ana Novak' })).toBeVisible();
  expect(await hotel.listReservations()).toMatchObject([
    { totalPrice: '1015.00', balance: '1069.74' },
  ]);
});
