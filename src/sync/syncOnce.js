import { selectConnectionState, selectIsSyncRunning } from '../store/syncSlice.js';

/** Runs both sync loops to their end, then the uploads. Resolves to whether all of it succeeded. */
export async function syncOnce(session, store) {
  session.requestSync({ refreshList: true });
  await waitForEndOfRun(store);
  if (selectConnectionState(store.getState()).connection !== 'online') return false;
  return session.files.uploadAll().then(
    () => true,
    () => false,
  );
}

async function waitForEndOfRun(store) {
  // One loop wakes the other, and itself, right after it ends, so the state is checked again.
  while (selectIsSyncRunning(store.getState())) {
    await new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
