import { addFailedEntries } from '../../database/failedEntries.js';
import { getRows } from '../../database/rows.js';
import { getDraft, saveDraft } from '../drafts/drafts.js';
import { listFailedChanges } from '../sync/failedChangeQueries.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import { createRow, deleteRows, saveRowForm } from './rowCommands.js';

const draftId = 'new-row';
const outOfRangeReading = 101;

let session;
let workspaceId;
let tableId;
let fieldId;

beforeEach(async () => {
  session = await createLocalSession();
  const fixture = await createTableFixture(session, [
    { name: 'Reading', type: 'number', options: { max: 100 } },
  ]);
  ({ workspaceId, tableId } = fixture);
  fieldId = fixture.fields[0].id;
});

afterEach(() => session.close());

const readDraft = () => session.database.read((reader) => getDraft(reader, draftId));

describe('createRow with a draftId', () => {
  const createReading = (reading) =>
    createRow(session, { workspaceId, tableId, draftId, values: { [fieldId]: reading } });

  beforeEach(() => saveDraft(session, { workspaceId, draftId, data: 'Typed input' }));

  test('deletes the draft', async () => {
    await createReading(1);

    expect(await readDraft()).toBeNull();
  });

  test('keeps the draft when a value is invalid', async () => {
    await expect(createReading(outOfRangeReading)).rejects.toMatchObject({ fieldId });

    expect(await readDraft()).toBe('Typed input');
  });
});

describe('saveRowForm', () => {
  let rowId;

  const readRow = async () =>
    (await session.database.read((reader) => getRows(reader, [rowId]))).get(rowId);
  const saveReading = (reading, options) =>
    saveRowForm(session, { workspaceId, rowId, values: { [fieldId]: reading }, ...options });

  function addFailedValue(code) {
    const updatedAt = new Date(0).toISOString();
    const items = [{ type: 'value.set', rowId, fieldId, data: 50, updatedAt }];
    return session.database.write((transaction) =>
      addFailedEntries(transaction, workspaceId, [{ failure: { code, reason: 'Refused' }, items }]),
    );
  }

  beforeEach(async () => {
    rowId = await createRow(session, { workspaceId, tableId, values: { [fieldId]: 1 } });
  });

  test('deletes the draft', async () => {
    await saveDraft(session, { workspaceId, draftId, data: 'Typed input' });

    await saveReading(2, { draftId });

    expect(await readDraft()).toBeNull();
  });

  test('resolves a value that the server refused as invalid', async () => {
    await addFailedValue('invalid_value');

    await saveReading(2);

    expect(await session.database.read(listFailedChanges)).toEqual([]);
  });

  test('keeps the refused value when the new one is invalid too', async () => {
    await addFailedValue('invalid_value');

    await expect(saveReading(outOfRangeReading)).rejects.toMatchObject({ fieldId });

    expect(await session.database.read(listFailedChanges)).toHaveLength(1);
  });

  test('restores a deleted row together with its values', async () => {
    await deleteRows(session, { workspaceId, rowIds: [rowId] });

    await saveReading(2, { restoreDeleted: true });

    expect(await readRow()).toMatchObject({ deletedAt: null, values: { [fieldId]: { data: 2 } } });
  });

  test('leaves the row deleted when a value is invalid', async () => {
    await deleteRows(session, { workspaceId, rowIds: [rowId] });

    const save = saveReading(outOfRangeReading, { restoreDeleted: true });
    await expect(save).rejects.toMatchObject({ fieldId });

    expect((await readRow()).deletedAt).not.toBeNull();
  });
});
