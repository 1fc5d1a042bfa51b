import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createIntegrationFixture } from '../support/apiKeys.js';
import { listHistory } from '../support/fixtures.js';
import { createFieldItem, createMany, createRowItem, createTableItem } from '../support/items.js';
import { useTestServer, waitUntil } from '../support/testServer.js';

const server = useTestServer();

describe('create', () => {
  test('accepts names and labels as well as ids', async () => {
    const { createRows, readValues, fieldIds } = await createIntegrationFixture(server);

    await createRows({ site: 'North', [fieldIds.Status]: 'Done', Tags: ['open', 'DONE'] });

    expect(await readValues({ format: 'ids' })).toMatchObject([
      { [fieldIds.Site]: 'North', [fieldIds.Status]: 'done', [fieldIds.Tags]: ['open', 'done'] },
    ]);
  });

  test('refuses a row with an invalid value, and writes the other rows', async () => {
    const { createRows, readValues } = await createIntegrationFixture(server);

    const results = await createRows({ Site: 'North', Reading: '12' }, { Site: 'South' });

    expect(results).toMatchObject([
      {
        status: 'failed',
        id: null,
        code: 'invalid_values',
        values: {
          Site: { status: 'skipped' },
          Reading: { status: 'failed', reason: 'This field takes a number' },
        },
      },
      { status: 'created', values: { Site: { status: 'ok' } } },
    ]);
    expect(await readValues()).toMatchObject([{ Site: 'South' }]);
  });

  test.each([
    ['an unknown field', 'Colour', 'Red', 'unknown_field'],
    ['the name __proto__', '__proto__', 'Red', 'unknown_field'],
    ['a second value for one field', 'SITE', 'South', 'duplicate_field'],
    ['an unknown choice', 'Status', 'Closed', 'unknown_choice'],
    ['one label for a list of several', 'Tags', 'Open', 'invalid_value'],
    ['an integer that a double cannot hold', 'Reading', 2 ** 60, 'invalid_value'],
    ['a day that does not exist', 'Due', '2025-02-30', 'invalid_value'],
    ['an unknown attachment', 'Photos', [randomUUID()], 'unknown_attachment'],
  ])('refuses %s', async (description, name, data, code) => {
    const { createRows } = await createIntegrationFixture(server);

    const [result] = await createRows({ Site: 'North', [name]: data });

    expect(result.values[name].code).toBe(code);
  });

  test('refuses a name that two fields have', async () => {
    const { owner, workspaceId, tableId, createRows } = await createIntegrationFixture(server);
    await owner.apply(workspaceId, [createFieldItem(tableId, { name: 'Reading' })]);

    const [result] = await createRows({ Site: 'North', Reading: 1 });

    expect(result.values.Reading.code).toBe('ambiguous_field');
  });

  test('refuses text that is one choice’s id and another’s label', async () => {
    const { owner, workspaceId, tableId, createRows } = await createIntegrationFixture(server);
    const choices = [
      { id: 'a', label: 'b' },
      { id: 'b', label: 'c' },
    ];
    const field = createFieldItem(tableId, { name: 'Grade', type: 'list', options: { choices } });
    await owner.apply(workspaceId, [field]);

    const [result] = await createRows({ Site: 'North', Grade: 'b' });

    expect(result.values.Grade.code).toBe('ambiguous_choice');
  });

  test('refuses a row without a required field', async () => {
    const { createRows } = await createIntegrationFixture(server);

    const [result] = await createRows({ Reading: 1 });

    expect(result).toMatchObject({
      status: 'failed',
      values: { Site: { reason: 'This field is required' } },
    });
  });

  test('refuses the rows beyond the table’s capacity', async () => {
    const { createRows, tableId } = await createIntegrationFixture(server);
    await server.database.query('UPDATE data_tables SET row_count = 999999 WHERE id = $1', [
      tableId,
    ]);

    const results = await createRows({ Site: 'North' }, { Site: 'South' });

    expect(results).toMatchObject([{ status: 'created' }, { status: 'failed', id: null }]);
  });

  test('refuses a call with more than 1,000 rows', async () => {
    const { client, rowsPath } = await createIntegrationFixture(server);
    const rows = createMany(1001, () => ({ values: { Site: 'North' } }));

    expect((await client.post(rowsPath, { rows })).status).toBe(400);
  });
});

describe('update and delete', () => {
  test('an update keeps the values that it does not name', async () => {
    const { createRows, updateRows, readValues } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North', Reading: 1, Status: 'Open' });

    await updateRows({ id, values: { Reading: 2, Status: null } });

    expect(await readValues()).toMatchObject([{ Site: 'North', Reading: 2, Status: null }]);
  });

  test('an update that clears a required field changes nothing', async () => {
    const { createRows, updateRows, readValues } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North', Reading: 1 });

    await updateRows({ id, values: { Reading: 2, Site: null } });

    expect(await readValues()).toMatchObject([{ Site: 'North', Reading: 1 }]);
  });

  test('an update of a deleted or unknown row fails', async () => {
    const { createRows, updateRows, deleteRows } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North' });
    await deleteRows(id);

    const results = await updateRows({ id, values: {} }, { id: 'R-17', values: {} });

    expect(results.map(({ code }) => code)).toEqual(['row_deleted', 'not_found']);
  });

  test('a row of another table is not deleted', async () => {
    const { owner, workspaceId, deleteRows } = await createIntegrationFixture(server);
    const table = createTableItem();
    const row = createRowItem(table.id);
    await owner.apply(workspaceId, [table, row]);

    expect(await deleteRows(row.id)).toMatchObject([{ status: 'failed', code: 'not_found' }]);
  });

  test('repeating a deletion succeeds', async () => {
    const { createRows, deleteRows } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North' });
    await deleteRows(id);

    expect(await deleteRows(id)).toMatchObject([{ status: 'deleted' }]);
  });
});

describe('upsert', () => {
  test('updates the row with the key and creates the others', async () => {
    const { createRows, upsertRows } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North', Reading: 1.5 });

    const results = await upsertRows('Reading', { Reading: 1.5 }, { Reading: 2, Site: 'South' });

    expect(results).toMatchObject([{ status: 'updated', id }, { status: 'created' }]);
  });

  test('concurrent calls create a key once', async () => {
    const { upsertRows, readValues } = await createIntegrationFixture(server);

    await Promise.all(createMany(8, (Reading) => upsertRows('Site', { Site: 'A "1"', Reading })));

    expect(await readValues()).toHaveLength(1);
  });

  test('a deleted row does not match', async () => {
    const { createRows, deleteRows, upsertRows } = await createIntegrationFixture(server);
    const [{ id }] = await createRows({ Site: 'North' });
    await deleteRows(id);

    expect(await upsertRows('Site', { Site: 'North' })).toMatchObject([{ status: 'created' }]);
  });

  test('an ambiguous, missing, invalid or repeated key fails only its row', async () => {
    const { createRows, upsertRows } = await createIntegrationFixture(server);
    await createRows({ Site: 'North' }, { Site: 'North' });
    const keys = ['North', undefined, 'A\0', 'South', 'South'];

    const results = await upsertRows('Site', ...keys.map((Site) => ({ Site })));

    expect(results.map(({ code, status }) => code ?? status)).toEqual([
      'ambiguous_key',
      'missing_key',
      'invalid_values',
      'created',
      'duplicate_key',
    ]);
  });

  test('refuses a key field that is not text or a number', async () => {
    const { client, rowsPath } = await createIntegrationFixture(server);

    const { body } = await client.put(rowsPath, { keyField: 'Tags', rows: [{ values: {} }] });

    expect(body.error.message).toBe('keyField: Use a text or number field, not a list field');
  });
});

describe('devices', () => {
  test('are told about a write', async () => {
    const { owner, workspaceId, createRows } = await createIntegrationFixture(server);
    const { events } = await owner.connectSocket();

    await createRows({ Site: 'North' });

    const event = await waitUntil(() => events.find(([name]) => name === 'row:changed'));
    expect(event).toEqual(['row:changed', { workspaceId }]);
  });

  test('pull the key as the author, with its label', async () => {
    const { owner, client, workspaceId, createRows } = await createIntegrationFixture(server);
    await createRows({ Site: 'North' });

    const page = await owner.pull(workspaceId);

    expect(page).toMatchObject({
      workspace: { integrations: [{ id: client.keyId, label: 'ERP' }] },
      rows: [{ updatedBy: client.keyId }],
    });
  });
});

test('the history records the replaced value and the key', async () => {
  const { client, createRows, updateRows } = await createIntegrationFixture(server);
  const [{ id }] = await createRows({ Site: 'North' });

  await updateRows({ id, values: { Site: 'South' } });

  expect(await listHistory(server, id)).toMatchObject([
    { from: 'North', to: 'South', by: client.keyId, version: 2 },
  ]);
});
