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
