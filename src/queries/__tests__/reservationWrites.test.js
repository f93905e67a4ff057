import { apiMock } from '../../../jest/apiMock';
import { buildProposedMove, buildStatusChange } from '../reservationWrites';

const FIRST_RESULT = { id: 'reservation-1', version: 2 };

test.each([
  [1, true],
  [2, true],
  [3, false],
])('a status change retried on version %i keeps version 2: %s', async (version, expected) => {
  const body = { reservation: { id: 'reservation-1', version } };

  expect(await buildStatusChange().keepsFirstResult(body, FIRST_RESULT)).toBe(expected);
});

test('a status change retried from a row without a version compares the stored one', async () => {
  apiMock.onGet('/reservations/reservation-1').reply(200, { version: 3 });
  const body = { reservation: { id: 'reservation-1' } };

  expect(await buildStatusChange().keepsFirstResult(body, FIRST_RESULT)).toBe(false);
});

test.each([
  [1, true],
  [2, false],
])('a drag proposed on version %i keeps version 2: %s', (version, expected) => {
  expect(buildProposedMove({}).keepsFirstResult({ version }, FIRST_RESULT)).toBe(expected);
});
