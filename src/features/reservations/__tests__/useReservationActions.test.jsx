import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import {
  findRouteParams,
  renderReservationScreen,
  RESERVATION_URL,
  VERSION_CONFLICT,
} from '../../../../jest/reservationDetail';
import { Button } from '../../../components';
import { useReservationActions } from '../hooks/useReservationActions';

const EARLY_CHECK_OUT_FIELDS = {
  status: 'checked_in',
  arrival: '2027-06-06',
  paidAmount: '400.00',
  balance: '270.00',
  allowedActions: ['check_out', 'move'],
  earlyCheckOut: {
    departure: '2027-06-10',
    balance: '270.00',
    reducedPrice: '335.00',
    reducedBalance: '-65.00',
  },
};

/** Starts the action `methodName` from a screen that knows only the reservation's id. */
async function startAction(methodName, fields) {
  function ActionScreen({ route }) {
    const actions = useReservationActions();
    const reservation = { id: route.params.reservationId };
    return (
      <>
        <Button label="Start" onPress={() => actions[methodName](reservation)} />
        {actions.sheets}
      </>
    );
  }
  await renderReservationScreen(ActionScreen, fields);
  await pressControl('button', 'Start');
}

const mockAction = (action, status, body) =>
  apiMock.onPost(`${RESERVATION_URL}/${action}`).reply(status, body);
const listActionBodies = (action) => listRequestBodies('post', `${RESERVATION_URL}/${action}`);

test('check-in without a version loads it first', async () => {
  mockAction('check-in', 200, buildReservation({ status: 'checked_in' }));

  await startAction('checkIn', { version: 4 });

  await screen.findByText('Lena Hoffmann checked in');
  expect(listActionBodies('check-in')).toEqual([{ version: 4 }]);
});

test('check-in without a guest opens the guest form', async () => {
  mockAction('check-in', 422, { code: 'guest_required' });

  await startAction('checkIn');

  expect(await findRouteParams('GuestForm')).toEqual({
    reservationId: 'reservation-1',
    isCheckingIn: true,
  });
});

test('a stale version shows what changed', async () => {
  mockAction('check-in', 409, VERSION_CONFLICT);

  await startAction('checkIn');

  expect(await screen.findByText('Adults: 2 → 1')).toBeOnTheScreen();
});

test('an action that is no longer allowed says so', async () => {
  mockAction('check-in', 422, { code: 'invalid_transition' });

  await startAction('checkIn');

  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
});

test('check-out keeps the price and records no payment unless asked', async () => {
  mockAction('check-out', 200, buildReservation({ status: 'checked_out' }));
  await startAction('checkOut', EARLY_CHECK_OUT_FIELDS);

  await pressControl('button', 'Check out');

  await screen.findByText('Lena Hoffmann checked out');
  expect(listActionBodies('check-out')).toEqual([{ version: 1, shortenStay: true }]);
});

test('check-out at a reduced price refunds the overpaid amount', async () => {
  mockAction('check-out', 200, buildReservation({ status: 'checked_out' }));
  await startAction('checkOut', EARLY_CHECK_OUT_FIELDS);

  await pressControl('radio', /reduce the price/);
  await pressControl('radio', 'Cash');
  await pressControl('button', 'Check out');

  await screen.findByText('Lena Hoffmann checked out');
  expect(listActionBodies('check-out')).toMatchObject([
    {
      totalPrice: '335.00',
      payment: { kind: 'refund', amount: '65.00', method: 'cash', date: '2027-06-10' },
    },
  ]);
});

test('a no-show releases its nights when that is chosen', async () => {
  mockAction('no-show', 200, buildReservation({ status: 'no_show' }));
  await startAction('openActionSheet');

  await pressControl('button', 'Mark no-show');
  await pressControl('radio', /^Release them/);
  await pressControl('button', 'Mark no-show');

  await screen.findByText('Marked as a no-show');
  expect(listActionBodies('no-show')).toEqual([{ version: 1, releaseNights: true }]);
});

test('a declined cancellation sends nothing', async () => {
  await startAction('openActionSheet');

  await pressControl('button', 'Cancel');
  await pressControl('button', 'Keep reservation');

  expect(listActionBodies('cancel')).toEqual([]);
});

test('a cancellation offers to book the same guest and stay again', async () => {
  const cancelledFields = { status: 'cancelled', nightsReleased: true, allowedActions: [] };
  mockAction('cancel', 200, buildReservation(cancelledFields));
  await startAction('openActionSheet');
  await pressControl('button', 'Cancel');
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(cancelledFields));

  await pressControl('button', 'Cancel reservation');
  await pressControl('button', 'Book again');

  expect(await findRouteParams('NewReservation')).toMatchObject({
    arrival: '2027-06-10',
    departure: '2027-06-14',
    unitId: 'unit-1',
    prefill: { mainGuestName: 'Lena Hoffmann', email: 'lena@example.com', children: 1 },
  });
});

test('the offer to book again states the result itself, without a toast', async () => {
  mockAction('cancel', 200, buildReservation({ status: 'cancelled' }));
  await startAction('openActionSheet');
  await pressControl('button', 'Cancel');

  await pressControl('button', 'Cancel reservation');

  const sheet = await screen.findByLabelText('Book this guest again?');
  expect(sheet).toContainElement(
    screen.getByText('Reservation cancelled', { includeHiddenElements: true }),
  );
});
