import { shiftDate } from '../../../utils/dates';
import {
  calculateMovingAverage,
  createLineScale,
  findSliceIndex,
  listDateTicks,
  listSliceRanges,
} from '../chartGeometry';

const BOUNDS = { left: 10, right: 110, top: 0, bottom: 100 };

test.each([
  [1, ['1 Jan']],
  [31, ['1', '6', '11', '16', '21', '26', '31']],
  [90, ['1 Jan', '24 Jan', '16 Feb', '11 Mar']],
  [365, ['Jan', 'Mar', 'May', 'Jul', 'Sep', 'Nov']],
  [731, ['Jan 2027', 'Sep 2027', 'May 2028']],
  [1826, ['2027', '2028', '2029', '2030', '2031']],
])('the axis of %i days is labelled %j', (dayCount, expectedLabels) => {
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate('2027-01-01', index));

  expect(listDateTicks(dates).map((tick) => tick.label)).toEqual(expectedLabels);
});

test('a single day is a horizontal line across the chart', () => {
  expect(createLineScale(1, BOUNDS).buildLinePath([[0, 25]])).toBe('M10.0,75.0L110.0,75.0');
});

test('a touch selects the nearest day, also beyond the edges', () => {
  const { findNearestIndex } = createLineScale(11, BOUNDS);

  expect([-50, 44, 46, 500].map(findNearestIndex)).toEqual([0, 3, 4, 10]);
});

test('a moving average uses a shorter window at both ends', () => {
  expect(calculateMovingAverage([0, 30, 60, 90], 3)).toEqual([15, 30, 60, 75]);
});

test('slices run clockwise from the top', () => {
  const ranges = listSliceRanges([2, 1, 1]);

  expect(findSliceIndex(ranges, 10, 10)).toBe(0);
  expect(findSliceIndex(ranges, -10, 10)).toBe(1);
  expect(findSliceIndex(ranges, -10, -10)).toBe(2);
});
