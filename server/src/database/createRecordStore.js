const commonColumns = { id: ['id', 'uuid'] };
const commonInternalColumns = {
  workspaceId: ['workspace_id', 'uuid'],
  changeSequence: ['change_sequence', 'bigint'],
};

export const authorshipColumns = {
  createdBy: ['created_by', 'uuid'],
  updatedBy: ['updated_by', 'uuid'],
  updatedAt: ['updated_at', 'timestamptz'],
  deletedAt: ['deleted_at', 'timestamptz'],
};

function joinColumns(columns, format) {
  return Object.entries(columns)
    .map(([property, [column, type]]) => format({ property: `"${property}"`, column, type }))
    .join(', ');
}

const formatSelection = ({ property, column }) => `${column} AS ${property}`;

/**
 * Returns the set-based queries for one kind of synced record. Its table has the columns `id`,
 * `workspace_id` and `change_sequence`. Each query is one statement for any number of records.
 *
 * @param {object} definition
 * @param {string} definition.tableName
 * @param {Record<string, [string, string]>} definition.columns Property → [column, SQL type].
 * @param {Record<string, [string, string]>} [definition.internalColumns] Not sent in a pull.
 * @param {boolean} [definition.hasRevision] Devices get the change sequence as `revision`.
 * @param {(record: object) => object} [definition.prepareRecord] Derives columns before a write.
 */
export function createRecordStore(definition) {
  const { tableName, columns, internalColumns, hasRevision, prepareRecord } = definition;
  const pulledColumns = { ...commonColumns, ...columns };
  const allColumns = { ...pulledColumns, ...commonInternalColumns, ...internalColumns };
  const selectAll = `SELECT ${joinColumns(allColumns, formatSelection)} FROM ${tableName}`;
  const revisionColumns = hasRevision ? { revision: commonInternalColumns.changeSequence } : {};
  const selectPulled = `SELECT ${joinColumns({ ...pulledColumns, ...revisionColumns }, formatSelection)}
    FROM ${tableName}`;
  const input = `jsonb_to_recordset($1)
    AS input (${joinColumns(allColumns, ({ property, type }) => `${property} ${type}`)})`;
  const insertStatement = `INSERT INTO ${tableName} (${joinColumns(allColumns, ({ column }) => column)})
    SELECT * FROM ${input}`;
  const updateStatement = `UPDATE ${tableName}
    SET ${joinColumns(allColumns, ({ property, column }) => `${column} = input.${property}`)}
    FROM ${input} WHERE ${tableName}.id = input.id`;

  async function write(database, statement, records) {
    if (records.length === 0) return;
    await database.query(statement, [
      JSON.stringify(prepareRecord ? records.map(prepareRecord) : records),
    ]);
  }

  return {
    /** The start of a query for records as a pull sends them. */
    selectPulled,

    /** Returns a record in memory as a pull sends it. */
    formatRecord: (record) => ({
      ...Object.fromEntries(Object.keys(pulledColumns).map((name) => [name, record[name]])),
      ...(hasRevision && { revision: record.changeSequence }),
    }),

    insert: (database, records) => write(database, insertStatement, records),
    update: (database, records) => write(database, updateStatement, records),

    /** Searches every workspace. The caller compares `workspaceId`. */
    async listByIds(database, ids) {
      return ids.length === 0 ? [] : database.queryRows(`${selectAll} WHERE id = ANY($1)`, [ids]);
    },

    listByWorkspace: (database, workspaceId) =>
      database.queryRows(`${selectAll} WHERE workspace_id = $1`, [workspaceId]),

    /** Returns the records with `since` < change sequence <= `until`, as a pull sends them. */
    listChanged: (database, { workspaceId, since, until }) =>
      database.queryRows(
        `${selectPulled} WHERE workspace_id = $1 AND change_sequence > $2 AND change_sequence <= $3
         ORDER BY change_sequence`,
        [workspaceId, since, until],
      ),
  };
}
