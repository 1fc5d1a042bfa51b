import { randomUUID } from 'node:crypto';
import { limits } from '@fieldstone/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createMany, createMentionData, createMessageItem } from './support/items.js';
import { createEmail, useTestServer } from './support/testServer.js';

const server = useTestServer();

let fixture, owner, viewer, workspaceId;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, workspaceId } = fixture);
  viewer = await fixture.addMember('viewer');
});

const createEditItem = (id, data) => ({ type: 'message.update', id, data });
const createDeleteItem = (id) => ({ type: 'message.delete', id });
const createReactionItem = (action, id) => ({
  type: `reaction.${action}`,
  id,
  data: { emoji: '👍' },
});
const createReadItem = (sequence) => ({ type: 'readMarker.set', data: { sequence } });

describe('sending', () => {
  test("a viewer's message reaches another member by pull", async () => {
    const id = await viewer.postMessage(workspaceId, { body: 'On my way' });

    expect(await owner.pullMessage(workspaceId, id)).toEqual({
      id,
      rowId: null,
      replyToId: null,
      authorId: viewer.user.id,
      body: 'On my way',
      attachmentIds: [],
      mentions: [],
      reactions: {},
      sequence: expect.any(Number),
      revision: expect.any(Number),
      sentAt: expect.any(String),
      editedAt: null,
      deletedAt: null,
    });
  });

  test('a non-member cannot send', async () => {
    const outsider = await server.createClient();

    expect(await outsider.pushForCodes(workspaceId, [createMessageItem()])).toEqual(['forbidden']);
  });

  test.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(limits.textLength + 1)],
    ['not storable', 'a\0b'],
  ])('a body that is %s fails alone', async (description, body) => {
    const items = [createMessageItem({ body }), createMessageItem()];

    expect(await owner.pushForCodes(workspaceId, items)).toEqual(['invalid_item', 'ok']);
  });

  test('five queued messages, resent after the third, arrive once and in order', async () => {
    const items = createMany(5, (index) => createMessageItem({ body: `Message ${index}` }));
    await owner.apply(workspaceId, items.slice(0, 3));

    await owner.apply(workspaceId, items);

    const { messages } = await viewer.pull(workspaceId);
    messages.sort((first, second) => first.sequence - second.sequence);
    expect(messages.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
  });

  test('a resend does not bring back a deleted message', async () => {
    const item = createMessageItem();

    await owner.apply(workspaceId, [item, createDeleteItem(item.id), item]);

    expect(await viewer.pullMessage(workspaceId, item.id)).toMatchObject({ body: '' });
  });

  test("another member's message id is refused", async () => {
    const item = createMessageItem();
    await owner.apply(workspaceId, [item]);

    expect(await viewer.pushForCodes(workspaceId, [item])).toEqual(['invalid_item']);
  });

  test('a reply can refer to a message of the same batch', async () => {
    const question = createMessageItem();
    const reply = createMessageItem({ replyToId: question.id });

    await owner.apply(workspaceId, [question, reply]);

    expect((await viewer.pullMessage(workspaceId, reply.id)).replyToId).toBe(question.id);
  });

  test('ids from another workspace are refused', async () => {
    const other = await createWorkspaceFixture(server);
    const items = [
      createMessageItem({ replyToId: await other.owner.postMessage(other.workspaceId) }),
      createMessageItem({ rowId: other.rowId }),
      createMessageItem({ attachmentIds: [(await other.owner.uploadFile(other.workspaceId)).id] }),
    ];

    expect(await owner.pushForCodes(workspaceId, items)).toEqual(Array(3).fill('not_found'));
  });

  test('a comment carries its row', async () => {
    const id = await viewer.postMessage(workspaceId, { rowId: fixture.rowId });

    expect((await owner.pullMessage(workspaceId, id)).rowId).toBe(fixture.rowId);
  });

  test('a comment on a deleted row fails', async () => {
    const { rowId } = fixture;
    await owner.apply(workspaceId, [{ type: 'row.delete', id: rowId }]);

    const codes = await viewer.pushForCodes(workspaceId, [createMessageItem({ rowId })]);

    expect(codes).toEqual(['row_deleted']);
  });

  test('long messages are paged by size, and none is skipped', async () => {
    const items = createMany(250, () => createMessageItem({ body: 'a'.repeat(limits.textLength) }));
    await owner.apply(workspaceId, items);

    const pages = await viewer.pullAllPages(workspaceId);

    expect(pages).toHaveLength(2);
    expect(pages.flatMap(({ messages }) => messages.map(({ id }) => id))).toEqual(
      items.map(({ id }) => id),
    );
  });
});

describe('editing and deleting', () => {
  test('an edit raises the revision and keeps the sequence', async () => {
    const id = await owner.postMessage(workspaceId);
    const original = await viewer.pullMessage(workspaceId, id);

    await owner.apply(workspaceId, [createEditItem(id, { body: 'Corrected', mentions: [] })]);

    const edited = await viewer.pullMessage(workspaceId, id);
    expect(edited).toMatchObject({
      body: 'Corrected',
      sequence: original.sequence,
      editedAt: expect.any(String),
    });
    expect(edited.revision).toBeGreaterThan(original.revision);
  });

  test('an edit cannot empty a message', async () => {
    const item = createEditItem(await owner.postMessage(workspaceId), { body: '' });

    expect(await owner.pushForCodes(workspaceId, [item])).toEqual(['invalid_item']);
  });

  test("an owner can neither edit nor delete another member's message", async () => {
    const id = await viewer.postMessage(workspaceId);
    const items = [createEditItem(id, { body: 'Changed' }), createDeleteItem(id)];

    expect(await owner.pushForCodes(workspaceId, items)).toEqual(['forbidden', 'forbidden']);
  });

  test('deleting empties the text, the mentions and the reactions', async () => {
    const id = await owner.postMessage(workspaceId, createMentionData([viewer]));
    await viewer.apply(workspaceId, [createReactionItem('add', id)]);

    await owner.apply(workspaceId, [createDeleteItem(id)]);

    const { body, mentions, reactions, deletedAt } = await viewer.pullMessage(workspaceId, id);
    expect([body, mentions, reactions, deletedAt]).toEqual(['', [], {}, expect.any(String)]);
  });

  test('a deleted message cannot be edited', async () => {
    const id = await owner.postMessage(workspaceId);
    const items = [createDeleteItem(id), createEditItem(id, { body: 'Back' })];

    expect(await owner.pushForCodes(workspaceId, items)).toEqual(['ok', 'not_found']);
  });
});

describe('reactions', () => {
  test("removing a reaction keeps another member's", async () => {
    const id = await owner.postMessage(workspaceId);
    await owner.apply(workspaceId, [createReactionItem('add', id)]);
    await viewer.apply(workspaceId, [createReactionItem('add', id)]);

    await owner.apply(workspaceId, [createReactionItem('remove', id)]);

    expect((await owner.pullMessage(workspaceId, id)).reactions).toEqual({
      '👍': [viewer.user.id],
    });
  });

  test('a reaction to an unknown message fails', async () => {
    const item = createReactionItem('add', randomUUID());

    expect(await owner.pushForCodes(workspaceId, [item])).toEqual(['not_found']);
  });
});

describe('read markers', () => {
  async function postAndGetSequence() {
    return (await owner.pullMessage(workspaceId, await owner.postMessage(workspaceId))).sequence;
  }

  async function expectReadMarker(client, sequence) {
    const { readMarkers } = await owner.pull(workspaceId);
    expect(readMarkers).toEqual([{ userId: client.user.id, sequence }]);
  }

  test('a marker never moves back', async () => {
    const firstSequence = await postAndGetSequence();
    const secondSequence = await postAndGetSequence();

    await viewer.apply(workspaceId, [
      createReadItem(secondSequence),
      createReadItem(firstSequence),
    ]);

    await expectReadMarker(viewer, secondSequence);
  });

  test('a marker is clamped to the latest message', async () => {
    const sequence = await postAndGetSequence();

    await viewer.apply(workspaceId, [createReadItem(Number.MAX_SAFE_INTEGER)]);

    await expectReadMarker(viewer, sequence);
  });

  test('a new member starts at the latest message', async () => {
    const sequence = await postAndGetSequence();

    await expectReadMarker(await fixture.addMember('editor'), sequence);
  });

  test('an invited address starts at the latest message of its first sign-in', async () => {
    const email = createEmail();
    await owner.post(fixture.membersPath, { email, role: 'viewer' }).expect(201);
    const sequence = await postAndGetSequence();

    await expectReadMarker(await server.createClient(email), sequence);
  });
});
