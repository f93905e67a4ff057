import { fetchBytes, sendMultipartRequest, sendRequest } from './apiClient';

const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<import('./schema').BillingProfileResponse>} */
export function fetchBillingProfile(propertyId) {
  return sendRequest({ url: '/billing-profile', params: { propertyId } });
}

/** @param {import('./schema').BillingProfileUpdate} data */
export function updateBillingProfile(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/billing-profile', data, idempotencyKey });
}

export function storeLogo(propertyId, file, idempotencyKey) {
  return sendMultipartRequest({
    method: 'PUT',
    url: '/billing-profile/logo',
    params: { propertyId },
    fields: { file },
    timeout: UPLOAD_TIMEOUT_MS,
    idempotencyKey,
  });
}

export function deleteLogo(propertyId, idempotencyKey) {
  const url = '/billing-profile/logo';
  return sendRequest({ method: 'DELETE', url, params: { propertyId }, idempotencyKey });
}

/** @returns {Promise<import('./schema').BillDetailsFields>} */
export function fetchBillDetails(reservationId) {
  return sendRequest({ url: `/reservations/${reservationId}/bill-details` });
}

/** @param {import('./schema').BillDetailsFields} data */
export function updateBillDetails(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/bill-details`;
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

/**
 * Downloads a PDF, as the argument of `sharing.shareFile`.
 *
 * @param {'bill' | 'pro-forma'} kind
 */
export function fetchBillPdf({ id, reference }, kind, params) {
  return fetchPdf(`/reservations/${id}/${kind}.pdf`, params, `${kind}-${reference}.pdf`);
}

/** Like `fetchBillPdf`, for the whole group whose payer is the given reservation. */
export function fetchGroupPdf({ groupId, reference }) {
  return fetchPdf(`/reservation-groups/${groupId}/bill.pdf`, {}, `bill-${reference}.pdf`);
}

async function fetchPdf(url, params, name) {
  return { name, mimeType: 'application/pdf', content: await fetchBytes({ url, params }) };
}
