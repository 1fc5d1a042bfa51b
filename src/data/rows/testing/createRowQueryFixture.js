import { createLocalSession, createTableFixture } from '../../testing/createLocalSession.js';
import { createRows, deleteRows, updateRow } from '../rowCommands.js';
import { getRowWindow } from '../rowQueries.js';

const createChoices = (labels) => labels.map((label) => ({ id: label.toLowerCase(), label }));

export const fieldDefinitions = [
  { name: 'Name', type: 'text' },
  { name: 'Notes', type: 'text' },
  { name: 'Cost', type: 'number', options: { decimals: 2, unit: 'kg' } },
  { name: 'Units', type: 'number' },
  { name: 'Due', type: 'date' },
  { name: 'Visited', type: 'date', options: { includeTime: true } },
  {
    name: 'Status',
    type: 'list',
    options: { choices: createChoices(['Open', 'Blocked', 'Done']) },
  },
  {
    name: 'Tags',
    type: 'list',
    options: { multiple: true, choices: createChoices(['Urgent', 'Électrique', 'Annual']) },
  },
  { name: 'Paid', type: 'checkbox' },
];

export const defaultContext = {
  now: Date.parse('2024-05-21T12:00:00Z'),
  timeZone: 'UTC',
  decimalSeparator: '.',
};

const openSessions = [];

export async function closeRowQueryFixtures() {
  for (const session of openSessions.splice(0)) await session.close();
}

/** Creates a table of `fieldDefinitions` with `rows`. Rows and queries name fields, not their ids. */
export async function createRowQueryFixture(rows, { platform } = {}) {
  const session = await createLocalSession({ platform });
  openSessions.push(session);
  const { workspaceId, tableId, fields } = await createTableFixture(session, fieldDefinitions);
  const fieldsByName = Object.fromEntries(fields.map((field) => [field.name, field]));
  const getFieldId = (name) => fieldsByName[name].id;
  const toValues = (row) =>
    Object.fromEntries(Object.entries(row).map(([name, data]) => [getFieldId(name), data]));

  function createQuery({ where = [], sortBy = [], context, ...query } = {}) {
    return {
      workspaceId,
      tableId,
      conditions: where.map(([name, operator, value]) => ({
        fieldId: getFieldId(name),
        operator,
        value,
      })),
      sorts: sortBy.map(([name, direction]) => ({ fieldId: getFieldId(name), direction })),
      context: { ...defaultContext, ...context },
      ...query,
    };
  }

  const read = (readRows, query, ...parameters) =>
    session.database.read((reader) => readRows(reader, createQuery(query), ...parameters));
  const addRows = (newRows) =>
    createRows(session, { workspaceId, tableId, rows: newRows.map(toValues) });

  return {
    session,
    workspaceId,
    tableId,
    fields,
    fieldsByName,
    rowIds: await addRows(rows),
    read,
    addRows,
    editRow: (rowId, row) => updateRow(session, { workspaceId, rowId, values: toValues(row) }),
    deleteRow: (rowId) => deleteRows(session, { workspaceId, rowIds: [rowId] }),

    async findNames(query, range = { firstIndex: 0, length: 100 }) {
      const rowWindow = await read(getRowWindow, query, range);
      return rowWindow.rows.map((row) => row.values[getFieldId('Name')]);
    },
  };
}
