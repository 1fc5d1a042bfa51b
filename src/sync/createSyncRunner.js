import { listPendingWorkspaceIds } from '../database/outbox.js';
import { queues } from '../database/queues.js';
import { serverReached } from '../store/syncSlice.js';
import { createStepRunner } from './createStepRunner.js';
import { pullPage } from './pull.js';
import { pushTableBatch } from './push.js';
import { refreshWorkspaceList } from './workspaceList.js';

/**
 * Sends the table queue and pulls. It makes one request at a time, pushes first, so an edit never
 * waits for more than one page of a long download.
 */
export function createSyncRunner(session, timing) {
  const outdatedIds = new Set();
  let isListOutdated = true;

  async function pushWorkspace(transfer, workspaceId) {
    await pushTableBatch(session, workspaceId, transfer);
    outdatedIds.add(workspaceId);
  }

  async function refreshList(transfer) {
    isListOutdated = false;
    try {
      (await refreshWorkspaceList(session, transfer)).forEach((id) => outdatedIds.add(id));
    } catch (error) {
      isListOutdated = true;
      throw error;
    }
  }

  async function pullWorkspace(transfer, workspaceId) {
    // Removed before the request, so that an event during the request asks for another pull.
    outdatedIds.delete(workspaceId);
    try {
      const { hasMore, needsSyncEpoch } = await pullPage(session, workspaceId, transfer);
      if (hasMore) outdatedIds.add(workspaceId);
      if (needsSyncEpoch) isListOutdated = true;
    } catch (error) {
      if (error.status === 404 && error.isFromApi) {
        isListOutdated = true;
        return;
      }
      outdatedIds.add(workspaceId);
      throw error;
    }
  }

  function createStep(sendRequest, workspaceId) {
    async function run(transfer) {
      await sendRequest(transfer, workspaceId);
      session.dispatch(serverReached());
    }
    return { workspaceId, run };
  }

  async function findNextStep(skippedIds) {
    const pendingIds = await session.database.read((reader) =>
      listPendingWorkspaceIds(reader, queues.tables),
    );
    const pushId = pendingIds.find((id) => !skippedIds.has(id));
    if (pushId) return createStep(pushWorkspace, pushId);
    if (isListOutdated) return createStep(refreshList);
    const pullId = [...outdatedIds].find((id) => !skippedIds.has(id));
    return pullId ? createStep(pullWorkspace, pullId) : null;
  }

  return {
    ...createStepRunner(findNextStep, timing),

    /** Notes what a `syncRequested` action asks for. */
    addRequest({ workspaceId, refreshList }) {
      if (workspaceId) outdatedIds.add(workspaceId);
      if (refreshList) isListOutdated = true;
    },
  };
}
