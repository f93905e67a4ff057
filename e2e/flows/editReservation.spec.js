import { getButton, getInput, getVisibleText } from '../support/app';
import { getRelativeDate, pickDateRange } from '../support/dates';
import { openEditForm } from '../support/editForm';
import { expect, test } from '../support/fixtures';
import { signInSecondDevice } from '../support/notifications';

const DATES = { arrival: getRelativeDate(3), departure: getRelativeDate(5) };

async function saveChanges(page) {
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();
}

test('a longer stay is saved at the proposed price once that is accepted', async ({
  page,
  hotel,
}) => {
  const reservation = await hotel.createReservation({ ...DATES, totalPrice: '180' });
  await openEditForm(page, hotel.session, reservation);

  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, DATES.arrival, getRelativeDate(6));
  await getButton(page, 'Use €280.00').click();
  await saveChanges(page);

  expect(await hotel.sendRequest('GET', `/reservations/${reservation.id}`)).toMatchObject({
    departure: getRelativeDate(6),
    totalPrice: '280.00',
  });
});

test('saving an untouched form changes nothing', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation({ ...DATES, email: 'lena@example.com' });
  await openEditForm(page, hotel.session, reservation);

  await saveChanges(page);

  expect(await hotel.sendRequest('GET', `/reservations/${reservation.id}`)).toEqual(reservation);
});

test.describe('when another device has saved first', () => {
  let reservation;

  test.beforeEach(async ({ page, openOtherDevice, hotel }) => {
    reservation = await hotel.createReservation(DATES);
    const otherPage = await openOtherDevice();
    const otherSession = await signInSecondDevice(hotel);
    await openEditForm(otherPage, otherSession, reservation);
    await openEditForm(page, hotel.session, reservation);

    await getInput(otherPage, 'Phone').fill('+386 40 111 222');
    await getInput(page, 'Note').fill('Late arrival');
    await saveChanges(otherPage);
    await getButton(page, 'Save').click();
  });

  test('acceptance check 11: Version conflict', async ({ page }) => {
    const sheet = page.getByRole('dialog', { name: 'Changed by someone else' });

    await expect(sheet).toContainText('Maja Zupan');
    await expect(sheet).toContainText('+386 40 111 222');
    await getButton(sheet, 'Reload').click();
    await expect(getInput(page, 'Phone')).toHaveValue('+386 40 111 222');
  });
});
