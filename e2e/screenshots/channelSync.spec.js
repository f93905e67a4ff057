import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  readOfflineCache,
  stallApiRequests,
} from '../support/app';
import {
  BOOKING_COM_SUMMARY,
  connectFeed,
  openFeed,
  openNewestReservation,
} from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { bookStay, openSheet } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('Channels', async ({ page }) => {
  await openDemoApp(page, 'owner', '/channels');
  await captureWithText(page, 'Lake Suite', 'channels-connected');

  await getButton(page, /^Lake Suite/)
    .first()
    .click();
  await captureWithText(page, 'Up to date', 'feed');

  await expect.poll(() => readOfflineCache(page)).toContain('lastImportedAt');
  await failApiRequests(page);
  await page.goto('/channels');
  await expect(getButton(page, 'Connect a calendar')).toBeDisabled();
  await captureScreen(page, 'channels-offline');

  await getButton(page, /^Lake Suite/)
    .first()
    .click();
  await captureWithText(page, /Try again|Retry/, 'feed-offline');
});

test('Connect a calendar', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/channels');
  await captureWithText(page, 'No calendars connected', 'channels-empty');

  await getButton(page, 'Connect a calendar').click();
  await page.getByRole('radio', { name: 'Booking.com' }).click();
  await captureScreen(page, 'feed-new');
  await captureWithText(page, 'Turn this off if', 'feed-new-address');
});

test('Loading feed', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', []);
  await stallApiRequests(page, '/calendar-feeds/');
  await openFeed(page, hotel);
  await captureScreen(page, 'feed-loading');
});

test('Failing feed', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', [], { importUrl: 'https://airbnb.example/missing.ics' });
  await openFeed(page, hotel);
  await captureWithText(page, 'doesn’t accept this address', 'feed-failing');

  await getButton(page, 'Change the Airbnb address').click();
  await captureWithText(page, 'Leave it empty', 'feed-edit');
});

test('Empty calendar and echoes', async ({ page, hotel }) => {
  await bookStay(hotel, 10);
  const feed = await connectFeed(hotel, 'Booking.com', []);
  await fetch(feed.exportUrl);
  await feed.syncEvents([
    [2, 5, BOOKING_COM_SUMMARY],
    [10, 14, BOOKING_COM_SUMMARY],
  ]);
  // The server asks only after an hour.
  await page.route(/calendar-feeds\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'empty' } });
  });
  await openFeed(page, hotel);
  await captureWithText(page, 'Was 1 stay cancelled?', 'feed-empty-calendar');
  await captureWithText(page, /^Disconnect$/, 'feed-echoes');
});

test('Double bookings', async ({ page, hotel }) => {
  await bookStay(hotel, 3, { mainGuestName: 'Aleksandra Marija Vidmar Kovačič Štrukelj' });
  await connectFeed(hotel, 'Airbnb', [[4, 8]]);
  await openApp(page, hotel.session);
  await captureWithText(page, '1 double booking to resolve', 'double-bookings-dashboard');

  await getButton(page, '1 double booking to resolve').click();
  await captureWithText(page, 'New on Airbnb', 'double-bookings');

  const sheet = await openSheet(page, 'Choose a free unit', 'Free units');
  await captureScreen(page, 'double-bookings-free-units');

  await getButton(sheet, /^Unit B/).click();
  await captureWithText(page, 'No double bookings', 'double-bookings-empty');
});

test('Disconnect', async ({ page, hotel }) => {
  await bookStay(hotel, 3);
  await connectFeed(hotel, 'Airbnb', [
    [4, 8],
    [10, 12],
  ]);
  await openFeed(page, hotel);
  await openSheet(page, 'Disconnect', 'Disconnect Unit A from Airbnb?');
  await captureScreen(page, 'feed-disconnect');

  await page.getByRole('radio', { name: 'It was the wrong calendar' }).click();
  await captureWithText(page, 'Disconnect and remove', 'feed-disconnect-wrong-calendar');
});

test('Stay that its calendar has changed or dropped', async ({ page, hotel }) => {
  await bookStay(hotel, 6);
  const feed = await connectFeed(hotel, 'Airbnb', [[2, 5, 'Reserved - Ana']]);
  await feed.syncEvents([[2, 8, 'Reserved - Ana']]);
  const { id } = (await hotel.listReservations()).find((stay) => stay.mainGuestName === 'Ana');
  await openApp(page, hotel.session, `/reservations/${id}`);
  await captureWithText(page, 'Airbnb has changed this stay', 'reservation-rescheduled');

  await feed.syncEvents([]);
  await captureWithText(page, 'Airbnb no longer lists this stay', 'reservation-unlisted');
});

test('Synced stay and block', async ({ page, hotel }) => {
  const feed = await connectFeed(hotel, 'Booking.com', [[0, 1, BOOKING_COM_SUMMARY]]);
  await feed.syncEvents([
    [0, 2, BOOKING_COM_SUMMARY],
    [3, 50, BOOKING_COM_SUMMARY],
  ]);
  await openApp(page, hotel.session, '/statistics');
  await captureWithText(page, 'in estimates', 'statistics-estimates');

  await page.goto('/calendar');
  await getButton(page, /^Blocked, Booking.com/).click({ position: { x: 20, y: 20 } });
  await captureScreen(page, 'calendar-channel-block');

  await openNewestReservation(page, hotel);
  await captureWithText(page, 'Is it still the same guest?', 'reservation-extended');
  await captureWithText(page, 'This isn’t a booking', 'reservation-synced');
});
