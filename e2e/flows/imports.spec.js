import { clickAndDropResponse, getButton, getVisibleText, openApp, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseRowOption,
  BOOKING_EXPORT,
  chooseImportFile,
  chooseWesternExport,
  completeStep,
  matchListing,
  openSheetChanges,
} from '../support/imports';

async function previewBookingExport(page) {
  await chooseImportFile(page, BOOKING_EXPORT);
  await matchListing(page, 'Double Room', ['Unit A', 'Unit B']);
  await getButton(page, 'Continue').click();
}

test('an owner imports a Booking.com export from the empty list', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/reservations');
  await getButton(page, 'Import from a file').click();
  await previewBookingExport(page);

  await getButton(page, 'Import 2 reservations').click();
  await getButton(page, 'See calendar').click();
  await openTab(page, 'Reservations');
  await page.getByRole('radio', { name: 'All' }).click();

  await expect(getVisibleText(page, 'Marco Rossi')).toBeVisible();
});

test('an owner assigns a column and answers the date question', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, 'Import reservations').click();
  await chooseImportFile(page, ['Who;Room;From;To', 'Ana Novak;Unit A;03/04/2031;05/04/2031']);

  await chooseRowOption(page, 'Who', 'Guest name');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'The day comes first' }).click();
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Match rooms to your units')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 reservation').click();

  await expect(getVisibleText(page, '1 reservation imported')).toBeVisible();
  expect(await hotel.listReservations()).toMatchObject([
    { mainGuestName: 'Ana Novak', arrival: '2031-04-03', departure: '2031-04-05' },
  ]);
});

test('a retry after a lost response imports once', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/import');
  await previewBookingExport(page);
  await clickAndDropResponse(getButton(page, 'Import 2 reservations'), '/imports');

  await getButton(page, 'Import 2 reservations').click();

  await expect(getVisibleText(page, '2 reservations imported')).toBeVisible();
  expect(await hotel.listReservations()).toHaveLength(2);
});

test('an owner chooses the encoding and the meaning of a status', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/import');
  await chooseWesternExport(page);

  await page.getByRole('radio', { name: 'Hélène' }).click();
  await getButton(page, 'Continue').click();
  await chooseRowOption(page, 'Dropped', 'Cancelled');
  await getButton(page, 'Continue').click();
  await completeStep(page, 'Match rooms to your units');
  await getButton(page, 'Import 1 reservation').click();

  await expect(getVisibleText(page, '1 reservation imported')).toBeVisible();
  expect(await hotel.listReservations()).toMatchObject([
    { mainGuestName: 'Hélène Roux', status: 'cancelled' },
  ]);
});

test('an owner updates stays from a corrected sheet', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/import');
  await openSheetChanges(page);

  await getButton(page, 'Update all').click();
  const choices = page.getByRole('radiogroup', { name: 'Marco Rossi' });
  await choices.getByRole('radio', { name: 'Update' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 3 reservations').click();

  await expect(getVisibleText(page, '3 reservations imported')).toBeVisible();
  const reservations = await hotel.listReservations();
  expect(reservations.map((item) => [item.arrival, item.totalPrice, item.status]).sort()).toEqual([
    ['2031-07-03', '240.00', 'confirmed'],
    ['2031-07-14', '180.00', 'confirmed'],
    ['2031-07-20', '300.00', 'cancelled'],
  ]);
});
