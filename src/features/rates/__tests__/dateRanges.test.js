import { findUpcomingRanges, mergeRanges, proposeCopyRange } from '../dateRanges';

const JULY = { from: '2027-07-01', to: '2027-07-31' };

test('ranges that overlap or adjoin are joined', () => {
  const ranges = [
    { from: '2027-08-01', to: '2027-08-05' },
    JULY,
    { from: '2027-07-10', to: '2027-07-12' },
  ];

  expect(mergeRanges(ranges)).toEqual([{ from: '2027-07-01', to: '2027-08-05' }]);
});

test('a season that is under way keeps its dates', () => {
  expect(findUpcomingRanges([JULY], '2027-07-31')).toEqual([JULY]);
});

test('a season that has ended moves to its next year', () => {
  expect(findUpcomingRanges([JULY], '2028-08-01')).toEqual([
    { from: '2029-07-01', to: '2029-07-31' },
  ]);
});

test('a copy starts today if the last price is in the past', () => {
  expect(proposeCopyRange('2027-09-30', '2027-11-15').from).toBe('2027-11-15');
});
