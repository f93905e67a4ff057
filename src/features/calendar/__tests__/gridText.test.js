import { formatCellPrice, shortenGuestName } from '../gridText';

test.each([
  ['160.00', 5, '160'],
  ['80.50', 5, '80.50'],
  ['80.50', 3, '81'],
  ['12400', 3, '12k'],
  ['1250000.00', 5, '1.3M'],
  ['125000', 3, '…'],
])('the price %s within %i characters is %s', (price, maxLength, expected) => {
  expect(formatCellPrice(price, maxLength)).toBe(expected);
});

test.each([
  [13, 'Lena Hoffmann'],
  [9, 'Hoffmann'],
  [2, 'LH'],
])('a guest name within %i characters is %s', (maxLength, expected) => {
  expect(shortenGuestName('Lena Hoffmann', maxLength)).toBe(expected);
});
