/** Returns the milliseconds to wait after `failureCount` failures in a row: backoff with jitter. */
export function getRetryDelay(failureCount, { firstRetryDelay, maximumRetryDelay }) {
  const backoff = firstRetryDelay * 2 ** (failureCount - 1);
  return Math.min(backoff, maximumRetryDelay) * (0.5 + Math.random() / 2);
}
