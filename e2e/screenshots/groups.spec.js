import { addStaffMember, createHotelWithRooms } from '../support/api';
import { failApiRequests, getButton, openApp, stallApiRequests } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { createGroup, openGroup } from '../support/enquiries';
import { test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { openSheet } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Group', async ({ page }) => {
  const hotel = await createHotelWithRooms(3);
  const group = await createGroup(hotel);
  await addGuest(hotel, group.reservations[1]);
  await openGroup(page, hotel.session, group);
  await captureScreen(page, 'group');

  const sheet = await openSheet(page, 'Change dates', 'Change dates');
  await captureScreen(page, 'group-move');

  await getButton(sheet, 'Close').click();
  await openSheet(page, 'More actions', 'More actions');
  await captureScreen(page, 'group-actions');
  await openSheet(page, 'Move to other units', 'Move to other units');
  await captureScreen(page, 'group-units');
});

test('Group of options', async ({ page, hotel }) => {
  const holdUntil = `${getRelativeDate(1)}T16:00:00Z`;
  await openGroup(
    page,
    hotel.session,
    await createGroup(hotel, { holdUntil, requestedDeposit: '50' }),
  );
  await captureScreen(page, 'group-option');

  await getButton(page, 'Record payment').click();
  await captureScreen(page, 'group-payment');
});

test('Group for staff who go offline', async ({ page, hotel }) => {
  await openGroup(page, await addStaffMember(hotel), await createGroup(hotel));
  await failApiRequests(page);
  await getButton(page, 'Share PDF').click();
  await captureScreen(page, 'group-offline');
});

test('Group while loading', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  await stallApiRequests(page, '/reservation-groups');
  await openApp(page, hotel.session, `/reservations/${group.reservations[0].id}`);
  await getButton(page, /^Part of a group/).click();
  await captureScreen(page, 'group-loading');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Group and its member', async ({ page, hotel }) => {
    const group = await createGroup(hotel);
    await openApp(page, hotel.session, `/reservations/${group.reservations[0].id}`);
    await getButton(page, /^Del skupine/).waitFor();
    await captureScreen(page, 'slovenian-group-member');

    await getButton(page, /^Del skupine/).click();
    await captureScreen(page, 'slovenian-group');
  });
});
