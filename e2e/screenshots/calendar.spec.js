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
import { dragAndDrop, getBar, getCell, holdAndDrag, swipeGrid } from '../support/calendar';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

const LONG_GUEST_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';

test.beforeEach(emulatePhone);

/** 200 units, with a long name, a 7-digit price, a block and every restriction. */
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
  const hotel = await createHotel({ units });
  const getPeriod = (first, last) => ({ from: getRelativeDate(first), to: getRelativeDate(last) });
  const changeRates = (unitIndex, period, changes) =>
    hotel.sendRequest('POST', '/bulk-edit', {
      propertyId: hotel.property.id,
      unitIds: [hotel.units[unitIndex].id],
      ...period,
      changes,
    });
  const createStay = (unitIndex, { from, to }, mainGuestName) =>
    hotel.createReservation({
      unitId: hotel.units[unitIndex].id,
      arrival: from,
      departure: to,
      mainGuestName,
    });

  await createStay(0, getPeriod(0, 3), 'Lena Hoffmann');
  await createStay(0, getPeriod(3, 4), 'Marco Walsh');
  await createStay(2, getPeriod(-3, 1), LONG_GUEST_NAME);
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
  await context.setOffline(true);
  await getButton(page, 'Next 14 days').click();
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

  await holdAndDrag(page, getBar(page, 'Lena Hoffmann'), { columnCount: 1.2, rowCount: 0.8 });
  await captureScreen(page, 'calendar-dragging');
  await page.mouse.up();
  await captureSheet(page, 'calendar-move');

  await getButton(page, 'Show all 14 days').click();
  await captureScreen(page, 'calendar-restrictions-zoomed-out');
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
});

test('Calendar without data', async ({ page }) => {
  await stallApiRequests(page, '/calendar');
  await openDemoApp(page, 'owner', '/calendar');
  await expect(getButton(page, 'Today')).toBeVisible();
  await captureScreen(page, 'calendar-loading');

  await failApiRequests(page, '/calendar');
  await getButton(page, 'Next 14 days').click();
  await expect(getButton(page, 'Retry').first()).toBeVisible();
  await captureScreen(page, 'calendar-error');
});
