import { attachmentHandlers } from './attachment.js';
import { fieldHandlers } from './field.js';
import { messageHandlers } from './message.js';
import { notificationHandlers } from './notification.js';
import { rowHandlers } from './row.js';
import { tableHandlers } from './table.js';
import { valueHandlers } from './value.js';
import { workspaceHandlers } from './workspace.js';

/**
 * Applies one type of item. The item's shape and the actor's role are already checked.
 *
 * @typedef {object} ItemHandler
 * @property {(references: Record<string, Set<string>>, item: object) => void} [addReferences]
 *   Adds the ids that `apply` needs, so that the batch loads each kind of record in one query.
 * @property {(batch: object, item: object, saveIndex?: number) => unknown} apply Returns a failure
 *   before it changes anything, or null after the change. May be async.
 */

/** @type {Record<string, ItemHandler>} */
export const itemHandlers = {
  ...workspaceHandlers,
  ...tableHandlers,
  ...fieldHandlers,
  ...rowHandlers,
  ...valueHandlers,
  ...attachmentHandlers,
  ...messageHandlers,
  ...notificationHandlers,
};
