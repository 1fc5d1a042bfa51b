import { Router } from 'express';
import { listKeyWorkspaces } from './queries.js';

export function createIntegrationRoutes(context) {
  const router = Router();

  router.get('/v1/workspaces', async ({ apiKey }, response) => {
    response.json({ workspaces: await listKeyWorkspaces(context.database, apiKey) });
  });

  return router;
}
