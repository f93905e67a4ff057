import { Platform } from 'react-native';

import { backgroundFetch } from './backgroundFetch';
import { createPushService } from './createPushService';
import { deviceTokenStorage } from './deviceTokenStorage';
import { foregroundService, notificationTray } from './notificationTray';

export const pushService = createPushService({
  platform: Platform.OS,
  tray: notificationTray,
  deviceTokenStorage,
  backgroundFetch,
  foregroundService: Platform.OS === 'android' ? foregroundService : null,
});
