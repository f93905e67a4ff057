import { getInitials, matchesSearchText } from '../text';

test.each([
  ['Tom de Vries', 'TV'],
  ['žiga', 'Ž'],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('matchesSearchText ignores case, accents and word order', () => {
  expect(matchesSearchText('São Tomé', 'TOME sao')).toBe(true);
});

test('matchesSearchText requires every word', () => {
  expect(matchesSearchText('São Tomé', 'sao paulo')).toBe(false);
});
