import { addStaffMember, createHotelWithRooms } from '../support/api';
import { clickAndDropResponse, getButton, getInput, getVisibleText, openApp } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { buildStay, createFragmentedHotel, startEnquiry } from '../support/enquiries';
import { connectFeed } from '../support/feeds';
import { expect, test } from '../support/fixtures';
import { addGuest, fillGuestForm } from '../support/guests';
import { bookStay, openDetail } from '../support/reservationDetail';

async function saveAs(page, guestName) {
  await getInput(page, 'Name').fill(guestName);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: guestName })).toBeVisible();
}

test('staff book a unit that one move frees', async ({ page }) => {
  const hotel = await createFragmentedHotel();
  await startEnquiry(page, await addStaffMember(hotel), [2, 6]);

  await page.getByRole('radio', { name: 'with 1 move' }).click();
  await saveAs(page, 'Ana Novak');

  const [, baker, rossi] = await hotel.listReservations();
  expect(baker.unitId).toBe(rossi.unitId);
});

test('a stay is split over two units', async ({ page }) => {
  const hotel = await createFragmentedHotel();
  await startEnquiry(page, hotel.session, [2, 6]);

  await page.getByRole('radio', { name: 'Room 2, then Room 1' }).click();
  await saveAs(page, 'Ana Novak');

  const [{ id }] = await hotel.listReservations();
  expect((await hotel.sendRequest('GET', `/reservations/${id}`)).segments).toHaveLength(2);
});

test('a party that fits no unit is booked into two', async ({ page }) => {
  const hotel = await createHotelWithRooms(2);
  await openApp(page, hotel.session);
  await getButton(page, 'New reservation').click();

  await getButton(page, 'Children: more').click();
  await page.getByRole('radio', { name: 'Room 1 + Room 2' }).click();
  await saveAs(page, 'Ana Novak');

  await expect(getVisibleText(page, /2 units.*3 guests$/)).toBeVisible();
});

test('a double booking is resolved by moving the other stay', async ({ page }) => {
  const hotel = await createFragmentedHotel();
  await connectFeed(hotel, 'Airbnb', [[3, 6]]);
  await openApp(page, hotel.session, '/double-bookings');

  await getButton(page, 'Choose a free unit').click();
  await getButton(page, 'Move and place the booking').click();

  await expect(getVisibleText(page, 'No double bookings')).toBeVisible();
});

test('one more night is added once, although its response is lost', async ({ page, hotel }) => {
  const stay = await bookStay(hotel, 1);
  await openDetail(page, hotel, stay);
  await getButton(page, '+1 night').click();

  await clickAndDropResponse(
    getButton(page, 'Add the night for €100.00'),
    `/reservations/${stay.id}`,
  );
  await getButton(page, 'Add the night for €100.00').click();

  await expect(getVisibleText(page, 'One night added')).toBeVisible();
  expect(await hotel.listReservations()).toMatchObject([
    { departure: getRelativeDate(6), totalPrice: '500.00' },
  ]);
});

test('a move frees the unit for one more night', async ({ page }) => {
  const hotel = await createFragmentedHotel();
  const stay = await hotel.createReservation(buildStay(hotel.units[0], [1, 2], 'Ana Novak'));
  await openDetail(page, hotel, stay);

  await getButton(page, '+1 night').click();
  await getButton(page, 'See other ways').click();
  await page.getByRole('radio', { name: 'with 1 move' }).click();
  await getButton(page, 'Use €180.00').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '€180.00 due')).toBeVisible();
});

test('an option is held, extended and confirmed', async ({ page, hotel }) => {
  await startEnquiry(page, hotel.session, [10, 12]);
  await page.getByRole('switch', { name: 'Hold as an option' }).click({ force: true });
  await saveAs(page, 'Hans Weber');

  await getButton(page, /^Extend/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Confirm').click();

  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
});

test('a check-in is undone from its toast', async ({ page, hotel }) => {
  const stay = await bookStay(hotel, 0);
  await addGuest(hotel, stay);
  await openDetail(page, hotel, stay);
  await getButton(page, 'Check in').click();

  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
});

test('a check-in through the guest form is undone from its toast', async ({ page, hotel }) => {
  const stay = await bookStay(hotel, 0);
  await openDetail(page, hotel, stay);
  await getButton(page, 'Check in').click();
  await fillGuestForm(page);
  await getButton(page, 'Save and check in').click();

  await getButton(page, 'Undo').click();

  await expect
    .poll(async () => (await hotel.sendRequest('GET', `/reservations/${stay.id}`)).status)
    .toBe('confirmed');
});
