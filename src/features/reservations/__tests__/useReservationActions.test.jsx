import { screen } from '@testing-library/react-native';

import { listActionBodies, mockAction, startAction } from './actionScreen';
import { apiMock, buildKeyReusedReply } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import {
  findRouteParams,
  RESERVATION_URL,
  VERSION_CONFLICT,
} from '../../../../jest/reservationDetail';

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

test('a no-show releases its nights when that is chosen', async () => {
  mockAction('no-show', 200, buildReservation({ status: 'no_show' }));
  await startAction('openActionSheet');

  await pressControl('button', 'Mark no-show');
  await pressControl('radio', /^Release them/);
  await pressControl('button', 'Mark no-show');

  await screen.findByText('Marked as a no-show');
  expect(listActionBodies('no-show')).toMatchObject([{ releaseNights: true }]);
});

test('a declined cancellation sends nothing', async () => {
  await startAction('openActionSheet');

  await pressControl('button', 'Cancel');
  await pressControl('button', 'Keep reservation');

  expect(listActionBodies('cancel')).toEqual([]);
});

test('a cancellation offers to book the same guest and stay again', async () => {
  const cancelledFields = {
    status: 'cancelled',
    nightsReleased: true,
    allowedCorrection: 'rebook',
  };
  mockAction('cancel', 200, buildReservation(cancelledFields));
  await startAction('openActionSheet');
  await pressControl('button', 'Cancel');
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(cancelledFields));

  await pressControl('button', 'Cancel reservation');
  await pressControl('button', 'Other dates or unit');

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

test('a retry of a saved rebooking keeps the first result', async () => {
  mockAction('rebook', ...buildKeyReusedReply(buildReservation({ id: 'reservation-2' })));
  await startAction('openActionSheet', {
    status: 'cancelled',
    allowedCorrection: 'rebook',
    version: 3,
  });
  await pressControl('button', 'Book again');

  await pressControl('button', 'Book again');

  expect(await screen.findByText('Your earlier attempt was saved')).toBeOnTheScreen();
});
