import { ApiError } from '../../api/ApiError.js';

// Sharing needs a connection. Each command asks for a pull, which brings the changed members.

/** Resolves to `{ email, errorMessage }` for each address; `errorMessage` is null when invited. */
export async function inviteMembers(session, { workspaceId, emails, role }) {
  const outcomes = [];
  let connectionError = null;
  for (const email of emails) {
    try {
      if (connectionError) throw connectionError;
      await session.api.inviteMember(workspaceId, { email, role });
      outcomes.push({ email, errorMessage: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isOffline) connectionError = error;
      outcomes.push({ email, errorMessage: error.message });
    }
  }
  session.requestSync({ workspaceId });
  return outcomes;
}

export async function changeMemberRole(session, { workspaceId, membershipId, role }) {
  await session.api.updateMember(workspaceId, membershipId, { role });
  session.requestSync({ workspaceId });
}

export async function removeMember(session, { workspaceId, membershipId }) {
  await session.api.removeMember(workspaceId, membershipId);
  session.requestSync({ workspaceId });
}
