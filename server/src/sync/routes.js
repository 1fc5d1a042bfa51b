import { Router } from 'express';
import { pullChanges } from './pull.js';
import { pushBatch } from './push.js';

export function createSyncRoutes(context) {
  const router = Router();

  router.post('/sync/push', async ({ session, body }, response) => {
    const { workspaceId, batchId, items } = body;
    const results = await pushBatch(context, { session, workspaceId, batchId, items });
    response.json({ results, serverTime: new Date().toISOString() });
  });

  router.get('/sync/pull', async ({ session, query }, response) => {
    const { workspaceId, since: cursor } = query;
    const page = await pullChanges(context, { userId: session.user.id, workspaceId, cursor });
    response.json({ ...page, serverTime: new Date().toISOString() });
  });

  return router;
}
