import { generateEmail, PASSWORD, signInUser } from '../support/api';
import { getButton, getInput, getVisibleText, openApp, openDemoApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';
import { openAccountForm } from '../support/team';

test.beforeEach(emulatePhone);

test('Account', async ({ page }) => {
  await openDemoApp(page, 'owner', '/account');
  await expect(getButton(page, 'Change name')).toBeVisible();
  await captureScreen(page, 'account');

  await getButton(page, 'Change name').click();
  await captureScreen(page, 'account-name');
  await getButton(page, 'Close').click();

  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-password');
  await getButton(page, 'Close').click();

  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, 'What will be deleted')).toBeVisible();
  await captureScreen(page, 'account-deletion');
});

test('Password reset', async ({ page }) => {
  await page.goto('/');
  await getInput(page, 'E-mail').fill('ana@example.com');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Send code').click();
  await expect(getInput(page, '8-digit code')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('E-mail change', async ({ page, hotel }) => {
  await openAccountForm(page, hotel.session, 'Change e-mail');
  await getInput(page, 'New e-mail').fill(generateEmail());
  await getInput(page, 'Current password').fill(PASSWORD);
  await captureScreen(page, 'account-email');

  await getButton(page, 'Send code').click();
  await expect(getInput(page, '8-digit code')).toBeVisible();
  await captureScreen(page, 'account-email-code');
});

test('Sign-out reason', async ({ page, hotel }) => {
  const session = await signInUser({ email: hotel.session.user.email, password: PASSWORD });
  const body = { currentPassword: PASSWORD, newPassword: 'a different password' };
  await hotel.sendRequest('PUT', '/account/password', body);
  await openApp(page, session);
  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'sign-in-signed-out');
});
