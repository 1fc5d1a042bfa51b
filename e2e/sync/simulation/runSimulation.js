import { CommandError } from '../../../src/data/runtime/CommandError.js';
import { listIndexDifferences } from '../support/listIndexDifferences.js';
import { actions } from './actions/index.js';
import { chatChecks } from './chatChecks.js';
import { checks } from './checks.js';
import { createRandom } from './createRandom.js';
import { createWorld } from './createWorld.js';
import { injectNetworkFaults } from './networkFaults.js';
import { readOutcome } from './readOutcome.js';

const weightedActionNames = Object.entries(actions).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);

/** Returns `stepCount` steps, each `[participantIndex, actionName]`. */
export function createRandomSteps(seed, { stepCount, participantCount = 4 }) {
  const random = createRandom(`${seed}:steps`);
  return Array.from({ length: stepCount }, () => [
    random.getInteger(participantCount),
    random.pick(weightedActionNames),
  ]);
}

async function runStep(world, participant, actionName) {
  try {
    await actions[actionName].run(participant, world);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
  }
  await participant.ledger.readJournal();
}

/** Empties every outbox, then every upload queue, and then brings each device the others' changes. */
async function settleDevices({ participants }) {
  await Promise.all(participants.map(({ device }) => device.reconnect()));
  await Promise.all(
    participants.map(({ device }) => device.runtime.getSession().files.uploadAll()),
  );
  await Promise.all(participants.map(({ device }) => device.synchronize()));
}

function countEvents({ devices, history, serverMessages }) {
  const sumOverDevices = (getCount) => devices.reduce((sum, device) => sum + getCount(device), 0);
  return {
    appliedItemCount: sumOverDevices(({ appliedItems }) => appliedItems.length),
    refusedEntryCount: sumOverDevices(
      ({ failedEntries, ledger }) => failedEntries.length + ledger.resolvedEntries.length,
    ),
    replayedBatchCount: sumOverDevices(
      ({ ledger }) =>
        [...ledger.answersByBatchId.values()].filter(({ length }) => length > 1).length,
    ),
    messageCount: serverMessages.length,
    convertedValueCount: history.filter((entry) => entry.isConversion).length,
  };
}

/**
 * Runs `steps` on real devices against `server`, lets the devices settle, and runs every check.
 * The seed fixes the steps and the random choices; the timing of requests still varies by run.
 *
 * @param {number} [options.faultRate] The share of sync requests that meet a network fault.
 * @param {(world: object) => Promise<void>} [options.sabotage] Runs before the first step.
 * @returns {Promise<{ violations: Record<string, string[]>, eventCounts: object }>} `violations`
 *   has a property for each check that failed.
 */
export async function runSimulation(server, { seed, steps, faultRate = 0, sabotage }) {
  const world = await createWorld(server, seed);
  try {
    await sabotage?.(world);
    const faultRemovers = world.participants.map(({ device, name }) =>
      injectNetworkFaults(device, { random: createRandom(`${seed}:${name}`), faultRate }),
    );

    // The index has to be right at every moment, not only after the devices have settled.
    const indexViolations = [];
    for (const [stepIndex, [participantIndex, actionName]] of steps.entries()) {
      const participant = world.participants[participantIndex];
      await runStep(world, participant, actionName);
      const differences = await listIndexDifferences(participant.device);
      const context = `${participant.name} after step ${stepIndex} (${actionName})`;
      indexViolations.push(...differences.map((difference) => `${context}: ${difference}`));
    }

    faultRemovers.forEach((removeFaults) => removeFaults());
    await settleDevices(world);
    const outcome = await readOutcome(world);
    const results = [
      ...Object.entries({ ...checks, ...chatChecks }).map(([name, check]) => [
        name,
        check(outcome),
      ]),
      ['indexesEqualRebuildAfterEachStep', indexViolations.slice(0, 5)],
    ];
    return {
      violations: Object.fromEntries(results.filter(([, violations]) => violations.length > 0)),
      eventCounts: countEvents(outcome),
    };
  } finally {
    await world.stop();
  }
}
