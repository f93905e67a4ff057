import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').operations['list_affected_reservations']['parameters']['query']} params
 * @returns {Promise<import('./schema').AffectedRecords>}
 */
export function fetchAffectedRecords(params) {
  return sendRequest({ url: '/blocks/affected-reservations', params });
}

/**
 * @param {import('./schema').BlockFields} data
 * @returns {Promise<import('./schema').BlockResponse>}
 */
export function createBlock(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/blocks', data, idempotencyKey });
}

/**
 * @param {import('./schema').BlockUpdate} data
 * @returns {Promise<import('./schema').BlockResponse>}
 */
export function updateBlock(blockId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/blocks/${blockId}`, data, idempotencyKey });
}

export function deleteBlock(blockId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/blocks/${blockId}`, idempotencyKey });
}
