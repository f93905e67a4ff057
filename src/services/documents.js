import { sendRequest } from './apiClient';

const UPLOAD_TIMEOUT_MS = 45_000;

function sendMultipartRequest(method, url, fields) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return sendRequest({ method, url, data, headers, timeout: UPLOAD_TIMEOUT_MS });
}

/** @returns {Promise<import('./schema').DocumentScan>} */
export function scanPhoto(propertyId, file) {
  return sendMultipartRequest('POST', '/document-scans', { propertyId, file });
}

/** @returns {Promise<import('./schema').DocumentScan>} */
export function scanMrzText(propertyId, mrzText) {
  return sendMultipartRequest('POST', '/document-scans', { propertyId, mrzText });
}

export function storeDocumentCopy(guestId, file) {
  return sendMultipartRequest('PUT', `/guests/${guestId}/document-copy`, { file });
}

/** @returns {Promise<{ items: import('./schema').DocumentCopySummary[] }>} */
export function fetchDocumentCopies(guestId) {
  return sendRequest({ url: '/document-copies', params: { guestId } });
}

/** @returns {Promise<import('./schema').DocumentCopyResponse>} */
export function fetchDocumentCopy(copyId) {
  return sendRequest({ url: `/document-copies/${copyId}` });
}

export function deleteDocumentCopy(copyId) {
  return sendRequest({ method: 'DELETE', url: `/document-copies/${copyId}` });
}
