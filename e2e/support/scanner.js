import { getButton } from './app';
import { bookStay, openDetail, openSheet } from './reservationDetail';

/** Books a stay that arrives today, and opens its scanner. */
export async function openScanner(page, hotel, fields) {
  await openDetail(page, hotel, await bookStay(hotel, 0, fields));
  await getButton(page, 'Scan ID').click();
}

/** Holds one of `dev/standIns/testDocuments.js` in front of the camera. */
export async function showTestDocument(page, label) {
  const sheet = await openSheet(page, 'Samples', 'Test documents');
  await sheet.getByRole('radio', { name: label, exact: true }).click();
  await sheet.waitFor({ state: 'hidden' });
}

export async function photographTestDocument(page, label) {
  await showTestDocument(page, label);
  await getButton(page, 'Take photo').click();
}
