import { normalizeSearchText } from '@fieldstone/domain';

import { createTextSql, listSearchWords } from '../../database/find/searchSql.js';
import { joinWithAnd, joinWithOr, runSql, sql } from '../../database/find/sql.js';
import { getMessages } from '../../database/messageIndex.js';
import { getMemberName, listMembers } from '../members/memberQueries.js';
import { createMessageViews } from './messageQueries.js';

/**
 * Finds the chat messages that hold every word of `search`, in their text or in the name of a
 * mentioned member, ignoring case and accents.
 *
 * @returns {Promise<{ messages: import('./messageQueries.js').MessageView[], hasMore: boolean }>}
 *   The newest `limit` matches, newest first.
 */
export async function searchMessages(reader, { workspaceId, search, limit }) {
  const words = listSearchWords(search);
  if (words.length === 0) return { messages: [], hasMore: false };

  const members = await listMembers(reader, workspaceId);
  const entries = await runSql(
    reader,
    sql`SELECT id FROM message_index
        WHERE workspace_id = ${workspaceId} AND row_id = ''
          AND ${joinWithAnd(words.map((word) => createWordSql(word, members)))}
        ORDER BY position DESC LIMIT ${limit + 1}`,
  );
  const messages = await getMessages(
    reader,
    entries.slice(0, limit).map((entry) => entry.id),
  );
  return {
    messages: await createMessageViews(reader, workspaceId, [...messages.values()]),
    hasMore: entries.length > limit,
  };
}

function createWordSql(word, members) {
  const userIds = members
    .filter((member) => member.userId)
    .filter((member) => normalizeSearchText(`@${getMemberName(member)}`).includes(word))
    .map((member) => member.userId);
  const mentionSql = sql`(mentioned_ids != '' AND EXISTS (
    SELECT 1 FROM json_each(${JSON.stringify(userIds)}) WHERE instr(mentioned_ids, value) > 0))`;
  return joinWithOr([createTextSql(word), ...(userIds.length > 0 ? [mentionSql] : [])]);
}
