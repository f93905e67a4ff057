/** A failed request. It holds neither the request's headers nor its body. */
export class ApiError extends Error {
  /**
   * @param {number | null} status The HTTP status, or null when no response arrived.
   * @param {import('./schema').ErrorResponse} body
   */
  constructor(status, { code, message, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** True after a network failure, a timeout, a 5xx response or a proxy's 2xx page. */
  get isUnreachable() {
    return this.code === 'unreachable';
  }

  /** True if the server had no capacity for the request, so that the same one can succeed later. */
  get isBusy() {
    return this.code === 'busy';
  }
}

export function convertAxiosError({ response, message }) {
  if (!response || (response.status >= 500 && response.data?.code !== 'storage_full')) {
    return new ApiError(response?.status ?? null, { code: 'unreachable', message });
  }
  // A proxy or a captive portal can answer with a body that is not an API error.
  const body = response.data?.code ? response.data : { code: 'unexpected_response', message };
  return new ApiError(response.status, body);
}
