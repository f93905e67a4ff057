import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderReservationScreen } from '../../../../jest/reservationDetail';
import { ReservationDetailScreen } from '../../reservations/screens/ReservationDetailScreen';
import { describeCancellation } from '../cancellationTexts';
import { PostponementWarning } from '../components/CancellationWarning';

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

test.each([
  ['cancel', 'Cancel'],
  ['no_show', /no-show/i],
])('the action %s says that it cancels a registration', async (actionName, buttonName) => {
  await renderDetail({ guests: [REPORTED_GUEST], allowedActions: [actionName] });
  await pressControl('button', 'More actions');

  await pressControl('button', buttonName);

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
