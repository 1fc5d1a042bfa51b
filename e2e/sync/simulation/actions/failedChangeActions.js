import {
  discardFailedChange,
  retryFailedChange,
} from '../../../../src/data/sync/failedChangeCommands.js';
import { getFailedEntry } from '../../../../src/database/failedEntries.js';

function createResolutionAction(weight, command) {
  return {
    weight,
    async run({ device, ledger }, { random }) {
      const change = random.pick(await device.listFailedChanges());
      if (!change) return;
      const entry = await device.read(getFailedEntry, change.id);
      await device.run(command, { id: change.id, restoreDeleted: random.drawChance(0.7) });
      ledger.resolvedEntries.push(entry);
    },
  };
}

export const failedChangeActions = {
  retryFailedChange: createResolutionAction(10, retryFailedChange),
  discardFailedChange: createResolutionAction(2, discardFailedChange),
};
