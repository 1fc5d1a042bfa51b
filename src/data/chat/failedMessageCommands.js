import {
  addFailedEntries,
  deleteFailedEntry,
  listFailedEntries,
  listFailedMessageEntries,
} from '../../database/failedEntries.js';
import { retryFailedChange } from '../sync/failedChangeCommands.js';

const isCreationOf = (messageId) => (item) =>
  item.type === 'message.create' && item.id === messageId;

async function findFailedEntry(reader, { workspaceId, messageId }) {
  const entries = await listFailedMessageEntries(reader, workspaceId);
  return entries.find(({ items }) => items.some(isCreationOf(messageId)));
}

/**
 * Sends a failed message again, with everything that failed together with it.
 *
 * @param {boolean} [parameters.restoreDeleted] First restores the deleted row of a comment.
 */
export async function retryMessage(session, { restoreDeleted, ...message }) {
  const entry = await session.database.read((reader) => findFailedEntry(reader, message));
  if (entry) await retryFailedChange(session, { id: entry.id, restoreDeleted });
}

/** Deletes one failed message and its files. Replies that failed with it stay, without the quote. */
export function discardMessage(session, { workspaceId, messageId }) {
  return session.database.write(async (transaction) => {
    const entry = await findFailedEntry(transaction, { workspaceId, messageId });
    if (!entry) return;

    const { attachmentIds } = entry.items.find(isCreationOf(messageId)).data;
    const items = entry.items.filter(({ id }) => id !== messageId && !attachmentIds.includes(id));
    await deleteFailedEntry(transaction, entry);
    if (items.length > 0) {
      await addFailedEntries(transaction, workspaceId, [{ failure: entry, items }]);
    }
    transaction.reportChange('deletedContent', workspaceId);
  });
}

/** Deletes the failed edits of and reactions to a message, which mean nothing once it is deleted. */
export async function deleteFailedChangesOfMessage(transaction, messageId) {
  for (const entry of await listFailedEntries(transaction, { recordId: messageId })) {
    if (entry.items.every(({ id }) => id === messageId))
      await deleteFailedEntry(transaction, entry);
  }
}
