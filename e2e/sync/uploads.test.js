import { readFileSync, renameSync, rmSync } from 'node:fs';

import {
  cancelTransfer,
  discardUpload,
  retryUpload,
} from '../../src/data/attachments/attachmentCommands.js';
import { sendMessage } from '../../src/data/chat/messageCommands.js';
import { duplicateRows } from '../../src/data/rows/bulkRowCommands.js';
import { retryFailedChange } from '../../src/data/sync/failedChangeCommands.js';
import { countUnsentWork } from '../../src/data/sync/syncQueries.js';
import { getRows } from '../../src/database/rows.js';
import { createPhoto, readImageMetadata } from '../support/createPhoto.js';
import { waitUntil } from '../support/waitUntil.js';
import { createBackup } from './support/serverDatabase.js';
import { setUpFileScenarios } from './support/setUpFileScenarios.js';

const createScenario = setUpFileScenarios();
const neverAnswer = () => new Promise(() => {});
const getUploadedName = ({ body }) => body.toString().match(/filename="(.+?)"/)[1];
const refuseUpload = () => ({
  status: 403,
  body: { error: { code: 'forbidden', message: 'Not allowed' } },
});

test('when upload 2 of 3 is interrupted, only that file is sent again', async () => {
  const { device } = await createScenario();
  const uploadedNames = [];
  let namesAtInterruption;
  device.intercept('/attachments', (request, forward) => {
    uploadedNames.push(getUploadedName(request));
    if (uploadedNames.length !== 2) return forward(request);
    namesAtInterruption = device.listFileNames();
    return null;
  });
  const files = [];
  for (const name of ['1.pdf', '2.pdf', '3.pdf']) files.push(await device.pickFile({ name }));

  await device.setFiles(files);

  await device.waitForState(files[1], 'available');
  expect(uploadedNames).toEqual(['1.pdf', '2.pdf', '3.pdf', '2.pdf']);
  expect(namesAtInterruption).toContain('2.pdf');
});

test('a queued photo uploads after the document directory has moved', async () => {
  const { device, owner, addDevice } = await createScenario();
  device.setOnline(false);
  const photo = await device.attachFile({ name: 'Roof.jpg', bytes: await createPhoto() });

  device.kill();
  const movedDirectory = `${device.documentDirectory}-after-update`;
  renameSync(device.documentDirectory, movedDirectory);
  device.documentDirectory = movedDirectory;
  device.setOnline(true);
  await device.start();

  const colleague = await addDevice(owner);
  expect(await readImageMetadata(await colleague.readFile(photo))).toMatchObject({ width: 640 });
});

test('a JPEG with EXIF orientation 6 has an upright thumbnail on another device', async () => {
  const { device, owner, addDevice } = await createScenario();
  const bytes = await createPhoto({ width: 400, height: 200, orientation: 6 });
  const photo = await device.attachFile({ name: 'Gauge.jpg', bytes, kind: 'photo' });

  const thumbnail = await (await addDevice(owner)).readFile(photo, 'thumbnail');

  expect(await readImageMetadata(thumbnail)).toMatchObject({ width: 200, height: 400 });
});

test('HEIC bytes named .jpg are shown as a photo on another device', async () => {
  const { device, owner, addDevice } = await createScenario();
  const bytes = readFileSync('server/test/support/redBlue.heic');
  const photo = await device.attachFile({ name: 'Meter.jpg', bytes, kind: 'photo' });
  const colleague = await addDevice(owner);
  await colleague.waitForState(photo, 'available');

  const { mime, isPhoto, displayVariant } = await colleague.getAttachment(photo);

  expect({ mime, isPhoto }).toEqual({ mime: 'image/jpeg', isPhoto: true });
  const picture = await colleague.readFile(photo, displayVariant);
  expect(await readImageMetadata(picture)).toMatchObject({ format: 'jpeg', width: 120 });
});

test('the sender of a HEIC that it cannot decode gets the server’s JPEG', async () => {
  const { device } = await createScenario();
  const bytes = readFileSync('server/test/support/redBlue.heic');

  const photo = await device.attachFile({ name: 'Meter.heic', bytes, kind: 'photo' });

  expect(await readImageMetadata(await device.readFile(photo))).toMatchObject({ format: 'jpeg' });
});

test('a value does not wait for its file, which others see as awaited', async () => {
  const { device, owner, addDevice } = await createScenario();
  device.intercept('/attachments', neverAnswer);

  const file = await device.attachFile();
  await device.synchronize();

  const colleague = await addDevice(owner);
  expect(await colleague.getFileIds()).toEqual([file.id]);
  expect(await colleague.getAttachment(file)).toMatchObject({ state: 'awaited' });
});

test('an upload waits until the server has accepted its attachment', async () => {
  const { device } = await createScenario();
  let pushCount = 0;
  const restorePush = device.intercept('/sync/push', () => {
    pushCount += 1;
    return { status: 503, body: 'Unavailable' };
  });

  const file = await device.attachFile();
  await waitUntil(() => pushCount >= 3);
  expect(await device.getAttachment(file)).toMatchObject({ state: 'registered' });

  restorePush();
  await device.waitForState(file, 'available');
});

test('the file of a message reaches another member', async () => {
  const { device, workspaceId, owner, addDevice } = await createScenario();
  const colleague = await addDevice(owner);
  const file = await device.pickFile({ bytes: '%PDF-1.4 drain' });

  await device.run(sendMessage, { workspaceId, body: '', mentions: [], files: [file] });

  expect(String(await colleague.readFile(file))).toBe('%PDF-1.4 drain');
});

test('two people who add a file to one row offline keep both', async () => {
  const { device, owner, addDevice } = await createScenario();
  const devices = [device, await addDevice(owner)];
  const ids = [];
  for (const offlineDevice of devices) {
    offlineDevice.setOnline(false);
    ids.push((await offlineDevice.attachFile()).id);
  }

  for (const offlineDevice of [...devices, device]) await offlineDevice.reconnect();

  for (const syncedDevice of devices) expect(await syncedDevice.getFileIds()).toEqual(ids);
});

test('saving a form keeps a file that arrived after the form showed the row', async () => {
  const { device, fieldId } = await createScenario();
  const [arrivedFile, ownFile] = [await device.attachFile(), await device.pickFile()];

  await device.setFiles([ownFile], { baseValues: { [fieldId]: null } });

  expect(await device.getFileIds()).toEqual([arrivedFile.id, ownFile.id]);
});

test('a duplicated row shares its files', async () => {
  const { device, workspaceId, table, row, fieldId } = await createScenario();
  const file = await device.attachFile();

  const parameters = { workspaceId, tableId: table.id, rowIds: [row.id] };
  const { copyIds } = await device.run(duplicateRows, parameters);
  const [copyId] = copyIds;
  await device.synchronize();

  const copy = (await device.read(getRows, [copyId])).get(copyId);
  expect(copy.values[fieldId].data).toEqual([file.id]);
  expect(await device.listFailedChanges()).toEqual([]);
});

test('a refused upload stays failed with its file until Retry', async () => {
  const { device } = await createScenario();
  device.interceptOnce('/attachments', refuseUpload);
  const file = await device.attachFile();
  await device.waitForState(file, 'failed');
  await device.restart();
  expect(await device.getAttachment(file)).toMatchObject({ failureReason: 'Not allowed' });

  await device.run(retryUpload, { attachmentId: file.id });

  await device.waitForState(file, 'available');
});

test('discarding a refused upload deletes its file', async () => {
  const { device } = await createScenario();
  device.interceptOnce('/attachments', refuseUpload);
  const file = await device.attachFile();
  await device.waitForState(file, 'failed');

  await device.run(discardUpload, { attachmentId: file.id });

  await waitUntil(() => device.listFileNames().length === 0);
  expect((await device.read(countUnsentWork)).totalCount).toBe(0);
});

test('other members stop waiting for a discarded upload', async () => {
  const { device, owner, addDevice } = await createScenario();
  device.interceptOnce('/attachments', refuseUpload);
  const file = await device.attachFile();
  await device.waitForState(file, 'failed');
  const colleague = await addDevice(owner);
  await colleague.waitForState(file, 'awaited');

  await device.run(discardUpload, { attachmentId: file.id });

  await colleague.waitForState(file, 'missing');
});

test('cancelling an upload lets the next one go', async () => {
  const { device } = await createScenario();
  const stalledRequest = jest.fn(neverAnswer);
  device.interceptOnce('/attachments', stalledRequest);
  const [first, second] = [await device.attachFile(), await device.attachFile()];
  await waitUntil(() => stalledRequest.mock.calls.length > 0);

  await device.run(cancelTransfer, { attachmentId: first.id });

  await device.waitForState(second, 'available');
  expect(await device.getAttachment(first)).toMatchObject({ failureReason: 'Upload cancelled' });
});

test.each([
  ['a captive portal’s page', () => ({ status: 200, body: '<h1>Welcome</h1>' })],
  ['no answer', neverAnswer],
])('an upload that gets %s is sent again', async (_description, handler) => {
  const { device, owner, addDevice } = await createScenario({ timing: { requestTimeout: 500 } });
  device.interceptOnce('/attachments', handler);

  const file = await device.attachFile({ bytes: '%PDF-1.4 plan' });

  expect(String(await (await addDevice(owner)).readFile(file))).toBe('%PDF-1.4 plan');
});

test('an upload whose file has disappeared fails with a reason', async () => {
  const { device } = await createScenario();
  device.setOnline(false);
  const file = await device.attachFile();
  rmSync(device.getDocumentPath(file.path));

  device.setOnline(true);

  await device.waitForState(file, 'failed');
  expect((await device.getAttachment(file)).failureReason).toMatch(/no longer on this device/);
});

test('a file that the server lost in a restore is uploaded again on Retry', async () => {
  const { server, device, owner, addDevice } = await createScenario();
  const restoreBackup = await createBackup(server);
  const file = await device.attachFile({ bytes: '%PDF-1.4 plan' });
  await device.waitForState(file, 'available');
  await device.synchronize();
  device.setOnline(false);
  await restoreBackup();
  await device.reconnect();

  for (const { id } of (await device.listFailedChanges()).reverse()) {
    await device.run(retryFailedChange, { id });
  }

  const colleague = await addDevice(owner);
  expect(String(await colleague.readFile(file))).toBe('%PDF-1.4 plan');
  await colleague.synchronize();
  expect(await colleague.getFileIds()).toEqual([file.id]);
});
