import { API_URL } from '../support/addresses';
import { createHotel } from '../support/api';
import { getButton, getVisibleText, openApp, openDemoApp, stallApiRequests } from '../support/app';
import { createCheckedInStay, createStayWithGuest, getSection } from '../support/dashboard';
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
  await Promise.all(unitIds.map((unitId) => createStayWithGuest(hotel, [0, 3], { unitId })));
  return hotel;
}

test.beforeEach(emulatePhone);

test('Dashboard', async ({ page, context }) => {
  await openDemoApp(page, 'owner');
  await expect(getVisibleText(page, 'units occupied')).toBeVisible();
  await captureScreen(page, 'dashboard');

  await getSection(page, 'Newest reservations').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-newest');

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

  await getSection(page, 'In-house').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-long-names');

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
