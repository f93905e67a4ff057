import { QueryClient } from '@tanstack/react-query';

import { buildContact } from './contactFixtures';
import { evictContact } from '../../../queries/contacts';
import { buildPropertyKey, NOTIFICATIONS_QUERY_KEY } from '../../../queries/keys';
import * as resources from '../../../queries/resources';

const RESERVATION_KEY = buildPropertyKey('property-1', resources.RESERVATION, 'reservation-1');

async function readAfterEviction(queryKey, data) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, data);
  await evictContact(queryClient, buildContact());
  return queryClient.getQueryData(queryKey);
}

test.each([
  ['id', RESERVATION_KEY, { contactId: 'contact-1' }],
  ['name', NOTIFICATIONS_QUERY_KEY, [{ parameters: { guestName: 'Lena Hoffmann' } }]],
])('a response with the %s of the contact is evicted', async (_, queryKey, data) => {
  expect(await readAfterEviction(queryKey, data)).toBeUndefined();
});

test('a response about another person stays cached', async () => {
  const data = { contactId: 'contact-2', mainGuestName: 'Jonas Hoffmann' };

  expect(await readAfterEviction(RESERVATION_KEY, data)).toEqual(data);
});
