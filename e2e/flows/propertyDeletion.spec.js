import { addStaffMember } from '../support/api';
import { dropNextResponse, getButton, getInput, openApp, readOfflineCache } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ hotel }) =>
  hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(1) }),
);

function addSecondProperty(hotel) {
  return hotel.sendRequest('POST', '/properties', { ...hotel.property, name: 'Hotel Planina' });
}

async function openCachedApp(page, session) {
  await openApp(page, session);
  await expect.poll(() => readOfflineCache(page)).toContain('Lena Hoffmann');
}

async function fillDeletionForm(page, hotel, name = hotel.property.name) {
  await openCachedApp(page, hotel.session);
  await getButton(page, /Switch property/).click();
  await getButton(page, 'Manage properties').click();
  await getButton(page, `Edit ${name}`).click();
  await getButton(page, 'Delete property').click();
  await expect(page.getByText('This can’t be undone')).toBeVisible();
  await getInput(page, 'Property name').fill(name);
}

test('deleting the only property opens the setup', async ({ page, hotel }) => {
  await fillDeletionForm(page, hotel);

  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Vila Jezero was deleted')).toBeVisible();
  await expect(page.getByText('Tell us about your place')).toBeVisible();
  await expect.poll(() => readOfflineCache(page)).not.toContain(hotel.property.id);
});

for (const [deletedName, remainingName] of [
  ['Vila Jezero', 'Hotel Planina'],
  ['Hotel Planina', 'Vila Jezero'],
]) {
  test(`deleting ${deletedName} opens the Dashboard of ${remainingName}`, async ({
    page,
    hotel,
  }) => {
    await addSecondProperty(hotel);
    await fillDeletionForm(page, hotel, deletedName);

    await getButton(page, 'Delete for good').click();

    await expect(page.getByText(`${deletedName} was deleted`)).toBeVisible();
    await expect(getButton(page, new RegExp(`${remainingName}. Switch property`))).toBeVisible();
  });
}

test('a deletion whose response is lost is confirmed', async ({ page, hotel }) => {
  await addSecondProperty(hotel);
  await fillDeletionForm(page, hotel);
  await dropNextResponse(page, `/properties/${hotel.property.id}/deletion`);

  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Vila Jezero was deleted')).toBeVisible();
  await expect(getButton(page, /Hotel Planina. Switch property/)).toBeVisible();
});

test('the phone of another member erases the deleted property', async ({ page, hotel }) => {
  await openCachedApp(page, await addStaffMember(hotel));

  await hotel.sendRequest('POST', `/properties/${hotel.property.id}/deletion`, hotel.property);

  await expect(page.getByText('You no longer have access to Vila Jezero')).toBeVisible();
  await expect.poll(() => readOfflineCache(page)).not.toContain('Lena Hoffmann');
});
