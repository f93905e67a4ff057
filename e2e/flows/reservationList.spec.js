import { getButton, getVisibleText, openApp, openTab } from '../support/app';
import { getDateThisYear, pickDateRange } from '../support/dates';
import { expect, test } from '../support/fixtures';

const STAYS = [
  ['Ana Novak', '04-30', '05-01'],
  ['Žiga Kovačič', '05-01', '05-03'],
  ['Marco Bianchi', '05-31', '06-01'],
  ['Claire Dubois', '06-01', '06-03'],
];

function getCards(page) {
  return getButton(page, /, Confirmed, Unit A, /);
}

async function filterByMay(page) {
  await getButton(page, 'Filters').click();
  await getButton(page, /^Dates/).click();
  await pickDateRange(page, getDateThisYear('05-01'), getDateThisYear('05-31'));
  await getButton(page, /^Show/).click();
}

test.beforeEach(async ({ page, hotel }) => {
  for (const [mainGuestName, arrivalDay, departureDay] of STAYS) {
    await hotel.createReservation({
      mainGuestName,
      arrival: getDateThisYear(arrivalDay),
      departure: getDateThisYear(departureDay),
    });
  }
  await openApp(page, hotel.session, '/reservations');
  await page.getByRole('radio', { name: 'All' }).click();
});

test('acceptance check 12: Date filter', async ({ page }) => {
  await filterByMay(page);

  await expect(getCards(page)).toHaveCount(2);
  await expect(getButton(page, /^Žiga Kovačič/)).toBeVisible();
  await expect(getButton(page, /^Marco Bianchi/)).toBeVisible();
});

test('a filter is set in the Filters sheet', async ({ page }) => {
  await getButton(page, 'Filters').click();
  await getButton(page.getByRole('dialog', { name: 'Filters' }), /Unit/).click();
  await page.getByRole('checkbox', { name: 'Unit B' }).click();
  for (const name of ['Unit', 'Filters']) {
    await getButton(page.getByRole('dialog', { name }), 'Show 0 reservations').click();
  }

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, 'Nothing matches these filters')).toBeVisible();
});

test("the Calendar's search button focuses the search field", async ({ page }) => {
  await openTab(page, 'Calendar');
  await getButton(page, 'Search').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a long press opens the actions of a reservation', async ({ page }) => {
  await getButton(page, /^Ana Novak/).click({ delay: 900 });

  await expect(getButton(page.getByRole('dialog'), /Edit/)).toBeVisible();
});
