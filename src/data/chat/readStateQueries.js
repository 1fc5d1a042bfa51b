import { getMessages } from '../../database/messageIndex.js';
import { getReadSequences } from '../../database/readMarkers.js';

/** Returns a Map from each workspace id to `{ readSequence, unreadCount, mentionCount }`. */
export async function getUnreadCounts(reader, workspaceIds) {
  const readSequences = await getReadSequences(reader, workspaceIds);
  const counts = await reader.getAll(
    `SELECT marker.key AS workspaceId, marker.value AS readSequence,
       count(position) AS unreadCount, coalesce(sum(mentions_user), 0) AS mentionCount
     FROM json_each(?) AS marker
     LEFT JOIN message_index INDEXED BY message_index_incoming
       ON workspace_id = marker.key AND is_incoming = 1 AND position > marker.value
     GROUP BY marker.key`,
    [JSON.stringify(Object.fromEntries(readSequences))],
  );
  return new Map(counts.map(({ workspaceId, ...readState }) => [workspaceId, readState]));
}

/** Returns the counts of `getUnreadCounts`, and `firstUnreadMessageId` (null when all is read). */
export async function getChatReadState(reader, workspaceId) {
  const readState = (await getUnreadCounts(reader, [workspaceId])).get(workspaceId);
  const firstUnread = await reader.getFirst(
    `SELECT id FROM message_index WHERE workspace_id = ? AND is_incoming = 1 AND position > ?
     ORDER BY position LIMIT 1`,
    [workspaceId, readState.readSequence],
  );
  return { ...readState, firstUnreadMessageId: firstUnread?.id ?? null };
}

/** Returns a Map from workspace id to its latest chat message that is not deleted, or undefined. */
export async function getLatestMessages(reader, workspaceIds) {
  const references = await reader.getAll(
    `SELECT value AS workspaceId, (
       SELECT message_index.id FROM message_index
       WHERE workspace_id = value AND row_id = '' AND is_deleted = 0
       ORDER BY position DESC LIMIT 1
     ) AS messageId
     FROM json_each(?)`,
    [JSON.stringify(workspaceIds)],
  );
  const messageIds = references.map(({ messageId }) => messageId).filter(Boolean);
  const messages = await getMessages(reader, messageIds);
  return new Map(
    references.map(({ workspaceId, messageId }) => [workspaceId, messages.get(messageId)]),
  );
}
