import { createHotel } from '../support/api';
import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Reservation list and its filters', async ({ page }) => {
  await openDemoApp(page, 'owner', '/reservations');
  await expect(getButton(page, /Confirmed/).first()).toBeVisible();
  await captureScreen(page, 'reservation-list');

  await getButton(page, 'Filters').click();
  await getButton(page, /^Dates/).click();
  await captureScreen(page, 'reservation-list-dates');

  await page.getByRole('radio', { name: 'This month' }).click();
  await getButton(page, /^Status/).click();
  await page.getByRole('checkbox', { name: 'Checked in' }).click();
  await page.getByRole('checkbox', { name: 'Confirmed' }).click();
  await captureScreen(page, 'reservation-list-status');

  await getButton(page.getByRole('dialog', { name: 'Status' }), /^Show \d+/).click();
  await captureScreen(page, 'reservation-list-filters');

  await getButton(page, /^Show \d+/).click();
  await captureScreen(page, 'reservation-list-filtered');

  await page.getByRole('searchbox').fill('Xylophone');
  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'reservation-list-no-matches');
});

test('Reservation list with long content and 200 units', async ({ page }) => {
  const units = Array.from({ length: 200 }, (_, index) => ({
    name: `Lakeside family apartment ${index + 1}`,
    type: 'apartment',
    maxGuests: 4,
    basePrice: '100',
  }));
  const hotel = await createHotel({ units });
  await hotel.createReservation({
    mainGuestName: 'Maximiliane Wolkenstein-Rodenegg Hohenau',
    arrival: getRelativeDate(300),
    departure: getRelativeDate(400),
    totalPrice: '1234567.89',
  });
  await openApp(page, hotel.session, '/reservations');
  await expect(getButton(page, /Confirmed/)).toBeVisible();
  await captureScreen(page, 'reservation-list-long');

  await getButton(page, 'Filters').click();
  await getButton(page, /^Unit/).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'reservation-list-units');
});

test('Reservation list without reservations', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/reservations');
  await expect(getButton(page, 'Add a reservation')).toBeVisible();
  await captureScreen(page, 'reservation-list-empty');
});

test('Reservation list while loading', async ({ page }) => {
  await stallApiRequests(page, '/reservations');
  await openDemoApp(page, 'staff', '/reservations');
  await expect(getButton(page, 'Filters')).toBeVisible();
  await captureScreen(page, 'reservation-list-loading');
});

test('Reservation list that did not load', async ({ page }) => {
  await failApiRequests(page, '/reservations');
  await openDemoApp(page, 'staff', '/reservations');
  await expect(getButton(page, 'Retry').last()).toBeVisible();
  await captureScreen(page, 'reservation-list-error');
});

test('Offer to book a cancelled guest again', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(3), departure: getRelativeDate(5) });
  await openApp(page, hotel.session, '/reservations');
  await getButton(page, /^Lena Hoffmann/).click({ delay: 900 });
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel reservation').click();
  await expect(getButton(page, 'Book again')).toBeVisible();
  await captureScreen(page, 'reservation-list-rebooking');
});
