import { deleteSyncedData } from '../database/erase.js';
import { countEntriesByWorkspace, listEntryTargets } from '../database/outbox.js';
import { refreshProjections } from '../database/refreshProjections.js';

/** Erases what the server also has, and keeps only the user's unsent work. */
export async function eraseSyncedData(database) {
  await database.write(async (transaction) => {
    await deleteSyncedData(transaction);
    const pendingCounts = await countEntriesByWorkspace(transaction, { isAcknowledged: false });
    for (const workspaceId of pendingCounts.keys()) {
      const targets = await listEntryTargets(transaction, workspaceId, { isAcknowledged: false });
      await refreshProjections(transaction, workspaceId, targets);
    }
  });
  await database.truncateLog();
}
