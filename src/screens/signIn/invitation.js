import { isEmailAddress, normalizeEmail } from '@fieldstone/domain';
import { normalizeServerUrl } from '../../data/account/accountCommands.js';

/** Returns `{serverUrl, email}` from a link's parameters; each is null when missing or invalid. */
export function parseInvitation({ server, email }) {
  return {
    serverUrl: typeof server === 'string' ? normalizeServerUrl(server) : null,
    email: isEmailAddress(email) ? normalizeEmail(email) : null,
  };
}

/**
 * Decides what an invitation needs. Anyone can write such a link, so only `open`, which changes
 * neither the server nor the account, proceeds without the user's consent.
 *
 * @returns {'invalid' | 'open' | 'changeServer' | 'signOut'}
 */
export function getInvitationStep(invitation, { isSignedIn, user, serverUrl }) {
  if (!invitation.serverUrl) return 'invalid';
  const isSameServer = invitation.serverUrl === normalizeServerUrl(serverUrl);
  if (!isSignedIn) return isSameServer ? 'open' : 'changeServer';
  const isSameUser = !invitation.email || invitation.email === user.email;
  return isSameServer && isSameUser ? 'open' : 'signOut';
}
