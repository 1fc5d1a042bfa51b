import { attachmentStore } from '../attachments/queries.js';
import { formatMessagePayload } from '../messages/queries.js';
import { notificationStore } from '../notifications/queries.js';

// Above this many records, one pull costs every device less than one event per record.
const MAXIMUM_RECORD_EVENT_COUNT = 500;

async function listRecordEvents(batch) {
  const { workspaceId, attachments, messages, notifications, readMarker } = batch;
  await attachments.load(messages.listChanges().flatMap(({ record }) => record.attachmentIds));
  return [
    ...attachments.listChanges().map(({ record }) => ({
      event: 'attachment:changed',
      payload: { ...attachmentStore.formatRecord(record), workspaceId },
    })),
    ...messages.listChanges().map(({ record, isNew }) => ({
      event: isNew ? 'message:new' : 'message:changed',
      payload: formatMessagePayload(record, (id) => attachments.get(id)),
    })),
    ...notifications.listChanges().map(({ record, isNew }) => ({
      event: isNew ? 'notification:new' : 'notification:changed',
      payload: notificationStore.formatRecord(record),
      userIds: [record.userId],
    })),
    ...(readMarker ? [{ event: 'readMarker:changed', payload: readMarker }] : []),
  ];
}

/** After the commit, sends members the chat records that changed, and tells them to pull the rest. */
export async function announceBatch(batch, { requiresPull }) {
  const { context, transaction, workspaceId, actor } = batch;
  const recordEvents = await listRecordEvents(batch);
  const isBulk = recordEvents.length > MAXIMUM_RECORD_EVENT_COUNT;
  const events = isBulk ? [] : recordEvents;
  if (requiresPull || isBulk) events.push({ event: 'row:changed', payload: { workspaceId } });

  const recipients = { userIds: await batch.listMemberIds(), exceptSessionId: actor.sessionId };
  transaction.afterCommit(() => {
    for (const event of events) context.realtime.emitToUsers({ ...recipients, ...event });
  });
}
