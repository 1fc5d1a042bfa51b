import { groupBy, indexById } from '../../database/collections.js';
import { getMessages } from '../../database/messageIndex.js';
import { getProjectedRecords, getRows } from '../../database/rows.js';
import { listStructureRecords } from '../../database/structure.js';
import { findMemberName, formatMessageText } from '../chat/messageText.js';
import { getRowTitle, toRowView } from '../rows/rowView.js';

/**
 * The server's notification record, with what the device knows of its target.
 *
 * @typedef {object} NotificationView
 * @property {string} id
 * @property {string} workspaceId
 * @property {'mention' | 'invite'} kind
 * @property {'message' | 'workspace'} refType
 * @property {string} refId
 * @property {string | null} rowId Set for a mention in a comment.
 * @property {string} actorId
 * @property {boolean} read
 * @property {string} at
 * @property {string | null} actorName
 * @property {{ name: string, kind: string, color: string }} workspace
 * @property {string} text The message, with each mention as `@Name`; empty without one.
 * @property {number} attachmentCount
 * @property {string | null} rowTitle
 * @property {string | null} tableId
 * @property {'available' | 'messageDeleted' | 'rowDeleted' | 'missing'} targetState
 */

// A workspace that the user has deleted keeps its records until the deletion has synced.
const hasWorkspaceSql = `workspace_id IN
  (SELECT id FROM structure WHERE type = 'workspace' AND data ->> 'deletedAt' IS NULL)`;

const hasKindSql = `(?1 IS NULL OR ?1 = (SELECT data ->> 'kind' FROM server_records
  WHERE type = 'notification' AND server_records.id = notification_index.id))`;

/**
 * @param {{ kind?: 'mention' | 'invite', isUnread?: boolean }} [condition]
 * @returns {Promise<{ notifications: NotificationView[], hasMore: boolean }>} Newest first.
 */
export async function listNotifications(reader, limit, { kind = null, isUnread = false } = {}) {
  const entries = await reader.getAll(
    `SELECT id FROM notification_index
     WHERE ${hasWorkspaceSql} AND ${hasKindSql} ${isUnread ? 'AND is_read = 0' : ''}
     ORDER BY created_at DESC, id LIMIT ?2`,
    [kind, limit + 1],
  );
  const ids = entries.slice(0, limit).map((entry) => entry.id);
  const notifications = [...(await getProjectedRecords(reader, 'notification', ids)).values()];
  const targets = await readTargets(reader, notifications);
  return {
    notifications: notifications.map((notification) => describeNotification(notification, targets)),
    hasMore: entries.length > limit,
  };
}

/** @returns {Promise<{ id: string, workspaceId: string, rowId: string | null }[]>} */
export function listUnreadNotifications(reader, kind = null) {
  return reader.getAll(
    `SELECT id, workspace_id AS workspaceId,
       (SELECT nullif(row_id, '') FROM message_index WHERE message_index.id = ref_id) AS rowId
     FROM notification_index
     WHERE is_read = 0 AND ${hasWorkspaceSql} AND ${hasKindSql}`,
    [kind],
  );
}

async function readTargets(reader, notifications) {
  const listDistinct = (records, property) =>
    [...new Set(records.map((record) => record[property]))].filter(Boolean);
  const workspaceIds = listDistinct(notifications, 'workspaceId');
  const rows = await getRows(reader, listDistinct(notifications, 'rowId'));
  const members = await listStructureRecords(reader, 'member', workspaceIds);
  const tableIds = listDistinct([...rows.values()], 'tableId');
  const fields = await listStructureRecords(reader, 'field', tableIds);
  return {
    workspaces: indexById(await listStructureRecords(reader, 'workspace', workspaceIds)),
    tables: indexById(await listStructureRecords(reader, 'table', workspaceIds)),
    messages: await getMessages(reader, listDistinct(notifications, 'refId')),
    rows,
    membersByWorkspaceId: groupBy(members, (member) => member.workspaceId),
    fieldsByTableId: groupBy(fields, (field) => field.tableId),
  };
}

function describeNotification(notification, targets) {
  const { id, workspaceId, kind, refType, refId, rowId, actorId, read, at } = notification;
  const { name, kind: workspaceKind, color } = targets.workspaces.get(workspaceId);
  const members = targets.membersByWorkspaceId.get(workspaceId) ?? [];
  const message = targets.messages.get(refId);
  const row = targets.rows.get(rowId);
  const fields = targets.fieldsByTableId.get(row?.tableId) ?? [];
  return {
    id,
    workspaceId,
    kind,
    refType,
    refId,
    rowId,
    actorId,
    read,
    at,
    actorName: findMemberName(members, actorId),
    workspace: { name, kind: workspaceKind, color },
    text: message ? formatMessageText(message.body, members) : '',
    attachmentCount: message?.attachmentIds.length ?? 0,
    rowTitle: row ? getRowTitle(toRowView(row, fields), fields) : null,
    tableId: row?.tableId ?? null,
    targetState: getTargetState(notification, { message, row, tables: targets.tables }),
  };
}

function getTargetState({ refType, rowId }, { message, row, tables }) {
  if (refType !== 'message') return 'available';
  if (row && (row.deletedAt || !tables.has(row.tableId))) return 'rowDeleted';
  if (!message || (rowId && !row)) return 'missing';
  return message.deletedAt ? 'messageDeleted' : 'available';
}
