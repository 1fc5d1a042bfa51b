import { ApiError } from '../errors.js';
import { claimBatch, findBatch, saveFailedResults } from './queries.js';
import { okResult, writeItems } from './writeItems.js';

async function replayResults(transaction, { userId, batchId, workspaceId, itemCount }) {
  const stored = await findBatch(transaction, { userId, batchId });
  if (stored.workspaceId !== workspaceId || stored.itemCount !== itemCount) {
    throw new ApiError('invalid_request', {
      detail: `batchId ${batchId} was already used for a different batch`,
    });
  }
  return Array.from({ length: itemCount }, (_, index) => stored.failedResults[index] ?? okResult);
}

/** Applies a device's batch once. A repeated `batchId` returns the first results. */
export async function pushBatch(context, { session, workspaceId, batchId, items }) {
  const { user } = session;
  const claim = { userId: user.id, batchId, workspaceId, itemCount: items.length };
  const messageCount = items.filter((item) => item?.type === 'message.create').length;
  if (messageCount > 0) await context.rateLimiters.messagesPerUser.consume(user.id, messageCount);

  return context.database.runTransaction(async (transaction) => {
    if (!(await claimBatch(transaction, claim))) return replayResults(transaction, claim);

    const actor = { id: user.id, user, sessionId: session.id };
    const results = await writeItems(context, transaction, { workspaceId, actor, items });
    const failedEntries = [...results.entries()].filter(([, result]) => result.status !== 'ok');
    if (failedEntries.length > 0) {
      const failedResults = Object.fromEntries(failedEntries);
      await saveFailedResults(transaction, { ...claim, failedResults });
    }
    return results;
  });
}
