import { parseAmountText } from '../amounts';

test.each([
  ['80', '80'],
  ['80,50', '80.50'],
  ['80.5', '80.5'],
  ['80,', '80'],
  ['1 250,00', '1250.00'],
])('parseAmountText reads %p as %p', (text, expected) => {
  expect(parseAmountText(text, 'EUR')).toBe(expected);
});

test.each(['', '-5', 'abc', '1.250', '1,250.00', '1e3'])('parseAmountText rejects %p', (text) => {
  expect(parseAmountText(text, 'EUR')).toBeNull();
});

test('parseAmountText accepts three fraction digits in a currency that has them', () => {
  expect(parseAmountText('1.250', 'KWD')).toBe('1.250');
});
