import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, rm, utimes } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { limits } from '@fieldstone/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteAbandonedUploads } from '../src/attachments/storage.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createAttachmentItem } from './support/items.js';
import { listStoredFiles } from './support/storedFiles.js';
import { useTestServer, waitUntil } from './support/testServer.js';
import { runConcurrently } from './support/transactions.js';

const server = useTestServer();

let fixture, owner, viewer, workspaceId;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, workspaceId } = fixture);
  viewer = await fixture.addMember('viewer');
});

const downloadContent = async (id) => (await viewer.download(id).expect(200)).body;

/** Sends half of a file and waits until the server writes it. Returns the open request. */
async function startUpload(client, id) {
  const request = http.request(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${client.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  // Destroying a request reports "socket hang up".
  request.on('error', () => {});
  const formatPart = (disposition, content) =>
    `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  request.write(formatPart('name="id"', id) + formatPart('name="workspaceId"', workspaceId));
  request.write(formatPart('name="file"; filename="a.txt"', 'a'.repeat(100_000)));
  await waitUntil(async () =>
    (await listStoredFiles(server, 'staging')).some((name) => name.endsWith('original')),
  );
  return request;
}

describe('upload', () => {
  test('another member downloads the same bytes', async () => {
    const content = randomBytes(300_000);

    const { id } = await owner.uploadFile(workspaceId, { content });

    expect((await downloadContent(id)).equals(content)).toBe(true);
  });

  test("it replaces the device's claims with the facts of the content", async () => {
    const item = createAttachmentItem({ width: 10, height: 10 });
    await owner.apply(workspaceId, [item]);

    await owner.uploadFile(workspaceId, { id: item.id, content: Buffer.from('Notes') });

    expect((await viewer.pull(workspaceId)).attachments).toMatchObject([
      { name: item.data.name, mime: 'text/plain', bytes: 5, width: null, isUploaded: true },
    ]);
  });

  test('attachment.create after the upload changes nothing', async () => {
    const item = createAttachmentItem();
    await owner.uploadFile(workspaceId, { id: item.id });
    const { cursor } = await owner.pull(workspaceId);

    await owner.apply(workspaceId, [item]);

    expect((await owner.pull(workspaceId)).cursor).toBe(cursor);
  });

  test('a second upload does not replace the content', async () => {
    const first = await owner.uploadFile(workspaceId, { content: Buffer.from('First') });

    const second = await owner.uploadFile(workspaceId, {
      id: first.id,
      content: Buffer.from('Second'),
    });

    expect(second).toEqual(first);
    expect(String(await downloadContent(first.id))).toBe('First');
  });

  test('concurrent uploads of one id agree on one content', async () => {
    const id = randomUUID();
    const uploads = ['A', 'BB'].map(
      (text) => () => owner.uploadFile(workspaceId, { id, content: Buffer.from(text) }),
    );

    const [first, second] = await runConcurrently(server, workspaceId, uploads);

    expect(second).toEqual(first);
    expect(await downloadContent(id)).toHaveLength(first.bytes);
  });

  test('only the creator uploads', async () => {
    const item = createAttachmentItem();
    await viewer.apply(workspaceId, [item]);

    expect((await owner.upload(workspaceId, { id: item.id })).status).toBe(403);
  });

  test('an id from another workspace is refused', async () => {
    const other = await createWorkspaceFixture(server);
    const { id } = await other.owner.uploadFile(other.workspaceId);

    expect((await owner.upload(workspaceId, { id })).status).toBe(404);
  });

  test.each([0, limits.attachmentBytes])('a file of %i bytes is accepted', async (bytes) => {
    expect(await owner.uploadFile(workspaceId, { content: Buffer.alloc(bytes) })).toMatchObject({
      bytes,
    });
  });

  test('one byte over the limit gets 413 and leaves no file', async () => {
    const content = Buffer.alloc(limits.attachmentBytes + 1);

    await owner.upload(workspaceId, { content }).expect(413);

    expect(await listStoredFiles(server, 'staging')).toEqual([]);
  });

  test.each([
    ['no file', (request) => request.field({ id: randomUUID(), workspaceId })],
    ['no id', (request) => request.field({ workspaceId }).attach('file', Buffer.from('a'), 'a')],
    ['a JSON body', (request) => request.send({ workspaceId })],
    ['a truncated body', (request) => request.type('multipart/form-data; boundary=b').send('--b')],
  ])('a request with %s gets 400', async (description, addBody) => {
    expect((await addBody(owner.post('/attachments'))).status).toBe(400);
  });

  test.each([{ id: '../outside' }, { name: 'a\0b' }, { name: 'a'.repeat(256) }])(
    'invalid field %# gets 400',
    async (file) => {
      expect((await owner.upload(workspaceId, file)).status).toBe(400);
    },
  );

  test('an interrupted upload leaves no file', async () => {
    const request = await startUpload(owner, randomUUID());

    request.destroy();

    await expect.poll(() => listStoredFiles(server, 'staging')).toEqual([]);
    expect(await listStoredFiles(server, workspaceId)).toEqual([]);
  });

  test('upload 2 of 3 is interrupted, and retrying only that one completes the message', async () => {
    const items = [createAttachmentItem(), createAttachmentItem(), createAttachmentItem()];
    const attachmentIds = items.map(({ id }) => id);
    await owner.apply(workspaceId, items);
    await owner.postMessage(workspaceId, { attachmentIds });
    await owner.uploadFile(workspaceId, { id: attachmentIds[0] });
    (await startUpload(owner, attachmentIds[1])).destroy();
    await owner.uploadFile(workspaceId, { id: attachmentIds[2] });
    await viewer.download(attachmentIds[1]).expect(404);

    await owner.uploadFile(workspaceId, { id: attachmentIds[1] });

    const { attachments } = await viewer.pull(workspaceId);
    expect(attachments.map(({ isUploaded }) => isUploaded)).toEqual([true, true, true]);
  });

  test('a member who is removed during an upload stores nothing', async () => {
    const request = await startUpload(viewer, randomUUID());
    await owner.delete(viewer.membershipPath).expect(204);

    const response = await new Promise((resolve) =>
      request.on('response', resolve).end('--boundary--'),
    );

    expect(response.resume().statusCode).toBe(404);
    expect(await listStoredFiles(server, workspaceId)).toEqual([]);
  });

  test('the staging directory of a killed process is removed after a day', async () => {
    const directory = path.join(server.context.config.attachmentDirectory, 'staging', 'abandoned');
    await mkdir(directory, { recursive: true });
    await utimes(directory, 0, 0);

    await deleteAbandonedUploads(server.context.config);

    expect(await listStoredFiles(server, 'staging')).toEqual([]);
  });
});

describe('download', () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>f()</script></svg>';

  test.each([
    ['page.html', '<!doctype html><script>f()</script>'],
    ['drawing.svg', svg],
    ['declared.svg', `<?xml version="1.0"?>${svg}`],
  ])('%s is served as text to save, not as a page', async (name, text) => {
    const { id } = await owner.uploadFile(workspaceId, { name, content: Buffer.from(text) });

    expect((await viewer.download(id)).headers).toMatchObject({
      'content-type': 'text/plain',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  test('a name with quotes, line breaks and other scripts stays inside its header', async () => {
    const { id } = await owner.uploadFile(workspaceId, { name: 'план"\r\nX-Extra: 1.txt' });

    const { headers } = await viewer.download(id).expect(200);

    expect(headers['content-disposition']).toContain(
      "filename*=UTF-8''%D0%BF%D0%BB%D0%B0%D0%BD%22%0D%0A",
    );
    expect(headers['x-extra']).toBeUndefined();
  });

  test('a download resumes from a byte offset', async () => {
    const { id } = await owner.uploadFile(workspaceId, { content: Buffer.from('0123456789') });

    const { body } = await viewer.download(id).set('Range', 'bytes=6-').expect(206);

    expect(String(body)).toBe('6789');
  });

  test('a range beyond the end gets an error in JSON', async () => {
    const { id } = await owner.uploadFile(workspaceId);

    const { body } = await viewer.get(`/attachments/${id}`).set('Range', 'bytes=999-');

    expect(body.error.code).toBe('invalid_request');
  });

  test('a file that is missing on disk gets 404 without its path', async () => {
    const { id, objectKey } = await owner.uploadFile(workspaceId);
    await rm(path.join(server.context.config.attachmentDirectory, objectKey), { recursive: true });

    const { text } = await viewer.get(`/attachments/${id}`).expect(404);

    expect(text).not.toContain(objectKey);
  });

  test('a removed member cannot download', async () => {
    const { id } = await viewer.uploadFile(workspaceId);

    await owner.delete(viewer.membershipPath).expect(204);

    expect((await viewer.download(id)).status).toBe(404);
  });
});
