import { getButton, openDemoApp, stallApiRequests } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

// Each screen is at `path`, or behind the first `button` there, and waits for `apiPath`.
const SCREENS = [
  { name: 'launch', path: '/', apiPath: '/properties' },
  { name: 'channels', path: '/channels', apiPath: '/calendar-feeds' },
  { name: 'double-bookings', path: '/double-bookings', apiPath: '/double-bookings' },
  { name: 'invite', path: '/invites/AAAA-AAAA-AAAA', apiPath: '/team/invites/preview' },
  { name: 'guest-profile', path: '/guests', button: /\d stays/, apiPath: '/contacts/' },
  { name: 'account-deletion', path: '/account', button: 'Delete account', apiPath: '/account/' },
  {
    name: 'notification-settings',
    path: '/settings',
    button: /^Notifications/,
    apiPath: '/notification-preferences',
  },
  {
    name: 'monthly-report',
    path: '/registration',
    button: /^Monthly report/,
    apiPath: '/registration/monthly-report',
  },
  {
    name: 'guest-book',
    path: '/registration',
    button: /^Guest book/,
    apiPath: '/registration/retention',
  },
];

test.beforeEach(emulatePhone);

for (const { name, path, button, apiPath } of SCREENS) {
  test(`Loading ${name}`, async ({ page }) => {
    await stallApiRequests(page, apiPath);
    await openDemoApp(page, 'owner', path);
    if (button) await getButton(page, button).first().click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });
}
