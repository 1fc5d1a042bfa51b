import { canApplyItem, failures, validateItem } from '@fieldstone/domain';
import { isTransientError, isUniqueViolation } from '../database/postgresErrors.js';
import { Batch } from './Batch.js';
import { itemHandlers } from './handlers/index.js';
import { assignSaveIndexes } from './saves.js';

export const okResult = Object.freeze({ status: 'ok' });

function toResult(failure) {
  return failure ? { status: 'failed', code: failure.code, reason: failure.reason } : okResult;
}

function isPermitted(batch, { item, handler }) {
  if (handler.createsWorkspace) return true;
  if (!batch.role) return false;
  if (batch.workspace.deletedAt && !handler.appliesToDeletedWorkspace) return false;
  return canApplyItem(batch.role, item);
}

function applyEntry(batch, entry) {
  const { item, handler, saveIndex } = entry;
  if (!isPermitted(batch, entry)) return failures.forbidden;
  const namesOtherWorkspace =
    item.type.startsWith('workspace.') && (item.id ?? batch.workspaceId) !== batch.workspaceId;
  return namesOtherWorkspace ? failures.notFound : handler.apply(batch, item, saveIndex);
}

async function applyEntries(write, entries) {
  const batch = new Batch(write);
  await batch.loadWorkspace();
  if (batch.role || !batch.workspace) await batch.loadRecords(entries);
  for (const entry of entries) {
    const outcome = applyEntry(batch, entry);
    // Most handlers are synchronous, and an await per item is measurable in a bulk push.
    entry.failure = outcome instanceof Promise ? await outcome : outcome;
  }
  await batch.finish();
  return batch;
}

/**
 * Applies all entries together. If that throws, in JavaScript or in PostgreSQL, undoes it and
 * applies each half on its own, until the entry that throws fails alone.
 */
async function applyIsolated(write, entries) {
  const { result: batch, error } = await write.transaction.tryInSavepoint(() =>
    applyEntries(write, entries),
  );
  if (!error) {
    write.lastSave = batch.lastSave;
    return;
  }
  // The item is not at fault. The request fails with 5xx, and the device sends the batch again.
  if (isTransientError(error)) throw error;

  if (entries.length > 1) {
    const middleIndex = Math.ceil(entries.length / 2);
    await applyIsolated(write, entries.slice(0, middleIndex));
    await applyIsolated(write, entries.slice(middleIndex));
    return;
  }

  const [entry] = entries;
  const { workspaceId, context } = write;
  context.logger.error({ err: error, workspaceId, itemType: entry.item.type }, 'Item failed');
  const lostIdRace = isUniqueViolation(error) && entry.item.type.endsWith('.create');
  entry.failure = lostIdRace ? failures.duplicateId : failures.internalError;
}

/**
 * The one write path into a workspace. Applies `items` in order within `transaction` and returns
 * one result per item. A failed item changes nothing and does not affect the others.
 *
 * @param {object} write
 * @param {string} write.workspaceId
 * @param {unknown[]} write.items Unvalidated push items.
 * @param {object} write.actor
 * @param {string} write.actor.id Stored as the author. Its membership gives the role.
 * @param {string} [write.actor.role] The role of an actor that has no membership.
 * @param {object} [write.actor.user] Required for `workspace.create`.
 * @param {string} [write.actor.sessionId] Receives no realtime event for this write.
 */
export async function writeItems(context, transaction, { workspaceId, actor, items }) {
  const entries = items.map((item, index) => {
    const failure = validateItem(item);
    return { item, index, failure, handler: failure ? null : itemHandlers[item.type] };
  });
  const validEntries = entries.filter((entry) => !entry.failure);
  assignSaveIndexes(validEntries);

  if (validEntries.length > 0) {
    await applyIsolated({ context, transaction, workspaceId, actor, lastSave: null }, validEntries);
  }
  return entries.map((entry) => toResult(entry.failure));
}
