import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { findRouteParams, STUB_ROUTES } from '../../../../jest/reservationDetail';
import { GroupPaymentScreen } from '../screens/GroupPaymentScreen';
import { GroupScreen } from '../screens/GroupScreen';

const GROUP_URL = '/reservation-groups/group-1';
const OPTION_FIELDS = {
  status: 'tentative',
  holdUntil: '2027-06-11T16:00:00Z',
  allowedActions: ['confirm', 'extend_hold', 'cancel', 'move'],
};

/** Renders `component` for a group of Lake Suite, which pays, and Attic. */
function renderGroup(component, payerFields, atticFields = payerFields) {
  const reservations = [
    buildReservation(payerFields),
    buildReservation({ id: 'reservation-2', unitName: 'Attic', ...atticFields }),
  ];
  apiMock.onGet(GROUP_URL).reply(200, {
    id: 'group-1',
    name: 'Novak wedding',
    payerReservationId: 'reservation-1',
    reservations,
    currency: 'EUR',
    billAmount: '1340.00',
    paidAmount: '0.00',
    channelAmount: '0.00',
    balance: '1340.00',
  });
  return renderScreen(component, { params: { groupId: 'group-1' }, routes: STUB_ROUTES });
}

test('options are held until the first of them ends', async () => {
  await renderGroup(
    GroupScreen,
    { ...OPTION_FIELDS, holdUntil: '2027-06-12T16:00:00Z' },
    OPTION_FIELDS,
  );

  expect(await screen.findByText(/^Held until.*11 Jun/)).toBeOnTheScreen();
});

test('all options are extended in one request', async () => {
  apiMock.onPost(`${GROUP_URL}/extend-hold`).reply(204);
  await renderGroup(GroupScreen, OPTION_FIELDS);
  await pressControl('button', 'Extend');

  await pressControl('button', 'Save');

  await screen.findByText('Option changed');
  expect(listRequestBodies('post', `${GROUP_URL}/extend-hold`)).toEqual([
    {
      holdUntil: '2027-06-13T16:00:00.000Z',
      members: [
        { reservationId: 'reservation-1', version: 1 },
        { reservationId: 'reservation-2', version: 1 },
      ],
    },
  ]);
});

test('a booking request is accepted instead of confirmed', async () => {
  await renderGroup(GroupScreen, { ...OPTION_FIELDS, isBookingRequest: true });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('a unit without guests leads from the check-in to the guest form', async () => {
  await renderGroup(GroupScreen);
  await pressControl('button', 'Check in');

  await pressControl('button', /Attic.*Add a guest first/);

  expect(await findRouteParams('GuestForm')).toEqual({
    reservationId: 'reservation-2',
    isCheckingIn: true,
  });
});

test('the next step on the departure day is the first unit that has not checked out', async () => {
  const stay = { arrival: '2027-06-08', departure: '2027-06-10', allowedActions: [] };

  await renderGroup(
    GroupScreen,
    { ...stay, status: 'checked_out' },
    { ...stay, status: 'checked_in' },
  );

  expect(await screen.findByRole('button', { name: 'Check out Attic' })).toBeOnTheScreen();
});

test.each([
  ['Requested', '300.00'],
  ['30%', '402.00'],
  ['First night', '335.00'],
])('the deposit shortcut "%s" of a group enters %s', async (label, expectedAmount) => {
  await renderGroup(
    GroupPaymentScreen,
    { ...OPTION_FIELDS, requestedDeposit: '300.00' },
    OPTION_FIELDS,
  );

  await pressControl('button', label);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedAmount);
});
