import { generateEmail, PASSWORD, signInUser } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openTab,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/forms';
import { findInMail } from '../support/mail';
import { openAccountForm } from '../support/team';

const NEW_PASSWORD = 'a different password';

test('a forgotten password is reset with the mailed code', async ({ page, hotel }) => {
  const { email } = hotel.session.user;
  await page.goto('/');
  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getInput(page, '8-digit code').fill(await findInMail(email, /^\d{8}$/m));
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a changed name is shown after a relaunch', async ({ page, hotel }) => {
  await openAccountForm(page, hotel.session, 'Change name');
  await getInput(page, 'Your name').fill('Maja Novak');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Maja Novak')).toBeVisible();

  await page.goto('/account');

  await expect(getVisibleText(page, 'Maja Novak')).toBeVisible();
});

test('a changed password signs in', async ({ page, hotel }) => {
  await openAccountForm(page, hotel.session, 'Change password');
  await getInput(page, 'Current password').fill(PASSWORD);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Password changed')).toBeVisible();

  const { user } = await signInUser({ email: hotel.session.user.email, password: NEW_PASSWORD });

  expect(user.id).toBe(hotel.session.user.id);
});

test('a deleted account cannot sign in', async ({ page, hotel }) => {
  await openAccountForm(page, hotel.session, 'Delete account');
  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await submitSignInForm(page, { email: hotel.session.user.email, password: PASSWORD });

  await expect(getVisibleText(page, 'Wrong e-mail or password.')).toBeVisible();
});

test('the e-mail is changed with the mailed code', async ({ page, hotel }) => {
  const newEmail = generateEmail();
  await openAccountForm(page, hotel.session, 'Change e-mail');
  await getInput(page, 'New e-mail').fill(newEmail);
  await getInput(page, 'Current password').fill(PASSWORD);
  await getButton(page, 'Send code').click();

  await getInput(page, '8-digit code').fill(await findInMail(newEmail, /^\d{8}$/m));
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change name')).toBeVisible();
  await expect(getVisibleText(page, new RegExp(`^${newEmail}$`))).toBeVisible();
});

test.describe('on a second phone', () => {
  test.beforeEach(async ({ page, hotel }) => {
    const session = await signInUser({ email: hotel.session.user.email, password: PASSWORD });
    await openApp(page, session, '/account');
    await expect(getVisibleText(page, 'Maja Zupan')).toBeVisible();
  });

  test('a changed name appears', async ({ page, hotel }) => {
    await hotel.sendRequest('PUT', '/account', { displayName: 'Maja Novak' });

    await expect(getVisibleText(page, 'Maja Novak')).toBeVisible();
  });

  test('a password change is given as the reason for the sign-out', async ({ page, hotel }) => {
    const body = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
    await hotel.sendRequest('PUT', '/account/password', body);
    await expect(getButton(page, 'Sign in')).toBeVisible();

    await page.reload();

    await expect(getVisibleText(page, 'Your password was changed on another device')).toBeVisible();
  });
});

test('a sign-out without a connection revokes the tokens after a relaunch', async ({
  page,
  hotel,
}) => {
  await openApp(page, hotel.session);
  await openTab(page, 'Settings');
  await failApiRequests(page);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();

  const revocation = page.waitForResponse('**/auth/sign-out');
  await page.unrouteAll();
  await revocation;

  await expect(hotel.sendRequest('GET', '/account')).rejects.toThrow('unauthorized');
});
