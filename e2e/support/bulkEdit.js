import { expect } from '@playwright/test';
import { format, parse, parseISO } from 'date-fns';

import { getButton, waitForSheet } from './app';

/** Expands the restrictions if necessary, and switches the one with `fieldLabel` on. */
export async function turnOnChange(page, fieldLabel) {
  const header = page.getByRole('button', { name: /^Restrictions/, expanded: false });
  if (await header.isVisible()) await header.click();
  await page.getByRole('switch', { name: `Change: ${fieldLabel}` }).click();
}

async function pickOption(page, buttonName, optionName) {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export function pickPriceMode(page, optionName) {
  return pickOption(page, /^How the price changes:/, optionName);
}

export function pickWeekdayPreset(page, presetLabel) {
  return pickOption(page, /^Days of the week:/, presetLabel);
}

/** Scrolls the month list in `sheet`, which mounts only the months in view, and taps `isoDate`. */
export async function pickListedDate(sheet, isoDate) {
  const date = parseISO(isoDate);
  const day = sheet.getByRole('checkbox', { name: format(date, 'EEEE d MMMM yyyy') });
  const monthTitle = sheet.getByRole('heading', { name: /\d{4}$/ }).last();
  const firstMonthTitle = sheet.getByRole('heading', { name: /\d{4}$/ }).first();
  // The list always keeps its first month mounted.
  while (date < parse(await firstMonthTitle.textContent(), 'MMMM yyyy', date)) {
    await getButton(sheet, 'Earlier months').click();
  }
  await expect(async () => {
    if ((await day.count()) === 0) {
      const isLater = date > parse(await monthTitle.textContent(), 'MMMM yyyy', date);
      await sheet.hover();
      await sheet.page().mouse.wheel(0, isLater ? 700 : -700);
    }
    await expect(day).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await day.click();
}

export async function openDateRanges(page) {
  await getButton(page, 'Add dates').click();
  const sheet = page.getByRole('dialog', { name: 'Dates' });
  await waitForSheet(sheet);
  return sheet;
}

/** `dates` are the first and the last day of each range in turn. */
export async function pickBulkEditDates(page, ...dates) {
  const sheet = await openDateRanges(page);
  for (const date of dates) await pickListedDate(sheet, date);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

/** Applies `changes` to every unit of `hotel` through the API. */
export function editRates(hotel, from, to, changes) {
  const unitIds = hotel.units.map((unit) => unit.id);
  const propertyId = hotel.property.id;
  return hotel.sendRequest('POST', '/bulk-edit', { propertyId, unitIds, from, to, changes });
}
