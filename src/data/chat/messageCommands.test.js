import { formatMentionToken, limits } from '@fieldstone/domain';

import { listMessageEntries } from '../../database/outbox.js';
import { getDraft, saveDraft } from '../drafts/drafts.js';
import { listUnreadNotifications } from '../notifications/notificationQueries.js';
import { createRow } from '../rows/rowCommands.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import {
  deleteMessage,
  editMessage,
  markChatRead,
  sendMessage,
  toggleReaction,
} from './messageCommands.js';
import { getMessageView } from './messageQueries.js';
import { createChatFixture } from './testing/createChatFixture.js';

let session;
let chat;
beforeEach(async () => {
  session = await createLocalSession();
  chat = await createChatFixture(session);
});
afterEach(() => session.close());

const run = (command, parameters) =>
  command(session, { workspaceId: chat.workspaceId, ...parameters });
const read = (query, ...parameters) =>
  session.database.read((reader) => query(reader, ...parameters));

async function listQueuedItems() {
  const entries = await read(listMessageEntries, chat.workspaceId, { isAcknowledged: false });
  return entries.flatMap((entry) => entry.items);
}

async function listReportedTopics(makeChange) {
  const topics = [];
  const unsubscribe = session.database.subscribe((changes) =>
    topics.push(...changes.map((change) => change.topic)),
  );
  await makeChange();
  unsubscribe();
  return [...new Set(topics)].sort();
}

test('sending deletes the draft', async () => {
  await run(saveDraft, { draftId: 'chat', data: 'On my way' });

  await run(sendMessage, { body: 'On my way', draftId: 'chat' });

  expect(await read(getDraft, 'chat')).toBeNull();
});

test('a message over the length limit is refused and keeps its draft', async () => {
  const body = 'a'.repeat(limits.textLength + 1);
  await run(saveDraft, { draftId: 'chat', data: body });

  await expect(run(sendMessage, { body, draftId: 'chat' })).rejects.toThrow('The limit is');

  expect(await read(getDraft, 'chat')).toBe(body);
});

test('a mention that is no longer in the text is dropped', async () => {
  const mentions = [chat.colleague.userId, session.createId()];

  const id = await run(sendMessage, { body: formatMentionToken(mentions[0]), mentions });

  expect(await read(getMessageView, id)).toMatchObject({ mentions: [mentions[0]] });
});

test('an edit cannot empty a message', async () => {
  const messageId = await run(sendMessage, { body: 'On my way' });

  await expect(run(editMessage, { messageId, body: ' ' })).rejects.toThrow('Write a message first');
});

test('another member’s message cannot be deleted', async () => {
  const [{ id: messageId }] = await chat.receiveMessages([{}]);

  await expect(run(deleteMessage, { messageId })).rejects.toThrow('Only its author');
});

test('a second toggle removes only the user’s own reaction', async () => {
  const reactions = { '👍': [chat.colleague.userId] };
  const [{ id: messageId }] = await chat.receiveMessages([{ reactions }]);

  await run(toggleReaction, { messageId, emoji: '👍' });
  await run(toggleReaction, { messageId, emoji: '👍' });

  expect((await read(getMessageView, messageId)).reactions).toEqual(reactions);
});

test('unsent read markers coalesce and never move back', async () => {
  await chat.receiveMessages([{}, {}, {}]);

  for (const sequence of [1, 3, 2]) await run(markChatRead, { sequence });

  expect(await listQueuedItems()).toEqual([{ type: 'readMarker.set', data: { sequence: 3 } }]);
});

test('the read marker ignores a message that has no sequence yet', async () => {
  await run(sendMessage, { body: 'On my way' });

  await run(markChatRead);

  expect(await listQueuedItems()).toMatchObject([{ type: 'message.create' }]);
});

test('reading the chat reads its mentions, and not those in comments', async () => {
  const messages = await chat.receiveMessages([{ rowId: session.createId() }, {}]);
  const notifications = messages.map(({ id, sentAt }) => ({
    id: session.createId(),
    refId: id,
    at: sentAt,
    read: false,
  }));
  await chat.receiveRecords({ notifications });

  await run(markChatRead);

  expect(await read(listUnreadNotifications)).toMatchObject([{ id: notifications[0].id }]);
});

test('a chat message refreshes no table query', async () => {
  const topics = await listReportedTopics(() => run(sendMessage, { body: 'On my way' }));

  expect(topics).toEqual(['messageEnqueued', 'messageOutbox', 'messages']);
});

test('a new row refreshes no chat query', async () => {
  const { workspaceId, tableId } = await createTableFixture(session, [
    { name: 'Name', type: 'text' },
  ]);

  const topics = await listReportedTopics(() =>
    createRow(session, { workspaceId, tableId, values: {} }),
  );

  expect(topics).toEqual(['enqueued', 'outbox', 'rows']);
});
