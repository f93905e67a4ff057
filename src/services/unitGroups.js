import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').UnitGroupList>} */
export function fetchUnitGroups(propertyId) {
  return sendRequest({ url: '/unit-groups', params: { propertyId } });
}

/** @param {import('./schema').UnitGroupCreate} data */
export function createUnitGroup(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/unit-groups', data, idempotencyKey });
}

/** @param {import('./schema').UnitGroupUpdate} data */
export function updateUnitGroup(groupId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/unit-groups/${groupId}`, data, idempotencyKey });
}

export function deleteUnitGroup(groupId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/unit-groups/${groupId}`, idempotencyKey });
}
