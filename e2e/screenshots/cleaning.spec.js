import { API_URL } from '../support/addresses';
import { addStaffMember, createHotelWithRooms } from '../support/api';
import {
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  openTab,
  stallApiRequests,
} from '../support/app';
import { createTurnover } from '../support/cleaning';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('A cleaner’s tabs', async ({ page, context }) => {
  await openDemoApp(page, 'cleaner');
  await expect(page.getByRole('radio', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'cleaning');

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'cleaning-tomorrow');

  await openTab(page, 'Settings');
  await captureScreen(page, 'cleaning-settings');

  await openTab(page, 'Rooms');
  await page.getByRole('radio', { name: 'Today' }).click();
  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'cleaning-offline');
});

test('Cleaning list of 200 units', async ({ page }) => {
  const hotel = await createHotelWithRooms(200);
  const [longUnit, ...units] = hotel.units.slice(0, 24);
  const name = 'Panoramic Lake Suite with Private Garden';
  await hotel.sendRequest('PUT', `/units/${longUnit.id}`, { name });
  const { id } = await createTurnover(hotel, longUnit.id);
  const cleaningNote = 'Cot, twin beds, a bowl for the dog and extra towels for the lake';
  await hotel.sendRequest('PUT', `/reservations/${id}/cleaning-note`, { cleaningNote });
  for (const [index, unit] of units.entries()) {
    const status = index % 3 ? 'dirty' : 'clean';
    await hotel.sendRequest('PUT', `/units/${unit.id}/cleaning-status`, { status });
  }
  await openApp(page, await addStaffMember(hotel), '/cleaning');
  await expect(getVisibleText(page, name)).toBeVisible();
  await captureScreen(page, 'cleaning-large');
});

test('Cleaning at the desk', async ({ page, hotel }) => {
  const { id } = await createTurnover(hotel);
  await openApp(page, hotel.session, `/reservations/${id}`);
  await getButton(page, /^Cleaning note/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cleaning-detail');

  await getButton(page, 'Check in').click();
  await captureScreen(page, 'cleaning-warning');

  await getButton(page.getByRole('dialog'), 'Cancel').click();
  await getButton(page, /^Cleaning note/).click();
  await captureScreen(page, 'cleaning-note');

  await page.goto('/cleaning');
  await getButton(page, '1 other room').click();
  await getButton(page, 'Mark Unit A clean').click();
  await expect(getVisibleText(page, 'All rooms are done')).toBeVisible();
  await captureScreen(page, 'cleaning-done');
});

test('Cleaning list without tasks, loading and failed', async ({ page, hotel }) => {
  await stallApiRequests(page, '/housekeeping');
  await openApp(page, await addStaffMember(hotel, 'cleaner'));
  await expect(page.getByRole('tab', { name: 'Rooms' })).toBeVisible();
  await captureScreen(page, 'cleaning-loading');

  await page.route(`${API_URL}/housekeeping*`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'cleaning-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Nothing to clean')).toBeVisible();
  await captureScreen(page, 'cleaning-empty');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Cleaning list', async ({ page }) => {
    // Keeps the app from storing its language on the shared demo account.
    await stallApiRequests(page, '/account');
    await openDemoApp(page, 'cleaner');
    await expect(page.getByRole('radio', { name: 'Danes' })).toBeVisible();
    await captureScreen(page, 'slovenian-cleaning');
  });
});
