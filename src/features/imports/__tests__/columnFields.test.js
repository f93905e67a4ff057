import { assignField } from '../columnFields';

test('a field moves to the column that it is assigned to', () => {
  expect(assignField(['arrival', null], 1, 'arrival')).toEqual([null, 'arrival']);
});

test('several columns can hold notes', () => {
  expect(assignField(['note', null], 1, 'note')).toEqual(['note', 'note']);
});
