import { validateDisplayName } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { acceptInvitations, publishMemberProfile } from '../members/service.js';
import {
  lockEmailAddress,
  updateDisplayName,
  updateMailPreference,
  upsertUser,
} from './queries.js';

export function addUserPermissions(user, { signUpPolicy }) {
  return { ...user, canCreateWorkspaces: signUpPolicy === 'open' || user.organization !== null };
}

/** Returns the account of a verified address. Creates it if needed and accepts its invitations. */
export async function registerUser(context, transaction, email) {
  await lockEmailAddress(transaction, email);
  const user = await upsertUser(transaction, email);
  await acceptInvitations(context, transaction, user);
  return user;
}

async function renameUser(context, { user, displayName: input }) {
  const displayName = input.trim();
  const failure = validateDisplayName(displayName);
  if (failure) throw new ApiError('invalid_request', { message: failure.reason });

  await context.database.runTransaction(async (transaction) => {
    await lockEmailAddress(transaction, user.email);
    await updateDisplayName(transaction, { userId: user.id, displayName });
    await publishMemberProfile(context, transaction, user.id);
  });
  return { ...user, displayName };
}

/** Changes the properties that are not undefined, and returns the user. */
export async function updateProfile(context, { user, displayName, emailsNotifications }) {
  const namedUser =
    displayName === undefined ? user : await renameUser(context, { user, displayName });
  if (emailsNotifications === undefined) return namedUser;
  await updateMailPreference(context.database, { userId: user.id, emailsNotifications });
  return { ...namedUser, emailsNotifications };
}
