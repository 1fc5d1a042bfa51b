import { getPullStates } from '../../database/pullStates.js';
import { isSaveSql } from '../../database/queues.js';
import { listStructureRecords } from '../../database/structure.js';
import { isWaitingSql } from '../../database/uploads.js';

/**
 * Counts the work that exists only on this device. `pendingCount` counts saves, of which
 * `messageCount` are new messages. `uploadCount` files are waiting, and `failedCount` counts both
 * failed changes and failed uploads.
 */
export async function countUnsentWork(reader, workspaceId = null) {
  const counts = await reader.getFirst(
    `SELECT
       (SELECT count(*) FROM outbox
        WHERE is_acknowledged = 0 AND ${isSaveSql}
          AND workspace_id = coalesce(?1, workspace_id)) AS pendingCount,
       (SELECT count(*) FROM outbox
        WHERE queue = 'messages' AND is_acknowledged = 0 AND items ->> '$[0].type' = 'message.create'
          AND workspace_id = coalesce(?1, workspace_id)) AS messageCount,
       (SELECT count(*) FROM failed_entries
        WHERE workspace_id = coalesce(?1, workspace_id)) +
       (SELECT count(*) FROM uploads
        WHERE state = 'failed' AND workspace_id = coalesce(?1, workspace_id)) AS failedCount,
       (SELECT count(*) FROM uploads
        WHERE ${isWaitingSql} AND workspace_id = coalesce(?1, workspace_id)) AS uploadCount,
       (SELECT count(*) FROM drafts WHERE workspace_id = coalesce(?1, workspace_id)) AS draftCount`,
    [workspaceId],
  );
  const { pendingCount, failedCount, uploadCount, draftCount } = counts;
  return { ...counts, totalCount: pendingCount + failedCount + uploadCount + draftCount };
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
