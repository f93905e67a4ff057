import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF } from '../../../../jest/fixtures';
import { createTestPushService } from '../../../../jest/pushService';
import { renderScreen } from '../../../../jest/renderScreen';
import { useForegroundService } from '../hooks/useForegroundService';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';

const PREFERENCES_URL = '/notification-preferences';

function SettingsWithService() {
  useForegroundService({ isRegistered: true });
  return <NotificationSettingsScreen />;
}

async function renderSettings({ property, ...parts } = {}) {
  apiMock.onGet(PREFERENCES_URL).reply(200, { kinds: { modified: true }, mailFallback: true });
  const pushService = createTestPushService(parts);
  await renderScreen(SettingsWithService, { property, services: { pushService } });
  await screen.findByText('Changes');
  return pushService;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test.each([
  ['Changes', { kinds: { modified: false } }],
  ['E-mail what I miss', { mailFallback: false }],
])('the switch "%s" moves at once and saves only its value', async (name, expectedBody) => {
  apiMock.onPut(PREFERENCES_URL).reply(createPendingReply);
  await renderSettings();

  await userEvent.press(getSwitch(name));

  await waitFor(() => expect(getSwitch(name)).not.toBeChecked());
  expect(listRequestBodies('put', PREFERENCES_URL)).toEqual([expectedBody]);
});

test('a switch moves back when saving fails', async () => {
  apiMock.onPut(PREFERENCES_URL).networkError();
  await renderSettings();

  await userEvent.press(getSwitch('Changes'));

  await screen.findByText(/may or may not have gone through/);
  await waitFor(() => expect(getSwitch('Changes')).toBeChecked());
});

test('staff have no switch for an alert that only owners get', async () => {
  await renderSettings({ property: AS_STAFF });

  expect(screen.queryByText('Guest registration stops')).toBeNull();
});

test('"Stay connected" starts the foreground service', async () => {
  AppState.currentState = 'active';
  const { foregroundService } = await renderSettings();

  await userEvent.press(getSwitch('Stay connected'));

  expect(foregroundService.startService).toHaveBeenCalledTimes(1);
});

test('a phone without a foreground service is told about the delay instead', async () => {
  await renderSettings({ foregroundService: null });

  expect(screen.getByText(/hours late/)).toBeOnTheScreen();
  expect(screen.queryByText('Stay connected')).toBeNull();
});

describe('with battery optimisation', () => {
  async function renderOptimizedSettings() {
    const { foregroundService } = createTestPushService();
    foregroundService.isBatteryOptimized.mockResolvedValue(true);
    await renderSettings({ foregroundService });
    return foregroundService;
  }

  test('nothing is offered while "Stay connected" is off', async () => {
    await renderOptimizedSettings();

    expect(screen.queryByText('Open battery settings')).toBeNull();
  });

  test('"Stay connected" offers the battery settings', async () => {
    const foregroundService = await renderOptimizedSettings();
    await userEvent.press(getSwitch('Stay connected'));

    await userEvent.press(await screen.findByText('Open battery settings'));

    expect(foregroundService.openBatterySettings).toHaveBeenCalledTimes(1);
  });

  test('the offer ends when the user returns with the optimisation off', async () => {
    const foregroundService = await renderOptimizedSettings();
    await userEvent.press(getSwitch('Stay connected'));
    await screen.findByText('Open battery settings');

    foregroundService.isBatteryOptimized.mockResolvedValue(false);
    await act(() => focusManager.onFocus());

    await waitFor(() => expect(screen.queryByText('Open battery settings')).toBeNull());
  });
});
