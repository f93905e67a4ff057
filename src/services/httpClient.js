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

/** Sends a request without a token. Resolves to the response body, or rejects with an ApiError. */
export async function sendPublicRequest(config) {
  const failureCountAtStart = failureCount;
  try {
    const response = await httpClient.request(config);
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
