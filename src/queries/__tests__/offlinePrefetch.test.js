import { apiMock } from '../../../jest/apiMock';
import { buildReservation, PROPERTY } from '../../../jest/fixtures';
import { buildChannelsQuery } from '../channels';
import { prefetchReservations } from '../offlinePrefetch';
import { createQueryClient } from '../queryClient';
import { buildReservationQuery, cacheReservation } from '../reservations';
import { buildUnitsQuery } from '../units';

const TODAY = '2027-06-10';

beforeEach(() => {
  apiMock.onGet('/dashboard').reply(200, {});
  apiMock.onGet('/housekeeping').reply(200, {});
  apiMock.onGet('/channels').reply(200, { items: [{ name: 'Direct' }] });
  apiMock.onGet('/units').reply(200, { items: [{ name: 'Unit A' }] });
});

test.each([
  ['channels', buildChannelsQuery, 'Direct'],
  ['units', buildUnitsQuery, 'Unit A'],
])('the %s are cached for the list filters', async (_resource, buildQuery, name) => {
  const queryClient = createQueryClient();
  apiMock.onGet('/offline/reservations').reply(200, { items: [] });

  await prefetchReservations(queryClient, PROPERTY.id, TODAY);

  expect(queryClient.getQueryData(buildQuery(PROPERTY.id).queryKey)).toEqual([{ name }]);
});

test('300 reservations take six requests', async () => {
  const items = Array.from({ length: 300 }, (_, index) => buildReservation({ id: `id-${index}` }));
  apiMock.onGet('/offline/reservations').reply(200, { items });

  await prefetchReservations(createQueryClient(), PROPERTY.id, TODAY);

  expect(apiMock.history.get).toHaveLength(6);
});

test('the result of a write during the prefetch is kept', async () => {
  const queryClient = createQueryClient();
  apiMock.onGet('/offline/reservations').reply(() => {
    jest.advanceTimersByTime(1);
    cacheReservation(queryClient, buildReservation({ version: 2 }));
    return [200, { items: [buildReservation({ version: 1 })] }];
  });

  await prefetchReservations(queryClient, PROPERTY.id, TODAY);

  const { queryKey } = buildReservationQuery(PROPERTY.id, 'reservation-1');
  expect(queryClient.getQueryData(queryKey).version).toBe(2);
});
