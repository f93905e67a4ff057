import { getButton, getInput, getVisibleText, openApp } from '../support/app';
import {
  createCheckedInStay,
  createStayWithGuest,
  getListTile,
  getSection,
} from '../support/dashboard';
import { getRelativeDate, pickDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

test('Check in on a row advances the progress of the arrivals', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [0, 2]);
  await openApp(page, hotel.session);

  await getButton(page, 'Check in Lena Hoffmann').click();

  await expect(getSection(page, 'Arrivals')).toContainText('1 of 1 arrived');
});

test('Check out on a row advances the progress of the departures', async ({ page, hotel }) => {
  await createCheckedInStay(hotel, [-2, 0], { totalPrice: '0' });
  await openApp(page, hotel.session);

  await getListTile(page, 'Departures').click();
  await getButton(page, 'Check out Lena Hoffmann').click();
  await getButton(page.getByRole('dialog'), 'Check out').click();

  await expect(getSection(page, 'Departures')).toContainText('1 of 1 departed');
});

test('the lists follow the picked date', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [10, 12]);
  await openApp(page, hotel.session);

  await getButton(page, /choose another date/).click();
  await pickDate(page.getByRole('dialog'), getRelativeDate(12));
  await getListTile(page, 'Departures').click();

  await expect(getSection(page, 'Departures')).toContainText('Lena Hoffmann');
});

test('balances due today lead to their stays and amounts', async ({ page, hotel }) => {
  await createCheckedInStay(hotel, [-2, 0]);
  await createCheckedInStay(hotel, [-1, 0], { unitId: hotel.units[1].id });
  await openApp(page, hotel.session);

  await getButton(page, '2 balances to collect €350.00').click();

  await expect(getButton(page, /Unit B.*€150\.00/)).toBeVisible();
});

test('a tap on a free unit books it for tonight', async ({ page, hotel }) => {
  await openApp(page, hotel.session);

  await getButton(page, 'Book Unit B').click();
  await getInput(page, 'Name').fill('Ana Novak');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Ana Novak, Unit B, 15:00 1 night/)).toBeVisible();
  await expect(getButton(page, 'Book Unit B')).toBeHidden();
});

test('the first steps stay after a reservation until they are hidden', async ({ page, hotel }) => {
  await createStayWithGuest(hotel, [0, 2]);
  await openApp(page, hotel.session);
  await expect(getVisibleText(page, 'First steps · 1 of 4')).toBeVisible();

  await getButton(page, 'Hide').click();

  await expect(getVisibleText(page, /^First steps/)).toBeHidden();
});
