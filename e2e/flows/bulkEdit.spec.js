import { isWeekend, parseISO } from 'date-fns';

import { addStaffMember } from '../support/api';
import {
  acknowledgeFirstResult,
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support/app';
import {
  pickBulkEditDates,
  pickPriceMode,
  pickWeekdayPreset,
  turnOnChange,
} from '../support/bulkEdit';
import { getCell } from '../support/calendar';
import { getDateThisYear, getRelativeDate } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { fillNewReservation } from '../support/forms';

const JULY_DATES = [1, 2, 3, 4, 5, 6, 7].map((day) => getDateThisYear(`07-0${day}`));

test.beforeEach(async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');
  await getButton(page, 'Bulk edit').click();
});

test('acceptance check 4: Bulk edit', async ({ page }) => {
  await pickBulkEditDates(page, JULY_DATES[0], JULY_DATES[6]);
  await pickWeekdayPreset(page, 'Weekends');
  await getInput(page, 'Price per night').fill('80');
  await expect(getVisibleText(page, /^4 unit-days$/)).toBeVisible();

  await getButton(page, 'Apply').click();
  await getButton(page, 'Done').click();

  for (const date of JULY_DATES.filter((isoDate) => isWeekend(parseISO(isoDate)))) {
    await expect(getCell(page, 'Unit A', date)).toHaveAccessibleName(/€80\.00/);
    await expect(getCell(page, 'Unit B', date)).toHaveAccessibleName(/€80\.00/);
  }
  await expect(getButton(page, /€80\.00/)).toHaveCount(4);
});

test('acceptance check 5: Minimum stay', async ({ page, hotel }) => {
  async function saveTwoNightStay(session) {
    await openApp(page, session);
    await fillNewReservation(page, {
      arrival: JULY_DATES[0],
      departure: JULY_DATES[2],
      unitName: 'Unit A',
      guestName: 'Marco Bianchi',
    });
    await getButton(page, 'Save').click();
  }

  await pickBulkEditDates(page, JULY_DATES[0]);
  await turnOnChange(page, 'Minimum stay');
  await getButton(page, 'Minimum stay: more').click();
  await getButton(page, 'Apply').click();
  await expect(getVisibleText(page, '2 unit-days updated')).toBeVisible();

  await saveTwoNightStay(await addStaffMember(hotel));
  await expect(page.getByRole('alert')).toContainText('minimum stay from 1 Jul is 3 nights');
  await expect(getButton(page, 'Save anyway')).toBeHidden();

  await saveTwoNightStay(hotel.session);
  await getButton(page, 'Save anyway').click();
  await expect(page.getByRole('heading', { name: 'Marco Bianchi' })).toBeVisible();
});

test('a retry after a lost response raises the price once', async ({ page }) => {
  await pickBulkEditDates(page, getRelativeDate(1));
  await pickPriceMode(page, 'Raise by a percentage');
  await getInput(page, 'Raise by').fill('10');
  await clickAndDropResponse(getButton(page, 'Apply'), '/bulk-edit');

  await getButton(page, 'Apply').click();
  await getButton(page, 'Done').click();

  await expect(getCell(page, 'Unit A', getRelativeDate(1))).toHaveAccessibleName(/€110\.00/);
});

test('a changed retry after a lost response does not raise the price again', async ({ page }) => {
  await pickBulkEditDates(page, getRelativeDate(1));
  await pickPriceMode(page, 'Raise by a percentage');
  await getInput(page, 'Raise by').fill('10');
  await clickAndDropResponse(getButton(page, 'Apply'), '/bulk-edit');

  await getInput(page, 'Raise by').fill('15');
  await getButton(page, 'Apply').click();
  await acknowledgeFirstResult(page);
  await getButton(page, 'Done').click();

  await expect(getCell(page, 'Unit A', getRelativeDate(1))).toHaveAccessibleName(/€110\.00/);
});
