import { getButton, getInput, openApp, waitForSheet } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openStoredGuest } from '../support/guests';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Guest changed by someone else', async ({ page, hotel }) => {
  const path = await openStoredGuest(page, hotel);
  await getInput(page, 'Document number').fill('C01X00T49');
  await hotel.sendRequest('PUT', path, { nationality: 'AT', documentNumber: 'C01X00T48' });
  await getButton(page, 'Save').click();
  const sheet = page.getByRole('dialog', { name: 'Changed by someone else' });
  await waitForSheet(sheet);
  await captureScreen(page, 'guest-conflict');

  await getButton(sheet, 'Keep my changes').click();
  await expect(sheet).toBeHidden();
  await captureScreen(page, 'guest-conflict-merged');
});

test('Order changed by someone else', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Units \d/).click();
  await getButton(page, 'Reorder units').click();
  await expect(getButton(page, 'Unit A, position 1')).toBeVisible();
  const unitIds = hotel.units.map(({ id }) => id).reverse();
  await hotel.sendRequest('POST', '/units/reorder', { propertyId: hotel.property.id, unitIds });
  await getButton(page, 'Save order').click();
  await expect(getButton(page, 'Use their order')).toBeVisible();
  await captureScreen(page, 'units-reorder-conflict');
});
