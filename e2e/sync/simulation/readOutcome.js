import { getMessageWindow } from '../../../src/data/chat/messageQueries.js';
import { listFields, listTables } from '../../../src/data/tables/tableQueries.js';
import { listMembers } from '../../../src/data/members/memberQueries.js';
import { listFailedEntries } from '../../../src/database/failedEntries.js';
import { createReadMarkerRecord } from '../../../src/database/readMarkers.js';
import { getStructureRecord } from '../../../src/database/structure.js';
import { listUnsentUploads } from '../../../src/database/uploads.js';
import { listRowViews } from '../support/deviceQueries.js';
import { listIndexDifferences } from '../support/listIndexDifferences.js';
import { queryDatabase } from '../support/serverDatabase.js';

const recordCollections = [
  'members',
  'tables',
  'fields',
  'rows',
  'attachments',
  'messages',
  'notifications',
];
const wholeThread = { olderCount: 100_000, newerCount: 0 };

/** Returns a Map from id to record. */
async function pullAllRecords(user, workspaceId) {
  const records = new Map();
  let page = { hasMore: true };
  while (page.hasMore) {
    const since = page.cursor ? `&since=${encodeURIComponent(page.cursor)}` : '';
    page = await user.request('GET', `/sync/pull?workspaceId=${workspaceId}${since}`);
    const pageRecords = [
      page.workspace,
      ...recordCollections.flatMap((name) => page[name]),
      ...page.readMarkers.map((marker) => createReadMarkerRecord(workspaceId, marker)),
    ];
    for (const record of pageRecords) {
      records.set(record.id, record);
    }
  }
  return records;
}

async function readPulledRecords(reader) {
  const records = await reader.getAll('SELECT id, data FROM server_records');
  return new Map(records.map(({ id, data }) => [id, JSON.parse(data)]));
}

/** Returns the delivered messages of every thread, each with its `index` on screen. */
async function readDisplayedMessages(reader, workspaceId) {
  const threads = await reader.getAll(
    "SELECT DISTINCT nullif(row_id, '') AS rowId FROM message_index",
  );
  const displayedMessages = [];
  for (const { rowId } of threads) {
    const { messages } = await getMessageWindow(reader, { workspaceId, rowId }, wholeThread);
    displayedMessages.push(
      ...messages
        .filter((message) => message.delivery !== 'failed')
        .map((message, index) => ({ ...message, index, isOwn: null, delivery: null })),
    );
  }
  return displayedMessages;
}

/** Returns a Map from id to each record on screen, without what differs by device or by user. */
async function readDisplayedRecords(reader, workspaceId) {
  const workspace = await getStructureRecord(reader, 'workspace', workspaceId);
  if (!workspace) return new Map();
  const records = [{ id: workspace.id, name: workspace.name }];
  records.push(...(await listMembers(reader, workspaceId)));
  for (const table of await listTables(reader, workspaceId)) {
    records.push(table, ...(await listFields(reader, table.id)));
    records.push(...(await listRowViews(reader, table.id)));
  }
  records.push(...(await readDisplayedMessages(reader, workspaceId)));
  return new Map(
    records.map((record) => [record.id, { ...record, key: null, failedFieldIds: null }]),
  );
}

async function readDeviceOutcome({ name, device, ledger, account }, { workspaceId }) {
  const isMember = account.membership !== null;
  return {
    name,
    ledger,
    isMember,
    appliedItems: ledger.listAppliedItems(),
    outboxEntries: await device.read((reader) => reader.getAll('SELECT items FROM outbox')),
    failedEntries: await device.read(listFailedEntries),
    unsentUploads: await device.read(listUnsentUploads),
    pulledRecords: await device.read(readPulledRecords),
    fullPullRecords: isMember ? await pullAllRecords(account.user, workspaceId) : new Map(),
    displayedRecords: await device.read(readDisplayedRecords, workspaceId),
    indexDifferences: await listIndexDifferences(device),
  };
}

/** Reads everything that the checks compare, once every device is idle. */
export async function readOutcome(world) {
  const { server, creator, workspaceId, participants } = world;
  const serverRecords = await pullAllRecords(creator, workspaceId);
  return {
    serverRecords,
    serverMessages: [...serverRecords.values()].filter((record) => record.sentAt),
    mentionNotifications: await queryDatabase(
      server,
      `SELECT user_id AS "userId", ref_id AS "messageId" FROM notifications
       WHERE workspace_id = $1 AND kind = 'mention'`,
      [workspaceId],
    ),
    history: await queryDatabase(
      server,
      `SELECT row_id AS "rowId", field_id AS "fieldId", previous_data AS "previousData",
         previous_field IS NOT NULL AS "isConversion"
       FROM value_history JOIN table_rows ON table_rows.id = row_id WHERE workspace_id = $1`,
      [workspaceId],
    ),
    devices: await Promise.all(
      participants.map((participant) => readDeviceOutcome(participant, world)),
    ),
  };
}
