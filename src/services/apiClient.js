import { sendPublicRequest } from './httpClient';
import { getCurrentSession, refreshSession, storeUnsavedSession } from './session';

/**
 * The options of a write that the server finishes even without its client. The timeout is longer
 * than the server's wait for eTurizem or a channel.
 */
export const SLOW_WRITE = { timeout: 90_000 };

function sendWithSession({ idempotencyKey, ...config }, session) {
  const headers = {
    ...config.headers,
    Authorization: session && `Bearer ${session.accessToken}`,
    'Idempotency-Key': idempotencyKey,
  };
  return sendPublicRequest({ ...config, headers });
}

/**
 * Sends a request as the signed-in user. An expired access token is refreshed once.
 *
 * @param {import('axios').AxiosRequestConfig & { idempotencyKey?: string }} config
 */
export async function sendRequest(config) {
  storeUnsavedSession();
  const session = getCurrentSession();
  const isSameUser = () => session !== null && getCurrentSession()?.user.id === session.user.id;
  try {
    return await sendWithSession(config, session);
  } catch (error) {
    if (error.code !== 'unauthorized' || !isSameUser()) throw error;
    if (getCurrentSession().accessToken === session.accessToken) await refreshSession();
    if (!isSameUser()) throw error;
    return sendWithSession(config, getCurrentSession());
  }
}

/** Sends `fields`, which can include a picked file, as multipart form data. Null omits a field. */
export function sendMultipartRequest({ fields, ...config }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) data.append(name, value);
  }
  return sendRequest({ ...config, data, headers: { 'Content-Type': 'multipart/form-data' } });
}

/** The body of an error is JSON, which also arrives as an ArrayBuffer. */
function decodeJsonBody(body, headers) {
  const isJson = headers.get('Content-Type') === 'application/json';
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Like `sendRequest`, for a binary file. */
export async function fetchBytes(config) {
  const options = { responseType: 'arraybuffer', transformResponse: decodeJsonBody };
  return new Uint8Array(await sendRequest({ ...config, ...options }));
}
