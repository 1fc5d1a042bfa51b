const maximumTimeoutFactor = 16;

/**
 * @typedef {object} Step One request and the storing of its answer.
 * @property {string} [workspaceId]
 * @property {(transfer: { timeout: number, signal: AbortSignal }) => Promise<void>} run
 */

/**
 * Runs steps one at a time.
 *
 * @param {(skippedIds: { has: (workspaceId: string) => boolean }) => Promise<Step | null>} findNextStep
 */
export function createStepRunner(findNextStep, { requestTimeout }) {
  let timeoutFactor = 1;
  let abortController = new AbortController();
  let isStopped = false;
  let activeRun = Promise.resolve();

  async function runStep(step) {
    abortController = new AbortController();
    if (isStopped) abortController.abort();
    try {
      await step.run({ timeout: requestTimeout * timeoutFactor, signal: abortController.signal });
    } catch (error) {
      // A large transfer on a slow link gets more time with each attempt.
      if (error.code === 'timeout')
        timeoutFactor = Math.min(timeoutFactor * 2, maximumTimeoutFactor);
      throw error;
    }
  }

  async function runSteps() {
    const errorsByWorkspaceId = new Map();
    let step;
    while (!isStopped && (step = await findNextStep(errorsByWorkspaceId))) {
      try {
        await runStep(step);
      } catch (error) {
        // A server fault in one workspace must not hold up the others.
        if (!step.workspaceId || !error.isFromApi || error.status !== 500) throw error;
        errorsByWorkspaceId.set(step.workspaceId, error);
      }
    }
    const [firstError] = errorsByWorkspaceId.values();
    if (firstError) throw firstError;
    timeoutFactor = 1;
  }

  return {
    /** Runs steps until none is left. Rejects with the error that stopped it. */
    runUntilIdle() {
      activeRun = runSteps();
      return activeRun;
    },

    abortRequest: () => abortController.abort(),

    /** Resolves when no step is using the database any more. */
    async stop() {
      isStopped = true;
      abortController.abort();
      await Promise.allSettled([activeRun]);
    },
  };
}
