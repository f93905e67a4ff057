import { QueryClient } from '@tanstack/react-query';

import { buildReservation, PROPERTY } from '../../../../jest/fixtures';
import { cacheReservation, listCachedReservations } from '../../../queries/reservations';
import { matchesFilters } from '../cachedReservations';

const RESERVATION = buildReservation({
  createdAt: '2027-04-30T22:30:00Z',
  externalReference: '4471902',
  guests: [{ firstName: 'Žiga', lastName: 'Kovačič' }],
});

test.each([
  [{ q: 'hoffm lena' }, true],
  [{ q: 'kovacic' }, true],
  [{ q: '7f3k' }, true],
  [{ q: '4471' }, true],
  [{ q: 'novak' }, false],
  [{ status: ['confirmed'], channel: ['channel-1'], unit: [], country: ['DE'] }, true],
  [{ status: ['cancelled'] }, false],
  [{ channel: ['channel-2'] }, false],
  [{ unit: ['unit-2'] }, false],
  [{ country: ['unknown'] }, false],
  [{ priceEstimated: true }, false],
  [{ dateField: 'arrival', from: '2027-06-10', to: '2027-06-10' }, true],
  [{ dateField: 'departure', from: '2027-06-10', to: '2027-06-13' }, false],
  [{ dateField: 'stay', from: '2027-06-13', to: '2027-06-30' }, true],
  [{ dateField: 'stay', from: '2027-06-14', to: '2027-06-30' }, false],
  [{ dateField: 'created', from: '2027-05-01', to: '2027-05-01' }, true],
])('the filters %j match: %p', (filters, expected) => {
  expect(matchesFilters(RESERVATION, filters, 'Europe/Ljubljana')).toBe(expected);
});

test('a reservation that is cached twice is listed in its newest version', () => {
  const queryClient = new QueryClient();
  const cancelledReservation = buildReservation({ status: 'cancelled', version: 2 });
  cacheReservation(queryClient, RESERVATION);
  queryClient.setQueryData(['property', PROPERTY.id, 'reservations', {}], {
    pages: [{ items: [cancelledReservation] }],
  });

  expect(listCachedReservations(queryClient, PROPERTY.id)).toEqual([cancelledReservation]);
});

test('the reservations of another property are not listed', () => {
  const queryClient = new QueryClient();
  cacheReservation(queryClient, buildReservation({ propertyId: 'property-2' }));

  expect(listCachedReservations(queryClient, PROPERTY.id)).toEqual([]);
});
