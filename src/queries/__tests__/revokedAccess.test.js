import Toast from 'react-native-toast-message';

import { AS_OWNER, AS_STAFF } from '../../../jest/fixtures';
import { createQueryClient } from '../queryClient';
import { eraseRevokedData } from '../revokedAccess';

const OWNED = { id: 'property-1', name: 'Vila Jezero', ...AS_OWNER };
const STATISTICS_KEY = ['property', OWNED.id, 'statistics'];
const INBOX_KEY = ['notifications', 'inbox'];

test.each([
  ['removal erases', [], undefined],
  ['demotion to staff erases', [{ ...OWNED, ...AS_STAFF }], undefined],
  ['unchanged access keeps', [OWNED], 'revenue'],
])('%s the cached data of the property', (_, properties, expected) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(STATISTICS_KEY, 'revenue');

  eraseRevokedData(queryClient, [OWNED], properties);

  expect(queryClient.getQueryData(STATISTICS_KEY)).toBe(expected);
});

test('removal erases the cached inbox, which names the guests of the property', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(INBOX_KEY, 'Lena Hoffmann');

  eraseRevokedData(queryClient, [OWNED], []);

  expect(queryClient.getQueryData(INBOX_KEY)).toBeUndefined();
});

test('a changed role is reported, because screens close with it', () => {
  const showToast = jest.spyOn(Toast, 'show');

  eraseRevokedData(createQueryClient(), [OWNED], [{ ...OWNED, ...AS_STAFF }]);

  expect(showToast.mock.lastCall[0].text1).toBe('Your role at Vila Jezero is now: Staff');
});
