import { expect } from '@playwright/test';
import { addDays, differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';
import { toZonedTime } from 'date-fns-tz';

import { getButton } from './app';

/** Returns the ISO date that is `dayOffset` days from today at the test property. */
export function getRelativeDate(dayOffset) {
  return format(addDays(toZonedTime(new Date(), 'Europe/Ljubljana'), dayOffset), 'yyyy-MM-dd');
}

/** Converts "06-10" to that ISO date in the current year, which the app displays without a year. */
export function getDateThisYear(monthAndDay) {
  return `${getRelativeDate(0).slice(0, 4)}-${monthAndDay}`;
}

/** Pages the date picker in `sheet` to the month of `isoDate`, and taps that day. */
export async function pickDate(sheet, isoDate) {
  const date = parseISO(isoDate);
  const monthLabel = await getButton(sheet, /choose another month/).getAttribute('aria-label');
  const visibleMonth = parse(monthLabel.split(',')[0], 'MMMM yyyy', date);
  const monthOffset = differenceInCalendarMonths(date, visibleMonth);
  for (let index = 0; index < Math.abs(monthOffset); index += 1) {
    await getButton(sheet, monthOffset > 0 ? 'Next month' : 'Previous month').click();
  }
  await sheet.getByRole('checkbox', { name: format(date, 'EEEE d MMMM yyyy') }).click();
}

/** Picks and confirms a range in the open date range sheet. */
export async function pickDateRange(page, startDate, endDate) {
  const sheet = page.getByRole('dialog').filter({ has: getButton(page, 'Next month') });
  await pickDate(sheet, startDate);
  await pickDate(sheet, endDate);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}
