import { addStaffMember, createHotelWithRooms } from '../support/api';
import { clickAndDropResponse, getButton, getInput, getVisibleText } from '../support/app';
import { createGroup, openGroup, startEnquiry } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { bookStay, openSheet, openSheetFromMenu } from '../support/reservationDetail';

async function listValues(hotel, group, name) {
  const { reservations } = await hotel.sendRequest('GET', `/reservation-groups/${group.id}`);
  return reservations.map((reservation) => reservation[name]);
}

test('four units are booked at once', async ({ page }) => {
  const hotel = await createHotelWithRooms(4);
  await startEnquiry(page, hotel.session, [2, 4]);

  await getButton(page, 'Book several units').click();
  for (const { name } of hotel.units) await page.getByRole('checkbox', { name }).click();
  await getInput(page, 'Name').fill('Nika Novak');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€720.00 due')).toBeVisible();
});

test('a payment whose response is lost is recorded once', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  await openGroup(page, hotel.session, group);
  await getButton(page, 'Record payment').click();
  await getInput(page, 'Amount').fill('100');

  await clickAndDropResponse(getButton(page, 'Save'), `/reservation-groups/${group.id}/payments`);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Novak wedding' })).toBeVisible();
  expect(await listValues(hotel, group, 'paidAmount')).toEqual(['40.00', '60.00']);
});

test('staff check in the units that have a guest', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  await addGuest(hotel, group.reservations[1]);
  await openGroup(page, await addStaffMember(hotel), group);

  const sheet = await openSheet(page, 'Check in', 'Check in');
  await getButton(sheet, 'Check in (1)').click();

  await expect(sheet).toBeHidden();
  expect(await listValues(hotel, group, 'status')).toEqual(['confirmed', 'checked_in']);
});

test('a cancelled unit is added again', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  await openGroup(page, hotel.session, group);
  const sheet = await openSheetFromMenu(page, 'Cancel units');
  await sheet.getByRole('checkbox', { name: 'Unit B' }).click();
  await getButton(sheet, 'Cancel units (1)').click();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Add unit').click();
  await page.getByRole('checkbox', { name: 'Unit B' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Novak wedding' })).toBeVisible();
  expect(await listValues(hotel, group, 'status')).toEqual(['confirmed', 'confirmed', 'cancelled']);
});

test('an existing stay is linked', async ({ page, hotel }) => {
  await bookStay(hotel, 2);
  await openGroup(page, hotel.session, await createGroup(hotel));

  const sheet = await openSheetFromMenu(page, 'Link a reservation');
  await getButton(sheet, /^Lena Hoffmann/).click();

  await expect(getVisibleText(page, '€900.00 due')).toBeVisible();
});

test('a check-in is undone from its toast', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  for (const member of group.reservations) await addGuest(hotel, member);
  await openGroup(page, hotel.session, group);
  await getButton(await openSheet(page, 'Check in', 'Check in'), 'Check in (2)').click();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo check-in (2)').click();

  await expect(getVisibleText(page, 'Check-in undone')).toBeVisible();
  expect(await listValues(hotel, group, 'status')).toEqual(['confirmed', 'confirmed']);
});

test('a member moves to a free unit', async ({ page }) => {
  const hotel = await createHotelWithRooms(3);
  const [firstUnit, secondUnit, freeUnit] = hotel.units;
  const group = await createGroup({ ...hotel, units: [firstUnit, secondUnit] });
  await openGroup(page, hotel.session, group);
  const sheet = await openSheetFromMenu(page, 'Move to other units');

  await getButton(sheet, new RegExp(`^${firstUnit.name}`)).click();
  await page.getByRole('radio', { name: freeUnit.name }).click();
  await getButton(sheet, 'Move (1)').click();

  await expect(sheet).toBeHidden();
  expect(await listValues(hotel, group, 'unitName')).toEqual([secondUnit.name, freeUnit.name]);
});
