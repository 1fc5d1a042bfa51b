import { createInvalidItemFailure, getItemTarget } from '@fieldstone/domain';

import { acknowledgeBatch, claimBatch, halveBatch } from '../database/batches.js';
import { addFailedEntries } from '../database/failedEntries.js';
import { listEntries, replaceEntryItems } from '../database/outbox.js';
import { refreshProjections } from '../database/refreshProjections.js';
import { createFailureGroups } from './failureGroups.js';

const tooLarge = createInvalidItemFailure('This change is too large to send');
const unreadable = createInvalidItemFailure('The server couldn’t read this change');

/** Sends a workspace's oldest batch and stores the results. A rejection keeps the batch as it is. */
export async function pushBatch({ database, api, createId }, workspaceId, transfer) {
  const batch = await database.write((transaction) =>
    claimBatch(transaction, workspaceId, createId),
  );
  if (!batch) return;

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

async function storeResults(transaction, batch, results) {
  const { workspaceId } = batch;
  await acknowledgeBatch(transaction, batch);
  transaction.reportChange('outbox', workspaceId);
  if (results.some((result) => result.status !== 'ok')) {
    await moveFailedItems(transaction, batch, results);
  }

  // Row marks are read from the outbox; structure stores its `isPending` in the projection.
  const structureTargets = batch.entries.filter((entry) => entry.recordType !== 'row');
  await refreshProjections(transaction, workspaceId, structureTargets);
}

async function moveFailedItems(transaction, { workspaceId, entries }, results) {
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
