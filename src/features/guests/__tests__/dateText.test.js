import { i18n } from '../../../i18n';
import {
  formatDateText,
  getDatePlaceholder,
  insertDateSeparators,
  parseDateText,
} from '../dateText';

describe.each([
  ['en-GB', 'dd/mm/yyyy', '04031988', '04/03/1988'],
  ['en-US', 'mm/dd/yyyy', '03041988', '03/04/1988'],
  ['en-SE', 'yyyy-mm-dd', '19880304', '1988-03-04'],
  ['en-CH', 'dd.mm.yyyy', '04031988', '04.03.1988'],
])('in %s', (locale, placeholder, digits, text) => {
  beforeEach(() => i18n.changeLanguage(locale));

  test('the placeholder shows the order', () => {
    expect(getDatePlaceholder()).toBe(placeholder);
  });

  test('typed digits are read in that order', () => {
    expect(parseDateText(insertDateSeparators(digits))).toBe('1988-03-04');
  });

  test('a stored date is displayed in that order', () => {
    expect(formatDateText('1988-03-04')).toBe(text);
  });
});

test.each([
  ['14', '14'],
  ['140', '14/0'],
  ['14/', '14/'],
  ['14/031', '14/03/1'],
  ['14//1988', '14//1988'],
  ['/03/1988', '/03/1988'],
  ['4. 3. 1988', '4/3/1988'],
  ['14/03/19889', '14/03/1988'],
])('typing "%s" displays "%s"', (typedText, expectedText) => {
  expect(insertDateSeparators(typedText)).toBe(expectedText);
});

test.each(['', '14/03', '14/03/88', '14//1988', '29/02/1989', '14/13/1988'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDateText(text)).toBeNull();
  },
);
