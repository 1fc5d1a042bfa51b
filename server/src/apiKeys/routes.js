import { Router } from 'express';
import { createApiKey, listApiKeys, revokeApiKey } from './service.js';

export function createApiKeyRoutes(context) {
  const router = Router();

  router
    .route('/admin/keys')
    .get(async ({ admin, query }, response) => {
      response.json(await listApiKeys(context, admin, query));
    })
    .post(async ({ admin, body }, response) => {
      response.status(201).json(await createApiKey(context, admin, body));
    });

  router.delete('/admin/keys/:keyId', async ({ admin, params }, response) => {
    await revokeApiKey(context, admin, params.keyId);
    response.status(204).end();
  });

  return router;
}
