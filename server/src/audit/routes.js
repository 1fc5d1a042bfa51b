import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { exportEntries, listEntries } from './service.js';

export function createAuditRoutes(context) {
  const router = Router();

  router.get('/admin/audit', async ({ admin, query }, response) => {
    response.json(await listEntries(context, admin, query));
  });

  router.get('/admin/audit/export', async ({ admin, query }, response) => {
    const chunks = await exportEntries(context, admin, query);
    response.attachment(`audit-log-${new Date().toISOString().slice(0, 10)}.csv`);
    try {
      await pipeline(chunks, response);
    } catch (error) {
      const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) throw error;
    }
  });

  return router;
}
