import { failures } from '@fieldstone/domain';
import { scheduleNewWorkspaceMail } from '../../apiKeys/keyAccessMail.js';
import { addMember } from '../../members/service.js';
import { lockEmailAddress } from '../../users/queries.js';
import { announceAccessChange } from '../../workspaces/events.js';
import { insertWorkspace, listActiveUserIds } from '../../workspaces/queries.js';

const creationForbidden = {
  code: failures.forbidden.code,
  reason: 'Only members of an organization can create workspaces',
};

async function announceToMembers({ context, transaction, workspaceId, actor }) {
  const userIds = await listActiveUserIds(transaction, workspaceId);
  announceAccessChange(context, transaction, { userIds, exceptSessionId: actor.sessionId });
}

async function createWorkspace(batch, { data }) {
  const { transaction, workspaceId } = batch;
  const { user } = batch.actor;
  if (!user?.canCreateWorkspaces) return creationForbidden;
  if (batch.workspace) return failures.duplicateId;

  await lockEmailAddress(transaction, user.email);
  const isInserted = await insertWorkspace(transaction, {
    ...data,
    id: workspaceId,
    organizationId: user.organization?.id,
    createdBy: user.id,
    createdAt: batch.now,
  });
  if (!isInserted) return failures.duplicateId;

  await addMember(transaction, { workspaceId, email: user.email, role: 'owner' });
  await batch.loadWorkspace();
  batch.auditChange('workspace.create', batch.workspace);
  const { organizationId } = batch.workspace;
  await scheduleNewWorkspaceMail(transaction, { organizationId, workspaceId, userId: user.id });
  await announceToMembers(batch);
  return null;
}

function updateWorkspace(batch, { data }) {
  const { workspace } = batch;
  const previousName = workspace.name;
  batch.updateWorkspace(data);
  if (workspace.name !== previousName) {
    batch.auditChange('workspace.rename', workspace, { previousName });
  }
  return null;
}

async function setDeletedAt(batch, deletedAt) {
  if (Boolean(batch.workspace.deletedAt) === Boolean(deletedAt)) return null;
  batch.updateWorkspace({ deletedAt });
  batch.auditChange(deletedAt ? 'workspace.delete' : 'workspace.restore', batch.workspace);
  await announceToMembers(batch);
  return null;
}

export const workspaceHandlers = {
  'workspace.create': { createsWorkspace: true, apply: createWorkspace },
  'workspace.update': { apply: updateWorkspace },
  'workspace.delete': {
    appliesToDeletedWorkspace: true,
    apply: (batch) => setDeletedAt(batch, batch.now),
  },
  'workspace.restore': {
    appliesToDeletedWorkspace: true,
    apply: (batch) => setDeletedAt(batch, null),
  },
};
