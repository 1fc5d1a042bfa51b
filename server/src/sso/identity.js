import { isEmailAddress, normalizeEmail, validateDisplayName } from '@fieldstone/domain';
import { getSignInStatus } from '../auth/queries.js';
import { ApiError } from '../errors.js';
import { publishMemberProfile } from '../members/service.js';
import { lockEmailAddress, updateDisplayName } from '../users/queries.js';
import { registerUser } from '../users/service.js';
import { findLinkedEmail, linkIdentity } from './queries.js';

const createRefusal = (message) => new ApiError('sso_failed', { message });

/** Returns `{issuer, subject, email, displayName}`, or throws when the claims may not sign in. */
export function readIdentity(claims, { issuer, domain }) {
  if (!isEmailAddress(claims.email)) {
    throw createRefusal(
      'Your identity provider did not share your e-mail address. Ask your admin.',
    );
  }
  const email = normalizeEmail(claims.email);
  if (!email.endsWith(`@${domain}`)) {
    throw createRefusal(`You signed in as ${email}. Use your ${domain} account instead.`);
  }
  // Entra ID omits the claim, and some providers send it as a string.
  if (String(claims.email_verified ?? true) !== 'true') {
    throw createRefusal(`Your identity provider has not verified ${email}. Ask your admin.`);
  }
  const hasName = typeof claims.name === 'string' && !validateDisplayName(claims.name);
  return { issuer, subject: claims.sub, email, displayName: hasName ? claims.name.trim() : null };
}

/**
 * Returns the user that the identity is linked to. A new identity is linked to the account of its
 * address, which is created if needed.
 */
export async function registerIdentity(context, transaction, { organizationId, identity }) {
  const identityKey = { organizationId, issuer: identity.issuer, subject: identity.subject };
  const email = (await findLinkedEmail(transaction, identityKey)) ?? identity.email;
  await lockEmailAddress(transaction, email);
  if ((await getSignInStatus(transaction, email)).isDeactivated) {
    throw createRefusal('Your account was deactivated. Contact your administrator.');
  }

  const user = await registerUser(context, transaction, email);
  if (user.organization?.id !== organizationId) {
    throw createRefusal(`${email} belongs to another organization. Sign in with an e-mail code.`);
  }
  await linkIdentity(transaction, { ...identityKey, userId: user.id });

  const { displayName } = identity;
  if (user.displayName || !displayName) return user;
  await updateDisplayName(transaction, { userId: user.id, displayName });
  await publishMemberProfile(context, transaction, user.id);
  return { ...user, displayName };
}
