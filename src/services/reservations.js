import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').operations['list_reservations']['parameters']['query']} params
 * @returns {Promise<import('./schema').ReservationPage>}
 */
export function fetchReservations(params) {
  return sendRequest({ url: '/reservations', params });
}

/** @returns {Promise<import('./schema').ReservationDetail>} */
export function fetchReservation(reservationId) {
  return sendRequest({ url: `/reservations/${reservationId}` });
}

/**
 * @param {import('./schema').operations['list_unit_availability']['parameters']['query']} params
 * @returns {Promise<import('./schema').UnitAvailability[]>}
 */
export async function fetchAvailability(params) {
  const { items } = await sendRequest({ url: '/availability', params });
  return items;
}

/**
 * @param {import('./schema').operations['list_full_nights']['parameters']['query']} params
 * @returns {Promise<string[]>}
 */
export async function fetchFullNights(params) {
  const { items } = await sendRequest({ url: '/availability/full-nights', params });
  return items;
}

/**
 * @param {import('./schema').operations['list_alternatives']['parameters']['query']} params
 * @returns {Promise<import('./schema').Alternative[]>}
 */
export async function fetchAlternatives(params) {
  const { items } = await sendRequest({ url: '/availability/alternatives', params });
  return items;
}

/**
 * @param {import('./schema').ReservationCreate} data
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function createReservation(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/reservations', data, idempotencyKey });
}

/**
 * @param {import('./schema').ReservationUpdate} data
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function updateReservation(reservationId, data, idempotencyKey) {
  return sendRequest({
    method: 'PUT',
    url: `/reservations/${reservationId}`,
    data,
    idempotencyKey,
  });
}

/** Fetches a page of a reservation's history entries, newest first. */
export function fetchHistory(reservationId, cursor) {
  return sendRequest({ url: `/reservations/${reservationId}/history`, params: { cursor } });
}

/** @returns {Promise<import('./schema').ReservationDetail[]>} */
export async function fetchOfflineReservations(propertyId) {
  const { items } = await sendRequest({ url: '/offline/reservations', params: { propertyId } });
  return items;
}
