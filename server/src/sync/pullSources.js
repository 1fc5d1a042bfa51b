import { attachmentStore, listAttachmentSizes } from '../attachments/queries.js';
import { listChangedMembers } from '../members/queries.js';
import { listChangedReadMarkers, listMessageSizes, messageStore } from '../messages/queries.js';
import { listChangedNotifications, listNotificationSizes } from '../notifications/queries.js';
import { fieldStore, listRowSizes, rowStore, tableStore } from '../tables/queries.js';

// Each key is an array of the pull page. `listChanged(snapshot, {workspaceId, userId, since, until})`
// returns the records with since < change sequence <= until.

/** Small collections. Every page carries all their changes, so no record precedes its structure. */
export const structureSources = {
  members: { listChanged: listChangedMembers },
  tables: tableStore,
  fields: fieldStore,
  readMarkers: { listChanged: listChangedReadMarkers },
};

/**
 * Large collections, which share the page's limits. `listSizes(snapshot, {workspaceId, userId,
 * since, limit})` returns `{changeSequence, byteCount}` of the next records in sequence order.
 * Within a workspace, no two of these records may have the same change sequence.
 */
export const pagedSources = {
  rows: { listChanged: rowStore.listChanged, listSizes: listRowSizes },
  attachments: { listChanged: attachmentStore.listChanged, listSizes: listAttachmentSizes },
  messages: { listChanged: messageStore.listChanged, listSizes: listMessageSizes },
  notifications: { listChanged: listChangedNotifications, listSizes: listNotificationSizes },
};
