import { writeDraft } from './drafts.js';

/**
 * Holds one open draft in memory and writes every change to the database without delay. Changes
 * made while a write is queued share that write. `getState()` returns `{ data, error }`, where
 * `error` is that of the last write, or null.
 */
export function createDraftStore(session, { workspaceId, draftId, initialData }) {
  const listeners = new Set();
  let state = { data: initialData, error: null };
  let isWriteQueued = false;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function writeLatestData() {
    isWriteQueued = true;
    try {
      await session.database.write((transaction) => {
        isWriteQueued = false;
        return writeDraft(transaction, { workspaceId, draftId, data: state.data });
      });
      if (state.error) updateState({ error: null });
    } catch (error) {
      isWriteQueued = false;
      updateState({ error });
    }
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Null deletes the draft. */
    setData(data) {
      if (data === state.data) return;
      updateState({ data });
      if (!isWriteQueued) writeLatestData();
    },
  };
}
