import { convertValue, findChoice, getChoiceLabelKey, getItemTarget } from '@fieldstone/domain';

import { deleteFailedEntry, getFailedEntry } from '../../database/failedEntries.js';
import { getMessages } from '../../database/messageIndex.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecords } from '../../database/structure.js';
import { enqueueItems, getSaveTimestamp } from '../../sync/enqueueItems.js';
import { accessEnded } from '../../sync/workspaceList.js';
import { CommandError } from '../runtime/CommandError.js';
import { createDefinitionUpdate } from '../tables/fieldCommands.js';
import { describeFailedEntries } from './failedChangeQueries.js';

/**
 * Sends a failed change again, as an edit made now. The server decides again, so a change that is
 * still not allowed returns to the failed list.
 *
 * @param {boolean} [parameters.restoreDeleted] First restores the deleted row, field or table.
 */
export function retryFailedChange(session, { id, restoreDeleted = false }) {
  return session.database.write(async (transaction) => {
    const entry = await getFailedEntry(transaction, id);
    if (!entry) return;
    const [change] = await describeFailedEntries(transaction, [entry]);
    const { restoreItems, isWorkspaceAvailable, recordType } = change;
    // Failing again would replace the entry's labels, which are all that is left of the workspace.
    if (!isWorkspaceAvailable && recordType !== 'workspace') throw new CommandError(accessEnded);

    const items = await renewItems(session, transaction, entry);
    await deleteFailedEntry(transaction, entry);
    await enqueueItems(transaction, entry.workspaceId, [
      ...(restoreDeleted ? restoreItems : []),
      ...items,
    ]);
  });
}

export function discardFailedChange(session, { id }) {
  return session.database.write(async (transaction) => {
    const entry = await getFailedEntry(transaction, id);
    if (entry) await deleteFailedEntry(transaction, entry);
  });
}

/** Returns the entry's items as an edit made now, fitted to the current fields. */
export async function renewItems(session, reader, { workspaceId, items }) {
  const records = await getStructureRecords(reader, workspaceId);
  const rowIds = new Set(items.map((item) => item.rowId ?? item.id).filter(Boolean));
  const rows = await getRows(reader, [...rowIds]);
  const serverTime = session.getServerTime();
  const lastSavesByRowId = new Map();
  const replyTargetIds = await getReplyTargetIds(reader, items);

  /** Values that were one save stay one save, and later saves stay later. */
  function renewTimestamp({ rowId, updatedAt }) {
    const lastSave = lastSavesByRowId.get(rowId);
    if (lastSave?.originalTimestamp === updatedAt) return lastSave.timestamp;
    const earliestTime = lastSave ? Date.parse(lastSave.timestamp) + 1 : serverTime;
    const timestamp = getSaveTimestamp(rows.get(rowId), earliestTime);
    lastSavesByRowId.set(rowId, { originalTimestamp: updatedAt, timestamp });
    return timestamp;
  }

  /** After a restore, the user's other device may have sent the same create again. */
  function isAlreadyCreated(item) {
    const { action, recordId } = getItemTarget(item, workspaceId);
    return action === 'create' && (rows.has(recordId) || records.has(recordId));
  }

  return items
    .filter((item) => !isAlreadyCreated(item))
    .map((item) => {
      if (item.type === 'value.set') {
        const field = records.get(item.fieldId);
        const data = (field && convertValue(field, item.data)) ?? item.data;
        return { ...item, data, updatedAt: renewTimestamp(item) };
      }
      if (item.type === 'message.create') {
        const replyToId = replyTargetIds.has(item.data.replyToId) ? item.data.replyToId : null;
        const queuedAt = new Date(serverTime).toISOString();
        return { ...item, data: { ...item.data, replyToId }, queuedAt };
      }
      const field = item.type === 'field.update' && item.data.options && records.get(item.id);
      return field ? { ...item, data: rebaseFieldUpdate(session, field, item.data) } : item;
    });
}

/** Returns the messages that `items` can reply to. Another one was discarded, or lost in a restore. */
async function getReplyTargetIds(reader, items) {
  const messageItems = items.filter((item) => item.type === 'message.create');
  const quotedIds = messageItems.map((item) => item.data.replyToId).filter(Boolean);
  const quotedMessages = await getMessages(reader, quotedIds);
  return new Set([...quotedMessages.keys(), ...messageItems.map((item) => item.id)]);
}

/** Applies the user's definition over another owner's, keeping the choices that the other added. */
function rebaseFieldUpdate(session, currentField, { conversion, ...data }) {
  const retiredChoices = conversion?.retiredChoices ?? {};
  const type = data.type ?? currentField.type;
  const options = { ...data.options };
  const replacementIds = Object.fromEntries(
    Object.entries(retiredChoices).map(([id, choice]) => [id, choice.replacementId]),
  );

  if (options.choices) {
    const ownIdsByLabel = new Map(
      options.choices.map(({ id, label }) => [getChoiceLabelKey(label), id]),
    );
    for (const choice of currentField.options.choices ?? []) {
      if (findChoice(data, choice.id) || retiredChoices[choice.id]) continue;
      const ownId = ownIdsByLabel.get(getChoiceLabelKey(choice.label));
      if (ownId) replacementIds[choice.id] = ownId;
      else options.choices = [...options.choices, choice];
    }
  }
  const definition = { type, options, replacementIds };
  return { ...data, ...createDefinitionUpdate(session, currentField, definition) };
}
