import { getItemDependencyIds } from '@fieldstone/domain';

import { maximumBatchEntries } from '../../database/batches.js';
import { listMessageEntries } from '../../database/outbox.js';
import { queues } from '../../database/queues.js';
import { getRows } from '../../database/rows.js';

const getCommentRowId = ({ items }) => items[0].data?.rowId;

/**
 * Splits the head of a workspace's message queue into the entries that can be sent, and those that
 * need a record that the table queue has yet to create or restore. All comments of a row wait
 * together, so each thread keeps its order.
 *
 * @returns {Promise<{ readyEntries: object[], blockedSequences: Set<number> }>}
 */
export async function readMessageQueue(reader, workspaceId) {
  const entries = await listMessageEntries(reader, workspaceId, {
    isAcknowledged: false,
    limit: maximumBatchEntries,
  });
  const rows = await getRows(reader, entries.map(getCommentRowId).filter(Boolean));
  const listDependencyIds = (entry) =>
    [
      ...getItemDependencyIds(entry.items[0], workspaceId),
      rows.get(getCommentRowId(entry))?.tableId,
    ].filter(Boolean);
  const awaitedIds = await getAwaitedIds(reader, [...new Set(entries.flatMap(listDependencyIds))]);

  const blockedSequences = new Set();
  for (const entry of entries) {
    if (entry.batchId || !listDependencyIds(entry).some((id) => awaitedIds.has(id))) continue;
    blockedSequences.add(entry.sequence);
    awaitedIds.add(entry.recordId);
  }
  const readyEntries = entries.filter((entry) => !blockedSequences.has(entry.sequence));
  return { readyEntries, blockedSequences };
}

async function getAwaitedIds(reader, recordIds) {
  const records = await reader.getAll(
    // The unary plus makes SQLite look up each record instead of scanning the table queue.
    `SELECT record_id AS id FROM outbox
     WHERE record_id IN (SELECT value FROM json_each(?)) AND +queue = ? AND +is_acknowledged = 0
       AND items ->> '$[0].type' IN (record_type || '.create', record_type || '.restore')`,
    [JSON.stringify(recordIds), queues.tables],
  );
  return new Set(records.map((record) => record.id));
}
