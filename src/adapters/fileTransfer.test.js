import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { writeTemporaryFile } from '../../e2e/native/support/createMediaModules.js';
import { resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { fileSystem } from './fileSystem.js';
import { fileTransfer } from './fileTransfer.js';

const path = 'attachments/plan.pdf';
const headers = { Authorization: 'Bearer secret' };
let server;

/** Starts a server that answers `status` with the request's authorization header and body. */
async function createRequest(status) {
  server = createServer(async (request, response) => {
    const body = await readText(request);
    response.writeHead(status).end(request.headers.authorization + body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  return { url, headers, path, onProgress: jest.fn() };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
  resetNativeDevice();
});

test('uploads the fields and then the file, with the headers', async () => {
  await fileSystem.importFile(writeTemporaryFile('%PDF-1.4'), path);
  const request = { ...(await createRequest(200)), fields: { id: '7' }, mime: 'application/pdf' };

  const { body } = await fileTransfer.upload(request);

  expect(body).toMatch(/^Bearer secret.*name="id".*7.*name="file".*%PDF-1\.4/s);
  expect(request.onProgress).toHaveBeenLastCalledWith(8);
});

test('downloads to the path, with the headers', async () => {
  const request = await createRequest(200);

  expect(await fileTransfer.download(request)).toEqual({ status: 200 });
  expect(await fileSystem.getSize(path)).toBe(headers.Authorization.length);
});

test('resolves to the status of a refused download', async () => {
  expect(await fileTransfer.download(await createRequest(404))).toEqual({ status: 404 });
});

test('rejects when a download is aborted', async () => {
  const controller = new AbortController();
  const download = fileTransfer.download({
    ...(await createRequest(200)),
    signal: controller.signal,
  });

  controller.abort();

  await expect(download).rejects.toMatchObject({ name: 'AbortError' });
});
