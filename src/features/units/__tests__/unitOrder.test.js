import { listUnitIdsByName, moveUnitId } from '../unitOrder';

test.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
])('moving %p to index %p gives %j', (unitId, targetIndex, expected) => {
  expect(moveUnitId(['a', 'b', 'c'], unitId, targetIndex)).toEqual(expected);
});

test('sorting by name compares numbers by value', () => {
  const units = [
    { id: 'ten', name: 'Room 10' },
    { id: 'two', name: 'Room 2' },
  ];

  expect(listUnitIdsByName(units)).toEqual(['two', 'ten']);
});
