import { sendRequest } from './apiClient';

/** @param {import('./schema').TaxRateCreate} data */
export function saveTaxRate(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/tax-rates', data, idempotencyKey });
}

/** @param {import('./schema').TaxRateUpdate} data */
export function updateTaxRate(rateId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/tax-rates/${rateId}`, data, idempotencyKey });
}

export function deleteTaxRate(rateId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/tax-rates/${rateId}`, idempotencyKey });
}

/** A null `taxCategory` follows the guest's age. */
export function setTaxCategory(guestId, taxCategory, idempotencyKey) {
  const url = `/guests/${guestId}/tax-category`;
  return sendRequest({ method: 'PUT', url, data: { taxCategory }, idempotencyKey });
}
