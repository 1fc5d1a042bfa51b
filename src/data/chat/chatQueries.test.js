import { formatMentionToken } from '@fieldstone/domain';

import { countComments } from '../../database/messageIndex.js';
import { createLocalSession } from '../testing/createLocalSession.js';
import { listWorkspaceSummaries } from '../workspaces/workspaceQueries.js';
import { getMessageWindow } from './messageQueries.js';
import { getInitialRange, getNewerRange, getOlderRange } from './messageRanges.js';
import { getChatReadState } from './readStateQueries.js';
import { searchMessages } from './searchMessages.js';
import { createChatFixture } from './testing/createChatFixture.js';

const deletion = { body: '', deletedAt: '2025-02-01T00:00:00.000Z' };

let session;
let chat;
beforeEach(async () => {
  session = await createLocalSession({ platform: 'ios' });
  chat = await createChatFixture(session);
});
afterEach(() => session.close());

const read = (query, ...parameters) =>
  session.database.read((reader) => query(reader, ...parameters));

describe('the message window', () => {
  let messages;
  beforeEach(async () => {
    messages = await chat.receiveMessages(Array(600).fill({}));
  });

  const readWindow = (range) => read(getMessageWindow, { workspaceId: chat.workspaceId }, range);
  const getBounds = (window) => [window.messages[0].sequence, window.messages.at(-1).sequence];

  test('opens at the latest messages', async () => {
    const window = await readWindow(getInitialRange(null));

    expect(getBounds(window)).toEqual([551, 600]);
    expect(window).toMatchObject({ hasOlder: true, hasNewer: false });
  });

  test('opens around an anchor', async () => {
    const window = await readWindow(getInitialRange(messages[99].id));

    expect(getBounds(window)).toEqual([50, 199]);
    expect(window).toMatchObject({ hasOlder: true, hasNewer: true, isAnchorMissing: false });
  });

  test('opens at the latest messages when the anchor is unknown', async () => {
    const window = await readWindow(getInitialRange(session.createId()));

    expect(getBounds(window)).toEqual([551, 600]);
    expect(window.isAnchorMissing).toBe(true);
  });

  test('reaches the first message and stays bounded', async () => {
    let window = await readWindow(getInitialRange(null));
    while (window.hasOlder) window = await readWindow(getOlderRange(window));

    expect(getBounds(window)).toEqual([1, 300]);
  });

  test('reaches the latest message from an anchor', async () => {
    let window = await readWindow(getInitialRange(messages[0].id));
    while (window.hasNewer) window = await readWindow(getNewerRange(window));

    expect(window.messages.at(-1).sequence).toBe(600);
  });

  test('quotes a message that is outside it', async () => {
    await chat.receiveMessages([{ replyToId: messages[0].id }]);

    const window = await readWindow(getInitialRange(null));

    expect(window.messages.at(-1).replyTo).toMatchObject({ body: 'Message 1' });
  });
});

describe('search', () => {
  async function findSequences(search, limit = 50) {
    const { messages } = await read(searchMessages, {
      workspaceId: chat.workspaceId,
      search,
      limit,
    });
    return messages.map((message) => message.sequence);
  }

  test('ignores case and accents, and lists the newest match first', async () => {
    await chat.receiveMessages([
      { body: 'Café opens' },
      { body: 'Depot' },
      { body: 'CAFE closed' },
    ]);

    expect(await findSequences('cafè')).toEqual([3, 1]);
  });

  test('needs every word', async () => {
    await chat.receiveMessages([{ body: 'Gate is open' }, { body: 'Gate is closed' }]);

    expect(await findSequences('open gate')).toEqual([1]);
  });

  test('takes wildcard characters literally', async () => {
    await chat.receiveMessages([{ body: '3*4' }, { body: '314' }]);

    expect(await findSequences('3*4')).toEqual([1]);
  });

  test('finds a mention by the member’s current name, and not by the id', async () => {
    const { userId } = chat.colleague;
    await chat.receiveMessages([{ body: `${formatMentionToken(userId)} hello` }]);
    await chat.renameColleague('Zoë Lindgren');

    expect(await findSequences('@zoe hello')).toEqual([1]);
    expect(await findSequences('marco')).toEqual([]);
    expect(await findSequences(userId.slice(0, 8))).toEqual([]);
  });

  test('does not find a deleted message', async () => {
    const [message] = await chat.receiveMessages([{ body: 'door code' }]);
    await chat.receiveRecords({ messages: [{ ...message, ...deletion, revision: 2 }] });

    expect(await findSequences('door')).toEqual([]);
  });
});

test('only others’ chat messages after the read marker are unread', async () => {
  const { userId } = session;
  const messages = await chat.receiveMessages([
    {},
    { authorId: userId },
    { rowId: session.createId() },
    deletion,
    { mentions: [userId] },
    {},
  ]);
  await chat.receiveRecords({ readMarkers: [{ userId, sequence: 1 }] });

  expect(await read(getChatReadState, chat.workspaceId)).toEqual({
    readSequence: 1,
    unreadCount: 2,
    mentionCount: 1,
    firstUnreadMessageId: messages[4].id,
  });
});

test('a workspace’s summary has its latest message that is not deleted', async () => {
  await chat.receiveMessages([
    { body: `Ask ${formatMentionToken(chat.colleague.userId)}` },
    deletion,
  ]);

  expect(await read(listWorkspaceSummaries)).toMatchObject([
    { unreadCount: 1, lastMessage: { authorName: 'Marco Rossi', text: 'Ask @Marco Rossi' } },
  ]);
});

test('a row’s comment count leaves out deleted comments', async () => {
  const rowId = session.createId();
  await chat.receiveMessages([{ rowId }, { rowId }, { rowId, ...deletion }, {}]);

  expect(await read(countComments, [rowId])).toEqual(new Map([[rowId, 2]]));
});
