import { sendMessage } from '../../src/data/chat/messageCommands.js';
import { syncInBackground } from '../../src/data/runtime/syncInBackground.js';
import { setUpFileScenarios } from './support/setUpFileScenarios.js';

const createScenario = setUpFileScenarios();

/** Queues a message with a file while offline, then closes the app. */
async function closeWithUnsentMessage() {
  const scenario = await createScenario();
  const { device, workspaceId } = scenario;
  device.setOnline(false);
  const files = [await device.pickFile()];
  await device.run(sendMessage, { workspaceId, body: 'Roof plan', mentions: [], files });
  await device.runtime.stop();
  return scenario;
}

test('sends queued messages and files before it resolves', async () => {
  const { device, owner, workspaceId } = await closeWithUnsentMessage();
  device.setOnline(true);

  expect(await syncInBackground(device.process.adapters)).toBe(true);

  expect(await owner.request('GET', `/sync/pull?workspaceId=${workspaceId}`)).toMatchObject({
    messages: [{ body: 'Roof plan' }],
    attachments: [{ isUploaded: true }],
  });
});

test('reports a failure and keeps the queue when the server is unreachable', async () => {
  const { device } = await closeWithUnsentMessage();

  expect(await syncInBackground(device.process.adapters)).toBe(false);

  await device.start();
  expect(await device.countPendingSaves()).toBe(1);
});
