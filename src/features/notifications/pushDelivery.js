import { describeNotification } from './notificationKinds';
import { clearOpenedNotification, openNotification } from './openedNotificationStore';
import { applyLanguage, i18n } from '../../i18n';
import { httpClient } from '../../services/httpClient';
import { loadPreferences } from '../../stores/preferences';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { joinDetails } from '../../utils/text';

const MAX_SEPARATE_ALERT_COUNT = 5;

function buildAlert(notification) {
  const { title, message } = describeNotification(notification);
  const propertyName = notification.hasOtherProperties && notification.propertyName;
  return { title: joinDetails(title, propertyName), message, notification };
}

function buildAlerts(notifications) {
  if (notifications.length <= MAX_SEPARATE_ALERT_COUNT) return notifications.map(buildAlert);
  const { id, sentAt } = notifications.at(-1);
  const title = i18n.t('notifications.summary.title', { count: notifications.length });
  // Without a kind and a reservation, a tap opens the inbox.
  const notification = { id, sentAt, read: true };
  return [{ title, message: i18n.t('notifications.summary.message'), notification }];
}

async function displayAlerts(tray, notifications) {
  // After a launch for the background task, nothing else has loaded the language.
  if (!usePreferencesStore.persist.hasHydrated()) await loadPreferences();
  // The phone's language can change while no screen is mounted.
  await applyLanguage(usePreferencesStore.getState().language);
  if ((await tray.getPermission()) !== 'granted') return;
  for (const alert of buildAlerts(notifications)) await tray.displayAlert(alert);
}

/** A locked session has no `user`, but still receives pushes. */
function hasSession({ user, unlockSettings }) {
  return Boolean(user || unlockSettings);
}

/** Entry points call this outside React, because pushes also arrive while no screen is mounted. */
export function startPushDelivery(apiUrl, pushService) {
  httpClient.defaults.baseURL = apiUrl;
  pushService.onReceive((notifications) => displayAlerts(pushService.tray, notifications));
  pushService.onOpen(openNotification);
  pushService.startListening();
  useSessionStore.subscribe((state, previousState) => {
    if (hasSession(state) || !hasSession(previousState)) return;
    clearOpenedNotification();
    pushService.unregisterDevice();
  });
}
