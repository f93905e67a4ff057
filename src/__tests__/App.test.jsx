import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import { apiMock, createPendingReply } from '../../jest/apiMock';
import { createMemoryTokenStorage, PROPERTY, SESSION } from '../../jest/fixtures';
import { createTestPushService } from '../../jest/pushService';
import { App } from '../App';
import { restoreSession } from '../services/session';

jest.mock('expo-linking', () => ({
  createURL: () => 'keyrack://',
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function launchApp(loadUnlockSettings = async () => ({ isEnabled: false })) {
  const services = {
    tokenStorage: { ...createMemoryTokenStorage(SESSION), loadUnlockSettings },
    biometrics: { getAvailability: async () => 'no_hardware' },
    pushService: createTestPushService(),
  };
  return render(<App apiUrl="https://keyrack.example" services={services} />);
}

function findDashboard() {
  return screen.findByRole('tab', { name: 'Dashboard', selected: true });
}

function changeAppState(appState) {
  AppState.currentState = appState;
  return act(() =>
    AppState.addEventListener.mock.calls.forEach(([, handler]) => handler(appState)),
  );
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
