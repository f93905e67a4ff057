import { i18n } from '..';
import { getCountryName } from '../../utils/countries';
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/numberFormats';

beforeEach(() => i18n.changeLanguage('sl-SI'));

test.each([
  [0, '0 gostov'],
  [1, '1 gost'],
  [2, '2 gosta'],
  [3, '3 gostje'],
  [5, '5 gostov'],
  [101, '101 gost'],
])('the count %d takes the plural form "%s"', (count, expected) => {
  expect(i18n.t('common.guestCount', { count })).toBe(expected);
});

test('a date has Slovenian day and month names', () => {
  expect(formatDate('2027-06-10', 'full')).toBe('četrtek, 10. junij 2027');
});

test('a date range names its month once', () => {
  expect(formatDateRange('2027-06-10', '2027-06-14')).toBe('10. – 14.\u00a06.');
});

test('an amount has a decimal comma and a trailing currency symbol', () => {
  expect(formatMoney('12345.60', 'EUR')).toBe('12.345,60\u00a0€');
});

test('a country has its Slovenian name', () => {
  expect(getCountryName('DE')).toBe('Nemčija');
});
