import { act, render, screen, waitFor } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../jest/apiMock';
import { changeAppState } from '../../jest/appState';
import { createMemoryTokenStorage, PROPERTY, SESSION } from '../../jest/fixtures';
import { createTestPushService } from '../../jest/pushService';
import { App } from '../App';
import { signOut } from '../services/auth';
import { getCurrentSession, restoreSession } from '../services/session';

jest.mock('expo-linking', () => ({
  createURL: () => 'keyrack://',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function launchApp(loadUnlockSettings = async () => ({ isEnabled: false })) {
  return launchWithStorage({ ...createMemoryTokenStorage(SESSION), loadUnlockSettings });
}

function launchWithStorage(tokenStorage) {
  const services = {
    tokenStorage: { loadUnlockSettings: async () => null, ...tokenStorage },
    biometrics: { getAvailability: async () => 'no_hardware' },
    pushService: createTestPushService(),
  };
  return render(<App apiUrl="https://keyrack.example" services={services} />);
}

function findDashboard() {
  return screen.findByRole('tab', { name: 'Dashboard', selected: true });
}

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  addEventListener.mockClear();
  getLinkingURL.mockReturnValue(null);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  apiMock.onGet('/properties').reply(200, { items: [PROPERTY] });
  apiMock.onAny().reply(createPendingReply);
  await restoreSession(createMemoryTokenStorage(null));
});

if (Platform.OS === 'ios') {
  test('a launch in the background of a locked phone keeps the user signed in', async () => {
    AppState.currentState = 'background';
    await launchApp(async () => {
      if (AppState.currentState === 'background') throw new Error('The Keychain is locked.');
      return { isEnabled: false };
    });

    await changeAppState('active');

    expect(await findDashboard()).toBeOnTheScreen();
  });
}

describe('when the process outlives the closed app', () => {
  async function reopenApp() {
    await screen.unmount();
    await launchApp();
  }

  test('the link of the previous launch is not opened again', async () => {
    getLinkingURL.mockReturnValue('keyrack://account');
    await launchApp();
    await screen.findByText('Change password');

    await reopenApp();

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('a link that arrived while the app was open is not opened again', async () => {
    await launchApp();
    await findDashboard();
    getLinkingURL.mockReturnValue('keyrack://account');
    addEventListener.mock.calls.forEach(([, handler]) => handler({ url: 'keyrack://account' }));

    await reopenApp();

    expect(await findDashboard()).toBeOnTheScreen();
  });
});

describe('after a sign-out without a connection', () => {
  let tokenStorage;

  function restoreConnection() {
    apiMock.reset();
    apiMock.onPost('/auth/sign-out').reply(204);
  }

  function waitForRevocation() {
    return waitFor(() =>
      expect(listRequestBodies('post', '/auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]),
    );
  }

  beforeEach(async () => {
    tokenStorage = createMemoryTokenStorage(SESSION);
    apiMock.reset();
    apiMock.onAny().networkError();
    await launchWithStorage(tokenStorage);
    await screen.findByText('Can’t reach Keyrack');
    await act(signOut);
    await screen.findByText('Welcome back');
  });

  test('the token is revoked when the connection returns', async () => {
    restoreConnection();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    await waitForRevocation();
    expect(await tokenStorage.loadPendingRevocations()).toEqual([]);
  });

  test('the token is revoked at the next launch', async () => {
    await screen.unmount();
    restoreConnection();

    await launchWithStorage(tokenStorage);

    await waitForRevocation();
    expect(await tokenStorage.loadPendingRevocations()).toEqual([]);
  });
});

describe('when the server has ended the session', () => {
  function rejectTokens(reason) {
    apiMock.reset();
    apiMock.onAny().reply(401, { code: 'unauthorized', reason });
  }

  test.each([
    ['account_deleted', /account was deleted/],
    ['password_changed', /password was changed/],
    ['password_reset', /password was reset/],
    ['session_expired', /has expired/],
    ['token_reused', /A copy of this phone’s sign-in/],
  ])('Sign in explains the reason %p', async (reason, expectedText) => {
    rejectTokens(reason);

    await launchApp();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a name and an e-mail that were changed on another phone replace the stored ones', async () => {
  const changedFields = { displayName: 'Maja Novak', email: 'maja@example.org' };
  apiMock.reset();
  apiMock.onGet('/account').reply(200, { ...SESSION.user, ...changedFields, language: 'sl' });
  apiMock.onAny().reply(createPendingReply);

  await launchApp();

  await waitFor(() =>
    expect(getCurrentSession().user).toEqual({ ...SESSION.user, ...changedFields }),
  );
});
