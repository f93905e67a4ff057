import { API_URL } from '../support/addresses';
import {
  getButton,
  getVisibleText,
  openApp,
  openDemoApp,
  openTab,
  stallApiRequests,
} from '../support/app';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { relaunchWithSetting } from '../support/notifications';
import { captureScreen, emulatePhone } from '../support/screenshots';

const KINDS = [
  'double_booking',
  'arrival_today',
  'modified',
  'feed_failing',
  'registration_stopped',
  'import_summary',
  'feed_empty',
];

function buildNotification(kind, index) {
  const propertyName = index % 2 ? 'Vila Jezero' : 'Apartmaji in sobe pri Blejskem jezeru 12';
  const parameters = {
    guestName: 'Maximiliane von Hohenzollern-Sigmaringen',
    unitName: 'Lake Suite',
    channelName: 'Booking.com',
    arrival: getRelativeDate(0),
    departure: getRelativeDate(4),
    amount: '1234567.00',
    currency: 'EUR',
    count: 128,
    sourceName: 'Smoobu',
  };
  const sentAt = new Date().toISOString();
  return {
    id: kind,
    kind,
    propertyId: propertyName,
    propertyName,
    parameters,
    sentAt,
    read: index > 1,
  };
}

test.beforeEach(emulatePhone);

test('Inbox', async ({ page, context }) => {
  await openDemoApp(page, 'owner');
  await expect(getButton(page, 'Inbox, 3 unread')).toBeVisible();
  await captureScreen(page, 'inbox-bell');

  await getButton(page, 'Inbox, 3 unread').click();
  await expect(getButton(page, 'Mark all read')).toBeVisible();
  await captureScreen(page, 'inbox');

  await context.setOffline(true);
  await captureScreen(page, 'inbox-offline');
});

test('Inbox of staff, with notifications denied', async ({ page }) => {
  await openDemoApp(page, 'staff');
  await relaunchWithSetting(page, 'dev.notificationPermission', 'denied');
  await openTab(page, 'Inbox');
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen(page, 'inbox-staff-denied');
});

test('Inbox with alerts of two properties', async ({ page, hotel }) => {
  const json = { items: KINDS.map(buildNotification), nextCursor: null };
  await page.route(`${API_URL}/notifications`, (route) => route.fulfill({ json }));
  await openApp(page, hotel.session, '/inbox');
  await expect(getVisibleText(page, 'Double booking')).toBeVisible();
  await captureScreen(page, 'inbox-alerts');
});

test('Empty inbox, before the permission is requested', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/inbox');
  await relaunchWithSetting(page, 'dev.notificationPermission', 'undetermined');
  await expect(getButton(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('Loading inbox', async ({ page, hotel }) => {
  await stallApiRequests(page, '/notifications');
  await openApp(page, hotel.session, '/inbox');
  await expect(getButton(page, 'Notification settings')).toBeVisible();
  await captureScreen(page, 'inbox-loading');
});

test('Notification settings', async ({ page, context, hotel }) => {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Notifications/).click();
  await page.getByRole('switch', { name: 'Changes' }).click();
  await captureScreen(page, 'notification-settings');

  await page.getByRole('switch', { name: 'Stay connected' }).click();
  await getButton(page, 'Open battery settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notification-settings-closed-app');

  await context.setOffline(true);
  await captureScreen(page, 'notification-settings-offline');
});
