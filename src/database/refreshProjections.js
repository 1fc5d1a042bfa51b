import { requiresConversion } from '@fieldstone/domain';

import { groupBy } from './collections.js';
import { indexRows, listIndexedRowIds } from './rowIndex.js';
import { getProjectedRecords } from './rows.js';
import { deleteStructureRecord, getStructureTexts, storeStructureRecord } from './structure.js';

/**
 * Recomputes what the user sees of some records. Every change to `server_records` or `outbox` ends
 * with this call, in the same transaction.
 *
 * @param {{ recordType: string, recordId: string }[]} targets
 */
export async function refreshProjections(transaction, workspaceId, targets) {
  const rowIds = new Set();
  const outdatedTableIds = new Set();

  for (const [type, typeTargets] of groupBy(targets, (target) => target.recordType)) {
    const ids = [...new Set(typeTargets.map((target) => target.recordId))];
    if (type === 'row') {
      ids.forEach((id) => rowIds.add(id));
      continue;
    }
    const changes = await refreshStructure(transaction, { workspaceId, type, ids });
    for (const { before, after } of changes) {
      if (type === 'field' && isIndexOutdated(before, after)) outdatedTableIds.add(before.tableId);
    }
  }

  for (const tableId of outdatedTableIds) {
    (await listIndexedRowIds(transaction, tableId)).forEach((id) => rowIds.add(id));
  }
  await indexRows(transaction, workspaceId, [...rowIds]);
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

function isIndexOutdated(before, after) {
  if (!before) return false;
  if (!after || Boolean(before.deletedAt) !== Boolean(after.deletedAt)) return true;
  // The reverse direction applies when a refused change is taken back and its choices return.
  const hasRestoredChoice = (after.options.choices ?? []).some(
    (choice) => before.conversion?.retiredChoices?.[choice.id],
  );
  return hasRestoredChoice || requiresConversion(before, after);
}
