import { areValuesEqual, requiresConversion } from '@fieldstone/domain';

import { groupBy } from './collections.js';
import { indexMessages } from './messageIndex.js';
import { indexNotifications } from './notificationIndex.js';
import { listOutboxRowIds } from './outbox.js';
import { indexRows, listIndexedRowIds } from './rowIndex.js';
import { getProjectedRecords } from './rows.js';
import { getServerRecords } from './serverRecords.js';
import { deleteStructureRecord, getStructureTexts, storeStructureRecord } from './structure.js';

// Attachments and read markers have no table of their own: queries project them.
const chatRefreshers = {
  message: indexMessages,
  notification: indexNotifications,
  attachment: (transaction, workspaceId) => transaction.reportChange('attachments', workspaceId),
  readMarker: (transaction, workspaceId) => transaction.reportChange('readMarkers', workspaceId),
};

/**
 * Recomputes what the user sees of some records. Every change to `server_records` or `outbox` ends
 * with this call, in the same transaction.
 *
 * @param {{ recordType: string, recordId: string }[]} targets
 */
export async function refreshProjections(transaction, workspaceId, targets) {
  const rowIdLists = [];
  for (const [type, typeTargets] of groupBy(targets, (target) => target.recordType)) {
    const ids = [...new Set(typeTargets.map((target) => target.recordId))];
    if (type === 'row') {
      rowIdLists.push(ids);
      continue;
    }
    if (type in chatRefreshers) {
      await chatRefreshers[type](transaction, workspaceId, ids);
      continue;
    }
    const changes = await refreshStructure(transaction, { workspaceId, type, ids });
    if (type === 'field')
      rowIdLists.push(await listOutdatedRowIds(transaction, workspaceId, changes));
  }
  await indexRows(transaction, workspaceId, [...new Set(rowIdLists.flat())]);
}

async function refreshStructure(transaction, { workspaceId, type, ids }) {
  const storedTexts = await getStructureTexts(transaction, type, ids);
  const records = await getProjectedRecords(transaction, type, ids);
  const changes = [];

  for (const id of ids) {
    const storedText = storedTexts.get(id) ?? 'null';
    const record = records.get(id) ?? null;
    if (storedText === JSON.stringify(record)) continue;

    if (record) await storeStructureRecord(transaction, { workspaceId, type, record });
    else await deleteStructureRecord(transaction, type, id);
    changes.push({ before: JSON.parse(storedText), after: record });
  }

  if (changes.length > 0) transaction.reportChange('structure', workspaceId);
  return changes;
}

/** Returns the rows whose indexed values may differ after these changes to fields. */
async function listOutdatedRowIds(reader, workspaceId, fieldChanges) {
  const changes = fieldChanges.filter(isDefinitionChange);
  if (changes.length === 0) return [];

  const fieldIds = changes.map(({ before }) => before.id);
  const serverFields = await getServerRecords(reader, 'field', fieldIds);
  const outdatedTableIds = changes
    .filter((change) => affectsStoredValues(change, serverFields.get(change.before.id)))
    .map(({ before }) => before.tableId);

  // A value in the outbox may have been written for any earlier definition.
  const rowIdLists = [await listOutboxRowIds(reader, workspaceId)];
  for (const tableId of new Set(outdatedTableIds)) {
    rowIdLists.push(await listIndexedRowIds(reader, tableId));
  }
  return rowIdLists.flat();
}

function isDefinitionChange({ before, after }) {
  if (!before) return false;
  if (isDeletionChange(before, after)) return true;
  return ['type', 'options', 'conversion'].some(
    (name) => !areValuesEqual(before[name], after[name]),
  );
}

function isDeletionChange(before, after) {
  return !after || Boolean(before.deletedAt) !== Boolean(after.deletedAt);
}

/** Stored values fit `serverField`. While a change is unsent, they are converted on reading. */
function affectsStoredValues({ before, after }, serverField) {
  if (isDeletionChange(before, after) || requiresConversion(before, after)) return true;
  return Boolean(serverField) && requiresConversion(serverField, before);
}
