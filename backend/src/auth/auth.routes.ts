import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '@dishvane/core';

import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { getClientKey } from '../rateLimits/rateLimiter';
import { getBearerToken } from './authentication';
import { revokeToken } from './session.service';
import { sendSignInCode, verifySignInCode } from './signIn.service';

export const authRoutes: RoutePlugin = (app, context, done) => {
  app.post(
    '/auth/code/request',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ ip, body }, reply) => {
      await context.rateLimiter.consume('codeRequestsPerClient', getClientKey(ip));
      await sendSignInCode(context, body.email);
      return reply.code(204).send();
    }
  );

  app.post(
    '/auth/code/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ ip, body }) => {
      await context.rateLimiter.consume('codeChecksPerClient', getClientKey(ip));
      return verifySignInCode(context, body.email, body.code);
    }
  );

  app.delete(
    '/auth/session',
    { schema: { summary: "Revoke the request's token", response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeToken(context, getBearerToken(request));
      return reply.code(204).send();
    }
  );

  done();
};
