import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ReservationDetail>} */
function postAction(reservationId, action, data, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `/reservations/${reservationId}/${action}`,
    data,
    idempotencyKey,
  });
}

/** @param {import('./schema').VersionedRequest} data */
export function checkInReservation(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'check-in', data, idempotencyKey);
}

/** @param {import('./schema').CheckOutRequest} data */
export function checkOutReservation(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'check-out', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function cancelReservation(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'cancel', data, idempotencyKey);
}

/** @param {import('./schema').NoShowRequest} data */
export function markNoShow(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'no-show', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function releaseNights(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'release-nights', data, idempotencyKey);
}

/** @param {import('./schema').MoveRequest} data */
export function moveReservation(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'move', data, idempotencyKey);
}

/** @returns {Promise<import('./schema').UnitAvailability[]>} */
export async function fetchMoveQuotes(reservationId, fromDate) {
  const url = `/reservations/${reservationId}/move-quotes`;
  const { items } = await sendRequest({ url, params: { fromDate } });
  return items;
}

/** @param {import('./schema').VersionedRequest} data */
export function undoCheckIn(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'undo-check-in', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function undoCheckOut(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'undo-check-out', data, idempotencyKey);
}

/** @param {import('./schema').RebookRequest} data */
export function rebookReservation(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'rebook', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function confirmOption(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'confirm', data, idempotencyKey);
}

/** @param {import('./schema').ExtendHoldRequest} data */
export function extendHold(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'extend-hold', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function acceptRequest(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'accept', data, idempotencyKey);
}

/** @param {import('./schema').VersionedRequest} data */
export function declineRequest(reservationId, data, idempotencyKey) {
  return postAction(reservationId, 'decline', data, idempotencyKey);
}
