import { getVisibleText, openApp, openTab } from '../support/app';
import { getCell, getDayHeading } from '../support/calendar';
import { expect, test } from '../support/fixtures';

// At each instant, the clocks change that day in Ljubljana, and the phone has another date.
const CASES = [
  {
    timezoneId: 'America/Los_Angeles',
    now: '2027-03-27T23:30:00Z',
    today: '2027-03-28',
    tomorrow: '2027-03-29',
  },
  {
    timezoneId: 'Pacific/Auckland',
    now: '2027-10-31T22:30:00Z',
    today: '2027-10-31',
    tomorrow: '2027-11-01',
  },
];

for (const { timezoneId, now, today, tomorrow } of CASES) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('Dashboard and Calendar agree on the property’s today', async ({ page, hotel }) => {
      await hotel.createReservation({ arrival: today, departure: tomorrow });
      await page.clock.setSystemTime(now);
      await openApp(page, hotel.session);
      await expect(getVisibleText(page, '1 of 2 units occupied')).toBeVisible();

      await openTab(page, 'Calendar');

      await expect(getDayHeading(page, today)).toHaveAccessibleName(
        /, 50% occupied, 1 free, today$/,
      );
      await expect(getDayHeading(page, tomorrow)).toHaveAccessibleName(/, 0% occupied, 2 free$/);
      await expect(getCell(page, 'Unit A', today)).toBeHidden();
      await expect(getCell(page, 'Unit A', tomorrow)).toBeVisible();
    });
  });
}
