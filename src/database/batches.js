import { limits } from '@fieldstone/domain';

// Well under the server's limit, so that compressing a batch holds the JavaScript thread briefly.
const maximumBatchBytes = Math.floor(limits.pushBytes / 5);
// Bounds the entries that are read to choose a batch.
export const maximumBatchEntries = 1_000;

/**
 * Pending entries of one queue and workspace, in order. `items` is each entry's JSON array.
 *
 * @typedef {{ workspaceId: string, queue: string, batchId: string, entries: object[] }} Batch
 */

/**
 * Returns the queue's oldest unanswered batch exactly as it was stored, or stores a new one.
 *
 * @param {Set<number>} [options.blockedSequences] Entries that a new batch leaves out.
 * @returns {Promise<Batch | null>} Null when nothing can be sent.
 */
export async function claimBatch(transaction, { workspaceId, queue, blockedSequences }, createId) {
  const candidates = await transaction.getAll(
    `SELECT sequence, batch_id AS batchId, item_count AS itemCount, octet_length(items) AS byteCount
     FROM outbox WHERE queue = ? AND is_acknowledged = 0 AND workspace_id = ?
     ORDER BY sequence LIMIT ?`,
    [queue, workspaceId, maximumBatchEntries],
  );
  const storedBatchId = candidates.find((entry) => entry.batchId)?.batchId;
  const selectedEntries = storedBatchId
    ? candidates.filter((entry) => entry.batchId === storedBatchId)
    : takeWithinLimits(candidates.filter((entry) => !blockedSequences?.has(entry.sequence)));
  if (selectedEntries.length === 0) return null;

  const batchId = storedBatchId ?? createId();
  if (!storedBatchId) await assignBatchId(transaction, selectedEntries, batchId);

  const entries = await transaction.getAll(
    `SELECT sequence, record_type AS recordType, record_id AS recordId, item_count AS itemCount, items
     FROM outbox
     WHERE sequence IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [formatSequences(selectedEntries)],
  );
  return { workspaceId, queue, batchId, entries };
}

function takeWithinLimits(candidates) {
  let itemCount = 0;
  let byteCount = 0;
  const overflowIndex = candidates.findIndex((entry) => {
    itemCount += entry.itemCount;
    byteCount += entry.byteCount;
    return itemCount > limits.pushItems || byteCount > maximumBatchBytes;
  });
  return overflowIndex === -1 ? candidates : candidates.slice(0, Math.max(overflowIndex, 1));
}

/** Turns a batch of two or more entries into two new batches. */
export async function halveBatch(transaction, { entries }, createId) {
  const middleIndex = Math.ceil(entries.length / 2);
  await assignBatchId(transaction, entries.slice(0, middleIndex), createId());
  await assignBatchId(transaction, entries.slice(middleIndex), createId());
}

/** Returns false when the entries have left the outbox, as they do when a workspace is erased. */
export async function acknowledgeBatch(transaction, { entries }) {
  const { changes } = await transaction.run(
    'UPDATE outbox SET is_acknowledged = 1 WHERE sequence IN (SELECT value FROM json_each(?))',
    [formatSequences(entries)],
  );
  return changes > 0;
}

function assignBatchId(transaction, entries, batchId) {
  return transaction.run(
    'UPDATE outbox SET batch_id = ? WHERE sequence IN (SELECT value FROM json_each(?))',
    [batchId, formatSequences(entries)],
  );
}

function formatSequences(entries) {
  return JSON.stringify(entries.map((entry) => entry.sequence));
}
