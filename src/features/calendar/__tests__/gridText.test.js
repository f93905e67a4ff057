import { formatCellPrice, shortenGuestName } from '../gridText';

test.each([
  ['160.00', 7, ['160']],
  ['188.50', 7, ['188.50']],
  ['188.50', 4, ['188', '.50']],
  ['1550.00', 4, ['1550']],
  ['12.125', 7, ['12.125']],
  ['12400', 4, ['12,', '400']],
  ['12500000', 7, ['12,500,', '000']],
  ['1250000.50', 4, ['…']],
])('the price %s in lines of %i characters is %j', (price, maxLength, expected) => {
  expect(formatCellPrice(price, maxLength)).toEqual(expected);
});

test.each([
  [13, 'Lena Hoffmann'],
  [6, 'Hoffmann'],
  [2, 'LH'],
  [1, 'H'],
  [0, ''],
])('a guest name within %i characters is "%s"', (maxLength, expected) => {
  expect(shortenGuestName('Lena Hoffmann', (text) => text.length <= maxLength)).toBe(expected);
});
