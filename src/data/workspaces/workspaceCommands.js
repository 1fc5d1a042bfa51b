import { failures } from '@fieldstone/domain';

import { getStructureRecord } from '../../database/structure.js';
import { CommandError } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';

const notSyncedYet = {
  ...failures.forbidden,
  reason: 'This workspace hasn’t reached the server yet. Try again once it has synced',
};

/** Resolves to the new workspace's id. */
export async function createWorkspace(session, { name, kind, color }) {
  const workspaceId = session.createId();
  await writeItems(session, workspaceId, () => [
    { type: 'workspace.create', data: { name: name.trim(), kind, color } },
  ]);
  return workspaceId;
}

/** Sends those of `name`, `kind` and `color` that differ from the current workspace. */
export function updateWorkspace(session, { workspaceId, name, kind, color }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const workspace = await getStructureRecord(transaction, 'workspace', workspaceId);
    const changes = Object.entries({ name: name?.trim(), kind, color }).filter(
      ([property, value]) => value !== undefined && value !== workspace?.[property],
    );
    if (changes.length === 0) return [];
    return [{ type: 'workspace.update', data: Object.fromEntries(changes) }];
  });
}

export function deleteWorkspace(session, { workspaceId }) {
  return writeItems(session, workspaceId, () => [{ type: 'workspace.delete' }]);
}

/** Needs a connection. The next sync erases the workspace from the device. */
export async function leaveWorkspace(session, { workspaceId }) {
  const workspace = await session.database.read((reader) =>
    getStructureRecord(reader, 'workspace', workspaceId),
  );
  if (!workspace?.membershipId) throw new CommandError(notSyncedYet);
  await session.api.removeMember(workspaceId, workspace.membershipId);
  session.requestSync({ refreshList: true });
}
