import { addStaffMember, createRequestSender, signUpUser } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  readOfflineCache,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';
import { createInvite } from '../support/team';

test.beforeEach(emulatePhone);

async function captureRowSheet(page, rowName, screenshotName) {
  const sheet = page.getByRole('dialog');
  await getButton(page, rowName).click();
  await waitForSheet(sheet);
  await captureScreen(page, screenshotName);
  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
}

test('Team', async ({ page, hotel }) => {
  await addStaffMember(hotel);
  const displayName = 'Aleksandra Marija Vidmar Kovačič Štrukelj';
  await createRequestSender(await addStaffMember(hotel))('PUT', '/account', { displayName });
  await createInvite(hotel, { email: 'ana@example.com' });
  await createInvite(hotel, {
    email: 'peter.zupan.recepcija.vila.jezero@example.com',
    role: 'owner',
  });
  await openApp(page, hotel.session, '/team');
  await expect(getVisibleText(page, 'Invited · 2')).toBeVisible();
  await captureScreen(page, 'team');

  await captureRowSheet(page, /Luka Kranjc/, 'team-member');
  await captureRowSheet(page, /Maja Zupan/, 'team-last-owner');
  await captureRowSheet(page, /ana@example/, 'team-invite');

  await expect.poll(() => readOfflineCache(page)).toContain('ana@example.com');
  await failApiRequests(page);
  await page.reload();
  await expect(getButton(page, 'Invite someone')).toBeDisabled();
  await captureScreen(page, 'team-offline');
});

test('Team while loading', async ({ page, hotel }) => {
  await stallApiRequests(page, '/team');
  await openApp(page, hotel.session, '/team');
  await expect(getButton(page, 'Invite someone')).toBeVisible();
  await captureScreen(page, 'team-loading');
});

test('New invite', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/team');
  await expect(getVisibleText(page, 'It’s just you so far')).toBeVisible();
  await captureScreen(page, 'team-empty');

  await getButton(page, 'Invite someone').click();
  await getInput(page, 'E-mail').fill('ana@example.com');
  await captureScreen(page, 'new-invite');

  await getButton(page, 'Send invite').click();
  await expect(getButton(page, 'Share invite')).toBeVisible();
  await captureScreen(page, 'new-invite-sent');
});

test('Invite while signed out', async ({ page, hotel }) => {
  const { inviteCode } = await createInvite(hotel, { email: 'ana@example.com' });
  await page.goto(`/invites/${inviteCode}`);
  await expect(getVisibleText(page, 'Your role')).toBeVisible();
  await captureScreen(page, 'invite-signed-out');

  await getButton(page, 'Create an account to join').click();
  await captureScreen(page, 'invite-sign-up');

  await page.goto('/invites/AAAA-AAAA-AAAA');
  await expect(getButton(page, 'Enter another code')).toBeVisible();
  await captureScreen(page, 'invite-invalid');
});

test('Join a property', async ({ page, hotel }) => {
  const session = await signUpUser('Ana Horvat');
  const { inviteCode } = await createInvite(hotel, { email: session.user.email });
  await openApp(page, session);
  await getInput(page, 'Invite code').fill('AAAA-AAAA-AAAA');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'join-property-invalid-code');

  await getInput(page, 'Invite code').fill(inviteCode);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Join the team')).toBeVisible();
  await captureScreen(page, 'invite-signed-in');
});
