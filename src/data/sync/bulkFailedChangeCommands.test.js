import { failures } from '@fieldstone/domain';

import { addFailedEntries } from '../../database/failedEntries.js';
import { getRows } from '../../database/rows.js';
import { createRows, deleteRows } from '../rows/rowCommands.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import { discardAllFailedChanges, retryAllFailedChanges } from './bulkFailedChangeCommands.js';
import { listFailedChanges } from './failedChangeQueries.js';

let session;

beforeEach(async () => {
  session = await createLocalSession();
});

afterEach(() => session.close());

async function createFixture(rowCount) {
  const { workspaceId, tableId, fields } = await createTableFixture(session, [
    { name: 'Notes', type: 'text' },
  ]);
  const fieldId = fields[0].id;
  const rows = Array.from({ length: rowCount }, () => ({}));
  const rowIds = await createRows(session, { workspaceId, tableId, rows });

  /** Adds a failed value for each `[rowId, data]` and resolves to the newest failed change's id. */
  async function addFailedValues(values) {
    const groups = values.map(([rowId, data], index) => ({
      failure: failures.conflict,
      items: [
        { type: 'value.set', rowId, fieldId, data, updatedAt: new Date(index).toISOString() },
      ],
    }));
    await session.database.write((transaction) =>
      addFailedEntries(transaction, workspaceId, groups),
    );
    const [newest] = await session.database.read((reader) =>
      listFailedChanges(reader, { limit: 1 }),
    );
    return newest.id;
  }

  async function getNotes(rowId) {
    const rowsById = await session.database.read((reader) => getRows(reader, [rowId]));
    return rowsById.get(rowId).values[fieldId]?.data;
  }

  return { workspaceId, rowIds, addFailedValues, getNotes };
}

async function listFailedData() {
  const changes = await session.database.read(listFailedChanges);
  return changes.map(({ values }) => values[0].data);
}

test('retries 3,000 failed values', async () => {
  const { rowIds, addFailedValues, getNotes } = await createFixture(3_000);
  const lastId = await addFailedValues(rowIds.map((rowId, index) => [rowId, `Note ${index}`]));

  const counts = await retryAllFailedChanges(session, { lastId });

  expect(counts).toEqual({ retriedCount: 3_000, skippedCount: 0 });
  expect(await getNotes(rowIds[2_999])).toBe('Note 2999');
}, 30_000);

test('ends with the later of two failed values of one field', async () => {
  const { rowIds, addFailedValues, getNotes } = await createFixture(1);
  const [rowId] = rowIds;
  const lastId = await addFailedValues([
    [rowId, 'Earlier'],
    [rowId, 'Later'],
  ]);

  await retryAllFailedChanges(session, { lastId });

  expect(await getNotes(rowId)).toBe('Later');
});

test('leaves the value of a deleted row in the failed list', async () => {
  const { workspaceId, rowIds, addFailedValues } = await createFixture(2);
  const lastId = await addFailedValues([
    [rowIds[0], 'Of the deleted row'],
    [rowIds[1], 'Of the other row'],
  ]);
  await deleteRows(session, { workspaceId, rowIds: [rowIds[0]] });

  await retryAllFailedChanges(session, { lastId });

  expect(await listFailedData()).toEqual(['Of the deleted row']);
});

test('does not discard a change that failed after the user decided', async () => {
  const { rowIds, addFailedValues } = await createFixture(2);
  const lastId = await addFailedValues([[rowIds[0], 'Seen']]);
  await addFailedValues([[rowIds[1], 'Not seen']]);

  await discardAllFailedChanges(session, { lastId });

  expect(await listFailedData()).toEqual(['Not seen']);
});
