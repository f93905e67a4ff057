import { getButton, getVisibleText, openApp, openDemoApp, stallApiRequests } from '../support/app';
import { expect, test } from '../support/fixtures';
import { checkInGuests, setUpRegistration } from '../support/registration';
import { captureScreen, emulatePhone } from '../support/screenshots';

const DEMO_SCREENS = [
  { name: 'dashboard', path: '/', loadedText: /^Zasedeno/ },
  { name: 'reservations', path: '/reservations', loadedText: 'Danes,' },
  { name: 'calendar', path: '/calendar', loadedText: 'Legenda' },
  { name: 'statistics', path: '/statistics', loadedText: 'Dnevna zasedenost' },
  { name: 'settings', path: '/settings', loadedText: 'Enote' },
  { name: 'bulk-edit', path: '/bulk-edit', loadedText: 'Dodaj datume' },
  { name: 'registration', path: '/registration', loadedText: 'Poročanje v eTurizem' },
];

test.use({ locale: 'sl-SI' });
test.beforeEach(emulatePhone);

for (const { name, path, loadedText } of DEMO_SCREENS) {
  test(`Slovenian ${name}`, async ({ page }) => {
    // Keeps the app from storing its language on the shared demo account.
    await stallApiRequests(page, '/account');
    await openDemoApp(page, 'owner', path);
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();
    await captureScreen(page, `slovenian-${name}`);
  });
}

test('Slovenian reservation and guest form', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  const reservation = await checkInGuests(hotel, [{ firstName: 'Ana', lastName: 'Kovač' }]);
  await openApp(page, hotel.session, `/reservations/${reservation.id}`);
  await expect(getVisibleText(page, 'Pošlji v eTurizem')).toBeVisible();
  await captureScreen(page, 'slovenian-reservation');

  await getButton(page, /Ana Kovač/)
    .first()
    .click();
  await captureScreen(page, 'slovenian-guest-form');
});
