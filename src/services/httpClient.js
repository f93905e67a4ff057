import { create, isCancel } from 'axios';

import { convertAxiosError } from './ApiError';
import { useConnectionStore } from '../stores/connectionStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serializes an array as `status=a&status=b`.
  paramsSerializer: { indexes: null },
});

/** Sends a request without a token. Resolves to the response body, or rejects with an ApiError. */
export async function sendPublicRequest(config) {
  try {
    const response = await httpClient.request(config);
    useConnectionStore.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    if (isCancel(error)) throw error;
    const apiError = convertAxiosError(error);
    useConnectionStore.setState({ isServerReachable: !apiError.isUnreachable });
    throw apiError;
  }
}
