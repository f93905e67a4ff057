import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').operations['list_contacts']['parameters']['query']} params
 * @returns {Promise<import('./schema').PageContactSummary>}
 */
export function fetchContacts(params) {
  return sendRequest({ url: '/contacts', params });
}

/** @returns {Promise<import('./schema').ContactProfile>} */
export function fetchContact(contactId) {
  return sendRequest({ url: `/contacts/${contactId}` });
}

/** @returns {Promise<import('./schema').PageReservationSummary>} */
export function fetchContactStays(contactId, cursor) {
  return sendRequest({ url: `/contacts/${contactId}/stays`, params: { cursor } });
}

/**
 * @param {import('./schema').ContactUpdate} data
 * @returns {Promise<import('./schema').ContactProfile>}
 */
export function updateContact(contactId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/contacts/${contactId}`, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').Duplicate[]>} */
export async function fetchDuplicates(contactId) {
  return (await sendRequest({ url: `/contacts/${contactId}/duplicates` })).items;
}

/** @returns {Promise<import('./schema').ContactProfile>} */
export function mergeContacts(contactId, duplicateId, idempotencyKey) {
  const url = `/contacts/${contactId}/merge`;
  return sendRequest({ method: 'POST', url, data: { duplicateId }, idempotencyKey });
}

export function dismissDuplicate(contactId, duplicateId, idempotencyKey) {
  const url = `/contacts/${contactId}/dismiss-duplicate`;
  return sendRequest({ method: 'POST', url, data: { duplicateId }, idempotencyKey });
}

/** Downloads a person's data, as the argument of `sharing.shareFile`. */
export async function fetchPersonalDataFile(contactId) {
  const data = await sendRequest({ url: `/contacts/${contactId}/export` });
  const name = `guest-data_${data.exportedAt.split('T')[0]}.json`;
  return { name, mimeType: 'application/json', content: JSON.stringify(data, null, 2) };
}

/** @returns {Promise<import('./schema').ErasurePreview>} */
export function fetchErasurePreview(contactId) {
  return sendRequest({ url: `/contacts/${contactId}/erasure` });
}

export function eraseContact(contactId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/contacts/${contactId}/erasure`, idempotencyKey });
}
