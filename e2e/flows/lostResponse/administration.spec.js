import { addStaffMember, createHotelWithRooms, generateEmail, PASSWORD } from '../../support/api';
import {
  clickAndDropResponse,
  dropNextResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  selectOption,
} from '../../support/app';
import { publishCalendar } from '../../support/feeds';
import { expect, test } from '../../support/fixtures';
import { findInMail } from '../../support/mail';
import { openAccountForm } from '../../support/team';

test('a retried e-mail change succeeds although its code is used', async ({ page, hotel }) => {
  const newEmail = generateEmail();
  await openAccountForm(page, hotel.session, 'Change e-mail');
  await getInput(page, 'New e-mail').fill(newEmail);
  await getInput(page, 'Current password').fill(PASSWORD);
  await getButton(page, 'Send code').click();
  await getInput(page, '8-digit code').fill(await findInMail(newEmail, /^\d{8}$/m));

  await clickAndDropResponse(getButton(page, 'Save'), '/account/email');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change name')).toBeVisible();
});

test('an account deletion ends at Sign in without a retry', async ({ page, hotel }) => {
  await openAccountForm(page, hotel.session, 'Delete account');
  await getInput(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Delete my account').click();

  await dropNextResponse(page, '/account/deletion');
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a removed member leaves the list without a retry', async ({ page, hotel }) => {
  const { user } = await addStaffMember(hotel);
  await openApp(page, hotel.session, '/team');
  await getButton(page, new RegExp(user.displayName)).click();
  await getButton(page, 'Remove from team').click();

  await clickAndDropResponse(getButton(page, 'Remove'), '/team/members/*');

  await expect(page.getByText('It’s just you so far')).toBeVisible();
});

test('a retried calendar connection imports its stay once', async ({ page }) => {
  const hotel = await createHotelWithRooms(12);
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Channels/).click();
  await getButton(page, 'Connect a calendar').click();
  await page.getByRole('radio', { name: 'Airbnb' }).click();
  await selectOption(page, 'Unit', 'Room 10');
  await getInput(page, 'Calendar address').fill(await publishCalendar([[2, 5]]));

  await clickAndDropResponse(getButton(page, 'Connect'), '/calendar-feeds');
  await getButton(page, 'Connect').click();

  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  expect(await hotel.listReservations()).toHaveLength(1);
});
