// The owner's steps of the week. After Property setup, each starts and ends on a tab's screen.
import { format, parseISO, subMonths } from 'date-fns';
import { readFile } from 'node:fs/promises';

import { generateEmail, PASSWORD } from '../../support/api';
import { getButton, getInput, getVisibleText, openTab, selectOption } from '../../support/app';
import { pickBulkEditDates, pickPriceMode } from '../../support/bulkEdit';
import { getDateThisYear, getRelativeDate } from '../../support/dates';
import { expect } from '../../support/fixtures';
import { submitSignUpForm } from '../../support/forms';
import { chooseImportFile } from '../../support/imports';
import { submitRegistrationForm } from '../../support/registration';

// Last month, back to the same month a year earlier.
const IMPORTED_MONTH_COUNT = 13;

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${name}`)).click();
}

function buildImportRow(monthsAgo) {
  const month = format(subMonths(parseISO(getRelativeDate(0)), monthsAgo), 'yyyy-MM');
  return `Claire Dubois;Room 2;${month}-10;${month}-14;320;FR`;
}

export async function signUp(page) {
  await page.goto('/');
  await submitSignUpForm(page, { name: 'Maja Zupan', email: generateEmail(), password: PASSWORD });
}

/** Creates Room 1 to Room 10 for two guests, and Apartment 1 and 2 for five. */
export async function setUpProperty(page) {
  await getInput(page, 'Property name').fill('Vila Planinka');
  await selectOption(page, 'Country', 'Slovenia');
  await getButton(page, 'Next: units').click();

  // An added unit copies the previous one and increments the number in its name.
  await getInput(page, 'Unit name').fill('Room 1');
  await getInput(page, 'Price per night').fill('80');
  for (let unitCount = 1; unitCount < 11; unitCount += 1) {
    await getButton(page, 'Add another unit').click();
  }
  await getInput(page, 'Unit name').last().fill('Apartment 1');
  await getInput(page, 'Price per night').last().fill('150');
  for (let maxGuests = 2; maxGuests < 5; maxGuests += 1) {
    await getButton(page, 'Maximum guests: more').last().click();
  }
  await getButton(page, 'Add another unit').click();
  await getButton(page, 'Save property').click();

  await expect(getVisibleText(page, '0 of 12 units occupied')).toBeVisible();
}

export async function importPastStays(page) {
  const rows = Array.from({ length: IMPORTED_MONTH_COUNT }, (_, index) =>
    buildImportRow(index + 1),
  );
  await openSetting(page, 'Import reservations');
  await chooseImportFile(page, ['Guest;Room;Arrival;Departure;Total price;Country', ...rows]);
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Match rooms to your units')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 13 reservations').click();

  await expect(getVisibleText(page, '13 reservations imported')).toBeVisible();
  await getButton(page, 'See calendar').click();
}

export async function connectCalendar(page, feedUrl) {
  await openSetting(page, 'Channels');
  await getButton(page, 'Connect a calendar').click();
  await page.getByRole('radio', { name: 'Airbnb' }).click();
  await selectOption(page, 'Unit', 'Room 10');
  await getInput(page, 'Calendar address').fill(feedUrl);
  await getButton(page, 'Connect').click();

  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

export async function setSummerPrices(page) {
  await openTab(page, 'Calendar');
  await getButton(page, 'Bulk edit').click();
  await pickBulkEditDates(page, getDateThisYear('07-01'), getDateThisYear('08-31'));
  await pickPriceMode(page, 'Raise by a percentage');
  await getInput(page, 'Raise by').fill('25');
  await getButton(page, 'Apply').click();

  await expect(getVisibleText(page, '744 unit-days updated')).toBeVisible();
  await getButton(page, 'Done').click();
}

export async function enableRegistration(page) {
  await openSetting(page, 'Guest registration');
  await getButton(page, 'Set up registration').click();
  await submitRegistrationForm(page);

  await expect(getVisibleText(page, /^Valid until/)).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function inviteMember(page, email) {
  await openSetting(page, 'Team');
  await getButton(page, 'Invite someone').click();
  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, new RegExp(email))).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function syncCalendar(page) {
  await openSetting(page, 'Channels');
  await getButton(page, /^Room 10/).click();
  await getButton(page, 'Sync now').click();

  await expect(getVisibleText(page, 'Calendar synced')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

export async function closeMonth(page) {
  await openTab(page, 'Statistics');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(getButton(page, 'Revenue, €320, Same as last year')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  await getButton(page.getByRole('dialog'), /^Reservations/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Claire Dubois');

  await openSetting(page, 'Guest registration');
  await getButton(page, /^Monthly report/).click();
  await getButton(page, 'Review and send').click();
  await expect(getInput(page, 'Units sold')).toHaveValue('4');
  await getButton(page, 'Send to eTurizem').click();
  await expect(getVisibleText(page, /^Sent \d/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

export async function removeMember(page, memberPage) {
  await openSetting(page, 'Team');
  await getButton(page, /Ana Horvat/).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, 'It’s just you so far')).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'Property setup' })).toBeVisible();
}
