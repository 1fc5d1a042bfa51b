import { isTransientError } from '../database/postgresErrors.js';
import { ApiError } from '../errors.js';

/** Express, its body parser and the OpenAPI validator throw errors with these statuses. */
const codesByStatus = {
  400: 'invalid_request',
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  412: 'invalid_request',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  416: 'invalid_request',
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isTransientError(error)) return new ApiError('database_unavailable', { cause: error });
  const code = codesByStatus[error.status];
  // The message of a missing file holds its path, and is marked as not for clients.
  if (code)
    return new ApiError(code, { detail: error.expose === false ? undefined : error.message });
  return new ApiError('internal_error', { cause: error });
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, detail, retryAfterSeconds, cause } = toApiError(error);
  // pino-http logs `response.err` with the request.
  if (status >= 500) response.err = cause ?? error;
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  // A download that fails has already set the file's type.
  response.status(status).type('json').json({ error: { code, message, detail } });
}
