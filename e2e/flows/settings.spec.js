import {
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openTab,
  selectOption,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

async function openSetting(page, hotel, rowName) {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, new RegExp(`^${rowName}`)).click();
}

async function listUnitNames(hotel) {
  const { items } = await hotel.sendRequest('GET', `/units?propertyId=${hotel.property.id}`);
  return items.map((unit) => unit.name);
}

test('a second property is added from Settings and becomes the current one', async ({
  page,
  hotel,
}) => {
  await openSetting(page, hotel, 'Properties');

  await getButton(page, 'Add a property').click();
  await getInput(page, 'Property name').fill('Hotel Planina');
  await getButton(page, 'Next: units').click();
  await getInput(page, 'Unit name').fill('Room 1');
  await getInput(page, 'Price per night').fill('85');
  await getButton(page, 'Save property').click();

  await expect(getButton(page, /Hotel Planina. Switch property/)).toBeVisible();
});

test('the header switches the property and stays on the tab', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(1) });
  await hotel.sendRequest('POST', '/properties', { ...hotel.property, name: 'Hotel Planina' });
  await openApp(page, hotel.session);
  await openTab(page, 'Reservations');

  await getButton(page, /Switch property/).click();
  await page.getByRole('radio', { name: 'Hotel Planina' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Reservations, Hotel Planina. Switch property')).toBeVisible();
  await expect(getVisibleText(page, 'Lena Hoffmann')).toHaveCount(0);
});

test('a property without reservations can change its currency', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Property details');

  await selectOption(page, 'Currency', 'British Pound');
  await getButton(page, 'Save').click();

  await getButton(page, /^Units/).click();
  await expect(getButton(page, /^Unit A/)).toContainText('£100.00');
});

test('an added unit appears in the list', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Units');

  await getButton(page, 'Add unit').click();
  await getInput(page, 'Unit name').fill('Attic');
  await getInput(page, 'Price per night').fill('80,50');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Attic/)).toContainText('€80.50');
});

test('a booked unit is deactivated from its last departure', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(1), departure: getRelativeDate(3) });
  await openSetting(page, hotel, 'Units');
  await getButton(page, /^Unit A/).click();
  await getButton(page, 'Deactivate unit').click();
  await getButton(page, 'Deactivate').click();

  await getButton(page, /^Use /).click();
  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Cancel deactivation')).toBeVisible();
});

test('dragging a unit changes the order', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Units');
  await getButton(page, 'Reorder units').click();
  const { x, y, width, height } = await getButton(page, 'Unit A, position 1').boundingBox();
  const handleX = x + width + 20;

  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, y + 2 * height, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Save order').click();

  await expect.poll(() => listUnitNames(hotel)).toEqual(['Unit B', 'Unit A']);
});

test('an added channel appears with its commission', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Channels');

  await getButton(page, 'Add channel').click();
  await getInput(page, 'Channel name').fill('Expedia');
  await getInput(page, 'Commission').fill('17,5');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Expedia/)).toContainText('17.5% commission');
});

test('an unused channel can be removed', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Channels');
  await getButton(page, /^Airbnb/).click();

  await getButton(page, 'Remove channel').click();
  await getButton(page.getByRole('dialog'), 'Remove channel').click();

  await expect(getButton(page, /No commission/)).toHaveText([/Direct/, /Booking.com/]);
});

test('the chosen appearance is kept after a relaunch', async ({ page, hotel }) => {
  await openSetting(page, hotel, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(getButton(page, /^Appearance/)).toContainText('Dark');
});
