import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').ProposedCharge[]>} */
export async function fetchProposedCharges(reservationId) {
  const { items } = await sendRequest({ url: `/reservations/${reservationId}/proposed-charges` });
  return items;
}

/** @returns {Promise<import('./schema').ReservationDetail>} */
export function fetchCheckOutPreview(reservationId, params) {
  return sendRequest({ url: `/reservations/${reservationId}/check-out-preview`, params });
}

/** @param {import('./schema').ChargeBatch} data */
export function createCharges(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/charges/batch', data, idempotencyKey });
}

/** @param {import('./schema').ChargeUpdate} data */
export function updateCharge(chargeId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/charges/${chargeId}`, data, idempotencyKey });
}

/** @param {import('./schema').VoidRequest} data */
export function voidCharge(chargeId, data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/charges/${chargeId}/void`, data, idempotencyKey });
}

/**
 * @param {'discount' | 'fee' | 'channel-collection'} partName
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function updateBillPart(reservationId, partName, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/${partName}`;
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').TaxCorrection>} */
export function fetchTaxCorrection(reservationId) {
  return sendRequest({ url: `/reservations/${reservationId}/tax-correction` });
}

/** @param {import('./schema').TaxCorrectionRequest} data */
export function correctTax(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/tax-correction`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @param {import('./schema').ChargeCreate} data */
export function createCharge(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/charges', data, idempotencyKey });
}
