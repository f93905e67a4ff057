import { addStaffMember } from '../support/api';
import {
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openDemoApp,
  openTab,
  readOfflineCache,
  stallApiRequests,
} from '../support/app';
import { expandAttention } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import {
  addExpiredGuest,
  bookLastMonth,
  checkInGuests,
  registerGuestAndStopSending,
  setUpRegistration,
  simulateRestore,
} from '../support/registration';
import { openDetail, openSheet } from '../support/reservationDetail';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

async function captureFromHeading(page, heading, name) {
  const title = page.getByRole('heading', { name: heading }).or(getVisibleText(page, heading));
  await title.first().evaluate((element) => {
    element.style.scrollMarginTop = '32px';
    element.scrollIntoView({ container: 'nearest' });
  });
  await captureScreen(page, name);
}

async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('Set-up', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/registration');
  await captureWithText(page, 'What you need', 'registration-introduction');

  await getButton(page, 'Set up registration').click();
  await captureScreen(page, 'registration-setup');
  await getButton(page, 'Save').click();
  await captureFromHeading(page, 'Digital certificate', 'registration-setup-errors');
});

test('Demo guesthouse', async ({ page }) => {
  await openDemoApp(page, 'owner');
  await captureWithText(page, /to register$/, 'registration-dashboard');
  await openTab(page, 'Settings');
  await getButton(page, /^Guest registration/).click();
  await captureWithText(page, 'Report to eTurizem', 'registration-settings');
  await captureFromHeading(page, 'Facility', 'registration-settings-end');

  for (const [buttonName, name] of [
    [/^Portal sign-in/, 'registration-account'],
    ['Add a rate', 'registration-tax-rate'],
    ['Add a unit with its own ID', 'registration-unit-facility'],
  ]) {
    await getButton(page, buttonName).click();
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
  }

  await getButton(page, /^Monthly report/).click();
  await captureWithText(page, 'Total to pay', 'monthly-report');
});

test('Guests', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  const reservation = await checkInGuests(hotel, [
    {},
    { firstName: 'Maximilian Alexander', lastName: 'Hoffmann-Schäfer', documentNumber: '7' },
    {
      firstName: 'Mia',
      birthDate: `${new Date().getFullYear() - 10}-01-01`,
      documentNumber: 'SERVERERROR',
    },
  ]);
  await openDetail(page, hotel, reservation);
  await captureFromHeading(page, /^Guests ·/, 'registration-guests');
  await captureFromHeading(page, /^Tourist tax/, 'registration-tax');

  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureFromHeading(page, /^Guests ·/, 'registration-failures');

  await getButton(page, 'Edit guest').click();
  await captureWithText(page, 'Personal details', 'registration-correction');
  await getButton(page, 'Close').click();
  await openSheet(page, /Age 7 to 18/, /^Tourist tax for/);
  await captureScreen(page, 'registration-tax-category');
});

test('Staff', async ({ page, hotel }) => {
  await setUpRegistration(hotel, { password: 'another' });
  const { id } = await checkInGuests(hotel, [{ sex: 'X' }, { firstName: 'Mia' }]);
  await openApp(page, await addStaffMember(hotel), `/reservations/${id}`);
  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureFromHeading(page, /^Guests ·/, 'registration-staff');

  await expect.poll(() => readOfflineCache(page)).toContain('wrong_credentials');
  await failApiRequests(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry', disabled: true })).toBeVisible();
  await captureFromHeading(page, /^Guests ·/, 'registration-staff-offline');
});

test('Settings while offline', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await openApp(page, hotel.session, '/registration');
  await expect(getButton(page, /per person and night/)).toBeVisible();

  await failApiRequests(page);
  await page.getByRole('switch', { name: 'Register at check-in' }).click({ force: true });
  await expect(getButton(page, 'Add a rate')).toBeDisabled();
  await captureScreen(page, 'registration-settings-offline');
});

test('Stopped account', async ({ page, hotel }) => {
  await setUpRegistration(hotel, { password: 'another' });
  await openApp(page, hotel.session, '/registration');
  await getButton(page, /^Monthly report/).click();
  await getButton(page, 'Review and send').click();
  await getInput(page, 'Extra beds').fill('2');
  await getButton(page, 'Send to eTurizem').click();
  await captureWithText(page, /message \(413\)/, 'monthly-report-refused');

  await page.goto('/registration');
  await captureWithText(page, 'Registration has stopped', 'registration-stopped');
});

test('Restored database', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  simulateRestore(hotel);
  const child = {
    documentType: 'other',
    documentKind: 'child_without_document',
    documentNumber: '',
  };
  await openDetail(page, hotel, await checkInGuests(hotel, [child]));
  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureFromHeading(page, /^Guests ·/, 'registration-restored-guest');

  await getButton(page, 'Open settings').click();
  await captureWithText(page, 'Registration has stopped', 'registration-restored');
  await getButton(page, 'Confirm serial number').click();
  await captureWithText(page, 'Next serial number', 'registration-serial-number');
});

test('Cancellation', async ({ page, hotel }) => {
  await openDetail(page, hotel, await registerGuestAndStopSending(hotel));
  await getButton(page, /Passport/).click();
  await getButton(page, 'Remove').click();
  await captureWithText(page, /also cancel/, 'registration-cancellation-warning');
  await getButton(page, 'Remove guest').click();
  await getVisibleText(page, /^Still registered/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'registration-cancellation-waiting');
});

test('Outdated report', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await openApp(page, hotel.session, '/registration');
  await getButton(page, /^Monthly report/).click();
  await getButton(page, 'Review and send').click();
  await bookLastMonth(hotel);
  await getButton(page, 'Send to eTurizem').click();
  await captureWithText(page, 'Out of date', 'monthly-report-outdated');
});

test('Guest book', async ({ page, hotel }) => {
  await addExpiredGuest(hotel);
  await openApp(page, hotel.session);
  await expandAttention(page);
  await getButton(page, 'Old guest data needs erasing').click();
  await captureWithText(page, 'Export as CSV', 'guest-book');
  await getButton(page, 'Erase old guest data').click();
  await captureScreen(page, 'guest-book-erasure');
  await getButton(page, 'Erase for good').click();
  await captureWithText(page, 'Deletion records', 'guest-book-erased');
});

test('Loading and offline', async ({ page, hotel }) => {
  await stallApiRequests(page, '/registration');
  await openApp(page, hotel.session, '/registration');
  await captureWithText(page, 'Guest registration', 'registration-loading');

  await failApiRequests(page, '/registration');
  await page.reload();
  await captureWithText(page, 'Retry', 'registration-offline');
});
