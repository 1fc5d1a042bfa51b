import { splitIntoChunks } from '../../database/collections.js';
import { getFailedEntry } from '../../database/failedEntries.js';
import { retryFailedChange } from './failedChangeCommands.js';
import { describeFailedEntries } from './failedChangeQueries.js';

// `lastId` is the newest failed change that the user has seen. Later failures are left alone.

const entriesPerRead = 500;

/**
 * Retries, oldest first, each failed change that needs no decision: those whose workspace is
 * available and whose record is not deleted. Resolves to `{ retriedCount, skippedCount }`.
 */
export async function retryAllFailedChanges(session, { lastId }) {
  const references = await session.database.read((reader) =>
    reader.getAll('SELECT id FROM failed_entries WHERE id <= ? ORDER BY id', [lastId]),
  );
  let retriedCount = 0;
  for (const chunk of splitIntoChunks(references, entriesPerRead)) {
    const changes = await session.database.read(async (reader) => {
      const entries = await Promise.all(chunk.map(({ id }) => getFailedEntry(reader, id)));
      return describeFailedEntries(reader, entries.filter(Boolean));
    });
    for (const { id } of changes.filter(canRetryDirectly)) {
      await retryFailedChange(session, { id });
      retriedCount += 1;
    }
  }
  return { retriedCount, skippedCount: references.length - retriedCount };
}

function canRetryDirectly({ itemType, isWorkspaceAvailable, restoreItems }) {
  return (isWorkspaceAvailable || itemType === 'workspace.create') && restoreItems.length === 0;
}

export function discardAllFailedChanges(session, { lastId }) {
  return session.database.write(async (transaction) => {
    await transaction.run('DELETE FROM failed_entries WHERE id <= ?', [lastId]);
    transaction.reportChange('failures');
  });
}
