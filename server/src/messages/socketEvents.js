import { failures, isUuid } from '@fieldstone/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { writeItems } from '../sync/writeItems.js';
import { rowStore } from '../tables/queries.js';
import { findWorkspace, listActiveUserIds } from '../workspaces/queries.js';
import { getMessagePayload } from './queries.js';

// Typing events are frequent and harmless to miss, so each instance counts them in memory.
const typingLimiter = new RateLimiterMemory({ points: 20, duration: 10 });

async function sendMessage(context, { session, payload }) {
  const { workspaceId, clientId: id, body, rowId = null, replyToId = null } = payload;
  const { attachmentIds = [], mentions = [] } = payload;
  if (!isUuid(workspaceId)) return { status: 'failed', ...failures.forbidden };
  await context.rateLimiters.messagesPerUser.consume(session.user.id);

  const actor = { id: session.user.id, sessionId: session.id };
  const data = { body, rowId, replyToId, attachmentIds, mentions };
  const items = [{ type: 'message.create', id, data }];
  return context.database.runTransaction(async (transaction) => {
    const [result] = await writeItems(context, transaction, { workspaceId, actor, items });
    if (result.status !== 'ok') return result;
    return { ...result, id, message: await getMessagePayload(transaction, id) };
  });
}

async function canType(database, { workspaceId, rowId, userId }) {
  if (!isUuid(workspaceId) || (rowId !== null && !isUuid(rowId))) return false;
  const workspace = await findWorkspace(database, { workspaceId, userId });
  if (!workspace?.role || workspace.deletedAt) return false;
  if (rowId === null) return true;
  const [row] = await rowStore.listByIds(database, [rowId]);
  return row?.workspaceId === workspaceId;
}

async function relayTyping({ database, realtime }, { session, payload }) {
  const { workspaceId, rowId = null } = payload;
  const userId = session.user.id;
  const { consumedPoints } = await typingLimiter.penalty(userId);
  if (consumedPoints > typingLimiter.points) return;
  if (!(await canType(database, { workspaceId, rowId, userId }))) return;

  const memberIds = await listActiveUserIds(database, workspaceId);
  realtime.emitToUsers({
    userIds: memberIds.filter((memberId) => memberId !== userId),
    event: 'typing',
    payload: { workspaceId, rowId, userId },
  });
}

export const messageEventHandlers = { 'message:send': sendMessage, typing: relayTyping };
