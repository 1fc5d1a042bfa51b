import { Router } from 'express';
import { requestCode, verifyCode } from './service.js';
import { readBearerToken } from './sessionGuard.js';
import { signOut } from './sessions.js';

export function createSignInRoutes(context) {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = request.body;
    const { isSsoRequired } = await requestCode(context, { email, ipAddress: request.ip });
    response.json(isSsoRequired ? { isSsoRequired } : {});
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code, device } = request.body;
    const result = await verifyCode(context, { email, code, device, ipAddress: request.ip });
    response.json({ ...result, serverTime: new Date().toISOString() });
  });

  return router;
}

export function createSessionRoutes(context) {
  return Router().post('/auth/sign-out', async (request, response) => {
    await signOut(context, readBearerToken(request));
    response.status(204).end();
  });
}
