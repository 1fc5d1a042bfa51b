import { Router } from 'express';
import { listWorkspaces } from './service.js';

export function createWorkspaceRoutes(context) {
  return Router().get('/workspaces', async (request, response) => {
    const { user } = request.session;
    const { workspaces, syncEpoch } = await listWorkspaces(context, user.id);
    response.json({ workspaces, user, syncEpoch, serverTime: new Date().toISOString() });
  });
}
