import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';
import { usePreferencesStore } from '../stores/preferencesStore';
import { lightColors } from '../theme/colors';

const IS_ANDROID = Platform.OS === 'android';
const ALERT_CHANNEL_ID = 'alerts';
const CONNECTION_CHANNEL_ID = 'connection';
const LAUNCH_ALERT_KEY = 'launch-alert-id';
// `plugins/withAndroidNotifications.js` adds the icon and the foreground service's type.
const ANDROID_OPTIONS = {
  smallIcon: 'notification_icon',
  color: lightColors.primary,
  pressAction: { id: 'default' },
  onlyAlertOnce: true,
};

/** Creating an existing channel renames it, so the name follows the app's language. */
function createChannel(id, importance) {
  const name = i18n.t(`notifications.androidChannels.${id}`);
  return notifee.createChannel({ id, name, importance, sound: 'default' });
}

/** On Android, Notifee renders a notification's texts as HTML. */
function escapeText(text) {
  return IS_ANDROID ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Returns the alert that launched the app, once: Android repeats it for a launch from Recents. */
async function consumeLaunchAlert() {
  const alert = (await notifee.getInitialNotification())?.notification;
  if (!alert || alert.id === (await AsyncStorage.getItem(LAUNCH_ALERT_KEY))) return null;
  await AsyncStorage.setItem(LAUNCH_ALERT_KEY, alert.id);
  return alert;
}

/** The system's notifications. */
export const notificationTray = {
  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(ALERT_CHANNEL_ID)) ? 'denied' : 'granted';
    }
    // Android reports DENIED before the first request too.
    const isUndetermined = IS_ANDROID
      ? !usePreferencesStore.getState().hasRequestedNotifications
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isUndetermined ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await notifee.requestPermission();
    usePreferencesStore.setState({ hasRequestedNotifications: true });
  },

  openSettings: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),

  /** A tap passes `notification` to the press handler. Its `id` replaces an earlier alert's. */
  async displayAlert({ title, message, notification }) {
    await createChannel(ALERT_CHANNEL_ID, AndroidImportance.HIGH);
    await notifee.displayNotification({
      id: notification.id,
      title: escapeText(title),
      body: escapeText(message),
      data: { notification: JSON.stringify(notification) },
      android: {
        ...ANDROID_OPTIONS,
        channelId: ALERT_CHANNEL_ID,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(message) },
        timestamp: Date.parse(notification.sentAt),
        showTimestamp: true,
      },
      ios: { sound: 'default' },
    });
  },

  dismissAlerts: () => notifee.cancelDisplayedNotifications(),

  setPressHandler(handlePress) {
    function reportPress(alert) {
      if (alert?.data?.notification) handlePress(JSON.parse(alert.data.notification));
    }
    async function handleEvent({ type, detail }) {
      if (type === EventType.PRESS) reportPress(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the tap that launched the app as an event.
    if (IS_ANDROID) consumeLaunchAlert().then(reportPress);
  },
};

/** Android only. It keeps the process, and with it the socket, alive while the app is closed. */
export const foregroundService = {
  async startService() {
    // The service runs for as long as this promise is pending, or until it is stopped.
    notifee.registerForegroundService(() => new Promise(() => {}));
    await createChannel(CONNECTION_CHANNEL_ID, AndroidImportance.LOW);
    await notifee.displayNotification({
      id: 'foreground-service',
      title: i18n.t('notifications.foregroundService.title'),
      body: i18n.t('notifications.foregroundService.message'),
      android: {
        ...ANDROID_OPTIONS,
        channelId: CONNECTION_CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
        ongoing: true,
        autoCancel: false,
      },
    });
  },
  stopService: () => notifee.stopForegroundService(),
  /** Some manufacturers' battery optimisation ends even a foreground service. */
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
