import { API_URL } from '../support/addresses';
import {
  failApiRequests,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  readOfflineCache,
  restoreApiRequests,
  stallApiRequests,
} from '../support/app';
import { getCell } from '../support/calendar';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

const SEARCHABLE_SCREENS = [
  { path: '/reservations', queryName: 'reservations', expectedText: 'Lena Hoffmann' },
  { path: '/guests', queryName: 'contacts', expectedText: 'Lena Hoffmann' },
];
const SCREENS = [
  ...SEARCHABLE_SCREENS,
  { path: '/calendar', queryName: 'calendar', expectedText: 'Unit B' },
  { path: '/statistics', queryName: 'statistics', expectedText: 'RevPAR' },
  { path: '/team', queryName: 'team', expectedText: 'Maja Zupan' },
];

function getOfflineBanner(page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

/** Loads `path` until its query is stored, then relaunches there with the API unreachable. */
async function relaunchOffline(page, session, { path, queryName }) {
  await openApp(page, session, path);
  const queryKeyPattern = new RegExp(`"queryKey":\\["property","[^"]+","${queryName}"`);
  await expect.poll(() => readOfflineCache(page)).toMatch(queryKeyPattern);
  await failApiRequests(page);
  await page.reload();
}

async function openFailingStatistics(page, session) {
  await page.route(`${API_URL}/stats?*`, (route) => route.fulfill({ status: 500 }));
  await openApp(page, session);
  await expect(getVisibleText(page, 'Lena Hoffmann').first()).toBeVisible();
  await openTab(page, 'Statistics');
  await expect(getOfflineBanner(page)).toBeVisible();
}

test.beforeEach(({ hotel }) =>
  hotel.createReservation({ arrival: getRelativeDate(0), departure: getRelativeDate(2) }),
);

for (const screen of SCREENS) {
  test(`${screen.path} is readable after an offline relaunch`, async ({ page, hotel }) => {
    await relaunchOffline(page, hotel.session, screen);

    await expect(getOfflineBanner(page)).toContainText('Updated');
    await expect(getVisibleText(page, screen.expectedText).first()).toBeVisible();
  });
}

for (const screen of SEARCHABLE_SCREENS) {
  test(`an offline search of ${screen.path} lists no unrelated rows`, async ({ page, hotel }) => {
    await relaunchOffline(page, hotel.session, screen);
    await page.getByRole('searchbox').fill('Novak');
    await expect(getVisibleText(page, 'Can’t reach Keyrack')).toBeVisible();

    await stallApiRequests(page, '/');
    await page.waitForRequest(/q=Novak/);

    await expect(getButton(page, 'Retry').last()).toHaveAttribute('aria-busy', 'true');
    await expect(getVisibleText(page, 'Lena Hoffmann')).toBeHidden();
  });
}

test('a free night cannot be booked offline', async ({ page, hotel }) => {
  await relaunchOffline(page, hotel.session, { path: '/calendar', queryName: 'calendar' });

  await getCell(page, 'Unit B', getRelativeDate(1)).click();

  await expect(getButton(page.getByRole('dialog'), 'New reservation')).toBeDisabled();
});

test('a 5xx response of a hidden tab does not keep the app offline', async ({ page, hotel }) => {
  await openFailingStatistics(page, hotel.session);

  await openTab(page, 'Dashboard');

  await expect(getButton(page, 'New reservation')).toBeEnabled();
});

test('a tab that failed loads when it is opened again', async ({ page, hotel }) => {
  await openFailingStatistics(page, hotel.session);
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'New reservation')).toBeEnabled();
  await restoreApiRequests(page);

  await openTab(page, 'Statistics');

  await expect(getVisibleText(page, 'RevPAR')).toBeVisible();
});

for (const [path, expectedText] of [
  ['/', '1 of 2 units occupied'],
  ['/calendar', 'Unit B'],
]) {
  test(`${path} opens offline the next day`, async ({ page, hotel }) => {
    await openApp(page, hotel.session, '/calendar');
    await expect
      .poll(() => readOfflineCache(page))
      .toContain(`"dashboard","${getRelativeDate(1)}"`);
    await failApiRequests(page);
    await page.clock.install({ time: `${getRelativeDate(1)}T10:00:00Z` });

    await page.goto(path);

    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  });
}

test('a proxy’s page with status 200 gives the offline state', async ({ page, hotel }) => {
  await openApp(page, hotel.session);
  await expect.poll(() => readOfflineCache(page)).toContain('Lena Hoffmann');
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
  );

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getVisibleText(page, 'Lena Hoffmann').first()).toBeVisible();
});
