import { getItemDependencyIds, getItemTarget } from '@fieldstone/domain';

/** The outbox drains as two independent queues, each in order. */
export const queues = Object.freeze({ tables: 'tables', messages: 'messages' });

// The table queue's topics refresh the grid, so the message queue reports its own.
export const queueTopics = Object.freeze({
  [queues.tables]: { changed: 'outbox', enqueued: 'enqueued' },
  [queues.messages]: { changed: 'messageOutbox', enqueued: 'messageEnqueued' },
});

const readStateTypes = ['readMarker', 'notification'];

/** An SQL condition on `outbox` for what the user counts as a save. A file counts as an upload. */
export const isSaveSql = "record_type NOT IN ('attachment', 'readMarker', 'notification')";

/** Read markers and notification reads sync like any item, but are not the user's unsent work. */
export function isReadStateItem(item) {
  return readStateTypes.includes(getItemTarget(item).recordType);
}

/** Returns `getQueue(target)` for the targets of `items`. An attachment follows its message. */
export function createQueueSelector(items, workspaceId) {
  const messageDependencyIds = new Set(
    items
      .filter((item) => item.type === 'message.create')
      .flatMap((item) => getItemDependencyIds(item, workspaceId)),
  );
  return function getQueue({ recordType, recordId }) {
    const isMessageEntry =
      recordType === 'attachment'
        ? messageDependencyIds.has(recordId)
        : recordType === 'message' || readStateTypes.includes(recordType);
    return isMessageEntry ? queues.messages : queues.tables;
  };
}
