import { sendMultipartRequest, sendRequest, SLOW_WRITE } from './apiClient';
import { fetchCsvFile } from './exports';

const ERASURE_TIMEOUT_MS = 300_000;

/** @returns {Promise<import('./schema').GuestResponse>} */
export function registerGuest(guestId) {
  return sendRequest({ method: 'POST', url: `/guests/${guestId}/register`, ...SLOW_WRITE });
}

export function markGuestRegistered(guestId, idempotencyKey) {
  return sendRequest({ method: 'POST', url: `/guests/${guestId}/mark-registered`, idempotencyKey });
}

/** @returns {Promise<{ items: import('./schema').OpenCancellation[] }>} */
export function fetchOpenCancellations(reservationId) {
  return sendRequest({ url: `/reservations/${reservationId}/registration-cancellations` });
}

/** @returns {Promise<import('./schema').RegistrationSettings>} */
export function fetchRegistrationSettings(propertyId) {
  return sendRequest({ url: '/registration/settings', params: { propertyId } });
}

/** @param {import('./schema').OptionsUpdate} data */
export function updateRegistrationOptions(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/registration/settings', data, idempotencyKey });
}

/** `fields` is a RegistrationAccountUpdate whose `certificate` is a picked file. Null is omitted. */
export function saveRegistrationAccount(fields, idempotencyKey) {
  return sendMultipartRequest({
    method: 'PUT',
    url: '/registration/account',
    fields,
    idempotencyKey,
  });
}

/** @param {import('./schema').SerialNumberUpdate} data */
export function confirmSerialNumber(data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: '/registration/serial-number', data, idempotencyKey });
}

/** @param {import('./schema').UnitFacilityUpdate} data */
export function setUnitFacility(unitId, data, idempotencyKey) {
  return sendRequest({ method: 'PUT', url: `/units/${unitId}/facility`, data, idempotencyKey });
}

/** @returns {Promise<import('./schema').MonthOverview>} */
export function fetchMonthlyReport(propertyId, month) {
  return sendRequest({ url: '/registration/monthly-report', params: { propertyId, month } });
}

/** @param {import('./schema').ReportSubmission} data */
export function sendMonthlyReport(data) {
  return sendRequest({ method: 'PUT', url: '/registration/monthly-report', data, ...SLOW_WRITE });
}

export function fetchGuestBook(propertyId, { startDate, endDate }, dialect) {
  const params = { propertyId, from: startDate, to: endDate, dialect };
  return fetchCsvFile(`guest-book_${startDate}_${endDate}.csv`, '/registration/guest-book', params);
}

/** @returns {Promise<import('./schema').RetentionStatus>} */
export function fetchRetentionStatus(propertyId) {
  return sendRequest({ url: '/registration/retention', params: { propertyId } });
}

/** @param {import('./schema').ErasureRequest} data */
export function eraseGuestData(data, idempotencyKey) {
  const url = '/registration/erasures';
  return sendRequest({ method: 'POST', url, data, idempotencyKey, timeout: ERASURE_TIMEOUT_MS });
}
