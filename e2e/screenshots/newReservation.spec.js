import {
  failApiRequests,
  getButton,
  getInput,
  openApp,
  openDemoApp,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate, pickDateRange } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { fillNewReservation } from '../support/forms';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('New reservation', async ({ page }) => {
  await openDemoApp(page, 'owner');
  await getButton(page, 'New reservation').click();
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, getRelativeDate(12), getRelativeDate(15));
  await getInput(page, 'Name').fill('Claire Du');
  await captureScreen(page, 'new-reservation');

  await getButton(page, /^Dates:/).click();
  await captureScreen(page, 'new-reservation-dates');

  await getButton(page, 'Done').click();
  await getButton(page, /^See all/).click();
  await captureScreen(page, 'new-reservation-units');

  await getButton(page.getByRole('dialog'), 'Close').click();
  await getInput(page, 'Note').fill('Arrives by the evening train.');
  await captureScreen(page, 'new-reservation-booking');

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'new-reservation-discard');
});

test('New reservation that is not saved', async ({ page, hotel }) => {
  const dates = { arrival: getRelativeDate(2), departure: getRelativeDate(5) };
  await hotel.createReservation(dates);
  await openApp(page, hotel.session);
  await fillNewReservation(page, { ...dates, unitName: 'Unit A', guestName: 'Marco Bianchi' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'new-reservation-overlap');

  await page.getByRole('radio', { name: 'Unit B' }).click();
  await failApiRequests(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'new-reservation-offline');
});

test('New reservation while loading', async ({ page }) => {
  await stallApiRequests(page, '/availability');
  await openDemoApp(page, 'staff');
  await getButton(page, 'New reservation').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'new-reservation-loading');
});
