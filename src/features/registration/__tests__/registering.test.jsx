import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { AS_STAFF } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { findRouteParams, renderReservationScreen } from '../../../../jest/reservationDetail';
import { ReservationDetailScreen } from '../../reservations/screens/ReservationDetailScreen';

const LENA = {
  id: 'guest-1',
  reservationId: 'reservation-1',
  firstName: 'Lena',
  lastName: 'Hoffmann',
  nationality: 'DE',
  registrationStatus: 'not_sent',
  registrationPending: false,
  registrationProblem: null,
};
const JONAS = { ...LENA, id: 'guest-2', firstName: 'Jonas' };

function buildFailure(registrationProblem) {
  return { registrationStatus: 'failed', registrationProblem };
}

function renderGuests(guests, property = { registrationEnabled: true }) {
  return renderReservationScreen(ReservationDetailScreen, { guests }, property);
}

function listPostedUrls() {
  return apiMock.history.post.map((request) => request.url);
}

test.each([
  ['Not registered', {}],
  ['Sending', { registrationPending: true }],
  ['Registered', { registrationStatus: 'sent' }],
  ['Updating', { registrationStatus: 'sent', registrationPending: true }],
  ['Will retry', buildFailure('service_unavailable')],
  ['Unconfirmed', buildFailure('unconfirmed')],
  ['Failed', buildFailure('unsupported_sex')],
])('a guest can have the state "%s"', async (label, fields) => {
  await renderGuests([{ ...LENA, ...fields }]);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a property outside Slovenia has no Register button', async () => {
  await renderGuests([LENA], { countryCode: 'AT' });

  await screen.findByText('Guests · 1 of 3');
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('before the arrival day, the row explains why it has no Register button', async () => {
  const stay = { guests: [LENA], arrival: '2027-06-11' };
  await renderReservationScreen(ReservationDetailScreen, stay, { registrationEnabled: true });

  expect(await screen.findByText('Possible from the day of arrival')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('staff are told to ask an owner for the set-up', async () => {
  await renderGuests([LENA], AS_STAFF);

  await pressControl('button', 'Register');

  expect(await screen.findByText(/An owner needs to turn on/)).toBeOnTheScreen();
});

test('only unregistered guests are sent', async () => {
  apiMock.onPost().reply(200, { ...JONAS, registrationStatus: 'sent' });
  await renderGuests([{ ...LENA, registrationStatus: 'sent' }, JONAS]);

  await pressControl('button', 'Register');

  await screen.findByText('1 guest registered');
  expect(listPostedUrls()).toEqual(['/guests/guest-2/register']);
});

test('a wrong password is tried only once', async () => {
  apiMock.onPost().reply(200, { ...LENA, ...buildFailure('wrong_credentials') });
  await renderGuests([LENA, JONAS]);

  await pressControl('button', 'Register');

  await screen.findByText('Not everyone is registered yet');
  expect(listPostedUrls()).toEqual(['/guests/guest-1/register']);
});

test('a failure shows the text of the service', async () => {
  const serviceFields = { registrationError: 'Neveljavna država.', registrationErrorCode: '4138' };
  await renderGuests([{ ...LENA, ...buildFailure('invalid_nationality'), ...serviceFields }]);

  expect(await screen.findByText(/\(4138\): Neveljavna država\./)).toBeOnTheScreen();
});

test('a problem that guests share is explained once', async () => {
  const failure = buildFailure('service_unavailable');
  await renderGuests([LENA, JONAS].map((guest) => ({ ...guest, ...failure })));

  expect(await screen.findAllByText('eTurizem isn’t answering right now.')).toHaveLength(1);
});

test('a problem with a field opens the form of that guest', async () => {
  await renderGuests([LENA, { ...JONAS, ...buildFailure('invalid_birth_date') }]);

  await pressControl('button', 'Edit guest');

  expect(await findRouteParams('GuestForm')).toMatchObject({ guestId: 'guest-2' });
});
