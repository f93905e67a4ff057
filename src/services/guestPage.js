import { sendRequest } from './apiClient';

/** @returns {Promise<import('./schema').GuestLinkResponse>} */
export function fetchGuestLink(reservationId) {
  return sendRequest({ url: `/reservations/${reservationId}/guest-link` });
}

/** @returns {Promise<import('./schema').GuestLinkResponse>} */
export function createGuestLink(reservationId, idempotencyKey) {
  const url = `/reservations/${reservationId}/guest-link`;
  return sendRequest({ method: 'POST', url, idempotencyKey });
}

export function revokeGuestLink(reservationId, idempotencyKey) {
  const url = `/reservations/${reservationId}/guest-link`;
  return sendRequest({ method: 'DELETE', url, idempotencyKey });
}

/** @returns {Promise<import('./schema').GuestSubmissionResponse[]>} */
export async function fetchSubmissions(reservationId) {
  return (await sendRequest({ url: `/reservations/${reservationId}/guest-submissions` })).items;
}

/**
 * @param {import('./schema').AcceptanceRequest} data
 * @returns {Promise<import('./schema').ReservationDetail>}
 */
export function acceptSubmissions(reservationId, data, idempotencyKey) {
  const url = `/reservations/${reservationId}/guest-submissions/accept`;
  return sendRequest({ method: 'POST', url, data, idempotencyKey });
}

/**
 * @param {import('./schema').GuestSubmissionUpdate} data
 * @returns {Promise<import('./schema').SubmissionVersion>}
 */
export function correctSubmission(submissionId, data, idempotencyKey) {
  const url = `/guest-submissions/${submissionId}`;
  return sendRequest({ method: 'PUT', url, data, idempotencyKey });
}

export function discardSubmission(submissionId, idempotencyKey) {
  const url = `/guest-submissions/${submissionId}`;
  return sendRequest({ method: 'DELETE', url, idempotencyKey });
}

/** @returns {Promise<import('./schema').HostProfileFields>} */
export function fetchHostProfile(propertyId) {
  return sendRequest({ url: '/host-profile', params: { propertyId } });
}

/** @param {import('./schema').HostProfileUpdate} data */
export function updateHostProfile(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/host-profile', data, idempotencyKey });
}
