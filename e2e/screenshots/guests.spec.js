import { addStaffMember } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  openApp,
  openDemoApp,
  readOfflineCache,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { connectFeed, openNewestReservation } from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { addGuest, createPastFamilyStay, fillGuestForm } from '../support/guests';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

function createArrival(hotel, fields) {
  return hotel.createReservation({
    unitId: hotel.units[1].id,
    arrival: getRelativeDate(0),
    departure: getRelativeDate(4),
    children: 1,
    guestCountry: 'DE',
    ...fields,
  });
}

test('Guest form at check-in', async ({ page, hotel }) => {
  const reservation = await createArrival(hotel);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Add a guest first')).toBeVisible();
  await captureScreen(page, 'guest-form-check-in');

  await getInput(page, 'Date of birth').fill('31021988');
  await getButton(page, 'Save and check in').click();
  await captureScreen(page, 'guest-form-errors');
});

test('Listed guests', async ({ page, hotel }) => {
  const reservation = await createArrival(hotel);
  await addGuest(hotel, reservation);
  await addGuest(hotel, reservation, {
    firstName: 'Jonas',
    documentType: 'id_card',
    documentNumber: 'L9Z558K21',
  });
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await expect(getButton(page, /Passport/)).toBeVisible();
  await captureScreen(page, 'guest-list');

  await getButton(page, /Passport/).click();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await captureScreen(page, 'guest-form-edit');

  await expect.poll(() => readOfflineCache(page)).toContain('Jonas');
  await failApiRequests(page);
  await page.goto(`/reservations/${reservation.id}`);
  await expect(page.getByText('Guests · 2 of 3')).toBeVisible();
  await captureScreen(page, 'guest-list-offline');
});

test('Guest form with a duplicate document number', async ({ page, hotel }) => {
  const reservation = await createArrival(hotel);
  await addGuest(hotel, reservation);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await getButton(page, 'Add guest').first().click();
  await fillGuestForm(page);
  await expect(page.getByText('has the same document number')).toBeInViewport();
  await captureScreen(page, 'guest-form-duplicate');
});

test('Guests of a synced stay', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', [[0, 3]]);
  await openNewestReservation(page, hotel);
  await getButton(page, 'Change the number of guests').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guest-list-party-size');

  await getButton(page, 'Check in').click();
  await expect(page.getByText('Add a guest first')).toBeVisible();
  await captureScreen(page, 'guest-form-party-size');
});

test('Guest directory and profile', async ({ page }) => {
  await openDemoApp(page, 'owner', '/guests');
  const returningGuest = getButton(page, /\d stays/).first();
  await expect(returningGuest).toBeVisible();
  await captureScreen(page, 'guest-directory');

  await returningGuest.click();
  await expect(page.getByText('in total')).toBeVisible();
  await captureScreen(page, 'guest-profile');
});

/** Returns the third stay, from today, of a guest who has a note and a duplicate. */
async function createRegularsArrival(hotel) {
  const { contactId, phone, email } = await createPastFamilyStay(hotel);
  const getDates = (offset) => ({
    arrival: getRelativeDate(offset),
    departure: getRelativeDate(offset + 3),
  });
  await createPastFamilyStay(hotel, { ...getDates(-400), contactId });
  await hotel.createReservation({ ...getDates(-200), mainGuestName: 'L. Hofmann', phone });
  await hotel.sendRequest('PUT', `/contacts/${contactId}`, {
    note: 'Always asks for the lake side. Feather-free pillows; Mia is allergic to nuts.',
  });
  return createArrival(hotel, { contactId, phone, email });
}

test('Profile of a regular guest', async ({ page, context, hotel }) => {
  const { contactId } = await createRegularsArrival(hotel);
  await openApp(page, hotel.session, `/guests/${contactId}`);
  await expect(getButton(page, 'Merge')).toBeVisible();
  await captureScreen(page, 'guest-profile-regular');

  await getButton(page, 'Merge').click();
  await waitForSheet(page.getByRole('dialog'));
  await captureScreen(page, 'guest-merge');

  await getButton(page, 'Not the same').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Merge with another guest').click();
  await page.getByRole('searchbox').fill('Hof');
  await expect(getButton(page, /Mia Hoffmann/)).toBeVisible();
  await captureScreen(page, 'guest-merge-search');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit profile').click();
  await getInput(page, 'Note, shown on every stay').fill('Prefers the garden side now.');
  await hotel.sendRequest('PUT', `/contacts/${contactId}`, { note: 'Brings a dog.' });
  await captureScreen(page, 'guest-profile-form');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Someone else has changed this profile')).toBeVisible();
  await captureScreen(page, 'guest-profile-form-conflict');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'guest-profile-offline');
});

test('Check-in of a regular guest', async ({ page, hotel }) => {
  const reservation = await createRegularsArrival(hotel);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  const offer = getButton(page, /^Use details from earlier stays/);
  await expect(offer).toBeVisible();
  await captureScreen(page, 'reservation-regular-guest');

  await offer.click();
  await page.getByRole('checkbox', { name: /Lena/ }).click();
  await captureScreen(page, 'returning-guests');

  await getButton(page, 'Change the details of Mia Hoffmann').click();
  await expect(getInput(page, 'Document number')).toHaveValue('L9Z558K21');
  await captureScreen(page, 'returning-guest-form');
});

test.describe('in Slovenian', () => {
  test.use({ locale: 'sl-SI' });

  test('Regular guest', async ({ page, hotel }) => {
    const { id, contactId } = await createRegularsArrival(hotel);
    await openApp(page, hotel.session, `/guests/${contactId}`);
    await expect(getButton(page, 'Združi')).toBeVisible();
    await captureScreen(page, 'slovenian-guest-profile');

    await page.goto(`/reservations/${id}`);
    await getButton(page, /^Uporabi podatke/).click();
    await page.getByRole('checkbox', { name: /Lena/ }).click();
    await captureScreen(page, 'slovenian-returning-guests');
  });
});

test('Personal data', async ({ page, hotel }) => {
  const { contactId } = await createPastFamilyStay(hotel);
  await openApp(page, hotel.session, `/guests/${contactId}`);
  await getButton(page, 'Export or erase data').click();
  await expect(getButton(page, 'Erase data')).toBeVisible();
  await captureScreen(page, 'guest-personal-data');

  await createArrival(hotel, { contactId });
  await getButton(page, 'Back').click();
  await getButton(page, 'Export or erase data').click();
  await expect(getButton(page, 'Erase data')).toBeDisabled();
  await captureScreen(page, 'guest-personal-data-active');
});

test('Guest profile with long values', async ({ page, hotel }) => {
  const { contactId } = await createArrival(hotel, {
    mainGuestName: 'Maximiliane von Hohenzollern-Sigmaringen',
    email: 'maximiliane.von.hohenzollern-sigmaringen@example.com',
    totalPrice: '1234567',
  });
  const sessionsByRole = { owner: hotel.session, staff: await addStaffMember(hotel) };
  for (const [role, session] of Object.entries(sessionsByRole)) {
    await openApp(page, session, `/guests/${contactId}`);
    await expect(getButton(page, 'Message')).toBeVisible();
    await captureScreen(page, `guest-profile-long-${role}`);
  }
});

test('Guest directory without content', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/guests');
  await expect(page.getByText('No guests yet')).toBeVisible();
  await captureScreen(page, 'guest-directory-empty');

  await stallApiRequests(page, '/contacts');
  await page.getByRole('searchbox').fill('Lena');
  await captureScreen(page, 'guest-directory-loading');
});

test('Returning guest suggestions', async ({ page }) => {
  await openDemoApp(page, 'owner');
  await getButton(page, 'New reservation').click();
  await getInput(page, 'Name').fill('Claire');
  const suggestions = getButton(page, /Use$/);
  await suggestions.last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'guest-suggestions');

  await suggestions.last().click();
  await captureScreen(page, 'guest-suggestion-chosen');
});
