import {
  clickAndDropResponse,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  waitForSheet,
} from '../../support/app';
import { getCell } from '../../support/calendar';
import { getRelativeDate } from '../../support/dates';
import { expect, test } from '../../support/fixtures';
import { setUpRegistration } from '../../support/registration';

async function openUnit(page, hotel) {
  await openApp(page, hotel.session, '/settings');
  await getButton(page, /^Units/).click();
  await getButton(page, /^Unit A/).click();
}

test('a changed retry of a unit saves the later price', async ({ page, hotel }) => {
  await openUnit(page, hotel);
  await getInput(page, 'Price per night').fill('120');
  await clickAndDropResponse(getButton(page, 'Save'), `/units/${hotel.units[0].id}`);

  await getInput(page, 'Price per night').fill('130');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Unit A/)).toContainText('€130.00');
});

test('a unit is reactivated again after it was deactivated again', async ({ page, hotel }) => {
  const path = `/units/${hotel.units[0].id}`;
  await hotel.sendRequest('POST', `${path}/deactivate`, { fromDate: getRelativeDate(0) });
  await openUnit(page, hotel);
  await clickAndDropResponse(getButton(page, 'Reactivate unit'), `${path}/reactivate`);
  await getButton(page, 'Deactivate unit').click();
  await getButton(page, 'Deactivate').click();

  await getButton(page, 'Reactivate unit').click();

  await expect(getButton(page, 'Deactivate unit')).toBeVisible();
});

test('a night’s price that is restored before the retry is saved', async ({ page, hotel }) => {
  await openApp(page, hotel.session, '/calendar');
  const cell = getCell(page, 'Unit A', getRelativeDate(1));
  await cell.click();
  await waitForSheet(page.getByRole('dialog', { name: 'Unit A' }));
  await getInput(page, 'Price per night').fill('80');
  await clickAndDropResponse(getButton(page, 'Save'), '/bulk-edit');
  await expect(page.getByLabel(/^Unit A, .*€80\.00/)).toBeAttached();

  await getInput(page, 'Price per night').fill('100');
  await getButton(page, 'Save').click();

  await expect(cell).toHaveAccessibleName(/€100\.00$/);
});

test('a switch shows its saved value, and can be switched back', async ({ page, hotel }) => {
  await setUpRegistration(hotel);
  await openApp(page, hotel.session, '/registration');
  const reportingSwitch = page.getByRole('switch', { name: 'Report to eTurizem' });
  await clickAndDropResponse(reportingSwitch, '/registration/settings');
  await expect(getVisibleText(page, 'Nothing is sent while this is off')).toBeVisible();

  await reportingSwitch.click();

  await expect(page.getByRole('switch', { name: 'Register at check-in' })).toBeVisible();
});
