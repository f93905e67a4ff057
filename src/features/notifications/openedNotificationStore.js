import { create } from 'zustand';

/** A tapped notification waits here until the app is unlocked and its property is selected. */
export const useOpenedNotificationStore = create(() => ({ notification: null }));

export function openNotification(notification) {
  useOpenedNotificationStore.setState({ notification });
}

export function clearOpenedNotification() {
  useOpenedNotificationStore.setState({ notification: null });
}
