import {
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openDemoApp,
  stallApiRequests,
  waitForSheet,
} from '../support/app';
import {
  openDateRanges,
  pickBulkEditDates,
  pickListedDate,
  pickPriceMode,
  pickWeekdayPreset,
  turnOnChange,
} from '../support/bulkEdit';
import { getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Bulk edit', async ({ page, context }) => {
  test.slow();
  await openDemoApp(page, 'owner', '/bulk-edit');
  await expect(getButton(page, 'High season')).toBeVisible();
  await captureScreen(page, 'bulk-edit-empty');

  await getButton(page, /^Units:/).click();
  const sheet = page.getByRole('dialog');
  await waitForSheet(sheet);
  await sheet.getByRole('checkbox', { name: 'Doubles' }).click();
  await sheet.getByRole('checkbox', { name: 'Lake Suite' }).click();
  await captureScreen(page, 'bulk-edit-units');
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();

  await openDateRanges(page);
  for (const dayOffset of [2, 9, 16, 19]) await pickListedDate(sheet, getRelativeDate(dayOffset));
  await captureScreen(page, 'bulk-edit-dates');
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();

  await getButton(page, 'Seasons').click();
  await waitForSheet(sheet);
  await captureScreen(page, 'bulk-edit-seasons');
  await getButton(sheet, 'Close').click();

  await pickPriceMode(page, 'Raise by a percentage');
  await getInput(page, 'Raise by').fill('45');
  await page.getByRole('radio', { name: '€1', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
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
  await page.getByRole('radio', { name: 'Open', exact: true }).last().click();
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
  await pickBulkEditDates(page, getRelativeDate(0), getRelativeDate(6));
  await pickWeekdayPreset(page, 'Fri and Sat nights');
  await pickPriceMode(page, 'Lower by an amount');
  await getInput(page, 'Lower by').fill('120');
  await expect(getVisibleText(page, 'will be skipped')).toBeVisible();
  await captureScreen(page, 'bulk-edit-relative');

  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'bulk-edit-failures');

  await getButton(page, 'Edit more').click();
  await pickBulkEditDates(page, getRelativeDate(0), getRelativeDate(6));
  await turnOnChange(page, 'Minimum stay');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'bulk-edit-result');
});

test('Bulk edit of more than 366 days', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/bulk-edit');
  await pickBulkEditDates(page, getRelativeDate(0), getRelativeDate(366));
  await captureScreen(page, 'bulk-edit-too-long');
});

test('Bulk edit while loading', async ({ page, hotel }) => {
  await stallApiRequests(page, '/units');
  await openApp(page, hotel.session, '/bulk-edit');
  await expect(page.getByRole('heading', { name: 'Bulk edit' })).toBeVisible();
  await captureScreen(page, 'bulk-edit-loading');
});

test('Prices before anything is set', async ({ page, hotel }) => {
  const screens = {
    'Recent edits': 'rate-edits',
    'Gaps between': 'gaps',
    'Long-stay': 'stay-discounts',
  };
  for (const [title, name] of Object.entries(screens)) {
    await openApp(page, hotel.session, '/prices');
    await getButton(page, new RegExp(`^${title}`)).click();
    await expect(getVisibleText(page, /^No .*(yet|gaps)$/)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  }
});
