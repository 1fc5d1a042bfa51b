import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** `points` requests per `duration` seconds. An office shares one IP address, so those are high. */
export const defaultRateLimits = {
  codeRequestsPerEmail: { points: 5, duration: 15 * MINUTE },
  codeRequestsPerIp: { points: 300, duration: 15 * MINUTE },
  failedCodeAttemptsPerEmail: { points: 15, duration: 24 * HOUR },
  codeAttemptsPerIp: { points: 1000, duration: 15 * MINUTE },
  ssoAttemptsPerIp: { points: 1000, duration: 15 * MINUTE },
  ssoChecksPerOrganization: { points: 60, duration: 15 * MINUTE },
  invitationsPerUser: { points: 500, duration: HOUR },
  messagesPerUser: { points: 300, duration: MINUTE },
  requestsPerApiKey: { points: 1200, duration: MINUTE },
  writtenRowsPerApiKey: { points: 300_000, duration: MINUTE },
};

function describeDelay(seconds) {
  const [amount, unit] = seconds > HOUR ? [seconds / HOUR, 'hour'] : [seconds / MINUTE, 'minute'];
  return new Intl.RelativeTimeFormat('en').format(Math.ceil(amount), unit);
}

function createRateLimiter(pool, name, limit) {
  const limiter = new RateLimiterPostgres({
    ...limit,
    storeClient: pool,
    storeType: 'pool',
    keyPrefix: name,
    tableName: 'rate_limits',
    tableCreated: true,
    // The deleteExpiredRecords job does this for all limiters.
    clearExpiredByTimeout: false,
  });

  return {
    /**
     * Counts `points` for `key`, and throws rate_limited when the limit was already reached. The
     * request that crosses the limit passes, or one larger than the limit would never pass.
     */
    async consume(key, points = 1) {
      try {
        await limiter.consume(key, points);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        if (rejection.consumedPoints - points < limit.points) return;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        const message = `Too many attempts. Try again ${describeDelay(retryAfterSeconds)}.`;
        throw new ApiError('rate_limited', { message, retryAfterSeconds });
      }
    },
    refund: (key) => limiter.reward(key),
  };
}

export function createRateLimiters(database, rateLimits) {
  return Object.fromEntries(
    Object.entries(rateLimits).map(([name, limit]) => [
      name,
      createRateLimiter(database.pool, name, limit),
    ]),
  );
}

export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
