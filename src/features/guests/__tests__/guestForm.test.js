import { buildReservation } from '../../../../jest/fixtures';
import { getNewGuestValues, guestSchema } from '../guestForm';

test.each([
  ['Lena Hoffmann', 'Lena', 'Hoffmann'],
  ['Tom de Vries', 'Tom', 'de Vries'],
  ['García, Ana María', 'Ana María', 'García'],
  ['Novak', '', 'Novak'],
])('"%s" is split into "%s" and "%s"', (fullName, firstName, lastName) => {
  const values = getNewGuestValues(buildReservation({ mainGuestName: fullName }));

  expect(values).toMatchObject({ firstName, lastName });
});

test("a channel's name is not proposed as the first guest's name", () => {
  const reservation = buildReservation({
    mainGuestName: 'Airbnb',
    isUnnamed: true,
    channelName: 'Airbnb',
  });

  expect(getNewGuestValues(reservation)).toMatchObject({ firstName: '', lastName: '' });
});

test.each([
  [{ documentType: 'other', documentKind: 'child_without_document' }, false],
  [{ documentType: 'other', documentKind: 'driving_licence' }, true],
  [{ documentType: 'passport', documentKind: 'child_without_document' }, true],
])('with %j, an empty document number is an error: %s', (documentFields, expected) => {
  const { error } = guestSchema.safeParse({ ...documentFields, documentNumber: '' });

  expect(error.issues.some(({ path }) => path[0] === 'documentNumber')).toBe(expected);
});
