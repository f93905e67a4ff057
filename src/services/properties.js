import { sendRequest, SLOW_WRITE } from './apiClient';

/** @returns {Promise<import('./schema').PropertyResponse[]>} */
export async function fetchProperties() {
  const { items } = await sendRequest({ url: '/properties' });
  return items;
}

/**
 * @param {import('./schema').PropertyCreate} data
 * @returns {Promise<import('./schema').PropertyResponse>}
 */
export function createProperty(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/properties', data, idempotencyKey });
}

/** @returns {Promise<import('./schema').PropertyDetail>} */
export function fetchProperty(propertyId) {
  return sendRequest({ url: `/properties/${propertyId}` });
}

/**
 * @param {import('./schema').PropertyUpdate} data
 * @returns {Promise<import('./schema').PropertyDetail>}
 */
export function updateProperty(propertyId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/properties/${propertyId}`, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').PropertyDeletionPreview>} */
export function fetchPropertyDeletionPreview(propertyId) {
  return sendRequest({ url: `/properties/${propertyId}/deletion` });
}

/** @param {import('./schema').PropertyDeletion} data */
export function deleteProperty(propertyId, data, idempotencyKey) {
  const url = `/properties/${propertyId}/deletion`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey, ...SLOW_WRITE });
}
