import { AppState } from 'react-native';

import { LiveUpdateSocket } from '../services/LiveUpdateSocket';
import { acknowledgePushes, fetchPushes } from '../services/pushes';
import { useConnectionStore } from '../stores/connectionStore';

function createEmitter() {
  const handlers = new Set();
  return {
    addHandler(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (value) => Promise.all([...handlers].map((handler) => handler(value))),
  };
}

/**
 * Builds the PushService on the server's socket. The arguments are the platform's parts, with the
 * shapes of `notificationTray.js`, `pushService.js` and `backgroundFetch.js`.
 * `foregroundService` is null on a platform that has none.
 */
export function createPushService({
  platform,
  tray,
  deviceTokenStorage,
  backgroundFetch,
  foregroundService,
}) {
  const receiveEmitter = createEmitter();
  const openEmitter = createEmitter();
  const changeEmitter = createEmitter();
  // Until it is acknowledged, a push is repeated to each new socket and to the background task.
  const deliveriesById = new Map();
  let socket = null;
  let pendingCleanup = null;

  function startDelivery(notifications) {
    const delivery = receiveEmitter.emit(notifications);
    notifications.forEach(({ id }) => deliveriesById.set(id, delivery));
    delivery.catch(() => notifications.forEach(({ id }) => deliveriesById.delete(id)));
  }

  /** Passes new notifications to the handlers, and resolves to the ids to acknowledge. */
  async function receiveNotifications(notifications) {
    const newNotifications = notifications.filter(({ id }) => !deliveriesById.has(id));
    if (newNotifications.length > 0) startDelivery(newNotifications);
    await Promise.all(notifications.map(({ id }) => deliveriesById.get(id)));
    // Unless `isVisible`, the notifications stay unacknowledged, and the server mails them.
    const isVisible =
      AppState.currentState === 'active' || (await tray.getPermission()) === 'granted';
    return isVisible ? notifications.map(({ id }) => id) : [];
  }

  async function handleMessage({ type, items }) {
    // "ready" follows each reconnect, before which any change may have been missed.
    if (type === 'ready' || type === 'changed') changeEmitter.emit();
    if (type !== 'notifications') return;
    const notificationIds = await receiveNotifications(items);
    if (notificationIds.length > 0) socket?.sendMessage({ type: 'acknowledge', notificationIds });
  }

  async function handleRevocation() {
    await unregisterDevice();
    // The change handlers refetch, get a 401 response and end the session.
    changeEmitter.emit();
  }

  async function fetchMissedPushes() {
    const deviceToken = await deviceTokenStorage.loadToken();
    if (!deviceToken) return;
    try {
      const notificationIds = await receiveNotifications(await fetchPushes(deviceToken));
      if (notificationIds.length > 0) await acknowledgePushes(deviceToken, notificationIds);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      await handleRevocation();
    }
  }

  async function registerDevice(deviceToken) {
    socket?.close();
    socket = new LiveUpdateSocket({
      deviceToken,
      onMessage: handleMessage,
      onRevoked: handleRevocation,
    });
    // `unlockWithPassword` revokes the previous token just before this call, which starts
    // `pendingCleanup`.
    await pendingCleanup;
    await deviceTokenStorage.saveToken(deviceToken);
    await backgroundFetch.scheduleTask();
  }

  async function unregisterDevice() {
    socket?.close();
    socket = null;
    deliveriesById.clear();
    pendingCleanup = Promise.allSettled([
      deviceTokenStorage.deleteToken(),
      backgroundFetch.cancelTask(),
      foregroundService?.stopService(),
      tray.dismissAlerts(),
    ]);
    await pendingCleanup;
  }

  /** Call once, at module scope of the entry point: the system can launch the app without a UI. */
  function startListening() {
    backgroundFetch.defineTask(fetchMissedPushes);
    tray.setPressHandler(openEmitter.emit);
    AppState.addEventListener('change', (state) => {
      if (state === 'active') socket?.reconnect();
    });
    useConnectionStore.subscribe((state, previousState) => {
      if (state.hasNetwork && !previousState.hasNetwork) socket?.reconnect();
    });
  }

  return {
    platform,
    tray,
    foregroundService,
    startListening,
    registerDevice,
    unregisterDevice,
    receiveNotifications,
    /** `handler` gets the notifications that arrived together, oldest first. */
    onReceive: receiveEmitter.addHandler,
    /** `handler` gets the `notification` of the alert that the user tapped. */
    onOpen: openEmitter.addHandler,
    /** `handler` is called when data on the server may have changed. */
    onChange: changeEmitter.addHandler,
  };
}
