import { startServer } from '../../support/startServer.js';
import { createRandomSteps, runSimulation } from './runSimulation.js';

/** Parses `SIMULATION_SEEDS`: one seed (`7`) or an inclusive range (`1-200`). */
function parseSeeds(text) {
  const match = /^(\d+)(?:-(\d+))?$/.exec(text);
  const [firstSeed, lastSeed] = [match?.[1], match?.[2] ?? match?.[1]].map(Number);
  if (!(firstSeed <= lastSeed)) {
    throw new Error(`SIMULATION_SEEDS must be a number or a range such as 1-200, got "${text}"`);
  }
  return Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);
}

jest.setTimeout(180_000);

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

// The sync loop logs an error that is not the network's, and then retries as if nothing happened.
beforeEach(() => jest.spyOn(console, 'error'));
afterEach(() => jest.restoreAllMocks());

test.each(parseSeeds(process.env.SIMULATION_SEEDS ?? '1-3'))(
  'the sync guarantees hold for seed %i',
  async (seed) => {
    const steps = createRandomSteps(seed, { stepCount: 500 });

    const { violations, eventCounts } = await runSimulation(server, {
      seed,
      steps,
      faultRate: 0.25,
    });

    expect(violations).toEqual({});
    expect(console.error).not.toHaveBeenCalled();
    expect(eventCounts.appliedItemCount).toBeGreaterThan(0);
    expect(eventCounts.messageCount).toBeGreaterThan(0);
  },
);
