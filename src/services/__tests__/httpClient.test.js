import { apiMock } from '../../../jest/apiMock';
import { getIsOffline } from '../../stores/connectionStore';
import { sendPublicRequest } from '../httpClient';

test('a response does not hide the failure of a concurrent request', async () => {
  apiMock.onGet('/dashboard').reply(500);
  apiMock.onGet('/properties').reply(async () => {
    await expect(sendPublicRequest({ url: '/dashboard' })).rejects.toThrow();
    return [200, {}];
  });

  await sendPublicRequest({ url: '/properties' });

  expect(getIsOffline()).toBe(true);
});

test('a response to a later request ends the offline state', async () => {
  apiMock.onGet('/dashboard').reply(500);
  apiMock.onGet('/properties').reply(200, {});
  await expect(sendPublicRequest({ url: '/dashboard' })).rejects.toThrow();

  await sendPublicRequest({ url: '/properties' });

  expect(getIsOffline()).toBe(false);
});
