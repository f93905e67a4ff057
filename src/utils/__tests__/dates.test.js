import { i18n } from '../../i18n';
import { formatDateRange } from '../dateFormats';
import { countDaysBetween, getDateInTimeZone, getDateTimeInTimeZone } from '../dates';

test.each([
  ['Europe/Ljubljana', '2027-06-11'],
  ['America/New_York', '2027-06-10'],
])('the date in %s at 22:30 UTC is %s', (timeZone, expected) => {
  expect(getDateInTimeZone(new Date('2027-06-10T22:30:00Z'), timeZone)).toBe(expected);
});

test('an unknown time zone falls back to that of the phone', () => {
  const instant = new Date(2027, 5, 10, 22, 30).toISOString();

  expect(getDateTimeInTimeZone(instant, 'Europe/Unknown')).toBe('2027-06-10T22:30');
});

test('countDaysBetween counts a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test.each([
  ['2027-06-10', '2027-06-14', '10 – 14 Jun'],
  ['2027-06-28', '2027-07-02', '28 Jun – 2 Jul'],
  ['2026-06-10', '2026-06-14', '10 – 14 Jun 2026'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
  ['2027-06-10', '2027-06-10', '10 Jun'],
])('formatDateRange formats %s to %s as %p', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('formatDateRange puts the month first in the United States', async () => {
  await i18n.changeLanguage('en-US');

  expect(formatDateRange('2027-06-10', '2027-06-14')).toBe('Jun 10 – 14');
});
