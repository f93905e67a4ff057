import { PASSWORD } from '../support/api';
import { getButton, getInput, getVisibleText } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { getPushBanner, openConnectedApp, signInSecondDevice } from '../support/notifications';

const STAY = { arrival: getRelativeDate(0), departure: getRelativeDate(4) };

function renameGuest(hotel, { id, unitId, adults, version }) {
  const body = { ...STAY, unitId, adults, version, mainGuestName: 'Marco Bianchi' };
  return hotel.sendRequest('PUT', `/reservations/${id}`, body);
}

for (const [screenName, getPath] of Object.entries({
  Dashboard: () => '/',
  Calendar: () => '/calendar',
  list: () => '/reservations',
  detail: ({ id }) => `/reservations/${id}`,
})) {
  test(`a change on another device refreshes the ${screenName}`, async ({ page, hotel }) => {
    const reservation = await hotel.createReservation(STAY);
    await openConnectedApp(page, await signInSecondDevice(hotel), getPath(reservation));
    await expect(getVisibleText(page, 'Lena Hoffmann').first()).toBeVisible();

    await renameGuest(hotel, reservation);

    const newName = getVisibleText(page, 'Marco Bianchi').and(page.locator(':not(#push-banner)'));
    await expect(newName.first()).toBeVisible();
  });
}

test('a change on another device leaves an open form as it is', async ({ page, hotel }) => {
  const reservation = await hotel.createReservation(STAY);
  await openConnectedApp(page, await signInSecondDevice(hotel), `/reservations/${reservation.id}`);
  await getButton(page, 'Edit').click();
  await getInput(page, 'Phone').fill('+386 40 111 222');

  await renameGuest(hotel, reservation);
  await expect(getPushBanner(page)).toBeVisible();
  // The detail screen under the form has been refreshed.
  await expect(page.locator('#root').getByText('Marco Bianchi').first()).toBeAttached();

  await expect(getInput(page, 'Phone')).toHaveValue('+386 40 111 222');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Changed by someone else' })).toBeVisible();
});

test('a password change on another device signs the open app out', async ({ page, hotel }) => {
  await openConnectedApp(page, await signInSecondDevice(hotel));

  const body = { currentPassword: PASSWORD, newPassword: 'another long password' };
  await hotel.sendRequest('PUT', '/account/password', body);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
