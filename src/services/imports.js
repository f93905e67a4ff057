import { sendMultipartRequest, sendRequest } from './apiClient';
import { ApiError } from './ApiError';

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 300_000;

async function uploadFile(url, { propertyId, file, options }, config) {
  // The server would close the connection during the upload, which the client reports as
  // `unreachable`.
  if (file.size > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(413, { code: 'payload_too_large', message: `file has ${file.size} bytes.` });
  }
  const fields = { propertyId, options: JSON.stringify(options), file };
  return sendMultipartRequest({
    method: 'POST',
    url,
    fields,
    timeout: IMPORT_TIMEOUT_MS,
    ...config,
  });
}

/**
 * @param {{ propertyId: string, file: object, options: import('./schema').ImportOptions }} upload
 * @returns {Promise<import('./schema').ImportPreview>}
 */
export function previewImport(upload) {
  return uploadFile('/imports/preview', upload);
}

/** @returns {Promise<import('./schema').ImportResult>} */
export function importFile(upload, idempotencyKey) {
  return uploadFile('/imports', upload, { idempotencyKey });
}

/** @returns {Promise<import('./schema').ImportProgress>} */
export function fetchImportProgress(propertyId) {
  return sendRequest({ url: '/imports/progress', params: { propertyId } });
}
