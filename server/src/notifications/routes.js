import { Router } from 'express';
import { listNotifications } from './service.js';

export function createNotificationRoutes(context) {
  const router = Router();

  router.get('/notifications', async ({ session, query }, response) => {
    const { cursor, limit } = query;
    response.json(await listNotifications(context, { userId: session.user.id, cursor, limit }));
  });

  return router;
}
