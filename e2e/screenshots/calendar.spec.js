import { createHotel } from '../support/api';
import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import {
  dragAndDrop,
  getBar,
  getCell,
  getMonthDay,
  holdAndDrag,
  showMonths,
  showNextPage,
  swipeGrid,
} from '../support/calendar';
import { createCheckedInStay } from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

const LONG_GUEST_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';

test.beforeEach(emulatePhone);

/** 200 units, with long names, a 7-digit price, blocks, every mark and every restriction. */
async function openLargeHotel(page) {
  const units = Array.from({ length: 200 }, (_, index) => ({
    name: `Room ${index + 1}`,
    maxGuests: 2,
    basePrice: String(85 + 15 * (index % 12)),
  }));
  units[6] = {
    name: 'Panorama Penthouse with a Private Garden',
    maxGuests: 12,
    basePrice: '1250000',
  };
  units[7].name = 'Deluxe Double Room 101';
  units[8] = { name: 'Deluxe Double Room 102', maxGuests: 2, basePrice: '1550' };
  units[9].basePrice = '188.50';
  const hotel = await createHotel({ units });
  const getPeriod = (first, last) => ({ from: getRelativeDate(first), to: getRelativeDate(last) });
  const changeRates = (unitIndex, period, changes) =>
    hotel.sendRequest('POST', '/bulk-edit', {
      propertyId: hotel.property.id,
      unitIds: [hotel.units[unitIndex].id],
      ...period,
      changes,
    });
  const createStay = (unitIndex, { from, to }, mainGuestName, fields) =>
    hotel.createReservation({
      unitId: hotel.units[unitIndex].id,
      arrival: from,
      departure: to,
      mainGuestName,
      ...fields,
    });

  await createStay(0, getPeriod(0, 3), 'Lena Hoffmann');
  await createStay(0, getPeriod(3, 4), 'Marco Walsh');
  await createStay(2, getPeriod(-3, 1), LONG_GUEST_NAME);
  await createStay(1, getPeriod(3, 5), 'Katrin Krüger', { isPinned: true });
  const holdUntil = new Date(Date.now() + 7 * 60 * 60 * 1000).toISOString();
  await createStay(7, getPeriod(1, 5), 'Jonas Weber', { holdUntil });
  const members = await Promise.all(
    [10, 11, 13].map((unitIndex) => createStay(unitIndex, getPeriod(1, 3), 'Ana Novak')),
  );
  await hotel.sendRequest('POST', '/reservation-groups', {
    propertyId: hotel.property.id,
    name: 'Novak wedding',
    reservationIds: members.map(({ id }) => id),
  });
  await createCheckedInStay(hotel, [-4, -1], {
    unitId: hotel.units[9].id,
    mainGuestName: 'Réka Kun',
  });
  await changeRates(3, getPeriod(0, 2), { minStay: 2, price: '99.50' });
  await changeRates(3, getPeriod(3, 4), { open: false });
  await changeRates(4, getPeriod(0, 1), { closedToArrival: true, minStay: 3 });
  await changeRates(4, getPeriod(1, 2), { closedToDeparture: true });
  const block = { unitId: hotel.units[2].id, reason: 'repair', note: 'New shower and tiles' };
  await hotel.sendRequest('POST', '/blocks', { ...block, ...getPeriod(0, 3) });
  await hotel.sendRequest('POST', '/blocks', {
    unitId: hotel.units[5].id,
    reason: 'own_use',
    ...getPeriod(0, 2),
  });
  await openApp(page, hotel.session, '/calendar');
  await expect(getBar(page, 'Lena Hoffmann')).toBeVisible();
}

/** No drag starts until the bar of a cancelled one is back. */
function waitForReturn(bar) {
  return expect(bar).toHaveCSS('opacity', '1');
}

async function captureSheet(page, name) {
  const sheet = page.getByRole('dialog');
  await waitForSheet(sheet);
  await captureScreen(page, name);
  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
}

test('Calendar', async ({ page, context }) => {
  await openDemoApp(page, 'owner', '/calendar');
  await expect(getButton(page, 'Legend')).toBeVisible();
  await captureScreen(page, 'calendar');

  await swipeGrid(page, 1);
  await captureScreen(page, 'calendar-scrolled');

  await getButton(page, 'Legend').click();
  await captureSheet(page, 'calendar-legend');

  await getButton(page, 'Show all 14 days').click();
  await captureScreen(page, 'calendar-zoomed-out');

  await getButton(page, 'Zoom in').click();
  await getButton(page, /go to date$/).click();
  await captureSheet(page, 'calendar-go-to-date');

  await showMonths(page);
  await expect(getMonthDay(page, getRelativeDate(0))).toBeVisible();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('radio', { name: 'Days' }).click();
  await context.setOffline(true);
  await showNextPage(page);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'calendar-offline');
});

test('Calendar for staff', async ({ page }) => {
  await openDemoApp(page, 'staff', '/calendar');
  await getButton(page, 'Show all 14 days').click();
  await expect(getButton(page, 'Legend')).toBeVisible();
  await captureScreen(page, 'calendar-staff');

  await getButton(page, /, €\d/).first().click();
  await captureSheet(page, 'calendar-staff-night');
});

test('Calendar rates and moves', async ({ page }) => {
  await openLargeHotel(page);
  await captureScreen(page, 'calendar-restrictions');

  await dragAndDrop(page, getCell(page, 'Room 5', getRelativeDate(0)), { columnCount: 2 });
  await captureSheet(page, 'calendar-nights');

  await holdAndDrag(page, getBar(page, 'Lena Hoffmann'), { columnCount: 0.3, rowCount: 0.8 });
  await captureScreen(page, 'calendar-dragging');
  await page.mouse.up();
  await captureSheet(page, 'calendar-move');

  await waitForReturn(getBar(page, 'Lena Hoffmann'));
  await dragAndDrop(page, getBar(page, 'Marco Walsh'), { rowCount: 1 });
  await captureSheet(page, 'calendar-swap');

  await waitForReturn(getBar(page, 'Marco Walsh'));
  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { columnCount: -1 });
  await captureSheet(page, 'calendar-move-past');

  await getCell(page, 'Room 10', getRelativeDate(0)).click();
  await captureSheet(page, 'calendar-overdue');

  await getButton(page, 'Show all 14 days').click();
  await captureScreen(page, 'calendar-restrictions-zoomed-out');

  await showMonths(page);
  await expect(getMonthDay(page, getRelativeDate(0))).toBeVisible();
  await captureScreen(page, 'calendar-month-200-units');
});

test('Calendar of two units', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(4) });
  await hotel.createReservation({
    unitId: hotel.units[1].id,
    arrival: getRelativeDate(2),
    departure: getRelativeDate(9),
    mainGuestName: 'Ana Horvat',
  });
  await openApp(page, hotel.session, '/calendar');
  await expect(getBar(page, 'Lena Hoffmann')).toBeVisible();
  await captureScreen(page, 'calendar-2-units');

  await showMonths(page);
  await expect(getMonthDay(page, getRelativeDate(0))).toBeVisible();
  await captureScreen(page, 'calendar-month-2-units');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Calendar months and legend', async ({ page }) => {
    // Keeps the app from storing its language on the shared demo account.
    await stallApiRequests(page, '/account');
    await openDemoApp(page, 'owner', '/calendar');
    await page.getByRole('radio', { name: 'Mesec' }).click();
    await expect(getButton(page, /, Danes$/)).toBeVisible();
    await captureScreen(page, 'slovenian-calendar-month');

    await page.getByRole('radio', { name: 'Dnevi' }).click();
    await getButton(page, 'Legenda').click();
    await waitForSheet(page.getByRole('dialog'));
    await captureScreen(page, 'slovenian-calendar-legend');
  });
});

test('Calendar blocks', async ({ page }) => {
  await openLargeHotel(page);
  await getButton(page, 'Room 3, Sleeps 2').click();
  await captureSheet(page, 'calendar-unit');

  await getButton(page, /^Blocked, Repair/).click();
  await waitForSheet(page.getByRole('dialog'));
  await captureScreen(page, 'calendar-block');

  await getButton(page, 'Edit block').click();
  await expect(getVisibleText(page, '1 stay falls on these nights')).toBeVisible();
  await captureScreen(page, 'calendar-block-form');

  await getButton(page, 'Close').click();
  await getButton(page, 'Room 6, Sleeps 2').click();
  await getButton(page, 'Block dates').click();
  await expect(page.getByText('Choose other nights')).toBeVisible();
  await captureScreen(page, 'calendar-block-overlap');
});

test('Calendar without data', async ({ page }) => {
  await stallApiRequests(page, '/calendar');
  await openDemoApp(page, 'owner', '/calendar');
  await expect(getButton(page, 'Today')).toBeVisible();
  await captureScreen(page, 'calendar-loading');

  await failApiRequests(page, '/calendar');
  await showNextPage(page);
  await expect(getButton(page, 'Retry').first()).toBeVisible();
  await captureScreen(page, 'calendar-error');

  await stallApiRequests(page, '/calendar/months');
  await showMonths(page);
  await captureScreen(page, 'calendar-month-loading');
});
