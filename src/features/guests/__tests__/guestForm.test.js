import { splitFullName } from '../guestForm';

test.each([
  ['Lena Hoffmann', 'Lena', 'Hoffmann'],
  ['Tom de Vries', 'Tom', 'de Vries'],
  ['García, Ana María', 'Ana María', 'García'],
  ['Novak', '', 'Novak'],
])('"%s" is split into "%s" and "%s"', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});
