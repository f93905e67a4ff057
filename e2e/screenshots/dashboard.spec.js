import { API_URL } from '../support/addresses';
import { createHotel } from '../support/api';
import { getButton, getVisibleText, openApp, openDemoApp, stallApiRequests } from '../support/app';
import {
  createCheckedInStay,
  createStayWithGuest,
  expandAttention,
  getListTile,
} from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

const LONG_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';

async function createLargeHotel() {
  const hotel = await createHotel({
    units: Array.from({ length: 200 }, (_, index) => ({
      name: index === 0 ? 'Panoramic Lake Suite with Private Garden' : `Room ${index}`,
      maxGuests: 2,
      basePrice: '100',
    })),
  });
  const [longUnitId, ...unitIds] = hotel.units.slice(0, 15).map((unit) => unit.id);
  const longFields = { unitId: longUnitId, mainGuestName: LONG_NAME, totalPrice: '1234567' };
  await createCheckedInStay(hotel, [-3, 0], longFields);
  await createCheckedInStay(hotel, [-3, -1], { unitId: unitIds.pop() });
  await createStayWithGuest(hotel, [-1, 2], { unitId: unitIds.pop() });
  await createCheckedInStay(hotel, [0, 2], { unitId: unitIds.pop() });
  const night = { from: getRelativeDate(0), to: getRelativeDate(0), reason: 'repair' };
  await hotel.sendRequest('POST', '/blocks', { ...night, unitId: hotel.units[20].id });
  await Promise.all(unitIds.map((unitId) => createStayWithGuest(hotel, [0, 3], { unitId })));
  return hotel;
}

test.beforeEach(emulatePhone);

test('Dashboard', async ({ page, context }) => {
  await openDemoApp(page, 'owner');
  await expect(getVisibleText(page, 'units occupied')).toBeVisible();
  await captureScreen(page, 'dashboard');

  for (const name of ['Departures', 'In-house', 'Newest']) {
    await getListTile(page, name).click();
    await captureScreen(page, `dashboard-${name.toLowerCase()}`);
  }

  await getListTile(page, 'Arrivals').click();
  await getButton(page, 'Next day').click();
  await captureScreen(page, 'dashboard-tomorrow');

  await getButton(page, 'Today').click();
  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'dashboard-offline');

  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'dashboard-offline-uncached');
});

test('Dashboard of 200 units', async ({ page }) => {
  await openApp(page, (await createLargeHotel()).session);
  await expect(getVisibleText(page, 'of 200 units occupied')).toBeVisible();
  await captureScreen(page, 'dashboard-large');

  await getButton(page, /^Show all \d+ free units$/).click();
  await captureScreen(page, 'dashboard-free-units');

  await getButton(page, 'Close').click();
  await getListTile(page, 'Departures').click();
  await expandAttention(page);
  await captureScreen(page, 'dashboard-long-names');

  await getListTile(page, 'Arrivals').click();
  await getButton(page, 'See all 12').click();
  await captureScreen(page, 'dashboard-arrivals');

  await getButton(page, 'Back').click();
  await getButton(page, /^2 balances to collect/).click();
  await captureScreen(page, 'dashboard-balances');
});

test('Dashboard without arrivals', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [1, 3]);
  await openApp(page, hotel.session);
  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
  await captureScreen(page, 'dashboard-no-arrivals');
});

test('Dashboard of an owner of two properties', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [0, 3], { note: 'Arrives by the late train' });
  const { countryCode, currency, timeZone } = hotel.property;
  const units = [{ name: 'Chalet', maxGuests: 6, basePrice: '210' }];
  const fields = { name: 'Hotel Planina', countryCode, currency, timeZone, units };
  await hotel.sendRequest('POST', '/properties', fields);
  await openApp(page, hotel.session);
  await getButton(page, /^Price the season/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-first-steps');

  await getButton(page, /Switch property/).click();
  await expect(getVisibleText(page, '50% occupied')).toBeVisible();
  await captureScreen(page, 'dashboard-switcher');
});

test('Dashboard as staff', async ({ page }) => {
  await openDemoApp(page, 'staff');
  await expect(getVisibleText(page, 'units occupied')).toBeVisible();
  await captureScreen(page, 'dashboard-staff');
});

test('Dashboard while loading', async ({ page, hotel }) => {
  await stallApiRequests(page, '/dashboard');
  await openApp(page, hotel.session);
  await expect(getButton(page, 'Next day')).toBeVisible();
  await captureScreen(page, 'dashboard-loading');
});

test('Dashboard that failed to load', async ({ page, hotel }) => {
  await page.route(`${API_URL}/dashboard*`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await openApp(page, hotel.session);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});
