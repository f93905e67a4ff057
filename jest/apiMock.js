import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../src/services/httpClient';

/** Answers the app's requests. It is reset before each test. */
export const apiMock = new MockAdapter(httpClient);

/** Returns the JSON bodies that the app sent to `url` with `method` ("post" or "put"). */
export function listRequestBodies(method, url) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

/** A reply that never arrives. */
export function createPendingReply() {
  return new Promise(() => {});
}

/** The server's reply to a changed retry of a saved write. */
export function buildKeyReusedReply(firstResponse) {
  return [422, { code: 'idempotency_key_reused', firstResponse }];
}
