import { limits } from '@fieldstone/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, listHistory } from './support/fixtures.js';
import { createJpeg } from './support/images.js';
import {
  createAttachmentItem,
  createFieldItem,
  createMany,
  createMessageItem,
  createValueItem,
  getPastTime,
} from './support/items.js';
import { listStoredFiles } from './support/storedFiles.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

let fixture, owner, editor, workspaceId, rowId, fieldId;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, workspaceId, rowId } = fixture);
  editor = await fixture.addMember('editor');
  const field = createFieldItem(fixture.tableId, { name: 'Photos', type: 'file' });
  fieldId = field.id;
  await owner.apply(workspaceId, [field]);
});

function createFileItem(action, attachmentId, minute = 0) {
  return {
    ...createValueItem(rowId, fieldId, attachmentId, getPastTime(minute)),
    type: `value.${action}`,
  };
}

const uploadFile = async (client) => (await client.uploadFile(workspaceId)).id;
const pullFiles = async () => (await owner.pullRow(workspaceId, rowId)).values[fieldId].data;

async function postAndDelete(client, attachmentId) {
  const id = await client.postMessage(workspaceId, { attachmentIds: [attachmentId] });
  await client.apply(workspaceId, [{ type: 'message.delete', id }]);
}

describe('attachment.delete', () => {
  const createDeletion = (id) => ({ type: 'attachment.delete', id });

  test('it keeps a file whose upload has completed', async () => {
    const id = await uploadFile(owner);

    await owner.apply(workspaceId, [createDeletion(id)]);

    await editor.download(id).expect(200);
  });

  test('only the creator may send it', async () => {
    const item = createAttachmentItem();
    await editor.apply(workspaceId, [item]);

    const results = await owner.push(workspaceId, [createDeletion(item.id)]);

    expect(results).toMatchObject([{ code: 'forbidden' }]);
  });

  test('a value that holds the abandoned file can still be written', async () => {
    const item = createAttachmentItem();
    await owner.apply(workspaceId, [item, createFileItem('add', item.id), createDeletion(item.id)]);

    await owner.apply(workspaceId, [
      createFileItem('remove', item.id, 1),
      createFileItem('add', item.id, 2),
    ]);

    expect(await pullFiles()).toEqual([item.id]);
  });
});

describe('file values', () => {
  test('two people who add a photo offline both keep it, whatever their timestamps', async () => {
    const [firstId, secondId] = [await uploadFile(owner), await uploadFile(editor)];

    await owner.apply(workspaceId, [createFileItem('add', firstId, 10)]);
    await editor.apply(workspaceId, [createFileItem('add', secondId, 5)]);

    const { values } = await owner.pullRow(workspaceId, rowId);
    expect(values[fieldId]).toMatchObject({
      data: [firstId, secondId],
      updatedAt: getPastTime(10),
    });
  });

  test('each change is in the history, and a repeated one is not', async () => {
    const id = await uploadFile(owner);
    const actions = ['add', 'add', 'remove', 'remove'];

    await owner.apply(
      workspaceId,
      actions.map((action, index) => createFileItem(action, id, index)),
    );

    expect(await listHistory(server, rowId)).toMatchObject([
      { from: null, to: [id] },
      { from: [id], to: null },
    ]);
  });

  test('files that are created within a save raise the version once', async () => {
    const items = createMany(2, () => createAttachmentItem()).flatMap((item) => [
      item,
      createFileItem('add', item.id),
    ]);

    await owner.apply(workspaceId, items);

    expect((await owner.pullRow(workspaceId, rowId)).version).toBe(2);
  });

  test('the file over the limit fails alone', async () => {
    const attachments = createMany(limits.attachmentsPerValue + 1, () => createAttachmentItem());
    await owner.apply(workspaceId, attachments);

    const codes = await owner.pushForCodes(
      workspaceId,
      attachments.map(({ id }) => createFileItem('add', id)),
    );

    expect(codes.at(-1)).toBe('invalid_value');
    expect(await pullFiles()).toHaveLength(limits.attachmentsPerValue);
  });

  test('a file from another workspace can be neither added nor set', async () => {
    const other = await createWorkspaceFixture(server);
    const { id } = await other.owner.uploadFile(other.workspaceId);
    const items = [createFileItem('add', id), createFileItem('set', [id])];

    expect(await owner.pushForCodes(workspaceId, items)).toEqual(['not_found', 'not_found']);
  });

  test('a text field takes no file', async () => {
    const item = { ...createFileItem('add', await uploadFile(owner)), fieldId: fixture.textId };

    expect(await owner.pushForCodes(workspaceId, [item])).toEqual(['invalid_value']);
  });

  test('a viewer cannot add a file', async () => {
    const viewer = await fixture.addMember('viewer');
    const item = createFileItem('add', await uploadFile(viewer));

    expect(await viewer.pushForCodes(workspaceId, [item])).toEqual(['forbidden']);
  });
});

describe('deleting a message', () => {
  test('removes its photo and every rendition from disk', async () => {
    const { id } = await owner.uploadFile(workspaceId, { content: await createJpeg() });
    await editor.download(id, '/preview').expect(200);

    await postAndDelete(owner, id);

    await editor.download(id).expect(404);
    await expect.poll(() => listStoredFiles(server, workspaceId)).toEqual([]);
  });

  test('leaves a tombstone without the file name', async () => {
    await postAndDelete(owner, await uploadFile(owner));

    expect((await editor.pull(workspaceId)).attachments).toMatchObject([
      { name: '', deletedAt: expect.any(String) },
    ]);
  });

  test('discards an upload that arrives afterwards', async () => {
    const item = createAttachmentItem();
    await owner.apply(workspaceId, [item]);
    await postAndDelete(owner, item.id);

    const attachment = await owner.uploadFile(workspaceId, { id: item.id });

    expect(attachment.isUploaded).toBe(false);
    expect(await listStoredFiles(server, workspaceId)).toEqual([]);
  });

  test('makes its file unusable for a new message', async () => {
    const id = await uploadFile(owner);
    await postAndDelete(owner, id);

    const codes = await owner.pushForCodes(workspaceId, [
      createMessageItem({ attachmentIds: [id] }),
    ]);

    expect(codes).toEqual(['not_found']);
  });

  test('keeps a file that someone else created', async () => {
    const id = await uploadFile(editor);

    await postAndDelete(owner, id);

    expect((await editor.download(id)).status).toBe(200);
  });

  test.each([
    ['another message', (id) => [createMessageItem({ attachmentIds: [id] })]],
    ['value.add', (id) => [createFileItem('add', id)]],
    ['value.set', (id) => [createFileItem('set', [id])]],
    ["a row's history", (id) => [createFileItem('add', id), createFileItem('remove', id, 1)]],
  ])('keeps a file that %s uses', async (description, createItems) => {
    const id = await uploadFile(owner);
    await editor.apply(workspaceId, createItems(id));

    await postAndDelete(owner, id);

    expect((await editor.download(id)).status).toBe(200);
  });
});
