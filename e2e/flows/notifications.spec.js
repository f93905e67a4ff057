import { addStaffMember } from '../support/api';
import { getButton, openApp, openDemoApp, openTab } from '../support/app';
import { acceptUnlockOffer, openAppWithUnlockOffer } from '../support/biometrics';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { fillNewReservation } from '../support/forms';
import {
  expectReservationDetail,
  getPushBanner,
  openConnectedApp,
  relaunchWithSetting,
  signInSecondDevice,
} from '../support/notifications';

const STAY = { arrival: getRelativeDate(1), departure: getRelativeDate(3) };

async function bookInSecondProperty(hotel) {
  const body = { ...hotel.property, name: 'Hotel Planina', units: hotel.units };
  const { id } = await hotel.sendRequest('POST', '/properties', body);
  const { items: units } = await hotel.sendRequest('GET', `/units?propertyId=${id}`);
  return hotel.createReservation({ ...STAY, unitId: units[0].id });
}

async function expectSecondPropertyBehindDetail(page, reservation) {
  await expectReservationDetail(page, reservation);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Hotel Planina. Switch property/)).toBeVisible();
}

test('acceptance check 9: Push notification', async ({ page, openOtherDevice, hotel }) => {
  await openConnectedApp(page, await addStaffMember(hotel));
  const ownerPage = await openOtherDevice();
  await openConnectedApp(ownerPage, hotel.session);

  await fillNewReservation(ownerPage, { ...STAY, unitName: 'Unit A', guestName: 'Marco Bianchi' });
  await getButton(ownerPage, 'Save').click();

  await expect(getPushBanner(page)).toContainText('Marco Bianchi');
  await getPushBanner(page).click();
  const [reservation] = await hotel.listReservations();
  await expectReservationDetail(page, reservation);
  expect(await getPushBanner(ownerPage).count()).toBe(0);
});

test('a push that was missed while the app was closed arrives at launch', async ({
  page,
  hotel,
}) => {
  await openConnectedApp(page, await signInSecondDevice(hotel));
  await page.goto('about:blank');
  await hotel.createReservation(STAY);

  await page.goto('/');

  await expect(getPushBanner(page)).toContainText('Lena Hoffmann');
});

test('a tap switches to the reservation’s property', async ({ page, hotel }) => {
  const { id } = await hotel.createReservation(STAY);
  await openConnectedApp(page, await signInSecondDevice(hotel), `/reservations/${id}`);
  const reservation = await bookInSecondProperty(hotel);

  await getPushBanner(page).click();

  await expectSecondPropertyBehindDetail(page, reservation);
});

test('the link of a mail switches to the reservation’s property', async ({ page, hotel }) => {
  const reservation = await bookInSecondProperty(hotel);

  await openApp(page, hotel.session, `/reservations/${reservation.id}`);

  await expectSecondPropertyBehindDetail(page, reservation);
});

test('a tap that launches the locked app opens the reservation after unlock', async ({
  page,
  hotel,
}) => {
  const reservation = await hotel.createReservation(STAY);
  const { items } = await hotel.sendRequest('GET', '/notifications');
  await openAppWithUnlockOffer(page, hotel.session);
  await acceptUnlockOffer(page);

  await relaunchWithSetting(page, 'dev.launchNotification', JSON.stringify(items[0]));

  await expectReservationDetail(page, reservation);
});

for (const [kind, title] of [
  ['new', 'New reservation'],
  ['arrival_today', 'Arriving today'],
]) {
  test(`a scripted "${kind}" push opens its reservation`, async ({ page, hotel }) => {
    const reservation = await hotel.createReservation({ ...STAY, arrival: getRelativeDate(0) });
    await openConnectedApp(page, hotel.session);

    await page.evaluate((name) => globalThis.emitScriptedPush(name), kind);
    await getPushBanner(page).filter({ hasText: title }).click();

    await expectReservationDetail(page, reservation);
  });
}

test('with notifications denied, the bell and the inbox still work', async ({ page, hotel }) => {
  await openConnectedApp(page, await signInSecondDevice(hotel));
  await relaunchWithSetting(page, 'dev.notificationPermission', 'denied');
  const reservation = await hotel.createReservation(STAY);

  await getButton(page, 'Inbox, 1 unread').click();
  await getButton(page, /^New reservation.*Lena Hoffmann/).click();

  await expectReservationDetail(page, reservation);
});

test('opening a notification marks it as read', async ({ page, hotel }) => {
  const session = await signInSecondDevice(hotel);
  await hotel.createReservation(STAY);
  await openApp(page, session, '/inbox');

  await getButton(page, /Lena Hoffmann.*Unread/).click();

  await expect(page.getByLabel('Unread', { exact: true })).toHaveCount(0);
});

test('"Mark all read" clears the count on the staff tab', async ({ page, hotel }) => {
  await openConnectedApp(page, await addStaffMember(hotel));
  await hotel.createReservation(STAY);
  await openTab(page, 'Inbox, 1 unread');

  await getButton(page, 'Mark all read').click();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('scrolling to the end of the inbox loads the next page', async ({ page }) => {
  await openDemoApp(page, 'owner', '/inbox');
  await getButton(page, /Unread/)
    .first()
    .hover();
  const nextPageResponse = page.waitForResponse(/\/notifications\?cursor=/);

  await page.mouse.wheel(0, 10_000);

  expect((await nextPageResponse).ok()).toBe(true);
});
