import { createHotel, generateEmail, PASSWORD, signInUser } from '../../support/api';
import {
  acknowledgeFirstResult,
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { findInMail } from '../../support/mail';
import { createInvite, openAccountForm } from '../../support/team';

const NEW_PASSWORD = 'a second password';

function getPropertyName(page) {
  return getVisibleText(page, /^Vila Jezero$/);
}

async function signUpWithoutResponse(page) {
  await getInput(page, 'Your name').fill('Ana Horvat');
  await getInput(page, 'Password').fill(PASSWORD);
  await clickAndDropResponse(getButton(page, 'Create account'), '/auth/sign-up');
}

test('a retried sign-up with an invite opens the joined property', async ({ page, hotel }) => {
  await page.goto(`/invites/${(await createInvite(hotel)).inviteCode}`);
  await getButton(page, 'Create an account to join').click();
  await signUpWithoutResponse(page);

  await getButton(page, 'Create account').click();

  await expect(getPropertyName(page)).toBeVisible();
});

test('a sign-up retried with another e-mail creates no second account', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await getInput(page, 'E-mail').fill(generateEmail());
  await signUpWithoutResponse(page);

  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Create account').click();
  await acknowledgeFirstResult(page);

  await expect(getInput(page, 'Property name')).toBeVisible();
  await expect(signInUser({ email, password: PASSWORD })).rejects.toThrow('unauthorized');
});

test('a retried sign-in with an invite opens the joined property', async ({ page, hotel }) => {
  const { session } = await createHotel({ name: 'Hotel Planina' });
  const { inviteCode } = await createInvite(hotel, { email: session.user.email });
  await page.goto(`/invites/${inviteCode}`);
  await getButton(page, 'I already have an account').click();
  await getInput(page, 'Password').fill(PASSWORD);
  await clickAndDropResponse(getButton(page, 'Sign in'), '/auth/sign-in');

  await getButton(page, 'Sign in').click();

  await expect(getPropertyName(page)).toBeVisible();
});

test('a retried acceptance of an invite opens the joined property', async ({ page, hotel }) => {
  const { session } = await createHotel({ name: 'Hotel Planina' });
  await openApp(page, session, `/invites/${(await createInvite(hotel)).inviteCode}`);
  await clickAndDropResponse(getButton(page, 'Join the team'), '/team/invites/accept');

  await getButton(page, 'Join the team').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(getPropertyName(page)).toBeVisible();
});

test('a changed retry of a password change keeps the first new password', async ({
  page,
  hotel,
}) => {
  await openAccountForm(page, hotel.session, 'Change password');
  await getInput(page, 'Current password').fill(PASSWORD);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await clickAndDropResponse(getButton(page, 'Save'), '/account/password');

  await getInput(page, 'New password').fill('a third password');
  await getButton(page, 'Save').click();
  await acknowledgeFirstResult(page);

  const { user } = await signInUser({ email: hotel.session.user.email, password: NEW_PASSWORD });
  expect(user.id).toBe(hotel.session.user.id);
});

test('a retried password reset signs in although its code is used', async ({ page, hotel }) => {
  const { email } = hotel.session.user;
  await page.goto('/');
  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getInput(page, '8-digit code').fill(await findInMail(email, /^\d{8}$/m));
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await clickAndDropResponse(getButton(page, 'Save and sign in'), '/auth/password-reset');

  await getButton(page, 'Save and sign in').click();

  await expect(getPropertyName(page)).toBeVisible();
});
