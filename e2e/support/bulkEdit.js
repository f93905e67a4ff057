import { getButton } from './app';
import { pickDateRange } from './dates';

export function turnOnChange(page, fieldLabel) {
  return page.getByRole('switch', { name: `Change: ${fieldLabel}` }).click();
}

export async function pickBulkEditDates(page, from, to) {
  await getButton(page, /^Dates:/).click();
  await pickDateRange(page, from, to);
}

export async function pickWeekdayPreset(page, presetLabel) {
  await getButton(page, /^Days of the week:/).click();
  await page.getByRole('radio', { name: presetLabel }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
