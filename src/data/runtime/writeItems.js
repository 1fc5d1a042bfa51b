import { canApplyItem, failures, validateItem } from '@fieldstone/domain';

import { getStructureRecord } from '../../database/structure.js';
import { enqueueItems } from '../../sync/enqueueItems.js';
import { throwIfFailure } from './CommandError.js';

/**
 * Runs one change to a workspace as one transaction. `createItems(transaction)` returns its push
 * items. Rejects with a `CommandError`, and writes nothing, if one is malformed or not permitted.
 */
export function writeItems(session, workspaceId, createItems) {
  return session.database.write(async (transaction) => {
    const items = await createItems(transaction);
    const workspace = await getStructureRecord(transaction, 'workspace', workspaceId);
    const role = items[0]?.type === 'workspace.create' ? 'owner' : workspace?.role;
    for (const item of items) {
      throwIfFailure(validateItem(item) ?? (canApplyItem(role, item) ? null : failures.forbidden));
    }
    await enqueueItems(transaction, workspaceId, items);
  });
}
