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

/** @returns {Promise<import('./schema').RateEditList>} */
export function fetchRateEdits(propertyId) {
  return sendRequest({ url: '/bulk-edit', params: { propertyId } });
}

/** @returns {Promise<import('./schema').UndoResult>} */
export function undoBulkEdit(editId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/bulk-edit/${editId}/undo`, idempotencyKey });
}

/** @returns {Promise<import('./schema').Gap[]>} */
export async function fetchGaps(propertyId) {
  const { items } = await sendRequest({ url: '/gaps', params: { propertyId } });
  return items;
}

/** @returns {Promise<import('./schema').SeasonResponse[]>} */
export async function fetchSeasons(propertyId) {
  const { items } = await sendRequest({ url: '/seasons', params: { propertyId } });
  return items;
}

/** @param {import('./schema').SeasonCreate} data */
export function createSeason(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/seasons', data, idempotencyKey });
}

export function deleteSeason(seasonId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/seasons/${seasonId}`, idempotencyKey });
}

/** @returns {Promise<{ minNights: number, pct: string }[]>} */
export async function fetchStayDiscounts(propertyId) {
  const { items } = await sendRequest({ url: '/stay-discounts', params: { propertyId } });
  return items;
}

/** @param {import('./schema').StayDiscountUpdate} data */
export function replaceStayDiscounts(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/stay-discounts', data, idempotencyKey });
}
