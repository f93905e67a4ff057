import { PASSWORD, signInUser } from '../support/api';
import { getButton, getInput, getVisibleText } from '../support/app';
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
