import { formatMentionToken } from '@fieldstone/domain';
import { getSeedId } from './definitions.js';
import { writeSeedItems } from './writeSeedItems.js';

const mentionPattern = /@(\w+)/g;

const getMessageId = (workspace, { text }) => getSeedId(workspace.name, 'message', text);

function createMessageItem({ users }, workspace, message) {
  const { text, files = [], row, replyTo } = message;
  const original = replyTo && workspace.messages.find((other) => other.text.startsWith(replyTo));
  const data = {
    body: text.replace(mentionPattern, (match, key) => formatMentionToken(users[key].id)),
    mentions: [...text.matchAll(mentionPattern)].map(([, key]) => users[key].id),
    attachmentIds: files.map((name) => getSeedId(workspace.name, name)),
    rowId: row ? getSeedId(workspace.name, row[0], 'row', row[1]) : null,
    replyToId: original ? getMessageId(workspace, original) : null,
  };
  return { type: 'message.create', id: getMessageId(workspace, message), data };
}

/** The server stamps a message with its own clock, so the demo's history is dated afterwards. */
async function backdateMessage(
  { transaction, users },
  { id, data },
  { minutesAgo, unreadBy = [] },
) {
  await transaction.query(
    `WITH dated_message AS (UPDATE messages SET sent_at = $1 WHERE id = $2),
       dated_attachments AS (UPDATE attachments SET created_at = $1 WHERE id = ANY($3))
     UPDATE notifications SET created_at = $1, is_mailed = true, is_read = user_id <> ALL($4)
     WHERE ref_id = $2`,
    [
      new Date(Date.now() - minutesAgo * 60_000),
      id,
      data.attachmentIds,
      unreadBy.map((key) => users[key].id),
    ],
  );
}

async function seedMessage(seeder, workspace, message) {
  const { author, reactions = {} } = message;
  const workspaceId = getSeedId(workspace.name);
  const user = seeder.users[author];
  const item = createMessageItem(seeder, workspace, message);
  await writeSeedItems(seeder, { workspaceId, user, items: [item] });

  for (const [emoji, keys] of Object.entries(reactions)) {
    const items = [{ type: 'reaction.add', id: item.id, data: { emoji } }];
    for (const key of keys)
      await writeSeedItems(seeder, { workspaceId, user: seeder.users[key], items });
  }
  await backdateMessage(seeder, item, message);
}

async function markChatRead(seeder, workspace, keys) {
  // The server clamps the marker to the latest message.
  const items = [{ type: 'readMarker.set', data: { sequence: Number.MAX_SAFE_INTEGER } }];
  const workspaceId = getSeedId(workspace.name);
  for (const key of keys)
    await writeSeedItems(seeder, { workspaceId, user: seeder.users[key], items });
}

/** A member has read the chat up to the first message that names them in `unreadBy`. */
export async function seedMessages(seeder, workspace) {
  const readerKeys = new Set(Object.keys(workspace.members));
  for (const message of workspace.messages) {
    const leavingKeys = (message.unreadBy ?? []).filter((key) => readerKeys.has(key));
    await markChatRead(seeder, workspace, leavingKeys);
    leavingKeys.forEach((key) => readerKeys.delete(key));
    await seedMessage(seeder, workspace, message);
  }
  await markChatRead(seeder, workspace, readerKeys);
}
