import { act, screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderReservationScreen } from '../../../../jest/reservationDetail';
import { ReservationDetailScreen } from '../../reservations/screens/ReservationDetailScreen';
import { describeCancellation } from '../cancellationTexts';
import { PostponementWarning } from '../components/CancellationWarning';
import { buildUndoAction } from '../undoActions';

const REPORTED_GUEST = {
  id: 'guest-1',
  reservationId: 'reservation-1',
  firstName: 'Lena',
  lastName: 'Hoffmann',
  nationality: 'DE',
  registrationStatus: 'sent',
  isReported: true,
};
const WARNING = /Keyrack will also cancel 1 guest’s registration in eTurizem\./;

function renderDetail(fields, cancellations = []) {
  apiMock
    .onGet('/reservations/reservation-1/registration-cancellations')
    .reply(200, { items: cancellations });
  return renderReservationScreen(ReservationDetailScreen, fields, { registrationEnabled: true });
}

test('the dialog that cancels a stay says that it cancels a registration', async () => {
  await renderDetail({ guests: [REPORTED_GUEST], allowedActions: ['cancel'] });
  await pressControl('button', 'More actions');

  await pressControl('button', 'Cancel');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('Undo of a check-in asks first about a registration whose outcome is unknown', async () => {
  const guests = [{ ...REPORTED_GUEST, registrationStatus: 'failed' }];
  await renderDetail({ guests });

  await act(() => {
    buildUndoAction('check_in', { guests }, jest.fn()).onPress();
  });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('the no-show sheet says that it cancels a registration', async () => {
  await renderDetail({ guests: [REPORTED_GUEST], allowedActions: ['no_show'] });
  await pressControl('button', 'More actions');

  await pressControl('button', /no-show/i);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('moving a past arrival to the future says that it cancels a registration', async () => {
  const reservation = { id: 'reservation-1', arrival: '2020-06-10' };

  await renderReservationScreen(
    () => <PostponementWarning reservation={reservation} arrival="2090-06-10" />,
    { guests: [REPORTED_GUEST] },
  );

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('a guest who was entered on the portal has to be cancelled there', () => {
  expect(describeCancellation([{ ...REPORTED_GUEST, isReported: false }])).toBe(
    '1 guest was entered on the AJPES portal. Please cancel them there.',
  );
});

test('an unregistered guest needs no warning', () => {
  expect(describeCancellation([{ registrationStatus: 'not_sent', isReported: false }])).toBe('');
});

test.each([
  [false, 'Cancellation not yet in eTurizem'],
  [true, 'eTurizem refused a cancellation'],
])('a cancellation with isRejected %s is shown on its stay', async (isRejected, title) => {
  await renderDetail({}, [{ guestName: 'Jonas Vogel', serialNumber: 17, isRejected }]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/Jonas Vogel \(no\. 17\)/)).toBeOnTheScreen();
});
