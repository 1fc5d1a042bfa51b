import { canManageMembers } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { enqueueJob } from '../jobs/queries.js';
import { getReadState, saveReadMarker } from '../messages/queries.js';
import { notifyInvitee } from '../notifications/service.js';
import { getPolicy } from '../organizations/queries.js';
import { parseEmailAddress } from '../users/emailAddress.js';
import { findUserByEmail, lockEmailAddress } from '../users/queries.js';
import { requireMembership } from '../workspaces/access.js';
import { announceAccessChange, announceWorkspaceChange } from '../workspaces/events.js';
import { findWorkspace, lockWorkspace, takeChangeSequence } from '../workspaces/queries.js';
import { auditMemberChange } from './auditMemberChange.js';
import * as queries from './queries.js';

/** The role is read under the lock, so a concurrent demotion or removal is already visible. */
async function lockAsMember(transaction, { workspaceId, session }) {
  await lockWorkspace(transaction, workspaceId);
  return requireMembership(transaction, { workspaceId, userId: session.user.id });
}

function requireMemberManager(workspace) {
  if (canManageMembers(workspace.role)) return;
  throw new ApiError('forbidden', { message: 'Only an owner can manage members.' });
}

async function requireMember(transaction, { workspaceId, membershipId }) {
  const member = await queries.findMember(transaction, { workspaceId, membershipId });
  if (!member) throw new ApiError('not_found', { message: 'This person is no longer a member.' });
  return member;
}

async function requireRemainingOwner(transaction, { workspaceId, member }) {
  if (member.role !== 'owner') return;
  if (await queries.hasOtherActiveOwner(transaction, { workspaceId, membershipId: member.id })) {
    return;
  }
  throw new ApiError('last_owner');
}

async function requireInvitable(transaction, { organizationId, member, inviter }) {
  if (await queries.isDeactivatedBy(transaction, { organizationId, userId: member.userId })) {
    throw new ApiError('user_deactivated');
  }
  const isOwnAdmin = inviter.isAdmin && inviter.organization.id === organizationId;
  if (!member.isGuest || isOwnAdmin) return;
  const { allowsGuestInvitations } = await getPolicy(transaction, organizationId);
  if (!allowsGuestInvitations) throw new ApiError('guests_not_allowed');
}

async function announceMemberChange(context, transaction, { workspaceId, member, session }) {
  await announceWorkspaceChange(context, transaction, { workspaceId, exceptSessionId: session.id });
  if (member.userId) announceAccessChange(context, transaction, { userIds: [member.userId] });
}

/** Notifies a user who has just become a member. Earlier messages do not count as unread. */
export async function welcomeMember(context, transaction, { workspaceId, userId, invitedBy }) {
  const { latestSequence: sequence } = await getReadState(transaction, { workspaceId, userId });
  if (sequence > 0) {
    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    await saveReadMarker(transaction, { workspaceId, userId, sequence, changeSequence });
  }
  await notifyInvitee(context, transaction, { workspaceId, userId, invitedBy });
}

/** Adds a membership, active at once when the address has an account. Checks no permission. */
export async function addMember(transaction, { workspaceId, email, role, invitedBy }) {
  const user = await findUserByEmail(transaction, email);
  const membershipId = await queries.insertMembership(transaction, {
    workspaceId,
    userId: user?.id,
    email,
    role,
    invitedBy,
    changeSequence: await takeChangeSequence(transaction, workspaceId),
  });
  if (!membershipId) throw new ApiError('already_member');
  return queries.findMember(transaction, { workspaceId, membershipId });
}

export async function inviteMember(context, { session, workspaceId, email: input, role }) {
  const email = parseEmailAddress(input);
  const invitedBy = session.user.id;
  await context.rateLimiters.invitationsPerUser.consume(invitedBy);

  return context.database.runTransaction(async (transaction) => {
    await lockEmailAddress(transaction, email);
    const workspace = await lockAsMember(transaction, { workspaceId, session });
    requireMemberManager(workspace);
    const member = await addMember(transaction, { workspaceId, email, role, invitedBy });
    const { organizationId } = workspace;
    const actor = session.user;
    await requireInvitable(transaction, { organizationId, member, inviter: actor });
    await auditMemberChange(transaction, { action: 'member.invite', actor, workspace, member });
    await enqueueJob(transaction, 'sendInvitationMail', { membershipId: member.id });
    await announceMemberChange(context, transaction, { workspaceId, member, session });
    const { userId } = member;
    if (userId) await welcomeMember(context, transaction, { workspaceId, userId, invitedBy });
    return member;
  });
}

export function changeMemberRole(context, { session, workspaceId, membershipId, role }) {
  return context.database.runTransaction(async (transaction) => {
    const workspace = await lockAsMember(transaction, { workspaceId, session });
    requireMemberManager(workspace);
    const member = await requireMember(transaction, { workspaceId, membershipId });
    if (member.role === role) return member;
    await requireRemainingOwner(transaction, { workspaceId, member });

    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    await queries.updateMembership(transaction, { membershipId, role, changeSequence });
    await auditMemberChange(transaction, {
      action: 'member.changeRole',
      actor: session.user,
      workspace,
      member: { ...member, role },
    });
    await announceMemberChange(context, transaction, { workspaceId, member, session });
    return { ...member, role };
  });
}

export function removeMember(context, { session, workspaceId, membershipId }) {
  return context.database.runTransaction(async (transaction) => {
    const workspace = await lockAsMember(transaction, { workspaceId, session });
    const isLeaving = membershipId === workspace.membershipId;
    if (!isLeaving) requireMemberManager(workspace);
    const member = await requireMember(transaction, { workspaceId, membershipId });
    await requireRemainingOwner(transaction, { workspaceId, member });

    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    await queries.updateMembership(transaction, {
      membershipId,
      status: 'removed',
      changeSequence,
    });
    const action = isLeaving ? 'member.leave' : 'member.remove';
    await auditMemberChange(transaction, { action, actor: session.user, workspace, member });
    await announceMemberChange(context, transaction, { workspaceId, member, session });
  });
}

export async function acceptInvitations(context, transaction, user) {
  const invitations = await queries.listInvitations(transaction, user.email);
  for (const { membershipId, workspaceId, invitedBy } of invitations) {
    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    await queries.activateMembership(transaction, {
      membershipId,
      userId: user.id,
      changeSequence,
    });
    const workspace = await findWorkspace(transaction, { workspaceId, userId: user.id });
    // Without a role, the invitation was withdrawn while this transaction waited for the lock.
    if (!workspace.role) continue;
    const member = { ...user, userId: user.id };
    await auditMemberChange(transaction, { action: 'member.join', actor: user, workspace, member });
    await welcomeMember(context, transaction, { workspaceId, userId: user.id, invitedBy });
    await announceWorkspaceChange(context, transaction, { workspaceId });
  }
}

/** Marks every membership of the user as changed, so that pulls carry the current name. */
export async function publishMemberProfile(context, transaction, userId) {
  const memberships = await queries.listUserMemberships(transaction, userId);
  for (const { membershipId, workspaceId } of memberships) {
    const changeSequence = await takeChangeSequence(transaction, workspaceId);
    await queries.updateMembership(transaction, { membershipId, changeSequence });
    await announceWorkspaceChange(context, transaction, { workspaceId });
  }
}
