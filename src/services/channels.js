import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ChannelResponse[]>} */
export async function fetchChannels(propertyId) {
  const { items } = await sendRequest({ url: '/channels', params: { propertyId } });
  return items;
}

/** @param {import('./schema').ChannelCreate} data */
export function createChannel(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/channels', data, idempotencyKey });
}

/** @param {import('./schema').ChannelUpdate} data */
export function updateChannel(channelId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/channels/${channelId}`, data, idempotencyKey });
}

export function deleteChannel(channelId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/channels/${channelId}`, idempotencyKey });
}
