import { Router } from 'express';
import { renderJoinPage } from './joinPage.js';
import { changeMemberRole, inviteMember, removeMember } from './service.js';

export function createJoinRoutes({ config }) {
  return Router().get('/join', (request, response) => {
    const { email = '' } = request.query;
    response.type('html').send(renderJoinPage({ publicUrl: config.publicUrl, email }));
  });
}

export function createMemberRoutes(context) {
  const router = Router();

  router.post('/workspaces/:workspaceId/members', async ({ session, params, body }, response) => {
    const { email, role } = body;
    response.status(201).json(await inviteMember(context, { session, ...params, email, role }));
  });

  router
    .route('/workspaces/:workspaceId/members/:membershipId')
    .patch(async ({ session, params, body }, response) => {
      response.json(await changeMemberRole(context, { session, ...params, role: body.role }));
    })
    .delete(async ({ session, params }, response) => {
      await removeMember(context, { session, ...params });
      response.status(204).end();
    });

  return router;
}
