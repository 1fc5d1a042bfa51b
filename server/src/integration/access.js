import { isUuid } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { findKeyWorkspace, listFields, listTables } from './queries.js';

/** An unknown workspace, a deleted one and one outside the key's scope all get not_found. */
export async function requireKeyWorkspace(database, { apiKey, workspaceId }) {
  const workspace = isUuid(workspaceId) && (await findKeyWorkspace(database, apiKey, workspaceId));
  if (!workspace) throw new ApiError('not_found');
  return workspace;
}

/** Returns the table with its `workspace` and live `fields`, or throws not_found. */
export async function requireKeyTable(database, { apiKey, workspaceId, tableId }) {
  const workspace = await requireKeyWorkspace(database, { apiKey, workspaceId });
  const table = (await listTables(database, workspaceId)).find(({ id }) => id === tableId);
  if (!table) throw new ApiError('not_found');
  return { ...table, workspace, fields: await listFields(database, tableId) };
}

/** A key reaches the files of rows and its own uploads, and not the files of the chat. */
export function canKeyUseAttachment({ apiKey, workspaceId }, attachment) {
  if (attachment?.workspaceId !== workspaceId) return false;
  return attachment.isUsedInRow || (attachment.createdBy === apiKey.id && !attachment.deletedAt);
}

/** Returns the `actor` of `writeItems`. */
export function createKeyActor({ id, label }) {
  return { id, label, role: 'editor' };
}
