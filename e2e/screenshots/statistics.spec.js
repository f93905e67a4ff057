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

test.beforeEach(emulatePhone);

function scrollToCard(page, title) {
  return page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView({ container: 'nearest' });
  });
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

test('Statistics', async ({ page }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await expect(getLineChart(page)).toBeVisible();
  await captureScreen(page, 'statistics');

  const donut = page.getByRole('img', { name: 'Reservations by country chart' });
  await donut.click({ position: { x: 110, y: 30 } });
  await scrollToCard(page, 'Reservations by channel');
  await captureScreen(page, 'statistics-donuts');
  await scrollToCard(page, 'Net revenue per channel');
  await captureScreen(page, 'statistics-net-revenue');
  await scrollToCard(page, 'How guests book');
  await captureScreen(page, 'statistics-payments');

  await getButton(page, /^Revenue per unit: show all/).click();
  await captureScreen(page, 'statistics-ranking');

  await getButton(page, /^Chalet/).click();
  await expect(getVisibleText(page, /^\d+ reservations?$/)).toBeVisible();
  await captureScreen(page, 'statistics-reservations');
});

test('Statistics sheets', async ({ page, context }) => {
  await openDemoApp(page, 'owner', '/statistics');
  await captureSheet(page, /^Revenue,/, 'statistics-figure');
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
  await getLineChart(page).click();
  await captureScreen(page, 'statistics-one-day');

  await customSegment.click();
  await getButton(page, 'Last year').click();
  await getLineChart(page).click();
  await captureScreen(page, 'statistics-year');

  await customSegment.click();
  await pickDateRange(page, getRelativeDate(-1640), getRelativeDate(180));
  await expect(getLineChart(page)).toBeVisible();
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
  await scrollToCard(page, 'Net revenue per channel');
  await captureScreen(page, 'statistics-large-net-revenue');

  await getButton(page, /^Revenue per unit: show all/).click();
  await captureScreen(page, 'statistics-large-ranking');
});

test('Statistics without data', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/statistics');
  await expect(getVisibleText(page, 'Not enough data for this period')).toBeVisible();
  await captureScreen(page, 'statistics-empty');

  await stallApiRequests(page, '/stats');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await captureScreen(page, 'statistics-loading');

  await failApiRequests(page);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await getButton(page, 'This year').click();
  await expect(getVisibleText(page, 'Can’t reach Keyrack')).toBeVisible();
  await captureScreen(page, 'statistics-error');
});
