import {
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  readOfflineCache,
  stallApiRequests,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { addGuest } from '../support/guests';
import { bookStay, openDetail } from '../support/reservationDetail';
import { openScanner, photographTestDocument, showTestDocument } from '../support/scanner';

async function openKeptCopy(page, hotel) {
  await openScanner(page, hotel);
  await photographTestDocument(page, 'Passport photo');
  await page.getByRole('switch', { name: 'Keep a copy (the guest agreed)' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /Anna Maria Gruber/).click();
  await getButton(page, /Copy of the document/).click();
  await expect(page.getByAltText('Photo of the guest’s document')).toBeAttached();
}

test('acceptance check 7: Scanned guest', async ({ page, hotel }) => {
  await openScanner(page, hotel);

  await showTestDocument(page, 'US licence barcode');
  await getButton(page, 'Save').click();
  await getButton(page, 'Check in').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  await getButton(page, /Michael Carter/).click();
  await expect(getInput(page, 'Date of birth')).toHaveValue('06/06/1986');
  await expect(getInput(page, 'Document number')).toHaveValue('T64235789');
});

test('acceptance check 7: Scanned guest, from an MRZ photo', async ({ page, hotel }) => {
  await openScanner(page, hotel);

  await photographTestDocument(page, 'Passport photo');
  await getButton(page, 'Save').click();
  await getButton(page, 'Check in').click();

  await expect(getButton(page, 'Check out')).toBeVisible();
  await getButton(page, /Anna Maria Gruber/).click();
  await expect(getInput(page, 'Date of birth')).toHaveValue('14/03/1988');
  await expect(getInput(page, 'Document number')).toHaveValue('U4821730');
});

test('a check-in scans one guest after another', async ({ page, hotel }) => {
  await openDetail(page, hotel, await bookStay(hotel, 0));
  await getButton(page, 'Check in').click();
  await getButton(page, /^Scan document/).click();

  await photographTestDocument(page, 'Passport photo');
  await getButton(page, 'Save and scan next guest').click();
  await expect(page.getByText('Guest 2 of 2')).toBeVisible();
  await showTestDocument(page, 'QR code with MRZ text');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Giulia Rossi/)).toBeVisible();
  await expect(getButton(page, 'Check out')).toBeVisible();
});

test('a kept copy stays out of the offline cache', async ({ page, hotel }) => {
  await openKeptCopy(page, hotel);

  await expect.poll(() => readOfflineCache(page)).toContain('Gruber');
  expect(await readOfflineCache(page)).not.toContain('data:image');
});

test('a kept copy can be deleted', async ({ page, hotel }) => {
  await openKeptCopy(page, hotel);

  await getButton(page, 'Delete copy').click();
  await getButton(page, 'Delete').click();

  await expect(getInput(page, 'Document number')).toBeVisible();
  await expect(getVisibleText(page, 'Copy of the document')).toBeHidden();
});

test('the deletion of a copy can be retried after a lost response', async ({ page, hotel }) => {
  await openKeptCopy(page, hotel);
  await getButton(page, 'Delete copy').click();
  await clickAndDropResponse(getButton(page, 'Delete'), '/document-copies/*');

  await getButton(page, 'Delete copy').click();
  await getButton(page, 'Delete').click();

  await expect(getInput(page, 'Document number')).toBeVisible();
});

test('a barcode that is scanned offline is saved after reconnecting', async ({ page, hotel }) => {
  await openScanner(page, hotel);
  await getButton(page, 'Take photo').waitFor();
  await page.context().setOffline(true);

  await showTestDocument(page, 'US licence barcode');
  await page.context().setOffline(false);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Michael Carter/)).toBeVisible();
});

test('a second guest is scanned for a stay from the offline cache', async ({ page, hotel }) => {
  const reservation = await bookStay(hotel, 0);
  await addGuest(hotel, reservation);
  await openDetail(page, hotel, reservation);
  await expect.poll(() => readOfflineCache(page)).toContain('"firstName":"Lena"');
  await stallApiRequests(page, '/');
  await page.reload();

  await getButton(page, 'Scan ID').click();
  await showTestDocument(page, 'US licence barcode');

  await expect(getInput(page, 'Last name')).toHaveValue('Carter');
});
