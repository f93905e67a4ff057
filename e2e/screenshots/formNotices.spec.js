import { getButton, getInput, openApp } from '../support/app';
import { getCell } from '../support/calendar';
import { getRelativeDate, pickDateRange } from '../support/dates';
import { openEditForm } from '../support/editForm';
import { expect, test } from '../support/fixtures';
import { openConnectedApp, signInSecondDevice } from '../support/notifications';
import { captureScreen, emulatePhone } from '../support/screenshots';

const TODAY = getRelativeDate(0);
const STAY = { arrival: TODAY, departure: getRelativeDate(3) };

test.beforeEach(emulatePhone);

test('New reservation after changes by a colleague', async ({ page, hotel }) => {
  await openConnectedApp(page, await signInSecondDevice(hotel));
  await getButton(page, 'New reservation').click();
  await expect(page.getByRole('radio', { name: 'Unit A' })).toBeChecked();
  await hotel.sendRequest('POST', '/bulk-edit', {
    propertyId: hotel.property.id,
    unitIds: [hotel.units[0].id],
    from: TODAY,
    to: TODAY,
    changes: { price: '120' },
  });
  await expect(getButton(page, 'Use €120.00')).toBeVisible();
  await captureScreen(page, 'new-reservation-rate-changed');

  await hotel.createReservation({ ...STAY, phone: '+49 555 010 2030' });
  await expect(page.getByText('Unit A is no longer free')).toBeVisible();
  await captureScreen(page, 'new-reservation-unit-unavailable');

  await getButton(page, 'Adults: fewer').click();
  await expect(page.getByText('so Unit B is selected')).toBeVisible();
  await captureScreen(page, 'new-reservation-unit-replaced');

  await getInput(page, 'Name').fill('Lena');
  await getButton(page, /Use$/).click();
  await getInput(page, 'Name').fill('Marco Bianchi');
  await getButton(page, 'Put them back').scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-reservation-details-removed');
});

test('Edit reservation after a change is taken back', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation(STAY);
  await hotel.sendRequest('POST', `/reservations/${reservation.id}/move`, {
    version: reservation.version,
    unitId: hotel.units[1].id,
    fromDate: getRelativeDate(1),
    totalPrice: '400',
  });
  await openEditForm(page, hotel.session, reservation);
  await page.getByRole('radio', { name: 'Unit A' }).click();
  await getButton(page, /^Use €/).click();
  await page.getByRole('radio', { name: 'Unit B' }).click();
  await expect(page.getByText('The price is back to €400.00')).toBeVisible();
  await captureScreen(page, 'edit-reservation-price-reverted');

  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, TODAY, getRelativeDate(1));
  await page.getByText('ends before its move to Unit B').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-reservation-ends-before-move');
});

test('Rate change that skips a night', async ({ page, hotel }) => {
  const failures = [{ reason: 'unit_inactive', unitIds: [hotel.units[0].id] }];
  const json = { unitDayCount: 0, failedUnitDayCount: 1, dayResults: [{ date: TODAY, failures }] };
  await page.route('**/bulk-edit', (route) => route.fulfill({ json }));
  await openApp(page, hotel.session, '/calendar');
  await getCell(page, 'Unit A', TODAY).click();
  await getButton(page, 'Minimum stay: more').click();
  await getButton(page, 'Save').click();
  await page.getByText('1 night couldn’t be changed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-rate-failure');
});
