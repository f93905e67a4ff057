import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { renderReservationScreen, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { useConnectionStore } from '../../../stores/connectionStore';
import { ReservationDetailScreen } from '../screens/ReservationDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const params = { reservationId: 'reservation-1' };
const renderDetail = (fields) => renderReservationScreen(ReservationDetailScreen, fields);

test('a skeleton is shown while loading', async () => {
  apiMock.onGet(RESERVATION_URL).reply(createPendingReply);

  await renderScreen(ReservationDetailScreen, { params });

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  apiMock.onGet(RESERVATION_URL).reply(404, { code: 'not_found' });

  await renderScreen(ReservationDetailScreen, { params });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('before the arrival day, the bottom bar says when check-in opens', async () => {
  await renderDetail({ arrival: '2027-06-12', allowedActions: ['cancel', 'move'] });

  expect(await screen.findByRole('button', { name: 'Check in from Sat 12 Jun' })).toBeDisabled();
});

test('an imported past stay shows no amount to pay', async () => {
  await renderDetail({ status: 'checked_out', paymentsUnknown: true });

  await screen.findByText('Imported without its payments');
  expect(screen.queryByText(/ due$/)).toBeNull();
});

test('an action that the server does not allow is absent', async () => {
  await renderDetail({ status: 'checked_in', allowedActions: ['check_out', 'move'] });

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'Open bill' });
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('a property with extras has a tile that adds a charge', async () => {
  apiMock.onGet('/extras').reply(200, { items: [{ id: 'extra-1' }] });

  await renderDetail();

  expect(await screen.findByRole('button', { name: 'Add charge' })).toBeOnTheScreen();
});

test('a property without extras has no such tile', async () => {
  apiMock.onGet('/extras').reply(200, { items: [] });

  await renderDetail();

  await screen.findByRole('button', { name: 'Scan ID' });
  expect(screen.queryByRole('button', { name: 'Add charge' })).toBeNull();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderDetail();
    await screen.findByRole('button', { name: 'Check in' });
    await act(() => useConnectionStore.setState({ hasNetwork: false }));
  });

  test.each(['Check in', 'Edit'])('%s is disabled', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Call stays enabled', () => {
    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });
});

test('an overdue arrival is pointed out', async () => {
  await renderDetail({ arrival: '2027-06-09' });

  expect(await screen.findByText(/Expected on 9 Jun/)).toBeOnTheScreen();
});

test('an ended stay that its channel collects is no overdue arrival', async () => {
  await renderDetail({ arrival: '2027-06-08', departure: '2027-06-10', channelCollects: true });

  await screen.findByRole('button', { name: 'Check in' });
  expect(screen.queryByText(/Expected on/)).toBeNull();
});

test('a cancelled option says that it was never confirmed', async () => {
  await renderDetail({
    status: 'cancelled',
    nightsReleased: true,
    holdUntil: '2027-06-09T16:00:00Z',
  });

  expect(await screen.findByText(/ended without being confirmed/)).toBeOnTheScreen();
});

test('a reservation that was booked again offers no next step', async () => {
  await renderDetail({ status: 'cancelled', rebookedAsId: 'reservation-2', allowedActions: [] });

  await screen.findByRole('button', { name: 'Open the new reservation' });
  expect(screen.queryByRole('button', { name: /Book again|Record payment/ })).toBeNull();
});

test('an estimated price is marked', async () => {
  await renderDetail({ priceEstimated: true });

  expect(await screen.findByText('Estimated price')).toBeOnTheScreen();
});

test.each([
  [{ paidAmount: '200.00', balance: '470.00' }, '€470.00 due'],
  [{ paidAmount: '670.00', balance: '0.00' }, 'Paid'],
  [{ paidAmount: '700.00', balance: '-30.00' }, '€30.00 to refund'],
  [{ paidAmount: '200.00', balance: '-200.00', status: 'no_show' }, '€200.00 to refund'],
  [{ billAmount: '0.00', balance: '0.00', status: 'cancelled' }, 'Nothing to pay'],
])('the balance of %j reads "%s"', async (fields, expectedText) => {
  await renderDetail(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Call dials the number without its formatting', async () => {
  await renderDetail({ phone: '+49 (0) 555-010 2030' });

  await pressControl('button', 'Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+495550102030');
});

test('Call without a number says why it is impossible', async () => {
  await renderDetail({ phone: null });

  await pressControl('button', 'Call');

  expect(await screen.findByText('No phone number')).toBeOnTheScreen();
});

test('a device without a phone app says so', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for the URL.'));
  await renderDetail();

  await pressControl('button', 'Call');

  expect(await screen.findByText('This device can’t make calls.')).toBeOnTheScreen();
});

test('a stay that is named after its channel shows that name once', async () => {
  await renderDetail({
    mainGuestName: 'Airbnb',
    isUnnamed: true,
    channelName: 'Airbnb',
    guestCountry: null,
  });

  expect(await screen.findAllByText('Airbnb')).toHaveLength(1);
});

describe('after a fast check-in', () => {
  beforeEach(async () => {
    await renderDetail();
    await screen.findByRole('button', { name: 'Check in' });
    const reservation = buildReservation({ status: 'checked_in', allowedActions: ['check_out'] });
    apiMock.onPost(`${RESERVATION_URL}/check-in`).reply(200, reservation);
    apiMock.onGet(RESERVATION_URL).reply(200, reservation);
    await pressButton('Check in');
  });

  test('the second tap of a double tap does not open Check out', async () => {
    await pressButton('Check out');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByRole('heading', { name: 'Check out' })).toBeNull();
  });

  test('a later tap opens Check out', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await pressButton('Check out');

    expect(await screen.findByRole('heading', { name: 'Check out' })).toBeOnTheScreen();
  });
});
