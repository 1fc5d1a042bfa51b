import { createInvalidItemFailure, getItemTarget } from '@fieldstone/domain';

import { acknowledgeBatch, claimBatch, halveBatch } from '../database/batches.js';
import { addFailedEntries } from '../database/failedEntries.js';
import { listEntries, replaceEntryItems } from '../database/outbox.js';
import { queues, queueTopics } from '../database/queues.js';
import { refreshProjections } from '../database/refreshProjections.js';
import { createFailureGroups } from './failureGroups.js';

const tooLarge = createInvalidItemFailure('This change is too large to send');
const unreadable = createInvalidItemFailure('The server couldn’t read this change');

/** Sends the oldest batch of a workspace's table queue. */
export async function pushTableBatch(session, workspaceId, transfer) {
  const batch = await session.database.write((transaction) =>
    claimBatch(transaction, { workspaceId, queue: queues.tables }, session.createId),
  );
  if (batch) await pushBatch(session, batch, transfer);
}

/** Sends a batch and stores the results. A rejection keeps the batch as it is. */
export async function pushBatch({ database, api, createId }, batch, transfer) {
  const itemCount = batch.entries.reduce((sum, entry) => sum + entry.itemCount, 0);
  let results;
  try {
    results = await api.push({ body: formatBody(batch), itemCount }, transfer);
  } catch (error) {
    const failure = getRequestFailure(error);
    if (!failure) throw error;
    if (batch.entries.length > 1) {
      await database.write((transaction) => halveBatch(transaction, batch, createId));
      return;
    }
    results = Array(itemCount).fill({ status: 'failed', ...failure });
  }
  await database.write((transaction) => storeResults(transaction, batch, results));
}

/** Joins the entries' stored JSON arrays, which saves parsing and serializing every item. */
function formatBody({ workspaceId, batchId, entries }) {
  const items = entries.map((entry) => entry.items.slice(1, -1)).join(',');
  return `{"workspaceId":"${workspaceId}","batchId":"${batchId}","items":[${items}]}`;
}

/** Returns the failure for a request that can never succeed as it is, or null to retry it. */
function getRequestFailure(error) {
  if (error.status === 413) return tooLarge;
  // A captive portal may answer 400 too, so only the API's own answer counts.
  return error.status === 400 && error.isFromApi ? unreadable : null;
}

/** Acknowledges the entries of `batch`, and moves the items that failed to the failed list. */
export async function storeResults(transaction, batch, results) {
  const { workspaceId, queue } = batch;
  if (!(await acknowledgeBatch(transaction, batch))) return;
  transaction.reportChange(queueTopics[queue].changed, workspaceId);
  if (results.some((result) => result.status !== 'ok')) {
    await moveFailedItems(transaction, batch, results);
  }

  // Row marks are read from the outbox; any other record shows its state in its projection.
  const targets = batch.entries.filter((entry) => entry.recordType !== 'row');
  await refreshProjections(transaction, workspaceId, targets);
}

async function moveFailedItems(transaction, { workspaceId, queue, entries }, results) {
  const failureGroups = createFailureGroups(workspaceId);
  const remainders = [];
  const keepItems = ({ sequence, items }, shouldKeep) => {
    const remainingItems = items.filter(shouldKeep);
    if (remainingItems.length < items.length) remainders.push({ sequence, remainingItems });
  };

  let resultIndex = 0;
  for (const { sequence, items } of entries) {
    keepItems({ sequence, items: JSON.parse(items) }, (item) => {
      const result = results[resultIndex++];
      if (result.status !== 'ok') failureGroups.addFailedItem(item, result);
      return result.status === 'ok';
    });
  }
  if (failureGroups.hasFailedCreate()) {
    for (const entry of await listEntries(transaction, workspaceId, { isAcknowledged: false })) {
      // The other queue may be sending its batch right now, and gets its own results.
      if (entry.queue !== queue && entry.batchId) continue;
      keepItems(entry, (item) => !failureGroups.addDependentItem(item));
    }
  }

  await addFailedEntries(transaction, workspaceId, failureGroups.groups);
  for (const { sequence, remainingItems } of remainders) {
    await replaceEntryItems(transaction, sequence, remainingItems);
  }
  const failedItems = failureGroups.groups.flatMap((group) => group.items);
  const targets = failedItems.map((item) => getItemTarget(item, workspaceId));
  await refreshProjections(transaction, workspaceId, targets);
}
