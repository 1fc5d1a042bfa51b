import { ApiError } from '../../api/ApiError.js';

// Sharing needs a connection. Each command asks for a pull, which brings the changed members.

const addressErrorCodes = ['already_member', 'invalid_request'];

/**
 * @typedef {object} InvitationOutcome
 * @property {string} email
 * @property {'active' | 'invited' | 'existing' | 'failed'} status `active` when the address has an
 *   account, and `existing` when it was already a member or invited.
 * @property {string} [errorMessage]
 */

/**
 * Invites each address in turn. After an error that is not about one address, such as a lost
 * connection, the remaining addresses fail with it and are not sent.
 *
 * @param {(completedCount: number) => void} [parameters.onProgress]
 * @returns {Promise<InvitationOutcome[]>}
 */
export async function inviteMembers(session, { workspaceId, emails, role, onProgress }) {
  const outcomes = [];
  for (const email of emails) {
    try {
      const { status } = await session.api.inviteMember(workspaceId, { email, role });
      outcomes.push({ email, status });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const status = error.code === 'already_member' ? 'existing' : 'failed';
      const failedEmails = addressErrorCodes.includes(error.code)
        ? [email]
        : emails.slice(outcomes.length);
      for (const failedEmail of failedEmails) {
        outcomes.push({ email: failedEmail, status, errorMessage: error.message });
      }
    }
    onProgress?.(outcomes.length);
    if (outcomes.length === emails.length) break;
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
