import { createTaskQueue } from '../../database/createTaskQueue.js';
import { createRuntime } from './createRuntime.js';

const sharedStates = new WeakMap();

function getSharedState(adapters) {
  if (!sharedStates.has(adapters)) {
    sharedStates.set(adapters, { enqueueTask: createTaskQueue(), runtime: null, holderCount: 0 });
  }
  return sharedStates.get(adapters);
}

/**
 * Resolves to `{ runtime, release }` for the one runtime of `adapters`, which the screens and
 * background sync share. It starts for the first holder and stops when the last one has called
 * `release()`. A start waits for the previous stop, so two runtimes never use one database.
 */
export async function acquireRuntime(adapters) {
  const state = getSharedState(adapters);

  const runtime = await state.enqueueTask(async () => {
    if (state.holderCount === 0) state.runtime = await createRuntime(adapters);
    state.holderCount += 1;
    return state.runtime;
  });

  function release() {
    return state.enqueueTask(async () => {
      state.holderCount -= 1;
      if (state.holderCount === 0) await runtime.stop();
    });
  }

  return { runtime, release };
}
