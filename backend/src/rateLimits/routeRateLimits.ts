import type { FastifyInstance } from 'fastify';

import { getClientKey } from './clientKeys';
import type { RateLimiter, RateLimitName } from './rateLimiter';

interface RouteRateLimits {
  user?: RateLimitName;
  client?: RateLimitName;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Replaces the default: `writesPerUser` for a write, and no limit for a read. */
    rateLimits?: RouteRateLimits;
  }
}

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];

function getDefaultRateLimits(method: string): RouteRateLimits {
  return WRITE_METHODS.includes(method) ? { user: 'writesPerUser' } : {};
}

/** Applies each route's limits before its body is read. Register it after the authentication. */
export function registerRateLimits(app: FastifyInstance, rateLimiter: RateLimiter): void {
  app.addHook('onRequest', async ({ ip, method, routeOptions, userId }) => {
    const { user, client } = routeOptions.config.rateLimits ?? getDefaultRateLimits(method);
    if (user && userId) await rateLimiter.consume(user, userId);
    if (client) await rateLimiter.consume(client, getClientKey(ip));
  });
}
