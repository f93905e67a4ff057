import { addStaffMember, createHotel, generateEmail, PASSWORD, signUpUser } from '../support/api';
import { getButton, getInput, getVisibleText, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createInvite, signUpFromInvite } from '../support/team';

async function expectDashboard(page, propertyName = 'Vila Jezero') {
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await expect(getVisibleText(page, new RegExp(`^${propertyName}$`))).toBeVisible();
}

test('a sent invite is listed on the Team screen', async ({ page, hotel }) => {
  const email = generateEmail();
  await openApp(page, hotel.session, '/team');

  await getButton(page, 'Invite someone').click();
  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, new RegExp(email))).toBeVisible();
});

test('the link in an invite mail leads through sign-up to the Dashboard', async ({
  page,
  hotel,
}) => {
  const { email } = await createInvite(hotel);

  await signUpFromInvite(page, email);

  await expectDashboard(page);
});

test('an invited user without a property is asked for the code', async ({ page, hotel }) => {
  const session = await signUpUser('Ana Horvat');
  const { inviteCode } = await createInvite(hotel, { email: session.user.email });

  await openApp(page, session);
  await getInput(page, 'Invite code').fill(inviteCode.toLowerCase());
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join the team').click();

  await expectDashboard(page);
});

test('a link switches a signed-in user to the joined property', async ({ page, hotel }) => {
  const { session } = await createHotel({ name: 'Hotel Planina' });
  const { inviteCode } = await createInvite(hotel);

  await openApp(page, session, `/invites/${inviteCode}`);
  await getButton(page, 'Join the team').click();

  await expectDashboard(page);
});

test('signing in from a link opens the joined property', async ({ page, hotel }) => {
  const newerHotel = await createHotel({ name: 'Hotel Planina' });
  const { inviteCode } = await createInvite(newerHotel, { email: hotel.session.user.email });

  await page.goto(`/invites/${inviteCode}`);
  await getButton(page, 'I already have an account').click();
  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await expectDashboard(page, 'Hotel Planina');
});

test('an invalid link leads back to Sign in', async ({ page }) => {
  await page.goto('/invites/AAAA-AAAA-AAAA');
  await expect(getVisibleText(page, 'This invite no longer works')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('an owner leaves after promoting another member', async ({ page, hotel }) => {
  await addStaffMember(hotel);
  await openApp(page, hotel.session, '/team');
  await getButton(page, /Luka Kranjc/).click();
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await getButton(page, 'Change role').click();
  await expect(getButton(page, /Luka Kranjc.*Owner/)).toBeVisible();

  await getButton(page, /Maja Zupan/).click();
  await getButton(page, 'Leave this property').click();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('heading', { name: 'Property setup' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
