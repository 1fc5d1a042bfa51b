import { normalizeSearchText, splitMessageBody } from '@fieldstone/domain';

import { storeAttachmentUses } from './attachmentUses.js';
import { splitIntoChunks } from './collections.js';
import { getProjectedRecords } from './rows.js';

// Bounds memory, and the time that one step holds the JavaScript thread.
const messagesPerStep = 500;

/** A message's position is its sequence. One without a sequence follows all others, from here. */
export const firstUnconfirmedPosition = 2 ** 48;

/** Returns the change topic of a thread: the chat, or the comments of the row `rowId`. */
export function getThreadTopic(rowId) {
  return rowId ? 'comments' : 'messages';
}

/** Returns a Map from id to message, with the outbox applied. */
export function getMessages(reader, messageIds) {
  return getProjectedRecords(reader, 'message', messageIds);
}

/** Brings `message_index` in line with the server's messages and the outbox. */
export async function indexMessages(transaction, workspaceId, messageIds) {
  for (const chunk of splitIntoChunks(messageIds, messagesPerStep)) {
    const messagesById = await getMessages(transaction, chunk);
    const messages = [...messagesById.values()];
    const uses = chunk.map((id) => ({
      id,
      attachmentIds: messagesById.get(id)?.attachmentIds ?? [],
    }));
    await storeAttachmentUses(transaction, workspaceId, uses);
    const removedEntries = await transaction.getAll(
      `DELETE FROM message_index WHERE id IN (SELECT value FROM json_each(?))
       RETURNING row_id AS rowId`,
      [JSON.stringify(chunk)],
    );
    const tuples = messages.map((message) => createIndexTuple(message, transaction.userId));
    await transaction.run(
      `INSERT INTO message_index (workspace_id, row_id, position, id,
         is_deleted, is_incoming, mentions_user, mentioned_ids, search_text)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2,
         value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
       FROM json_each(?)`,
      [workspaceId, JSON.stringify(tuples)],
    );
    const topics = [...removedEntries, ...messages].map(({ rowId }) => getThreadTopic(rowId));
    for (const topic of new Set(topics)) transaction.reportChange(topic, workspaceId);
  }
}

// Mentions are indexed by id and matched by name when searching, so a rename rewrites no message.
function createIndexTuple(message, userId) {
  const { id, rowId, sequence, outboxSequence, authorId, body, mentions, deletedAt } = message;
  const parts = splitMessageBody(body);
  return [
    rowId ?? '',
    sequence ?? firstUnconfirmedPosition + outboxSequence,
    id,
    Boolean(deletedAt),
    !rowId && !deletedAt && authorId !== userId,
    mentions.includes(userId),
    parts.flatMap((part) => part.userId ?? []).join(' '),
    normalizeSearchText(parts.map((part) => part.text ?? '\n').join('')),
  ];
}

/** Returns a Map from row id to its number of comments that are not deleted. */
export async function countComments(reader, rowIds) {
  const counts = await reader.getAll(
    `SELECT row_id AS rowId, count(*) AS commentCount FROM message_index
     WHERE row_id != '' AND row_id IN (SELECT value FROM json_each(?)) AND is_deleted = 0
     GROUP BY row_id`,
    [JSON.stringify(rowIds)],
  );
  return new Map(counts.map(({ rowId, commentCount }) => [rowId, commentCount]));
}
