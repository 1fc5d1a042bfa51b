import { deleteWorkspaceData } from '../database/erase.js';
import { addFailedEntries } from '../database/failedEntries.js';
import { countEntriesByWorkspace, listEntries, listMessageEntries } from '../database/outbox.js';
import { createPullState, getPullStates, storePullState } from '../database/pullStates.js';
import { refreshProjections } from '../database/refreshProjections.js';
import {
  getServerRecords,
  markServerRecordsStale,
  storeServerRecords,
} from '../database/serverRecords.js';
import { getStructureRecord } from '../database/structure.js';
import { userUpdated } from '../store/accountSlice.js';
import { createFailureGroups } from './failureGroups.js';
import { finishRepeatedDownload } from './lostChanges.js';
import { restartDownload } from './pull.js';

export const accessEnded = {
  code: 'forbidden',
  reason: 'You no longer have access to this workspace',
};

/**
 * Adds the workspaces that the server lists and erases those that it no longer lists. No push of the
 * table queue may run at the same time, or a workspace created meanwhile would look removed.
 *
 * @returns {Promise<string[]>} The ids of the workspaces that have changes to pull.
 */
export async function refreshWorkspaceList({ database, api, dispatch }, transfer) {
  const { workspaces, user, syncEpoch } = await api.listWorkspaces(transfer);
  dispatch(userUpdated(user));

  const { outdatedIds, hasErasedData } = await database.write(async (transaction) => {
    const states = await getPullStates(transaction);
    const acknowledgedCounts = await countEntriesByWorkspace(transaction, { isAcknowledged: true });

    const unlistedIds = new Set([...states.keys(), ...acknowledgedCounts.keys()]);
    for (const workspace of workspaces) {
      unlistedIds.delete(workspace.id);
      await registerWorkspace(transaction, workspace, states.get(workspace.id), syncEpoch);
    }
    for (const workspaceId of unlistedIds) {
      const wasRestored = (states.get(workspaceId)?.syncEpoch ?? syncEpoch) !== syncEpoch;
      await eraseWorkspace(transaction, workspaceId, { wasRestored });
    }

    const outdatedWorkspaces = workspaces.filter(
      ({ id, cursor }) => cursor !== states.get(id)?.cursor || acknowledgedCounts.has(id),
    );
    return {
      outdatedIds: outdatedWorkspaces.map(({ id }) => id),
      hasErasedData: unlistedIds.size > 0,
    };
  });

  if (hasErasedData) await database.truncateLog();
  return outdatedIds;
}

/** Stores a new workspace's summary, so that its tile shows before its first page arrives. */
async function registerWorkspace(transaction, workspace, state, syncEpoch) {
  if (state?.syncEpoch === syncEpoch) return;
  const workspaceId = workspace.id;
  if (state?.syncEpoch) {
    await restartDownload(transaction, { workspaceId, phase: 'restore', syncEpoch });
    return;
  }
  await storePullState(transaction, { ...(state ?? createPullState(workspaceId)), syncEpoch });
  transaction.reportChange('downloads', workspaceId);

  const knownRecords = await getServerRecords(transaction, 'workspace', [workspaceId]);
  if (knownRecords.has(workspaceId)) return;
  await storeServerRecords(transaction, { workspaceId, type: 'workspace', records: [workspace] });
  await refreshProjections(transaction, workspaceId, [
    { recordType: 'workspace', recordId: workspaceId },
  ]);
}

async function eraseWorkspace(transaction, workspaceId, { wasRestored }) {
  const workspace = await getStructureRecord(transaction, 'workspace', workspaceId);
  if (wasRestored && workspace?.createdBy === transaction.userId && !workspace.deletedAt) {
    // The backup predates the workspace, so its creator holds the only copy.
    await markServerRecordsStale(transaction, workspaceId);
    const coveredMessageEntries = await listMessageEntries(transaction, workspaceId, {
      isAcknowledged: true,
    });
    await finishRepeatedDownload(transaction, workspaceId, {
      isEpochChanged: true,
      coveredMessageEntries,
    });
  }

  const failureGroups = createFailureGroups(workspaceId);
  for (const { items } of await listEntries(transaction, workspaceId, { isAcknowledged: false })) {
    items.forEach((item) => failureGroups.addFailedItem(item, accessEnded));
  }
  await addFailedEntries(transaction, workspaceId, failureGroups.groups);
  await deleteWorkspaceData(transaction, workspaceId);
}
