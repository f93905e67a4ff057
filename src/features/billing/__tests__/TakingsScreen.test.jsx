import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { renderScreen } from '../../../../jest/renderScreen';
import { TakingsScreen } from '../screens/TakingsScreen';

const SHARE = {
  kind: 'payment',
  method: 'cash',
  amount: '40.10',
  createdAt: '2027-06-10T09:30:00.000001Z',
  mainGuestName: 'Ana Novak',
  groupId: 'group-1',
  groupName: 'Novak wedding',
};

/** Lists SHARE and a second payment that differs from it in `secondFields`. */
async function renderTakings(secondFields) {
  apiMock.onGet('/payments/takings').reply(200, {
    amount: '80.20',
    currency: 'EUR',
    methods: [],
    users: [],
    payments: [
      { ...SHARE, id: 'payment-1' },
      { ...SHARE, id: 'payment-2', ...secondFields },
    ],
    voidedPayments: [],
  });
  await renderScreen(TakingsScreen, { params: { date: '2027-06-10' } });
  await screen.findByText('Payments');
}

test('the shares of a group payment are one row with their sum', async () => {
  await renderTakings({});

  expect(screen.getByRole('button', { name: /Novak wedding/ })).toHaveTextContent(
    /2 units.*€80.20/,
  );
});

test.each([
  ['at another time', { createdAt: '2027-06-10T09:30:00.000002Z' }],
  ['in another group', { groupId: 'group-2' }],
])('a payment %s has its own row', async (_name, secondFields) => {
  await renderTakings(secondFields);

  expect(screen.getAllByText('Ana Novak')).toHaveLength(2);
});
