import { indexById } from '../database/collections.js';
import {
  deleteAcknowledgedRowEntries,
  deleteAcknowledgedTableEntries,
  deleteEntries,
  listEntryTargets,
  listMessageEntries,
} from '../database/outbox.js';
import { createPullState, getPullState, storePullState } from '../database/pullStates.js';
import { refreshProjections } from '../database/refreshProjections.js';
import { indexRows } from '../database/rowIndex.js';
import { markServerRecordsStale, storeServerRecords } from '../database/serverRecords.js';
import { finishRepeatedDownload } from './lostChanges.js';
import { storeChatRecords } from './messages/storeChatRecords.js';

const structureTypesByPageProperty = { members: 'member', tables: 'table', fields: 'field' };

/**
 * Pulls and stores one page. A page replaces acknowledged entries, which is right only if it was
 * requested after them. So the table queue must not be pushed at the same time, and of the message
 * queue only the entries that were acknowledged before the request count.
 *
 * @returns {Promise<{ hasMore: boolean, needsSyncEpoch: boolean }>} Only the workspace list carries
 *   the sync epoch, which tells a restored server from a role change or a removal.
 */
export async function pullPage({ database, api }, workspaceId, transfer) {
  const { state, coveredMessageEntries } = await database.read(async (reader) => ({
    state: await getPullState(reader, workspaceId),
    coveredMessageEntries: await listMessageEntries(reader, workspaceId, { isAcknowledged: true }),
  }));
  let page;
  try {
    page = await api.pull({ workspaceId, cursor: state.cursor }, transfer);
  } catch (error) {
    if (error.code !== 'cursor_expired') throw error;
    const phase = state.phase === 'restore' ? 'restore' : 'repeat';
    await database.write((transaction) => restartDownload(transaction, { ...state, phase }));
    return { hasMore: true, needsSyncEpoch: true };
  }
  await database.write((transaction) =>
    storePage(transaction, page, { state, coveredMessageEntries }),
  );
  return { hasMore: page.hasMore, needsSyncEpoch: state.syncEpoch === null };
}

/** The old records stay readable until the repeated download has confirmed or replaced them. */
export async function restartDownload(transaction, { workspaceId, phase, syncEpoch }) {
  await markServerRecordsStale(transaction, workspaceId);
  await storePullState(transaction, { ...createPullState(workspaceId), phase, syncEpoch });
  transaction.reportChange('downloads', workspaceId);
}

async function storePage(transaction, page, { state, coveredMessageEntries }) {
  const { workspaceId } = state;
  const targets = await storeStructure(transaction, workspaceId, page);
  await storeServerRecords(transaction, { workspaceId, type: 'row', records: page.rows });
  targets.push(await storeChatRecords(transaction, workspaceId, page));

  const pulledRows = indexById(page.rows);
  const isEpochChanged = state.phase === 'restore';
  const isRepeated = isEpochChanged || state.phase === 'repeat';
  // A pulled row contains its acknowledged entries, unless a restored server has lost them.
  if (!isRepeated) await deleteAcknowledgedRowEntries(transaction, [...pulledRows.keys()]);

  if (page.fields.length > 0 || page.tables.length > 0) {
    // Rows that outlived a sign-out in the outbox can be indexed only once their table is back.
    targets.push(await listEntryTargets(transaction, workspaceId, { isAcknowledged: false }));
  }
  if (!page.hasMore) {
    if (isRepeated) {
      targets.push(
        await finishRepeatedDownload(transaction, workspaceId, {
          isEpochChanged,
          coveredMessageEntries,
        }),
      );
    }
    targets.push(await listEntryTargets(transaction, workspaceId, { isAcknowledged: true }));
    await deleteAcknowledgedTableEntries(transaction, workspaceId);
    await deleteEntries(transaction, coveredMessageEntries);
  }

  const otherTargets = targets
    .flat()
    .filter(({ recordType, recordId }) => recordType !== 'row' || !pulledRows.has(recordId));
  await refreshProjections(transaction, workspaceId, otherTargets);
  await indexRows(transaction, workspaceId, [...pulledRows.keys()], pulledRows);
  await advancePullState(transaction, state, page);
}

/** Returns one list of targets per record type. */
async function storeStructure(transaction, workspaceId, page) {
  const recordsByType = [
    ['workspace', [page.workspace]],
    ...Object.entries(structureTypesByPageProperty).map(([name, type]) => [type, page[name]]),
  ];
  for (const [type, records] of recordsByType) {
    await storeServerRecords(transaction, { workspaceId, type, records });
  }
  return recordsByType.map(([recordType, records]) =>
    records.map((record) => ({ recordType, recordId: record.id })),
  );
}

async function advancePullState(transaction, state, page) {
  const isDownloading = state.phase !== 'complete';
  await storePullState(transaction, {
    ...state,
    cursor: page.cursor,
    phase: page.hasMore ? state.phase : 'complete',
    downloadedRowCount: isDownloading ? state.downloadedRowCount + page.rows.length : 0,
    remainingRowCount: page.remainingRowCount ?? null,
  });
  if (isDownloading) transaction.reportChange('downloads', state.workspaceId);
}
