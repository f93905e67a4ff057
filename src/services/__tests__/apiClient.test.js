import { apiMock, listRequestBodies } from '../../../jest/apiMock';
import { createMemoryTokenStorage, SESSION } from '../../../jest/fixtures';
import { useConnectionStore } from '../../stores/connectionStore';
import { sendRequest } from '../apiClient';
import { endSession, restoreSession } from '../session';

const REFRESHED_SESSION = { ...SESSION, accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED = [401, { code: 'unauthorized', message: 'The access token has expired.' }];

let tokenStorage;

beforeEach(async () => {
  tokenStorage = createMemoryTokenStorage(SESSION);
  await restoreSession(tokenStorage);
});

test('a request times out after 15 seconds', async () => {
  apiMock.onGet('/units').reply(200, {});

  await sendRequest({ url: '/units' });

  expect(apiMock.history.get[0].timeout).toBe(15_000);
});

test('a refusal carries the code and the details of the response', async () => {
  apiMock.onGet('/units').reply(429, { code: 'rate_limited', message: '', retryAfterSeconds: 9 });

  await expect(sendRequest({ url: '/units' })).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 9 },
  });
});

test.each([
  ['network failure', (handler) => handler.networkError()],
  ['timeout', (handler) => handler.timeout()],
  ['5xx response', (handler) => handler.reply(502, 'Bad Gateway')],
])('a %s marks the server as unreachable', async (_, configureFailure) => {
  configureFailure(apiMock.onGet('/units'));

  await expect(sendRequest({ url: '/units' })).rejects.toMatchObject({ code: 'unreachable' });

  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

describe('with an expired access token', () => {
  beforeEach(() => {
    apiMock
      .onGet('/units')
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer access-2' ? [200, { items: [] }] : UNAUTHORIZED,
      );
  });

  test('concurrent requests share one refresh', async () => {
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_SESSION);

    await Promise.all([sendRequest({ url: '/units' }), sendRequest({ url: '/units' })]);

    expect(listRequestBodies('post', '/auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('the rotated tokens are stored', async () => {
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_SESSION);

    await sendRequest({ url: '/units' });

    expect(await tokenStorage.loadSession()).toEqual(REFRESHED_SESSION);
  });

  test('a rejected refresh token ends the session', async () => {
    apiMock.onPost('/auth/refresh').reply(...UNAUTHORIZED);

    await expect(sendRequest({ url: '/units' })).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await tokenStorage.loadSession()).toBeNull();
  });

  test('a network failure during the refresh keeps the session', async () => {
    apiMock.onPost('/auth/refresh').networkError();

    await expect(sendRequest({ url: '/units' })).rejects.toMatchObject({ code: 'unreachable' });

    expect(await tokenStorage.loadSession()).toEqual(SESSION);
  });

  test('a refresh that completes after sign-out does not restore the session', async () => {
    apiMock.onPost('/auth/refresh').reply(async () => {
      await endSession();
      return [200, REFRESHED_SESSION];
    });

    await expect(sendRequest({ url: '/units' })).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await tokenStorage.loadSession()).toBeNull();
  });
});
