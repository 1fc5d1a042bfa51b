import { listIntegrations } from '../integration/queries.js';
import { countChangedRows } from '../tables/queries.js';
import { requireMembership } from '../workspaces/access.js';
import { formatCursor, parseCursor } from './cursor.js';
import { pagedSources, structureSources } from './pullSources.js';
import { getSyncEpoch } from './queries.js';

const PAGE_RECORD_COUNT = 2000;
const PAGE_BYTE_COUNT = 4 * 1024 * 1024;

/** Returns the change sequence at which the page is full, or null when everything fits. */
async function findPageEnd(snapshot, range) {
  const sizes = [];
  for (const { listSizes } of Object.values(pagedSources)) {
    sizes.push(...(await listSizes(snapshot, { ...range, limit: PAGE_RECORD_COUNT + 1 })));
  }
  sizes.sort((first, second) => first.changeSequence - second.changeSequence);

  let byteCount = 0;
  for (const [index, size] of sizes.entries()) {
    byteCount += size.byteCount;
    const isFull = index === PAGE_RECORD_COUNT || byteCount > PAGE_BYTE_COUNT;
    // The first record is sent whatever its size, so that the cursor always advances.
    if (isFull && index > 0) return sizes[index - 1].changeSequence;
  }
  return null;
}

async function readSources(snapshot, sources, range) {
  const collections = {};
  for (const [name, { listChanged }] of Object.entries(sources)) {
    collections[name] = await listChanged(snapshot, range);
  }
  return collections;
}

function formatWorkspace(workspace) {
  const { id, name, kind, color, templateKey, role, membershipId } = workspace;
  const { createdBy, createdAt, updatedBy, updatedAt } = workspace;
  const authorship = { createdBy, createdAt, updatedBy, updatedAt };
  return { id, name, kind, color, templateKey, role, membershipId, ...authorship };
}

/** Returns the next page of changes after `cursor`, read from one snapshot. */
export function pullChanges({ database }, { userId, workspaceId, cursor }) {
  return database.readSnapshot(async (snapshot) => {
    const workspace = await requireMembership(snapshot, { workspaceId, userId });
    const syncEpoch = await getSyncEpoch(snapshot);
    const since = cursor ? parseCursor(cursor, { syncEpoch, workspace }) : 0;

    const range = { workspaceId, userId, since, until: workspace.changeSequence };
    const pageEnd = await findPageEnd(snapshot, range);
    const until = pageEnd ?? workspace.changeSequence;
    const hasMore = pageEnd !== null;
    return {
      cursor: formatCursor({ syncEpoch, workspace, changeSequence: until }),
      hasMore,
      remainingRowCount: hasMore
        ? await countChangedRows(snapshot, { workspaceId, since: until })
        : 0,
      workspace: {
        ...formatWorkspace(workspace),
        integrations: await listIntegrations(snapshot, workspaceId),
      },
      ...(await readSources(snapshot, structureSources, range)),
      ...(await readSources(snapshot, pagedSources, { ...range, until })),
    };
  });
}
