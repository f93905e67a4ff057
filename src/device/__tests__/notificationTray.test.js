// Only Notifee's native module is mocked, so its own validation checks each call.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { buildNotification } from '../../../jest/pushService';

const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(async () => ({})),
};
NativeModules.NotifeeApiModule = nativeModule;
const { foregroundService, notificationTray } = require('../notificationTray');

const PRESS_EVENT_TYPE = 1;
const DENIED_STATUS = 0;
const INITIAL_STATUS = Platform.select({ ios: -1, android: DENIED_STATUS });

function getLastAlert() {
  return nativeModule.displayNotification.mock.lastCall[0];
}

test('a tap on an alert reports its notification', async () => {
  const handlePress = jest.fn();
  const notification = buildNotification();
  notificationTray.setPressHandler(handlePress);
  await notificationTray.displayAlert({ title: 'New reservation', message: 'Lena', notification });

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification: getLastAlert() },
  });

  expect(handlePress).toHaveBeenCalledWith(notification);
});

test('markup in a guest’s name is displayed as text', async () => {
  const notification = buildNotification();

  await notificationTray.displayAlert({ title: 'New', message: '<b>A & B', notification });

  expect(getLastAlert().body).toBe(
    Platform.select({ ios: '<b>A & B', android: '&lt;b>A &amp; B' }),
  );
});

test('the permission is undetermined before it is requested', async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: INITIAL_STATUS });

  expect(await notificationTray.getPermission()).toBe('undetermined');
});

test('the permission is denied after a refused request', async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: DENIED_STATUS });

  await notificationTray.requestPermission();

  expect(await notificationTray.getPermission()).toBe('denied');
});

/** Launches the app with the intent of an alert, and returns the ids that it opens. */
async function launchFromAlert(id) {
  const handlePress = jest.fn();
  const data = { notification: JSON.stringify(buildNotification({ id })) };
  nativeModule.getInitialNotification.mockResolvedValueOnce({ notification: { id, data } });
  notificationTray.setPressHandler(handlePress);
  await jest.advanceTimersByTimeAsync(0);
  return handlePress.mock.calls.map(([notification]) => notification.id);
}

if (Platform.OS === 'android') {
  test('a launch from Recents does not open the previous launch’s alert again', async () => {
    await launchFromAlert('notification-1');

    expect(await launchFromAlert('notification-1')).toEqual([]);
  });

  test('a launch from another alert opens it', async () => {
    await launchFromAlert('notification-1');

    expect(await launchFromAlert('notification-2')).toEqual(['notification-2']);
  });

  test('the foreground service starts with an ongoing notification', async () => {
    await foregroundService.startService();

    expect(getLastAlert().android).toMatchObject({ asForegroundService: true, ongoing: true });
  });
}
