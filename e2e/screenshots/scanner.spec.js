import { failApiRequests, getButton, stallApiRequests } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openScanner, photographTestDocument } from '../support/scanner';
import { captureScreen, emulatePhone } from '../support/screenshots';

test.beforeEach(emulatePhone);

test('Scanner camera', async ({ page, hotel }) => {
  await openScanner(page, hotel);
  await captureScreen(page, 'scanner');

  await page.getByRole('radio', { name: 'Barcode' }).click();
  await captureScreen(page, 'scanner-barcode');

  await page.getByRole('radio', { name: 'Passport or ID card' }).click();
  await photographTestDocument(page, 'Blurred photo');
  await expect(page.getByText('Couldn’t read the document')).toBeVisible();
  await captureScreen(page, 'scanner-unreadable');

  await stallApiRequests(page, '/document-scans');
  await photographTestDocument(page, 'Passport photo');
  await captureScreen(page, 'scanner-reading');
});

test('Scanner offline', async ({ page, hotel }) => {
  await openScanner(page, hotel);
  await failApiRequests(page, '/document-scans');
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Scanning needs a connection')).toBeVisible();
  await captureScreen(page, 'scanner-offline');
});

test('Scanned guest and the kept copy', async ({ page, hotel }) => {
  await openScanner(page, hotel);
  await photographTestDocument(page, 'ID card photo');
  await expect(page.getByText('Not in the scan')).toBeVisible();
  await captureScreen(page, 'scanner-result');

  await getButton(page, 'Scan again').click();
  await photographTestDocument(page, 'Expired passport photo');
  await expect(page.getByText('This document has expired')).toBeVisible();
  await captureScreen(page, 'scanner-expired');

  await page.getByRole('switch').click();
  await captureScreen(page, 'scanner-consent');

  await getButton(page, 'Save').click();
  await getButton(page, /Felix Gruber/).click();
  await getButton(page, /Copy of the document/).click();
  await captureScreen(page, 'scanner-copy');
});

test('Scanner with manual entry', async ({ page, hotel }) => {
  await openScanner(page, hotel);
  await getButton(page, 'Enter details manually').click();
  await captureScreen(page, 'scanner-manual');

  await page.evaluate(() => localStorage.setItem('dev.camera', 'denied'));
  await getButton(page, /^Scan document/).click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'scanner-denied');
});
