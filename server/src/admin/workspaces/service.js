import { describePerson, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { readPage } from '../../database/paging.js';
import { ApiError } from '../../errors.js';
import { activateMembership, updateMembership } from '../../members/queries.js';
import { addMember, welcomeMember } from '../../members/service.js';
import { lockEmailAddress } from '../../users/queries.js';
import { announceAccessChange, announceWorkspaceChange } from '../../workspaces/events.js';
import { lockWorkspace, takeChangeSequence } from '../../workspaces/queries.js';
import { runAdminAction } from '../runAdminAction.js';
import { requireUser } from '../users/service.js';
import * as queries from './queries.js';
import { scheduleTransferMail } from './transferMail.js';

export async function listWorkspaces({ database }, { organizationId }, query) {
  const { records: workspaces, nextCursor } = await readPage(query, (range) =>
    queries.listWorkspaces(database, { ...query, ...range, organizationId }),
  );
  return { workspaces, nextCursor };
}

export async function requireWorkspace(database, { organizationId, workspaceId }) {
  const workspace = await queries.findWorkspaceMetadata(database, { organizationId, workspaceId });
  if (!workspace) throw new ApiError('not_found');
  return workspace;
}

async function requireActiveMember(transaction, { organizationId, userId }) {
  const user = await requireUser(transaction, { organizationId, userId });
  if (user.isActive && !user.isGuest) return user;
  const message = 'Only an active member of your organization can receive a workspace.';
  throw new ApiError('invalid_request', { message });
}

async function replaceOwners(context, transaction, { workspaceId, owner, invitedBy }) {
  const { id: userId, email } = owner;
  const memberships = await queries.listTransferMemberships(transaction, { workspaceId, email });
  for (const { membershipId, ...member } of memberships) {
    const isNewOwner = member.email === email;
    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    const role = isNewOwner ? 'owner' : 'editor';
    await updateMembership(transaction, { membershipId, role, changeSequence });
    if (isNewOwner) await activateMembership(transaction, { membershipId, userId, changeSequence });
  }
  if (memberships.some((member) => member.email === email)) return;
  await addMember(transaction, { workspaceId, email, role: 'owner', invitedBy });
  await welcomeMember(context, transaction, { workspaceId, userId, invitedBy });
}

/** Makes `userId` the only owner. The previous owners become editors. */
export function transferWorkspace(context, admin, { workspaceId, userId }) {
  const { organizationId, actor } = admin;
  const scope = { organizationId, workspaceId };
  return runAdminAction(context, admin, async (transaction) => {
    // Checked before the lock too, so that another organization's workspace is never locked.
    await requireWorkspace(transaction, scope);
    const owner = await requireActiveMember(transaction, { organizationId, userId });
    await lockEmailAddress(transaction, owner.email);
    await lockWorkspace(transaction, workspaceId);
    const workspace = await requireWorkspace(transaction, scope);
    const previousOwners = workspace.owners.filter(({ id }) => id !== userId);
    if (previousOwners.length === 0) return workspace;

    await replaceOwners(context, transaction, { workspaceId, owner, invitedBy: actor.id });
    await recordAuditEntry(transaction, {
      ...admin,
      action: 'workspace.transfer',
      target: workspace,
      workspace,
      details: {
        owner: describePerson(owner),
        previousOwners: previousOwners.map(describePerson).join(', '),
      },
    });
    const userIds = [userId, ...previousOwners.map(({ id }) => id)];
    await scheduleTransferMail(transaction, { userIds, workspaceId, actor, owner });
    await announceWorkspaceChange(context, transaction, { workspaceId });
    announceAccessChange(context, transaction, { userIds });
    return requireWorkspace(transaction, scope);
  });
}
