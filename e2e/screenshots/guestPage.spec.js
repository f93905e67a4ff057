import { openAsBlob } from 'node:fs';

import { API_URL } from '../support/addresses';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  restoreApiRequests,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { createGroup, openGroup } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import {
  bookFamily,
  createGuestLink,
  describeHost,
  FAMILY,
  fillPersonForm,
  submitGuests,
} from '../support/guestPage';
import { setUpRegistration } from '../support/registration';
import { openDetail, openSheet, recordPayment } from '../support/reservationDetail';
import { captureGuestPage, captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

async function uploadLogo(hotel) {
  const body = new FormData();
  body.set('file', await openAsBlob('assets/icon.png'));
  const headers = { Authorization: `Bearer ${hotel.session.accessToken}` };
  const url = `${API_URL}/billing-profile/logo?propertyId=${hotel.property.id}`;
  expect((await fetch(url, { method: 'PUT', headers, body })).ok).toBe(true);
}

test('Guest page', async ({ page, hotel }) => {
  await describeHost(hotel);
  await setUpRegistration(hotel);
  const reservation = await bookFamily(hotel, 0);
  await recordPayment(hotel, reservation, { amount: '180' });
  const url = await createGuestLink(hotel, reservation);
  await page.goto(url);
  await captureGuestPage(page, 'guest-page-start');

  await page.getByRole('link', { name: 'Start check-in' }).click();
  await captureGuestPage(page, 'guest-page-form');
  await fillPersonForm(page, { ...FAMILY[0], birth_year: '88', document_number: '' });
  await captureGuestPage(page, 'guest-page-form-errors');

  await submitGuests(url, FAMILY.slice(0, 3));
  await page.goto(url);
  await captureGuestPage(page, 'guest-page');
  await page.goto(`${url}?lang=de`);
  await page.locator('.languages summary').click();
  await captureGuestPage(page, 'guest-page-german');
  await page.goto(`${url}?lang=sl`);
  await captureGuestPage(page, 'guest-page-slovenian');
  await page.getByRole('link', { name: /Mia/ }).click();
  await captureGuestPage(page, 'guest-page-change');
  await page.goto(`${url}/arrival?lang=it`);
  await captureGuestPage(page, 'guest-page-arrival');
  await page.goto(`${url}x`);
  await captureGuestPage(page, 'guest-page-missing');
});

test('Guest page of an option and of a group’s room', async ({ page, hotel }) => {
  await describeHost(hotel, { brandColor: '#a8431f' });
  await uploadLogo(hotel);
  const holdUntil = `${getRelativeDate(2)}T16:00:00Z`;
  const option = await bookFamily(hotel, 30, { holdUntil, requestedDeposit: '180' });
  await page.goto(await createGuestLink(hotel, option));
  await captureGuestPage(page, 'guest-page-option');

  await hotel.sendRequest('POST', `/reservations/${option.id}/cancel`, { version: option.version });
  await page.reload();
  await captureGuestPage(page, 'guest-page-cancelled');

  const group = await createGroup(hotel);
  await page.goto(await createGuestLink(hotel, group.reservations[0]));
  await captureGuestPage(page, 'guest-page-group');
});

test('Check-in of a group that has checked in online', async ({ page, hotel }) => {
  const group = await createGroup(hotel);
  await submitGuests(await createGuestLink(hotel, group.reservations[1]), FAMILY.slice(0, 1));
  await openGroup(page, hotel.session, group);
  await openSheet(page, 'Check in', 'Check in');
  await captureScreen(page, 'online-check-in-group');
});

test('Review of an online check-in', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  const reservation = await bookFamily(hotel, 0, { arrivalTime: '18:30', children: 3 });
  const url = await createGuestLink(hotel, reservation);
  await submitGuests(url, FAMILY.slice(0, 3));
  await openDetail(page, hotel, reservation);
  await expect(getVisibleText(page, '3 guests checked in online')).toBeVisible();
  await captureScreen(page, 'online-check-in-waiting');

  await stallApiRequests(page, `/reservations/${reservation.id}/guest-submissions`);
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'online-check-in-loading');
  await restoreApiRequests(page);
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Check in').click();
  await expect(getVisibleText(page, 'C7KK21P90')).toBeVisible();
  await captureScreen(page, 'online-check-in');

  await submitGuests(url, FAMILY.slice(3));
  await page.getByRole('checkbox', { name: /Ben/ }).scrollIntoViewIfNeeded();
  await getVisibleText(page, /Added or changed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'online-check-in-changed');
  await page.getByRole('checkbox', { name: /Ben/ }).click();

  await getButton(page, 'Correct Mia Krüger').click();
  await expect(getInput(page, 'First name')).toBeVisible();
  await captureScreen(page, 'online-check-in-correction');
  await getButton(page, 'Close').click();

  await getButton(page, 'Accept and check in').click();
  await getVisibleText(page, /Ben Krüger/).scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, /added online/)).toHaveCount(4);
  await captureScreen(page, 'online-check-in-accepted');
});

test('Link to the guest page', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookFamily(hotel, 3));
  await getButton(page, /^More/).last().click();
  await getButton(page, /^Guest’s page/).click();
  await expect(getButton(page, 'Create link')).toBeVisible();
  await captureScreen(page, 'guest-link-missing');

  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Share link')).toBeVisible();
  await captureScreen(page, 'guest-link');

  await failApiRequests(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'guest-link-offline');
});

test('Guest page settings', async ({ page, hotel }) => {
  await describeHost(hotel);
  await openApp(page, hotel.session, '/guest-settings');
  await getButton(page, /Guest’s page/).click();
  await page.getByRole('radio', { name: 'Forest green' }).click();
  await captureScreen(page, 'host-profile');

  await getInput(page, 'Colour code').fill('#8a7a70');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /Choose a darker colour/).first()).toBeVisible();
  await getButton(page, /Logo and bank account/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'host-profile-error');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Review of an online check-in', async ({ page, hotel }) => {
    const reservation = await bookFamily(hotel, 0);
    const longName = { first_name: 'Maximiliane Charlotte', last_name: 'Hohenberg-Schönfeld' };
    const person = { ...FAMILY[0], ...longName, document: 'driving_licence' };
    await submitGuests(await createGuestLink(hotel, reservation), [person, FAMILY[3]]);
    await openDetail(page, hotel, reservation);
    await getButton(page, /prek spleta/).click();
    await expect(getVisibleText(page, 'L01X00T47')).toBeVisible();
    await captureScreen(page, 'online-check-in-slovenian');
  });
});
