import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').HousekeepingResponse>} */
export function fetchHousekeeping(propertyId) {
  return sendRequest({ url: '/housekeeping', params: { propertyId } });
}

/**
 * @param {import('./schema').CleaningStatusUpdate} data
 * @returns {Promise<import('./schema').HousekeepingItem>}
 */
export function setCleaningStatus(unitId, data) {
  return sendRequest({ method: 'PUT', url: `/units/${unitId}/cleaning-status`, data });
}

export function undoCleaning(cleaningId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/cleanings/${cleaningId}/undo`, idempotencyKey });
}

/**
 * @param {import('./schema').CleaningNoteUpdate} data
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function setCleaningNote(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/cleaning-note`;
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}
