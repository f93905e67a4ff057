import { sendRequest } from './apiClient';

/** Fetches a page of the user's notifications for all properties, newest first. */
export function fetchNotifications(cursor) {
  return sendRequest({ url: '/notifications', params: { cursor } });
}

export async function fetchUnreadCount() {
  return (await sendRequest({ url: '/notifications/unread-count' })).unreadCount;
}

export function markNotificationRead(notificationId) {
  return sendRequest({ method: 'POST', url: `/notifications/${notificationId}/read` });
}

export function markAllNotificationsRead() {
  return sendRequest({ method: 'POST', url: '/notifications/read-all' });
}

/** @returns {Promise<import('./schema').PreferencesResponse>} */
export function fetchNotificationPreferences() {
  return sendRequest({ url: '/notification-preferences' });
}

/** @param {import('./schema').PreferencesUpdate} data */
export function updateNotificationPreferences(data) {
  return sendRequest({ method: 'PUT', url: '/notification-preferences', data });
}
