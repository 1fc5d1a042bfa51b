import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';

/** Logs no header, query string or body, because those carry tokens, codes and addresses. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId(request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: ({ id, method, url, raw }) => ({ id, method, path: url.split('?')[0], ip: raw.ip }),
      res: ({ statusCode }) => ({ statusCode }),
    },
  });
}
