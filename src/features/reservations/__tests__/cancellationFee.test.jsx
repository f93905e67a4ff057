import { fireEvent, screen } from '@testing-library/react-native';

import { listActionBodies, mockAction, startAction } from './actionScreen';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { refetchReservation } from '../../../../jest/reservationDetail';

async function startPaidCancellation() {
  mockAction('cancel', 200, buildReservation({ status: 'cancelled' }));
  await startAction('openActionSheet', { paidAmount: '90.00' });
  await pressControl('button', 'Cancel');
}

async function confirmCancellation() {
  await pressControl('button', 'Cancel reservation');
  await screen.findByLabelText('Book this guest again?');
  return listActionBodies('cancel')[0];
}

test('a deposit needs a decision', async () => {
  await startPaidCancellation();

  await pressControl('button', 'Cancel reservation');

  expect(listActionBodies('cancel')).toEqual([]);
});

test('a deposit can be kept as the fee', async () => {
  await startPaidCancellation();

  await pressControl('radio', /^Keep it as a fee/);

  expect(await confirmCancellation()).toEqual({
    version: 1,
    feeAmount: '90.00',
    expectedBalance: '0.00',
  });
});

test('a lower fee refunds the rest of the deposit', async () => {
  await startPaidCancellation();

  await pressControl('radio', /^Charge another fee/);
  await fireEvent.changeText(screen.getByLabelText('Fee'), '25');
  await pressControl('radio', 'Transfer');

  expect(await confirmCancellation()).toMatchObject({
    feeAmount: '25',
    payment: { kind: 'refund', amount: '65.00', method: 'transfer' },
    expectedBalance: '0.00',
  });
});

test('a payment that a colleague records is not kept without a new choice', async () => {
  await startPaidCancellation();
  await pressControl('radio', /^Keep it as a fee/);

  await refetchReservation({ paidAmount: '670.00' });

  await screen.findByText('The guest has paid €670.00');
  expect(screen.getByRole('radio', { name: /^Keep it as a fee/ })).not.toBeChecked();
});
