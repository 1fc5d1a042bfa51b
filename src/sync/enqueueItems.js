import { appendToOutbox } from '../database/outbox.js';
import { refreshProjections } from '../database/refreshProjections.js';
import { registerCachedFiles } from '../database/uploads.js';

/** The device's one write path: appends push items to the outbox and updates what the user sees. */
export async function enqueueItems(transaction, workspaceId, items) {
  if (items.length === 0) return;
  const targets = await appendToOutbox(transaction, workspaceId, items);
  await refreshProjections(transaction, workspaceId, targets);
  const attachmentItems = items.filter(({ type }) => type === 'attachment.create');
  await registerCachedFiles(transaction, attachmentItems);
}

/**
 * Returns the `updatedAt` of a save: `serverTime`, or 1 ms after the row's latest value if that is
 * later. An edit therefore wins over the value that it replaces, and two saves never share a time.
 */
export function getSaveTimestamp(row, serverTime) {
  const valueTimes = Object.values(row?.values ?? {}).map((value) => Date.parse(value.updatedAt));
  return new Date(Math.max(serverTime, Math.max(0, ...valueTimes) + 1)).toISOString();
}
