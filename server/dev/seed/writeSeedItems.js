import { writeItems } from '../../src/sync/writeItems.js';

/** Writes through the same function as a push, and throws when it refuses an item. */
export async function writeSeedItems({ context, transaction }, { workspaceId, user, items }) {
  const actor = { id: user.id, user };
  const results = await writeItems(context, transaction, { workspaceId, actor, items });
  const index = results.findIndex((result) => result.status !== 'ok');
  if (index === -1) return;
  throw new Error(`Seed item ${JSON.stringify(items[index])} failed: ${results[index].reason}`);
}
