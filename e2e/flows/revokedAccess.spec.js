import { addStaffMember, createRequestSender } from '../support/api';
import { getButton, openApp, readOfflineCache } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

// A staff member who also has a property of their own is removed while their app is open.
test.beforeEach(async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(1) });
  const session = await addStaffMember(hotel);
  await createRequestSender(session)('POST', '/properties', {
    ...hotel.property,
    name: 'Hotel Planina',
  });
  await openApp(page, session);
  await expect.poll(() => readOfflineCache(page)).toContain('"reservation"');

  await hotel.sendRequest(
    'DELETE',
    `/team/members/${session.user.id}?propertyId=${hotel.property.id}`,
  );
});

test('a removed member lands on the Dashboard of their remaining property', async ({ page }) => {
  await expect(page.getByText('You no longer have access to Vila Jezero')).toBeVisible();
  await expect(getButton(page, /Hotel Planina. Switch property/)).toBeVisible();
});

test('removal erases the property from the offline cache', async ({ page, hotel }) => {
  await expect.poll(() => readOfflineCache(page)).not.toContain(hotel.property.id);
});
