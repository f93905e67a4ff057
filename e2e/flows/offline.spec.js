import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  readOfflineCache,
  restoreApiRequests,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(2) });
  await openApp(page, hotel.session);
  await expect.poll(() => readOfflineCache(page)).toContain('Lena Hoffmann');
});

test('a relaunch without the server shows cached data under the Offline banner', async ({
  page,
}) => {
  await failApiRequests(page);

  await page.reload();

  await expect(page.getByRole('status')).toContainText(/Offline.*Updated/);
  await expect(getVisibleText(page, 'Lena Hoffmann').first()).toBeVisible();
});

test('the app recovers by itself when the server answers again', async ({ page }) => {
  await failApiRequests(page);
  await page.reload();
  await expect(getButton(page, 'New reservation')).toBeDisabled();

  await restoreApiRequests(page);

  await expect(getButton(page, 'New reservation')).toBeEnabled();
});

test('sign-out erases the offline cache', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readOfflineCache(page)).toBe('');
});
