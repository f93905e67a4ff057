import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ExtraResponse[]>} */
export async function fetchExtras(propertyId) {
  const { items } = await sendRequest({ url: '/extras', params: { propertyId } });
  return items;
}

/** @param {import('./schema').ExtraCreate} data */
export function createExtra(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/extras', data, idempotencyKey });
}

/** @param {import('./schema').ExtraUpdate} data */
export function updateExtra(extraId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/extras/${extraId}`, data, idempotencyKey });
}

export function deleteExtra(extraId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/extras/${extraId}`, idempotencyKey });
}
