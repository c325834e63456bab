import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/apiError';
import type { KeyedHash } from '../runtime/keyedHash';

/**
 * The limits per client leave room for a restaurant's Wi-Fi or a carrier's shared address. One
 * network gets a fraction of each limit per email address, so it cannot lock the owner out.
 */
const RATE_LIMITS = {
  codeRequestsPerEmailAndNetwork: { requestCount: 10, windowSeconds: 3600 },
  codeRequestsPerEmail: { requestCount: 60, windowSeconds: 3600 },
  codeRequestsPerClient: { requestCount: 100, windowSeconds: 600 },
  codeChecksPerEmailAndNetwork: { requestCount: 20, windowSeconds: 86_400 },
  codeChecksPerEmail: { requestCount: 120, windowSeconds: 86_400 },
  codeChecksPerClient: { requestCount: 200, windowSeconds: 600 },
  scansPerUser: { requestCount: 60, windowSeconds: 60 },
  scansPerClient: { requestCount: 240, windowSeconds: 60 },
  cancellationsPerUser: { requestCount: 120, windowSeconds: 60 },
  receiptsPerUser: { requestCount: 30, windowSeconds: 60 },
  storeNotificationsPerClient: { requestCount: 1200, windowSeconds: 60 },
  /** The long window lets a phone send a whole offline queue at once. */
  writesPerUser: { requestCount: 3000, windowSeconds: 600 },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** @throws ApiError `rate_limited` once `key` has exceeded the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Reverses one `consume`. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const delayText = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
  const message = `Too many attempts. Try again in ${delayText}.`;
  return new ApiError('rate_limited', { message, retryAfterMs });
}

/** Counts in PostgreSQL, so the limits hold across processes. Keys are stored hashed. */
export function createRateLimiter(pool: Pool, hashKey: KeyedHash, multiplier: number): RateLimiter {
  const limiters: Partial<Record<RateLimitName, RateLimiterPostgres>> = {};

  function getLimiter(name: RateLimitName): RateLimiterPostgres {
    return (limiters[name] ??= new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: Math.ceil(RATE_LIMITS[name].requestCount * multiplier),
      duration: RATE_LIMITS[name].windowSeconds,
    }));
  }

  return {
    async consume(name, key) {
      try {
        await getLimiter(name).consume(hashKey(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
    async refund(name, key) {
      await getLimiter(name).reward(hashKey(key));
    },
  };
}
