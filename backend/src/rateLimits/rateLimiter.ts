import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/apiError';
import type { KeyedHash } from '../runtime/keyedHash';

/** The limits per client leave room for a restaurant's Wi-Fi or a carrier's shared address. */
const RATE_LIMITS = {
  codeRequestsPerEmail: { requestCount: 10, windowSeconds: 3600 },
  codeRequestsPerClient: { requestCount: 100, windowSeconds: 600 },
  codeChecksPerEmail: { requestCount: 60, windowSeconds: 86_400 },
  codeChecksPerClient: { requestCount: 200, windowSeconds: 600 },
  scansPerUser: { requestCount: 60, windowSeconds: 60 },
  scansPerClient: { requestCount: 240, windowSeconds: 60 },
  cancellationsPerUser: { requestCount: 120, windowSeconds: 60 },
  receiptsPerUser: { requestCount: 30, windowSeconds: 60 },
};
type RateLimitName = keyof typeof RATE_LIMITS;

const IPV6_PREFIX_GROUP_COUNT = 4;

export interface RateLimiter {
  /** @throws ApiError `rate_limited` once `key` has exceeded the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Reverses one `consume`. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

/** Returns the IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : address.toString();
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
