import { fireEvent, screen } from '@testing-library/react-native';

import { listActionBodies, mockAction, startAction } from './actionScreen';
import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import {
  mockReservation,
  refetchReservation,
  RESERVATION_URL,
} from '../../../../jest/reservationDetail';

const IN_HOUSE_FIELDS = { status: 'checked_in', balance: '270.00', allowedActions: ['check_out'] };

const TOURIST_TAX = { amount: '25.04', isEstimate: true };

function startCheckOut(fields) {
  mockAction('check-out', 200, buildReservation({ status: 'checked_out' }));
  return startAction('checkOut', { ...IN_HOUSE_FIELDS, ...fields });
}

async function findSentBody() {
  await screen.findByText('Lena Hoffmann checked out');
  return listActionBodies('check-out')[0];
}

test('a balance needs a method or the choice to pay later', async () => {
  await startCheckOut();

  await pressControl('button', 'Check out');

  await screen.findByText('Choose a method, or leave it for later');
  expect(listActionBodies('check-out')).toEqual([]);
});

test('paying later states the debt that was accepted', async () => {
  await startCheckOut();

  await pressControl('radio', 'Pay later');
  await pressControl('button', 'Check out');

  expect(await findSentBody()).toEqual({
    version: 1,
    additionalPayments: [],
    expectedBalance: '270.00',
  });
});

test('a split payment that leaves a debt asks first', async () => {
  await startCheckOut();
  await pressControl('radio', 'Several methods');
  await fireEvent.changeText(screen.getAllByLabelText('Cash').at(-1), '100,10');

  await pressControl('button', 'Check out');

  expect(await screen.findByText('Leave €169.90 due?')).toBeOnTheScreen();
  await pressControl('button', 'Continue');
  expect(await findSentBody()).toMatchObject({
    payment: { amount: '100.10' },
    expectedBalance: '169.90',
  });
});

test('a reduced price refunds what the preview shows as overpaid', async () => {
  apiMock
    .onGet(`${RESERVATION_URL}/check-out-preview`)
    .reply(({ params }) => [
      200,
      buildReservation({ balance: params.totalPrice ? '-65.00' : '270.00' }),
    ]);
  await startCheckOut({ earlyCheckOut: { departure: '2027-06-11', reducedPrice: '335.00' } });

  await pressControl('radio', /reduce the price/);
  await screen.findByText('How is €65.00 refunded?');
  await pressControl('radio', 'Cash');
  await pressControl('button', 'Check out');

  expect(await findSentBody()).toMatchObject({
    shortenStay: true,
    totalPrice: '335.00',
    payment: { kind: 'refund', amount: '65.00', method: 'cash', date: '2027-06-10' },
  });
});

test('a balance that changes after the method was chosen needs a new choice', async () => {
  await startCheckOut();
  await pressControl('radio', 'Cash');

  await refetchReservation({ ...IN_HOUSE_FIELDS, balance: '288.00' });

  expect(await screen.findByText(/bill changed a moment ago/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Cash' })).not.toBeChecked();
});

test('an early check-out that gains a night at midnight needs a new choice', async () => {
  apiMock.onGet(`${RESERVATION_URL}/check-out-preview`).reply(200, buildReservation());
  await startCheckOut({ earlyCheckOut: { departure: '2027-06-11', reducedPrice: '167.50' } });
  await pressControl('radio', 'Cash');

  await refetchReservation({
    ...IN_HOUSE_FIELDS,
    earlyCheckOut: { departure: '2027-06-12', reducedPrice: '335.00' },
  });

  await screen.findByText(/bill changed a moment ago/);
  expect(screen.getByRole('radio', { name: 'Cash' })).not.toBeChecked();
});

test('a check-out that is refused with balance_changed shows the new balance', async () => {
  await startCheckOut();
  await pressControl('radio', 'Cash');
  mockAction('check-out', 409, { code: 'balance_changed' });
  mockReservation({ ...IN_HOUSE_FIELDS, balance: '288.00' });

  await pressControl('button', 'Check out');

  expect(await screen.findByText('How is €288.00 paid?')).toBeOnTheScreen();
});

test.each([
  ['a tourist tax', 1, { touristTax: TOURIST_TAX }],
  ['a charge per guest', 1, { charges: [{ followsStay: true, pricingUnit: 'per_guest_night' }] }],
  ['nothing per guest', 0, { charges: [{ followsStay: true, pricingUnit: 'per_night' }] }],
])('a bill with %s has %i question about unlisted guests', async (_name, expectedCount, fields) => {
  await startCheckOut(fields);
  await screen.findByText('How is €270.00 paid?');

  expect(screen.queryAllByRole('radio', { name: 'Fewer came' })).toHaveLength(expectedCount);
});

test('"Fewer came" no longer applies once a colleague has listed every guest', async () => {
  apiMock.onGet(`${RESERVATION_URL}/check-out-preview`).reply(200, buildReservation());
  const fields = {
    ...IN_HOUSE_FIELDS,
    balance: '0.00',
    adults: 2,
    children: 0,
    touristTax: TOURIST_TAX,
  };
  await startCheckOut({ ...fields, guests: [{ id: 'guest-1' }] });
  await pressControl('radio', 'Fewer came');
  await refetchReservation({ ...fields, guests: [{ id: 'guest-1' }, { id: 'guest-2' }] });

  await pressControl('button', 'Check out');

  expect(await findSentBody()).not.toHaveProperty('adults');
});

test('a refused payment is explained by its field error', async () => {
  await startCheckOut({ balance: '-65.00' });
  const fieldErrors = [{ field: 'amount', code: 'refund_exceeds_paid' }];
  mockAction('check-out', 422, { code: 'validation_error', fieldErrors });
  await pressControl('radio', 'Cash');

  await pressControl('button', 'Check out');

  expect(await screen.findByText(/refund can’t be more than/)).toBeOnTheScreen();
});
