import { getPullStates } from '../../database/pullStates.js';
import { listStructureRecords } from '../../database/structure.js';

/** Counts the work that exists only on this device. `pendingCount` counts saves. */
export async function countUnsentWork(reader, workspaceId = null) {
  const counts = await reader.getFirst(
    `SELECT
       (SELECT count(*) FROM outbox
        WHERE is_acknowledged = 0 AND workspace_id = coalesce(?1, workspace_id)) AS pendingCount,
       (SELECT count(*) FROM failed_entries
        WHERE workspace_id = coalesce(?1, workspace_id)) AS failedCount,
       (SELECT count(*) FROM drafts WHERE workspace_id = coalesce(?1, workspace_id)) AS draftCount`,
    [workspaceId],
  );
  return { ...counts, totalCount: counts.pendingCount + counts.failedCount + counts.draftCount };
}

/**
 * Returns the workspaces that are being downloaded in full. `progress` runs from 0 to 1, and is
 * null until the first page has arrived.
 */
export async function listDownloads(reader) {
  const pullStates = await getPullStates(reader);
  const workspaces = await listStructureRecords(reader, 'workspace');
  return workspaces.flatMap(({ id, name, kind, color }) => {
    const { phase = 'complete', downloadedRowCount, remainingRowCount } = pullStates.get(id) ?? {};
    if (phase === 'complete') return [];
    const totalRowCount =
      remainingRowCount === null ? null : downloadedRowCount + remainingRowCount;
    const progress = totalRowCount ? downloadedRowCount / totalRowCount : null;
    return [{ workspace: { id, name, kind, color }, downloadedRowCount, totalRowCount, progress }];
  });
}
