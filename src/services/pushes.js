import { sendRequest } from './apiClient';
import { sendPublicRequest } from './httpClient';

/** Registers this device with the server. Repeating it returns the same token. */
export async function requestDeviceToken(platform, signal) {
  const data = { platform };
  return (await sendRequest({ method: 'PUT', url: '/devices/current', data, signal })).token;
}

/** A device token needs no session, so these requests also work while the app is locked. */
function sendDeviceRequest(deviceToken, config) {
  return sendPublicRequest({ ...config, headers: { 'X-Device-Token': deviceToken } });
}

export async function fetchPushes(deviceToken) {
  return (await sendDeviceRequest(deviceToken, { url: '/pushes' })).items;
}

export function acknowledgePushes(deviceToken, notificationIds) {
  const data = { notificationIds };
  return sendDeviceRequest(deviceToken, { method: 'POST', url: '/pushes/acknowledge', data });
}
