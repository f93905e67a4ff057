import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { createMemoryTokenStorage, SESSION } from '../../../../jest/fixtures';
import { pressButton } from '../../../../jest/interactions';
import { AppProviders } from '../../../AppProviders';
import { Text } from '../../../components';
import { prepareSession, restoreSession } from '../../../services/session';
import { UnlockGate } from '../components/UnlockGate';

const ENABLED_SETTINGS = { email: SESSION.user.email, isEnabled: true };

async function launchApp(outcome, unlockSettings = ENABLED_SETTINGS) {
  const tokenStorage = {
    ...createMemoryTokenStorage(SESSION),
    loadUnlockSettings: async () => unlockSettings,
    saveUnlockSettings: jest.fn(),
  };
  jest.spyOn(tokenStorage, 'loadSession');
  const biometrics = {
    getAvailability: async () => 'available',
    authenticateUser: async () => outcome,
  };
  await prepareSession(tokenStorage);
  await render(
    <AppProviders services={{ biometrics, tokenStorage }}>
      <UnlockGate>
        <Text>App content</Text>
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
