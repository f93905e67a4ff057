import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { createMemoryTokenStorage, SESSION } from '../../../../jest/fixtures';
import {
  buildNotification,
  createTestPushService,
  mockWebSocket,
} from '../../../../jest/pushService';
import { endSession, restoreSession } from '../../../services/session';
import { loadPreferences } from '../../../stores/preferences';
import { startPushDelivery } from '../pushDelivery';

const ACKNOWLEDGEMENT = { type: 'acknowledge', notificationIds: ['notification-1'] };
const PUSH_MESSAGE = { type: 'notifications', items: [buildNotification()] };

async function startRegisteredDevice({ permission, appState = 'background' } = {}) {
  AppState.currentState = appState;
  const webSockets = mockWebSocket();
  const backgroundFetch = { defineTask: jest.fn(), scheduleTask: jest.fn(), cancelTask: jest.fn() };
  const pushService = createTestPushService({ permission, backgroundFetch });
  startPushDelivery('https://keyrack.example', pushService);
  await pushService.registerDevice('token-1');
  const [runBackgroundTask] = backgroundFetch.defineTask.mock.lastCall;
  return { ...pushService, webSocket: webSockets[0], runBackgroundTask };
}

test('a push is displayed in the app’s words', async () => {
  const { tray, webSocket } = await startRegisteredDevice();

  await webSocket.receiveMessage(PUSH_MESSAGE);

  expect(tray.displayAlert.mock.lastCall[0]).toMatchObject({
    title: 'New reservation',
    message: 'Lena Hoffmann\nLake Suite · 10 – 14 Jun · Airbnb',
  });
});

test('a push names its property for a user who has several', async () => {
  const { tray, webSocket } = await startRegisteredDevice();
  const items = [buildNotification({ hasOtherProperties: true })];

  await webSocket.receiveMessage({ type: 'notifications', items });

  expect(tray.displayAlert.mock.lastCall[0].title).toBe('New reservation · Vila Jezero');
});

test('a displayed push is acknowledged', async () => {
  const { webSocket } = await startRegisteredDevice();

  await webSocket.receiveMessage(PUSH_MESSAGE);

  expect(webSocket.sentMessages).toEqual([ACKNOWLEDGEMENT]);
});

test('a push in the background follows a change of the device language', async () => {
  const { tray, webSocket } = await startRegisteredDevice();
  await loadPreferences();
  getLocales.mockReturnValueOnce([{ languageCode: 'sl', regionCode: 'SI' }]);

  await webSocket.receiveMessage(PUSH_MESSAGE);

  expect(tray.displayAlert.mock.lastCall[0].title).toBe('Nova rezervacija');
});

test('a repeated push is displayed once', async () => {
  const { tray, webSocket } = await startRegisteredDevice();

  await webSocket.receiveMessage(PUSH_MESSAGE);
  await webSocket.receiveMessage(PUSH_MESSAGE);

  expect(tray.displayAlert).toHaveBeenCalledTimes(1);
});

test('a push that is repeated while it is being displayed is displayed once', async () => {
  const { tray, webSocket } = await startRegisteredDevice();

  await Promise.all([
    webSocket.receiveMessage(PUSH_MESSAGE),
    webSocket.receiveMessage(PUSH_MESSAGE),
  ]);

  expect(tray.displayAlert).toHaveBeenCalledTimes(1);
});

test('six pushes at once are displayed as one summary', async () => {
  const { tray, webSocket } = await startRegisteredDevice();
  const items = Array.from({ length: 6 }, (_, index) => buildNotification({ id: `id-${index}` }));

  await webSocket.receiveMessage({ type: 'notifications', items });

  expect(tray.displayAlert.mock.calls).toMatchObject([[{ title: '6 new notifications' }]]);
});

test.each([
  ['active', [ACKNOWLEDGEMENT]],
  ['background', []],
])('without the permission, only an open app acknowledges: %s', async (appState, expected) => {
  const { webSocket } = await startRegisteredDevice({ permission: 'denied', appState });

  await webSocket.receiveMessage(PUSH_MESSAGE);

  expect(webSocket.sentMessages).toEqual(expected);
});

describe('with a missed push, the background task', () => {
  let tray;

  beforeEach(async () => {
    apiMock.onGet('/pushes').reply(200, { items: [buildNotification()] });
    apiMock.onPost('/pushes/acknowledge').reply(204);
    const device = await startRegisteredDevice();
    tray = device.tray;
    await device.runBackgroundTask();
  });

  test('authenticates with the device token alone', () => {
    const { headers } = apiMock.history.get[0];
    expect([headers['X-Device-Token'], headers.Authorization]).toEqual(['token-1', undefined]);
  });

  test('displays the push', () => {
    expect(tray.displayAlert).toHaveBeenCalledTimes(1);
  });

  test('acknowledges the push', () => {
    expect(listRequestBodies('post', '/pushes/acknowledge')).toEqual([
      { notificationIds: ['notification-1'] },
    ]);
  });
});

test('the background task forgets a revoked token', async () => {
  apiMock.onGet('/pushes').reply(401, { code: 'unauthorized' });
  const { runBackgroundTask } = await startRegisteredDevice();

  await runBackgroundTask();
  await runBackgroundTask();

  expect(apiMock.history.get).toHaveLength(1);
});

test('a registration that overlaps a revocation leaves the background task scheduled', async () => {
  mockWebSocket();
  let isScheduled = true;
  const backgroundFetch = {
    async scheduleTask() {
      isScheduled = true;
    },
    async cancelTask() {
      await new Promise((resolve) => setTimeout(resolve, 100));
      isScheduled = false;
    },
  };
  const pushService = createTestPushService({ backgroundFetch });

  pushService.unregisterDevice();
  pushService.registerDevice('token-2');
  await jest.advanceTimersByTimeAsync(100);

  expect(isScheduled).toBe(true);
});

test('sign-out closes the socket, stops the service and removes the alerts', async () => {
  await restoreSession(createMemoryTokenStorage(SESSION));
  const { tray, foregroundService, webSocket } = await startRegisteredDevice();

  await endSession();

  expect(webSocket.close).toHaveBeenCalled();
  expect(foregroundService.stopService).toHaveBeenCalled();
  expect(tray.dismissAlerts).toHaveBeenCalled();
});
