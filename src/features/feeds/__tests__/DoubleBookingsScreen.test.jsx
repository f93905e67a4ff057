import { screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF, buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { DoubleBookingsScreen } from '../screens/DoubleBookingsScreen';

const DOUBLE_BOOKING = {
  id: 'event-1',
  unitName: 'Unit A',
  channelName: 'Airbnb',
  arrival: '2027-06-11',
  departure: '2027-06-13',
  guestName: null,
  externalReference: 'HMAAAA0001',
  reservationId: null,
  conflictingReservations: [buildReservation()],
};
const QUOTE = { unitId: 'unit-2', unitName: 'Unit B', maxGuests: 4, violations: [] };

async function openFreeUnits(quote) {
  apiMock.onGet('/double-bookings').reply(200, { items: [DOUBLE_BOOKING] });
  apiMock.onGet('/availability').reply(200, { items: [quote] });
  await renderScreen(DoubleBookingsScreen, { property: AS_STAFF });
  await pressControl('button', 'Choose a free unit');
}

test('pressing a free unit puts the booking there', async () => {
  apiMock.onPost().reply(200, buildReservation());
  await openFreeUnits({ ...QUOTE, isFree: true });

  await pressControl('button', /Unit B/);

  await screen.findByText('Double booking resolved');
  expect(listRequestBodies('post', '/double-bookings/event-1/assign')).toEqual([
    { unitId: 'unit-2' },
  ]);
});

test('a taken unit is not offered', async () => {
  await openFreeUnits({ ...QUOTE, isFree: false, isHeld: true });

  expect(await screen.findByText('No unit is free for all these nights')).toBeOnTheScreen();
});

test('the empty state says that there are none', async () => {
  apiMock.onGet('/double-bookings').reply(200, { items: [] });

  await renderScreen(DoubleBookingsScreen);

  expect(await screen.findByText('No double bookings')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  apiMock.onGet('/double-bookings').reply(429, { code: 'rate_limited' });

  await renderScreen(DoubleBookingsScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
