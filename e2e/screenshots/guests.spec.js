import { addStaffMember } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  openApp,
  openDemoApp,
  readOfflineCache,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { connectFeed, openNewestReservation } from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { addGuest, fillGuestForm } from '../support/guests';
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
  await expect(page.getByText('Returning')).toBeVisible();
  await captureScreen(page, 'guest-profile');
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
    await expect(getButton(page, /^E-mail/)).toBeVisible();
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
