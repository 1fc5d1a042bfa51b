import { Router } from 'express';
import { renameUser } from './service.js';

export function createUserRoutes(context) {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json({ user: request.session.user });
  });

  router.patch('/me', async (request, response) => {
    const { displayName } = request.body;
    response.json({ user: await renameUser(context, { user: request.session.user, displayName }) });
  });

  return router;
}
