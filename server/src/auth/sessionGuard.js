import { authenticateToken } from './sessions.js';

export function readBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Middleware that sets `request.session` to `{id, user}`, or answers 401. */
export function createSessionGuard(context) {
  return async (request, response, next) => {
    request.session ??= await authenticateToken(context, readBearerToken(request));
    next();
  };
}
