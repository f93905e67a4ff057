import { API_URL } from '../support/addresses';
import { getButton, getVisibleText, openApp, stallApiRequests } from '../support/app';
import { getRelativeDate } from '../support/dates';
import { openNewestReservation } from '../support/feeds';
import { expect, test } from '../support/fixtures';
import {
  chooseRowOption,
  BOOKING_EXPORT,
  chooseImportFile,
  chooseWesternExport,
  completeStep,
  matchListing,
  openRowSheet,
  openSheetChanges,
} from '../support/imports';
import { captureScreen, emulatePhone } from '../support/screenshots';

const EXPORT_WITH_PROBLEMS = [
  ...BOOKING_EXPORT,
  '4100000003,Maximiliane von Hohenberg-Schwarzenbrunn,2031-07-05,2031-07-07,ok,1,2,1234567 EUR,15,Double Room',
  '4100000004,Tom de Vries,2031-08-01,2031-08-04,ok,2,4,900 EUR,15,Double Room',
  '4100000005,Sophie Martin,2031-08-10,2031-08-12,on hold,1,2,240 USD,15,Family Room with Lake View',
];

test.beforeEach(emulatePhone);
test.beforeEach(({ page, hotel }) => openApp(page, hotel.session, '/import'));

test('Import: file', async ({ page }) => {
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'import-file');

  await chooseImportFile(page, ['Confirmation code,Gross earnings'], 'airbnb_earnings.csv');
  await expect(getVisibleText(page, 'earnings report')).toBeVisible();
  await captureScreen(page, 'import-file-error');

  await stallApiRequests(page, '/imports');
  await chooseImportFile(page, BOOKING_EXPORT);
  await captureScreen(page, 'import-reading');
});

test('Import: own sheet', async ({ page }) => {
  await chooseImportFile(page, [
    'Kdo;Soba;Prihod;Odhod;Cena;Akontacija',
    'Žiga Kovačič;Unit A;03/04/2031;05/04/2031;1.200 €;100',
  ]);
  await expect(getVisibleText(page, 'Check the columns')).toBeVisible();
  await captureScreen(page, 'import-columns');

  const sheet = await openRowSheet(page, 'Akontacija');
  await captureScreen(page, 'import-columns-sheet');
  await getButton(sheet, 'Close').click();

  await chooseRowOption(page, 'Kdo', 'Guest name');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'The day comes first' }).click();
  await captureScreen(page, 'import-questions');
});

test('Import: workbook with several sheets', async ({ page }) => {
  const sheetNames = ['2031', '2030', 'Rezervacije apartmajev ob jezeru'];
  const lines = ['Kdo;Soba;Prihod;Odhod', 'Žiga Kovačič;Unit A;13/04/2031;15/04/2031'];
  // The preview of a CSV file, with sheet names added, stands in for that of a workbook.
  const response = page.waitForResponse(`${API_URL}/imports/preview`);
  await chooseImportFile(page, lines);
  const json = { ...(await (await response).json()), sheetNames };
  await page.route(`${API_URL}/imports/preview`, (route) => route.fulfill({ json }));
  await page.goto('/import');
  await chooseImportFile(page, lines, 'reservations.xlsx');
  await expect(getButton(page, /^Sheet/)).toBeVisible();
  await captureScreen(page, 'import-workbook');

  await openRowSheet(page, 'Sheet');
  await captureScreen(page, 'import-workbook-sheets');
});

test('Import: Booking.com export', async ({ page }) => {
  await chooseImportFile(page, EXPORT_WITH_PROBLEMS, 'Check-in 2031-01-01 to 2031-12-31.csv');
  await completeStep(page, 'Help us read your file');
  await matchListing(page, 'Double Room', ['Unit A', 'Unit B']);
  await captureScreen(page, 'import-units');
  const sheet = await openRowSheet(page, 'Double Room');
  await captureScreen(page, 'import-units-sheet');
  await getButton(sheet, 'Done').click();

  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Ready to import')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await page.getByRole('radio', { name: 'All rows' }).click();
  await page.mouse.wheel(0, 700);
  await captureScreen(page, 'import-preview-rows');

  await getButton(page, 'Import 4 reservations').click();
  await expect(getVisibleText(page, '4 reservations imported')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('Import: encoding and statuses', async ({ page }) => {
  await chooseWesternExport(page);
  await page.getByRole('radio', { name: 'Hélène' }).click();
  await captureScreen(page, 'import-encoding');

  await getButton(page, 'Continue').click();
  await chooseRowOption(page, 'Dropped', 'Cancelled');
  await captureScreen(page, 'import-statuses');
  await openRowSheet(page, 'Deposit received');
  await captureScreen(page, 'import-statuses-sheet');
});

test('Import: corrected sheet', async ({ page }) => {
  await openSheetChanges(page);
  await getButton(page, 'Update all').click();
  await captureScreen(page, 'import-changes');

  await page.getByRole('radio', { name: 'Add new' }).click();
  await captureScreen(page, 'import-changes-decided');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Ready to import')).toBeVisible();
  await captureScreen(page, 'import-preview-updates');
});

test('Import: progress', async ({ page }) => {
  await chooseImportFile(page, BOOKING_EXPORT);
  await matchListing(page, 'Double Room', ['Unit A', 'Unit B']);
  await getButton(page, 'Continue').click();
  await page.route(`${API_URL}/imports`, () => {});
  await page.route(`${API_URL}/imports/progress*`, async (route) =>
    route.fulfill({ json: { savedCount: 1, totalCount: 2 } }),
  );

  await getButton(page, 'Import 2 reservations').click();
  await expect(getVisibleText(page, '1 of 2 saved')).toBeVisible();
  await captureScreen(page, 'import-progress');
});

test('Import of a past stay from the first steps', async ({ page, hotel }) => {
  const [header] = BOOKING_EXPORT;
  const dates = [getRelativeDate(-10), getRelativeDate(-7)].join(',');
  await page.goto('/');
  await getButton(page, /^Bring your reservations/).click();
  await chooseImportFile(page, [
    header,
    `4100000001,Lena Hoffmann,${dates},ok,1,2,420 EUR,15,Double Room`,
  ]);
  await matchListing(page, 'Double Room', ['Unit A']);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 reservation').click();
  await expect(getButton(page, 'See calendar')).toBeVisible();

  await page.goto('/');
  await getVisibleText(page, 'First steps · 1 of 4').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-first-steps');

  await openNewestReservation(page, hotel);
  await expect(getVisibleText(page, 'Imported without its payments')).toBeVisible();
  await getButton(page, /^History/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-past-stay');
});
