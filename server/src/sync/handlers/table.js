import { failures, limits } from '@fieldstone/domain';

/** Returns the failure for a write to `table` or to anything in it, or null. */
export function getTableFailure(table) {
  if (!table) return failures.notFound;
  return table.deletedAt ? failures.tableDeleted : null;
}

/** Changes `fieldCount` or `rowCount` of the table by `difference`. */
export function adjustTableCount(batch, { table, counter, difference }) {
  table[counter] += difference;
  batch.tables.markDirty(table);
}

function isWorkspaceFull(batch) {
  const liveTables = batch.tables.list().filter((table) => !table.deletedAt);
  return liveTables.length >= limits.tablesPerWorkspace;
}

function addReferences(references, { type, id, data }) {
  references.tables.add(id);
  const hasData = type === 'table.create' || type === 'table.update';
  if (hasData && data.groupFieldId) references.fields.add(data.groupFieldId);
}

function createTable(batch, { id, data }) {
  if (batch.tables.isIdTaken(id)) return failures.duplicateId;
  if (isWorkspaceFull(batch)) return failures.tooManyTables;
  // The group field is created after its table, so an existing field belongs to another table.
  if (batch.fields.isIdTaken(data.groupFieldId)) return failures.notFound;
  batch.tables.create({ groupFieldId: null, ...data, id, fieldCount: 0, rowCount: 0 });
  batch.auditChange('table.create', { id, name: data.name });
  return null;
}

function updateTable(batch, { id, data }) {
  const table = batch.tables.get(id);
  const failure = getTableFailure(table);
  if (failure) return failure;
  if (data.groupFieldId) {
    const groupField = batch.fields.get(data.groupFieldId);
    if (groupField?.tableId !== id) return failures.notFound;
    if (groupField.deletedAt) return failures.fieldDeleted;
  }
  const previousName = table.name;
  batch.tables.update(table, data);
  if (table.name !== previousName) batch.auditChange('table.rename', table, { previousName });
  return null;
}

function deleteTable(batch, { id }) {
  const table = batch.tables.get(id);
  if (!table) return failures.notFound;
  if (table.deletedAt) return null;
  batch.tables.update(table, { deletedAt: batch.now });
  batch.auditChange('table.delete', table);
  return null;
}

function restoreTable(batch, { id }) {
  const table = batch.tables.get(id);
  if (!table) return failures.notFound;
  if (!table.deletedAt) return null;
  if (isWorkspaceFull(batch)) return failures.tooManyTables;
  batch.tables.update(table, { deletedAt: null });
  batch.auditChange('table.restore', table);
  return null;
}

export const tableHandlers = {
  'table.create': { addReferences, apply: createTable },
  'table.update': { addReferences, apply: updateTable },
  'table.delete': { addReferences, apply: deleteTable },
  'table.restore': { addReferences, apply: restoreTable },
};
