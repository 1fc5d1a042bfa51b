import { IS_OWN_WORKSPACE } from '../admin/sqlFragments.js';

/** Defines a key's access. $1 is its organization's id and $2 its `workspaceIds`. */
const IS_KEY_WORKSPACE = `${IS_OWN_WORKSPACE} AND ($2::uuid[] IS NULL OR workspaces.id = ANY($2))`;

export function listKeyWorkspaces(database, { organizationId, workspaceIds }) {
  return database.queryRows(
    `SELECT id, name, kind FROM workspaces WHERE ${IS_KEY_WORKSPACE} ORDER BY lower(name), id`,
    [organizationId, workspaceIds],
  );
}

export function findKeyWorkspace(database, { organizationId, workspaceIds }, workspaceId) {
  return database.queryRow(
    `SELECT id, change_sequence AS "changeSequence" FROM workspaces
     WHERE ${IS_KEY_WORKSPACE} AND id = $3`,
    [organizationId, workspaceIds, workspaceId],
  );
}

export async function recordIntegration(database, { workspaceId, apiKeyId }) {
  await database.query(
    `INSERT INTO workspace_integrations (workspace_id, api_key_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [workspaceId, apiKeyId],
  );
}

/** Returns `{id, label}` of each key that has written to the workspace, revoked or not. */
export function listIntegrations(database, workspaceId) {
  return database.queryRows(
    `SELECT id, label FROM workspace_integrations JOIN api_keys ON api_keys.id = api_key_id
     WHERE workspace_id = $1 ORDER BY id`,
    [workspaceId],
  );
}

export function listTables(database, workspaceId) {
  return database.queryRows(
    `SELECT id, name, row_count AS "rowCount" FROM data_tables
     WHERE workspace_id = $1 AND deleted_at IS NULL ORDER BY position, id`,
    [workspaceId],
  );
}

export function listFields(database, tableId) {
  return database.queryRows(
    `SELECT id, name, type, required, options, conversion FROM fields
     WHERE table_id = $1 AND deleted_at IS NULL ORDER BY position, id`,
    [tableId],
  );
}

export async function hasChangedFields(database, { tableId, since, until }) {
  const { rowCount } = await database.query(
    'SELECT FROM fields WHERE table_id = $1 AND change_sequence > $2 AND change_sequence <= $3',
    [tableId, since, until],
  );
  return rowCount > 0;
}

export function listChangedRowSizes(database, { workspaceId, tableId, since, limit }) {
  return database.queryRows(
    `SELECT id, change_sequence AS "changeSequence", byte_count AS "byteCount" FROM table_rows
     WHERE workspace_id = $1 AND table_id = $2 AND change_sequence > $3
     ORDER BY change_sequence LIMIT $4`,
    [workspaceId, tableId, since, limit],
  );
}

/** Returns `{id, deletedAt}` for those of `ids` that are rows of the table. */
export function listRowStates(database, { tableId, ids }) {
  return database.queryRows(
    'SELECT id, deleted_at AS "deletedAt" FROM table_rows WHERE table_id = $1 AND id = ANY($2)',
    [tableId, ids],
  );
}

/** Returns `{key, rowCount, rowId}` for each of `keys` that is the field's data in a live row. */
export function listKeyMatches(database, { tableId, fieldId, keys }) {
  return database.queryRows(
    `SELECT field_values -> $2::text -> 'data' AS key, count(*) AS "rowCount",
       min(id::text) AS "rowId"
     FROM table_rows
     WHERE table_id = $1 AND deleted_at IS NULL
       AND field_values -> $2::text -> 'data' = ANY($3::jsonb[])
     GROUP BY key`,
    [tableId, fieldId, keys.map((key) => JSON.stringify(key))],
  );
}

/**
 * Yields the table's live rows in chunks, in creation order from behind `after`, as
 * `{id, createdAt, byteCount, values}`. `values` has the data of `fieldIds` only. Call it at most
 * once per `snapshot`.
 */
export async function* scanRows(snapshot, { tableId, fieldIds, after, chunkRowCount }) {
  const properties = fieldIds
    .map((fieldId, index) => `$${index + 4}::text`)
    .map((parameter) => `${parameter}, field_values -> ${parameter} -> 'data'`);
  await snapshot.query(
    `DECLARE row_scan NO SCROLL CURSOR FOR
     SELECT id, created_at AS "createdAt", byte_count AS "byteCount",
       json_build_object(${properties.join(', ')}) AS "values"
     FROM table_rows
     WHERE table_id = $1 AND deleted_at IS NULL
       AND ($2::timestamptz IS NULL OR (created_at, id) > ($2, $3::uuid))
     ORDER BY created_at, id`,
    [tableId, after?.createdAt, after?.id, ...fieldIds],
  );
  let rows;
  do {
    rows = await snapshot.queryRows(`FETCH ${chunkRowCount} FROM row_scan`);
    yield rows;
  } while (rows.length === chunkRowCount);
}
