import { Router } from 'express';
import { getPolicy } from '../organizations/queries.js';
import { eraseDevice, listDevices } from './devices/service.js';
import { getOverview } from './overview/service.js';
import { updatePolicy } from './updatePolicy.js';
import { getUserDetail, listUsers, updateUser } from './users/service.js';
import { listWorkspaces, requireWorkspace, transferWorkspace } from './workspaces/service.js';

export function createAdminRoutes(context) {
  const router = Router();

  router.get('/admin/overview', async ({ admin }, response) => {
    response.json(await getOverview(context, admin));
  });

  router
    .route('/admin/policy')
    .get(async ({ admin }, response) => {
      response.json(await getPolicy(context.database, admin.organizationId));
    })
    .patch(async ({ admin, body }, response) => {
      response.json(await updatePolicy(context, admin, body));
    });

  router.get('/admin/users', async ({ admin, query }, response) => {
    response.json(await listUsers(context, admin, query));
  });

  router
    .route('/admin/users/:userId')
    .get(async ({ admin, session, params: { userId } }, response) => {
      response.json(await getUserDetail(context, admin, { userId, sessionId: session.id }));
    })
    .patch(async ({ admin, session, params: { userId }, body }, response) => {
      await updateUser(context, admin, { ...body, userId });
      response.json(await getUserDetail(context, admin, { userId, sessionId: session.id }));
    });

  router.get('/admin/devices', async ({ admin, session, query }, response) => {
    response.json(await listDevices(context, admin, { ...query, sessionId: session.id }));
  });

  router.delete('/admin/devices/:deviceId', async ({ admin, params }, response) => {
    await eraseDevice(context, admin, params.deviceId);
    response.status(204).end();
  });

  router.get('/admin/workspaces', async ({ admin, query }, response) => {
    response.json(await listWorkspaces(context, admin, query));
  });

  router.get('/admin/workspaces/:workspaceId', async ({ admin, params }, response) => {
    response.json(await requireWorkspace(context.database, { ...admin, ...params }));
  });

  router.post(
    '/admin/workspaces/:workspaceId/transfer',
    async ({ admin, params, body }, response) => {
      response.json(await transferWorkspace(context, admin, { ...params, userId: body.userId }));
    },
  );

  return router;
}
