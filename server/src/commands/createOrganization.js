import { parseArgs } from 'node:util';
import { createOrganization } from '../organizations/service.js';
import { runCommand } from './runCommand.js';

await runCommand(async (database) => {
  const option = { type: 'string' };
  const { values } = parseArgs({
    options: { name: option, domain: option, 'admin-email': option },
  });
  const { name, domain, 'admin-email': adminEmail } = values;
  if (!name || !domain || !adminEmail) {
    throw new Error(
      'Usage: organization:create -- --name NAME --domain DOMAIN --admin-email EMAIL',
    );
  }
  const organization = await createOrganization(database, { name, domain, adminEmail });
  return `Created ${organization.name} (${organization.domain}). ${adminEmail} can sign in as its admin.`;
});
