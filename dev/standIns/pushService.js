import { notificationTray } from './notificationTray';
import { createPushService } from '../../src/device/createPushService';
import { sendRequest } from '../../src/services/apiClient';
import { fetchProperties } from '../../src/services/properties';
import { fetchReservation } from '../../src/services/reservations';

const DASHBOARD_LISTS_BY_KIND = { new: 'newestReservations', arrival_today: 'arrivals' };

async function doNothing() {}

/** Uses the real socket. A browser has no background task, so it need not store the token. */
export const pushService = createPushService({
  platform: 'android',
  tray: notificationTray,
  deviceTokenStorage: { saveToken: doNothing, deleteToken: doNothing },
  backgroundFetch: { defineTask: doNothing, scheduleTask: doNothing, cancelTask: doNothing },
  foregroundService: {
    startService: doNothing,
    stopService: doNothing,
    isBatteryOptimized: async () => true,
    openBatterySettings: doNothing,
  },
});

/** Emits "new" for the first property's newest reservation, or "arrival_today" for an arrival. */
globalThis.emitScriptedPush = async function emitScriptedPush(kind) {
  const [{ id: propertyId }] = await fetchProperties();
  const dashboard = await sendRequest({ url: '/dashboard', params: { propertyId } });
  const reservation = await fetchReservation(dashboard[DASHBOARD_LISTS_BY_KIND[kind]][0].id);
  const { mainGuestName: guestName, unitName, channelName, arrival, departure } = reservation;
  await pushService.receiveNotifications([
    {
      id: crypto.randomUUID(),
      kind,
      propertyId,
      reservationId: reservation.id,
      parameters: { guestName, unitName, channelName, arrival, departure },
      sentAt: new Date().toISOString(),
      // The server has no row to mark as read.
      read: true,
    },
  ]);
};
