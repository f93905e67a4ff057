import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').GuestResponse>} */
export function fetchGuest(guestId) {
  return sendRequest({ url: `/guests/${guestId}` });
}

/**
 * @param {import('./schema').GuestCreate} data
 * @returns {Promise<import('./schema').GuestResponse>}
 */
export function addGuest(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/guests', data, idempotencyKey });
}

/**
 * @param {import('./schema').GuestUpdate} data
 * @returns {Promise<import('./schema').GuestResponse>}
 */
export function updateGuest(guestId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/guests/${guestId}`, data, idempotencyKey });
}

export function removeGuest(guestId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/guests/${guestId}`, idempotencyKey });
}

/** @returns {Promise<import('./schema').GuestResponse[]>} */
export async function fetchReturningGuests(reservationId) {
  return (await sendRequest({ url: `/reservations/${reservationId}/returning-guests` })).items;
}

export function addReturningGuests(reservationId, guestIds, idempotencyKey) {
  const url = `/reservations/${reservationId}/returning-guests`;
  return sendRequest({ method: 'POST', url, data: { guestIds }, idempotencyKey });
}
