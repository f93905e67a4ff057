import { expect } from '@playwright/test';
import { Buffer } from 'node:buffer';

import { getButton, waitForSheet } from './app';

export const BOOKING_EXPORT = [
  'Book number,Guest name(s),Check-in,Check-out,Status,Rooms,Adults,Price,Commission %,Unit type',
  '4100000001,Lena Hoffmann,2031-07-03,2031-07-06,ok,1,2,426.6314 EUR,15,Double Room',
  '4100000002,Marco Rossi,2031-07-04,2031-07-08,ok,1,2,560 EUR,15,Double Room',
];

export async function chooseImportFile(page, lines, name = 'reservations.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await (await fileChooser).setFiles(file);
}

export async function openRowSheet(page, name) {
  await getButton(page, new RegExp(`^${name}`)).click();
  const sheet = page.getByRole('dialog', { name });
  await waitForSheet(sheet);
  return sheet;
}

export async function matchListing(page, listingName, unitNames) {
  const sheet = await openRowSheet(page, listingName);
  for (const name of unitNames) await sheet.getByRole('checkbox', { name }).click();
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

export async function assignColumn(page, header, fieldName) {
  const sheet = await openRowSheet(page, header);
  await sheet.getByRole('radio', { name: fieldName }).click();
  await expect(sheet).toBeHidden();
}
