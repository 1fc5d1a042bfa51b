import { constants as zlibConstants } from 'node:zlib';
import { fileURLToPath } from 'node:url';
import { limits } from '@fieldstone/domain';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { requireAdmin } from '../admin/requireAdmin.js';
import { createAdminRoutes } from '../admin/routes.js';
import { createApiKeyRoutes } from '../apiKeys/routes.js';
import { createDownloadRoutes, createUploadHandler } from '../attachments/routes.js';
import { createAuditRoutes } from '../audit/routes.js';
import { createSessionGuard } from '../auth/sessionGuard.js';
import { createSessionRoutes, createSignInRoutes } from '../auth/routes.js';
import { createApiKeyGuard } from '../integration/apiKeyGuard.js';
import { createIntegrationRoutes, createIntegrationUploadRoutes } from '../integration/routes.js';
import { createJoinRoutes, createMemberRoutes } from '../members/routes.js';
import { createNotificationRoutes } from '../notifications/routes.js';
import { createSsoAdminRoutes, createSsoSignInRoutes } from '../sso/routes.js';
import { createSyncRoutes } from '../sync/routes.js';
import { createUserRoutes } from '../users/routes.js';
import { createWorkspaceRoutes } from '../workspaces/routes.js';
import { handleError } from './handleError.js';
import { createHealthRoutes } from './healthRoutes.js';
import { createRequestLogger } from './requestLogger.js';

export const apiSpecPath = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function sendApiSpec(request, response) {
  // The installation's path may contain a hidden directory.
  response.sendFile(apiSpecPath, { dotfiles: 'allow', cacheControl: false });
}

export function createApp(context, { validateResponses }) {
  const requireSession = createSessionGuard(context);
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Any origin may call: requests carry a bearer token and never a cookie.
  app.use(cors({ exposedHeaders: ['Retry-After', 'X-Request-Id'], maxAge: 7200 }));
  app.use(disableCaching);
  app.use(
    compression({
      level: zlibConstants.Z_BEST_SPEED,
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 2 } },
    }),
  );

  // The validator needs a parsed body, and an upload is authorized while it is still streaming.
  app.post('/attachments', requireSession, createUploadHandler(context));
  // A large body is read only after authentication. The limit applies after decompression.
  app.use('/sync/push', requireSession, express.json({ limit: limits.pushBytes }));
  app.use('/admin', requireSession, requireAdmin);
  app.use('/v1', createApiKeyGuard(context), express.json({ limit: limits.pushBytes }));
  app.use(createIntegrationUploadRoutes(context));
  app.use(express.json());
  app.use(
    OpenApiValidator.middleware({ apiSpec: apiSpecPath, validateResponses, fileUploader: false }),
  );

  app.get('/openapi.yaml', sendApiSpec);
  app.use(createHealthRoutes(context));
  app.use(createSignInRoutes(context));
  app.use(createSessionRoutes(context));
  app.use(createSsoSignInRoutes(context));
  app.use(createJoinRoutes(context));
  app.use(createIntegrationRoutes(context));

  app.use(requireSession);
  app.use(createUserRoutes(context));
  app.use(createWorkspaceRoutes(context));
  app.use(createMemberRoutes(context));
  app.use(createSyncRoutes(context));
  app.use(createDownloadRoutes(context));
  app.use(createNotificationRoutes(context));
  app.use(createAdminRoutes(context));
  app.use(createApiKeyRoutes(context));
  app.use(createSsoAdminRoutes(context));
  app.use(createAuditRoutes(context));

  app.use(handleError);
  return app;
}
