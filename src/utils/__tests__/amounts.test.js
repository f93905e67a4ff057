import { multiplyAmount, negateAmount, parseAmountText, sumAmounts } from '../amounts';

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

test.each([
  [['0.10', '0.20'], '0.30'],
  [['270.00', '-100.1'], '169.90'],
  [['1.005', '2'], '3.005'],
  [['-5.00', '5.00'], '0.00'],
])('the sum of %j is %s', (amounts, expected) => {
  expect(sumAmounts(amounts)).toBe(expected);
});

test.each([
  ['100.05', '30.02'],
  ['12345', '3704'],
  ['10.001', '3.000'],
])('30%% of %s keeps its fraction digits', (amount, expected) => {
  expect(multiplyAmount(amount, 0.3)).toBe(expected);
});

test('a negated zero has no sign', () => {
  expect(negateAmount('0.00')).toBe('0.00');
});
