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
export function updateReservation(reservationId, data) {
  return sendRequest({ method: 'PUT', url: `/reservations/${reservationId}`, data });
}
