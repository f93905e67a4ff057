// The longest flow. Files start in alphabetical order, so its name keeps it from running last.
import * as owner from './week/ownerSteps';
import * as staff from './week/staffSteps';
import { generateEmail } from '../support/api';
import { publishCalendar } from '../support/feeds';
import { test } from '../support/fixtures';

// Arrival and departure in days from today. The second overlaps the stay of `recordDeposit`.
const FEED_EVENT = [2, 5];
const OVERLAPPING_FEED_EVENT = [8, 11];

test('a new owner and their staff do a week’s work', async ({ page, openOtherDevice }) => {
  test.slow();
  const staffPage = await openOtherDevice();
  const staffEmail = generateEmail();
  const feedUrl = await publishCalendar([FEED_EVENT]);

  await test.step('sign up', () => owner.signUp(page));
  await test.step('set up 12 units', () => owner.setUpProperty(page));
  await test.step('import last year', () => owner.importPastStays(page));
  await test.step('connect a feed', () => owner.connectCalendar(page, feedUrl));
  await test.step('price the summer', () => owner.setSummerPrices(page));
  await test.step('set up guest registration', () => owner.enableRegistration(page));
  await test.step('invite a member', () => owner.inviteMember(page, staffEmail));

  await test.step('join as staff', () => staff.joinTeam(staffPage, staffEmail));
  await test.step('take a walk-in', () => staff.bookWalkIn(staffPage));
  await test.step('check in a family of five', () => staff.checkInFamily(staffPage));
  await test.step('register them', () => staff.registerFamily(staffPage));
  await test.step('move a guest', () => staff.moveFamily(staffPage));
  await test.step('resell a no-show', () => staff.resellNoShow(staffPage));
  await test.step('take a deposit', () => staff.recordDeposit(staffPage));
  await test.step('resolve a double booking', async () => {
    await publishCalendar([FEED_EVENT, OVERLAPPING_FEED_EVENT], feedUrl);
    await owner.syncCalendar(page);
    await staff.resolveDoubleBooking(staffPage);
  });
  await test.step('lose the network', () => staff.readStayOffline(staffPage));

  await test.step('close the month', () => owner.closeMonth(page));
  await test.step('remove a member', () => owner.removeMember(page, staffPage));
});
