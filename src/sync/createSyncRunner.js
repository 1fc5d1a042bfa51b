import { countEntriesByWorkspace } from '../database/outbox.js';
import { serverReached } from '../store/syncSlice.js';
import { pullPage } from './pull.js';
import { pushBatch } from './push.js';
import { refreshWorkspaceList } from './workspaceList.js';

const maximumTimeoutFactor = 16;

/**
 * Decides what to send and fetch next. It makes one request at a time, pushes first, so an edit
 * never waits for more than one page of a long download.
 */
export function createSyncRunner(session, { requestTimeout }) {
  const outdatedIds = new Set();
  let isListOutdated = true;
  let timeoutFactor = 1;
  let abortController = new AbortController();
  let isStopped = false;
  let activeRun = Promise.resolve();

  async function runRequest(step) {
    abortController = new AbortController();
    if (isStopped) abortController.abort();
    try {
      await step({ timeout: requestTimeout * timeoutFactor, signal: abortController.signal });
    } catch (error) {
      // A large transfer on a slow link gets more time with each attempt.
      if (error.code === 'timeout')
        timeoutFactor = Math.min(timeoutFactor * 2, maximumTimeoutFactor);
      throw error;
    }
    session.dispatch(serverReached());
  }

  async function pushWorkspace(workspaceId, transfer) {
    await pushBatch(session, workspaceId, transfer);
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

  async function pullWorkspace(workspaceId, transfer) {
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

  async function findNextStep(skippedIds) {
    const pendingCounts = await session.database.read((reader) =>
      countEntriesByWorkspace(reader, { isAcknowledged: false }),
    );
    const pushId = [...pendingCounts.keys()].find((id) => !skippedIds.has(id));
    if (pushId) return { workspaceId: pushId, run: (transfer) => pushWorkspace(pushId, transfer) };
    if (isListOutdated) return { run: refreshList };
    const pullId = [...outdatedIds].find((id) => !skippedIds.has(id));
    if (pullId) return { workspaceId: pullId, run: (transfer) => pullWorkspace(pullId, transfer) };
    return null;
  }

  async function runSteps() {
    const errorsByWorkspaceId = new Map();
    let step;
    while (!isStopped && (step = await findNextStep(errorsByWorkspaceId))) {
      try {
        await runRequest(step.run);
      } catch (error) {
        // A server fault in one workspace must not hold up the others.
        if (!step.workspaceId || !error.isFromApi || error.status !== 500) throw error;
        errorsByWorkspaceId.set(step.workspaceId, error);
      }
    }
    const [firstError] = errorsByWorkspaceId.values();
    if (firstError) throw firstError;
    timeoutFactor = 1;
  }

  return {
    /** Notes what a `syncRequested` action asks for. */
    addRequest({ workspaceId, refreshList }) {
      if (workspaceId) outdatedIds.add(workspaceId);
      if (refreshList) isListOutdated = true;
    },

    /** Pushes and pulls until nothing is left. Rejects with the error that stopped it. */
    runUntilIdle() {
      activeRun = runSteps();
      return activeRun;
    },

    abortRequest: () => abortController.abort(),

    /** Resolves when no step is using the database any more. */
    async stop() {
      isStopped = true;
      abortController.abort();
      await Promise.allSettled([activeRun]);
    },
  };
}
