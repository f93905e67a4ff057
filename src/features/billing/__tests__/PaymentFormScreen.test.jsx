import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderReservationScreen } from '../../../../jest/reservationDetail';
import { PaymentFormScreen } from '../screens/PaymentFormScreen';

test.each([
  ['470.00', { kind: 'payment', amount: '470.00' }],
  ['-30.00', { kind: 'refund', amount: '30.00' }],
])('the form proposes to settle a balance of %s today', async (balance, expectedFields) => {
  apiMock.onPost('/payments').reply(createPendingReply);
  await renderReservationScreen(PaymentFormScreen, { balance });

  await pressControl('button', 'Save');

  await screen.findByRole('button', { busy: true });
  expect(listRequestBodies('post', '/payments')).toMatchObject([
    { reservationId: 'reservation-1', date: '2027-06-10', method: 'cash', ...expectedFields },
  ]);
});

test('an amount of zero gets an error at its field', async () => {
  await renderReservationScreen(PaymentFormScreen);
  await fireEvent.changeText(await screen.findByLabelText('Amount'), '0,00');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter an amount above zero')).toBeOnTheScreen();
});

test('a refund that the server refuses gets an error at its field', async () => {
  const fieldErrors = [{ field: 'amount', code: 'refund_exceeds_paid' }];
  apiMock.onPost('/payments').reply(422, { code: 'validation_error', fieldErrors });
  await renderReservationScreen(PaymentFormScreen);
  await pressControl('radio', 'Refund');

  await pressControl('button', 'Save');

  expect(await screen.findByText(/refund can’t be more than/)).toBeOnTheScreen();
});

test.each([
  ['30%', '201.00'],
  ['First night', '167.50'],
])('the deposit shortcut "%s" enters %s', async (label, expectedAmount) => {
  await renderReservationScreen(PaymentFormScreen);

  await pressControl('button', label);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedAmount);
});

test('an overpayment is sent again once it is confirmed', async () => {
  apiMock
    .onPost('/payments')
    .replyOnce(422, { code: 'overpayment', balance: '0.00', overpaidAmount: '670.00' });
  apiMock.onPost('/payments').reply(createPendingReply);
  await renderReservationScreen(PaymentFormScreen);
  await pressControl('button', 'Save');

  await pressControl('button', 'Record anyway');

  expect(listRequestBodies('post', '/payments')).toMatchObject([
    { allowOverpayment: false },
    { allowOverpayment: true },
  ]);
});

test('a payment on one option of a group warns that the others still end', async () => {
  await renderReservationScreen(PaymentFormScreen, { status: 'tentative', groupId: 'group-1' });

  expect(await screen.findByText(/confirms only this unit/)).toBeOnTheScreen();
});

test.each([
  ['booking_com', 1],
  ['direct', 0],
])(
  'a reservation of the channel kind %s has %i method for the channel',
  async (channelKind, expectedCount) => {
    await renderReservationScreen(PaymentFormScreen, { channelKind });
    await screen.findByRole('radio', { name: 'Cash' });

    expect(screen.queryAllByRole('radio', { name: 'Through the channel' })).toHaveLength(
      expectedCount,
    );
  },
);
