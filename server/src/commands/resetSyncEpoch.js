import { randomizeSyncEpoch } from '../sync/queries.js';
import { runCommand } from './runCommand.js';

await runCommand(async (database) => {
  const epoch = await randomizeSyncEpoch(database);
  return `The sync epoch is now ${epoch}. Every device downloads its workspaces again.`;
});
