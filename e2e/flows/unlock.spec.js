import { PASSWORD } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openTab,
  readOfflineCache,
} from '../support/app';
import {
  acceptUnlockOffer,
  openAppWithUnlockOffer,
  relaunchWithBiometrics,
  returnFromBackground,
} from '../support/biometrics';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, hotel }) => {
  await openAppWithUnlockOffer(page, hotel.session);
  await acceptUnlockOffer(page);
});

test('biometric unlock works without the server', async ({ page }) => {
  await expect.poll(() => readOfflineCache(page)).toContain('dashboard');
  await failApiRequests(page);

  await relaunchWithBiometrics(page, 'success');

  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
});

test('the password opens the app after a failed biometric check', async ({ page }) => {
  await relaunchWithBiometrics(page, 'failed');

  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Unlock').click();

  await expect(getVisibleText(page, 'No arrivals today')).toBeVisible();
});

test('sign-out from the lock screen removes the lock', async ({ page }) => {
  await relaunchWithBiometrics(page, 'cancelled');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a launch is not locked after biometric unlock is turned off', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Biometric unlock' }).click();

  await relaunchWithBiometrics(page, 'failed');

  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).not.toBeChecked();
});

test('a form keeps its values behind the lock after five minutes in the background', async ({
  page,
}) => {
  await page.goto('/account');
  await getButton(page, 'Change name').click();
  await getInput(page, 'Your name').fill('Maja Nov');
  await returnFromBackground(page, 5, 'failed');

  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Unlock').click();

  await expect(getVisibleText(page, 'Keyrack is locked')).toBeHidden();
  await expect(getInput(page, 'Your name')).toHaveValue('Maja Nov');
});
