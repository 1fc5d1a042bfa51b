/**
 * How far the device has pulled a workspace. `phase` is `first` during the first download, `repeat`
 * while it downloads again after an expired cursor, `restore` while it does so under a new sync
 * epoch, and `complete` otherwise.
 *
 * @typedef {object} PullState
 * @property {string} workspaceId
 * @property {string | null} cursor
 * @property {'first' | 'repeat' | 'restore' | 'complete'} phase
 * @property {string | null} syncEpoch The epoch under which the server last listed the workspace.
 * @property {number} downloadedRowCount Rows received in this download.
 * @property {number | null} remainingRowCount
 */

const stateColumns = `workspace_id AS workspaceId, cursor, phase, sync_epoch AS syncEpoch,
  downloaded_row_count AS downloadedRowCount, remaining_row_count AS remainingRowCount`;

/** @returns {Promise<PullState>} The initial state for a workspace that was never pulled. */
export async function getPullState(reader, workspaceId) {
  const state = await reader.getFirst(
    `SELECT ${stateColumns} FROM pull_states WHERE workspace_id = ?`,
    [workspaceId],
  );
  return state ?? createPullState(workspaceId);
}

/** @returns {PullState} */
export function createPullState(workspaceId) {
  return {
    workspaceId,
    cursor: null,
    phase: 'first',
    syncEpoch: null,
    downloadedRowCount: 0,
    remainingRowCount: null,
  };
}

/** @returns {Promise<Map<string, PullState>>} */
export async function getPullStates(reader) {
  const states = await reader.getAll(`SELECT ${stateColumns} FROM pull_states`);
  return new Map(states.map((state) => [state.workspaceId, state]));
}

export async function storePullState(transaction, state) {
  await transaction.run(
    `INSERT OR REPLACE INTO pull_states
       (workspace_id, cursor, phase, sync_epoch, downloaded_row_count, remaining_row_count)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      state.workspaceId,
      state.cursor,
      state.phase,
      state.syncEpoch,
      state.downloadedRowCount,
      state.remainingRowCount,
    ],
  );
}
