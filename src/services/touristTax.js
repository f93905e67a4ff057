import { sendRequest } from './apiClient';

/** @param {import('./schema').TaxRateUpdate} data */
export function saveTaxRate(data) {
  return sendRequest({ method: 'PUT', url: '/tax-rates', data });
}

export function deleteTaxRate(rateId, params) {
  return sendRequest({ method: 'DELETE', url: `/tax-rates/${rateId}`, params });
}

/** A null `taxCategory` follows the guest's age. */
export function setTaxCategory(guestId, taxCategory) {
  const url = `/guests/${guestId}/tax-category`;
  return sendRequest({ method: 'PUT', url, data: { taxCategory } });
}
