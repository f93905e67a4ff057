import { readFile } from 'node:fs/promises';

import testAccount from '../../dev/eturizem.json';
import { getButton, getInput, getVisibleText, openApp } from '../support/app';
import { expandAttention } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import {
  addExpiredGuest,
  checkInGuests,
  registerGuestAndStopSending,
  setUpRegistration,
  submitRegistrationForm,
} from '../support/registration';
import { openDetail, openSheet } from '../support/reservationDetail';

async function registerGuests(page, hotel, guestFields) {
  await openDetail(page, hotel, await checkInGuests(hotel, guestFields));
  await getButton(page, 'Register').click();
}

function getRegisteredPills(page) {
  return getVisibleText(page, /^Registered$/);
}

test('Register leads to set-up, and then registers the guests', async ({ page, hotel }) => {
  await registerGuests(page, hotel, [{}, { firstName: 'Jonas' }]);
  await getButton(page, 'Set up registration').click();
  await submitRegistrationForm(page);
  await expect(getVisibleText(page, /^Valid until/)).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Register').click();

  await expect(getRegisteredPills(page)).toHaveCount(2);
});

test('a rejected guest is corrected at the field at fault', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await registerGuests(page, hotel, [{ documentNumber: '7' }]);
  await expect(getVisibleText(page, /message \(41391\)/)).toBeVisible();

  await getButton(page, 'Edit guest').click();
  await expect(getInput(page, 'Document number')).toBeFocused();
  await getInput(page, 'Document number').fill('C01X00T47');
  await getButton(page, 'Save').click();

  await expect(getRegisteredPills(page)).toBeVisible();
});

test('a server error can be retried at once', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await registerGuests(page, hotel, [{ documentNumber: 'SERVERERROR' }]);
  await expect(getVisibleText(page, 'Will retry')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getRegisteredPills(page)).toBeVisible();
});

test('a corrected password sends the waiting guest', async ({ page, hotel }) => {
  await setUpRegistration(hotel, { password: 'another' });
  await registerGuests(page, hotel, [{}]);

  await getButton(page, 'Open settings').click();
  await getButton(page, 'Update account').click();
  await getInput(page, 'Password').fill(testAccount.password);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getRegisteredPills(page)).toBeVisible();
});

test('a document of type Other is registered once its kind is chosen', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await registerGuests(page, hotel, [{ documentType: 'other' }]);

  await getButton(page, 'Edit guest').click();
  const sheet = await openSheet(page, /^Kind of document/, 'Kind of document');
  await sheet.getByRole('radio', { name: 'Driving licence' }).click();
  await getButton(page, 'Save').click();

  await expect(getRegisteredPills(page)).toBeVisible();
});

test('a tax category changes the balance', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await openDetail(page, hotel, await checkInGuests(hotel, [{}]));
  await expect(getVisibleText(page, '€612.52 due')).toBeVisible();

  const sheet = await openSheet(page, /No exemption/, 'Tourist tax for Lena Hoffmann');
  await sheet.getByRole('radio', { name: 'Municipal reduction' }).click();

  await expect(getVisibleText(page, '€606.24 due')).toBeVisible();
});

test('removing a registered guest shows the waiting cancellation', async ({ page, hotel }) => {
  await openDetail(page, hotel, await registerGuestAndStopSending(hotel));

  await getButton(page, /Passport/).click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, /also cancel 1 guest’s registration/)).toBeVisible();
  await getButton(page, 'Remove guest').click();

  await expect(getVisibleText(page, /^Still registered: Lena Hoffmann \(no\. 1\)/)).toBeVisible();
});

test('the Dashboard leads to guests who are still to register', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await checkInGuests(hotel, [{}, { firstName: 'Jonas' }]);
  await openApp(page, hotel.session);

  await getButton(page, '2 guests to register 11 h left').click();

  await expect(getVisibleText(page, 'Not registered')).toHaveCount(2);
});

test('the monthly report is reviewed and sent', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await openApp(page, hotel.session, '/registration');

  await getButton(page, /^Monthly report/).click();
  await getButton(page, 'Review and send').click();
  await getInput(page, 'Extra beds').fill('2');
  await getButton(page, 'Send to eTurizem').click();

  await expect(getVisibleText(page, /^Sent \d/)).toBeVisible();
});

test('the guest book is exported', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await checkInGuests(hotel, [{ lastName: 'Kovačič' }]);
  await openApp(page, hotel.session, '/registration');

  await getButton(page, /^Guest book/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Lena,Kovačič');
});

test('expired guest data is erased with a deletion record', async ({ page, hotel }) => {
  await addExpiredGuest(hotel);
  await openApp(page, hotel.session);

  await expandAttention(page);
  await getButton(page, 'Old guest data needs erasing').click();
  await getButton(page, 'Erase old guest data').click();
  await getButton(page, 'Erase for good').click();

  await expect(getVisibleText(page, /^1 guest up to/)).toBeVisible();
});
