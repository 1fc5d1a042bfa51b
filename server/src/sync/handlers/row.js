import { createInvalidItemFailure, failures, limits } from '@fieldstone/domain';
import { adjustTableCount, getTableFailure } from './table.js';

const tooManyRows = createInvalidItemFailure(
  `A table can have at most ${limits.rowsPerTable.toLocaleString('en')} rows`,
);

function addReferences(references, { id }) {
  references.rows.add(id);
}

function getCapacityFailure(table) {
  return table.rowCount >= limits.rowsPerTable ? tooManyRows : null;
}

function createRow(batch, { id, data }, saveIndex) {
  if (batch.rows.isIdTaken(id)) return failures.duplicateId;
  const table = batch.tables.get(data.tableId);
  const failure = getTableFailure(table) ?? getCapacityFailure(table);
  if (failure) return failure;

  const createdAt = batch.clampTimestamp(data.createdAt ?? batch.now);
  batch.rows.create({
    id,
    tableId: table.id,
    version: 1,
    createdAt,
    updatedAt: createdAt,
    values: {},
  });
  batch.lastSave = { saveIndex, isCreation: true };
  adjustTableCount(batch, { table, counter: 'rowCount', difference: 1 });
  return null;
}

function deleteRow(batch, { id }) {
  const row = batch.rows.get(id);
  if (!row) return failures.notFound;
  if (row.deletedAt) return null;
  const table = batch.tables.get(row.tableId);
  if (table.deletedAt) return failures.tableDeleted;
  batch.rows.update(row, { deletedAt: batch.now, version: row.version + 1 });
  adjustTableCount(batch, { table, counter: 'rowCount', difference: -1 });
  return null;
}

function restoreRow(batch, { id }) {
  const row = batch.rows.get(id);
  if (!row) return failures.notFound;
  if (!row.deletedAt) return null;
  const table = batch.tables.get(row.tableId);
  const failure = getTableFailure(table) ?? getCapacityFailure(table);
  if (failure) return failure;
  batch.rows.update(row, { deletedAt: null, version: row.version + 1 });
  adjustTableCount(batch, { table, counter: 'rowCount', difference: 1 });
  return null;
}

export const rowHandlers = {
  'row.create': { addReferences, apply: createRow },
  'row.delete': { addReferences, apply: deleteRow },
  'row.restore': { addReferences, apply: restoreRow },
};
