import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ChannelResponse[]>} */
export async function fetchChannels(propertyId) {
  const { items } = await sendRequest({ url: '/channels', params: { propertyId } });
  return items;
}
