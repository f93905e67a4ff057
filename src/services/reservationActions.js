import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ReservationDetail>} */
function postAction(reservationId, action, data) {
  return sendRequest({ method: 'POST', url: `/reservations/${reservationId}/${action}`, data });
}

/** @param {import('./schema').VersionedRequest} data */
export function checkInReservation(reservationId, data) {
  return postAction(reservationId, 'check-in', data);
}

/** @param {import('./schema').CheckOutRequest} data */
export function checkOutReservation(reservationId, data) {
  return postAction(reservationId, 'check-out', data);
}

/** @param {import('./schema').VersionedRequest} data */
export function cancelReservation(reservationId, data) {
  return postAction(reservationId, 'cancel', data);
}

/** @param {import('./schema').NoShowRequest} data */
export function markNoShow(reservationId, data) {
  return postAction(reservationId, 'no-show', data);
}

/** @param {import('./schema').VersionedRequest} data */
export function releaseNights(reservationId, data) {
  return postAction(reservationId, 'release-nights', data);
}

/** @param {import('./schema').MoveRequest} data */
export function moveReservation(reservationId, data) {
  return postAction(reservationId, 'move', data);
}

/** @returns {Promise<import('./schema').UnitAvailability[]>} */
export async function fetchMoveQuotes(reservationId, fromDate) {
  const url = `/reservations/${reservationId}/move-quotes`;
  const { items } = await sendRequest({ url, params: { fromDate } });
  return items;
}
