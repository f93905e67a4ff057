import { addStaffMember } from '../support/api';
import { getButton, getInput, getVisibleText, openApp, readOfflineCache } from '../support/app';
import {
  BOOKING_COM_SUMMARY,
  connectFeed,
  openFeed,
  openNewestReservation,
  publishCalendar,
} from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { bookStay, chooseFromMenu } from '../support/reservationDetail';

test('pasting a calendar address imports its booking', async ({ page, hotel }) => {
  const importUrl = await publishCalendar([[3, 6, 'Reserved - Ana']]);
  await openApp(page, hotel.session, '/channels');

  await getButton(page, 'Connect a calendar').click();
  await getInput(page, 'Calendar address').fill(importUrl);
  await getButton(page, /^Unit:/).click();
  await page.getByRole('radio', { name: 'Unit A' }).click();
  await getButton(page, 'Connect').click();

  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await openNewestReservation(page, hotel);
  await expect(getVisibleText(page, 'Estimated price')).toBeVisible();
});

test('our address stays out of the offline cache', async ({ page, hotel }) => {
  const { exportUrl } = await connectFeed(hotel, 'Airbnb', []);

  await openFeed(page, hotel);

  await expect(getVisibleText(page, exportUrl)).toBeVisible();
  await expect.poll(() => readOfflineCache(page)).toContain('lastImportedAt');
  expect(await readOfflineCache(page)).not.toContain(exportUrl);
});

test.describe('with the clipboard', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('Copy copies our address', async ({ page, hotel }) => {
    const { exportUrl } = await connectFeed(hotel, 'Airbnb', []);
    await openFeed(page, hotel);

    await getButton(page, 'Copy').click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(exportUrl);
  });

  test('pasting a new address repairs a failing feed', async ({ page, hotel }) => {
    await connectFeed(hotel, 'Airbnb', [], { importUrl: 'https://airbnb.example/missing.ics' });
    await openFeed(page, hotel);
    await page.evaluate((url) => navigator.clipboard.writeText(url), await publishCalendar([]));

    await getButton(page, 'Change the Airbnb address').click();
    await getButton(page, 'Paste').click();
    await getButton(page, /^Save/).click();

    await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  });
});

test('a calendar can be disconnected', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', []);
  await openFeed(page, hotel);

  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog'), 'Disconnect').click();

  await expect(getVisibleText(page, 'No calendars connected')).toBeVisible();
});

test('disconnecting a wrong calendar removes its stays', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', [[3, 6]]);
  await openFeed(page, hotel);

  await getButton(page, 'Disconnect').click();
  await page.getByRole('radio', { name: 'It was the wrong calendar' }).click();
  await getButton(page, 'Disconnect and remove').click();

  await expect(getVisibleText(page, 'No calendars connected')).toBeVisible();
  expect(await hotel.listReservations()).toEqual([]);
});

test('a double booking ends when the other stay is cancelled', async ({ page, hotel }) => {
  await bookStay(hotel, 3, { mainGuestName: 'Eva Kos' });
  await connectFeed(hotel, 'Airbnb', [[4, 6]]);
  await openApp(page, hotel.session, '/double-bookings');

  await getButton(page, /Eva Kos/).click();
  await chooseFromMenu(page, 'Cancel');
  await getButton(page, 'Cancel reservation').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No double bookings')).toBeVisible();
});

test('staff resolve a double booking from the Dashboard', async ({ page, hotel }) => {
  await bookStay(hotel, 3);
  await connectFeed(hotel, 'Airbnb', [[4, 6]]);
  await openApp(page, await addStaffMember(hotel));

  await getButton(page, '1 double booking to resolve').click();
  await getButton(page, 'Choose a free unit').click();
  await getButton(page, /^Unit B/).click();

  await expect(getVisibleText(page, 'No double bookings')).toBeVisible();
});

test('cancelling a synced booking warns that the site still has it', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Airbnb', [[3, 6]]);
  await openNewestReservation(page, hotel);

  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), /^Cancel/).click();

  await expect(page.getByText('This doesn’t cancel it on Airbnb')).toBeVisible();
});

test('a long Booking.com event can be turned into a reservation', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Booking.com', [[1, 40, BOOKING_COM_SUMMARY]]);
  await openApp(page, hotel.session, '/calendar');

  await getButton(page, /^Blocked, Booking.com/).click({ position: { x: 20, y: 20 } });
  await getButton(page, 'This is a booking').click();

  await expect(getVisibleText(page, 'Estimated price')).toBeVisible();
});

test('a short Booking.com event can be turned into a block', async ({ page, hotel }) => {
  await connectFeed(hotel, 'Booking.com', [[1, 4, BOOKING_COM_SUMMARY]]);
  await openNewestReservation(page, hotel);

  await getButton(page, /^This isn’t a booking/).click();
  await getButton(page, 'Turn into a block').click();

  await expect(getVisibleText(page, 'The nights are now blocked')).toBeVisible();
});

test('opening New reservation refreshes stale feeds', async ({ page, hotel }) => {
  await openApp(page, hotel.session);
  const refreshRequest = page.waitForRequest(/calendar-feeds\/refresh/);

  await getButton(page, 'New reservation').first().click();

  expect((await refreshRequest).url()).toContain(hotel.property.id);
});
