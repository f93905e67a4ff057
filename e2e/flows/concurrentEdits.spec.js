import { dropNextResponse, getButton, getInput, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openStoredGuest } from '../support/guests';

test('renaming a unit keeps the price that a colleague saved meanwhile', async ({
  page,
  hotel,
}) => {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Units/).click();
  await getButton(page, /^Unit A/).click();
  await getInput(page, 'Unit name').fill('Loft');
  await hotel.sendRequest('PUT', `/units/${hotel.units[0].id}`, { basePrice: '260' });

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Loft/)).toContainText('€260');
});

test('a guest keeps the changes of both people after a conflict', async ({ page, hotel }) => {
  const path = await openStoredGuest(page, hotel);
  await getInput(page, 'First name').fill('Helena');
  await hotel.sendRequest('PUT', path, { documentNumber: 'C01X00T48' });
  await getButton(page, 'Save').click();

  await getButton(page, 'Keep my changes').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Guest saved')).toBeVisible();
  expect(await hotel.sendRequest('GET', path)).toMatchObject({
    firstName: 'Helena',
    documentNumber: 'C01X00T48',
  });
});

test('a guest edit can be undone after its response is lost', async ({ page, hotel }) => {
  const path = await openStoredGuest(page, hotel);
  await getInput(page, 'First name').fill('Helena');
  await dropNextResponse(page, path);
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await hotel.sendRequest('GET', path)).version).toBe(2);

  await getInput(page, 'First name').fill('Lena');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Guest saved')).toBeVisible();
  expect(await hotel.sendRequest('GET', path)).toMatchObject({ firstName: 'Lena', version: 3 });
});
