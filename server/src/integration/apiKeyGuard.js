import { authenticateApiKey } from '../apiKeys/authenticateApiKey.js';
import { readBearerToken } from '../auth/sessionGuard.js';
import { ApiError } from '../errors.js';

const readMethods = ['GET', 'HEAD'];

/** Middleware that sets `request.apiKey`, or answers 401, 403 or 429. */
export function createApiKeyGuard(context) {
  return async (request, response, next) => {
    const key = readBearerToken(request);
    const apiKey = await authenticateApiKey(context, key, { ipAddress: request.ip });
    await context.rateLimiters.requestsPerApiKey.consume(apiKey.id);
    if (apiKey.isReadOnly && !readMethods.includes(request.method)) {
      throw new ApiError('forbidden', { message: 'This API key is read-only.' });
    }
    request.apiKey = apiKey;
    next();
  };
}
