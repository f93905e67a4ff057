import {
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openDemoApp,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import { pickBulkEditDates, pickWeekdayPreset, turnOnChange } from '../support/bulkEdit';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Bulk edit', async ({ page, context }) => {
  await openDemoApp(page, 'owner', '/bulk-edit');
  await expect(getButton(page, 'Select all')).toBeVisible();
  await captureScreen(page, 'bulk-edit-empty');

  await getButton(page, /^Choose from the list/).click();
  const sheet = page.getByRole('dialog', { name: 'Units' });
  await waitForSheet(sheet);
  await sheet.getByRole('checkbox').nth(0).click();
  await sheet.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'bulk-edit-units');
  await getButton(sheet, 'Done').click();

  await pickWeekdayPreset(page, 'Weekends');
  await turnOnChange(page, 'Price');
  await getInput(page, 'Price per night').fill('80');
  await captureScreen(page, 'bulk-edit');

  for (const label of [
    'Open or closed',
    'Minimum stay',
    'Closed to arrival',
    'Closed to departure',
  ]) {
    await turnOnChange(page, label);
  }
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Departures allowed' }).click();
  await captureScreen(page, 'bulk-edit-offline');
});

test('Weekday presets', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/bulk-edit');
  await getButton(page, /^Days of the week:/).click();
  await waitForSheet(page.getByRole('dialog'));
  await captureScreen(page, 'bulk-edit-weekdays');
});

test('Bulk edit with failed days', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/bulk-edit');
  await getButton(page, 'Select all').click();
  await pickWeekdayPreset(page, 'Friday and Saturday nights');
  await turnOnChange(page, 'Price');
  await page.getByRole('radio', { name: 'Lower' }).click();
  await page.getByRole('radio', { name: '€' }).click();
  await getInput(page, 'Lower by').fill('120');
  await expect(getVisibleText(page, 'will be skipped')).toBeVisible();
  await captureScreen(page, 'bulk-edit-relative');

  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'bulk-edit-failures');

  await getButton(page, 'Edit more').click();
  await turnOnChange(page, 'Minimum stay');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'bulk-edit-result');
});

test('Bulk edit of more than 366 days', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/bulk-edit');
  await getButton(page, 'Select all').click();
  await pickBulkEditDates(page, getRelativeDate(0), getRelativeDate(366));
  await captureScreen(page, 'bulk-edit-too-long');
});

test('Bulk edit while loading', async ({ page, hotel }) => {
  await stallApiRequests(page, '/units');
  await openApp(page, hotel.session, '/bulk-edit');
  await expect(page.getByRole('heading', { name: 'Bulk edit' })).toBeVisible();
  await captureScreen(page, 'bulk-edit-loading');
});
