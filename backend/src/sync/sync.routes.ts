import { changesPageSchema, changesQuerySchema, queuedEditSchema } from '@dishvane/core';

import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { getChangesPage } from './changes.service';
import { commitEdit } from './edit.service';

const MAX_EDIT_BYTES = 256 * 1024;

export const syncRoutes: RoutePlugin = (app, context, done) => {
  app.post(
    '/sync/edits',
    {
      bodyLimit: MAX_EDIT_BYTES,
      schema: {
        summary: 'Apply one edit; repeating its id has no effect',
        body: queuedEditSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ userId, body }, reply) => {
      await commitEdit(context, userId, body);
      return reply.code(204).send();
    }
  );

  app.get(
    '/sync/changes',
    {
      schema: {
        summary: 'Get one page of the records that changed after a cursor',
        querystring: changesQuerySchema,
        response: { 200: changesPageSchema },
      },
    },
    ({ userId, query }) =>
      getChangesPage(context.database, userId, query.cursor, context.clock.now())
  );

  done();
};
