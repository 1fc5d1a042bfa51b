import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getResult` and resolves to its first truthy result. Rejects after `timeoutMs`. */
export async function waitUntil(getResult, { timeoutMs = 30_000, intervalMs = 20 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await getResult();
    if (result) return result;
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getResult}`);
    }
    await delay(intervalMs);
  }
}
