import { groupBy } from '../../database/collections.js';
import { countFailedEntriesByWorkspace } from '../../database/failedEntries.js';
import { countPendingSavesByWorkspace } from '../../database/outbox.js';
import { getPullState, getPullStates } from '../../database/pullStates.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecord, listStructureRecords } from '../../database/structure.js';
import { countUploadsByWorkspace } from '../../database/uploads.js';
import { findMemberName, formatMessageText } from '../chat/messageText.js';
import { listIntegrationAuthors } from '../members/memberQueries.js';
import { getLatestMessages, getUnreadCounts } from '../chat/readStateQueries.js';
import { getRowTitle, toRowView } from '../rows/rowView.js';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Before its first page, a workspace that was only listed has no `createdBy`. */
function isDownloading(workspace, pullState) {
  const hasPagesLeft = pullState?.phase === 'first' && pullState.cursor !== null;
  return hasPagesLeft || workspace.createdBy === undefined;
}

/** Returns the workspace with `isDownloading`, or null when it is deleted or not on this device. */
export async function getWorkspace(reader, workspaceId) {
  const workspace = await getStructureRecord(reader, 'workspace', workspaceId);
  if (!workspace || workspace.deletedAt) return null;
  const pullState = await getPullState(reader, workspaceId);
  return { ...workspace, isDownloading: isDownloading(workspace, pullState) };
}

/** Returns each workspace, by name, with what its tile shows. */
export async function listWorkspaceSummaries(reader) {
  const workspaces = await listStructureRecords(reader, 'workspace');
  const tables = groupByWorkspace(await listStructureRecords(reader, 'table'));
  const members = groupByWorkspace(await listStructureRecords(reader, 'member'));
  const pullStates = await getPullStates(reader);
  const pendingCounts = await countPendingSavesByWorkspace(reader);
  const failedCounts = await countFailedEntriesByWorkspace(reader);
  const uploadCounts = await countUploadsByWorkspace(reader);
  const latestRows = await getLatestRows(reader);
  const workspaceIds = workspaces.map((workspace) => workspace.id);
  const unreadCounts = await getUnreadCounts(reader, workspaceIds);
  const latestMessages = await getLatestMessages(reader, workspaceIds);

  return workspaces
    .map((workspace) => {
      const { id } = workspace;
      const workspaceMembers = members.get(id) ?? [];
      const latestRow = latestRows.get(id);
      const latestMessage = latestMessages.get(id);
      const isTableLive = tables.get(id)?.some((table) => table.id === latestRow?.tableId);
      return {
        ...workspace,
        isDownloading: isDownloading(workspace, pullStates.get(id)),
        tableCount: tables.get(id)?.length ?? 0,
        members: workspaceMembers.filter((member) => member.status === 'active'),
        pendingCount: pendingCounts.get(id) ?? 0,
        uploadCount: uploadCounts.get(id)?.waitingCount ?? 0,
        failedCount: (failedCounts.get(id) ?? 0) + (uploadCounts.get(id)?.failedCount ?? 0),
        lastActivity: isTableLive ? describeActivity(latestRow, workspace, workspaceMembers) : null,
        unreadCount: unreadCounts.get(id).unreadCount,
        mentionCount: unreadCounts.get(id).mentionCount,
        lastMessage: latestMessage
          ? describeMessage(latestMessage, workspaceMembers, reader.userId)
          : null,
      };
    })
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

function groupByWorkspace(records) {
  return groupBy(records, (record) => record.workspaceId);
}

/** Returns a Map from workspace id to its last changed row, with `title`. */
async function getLatestRows(reader) {
  const references = await reader.getAll(
    'SELECT workspace_id AS workspaceId, row_id AS rowId FROM latest_rows',
  );
  const rows = await getRows(
    reader,
    references.map((reference) => reference.rowId),
  );
  const tableIds = [...rows.values()].map((row) => row.tableId);
  const fieldsByTableId = groupBy(
    await listStructureRecords(reader, 'field', tableIds),
    (field) => field.tableId,
  );

  const latestRows = new Map();
  for (const { workspaceId, rowId } of references) {
    const row = rows.get(rowId);
    if (!row || row.deletedAt) continue;
    const fields = fieldsByTableId.get(row.tableId) ?? [];
    latestRows.set(workspaceId, { ...row, title: getRowTitle(toRowView(row, fields), fields) });
  }
  return latestRows;
}

function describeMessage({ id, authorId, body, attachmentIds, sentAt }, members, userId) {
  return {
    id,
    authorId,
    authorName: findMemberName(members, authorId),
    isOwn: authorId === userId,
    text: formatMessageText(body, members),
    attachmentCount: attachmentIds.length,
    sentAt,
  };
}

function describeActivity(row, workspace, members) {
  return {
    userId: row.updatedBy,
    authorName: findMemberName(members, row.updatedBy),
    integrationName: findMemberName(listIntegrationAuthors(workspace), row.updatedBy),
    rowTitle: row.title,
    isCreation: row.version <= 1 && row.createdBy === row.updatedBy,
    at: row.updatedAt,
  };
}
