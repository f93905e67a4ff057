import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { backgroundFetch } from './backgroundFetch';
import { createPushService } from './createPushService';
import { foregroundService, notificationTray } from './notificationTray';

const TOKEN_KEY = 'device-token';
// Unlike the session, the token is read by the background task while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const deviceTokenStorage = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};

export const pushService = createPushService({
  platform: Platform.OS,
  tray: notificationTray,
  deviceTokenStorage,
  backgroundFetch,
  foregroundService: Platform.OS === 'android' ? foregroundService : null,
});
