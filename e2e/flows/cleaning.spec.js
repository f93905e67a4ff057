import { addStaffMember } from '../support/api';
import {
  clickAndDropResponse,
  failApiRequests,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  readOfflineCache,
} from '../support/app';
import { createTurnover } from '../support/cleaning';
import { getSection } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test('the desk sees Room ready when the cleaner taps Clean', async ({
  page,
  openOtherDevice,
  hotel,
}) => {
  await createTurnover(hotel);
  await openApp(page, await addStaffMember(hotel));
  await expect(getSection(page, 'Arrivals')).toContainText('To clean');
  const cleanerPage = await openOtherDevice();
  await openApp(cleanerPage, await addStaffMember(hotel, 'cleaner'));

  await getButton(cleanerPage, 'Mark Unit A clean').click();

  await expect(getSection(page, 'Arrivals')).toContainText('Room ready');
});

test('a check-in into a dirty unit asks first', async ({ page, hotel }) => {
  const { id } = await createTurnover(hotel);
  await openApp(page, hotel.session, `/reservations/${id}`);

  await getButton(page, 'Check in').click();
  await getButton(
    page.getByRole('dialog', { name: 'Unit A isn’t clean yet' }),
    'Check in anyway',
  ).click();

  await expect(getButton(page, 'Check out')).toBeVisible();
});

test('a cleaning note reaches the shared list', async ({ page, hotel }) => {
  const { id } = await createTurnover(hotel);
  await openApp(page, hotel.session, `/reservations/${id}`);
  await getButton(page, /^Cleaning note/).click();
  await getInput(page, 'What to prepare').fill('Cot');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();

  await getButton(page, /^Cleaning Rooms/).click();
  await getButton(page, 'Share the list').click();

  expect(await page.evaluate(() => localStorage.getItem('dev.sharedText'))).toContain(
    '• Unit A: By 15:00 · Out today · 2 arrive 15:00 · Cot',
  );
});

test('a cleaner’s list is readable offline, from a cache without names', async ({
  page,
  hotel,
}) => {
  await createTurnover(hotel);
  await openApp(page, await addStaffMember(hotel, 'cleaner'));
  await expect.poll(() => readOfflineCache(page)).toContain('Unit A');

  await failApiRequests(page);
  await page.reload();

  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(getButton(page, 'Mark Unit A clean')).toBeDisabled();
  expect(await readOfflineCache(page)).not.toMatch(/Hoffmann|Riva/);
});

test('a cleaning whose response is lost appears as done', async ({ page, hotel }) => {
  await createTurnover(hotel);
  await openApp(page, await addStaffMember(hotel, 'cleaner'));

  await clickAndDropResponse(
    getButton(page, 'Mark Unit A clean'),
    `/units/${hotel.units[0].id}/cleaning-status`,
  );

  await expect(getVisibleText(page, /^Clean at .* · Luka Kranjc$/)).toBeVisible();
});
