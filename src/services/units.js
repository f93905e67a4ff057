import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').UnitResponse[]>} */
export async function fetchUnits(propertyId) {
  const { items } = await sendRequest({ url: '/units', params: { propertyId } });
  return items;
}

/** @param {import('./schema').UnitCreate} data */
export function createUnit(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/units', data, idempotencyKey });
}

/** @param {import('./schema').UnitUpdate} data */
export function updateUnit(unitId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/units/${unitId}`, data, idempotencyKey });
}

/** @param {import('./schema').UnitOrder} data */
export function reorderUnits(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/units/reorder', data, idempotencyKey });
}

/** @param {import('./schema').UnitDeactivation} data */
export function deactivateUnit(unitId, data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/units/${unitId}/deactivate`, data, idempotencyKey });
}

export function reactivateUnit(unitId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/units/${unitId}/reactivate`, idempotencyKey });
}
