import { expect } from '@playwright/test';
import { Buffer } from 'node:buffer';

import { getButton, getVisibleText, waitForSheet } from './app';

export const BOOKING_EXPORT = [
  'Book number,Guest name(s),Check-in,Check-out,Status,Rooms,Adults,Price,Commission %,Unit type',
  '4100000001,Lena Hoffmann,2031-07-03,2031-07-06,ok,1,2,426.6314 EUR,15,Double Room',
  '4100000002,Marco Rossi,2031-07-04,2031-07-08,ok,1,2,560 EUR,15,Double Room',
];

const FIRST_SHEET = [
  'Guest,Room,Arrival,Departure,Price,Status',
  'Ana Novak,Unit A,2031-07-03,2031-07-05,2400,Booked',
  'Marco Rossi,Unit A,2031-07-10,2031-07-12,180,Booked',
  'Lena Hoffmann,Unit B,2031-07-20,2031-07-22,300,Booked',
];
const CORRECTED_SHEET = [
  'Guest,Room,Arrival,Departure,Price,Status',
  'Ana Novak,Unit A,2031-07-03,2031-07-05,240,Booked',
  'Marco Rossi,Unit A,2031-07-14,2031-07-16,180,Booked',
  'Lena Hoffmann,Unit B,2031-07-20,2031-07-22,300,Cancelled',
];
const WESTERN_EXPORT = [
  BOOKING_EXPORT[0],
  '4100000001,Hélène Roux,2031-07-03,2031-07-06,Dropped,1,2,420 EUR,15,Unit A',
  '4100000002,Marco Rossi,2031-07-04,2031-07-08,Deposit received,1,2,560 EUR,15,Unit B',
];

export async function chooseImportFile(page, lines, name = 'reservations.csv', encoding = 'utf8') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'), encoding) };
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

export async function chooseRowOption(page, header, fieldName) {
  const sheet = await openRowSheet(page, header);
  await sheet.getByRole('radio', { name: fieldName }).click();
  await expect(sheet).toBeHidden();
}

export function chooseWesternExport(page) {
  return chooseImportFile(page, WESTERN_EXPORT, 'reservations.csv', 'latin1');
}

export async function completeStep(page, title) {
  await expect(getVisibleText(page, title)).toBeVisible();
  await getButton(page, 'Continue').click();
}

async function previewSheet(page, lines) {
  await chooseImportFile(page, lines);
  await completeStep(page, 'Check the columns');
  await completeStep(page, 'Match rooms to your units');
}

/** Imports a sheet, and opens the changes of a corrected price, new dates and a cancellation. */
export async function openSheetChanges(page) {
  await previewSheet(page, FIRST_SHEET);
  await getButton(page, 'Import 3 reservations').click();
  await getButton(page, 'Import more').click();
  await previewSheet(page, CORRECTED_SHEET);
  await expect(getVisibleText(page, 'Check what has changed')).toBeVisible();
}
