import { roles } from '@fieldstone/domain';

import { listStructureRecords } from '../../database/structure.js';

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
