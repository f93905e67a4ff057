import { sendRequest } from './apiClient';

const BASE_URL = '/reservation-groups';

/** @returns {Promise<import('./schema').GroupDetail>} */
export function fetchGroup(groupId) {
  return sendRequest({ url: `${BASE_URL}/${groupId}` });
}

/** @param {import('./schema').GroupCreate} data */
export function createGroup(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: BASE_URL, data, idempotencyKey });
}

/** @param {import('./schema').GroupUpdate} data */
export function updateGroup(groupId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `${BASE_URL}/${groupId}`, data, idempotencyKey });
}

/** `action` is the last part of the path, such as "payments" or "check-in". */
export function sendGroupAction(groupId, action, data, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `${BASE_URL}/${groupId}/${action}`,
    data,
    idempotencyKey,
  });
}
