import { create, isCancel } from 'axios';

import { convertAxiosError } from './ApiError';
import { useConnectionStore } from '../stores/connectionStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes an array as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

let failureCount = 0;

function recordFailure() {
  failureCount += 1;
  useConnectionStore.setState({ isServerReachable: false });
}

/** Sets `isServerReachable`, unless another request has failed since `failureCountAtStart`. */
function recordResponse(failureCountAtStart) {
  if (failureCount === failureCountAtStart)
    useConnectionStore.setState({ isServerReachable: true });
}

/** Rejects a 2xx response that is not the API's, such as the login page of a captive portal. */
function assertApiResponse({ status, headers, data }) {
  const contentType = headers.get('Content-Type') ?? '';
  // axios leaves `data` as a string if it is not JSON.
  const isUnexpectedText =
    typeof data === 'string' && status !== 204 && !contentType.startsWith('text/csv');
  if (isUnexpectedText || contentType.startsWith('text/html')) {
    throw new Error(`A ${status} response with Content-Type "${contentType}" is not from the API.`);
  }
}

/** Sends a request without a token. Resolves to the response body, or rejects with an ApiError. */
export async function sendPublicRequest(config) {
  const failureCountAtStart = failureCount;
  try {
    const response = await httpClient.request(config);
    assertApiResponse(response);
    recordResponse(failureCountAtStart);
    return response.data;
  } catch (error) {
    if (isCancel(error)) throw error;
    const apiError = convertAxiosError(error);
    if (apiError.isUnreachable) recordFailure();
    else recordResponse(failureCountAtStart);
    throw apiError;
  }
}
