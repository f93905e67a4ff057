import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { renderReservationScreen, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { ReservationDetailScreen } from '../screens/ReservationDetailScreen';

const OPTION_FIELDS = {
  status: 'tentative',
  holdUntil: '2027-06-11T10:00:00Z',
  allowedActions: ['confirm', 'extend_hold', 'cancel', 'move'],
};

test.each([
  ['Accept', 'accept', /^Accepted/],
  ['Decline', 'decline', /^Declined/],
])('%s answers a request in one tap', async (label, action, expectedToast) => {
  apiMock.onPost(`${RESERVATION_URL}/${action}`).reply(200, buildReservation({ version: 2 }));
  await renderReservationScreen(ReservationDetailScreen, {
    ...OPTION_FIELDS,
    isBookingRequest: true,
  });

  await pressButton(label);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(listRequestBodies('post', `${RESERVATION_URL}/${action}`)).toEqual([{ version: 1 }]);
});

test('an option of the desk has no Decline', async () => {
  await renderReservationScreen(ReservationDetailScreen, OPTION_FIELDS);

  await screen.findByRole('button', { name: 'Confirm' });

  expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
});
