import { Router } from 'express';
import { updateProfile } from './service.js';

export function createUserRoutes(context) {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json({ user: request.session.user });
  });

  router.patch('/me', async (request, response) => {
    const { displayName, emailsNotifications } = request.body;
    const changes = { user: request.session.user, displayName, emailsNotifications };
    response.json({ user: await updateProfile(context, changes) });
  });

  return router;
}
