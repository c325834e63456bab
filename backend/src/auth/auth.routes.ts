import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '@dishvane/core';

import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { getNetworkKey } from '../rateLimits/clientKeys';
import { getBearerToken } from './authentication';
import { revokeToken } from './session.service';
import { sendSignInCode, verifySignInCode } from './signIn.service';

export const authRoutes: RoutePlugin = (app, context, done) => {
  app.post(
    '/auth/code/request',
    {
      config: { isPublic: true, rateLimits: { client: 'codeRequestsPerClient' } },
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ ip, body }, reply) => {
      await sendSignInCode(context, { email: body.email, networkKey: getNetworkKey(ip) });
      return reply.code(204).send();
    }
  );

  app.post(
    '/auth/code/verify',
    {
      config: { isPublic: true, rateLimits: { client: 'codeChecksPerClient' } },
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ ip, body: { email, code } }) =>
      verifySignInCode(context, { email, networkKey: getNetworkKey(ip) }, code)
  );

  app.delete(
    '/auth/session',
    {
      // It works once per token, and no other write may delay it.
      config: { rateLimits: {} },
      schema: { summary: "Revoke the request's token", response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await revokeToken(context, getBearerToken(request));
      return reply.code(204).send();
    }
  );

  done();
};
