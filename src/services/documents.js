import { sendMultipartRequest, sendRequest } from './apiClient';

const UPLOAD_TIMEOUT_MS = 45_000;

function uploadDocument(method, url, fields) {
  return sendMultipartRequest({ method, url, fields, timeout: UPLOAD_TIMEOUT_MS });
}

/** @returns {Promise<import('./schema').DocumentScan>} */
export function scanPhoto(propertyId, file) {
  return uploadDocument('POST', '/document-scans', { propertyId, file });
}

/** @returns {Promise<import('./schema').DocumentScan>} */
export function scanMrzText(propertyId, mrzText) {
  return uploadDocument('POST', '/document-scans', { propertyId, mrzText });
}

export function storeDocumentCopy(guestId, file) {
  return uploadDocument('PUT', `/guests/${guestId}/document-copy`, { file });
}

/** @returns {Promise<{ items: import('./schema').DocumentCopySummary[] }>} */
export function fetchDocumentCopies(guestId) {
  return sendRequest({ url: '/document-copies', params: { guestId } });
}

/** @returns {Promise<import('./schema').DocumentCopyResponse>} */
export function fetchDocumentCopy(copyId) {
  return sendRequest({ url: `/document-copies/${copyId}` });
}

export function deleteDocumentCopy(copyId, idempotencyKey) {
  return sendRequest({ method: 'DELETE', url: `/document-copies/${copyId}`, idempotencyKey });
}
