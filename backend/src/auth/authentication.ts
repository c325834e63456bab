import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../http/apiError';
import { authenticateToken, type SessionContext } from './session.service';

declare module 'fastify' {
  interface FastifyRequest {
    /** The id of the signed-in user; empty on a public route. */
    userId: string;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

/** Requires a session, before the body is read, on every route that is not marked `isPublic`. */
export function registerAuthentication(app: FastifyInstance, context: SessionContext): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.userId = await authenticateToken(context, getBearerToken(request));
  });
}
