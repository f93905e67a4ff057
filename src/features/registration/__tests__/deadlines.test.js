import { describeTimeLeft } from '../deadlines';

test.each([
  ['2027-06-10T12:01:00Z', '9 h left'],
  ['2027-06-10T21:15:00Z', '45 min left'],
  ['2027-06-10T22:00:00Z', 'Overdue'],
])('at %s, a deadline of 22:00 reads "%s"', (now, expectedText) => {
  expect(describeTimeLeft('2027-06-10T22:00:00Z', new Date(now))).toBe(expectedText);
});
