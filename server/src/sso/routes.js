import { ssoReturnUrl } from '@fieldstone/domain';
import { Router } from 'express';
import { testConnection } from './connectionTest.js';
import { cancelDomainClaim, claimDomain, verifyDomainClaim } from './domainClaims.js';
import { getSettings, removeProvider, saveProvider, setRequirement } from './settings.js';
import { exchangeCode, receiveCallback, startSignIn } from './signIn.js';

export function createSsoSignInRoutes(context) {
  const router = Router();

  router.get('/auth/sso', async (request, response) => {
    const { email, challenge, prompt } = request.query;
    const forceLogin = prompt === 'login';
    const url = await startSignIn(context, { email, challenge, forceLogin, ipAddress: request.ip });
    if (request.accepts(['html', 'json']) === 'json') response.json({ url });
    else response.redirect(url);
  });

  router.get('/auth/sso/callback', async (request, response) => {
    const { searchParams } = new URL(request.originalUrl, context.config.publicUrl);
    const code = await receiveCallback(context, searchParams);
    context.sendReturnPage(response, `${ssoReturnUrl}?code=${code}`);
  });

  router.post('/auth/sso/exchange', async (request, response) => {
    const result = await exchangeCode(context, request.body);
    response.json({ ...result, serverTime: new Date().toISOString() });
  });

  return router;
}

export function createSsoAdminRoutes(context) {
  const { database, config } = context;
  const router = Router();

  router.get('/admin/sso', async ({ admin }, response) => {
    response.json(await getSettings(database, { config, organizationId: admin.organizationId }));
  });

  router.patch('/admin/sso', async ({ admin, body }, response) => {
    response.json(await setRequirement(context, admin, body.isRequired));
  });

  router.put('/admin/sso/provider', async ({ admin, body }, response) => {
    response.json(await saveProvider(context, admin, body));
  });

  router.delete('/admin/sso/provider', async ({ admin }, response) => {
    response.json(await removeProvider(context, admin));
  });

  router.post('/admin/sso/test', async ({ admin, body }, response) => {
    response.json(await testConnection(context, admin, body));
  });

  router.put('/admin/sso/domain-claim', async ({ admin, body }, response) => {
    response.json(await claimDomain(context, admin, body.domain));
  });

  router.delete('/admin/sso/domain-claim', async ({ admin }, response) => {
    response.json(await cancelDomainClaim(context, admin));
  });

  router.post('/admin/sso/domain-claim/verify', async ({ admin }, response) => {
    response.json(await verifyDomainClaim(context, admin));
  });

  return router;
}
