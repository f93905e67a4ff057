import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').BulkEditRequest} data
 * @returns {Promise<import('./schema').BulkEditPreview>}
 */
export function previewBulkEdit(data) {
  return sendRequest({ method: 'POST', url: '/bulk-edit/preview', data });
}

/**
 * In `data.changes`, an omitted field is left as it is and null returns a field to its default.
 *
 * @param {import('./schema').BulkEditRequest} data
 * @returns {Promise<import('./schema').BulkEditResult>}
 */
export function applyBulkEdit(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/bulk-edit', data, idempotencyKey });
}
