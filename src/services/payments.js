import { sendRequest } from './apiClient';

/**
 * @param {import('./schema').PaymentCreate} data
 * @returns {Promise<import('./schema').PaymentResponse>}
 */
export function createPayment(data, idempotencyKey) {
  return sendRequest({ method: 'POST', url: '/payments', data, idempotencyKey });
}

export function deletePayment(paymentId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/payments/${paymentId}`, idempotencyKey });
}
