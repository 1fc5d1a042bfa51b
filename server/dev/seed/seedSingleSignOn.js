import { findProvider } from '../../src/sso/queries.js';
import { saveProvider } from '../../src/sso/settings.js';
import { findUserByEmail } from '../../src/users/queries.js';
import { people } from './people.js';

/** Connects the demo organization to the development provider, unless it has another one. */
export async function seedSingleSignOn(context, { issuer, clientId, clientSecret }) {
  const actor = await findUserByEmail(context.database, people.sofia.email);
  const organizationId = actor.organization.id;
  const stored = await findProvider(context.database, organizationId);
  const hasOnlyAddressChanged = stored?.clientId === clientId && stored.issuer !== issuer;
  if (stored && !hasOnlyAddressChanged) return;
  await saveProvider(context, { actor, organizationId }, { issuer, clientId, clientSecret });
}
