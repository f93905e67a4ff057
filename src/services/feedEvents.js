import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').DoubleBooking[]>} */
export async function fetchDoubleBookings(propertyId) {
  const { items } = await sendRequest({ url: '/double-bookings', params: { propertyId } });
  return items;
}

/**
 * @param {import('./schema').UnitAssignment} data
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function assignDoubleBooking(doubleBookingId, data, idempotencyKey) {
  const url = `/double-bookings/${doubleBookingId}/assign`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').Alternative[]>} */
export async function fetchDoubleBookingAlternatives(doubleBookingId) {
  const { items } = await sendRequest({ url: `/double-bookings/${doubleBookingId}/alternatives` });
  return items;
}

/** @param {import('./schema').ReassignmentRequest} data */
export function applyReassignment(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/reassignments', data, idempotencyKey });
}

export function dismissDoubleBooking(doubleBookingId, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `/double-bookings/${doubleBookingId}/dismiss`,
    idempotencyKey,
  });
}

export function convertEchoToBooking(echoId, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `/feed-echoes/${echoId}/convert-to-booking`,
    idempotencyKey,
  });
}

/** @returns {Promise<import('./schema').ReservationDetail>} */
export function convertBlockToReservation(blockId, idempotencyKey) {
  return sendRequest({
    method: 'POST',
    url: `/blocks/${blockId}/convert-to-reservation`,
    idempotencyKey,
  });
}

export function convertReservationToBlock({ id, version }, idempotencyKey) {
  const url = `/reservations/${id}/convert-to-block`;
  return sendRequest({ method: 'POST', url, data: { version }, idempotencyKey });
}

export function answerExtension({ id, version }, sameGuest, idempotencyKey) {
  const url = `/reservations/${id}/extension-answer`;
  return sendRequest({ method: 'POST', url, data: { version, sameGuest }, idempotencyKey });
}
