import { roles } from '@fieldstone/domain';

import { getStructureRecord, listStructureRecords } from '../../database/structure.js';

export function getMemberName(member) {
  return member.displayName ?? member.email;
}

/** Returns every member by role and name. Removed members are included, to name past editors. */
export async function listMembers(reader, workspaceId) {
  const members = await listStructureRecords(reader, 'member', workspaceId);
  return members.sort(
    (first, second) =>
      roles.indexOf(first.role) - roles.indexOf(second.role) ||
      getMemberName(first).localeCompare(getMemberName(second)),
  );
}

/** Returns the API keys that have written to `workspace`, in a member's shape, named by label. */
export function listIntegrationAuthors(workspace) {
  const integrations = workspace?.integrations ?? [];
  return integrations.map(({ id, label }) => ({ userId: id, displayName: label }));
}

/** Returns everyone whom `createdBy` or `updatedBy` can name: members and integrations. */
export async function listAuthors(reader, workspaceId) {
  const workspace = await getStructureRecord(reader, 'workspace', workspaceId);
  return [...(await listMembers(reader, workspaceId)), ...listIntegrationAuthors(workspace)];
}
