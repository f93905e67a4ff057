import { apiMock, listRequestBodies } from '../../../jest/apiMock';
import { createMemoryTokenStorage, SESSION } from '../../../jest/fixtures';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { sendRequest } from '../apiClient';
import { signOut } from '../auth';
import {
  endSession,
  getCurrentSession,
  refreshSession,
  restoreSession,
  saveSession,
} from '../session';

const REFRESHED_SESSION = { ...SESSION, accessToken: 'access-2', refreshToken: 'refresh-2' };
const STORAGE_ERROR = new Error('The Keychain is locked.');

let tokenStorage;

beforeEach(async () => {
  tokenStorage = createMemoryTokenStorage(SESSION);
  await restoreSession(tokenStorage);
});

describe('when storing refreshed tokens fails', () => {
  beforeEach(async () => {
    jest.spyOn(tokenStorage, 'saveSession').mockRejectedValueOnce(STORAGE_ERROR);
    apiMock.onPost('/auth/refresh').reply(200, REFRESHED_SESSION);
    await refreshSession();
  });

  test('the new tokens are used', () => {
    expect(getCurrentSession()).toEqual(REFRESHED_SESSION);
  });

  test('the next request stores them', async () => {
    apiMock.onGet('/units').reply(200, {});

    await sendRequest({ url: '/units' });

    expect(await tokenStorage.loadSession()).toEqual(REFRESHED_SESSION);
  });
});

test('sign-out revokes tokens that cannot be deleted from the phone', async () => {
  jest.spyOn(tokenStorage, 'deleteSession').mockRejectedValueOnce(STORAGE_ERROR);
  apiMock.onPost('/auth/sign-out').reply(204);

  await signOut();

  expect(listRequestBodies('post', '/auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]);
});

test('a sign-in clears the reason of the previous sign-out', async () => {
  await endSession('password_changed');

  await saveSession(SESSION);

  expect(usePreferencesStore.getState().signOutReason).toBeNull();
});
