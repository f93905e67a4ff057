import { createHotelWithRooms } from '../support/api';
import { getButton, getInput, openApp } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { createFragmentedHotel, createGroup, startEnquiry } from '../support/enquiries';
import { test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { setUpRegistration } from '../support/registration';
import { bookStay, openDetail, openSheet, recordPayment } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Ways to take a booking', async ({ page }) => {
  const hotel = await createFragmentedHotel();
  await startEnquiry(page, hotel.session, [2, 6]);
  await page.getByRole('radio', { name: 'with 1 move' }).click();
  await page.getByRole('radio', { name: 'then' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-reservation-alternatives');
});

test('Several units at once', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await createGroup(hotel);
  await startEnquiry(page, hotel.session, [2, 4]);
  await getButton(page, 'Children: more').click();
  await captureScreen(page, 'new-reservation-child-ages');

  await getButton(page, 'Book several units').click();
  await page.getByRole('checkbox', { name: 'Unit A' }).click();
  await captureScreen(page, 'new-reservation-rooms');

  await getButton(page, /^Dates:/).click();
  await captureScreen(page, 'new-reservation-full-nights');
});

test('Option, checklist and upcoming stays', async ({ page, hotel }) => {
  const stay = await bookStay(hotel, 0, { arrivalTime: '14:00' });
  await addGuest(hotel, stay);
  await recordPayment(hotel, stay, { amount: '120' });
  const hold = { holdUntil: `${getRelativeDate(2)}T17:00:00Z`, requestedDeposit: '100' };
  await openDetail(page, hotel, await bookStay(hotel, 9, { ...hold, mainGuestName: 'Hans Weber' }));
  await getButton(page, 'Confirm').waitFor();
  await captureScreen(page, 'reservation-option');

  await page.goto('/reservations');
  await getButton(page, /^Lena Hoffmann/).waitFor();
  await captureScreen(page, 'reservation-list-upcoming');

  await getButton(page, /^Lena Hoffmann/).click();
  await captureScreen(page, 'reservation-checklist');

  await openSheet(page, '+1 night', 'Stay one more night');
  await captureScreen(page, 'reservation-add-night');
});

test('Identical units', async ({ page }) => {
  const hotel = await createHotelWithRooms(3);
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Units/).click();
  await getButton(page, /^Identical units/).click();
  await getButton(page, /^Same type/).click();
  await getInput(page, 'Name').fill('Doubles');
  await captureScreen(page, 'unit-group-form');

  await getButton(page, 'Save').click();
  await getButton(page, /^Doubles/).waitFor();
  await captureScreen(page, 'unit-groups');
});
