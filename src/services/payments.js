import { sendRequest, SLOW_WRITE } from './apiClient';

/**
 * @param {import('./schema').PaymentCreate} data
 * @returns {Promise<import('./schema').PaymentResponse>}
 */
export function createPayment(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/payments', data, idempotencyKey });
}

/** @param {import('./schema').PaymentCorrection} data */
export function correctPayment(paymentId, data, idempotencyKey) {
  const url = `/payments/${paymentId}/correct`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/** @param {import('./schema').VoidRequest} data */
export function voidPayment(paymentId, data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/payments/${paymentId}/void`, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').Takings>} */
export function fetchTakings(propertyId, date) {
  return sendRequest({ url: '/payments/takings', params: { propertyId, date } });
}

/** @returns {Promise<import('./schema').SettlementResponse[]>} */
export async function fetchSettlements(propertyId) {
  const { items } = await sendRequest({ url: '/settlements', params: { propertyId } });
  return items;
}

/** @returns {Promise<import('./schema').SettlementTotals>} */
export function fetchSettlementPreview(propertyId, lastDate) {
  return sendRequest({ url: '/settlements/preview', params: { propertyId, lastDate } });
}

/** @param {import('./schema').SettlementCreate} data */
export function createSettlement(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/settlements', data, idempotencyKey, ...SLOW_WRITE });
}

export function voidSettlement(settlementId, idempotencyKey) {
  const url = `/settlements/${settlementId}/void`;
  return sendRequest({ method: 'POST', url, idempotencyKey, ...SLOW_WRITE });
}
