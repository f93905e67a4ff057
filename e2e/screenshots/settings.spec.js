import { addStaffMember, createHotel } from '../support/api';
import {
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openDemoApp,
  restoreApiRequests,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import {
  acceptUnlockOffer,
  openAppWithUnlockOffer,
  relaunchWithBiometrics,
} from '../support/biometrics';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

const LONG_NAME = 'Apartmaji in sobe pri Blejskem jezeru 12';

function createLargeHotel() {
  const rooms = Array.from({ length: 199 }, (_, index) => ({
    name: `Room ${index + 1}`,
    maxGuests: 2,
    basePrice: '95',
  }));
  const house = { name: LONG_NAME, type: 'house', maxGuests: 12, basePrice: '1234567' };
  return createHotel({ name: LONG_NAME, units: [house, ...rooms] });
}

test.beforeEach(emulatePhone);

test('Settings', async ({ page, context }) => {
  await openDemoApp(page, 'owner', '/settings');
  await expect(getButton(page, /^Units \d/)).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^What guests see/).click();
  await captureScreen(page, 'settings-guests');

  await getButton(page, 'Back').click();
  await getButton(page, /^Units/).click();
  await captureScreen(page, 'units');

  await context.setOffline(true);
  await captureScreen(page, 'units-offline');
});

test('Settings of staff', async ({ page }) => {
  await openDemoApp(page, 'staff', '/settings');
  await expect(getButton(page, /^Properties/)).toBeVisible();
  await captureScreen(page, 'settings-staff');

  await getButton(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');

  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, /^Language/).click();
  await waitForSheet(page.getByRole('dialog', { name: 'Language' }));
  await captureScreen(page, 'settings-language');
});

test('Properties', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(2) });
  await hotel.sendRequest('POST', '/properties', { ...hotel.property, name: LONG_NAME });
  await openApp(page, hotel.session);
  await getButton(page, /Switch property/).click();
  await waitForSheet(page.getByRole('dialog'));
  await captureScreen(page, 'property-switcher');

  await getButton(page, 'Manage properties').click();
  await captureScreen(page, 'properties');

  await getButton(page, 'Edit Vila Jezero').click();
  await expect(getInput(page, 'Property name')).toBeVisible();
  await captureScreen(page, 'property-edit');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add a property').click();
  await expect(getButton(page, 'Next: units')).toBeVisible();
  await captureScreen(page, 'property-new');
});

test('Property deletion', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: '2020-07-01', departure: '2020-07-04' });
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(2) });
  await addStaffMember(hotel);
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Properties/).click();
  await getButton(page, 'Edit Vila Jezero').click();
  await getButton(page, 'Delete property').click();
  await expect(page.getByText('Save your records first')).toBeVisible();
  await captureScreen(page, 'property-delete');

  await getInput(page, 'Property name').fill('Vila');
  await getButton(page, 'Delete for good').click();
  await page.getByText('This isn’t the name of the property.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'property-delete-error');
});

test('Unit with a scheduled deactivation', async ({ page, hotel }) => {
  const fromDate = getRelativeDate(9);
  await hotel.sendRequest('POST', `/units/${hotel.units[0].id}/deactivate`, { fromDate });
  await openApp(page, hotel.session, '/settings');
  await getButton(page, 'Units 2').click();
  await getButton(page, /^Unit A/).click();
  await captureScreen(page, 'unit-edit-scheduled');
});

test('Units of a large property', async ({ page }) => {
  const hotel = await createLargeHotel();
  await hotel.createReservation({ arrival: getRelativeDate(1), departure: getRelativeDate(4) });
  await hotel.sendRequest('POST', `/units/${hotel.units[2].id}/deactivate`, {});
  await hotel.sendRequest('POST', `/units/${hotel.units[3].id}/deactivate`, {
    fromDate: getRelativeDate(9),
  });
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Units \d/).click();
  await captureScreen(page, 'units-large');

  await getButton(page, 'Reorder units').click();
  await captureScreen(page, 'units-reorder');

  await getButton(page, /^Room 1, position/).click();
  const sheet = page.getByRole('dialog', { name: 'Move to position' });
  await waitForSheet(sheet);
  await captureScreen(page, 'units-position');
  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Close').click();
  await getButton(page, /^Room 3 /).click();
  await captureScreen(page, 'unit-edit-inactive');

  await getButton(page, 'Close').click();
  await getButton(page, /^Apartmaji/).click();
  await getButton(page, 'Deactivate unit').click();
  await getButton(page, 'Deactivate').click();
  await expect(getButton(page, /^Use /)).toBeVisible();
  await captureScreen(page, 'unit-deactivate');
});

test('Units without data', async ({ page }) => {
  const hotel = await createHotel({ units: [] });
  await stallApiRequests(page, '/units');
  await openApp(page, hotel.session, '/settings');
  await getButton(page, 'Units').click();
  await captureScreen(page, 'units-loading');

  await restoreApiRequests(page);
  await page.goto('/settings');
  await getButton(page, 'Units 0').click();
  await captureScreen(page, 'units-empty');

  await getButton(page, 'Add unit').click();
  await captureScreen(page, 'unit-new');
});

test('Channels', async ({ page }) => {
  await openDemoApp(page, 'owner', '/settings');
  await getButton(page, /^Channels/).click();
  await captureScreen(page, 'channels');

  await getButton(page, /^Booking.com/).click();
  await captureScreen(page, 'channel-edit');

  await getInput(page, 'Commission').fill('18');
  await page.getByRole('switch', { name: 'Also change existing reservations' }).click();
  await captureScreen(page, 'channel-commission');
});

test('Biometric unlock', async ({ page, hotel }) => {
  await openAppWithUnlockOffer(page, hotel.session);
  await captureScreen(page, 'unlock-offer');
  await acceptUnlockOffer(page);

  for (const outcome of ['cancelled', 'failed']) {
    await relaunchWithBiometrics(page, outcome);
    await expect(getVisibleText(page, 'Keyrack is locked')).toBeVisible();
    await captureScreen(page, `unlock-${outcome}`);
  }
});
