import { waitUntil } from '../../../e2e/support/waitUntil.js';
import { createLocalSession } from '../testing/createLocalSession.js';
import { createDraftStore } from './createDraftStore.js';
import { getDraft } from './drafts.js';

const draftId = 'draft';
let session;
let store;

const readDraft = () => session.database.read((reader) => getDraft(reader, draftId));

beforeEach(async () => {
  session = await createLocalSession();
  store = createDraftStore(session, { workspaceId: 'workspace', draftId, initialData: null });
});

afterEach(() => session.close());

test('a read after several changes finds the last one', async () => {
  store.setData({ text: 'D' });
  store.setData({ text: 'Dr' });

  expect(await readDraft()).toEqual({ text: 'Dr' });
});

test('changes made while a write is queued share that write', async () => {
  const write = jest.spyOn(session.database, 'write');

  for (const text of ['D', 'Dr', 'Dry']) store.setData({ text });
  await readDraft();

  expect(write).toHaveBeenCalledTimes(1);
});

test('null deletes the draft', async () => {
  store.setData({ text: 'Dry' });
  await readDraft();

  store.setData(null);

  expect(await readDraft()).toBeNull();
});

test('a failed write keeps the data and reports the error', async () => {
  const error = new Error('database or disk is full');
  jest.spyOn(session.database, 'write').mockRejectedValueOnce(error);

  store.setData({ text: 'Dry' });
  await waitUntil(() => store.getState().error);

  expect(store.getState()).toEqual({ data: { text: 'Dry' }, error });
});

test('the change after a failed write is written', async () => {
  jest.spyOn(session.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  store.setData({ text: 'D' });
  await waitUntil(() => store.getState().error);

  store.setData({ text: 'Dry' });

  expect(await readDraft()).toEqual({ text: 'Dry' });
});
