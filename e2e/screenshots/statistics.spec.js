import { createHotel } from '../support/api';
import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate, pickDateRange } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';
import { createHotelWithSlowDates, getOutlookMonth, openView } from '../support/statistics';

test.beforeEach(emulatePhone);

async function captureCard(page, title, screenshotName) {
  await page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView({ container: 'nearest' });
  });
  await captureScreen(page, screenshotName);
}

function getLineChart(page) {
  return page.getByRole('img', { name: 'Daily occupancy chart' });
}

async function captureSheet(page, buttonName, screenshotName) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenshotName);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Statistics overview', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await expect(getLineChart(page)).toBeVisible();
  await captureScreen(page, 'statistics');

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByRole('img', { name: 'Revenue by month chart' })).toBeVisible();
  await captureScreen(page, 'statistics-year');
  await captureCard(page, 'Daily occupancy', 'statistics-revenue');
  await captureCard(page, 'How guests book', 'statistics-payments');

  await getButton(page, /^Revenue,/).click();
  await expect(getVisibleText(page, 'Accommodation in this period')).toBeVisible();
  await captureScreen(page, 'statistics-rows');
});

test('Statistics outlook', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await openView(page, 'Outlook');
  await expect(getOutlookMonth(page, 1)).toBeVisible();
  await captureScreen(page, 'statistics-outlook');

  await getOutlookMonth(page, 1).click();
  await expect(page.getByRole('img', { name: 'Booking pace chart' })).toBeVisible();
  await captureScreen(page, 'statistics-pace');
});

test('Statistics with dates that stand out, and no forecast', async ({ page }) => {
  const { hotel } = await createHotelWithSlowDates();
  await openApp(page, hotel.session, '/statistics');
  await openView(page, 'Outlook');
  await expect(getOutlookMonth(page, 2)).toBeVisible();
  await captureScreen(page, 'statistics-outlook-limits');

  await getOutlookMonth(page, 2).click();
  await captureCard(page, 'Dates that stand out', 'statistics-pace-dates');
});

test('Statistics breakdown', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await openView(page, 'Breakdown');
  await expect(getButton(page, /^Chalet/)).toBeVisible();
  await captureScreen(page, 'statistics-breakdown');

  const donut = page.getByRole('img', { name: 'Reservations by country chart' });
  await donut.click({ position: { x: 98, y: 26 } });
  await captureCard(page, 'Reservations by country', 'statistics-donuts');
  await captureCard(page, 'Channels after commission', 'statistics-channels');
  await captureCard(page, 'Booked ahead', 'statistics-lead-time');

  await getButton(page, /^Reservations by country: show all/).click();
  await captureScreen(page, 'statistics-ranking');
});

test('Statistics sheets', async ({ page, context }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await captureSheet(page, 'What the figures mean', 'statistics-glossary');
  await captureSheet(page, 'Export', 'statistics-export');
  await context.setOffline(true);
  await captureSheet(page, 'Export', 'statistics-offline');
});

test('Statistics periods', async ({ page }) => {
  const customSegment = page.getByRole('radio', { name: 'Custom' });
  await openDemoApp(page, 'owner', '/statistics');
  await customSegment.click();
  await captureScreen(page, 'statistics-period');

  await pickDateRange(page, getRelativeDate(0), getRelativeDate(0));
  await expect(getLineChart(page)).toBeVisible();
  await captureScreen(page, 'statistics-one-day');

  await customSegment.click();
  await pickDateRange(page, getRelativeDate(-1640), getRelativeDate(180));
  await page.getByRole('img', { name: 'Revenue by year chart' }).click();
  await captureScreen(page, 'statistics-five-years');
});

test('Statistics with 200 units and large amounts', async ({ page }) => {
  const units = Array.from({ length: 200 }, (_, index) => ({
    name: `Panoramic lakeside family apartment ${index + 1}`,
    type: 'apartment',
    maxGuests: 4,
    basePrice: '100',
  }));
  const hotel = await createHotel({ units });
  const dates = { arrival: getRelativeDate(0), departure: getRelativeDate(1) };
  await hotel.createReservation({ ...dates, totalPrice: '1234567.89' });
  await hotel.createReservation({ ...dates, totalPrice: '98765.00', unitId: hotel.units[1].id });
  await openApp(page, hotel.session, '/statistics');
  await expect(getLineChart(page)).toBeVisible();
  await captureScreen(page, 'statistics-large');

  await openView(page, 'Breakdown');
  await expect(getButton(page, /^Revenue per unit: show all/)).toBeVisible();
  await captureScreen(page, 'statistics-large-breakdown');

  await getButton(page, /^Revenue per unit: show all/).click();
  await captureScreen(page, 'statistics-large-ranking');
});

test('Statistics without data', async ({ page, hotel }) => {
  await hotel.createReservation({
    arrival: getRelativeDate(-372),
    departure: getRelativeDate(-358),
  });
  await openApp(page, hotel.session, '/statistics');
  await expect(getVisibleText(page, 'Not enough data for this period')).toBeVisible();
  await captureScreen(page, 'statistics-empty');

  await stallApiRequests(page, '/stats');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await captureScreen(page, 'statistics-loading');

  await failApiRequests(page);
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(getVisibleText(page, 'Can’t reach Keyrack')).toBeVisible();
  await captureScreen(page, 'statistics-error');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Statistics outlook and breakdown', async ({ page }) => {
    // Keeps the app from storing its language on the shared demo account.
    await stallApiRequests(page, '/account');
    await openDemoApp(page, 'owner', '/statistics');
    await openView(page, 'Razčlenitev');
    await expect(getButton(page, /^Chalet/)).toBeVisible();
    await captureScreen(page, 'slovenian-statistics-breakdown');

    await openView(page, 'Obeti');
    const month = getButton(page, /rezervirano/).nth(1);
    await expect(month).toBeVisible();
    await captureScreen(page, 'slovenian-statistics-outlook');

    await month.click();
    await expect(getVisibleText(page, 'Tempo rezervacij')).toBeVisible();
    await captureScreen(page, 'slovenian-statistics-pace');
  });
});
