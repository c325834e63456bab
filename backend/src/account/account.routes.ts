import { accountSchema } from '@dishvane/core';

import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { deleteUser, getAccount } from './account.repository';

export const accountRoutes: RoutePlugin = (app, { database, clock }, done) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the user, profile and usage', response: { 200: accountSchema } } },
    (request) => getAccount(database, request.userId, clock.now())
  );

  app.delete(
    '/me',
    {
      // It works once per account, and no other write may delay it.
      config: { rateLimits: {} },
      schema: { summary: 'Delete the account and all its data', response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await deleteUser(database, request.userId);
      return reply.code(204).send();
    }
  );

  done();
};
