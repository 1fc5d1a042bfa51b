import { acquireRuntime } from './acquireRuntime.js';

/** Drains the queues once, with or without mounted screens. Resolves to whether it succeeded. */
export async function syncInBackground(adapters) {
  const { runtime, release } = await acquireRuntime(adapters);
  try {
    return await runtime.syncOnce();
  } finally {
    await release();
  }
}
