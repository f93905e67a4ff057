import { API_URL } from '../support/addresses';
import { createHotel, PASSWORD } from '../support/api';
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
import { submitSignInForm } from '../support/forms';

async function expectOfflineDashboard(page) {
  await expect(page.getByRole('status').filter({ hasText: /Offline.*Updated/ })).toBeVisible();
  await expect(getVisibleText(page, 'Lena Hoffmann').first()).toBeVisible();
  await expect(getButton(page, 'New reservation')).toBeDisabled();
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

test.beforeEach(async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(1) });
  await openApp(page, hotel.session);
  await expect.poll(() => readOfflineCache(page)).toContain('Lena Hoffmann');
});

test('acceptance check 10: Offline', async ({ page, context }) => {
  await openTab(page, 'Settings');

  await context.setOffline(true);
  await openTab(page, 'Dashboard');

  await expectOfflineDashboard(page);
});

test('acceptance check 10: Offline, after a relaunch while the API is unreachable', async ({
  page,
}) => {
  await failApiRequests(page);

  await page.reload();

  await expectOfflineDashboard(page);
});

test('a 5xx response behaves like a missing network', async ({ page }) => {
  await page.route(`${API_URL}/dashboard*`, (route) => route.fulfill({ status: 503 }));

  await page.reload();

  await expectOfflineDashboard(page);
});

test('the app recovers by itself when the server answers again', async ({ page }) => {
  await failApiRequests(page);
  await page.reload();
  await expect(getButton(page, 'New reservation')).toBeDisabled();

  await restoreApiRequests(page);

  await expect(getButton(page, 'New reservation')).toBeEnabled();
});

test('tomorrow’s arrival is readable offline without having been opened', async ({
  page,
  hotel,
}) => {
  const { id } = await hotel.createReservation({
    arrival: getRelativeDate(1),
    departure: getRelativeDate(3),
    note: 'Arrives by the late train',
  });
  await page.reload();
  await expect.poll(() => readOfflineCache(page)).toContain(`"reservation","${id}"`);
  await failApiRequests(page);

  await page.goto(`/reservations/${id}`);

  await expect(getVisibleText(page, 'Arrives by the late train')).toBeVisible();
});

test('sign-out erases the offline cache', async ({ page }) => {
  await signOut(page);

  expect(await readOfflineCache(page)).toBe('');
});

test('a second user on the same phone sees nothing of the first', async ({ page, hotel }) => {
  const secondHotel = await createHotel({ name: 'Hotel Planina' });
  await signOut(page);

  await submitSignInForm(page, { email: secondHotel.session.user.email, password: PASSWORD });
  await openTab(page, 'Dashboard');
  await expect.poll(() => readOfflineCache(page)).toContain('dashboard');

  const storedAndShownText = await page.evaluate(
    () => JSON.stringify(localStorage) + document.body.textContent,
  );
  for (const text of [
    'Lena Hoffmann',
    'Vila Jezero',
    hotel.property.id,
    hotel.session.user.email,
  ]) {
    expect(storedAndShownText).not.toContain(text);
  }
});
