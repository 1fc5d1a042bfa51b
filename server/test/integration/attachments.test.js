import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createIntegrationFixture } from '../support/apiKeys.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function uploadText({ client, workspacePath }, { text, id = randomUUID() }) {
  const request = client.post(`${workspacePath}/attachments`).field({ id });
  return (await request.attach('file', Buffer.from(text), 'report.txt').expect(200)).body;
}

async function createChatFile({ owner, workspaceId }) {
  const { id } = await owner.uploadFile(workspaceId);
  await owner.postMessage(workspaceId, { attachmentIds: [id] });
  return id;
}

test('a member downloads a file that a key put in a row', async () => {
  const fixture = await createIntegrationFixture(server);
  const { id } = await uploadText(fixture, { text: 'Passed' });
  await fixture.createRows({ Site: 'North', Photos: [id] });

  const [{ Photos }] = await fixture.readValues();
  const { body } = await fixture.owner.download(Photos[0]);

  expect(body.toString()).toBe('Passed');
});

test('repeating an upload’s id keeps the first content', async () => {
  const fixture = await createIntegrationFixture(server);
  const { id } = await uploadText(fixture, { text: 'Passed' });
  await uploadText(fixture, { id, text: 'Failed' });

  const { text } = await fixture.client.get(`${fixture.workspacePath}/attachments/${id}/content`);

  expect(text).toBe('Passed');
});

test('a key cannot download a file of the chat', async () => {
  const fixture = await createIntegrationFixture(server);
  const id = await createChatFile(fixture);

  const response = await fixture.client.get(`${fixture.workspacePath}/attachments/${id}/content`);

  expect(response.status).toBe(404);
});

test('a key cannot put a file of the chat in a row', async () => {
  const fixture = await createIntegrationFixture(server);
  const id = await createChatFile(fixture);

  const [result] = await fixture.createRows({ Site: 'North', Photos: [id] });

  expect(result.values.Photos.code).toBe('unknown_attachment');
});

test('a key cannot download a row’s file of another workspace', async () => {
  const other = await createIntegrationFixture(server);
  const { id } = await uploadText(other, { text: 'Passed' });
  await other.createRows({ Site: 'North', Photos: [id] });
  const { client, workspacePath } = await createIntegrationFixture(server);

  expect((await client.get(`${workspacePath}/attachments/${id}/content`)).status).toBe(404);
});
