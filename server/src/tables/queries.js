import { authorshipColumns, createRecordStore } from '../database/createRecordStore.js';

// The field id, updatedAt, updatedBy and punctuation of one value in JSON.
const VALUE_OVERHEAD_BYTES = 140;

function estimateByteCount(values) {
  let byteCount = 0;
  for (const { data } of Object.values(values)) {
    const text = typeof data === 'string' ? data : JSON.stringify(data);
    byteCount += VALUE_OVERHEAD_BYTES + Buffer.byteLength(text);
  }
  return byteCount;
}

export const tableStore = createRecordStore({
  tableName: 'data_tables',
  columns: {
    name: ['name', 'text'],
    position: ['position', 'integer'],
    groupFieldId: ['group_field_id', 'uuid'],
    ...authorshipColumns,
  },
  internalColumns: { fieldCount: ['field_count', 'integer'], rowCount: ['row_count', 'integer'] },
});

export const fieldStore = createRecordStore({
  tableName: 'fields',
  columns: {
    tableId: ['table_id', 'uuid'],
    name: ['name', 'text'],
    type: ['type', 'text'],
    required: ['required', 'boolean'],
    options: ['options', 'jsonb'],
    position: ['position', 'integer'],
    revisionId: ['revision_id', 'uuid'],
    conversion: ['conversion', 'jsonb'],
    ...authorshipColumns,
  },
});

export const rowStore = createRecordStore({
  tableName: 'table_rows',
  columns: {
    tableId: ['table_id', 'uuid'],
    version: ['version', 'integer'],
    createdAt: ['created_at', 'timestamptz'],
    ...authorshipColumns,
    values: ['field_values', 'jsonb'],
  },
  internalColumns: { byteCount: ['byte_count', 'integer'] },
  prepareRecord: (row) => ({ ...row, byteCount: estimateByteCount(row.values) }),
});

export function listRowSizes(database, { workspaceId, since, limit }) {
  return database.queryRows(
    `SELECT change_sequence AS "changeSequence", byte_count AS "byteCount" FROM table_rows
     WHERE workspace_id = $1 AND change_sequence > $2
     ORDER BY change_sequence LIMIT $3`,
    [workspaceId, since, limit],
  );
}

export async function countChangedRows(database, { workspaceId, since }) {
  const { count } = await database.queryRow(
    'SELECT count(*) FROM table_rows WHERE workspace_id = $1 AND change_sequence > $2',
    [workspaceId, since],
  );
  return count;
}

export async function insertHistoryEntries(database, entries) {
  if (entries.length === 0) return;
  await database.query(
    `INSERT INTO value_history (row_id, field_id, row_version, previous_data, data, previous_field,
       changed_by, changed_at)
     SELECT * FROM jsonb_to_recordset($1) AS input ("rowId" uuid, "fieldId" uuid,
       "rowVersion" integer, "previousData" jsonb, data jsonb, "previousField" jsonb,
       "changedBy" uuid, "changedAt" timestamptz)`,
    [JSON.stringify(entries)],
  );
}

/** Returns one field's data for the next `limit` rows by id, deleted rows included. */
export function listFieldData(database, { tableId, fieldId, afterRowId, limit }) {
  return database.queryRows(
    `SELECT id AS "rowId", version AS "rowVersion", field_values -> $2::text -> 'data' AS data
     FROM table_rows
     WHERE table_id = $1 AND ($3::uuid IS NULL OR id > $3)
     ORDER BY id LIMIT $4`,
    [tableId, fieldId, afterRowId, limit],
  );
}

/** Replaces only `data`, so each value keeps its `updatedAt` and `updatedBy`. */
export async function replaceFieldData(database, { fieldId, replacements }) {
  if (replacements.length === 0) return;
  await database.query(
    `UPDATE table_rows
     SET change_sequence = input."changeSequence",
       (field_values, byte_count) = (
         SELECT replaced, octet_length(replaced::text)
         FROM jsonb_set(field_values, ARRAY[$1::text, 'data'], coalesce(input.data, 'null')) AS replaced
       )
     FROM jsonb_to_recordset($2) AS input ("rowId" uuid, data jsonb, "changeSequence" bigint)
     WHERE table_rows.id = input."rowId"`,
    [fieldId, JSON.stringify(replacements)],
  );
}
