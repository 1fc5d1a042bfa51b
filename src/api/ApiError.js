import { isPlainObject } from '@fieldstone/domain';

const unreachableMessage = 'Can’t reach the server. Check your connection and try again.';
const unexpectedResponseMessage =
  'The server’s answer wasn’t from Fieldstone. This network may need you to sign in first.';
const unavailableMessage = 'The server isn’t available right now. Try again in a moment.';

/**
 * A failed request. `message` is user text. `code` is the server's error code, or one of
 * `unreachable`, `timeout` and `unexpected_response`, for which `isFromApi` is false.
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, isFromApi = false, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.isFromApi = isFromApi;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get isOffline() {
    return this.code === 'unreachable' || this.code === 'timeout';
  }

  get isSessionRefused() {
    return this.isFromApi && this.status === 401;
  }
}

/** For an answer from something other than the API, such as a proxy or a captive portal. */
export function createUnexpectedResponseError(status) {
  const message = status >= 500 ? unavailableMessage : unexpectedResponseMessage;
  return new ApiError({ code: 'unexpected_response', message, status });
}

export function convertAxiosError({ code, response }) {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({
      code: isTimeout ? 'timeout' : 'unreachable',
      message: unreachableMessage,
    });
  }
  const error = response.data?.error;
  if (!isPlainObject(error) || typeof error.code !== 'string') {
    return createUnexpectedResponseError(response.status);
  }
  return new ApiError({
    code: error.code,
    message: error.message,
    status: response.status,
    isFromApi: true,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
}
