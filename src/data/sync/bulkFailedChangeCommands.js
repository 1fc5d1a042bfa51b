import { splitIntoChunks } from '../../database/collections.js';
import { listFailedEntries } from '../../database/failedEntries.js';
import { enqueueItems } from '../../sync/enqueueItems.js';
import { renewItems } from './failedChangeCommands.js';
import { describeFailedEntries } from './failedChangeQueries.js';

// `lastId` is the newest failed change that the user has seen. Later failures are left alone.

const maximumGroupSize = 500;

/**
 * Retries, oldest first, each failed change that needs no decision: those whose workspace is
 * available and whose record is not deleted. Resolves to `{ retriedCount, skippedCount }`.
 */
export function retryAllFailedChanges(session, { lastId }) {
  return session.database.write(async (transaction) => {
    const entries = (await listFailedEntries(transaction)).filter(({ id }) => id <= lastId);
    let retriedCount = 0;
    for (const group of groupEntries(entries.reverse())) {
      const changes = await describeFailedEntries(transaction, group);
      const retriedEntries = group.filter((entry, index) => canRetryDirectly(changes[index]));
      if (retriedEntries.length > 0) await requeueEntries(session, transaction, retriedEntries);
      retriedCount += retriedEntries.length;
    }
    return { retriedCount, skippedCount: entries.length - retriedCount };
  });
}

export function discardAllFailedChanges(session, { lastId }) {
  return session.database.write(async (transaction) => {
    await transaction.run('DELETE FROM failed_entries WHERE id <= ?', [lastId]);
    transaction.reportChange('failures');
  });
}

/**
 * Groups consecutive row entries of one workspace. A structure entry stays alone, because the
 * entries after it are renewed against the structure that it leaves.
 */
function groupEntries(entries) {
  const groups = [];
  for (const entry of entries) {
    const previous = groups.at(-1)?.[0];
    const isSameGroup =
      entry.recordType === 'row' &&
      previous?.recordType === 'row' &&
      previous.workspaceId === entry.workspaceId;
    if (isSameGroup) groups.at(-1).push(entry);
    else groups.push([entry]);
  }
  return groups.flatMap((group) => splitIntoChunks(group, maximumGroupSize));
}

function canRetryDirectly({ itemType, isWorkspaceAvailable, restoreItems }) {
  return (isWorkspaceAvailable || itemType === 'workspace.create') && restoreItems.length === 0;
}

async function requeueEntries(session, transaction, entries) {
  const [{ workspaceId }] = entries;
  const failedItems = entries.flatMap((entry) => entry.items);
  const items = await renewItems(session, transaction, { workspaceId, items: failedItems });
  await transaction.run('DELETE FROM failed_entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map((entry) => entry.id)),
  ]);
  transaction.reportChange('failures', workspaceId);
  await enqueueItems(transaction, workspaceId, items);
}
