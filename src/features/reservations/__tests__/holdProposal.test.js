import { proposeHold } from '../holdProposal';

test.each([
  ['two days later', '2027-06-10T12:00', '2027-06-20', '2027-06-12', '18:00'],
  ['on an earlier last date', '2027-06-10T12:00', '2027-06-11', '2027-06-11', '18:00'],
  ['today if the last date has passed', '2027-06-10T12:00', '2027-06-09', '2027-06-10', '18:00'],
  ['at midnight if 18:00 has passed', '2027-06-10T18:00', '2027-06-10', '2027-06-10', '23:59'],
])('a hold ends %s', (_name, start, lastDate, holdUntil, holdTime) => {
  expect(proposeHold(start, lastDate)).toEqual({ holdUntil, holdTime });
});
