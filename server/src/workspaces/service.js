import { formatCursor } from '../sync/cursor.js';
import { getSyncEpoch } from '../sync/queries.js';
import { listUserWorkspaces } from './queries.js';

export async function listWorkspaces({ database }, userId) {
  const syncEpoch = await getSyncEpoch(database);
  const workspaces = await listUserWorkspaces(database, userId);
  return {
    syncEpoch,
    workspaces: workspaces.map(({ changeSequence, ...workspace }) => ({
      ...workspace,
      cursor: formatCursor({ syncEpoch, workspace, changeSequence }),
    })),
  };
}
