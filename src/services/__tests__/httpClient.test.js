import { apiMock } from '../../../jest/apiMock';
import { getIsOffline } from '../../stores/connectionStore';
import { fetchCsvFile } from '../exports';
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

describe.each([
  ['an HTML page', '<h1>Log in to the Wi-Fi</h1>', { 'Content-Type': 'text/html; charset=utf-8' }],
  ['a page without a content type', '<h1>Log in to the Wi-Fi</h1>', {}],
  ['an empty body', '', {}],
])('when a proxy answers 200 with %s', (_description, body, headers) => {
  test.each([
    ['a read', () => sendPublicRequest({ url: '/dashboard' })],
    ['a write', () => sendPublicRequest({ method: 'DELETE', url: '/blocks/block-1' })],
    ['a download', () => fetchCsvFile('nights.csv', '/exports/nights')],
  ])('%s fails and the app is offline', async (_kind, sendTestedRequest) => {
    apiMock.onAny().reply(200, body, headers);

    await expect(sendTestedRequest()).rejects.toMatchObject({ code: 'unreachable' });
    expect(getIsOffline()).toBe(true);
  });
});

test('an HTML page is not accepted as a binary download', async () => {
  apiMock.onGet().reply(200, new ArrayBuffer(8), { 'Content-Type': 'text/html' });

  const download = sendPublicRequest({ url: '/file', responseType: 'arraybuffer' });

  await expect(download).rejects.toMatchObject({ code: 'unreachable' });
});

test('a 204 response needs no body', async () => {
  apiMock.onDelete().reply(204, '');

  await sendPublicRequest({ method: 'DELETE', url: '/blocks/block-1' });

  expect(getIsOffline()).toBe(false);
});
