import { listChangedMembers } from '../members/queries.js';
import { fieldStore, listRowSizes, rowStore, tableStore } from '../tables/queries.js';

// Each key is an array of the pull page. `listChanged(snapshot, {workspaceId, userId, since, until})`
// returns the records with since < change sequence <= until.

/** Small collections. Every page carries all their changes, so no record precedes its structure. */
export const structureSources = {
  members: { listChanged: listChangedMembers },
  tables: tableStore,
  fields: fieldStore,
};

/**
 * Large collections, which share the page's limits. `listSizes(snapshot, {workspaceId, userId,
 * since, limit})` returns `{changeSequence, byteCount}` of the next records in sequence order.
 * Within a workspace, no two of these records may have the same change sequence.
 */
export const pagedSources = {
  rows: { listChanged: rowStore.listChanged, listSizes: listRowSizes },
};
