import { getButton, getVisibleText, openApp } from '../support/app';
import { dragAndDrop, getBar, getCell } from '../support/calendar';
import { getRelativeDate, pickDateRange } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { fillNewReservation } from '../support/forms';

function blockTomorrow(hotel) {
  const date = getRelativeDate(1);
  const body = { unitId: hotel.units[0].id, from: date, to: date, reason: 'repair' };
  return hotel.sendRequest('POST', '/blocks', body);
}

test('the owner blocks a unit after a warning about its stay', async ({ page, hotel }) => {
  await hotel.createReservation({ arrival: getRelativeDate(1), departure: getRelativeDate(2) });
  await openApp(page, hotel.session, '/calendar');

  await getButton(page, 'Unit A, Sleeps 2').click();
  await getButton(page, 'Block dates').click();
  await getButton(page, /^Blocked nights:/).click();
  await pickDateRange(page, getRelativeDate(1), getRelativeDate(3));
  await page.getByRole('radio', { name: 'Own use' }).click();
  await expect(getVisibleText(page, '1 stay falls on these nights')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Blocked, Own use, Unit A/)).toBeVisible();
});

test('a block that overlaps another is joined with it', async ({ page, hotel }) => {
  await blockTomorrow(hotel);
  await openApp(page, hotel.session, '/calendar');

  await getButton(page, 'Unit A, Sleeps 2').click();
  await getButton(page, 'Block dates').click();
  await getButton(page, /^Blocked nights:/).click();
  await pickDateRange(page, getRelativeDate(1), getRelativeDate(3));
  await expect(page.getByText('Saving joins the two into one.')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getCell(page, 'Unit A', getRelativeDate(3))).toBeHidden();
  await expect(getButton(page, /^Blocked, Repair, Unit A/)).toHaveCount(1);
});

test('a block refuses a booking', async ({ page, hotel }) => {
  await blockTomorrow(hotel);
  await openApp(page, hotel.session);

  await fillNewReservation(page, {
    arrival: getRelativeDate(1),
    departure: getRelativeDate(3),
    unitName: 'Unit A',
    guestName: 'Ana Horvat',
  });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('The unit is blocked on');
});

test('the owner moves a stay onto a block at its agreed price, after a warning', async ({
  page,
  hotel,
}) => {
  await blockTomorrow(hotel);
  const dates = { arrival: getRelativeDate(0), departure: getRelativeDate(2) };
  const { id } = await hotel.createReservation({ unitId: hotel.units[1].id, ...dates });
  await openApp(page, hotel.session, '/calendar');

  await dragAndDrop(page, getBar(page, 'Lena Hoffmann'), { rowCount: -1 });
  await expect(page.getByRole('dialog')).toContainText('The unit is blocked on');
  await getButton(page, 'Move anyway').click();

  await expect(getBar(page, 'Lena Hoffmann')).toHaveAccessibleName(/Unit A/);
  const reservation = await hotel.sendRequest('GET', `/reservations/${id}`);
  expect(reservation).toMatchObject({ ...dates, totalPrice: '300.00' });
});

test('removing a block puts its night back on sale', async ({ page, hotel }) => {
  await blockTomorrow(hotel);
  await openApp(page, hotel.session, '/calendar');

  await getButton(page, 'Unit A, Sleeps 2').click();
  await getButton(page, /^Repair/).click();
  await getButton(page, 'Remove block').click();
  await getButton(page, 'Remove').click();

  await expect(getCell(page, 'Unit A', getRelativeDate(1))).toHaveAccessibleName(/€100\.00$/);
});
