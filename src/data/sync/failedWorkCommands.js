import { discardUpload, retryUpload } from '../attachments/attachmentCommands.js';
import { discardAllFailedChanges, retryAllFailedChanges } from './bulkFailedChangeCommands.js';

// Each command covers what the user sees: the failed changes up to `lastId`, which is 0 when there
// are none, and the failed uploads of `attachmentIds`.

/** Resolves to `{ retriedCount, skippedCount }`. */
export async function retryFailedWork(session, { lastId, attachmentIds }) {
  for (const attachmentId of attachmentIds) await retryUpload(session, { attachmentId });
  const { retriedCount, skippedCount } = await retryAllFailedChanges(session, { lastId });
  return { retriedCount: retriedCount + attachmentIds.length, skippedCount };
}

export async function discardFailedWork(session, { lastId, attachmentIds }) {
  for (const attachmentId of attachmentIds) await discardUpload(session, { attachmentId });
  await discardAllFailedChanges(session, { lastId });
}
