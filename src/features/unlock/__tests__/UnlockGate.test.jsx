import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { changeAppState } from '../../../../jest/appState';
import { createMemoryTokenStorage, SESSION } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { AppProviders } from '../../../AppProviders';
import { confirmAction, showErrorToast, showSuccessToast, Text } from '../../../components';
import {
  endSession,
  getCurrentSession,
  prepareSession,
  restoreSession,
  saveSession,
} from '../../../services/session';
import { UnlockGate } from '../components/UnlockGate';

const ENABLED_SETTINGS = { email: SESSION.user.email, isEnabled: true };
const biometrics = { getAvailability: async () => 'available', authenticateUser: jest.fn() };

async function launchApp(outcome, unlockSettings = ENABLED_SETTINGS) {
  const tokenStorage = {
    ...createMemoryTokenStorage(SESSION),
    loadUnlockSettings: async () => unlockSettings,
    saveUnlockSettings: jest.fn(),
  };
  jest.spyOn(tokenStorage, 'loadSession');
  biometrics.authenticateUser.mockResolvedValue(outcome);
  await prepareSession(tokenStorage);
  await render(
    <AppProviders services={{ biometrics, tokenStorage }}>
      <UnlockGate>
        <Text>App content</Text>
        <TextInput aria-label="Guest name" />
      </UnlockGate>
    </AppProviders>,
  );
  return tokenStorage;
}

async function submitPassword() {
  await fireEvent.changeText(await screen.findByLabelText('Password'), 'a password');
  await pressButton('Unlock');
}

// A launch starts without a session in memory.
beforeEach(() => restoreSession(createMemoryTokenStorage(null)));

beforeEach(() => {
  AppState.addEventListener.mockClear();
  apiMock.onPost('/auth/refresh').reply(200, SESSION);
});

test('a successful check opens the app without a request', async () => {
  await launchApp('success');

  expect(await screen.findByText('App content')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('a failed check leaves the tokens unread', async () => {
  const tokenStorage = await launchApp('failed');
  await screen.findByLabelText('Password');

  expect(tokenStorage.loadSession).not.toHaveBeenCalled();
});

test('a launch is locked although the process has kept the session in memory', async () => {
  await restoreSession(createMemoryTokenStorage(SESSION));

  await launchApp('failed');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('a cancelled check offers the password', async () => {
  await launchApp('cancelled');

  await pressButton('Use password');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test.each([
  ['failed', /wasn’t recognised/],
  ['locked_out', /Too many attempts/],
  ['not_enrolled', /No face or fingerprint is set up/],
  ['no_hardware', /isn’t available on this phone/],
])('the outcome %p is explained above the password field', async (outcome, expected) => {
  await launchApp(outcome);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('the password replaces the locked session', async () => {
  apiMock.onPost('/auth/sign-in').reply(200, { ...SESSION, refreshToken: 'refresh-2' });
  apiMock.onPost('/auth/sign-out').reply(204);
  await launchApp('failed');

  await submitPassword();

  expect(await screen.findByText('App content')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]);
});

test('the password is checked for an address that was changed on another phone', async () => {
  const user = { ...SESSION.user, email: 'maja@example.org' };
  apiMock.onPost('/auth/refresh').reply(200, { ...SESSION, user });
  apiMock.onPost('/auth/sign-in').reply(200, { ...SESSION, user });
  await launchApp('failed');

  await submitPassword();
  await screen.findByText('App content');

  expect(listRequestBodies('post', '/auth/sign-in')).toEqual([
    { email: user.email, password: 'a password' },
  ]);
});

test('a changed address is stored for the lock screen', async () => {
  const tokenStorage = await launchApp('success');
  await screen.findByText('App content');

  await act(() =>
    saveSession({ ...SESSION, user: { ...SESSION.user, email: 'maja@example.org' } }),
  );

  expect(tokenStorage.saveUnlockSettings).toHaveBeenCalledWith({
    email: 'maja@example.org',
    isEnabled: true,
  });
});

test('a wrong password keeps the app locked', async () => {
  apiMock.onPost('/auth/sign-in').reply(401, { code: 'unauthorized' });
  await launchApp('failed');

  await submitPassword();

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test.each([
  ['Turn on', true],
  ['Not now', false],
])('the answer %p to the offer is stored', async (answer, isEnabled) => {
  const tokenStorage = await launchApp('success', null);

  await pressButton(answer);

  await waitFor(() =>
    expect(tokenStorage.saveUnlockSettings).toHaveBeenCalledWith({
      ...ENABLED_SETTINGS,
      isEnabled,
    }),
  );
});

describe('on return from the background', () => {
  const FIVE_MINUTES_MS = 5 * 60_000;

  async function launchUnlockedApp(unlockSettings) {
    await launchApp('success', unlockSettings);
    await screen.findByText('App content');
    biometrics.authenticateUser.mockResolvedValue('failed');
  }

  async function returnFromBackground(elapsedMs) {
    await changeAppState('background');
    jest.setSystemTime(Date.now() + elapsedMs);
    await changeAppState('active');
  }

  async function unlockWithBiometrics() {
    await screen.findByLabelText('Password');
    biometrics.authenticateUser.mockResolvedValue('success');
    await pressButton('Use face or fingerprint');
  }

  test.each([
    ['five minutes', FIVE_MINUTES_MS],
    ['the clock was set back', -1000],
  ])('the app is locked after %s', async (_, elapsedMs) => {
    await launchUnlockedApp();

    await returnFromBackground(elapsedMs);

    expect(await screen.findByLabelText('Password')).toBeVisible();
    expect(screen.queryByText('App content')).toBeNull();
  });

  test('the app stays open before five minutes have passed', async () => {
    await launchUnlockedApp();

    await returnFromBackground(FIVE_MINUTES_MS - 1000);

    expect(screen.getByText('App content')).toBeVisible();
  });

  test('the app stays open without biometric unlock', async () => {
    await launchUnlockedApp({ ...ENABLED_SETTINGS, isEnabled: false });

    await returnFromBackground(FIVE_MINUTES_MS);

    expect(screen.getByText('App content')).toBeVisible();
  });

  test('the content is already hidden in the background', async () => {
    await launchUnlockedApp();

    await changeAppState('background');

    expect(screen.queryByText('App content')).toBeNull();
  });

  test('typed text survives the lock', async () => {
    await launchUnlockedApp();
    await fireEvent.changeText(screen.getByLabelText('Guest name'), 'Ana');
    await returnFromBackground(FIVE_MINUTES_MS);

    await unlockWithBiometrics();

    expect(await screen.findByLabelText('Guest name')).toHaveDisplayValue('Ana');
  });

  test('an open dialog waits for the unlock', async () => {
    await launchUnlockedApp();
    await act(() => void confirmAction({ title: 'Remove Ana?', confirmLabel: 'Remove' }));

    await returnFromBackground(FIVE_MINUTES_MS);
    expect(screen.queryByText('Remove Ana?')).toBeNull();
    await unlockWithBiometrics();

    expect(await screen.findByText('Remove Ana?')).toBeOnTheScreen();
  });

  test('a toast is not shown above the lock', async () => {
    await launchUnlockedApp();
    await act(() => showSuccessToast('Ana checked in'));

    await returnFromBackground(FIVE_MINUTES_MS);
    await screen.findByLabelText('Password');

    expect(screen.queryByText('Ana checked in')).toBeNull();
  });

  describe('an error that occurs behind the lock', () => {
    const MESSAGE = 'Ana was not checked in';

    beforeEach(async () => {
      await launchUnlockedApp();
      await returnFromBackground(FIVE_MINUTES_MS);
      await act(() => showErrorToast(MESSAGE));
    });

    test('is shown after the unlock', async () => {
      await unlockWithBiometrics();

      expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
    });

    test('is not shown after a sign-out', async () => {
      await act(() => endSession());

      expect(screen.queryByText(MESSAGE)).toBeNull();
    });
  });

  test('the password keeps the session that receives the pushes', async () => {
    apiMock.onPost('/auth/sign-in').reply(200, { ...SESSION, refreshToken: 'refresh-2' });
    apiMock.onPost('/auth/sign-out').reply(204);
    await launchUnlockedApp();
    await returnFromBackground(FIVE_MINUTES_MS);

    await submitPassword();
    await screen.findByText('App content');

    expect(getCurrentSession()).toEqual(SESSION);
    expect(listRequestBodies('post', '/auth/sign-out')).toEqual([{ refreshToken: 'refresh-2' }]);
  });

  test('the lock screen can ask to sign out', async () => {
    await launchUnlockedApp();
    await returnFromBackground(FIVE_MINUTES_MS);

    await pressButton('Sign out');

    expect(screen.getByText('Sign out of Keyrack?')).toBeOnTheScreen();
  });
});
