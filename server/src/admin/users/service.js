import { describePerson, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { readPage } from '../../database/paging.js';
import { ApiError } from '../../errors.js';
import { publishMemberProfile } from '../../members/service.js';
import { limitMemberSessions } from '../../sso/queries.js';
import { SESSION_LIFETIME_DAYS } from '../../sso/signIn.js';
import { lockEmailAddress } from '../../users/queries.js';
import { announceAccessChange } from '../../workspaces/events.js';
import { listUserDevices, revokeUserSessions } from '../devices/queries.js';
import { runAdminAction } from '../runAdminAction.js';
import * as queries from './queries.js';

export async function listUsers({ database }, { organizationId }, query) {
  const { records: users, nextCursor } = await readPage(query, (range) =>
    queries.listUsers(database, { ...query, ...range, organizationId }),
  );
  return { users, nextCursor };
}

export async function requireUser(database, { organizationId, userId }) {
  const user = await queries.findUser(database, { organizationId, userId });
  if (!user) throw new ApiError('not_found');
  return user;
}

export async function getUserDetail({ database }, { organizationId }, { userId, sessionId }) {
  const user = await requireUser(database, { organizationId, userId });
  const workspaces = await queries.listUserWorkspaces(database, { organizationId, userId });
  const devices = await listUserDevices(database, { organizationId, userId, sessionId });
  return {
    ...user,
    workspaces,
    devices: devices.filter((device) => !device.signedOutAt),
    signedOutDevices: devices.filter((device) => device.signedOutAt),
  };
}

function auditUserChange(transaction, { admin, user, action }) {
  return recordAuditEntry(transaction, {
    ...admin,
    action,
    target: { id: user.id, name: describePerson(user) },
    details: { isGuest: user.isGuest },
  });
}

async function deactivateUser({ realtime }, transaction, { admin, user }) {
  const scope = { organizationId: admin.organizationId, userId: user.id };
  if (user.isGuest) {
    await queries.insertDeactivatedGuest(transaction, scope);
  } else {
    await queries.updateMemberStatus(transaction, { ...scope, isActive: false });
    // Otherwise activating the account again would also let a lost device back in.
    await revokeUserSessions(transaction, user.id);
    transaction.afterCommit(() => realtime.disconnectUser(user.id));
  }
  await auditUserChange(transaction, { admin, user, action: 'user.deactivate' });
}

async function activateUser(transaction, { admin, user }) {
  const scope = { organizationId: admin.organizationId, userId: user.id };
  // Both, because a deactivated guest can have joined the organization since.
  await queries.deleteDeactivatedGuest(transaction, scope);
  await queries.updateMemberStatus(transaction, { ...scope, isActive: true });
  await auditUserChange(transaction, { admin, user, action: 'user.activate' });
}

async function changeAdminRole(transaction, { admin, user, isAdmin }) {
  await queries.updateAdminRole(transaction, { userId: user.id, isAdmin });
  // A former admin is no longer exempt from Require SSO.
  await limitMemberSessions(transaction, {
    organizationId: admin.organizationId,
    lifetimeDays: SESSION_LIFETIME_DAYS,
  });
  const action = isAdmin ? 'user.grantAdmin' : 'user.revokeAdmin';
  await auditUserChange(transaction, { admin, user, action });
}

async function validateChange(transaction, { organizationId, user, isActive, isAdmin }) {
  if (isAdmin && !user.isAdmin && (user.isGuest || !isActive)) {
    const message = 'Only an active member of your organization can be an admin.';
    throw new ApiError('invalid_request', { message });
  }
  if (!user.isAdmin || (isActive && isAdmin)) return;
  if (await queries.hasOtherActiveAdmin(transaction, { organizationId, userId: user.id })) return;
  throw new ApiError('last_admin');
}

/** Changes `isActive` and `isAdmin` where they are given and differ. */
export function updateUser(context, admin, { userId, ...changes }) {
  const { organizationId } = admin;
  return runAdminAction(context, admin, async (transaction) => {
    const user = await requireUser(transaction, { organizationId, userId });
    const { isActive = user.isActive, isAdmin = user.isAdmin } = changes;
    await validateChange(transaction, { organizationId, user, isActive, isAdmin });
    await lockEmailAddress(transaction, user.email);

    // The device then lists its workspaces, which also refreshes its copy of the user.
    announceAccessChange(context, transaction, { userIds: [userId] });
    if (isActive && !user.isActive) await activateUser(transaction, { admin, user });
    if (isAdmin !== user.isAdmin) await changeAdminRole(transaction, { admin, user, isAdmin });
    if (!isActive && user.isActive) await deactivateUser(context, transaction, { admin, user });
    // This locks the user's workspaces, so a write that is under way ends before a deactivation.
    if (isActive !== user.isActive) await publishMemberProfile(context, transaction, userId);
  });
}
