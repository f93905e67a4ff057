import { shortenGroupNames, shortenUnitNames } from '../unitLabels';

const MAX_LENGTH = 10;

function shortenNames(names) {
  const linesByName = shortenUnitNames(names, (text) => text.length <= MAX_LENGTH);
  return names.map((name) => linesByName.get(name));
}

test('a name that fits is not shortened', () => {
  expect(shortenNames(['Room 1', 'Castle View'])).toEqual([['Room 1'], ['Castle', 'View']]);
});

test('numbered names keep their numbers', () => {
  expect(shortenNames(['Deluxe Double Room 101', 'Deluxe Double Room 102'])).toEqual([
    ['Deluxe', '…Room 101'],
    ['Deluxe', '…Room 102'],
  ]);
});

test.each([
  [['Apartment with Mountain Panorama', 'Apartment with Lakeside Panorama']],
  [['Dvoposteljna101', 'Dvoposteljna102']],
  [['Dvoposteljna soba 1', 'Dvoposteljna soba 2', 'Dvoposteljna soba']],
  [['Superior Garden Bungalow 1', 'Superior Forest Bungalow 1', 'Superior Garden Bungalow 2']],
  [['Family Room Ground Floor East', 'Family Suite Ground Floor East']],
])('%j stay distinct and fit', (names) => {
  const labels = shortenNames(names);

  expect(new Set(labels.map(String)).size).toBe(names.length);
  expect(labels.flat().filter((line) => line.length > MAX_LENGTH)).toEqual([]);
});

test('a group name keeps its start, unless another group has the same one', () => {
  const names = ['Lakeside apartments', 'Like Double 1', 'Like Double 7'];

  const lines = shortenGroupNames(names, (text) => text.length <= MAX_LENGTH);

  expect(names.map((name) => lines.get(name))).toEqual(['Lakeside…', '…Double 1', '…Double 7']);
});
