import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listWorkspaceAttachments } from '../../src/data/attachments/attachmentQueries.js';
import { deleteMessage, sendMessage } from '../../src/data/chat/messageCommands.js';
import { saveDraft } from '../../src/data/drafts/drafts.js';
import { discardFailedChange } from '../../src/data/sync/failedChangeCommands.js';
import { countUnsentWork } from '../../src/data/sync/syncQueries.js';
import { evictCachedFiles } from '../../src/database/fileCache.js';
import { deleteRowsAndFiles } from '../../src/sync/files/fileStorage.js';
import { createPhoto } from '../support/createPhoto.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpFileScenarios } from './support/setUpFileScenarios.js';

const createScenario = setUpFileScenarios();

function evictFiles(session, limits) {
  return deleteRowsAndFiles(session, (transaction) => evictCachedFiles(transaction, limits));
}

async function expectFileNames(device, names) {
  await waitUntil(() => device.listFileNames().length === names.length);
  expect(device.listFileNames()).toEqual(names);
}

async function listIds({ device, workspaceId }, kind) {
  const { entries } = await device.read(listWorkspaceAttachments, { workspaceId, kind, limit: 9 });
  return entries.map(({ id }) => id);
}

async function uploadFile(device, options) {
  const file = await device.attachFile(options);
  await device.waitForState(file, 'available');
  return file;
}

async function addDraftFile({ device, workspaceId }, name) {
  const file = await device.pickFile({ name });
  await device.run(saveDraft, { workspaceId, draftId: 'draft', data: { files: [file] } });
}

test('a thumbnail is downloaded before anyone looks at it', async () => {
  const { device, owner, addDevice } = await createScenario();
  const colleague = await addDevice(owner);

  await device.attachFile({ name: 'Roof.jpg', bytes: await createPhoto() });

  await expectFileNames(colleague, ['thumbnail.jpg']);
});

test('a captive portal’s page is not cached as the file', async () => {
  const { device, owner, addDevice } = await createScenario();
  const file = await uploadFile(device, { bytes: '%PDF-1.4 plan' });
  const colleague = await addDevice(owner);
  colleague.interceptOnce(`/attachments/${file.id}`, () => ({ status: 200, body: 'Welcome' }));

  await expect(colleague.readFile(file)).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(String(await colleague.readFile(file))).toBe('%PDF-1.4 plan');
});

test('a full cache evicts the file that was used least recently', async () => {
  const { device } = await createScenario();
  const reopenedFile = await uploadFile(device, { name: 'a.pdf' });
  await uploadFile(device, { name: 'b.pdf' });
  device.setClockOffset(1_000);
  await device.readFile(reopenedFile);

  await device.run(evictFiles, { thumbnailBytes: 0, fileBytes: reopenedFile.bytes });

  expect(device.listFileNames()).toEqual(['a.pdf']);
});

test('a full cache evicts neither an unsent file nor a draft’s file', async () => {
  const scenario = await createScenario();
  const { device } = scenario;
  await uploadFile(device, { name: 'sent.pdf' });
  device.setOnline(false);
  await device.attachFile({ name: 'unsent.pdf' });
  await addDraftFile(scenario, 'draft.pdf');

  await device.run(evictFiles, { thumbnailBytes: 0, fileBytes: 0 });

  expect(device.listFileNames()).toEqual(['draft.pdf', 'unsent.pdf']);
});

test('a restart deletes the files that nothing refers to', async () => {
  const scenario = await createScenario();
  const { device } = scenario;
  await addDraftFile(scenario, 'draft.pdf');
  const abandonedFile = await device.pickFile({ name: 'abandoned.pdf' });
  const crashDirectory = device.getDocumentPath(abandonedFile.path, '..', '..', 'interrupted');
  mkdirSync(crashDirectory);
  writeFileSync(path.join(crashDirectory, 'partial.pdf'), '%P');

  await device.restart();

  await expectFileNames(device, ['draft.pdf']);
});

test('deleting a message erases its file on every device', async () => {
  const { device, workspaceId, owner, addDevice } = await createScenario();
  const colleague = await addDevice(owner);
  const file = await device.pickFile();
  const message = { workspaceId, body: '', mentions: [], files: [file] };
  const messageId = await device.run(sendMessage, message);
  await colleague.readFile(file);

  await device.run(deleteMessage, { workspaceId, messageId });

  for (const syncedDevice of [device, colleague]) await expectFileNames(syncedDevice, []);
});

test('a removed member keeps only unsent files, until they discard them', async () => {
  const scenario = await createScenario();
  const { device, removeMember } = scenario;
  await uploadFile(device, { name: 'sent.pdf' });
  device.setOnline(false);
  await device.attachFile({ name: 'unsent.pdf' });
  await addDraftFile(scenario, 'draft.pdf');
  await removeMember();

  await device.reconnect();
  await expectFileNames(device, ['unsent.pdf']);

  for (const { id } of await device.listFailedChanges())
    await device.run(discardFailedChange, { id });
  await expectFileNames(device, []);
});

test('signing out erases downloads, and an unsent file goes out after the next sign-in', async () => {
  const { device, member } = await createScenario();
  await uploadFile(device, { name: 'sent.pdf' });
  const restoreUploads = device.intercept('/attachments', () => null);
  const file = await device.attachFile({ name: 'unsent.pdf' });
  await device.synchronize();
  expect(await device.read(countUnsentWork)).toMatchObject({ uploadCount: 1, totalCount: 1 });

  await device.runtime.signOut();
  expect(device.listFileNames()).toEqual(['unsent.pdf']);

  restoreUploads();
  await device.signIn(member);
  await device.waitForState(file, 'available');
});

test('signing out with Discard erases every file', async () => {
  const { device } = await createScenario();
  device.setOnline(false);
  await device.attachFile();

  await device.runtime.signOut({ discardUnsent: true });

  expect(device.listFileNames()).toEqual([]);
});

test('a workspace lists its photos apart from its other files, unsent ones first', async () => {
  const scenario = await createScenario();
  const { device } = scenario;
  const photo = await uploadFile(device, { name: 'Roof.jpg', bytes: await createPhoto() });
  const sentFile = await uploadFile(device);
  await device.synchronize();
  device.setOnline(false);
  const unsentFile = await device.attachFile();

  expect(await listIds(scenario, 'photos')).toEqual([photo.id]);
  expect(await listIds(scenario, 'files')).toEqual([unsentFile.id, sentFile.id]);
});

test('a workspace lists a message’s file, and not one that was removed from its row', async () => {
  const scenario = await createScenario();
  const { device, workspaceId } = scenario;
  await uploadFile(device);
  const file = await device.pickFile();
  await device.run(sendMessage, { workspaceId, body: '', mentions: [], files: [file] });

  await device.setFiles([]);

  expect(await listIds(scenario, 'files')).toEqual([file.id]);
});
