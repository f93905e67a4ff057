import { buildPresetPeriods, formatPeriod, isPeriodTooLong, stepPeriod } from '../periods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-06-10', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-06-10', '2026-01-01', '2026-12-31'],
  ['next90Days', '2027-01-01', '2027-01-01', '2027-03-31'],
])('%s on %s is %s to %s', (name, today, startDate, endDate) => {
  expect(buildPresetPeriods(today)[name]).toEqual({ startDate, endDate });
});

test.each([
  ['2028-12-31', false],
  ['2029-01-01', true],
])('the period from 2024-01-01 to %s is too long: %p', (endDate, expected) => {
  expect(isPeriodTooLong({ startDate: '2024-01-01', endDate })).toBe(expected);
});

test.each([
  ['2027-06-01', 'June 2027'],
  ['2027-06-02', '2 – 30 Jun'],
])('the period from %s to the end of the month is called %p', (startDate, expected) => {
  expect(formatPeriod({ startDate, endDate: '2027-06-30' })).toBe(expected);
});

test.each([
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-12-31', '2028-01-01', '2028-12-31'],
  ['2027-06-07', '2027-06-13', '2027-06-14', '2027-06-20'],
])('%s to %s is followed by %s to %s', (startDate, endDate, nextStartDate, nextEndDate) => {
  expect(stepPeriod({ startDate, endDate }, 1)).toEqual({
    startDate: nextStartDate,
    endDate: nextEndDate,
  });
});
