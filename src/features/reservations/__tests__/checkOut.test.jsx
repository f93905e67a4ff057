import { fireEvent, screen } from '@testing-library/react-native';

import { listActionBodies, mockAction, startAction } from './actionScreen';
import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { RESERVATION_URL } from '../../../../jest/reservationDetail';

const IN_HOUSE_FIELDS = { status: 'checked_in', balance: '270.00', allowedActions: ['check_out'] };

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
