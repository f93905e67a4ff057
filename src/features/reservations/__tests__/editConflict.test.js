import { buildReservation } from '../../../../jest/fixtures';
import { mergeEdit } from '../editConflict';
import { getEditReservationValues } from '../reservationForm';

function mergeChanges(ownChanges, remoteChanges) {
  const baseReservation = buildReservation();
  const values = { ...getEditReservationValues(baseReservation), ...ownChanges };
  return mergeEdit(baseReservation, values, buildReservation(remoteChanges));
}

test('arrival and departure are merged as a pair', () => {
  const { values } = mergeChanges({ departure: '2027-06-11' }, { arrival: '2027-06-12' });

  expect(values).toMatchObject({ arrival: '2027-06-10', departure: '2027-06-11' });
});

test('an input that both sides changed is reported', () => {
  const merge = mergeChanges({ totalPrice: '600', note: 'Cot' }, { totalPrice: '650.00' });

  expect(merge.conflictingInputs).toMatchObject([{ labelKey: 'totalPrice' }]);
});

test("an untouched price does not overwrite the other side's price", () => {
  expect(mergeChanges({ note: 'Cot' }, { totalPrice: '650.00' }).values.totalPrice).toBeNull();
});

test('a cancellation drops only the changes to the stay', () => {
  const merge = mergeChanges({ unitId: 'unit-2', note: 'Cot' }, { status: 'cancelled' });

  expect(merge).toMatchObject({
    dropsStayChanges: true,
    values: { unitId: 'unit-1', note: 'Cot' },
  });
});
