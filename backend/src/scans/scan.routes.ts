import { scanPollQuerySchema, scanSchema, scanUpdateSchema } from '@dishvane/core';

import { withUserLock } from '../account/account.service';
import { ApiError } from '../http/apiError';
import { idParamsSchema, NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { renameRestaurant } from '../sync/scanEdit.service';
import { deleteScan } from './scan.repository';
import { cancelScan } from './scan.service';
import { pollScan, serializeScan } from './scanPoll.service';

const ACTION_SCHEMA = { params: idParamsSchema, response: NO_CONTENT_RESPONSE };

export const scanRoutes: RoutePlugin = (app, context, done) => {
  const { database } = context;

  app.get(
    '/scans/:id',
    {
      schema: {
        summary: 'Get a scan; while it is analyzing, wait up to 2 seconds for a change',
        params: idParamsSchema,
        querystring: scanPollQuerySchema,
        response: { 200: scanSchema },
      },
    },
    async ({ userId, params, query }, reply) => {
      const scan = await pollScan(context, userId, params.id, query.stage);
      const json = await serializeScan(database, scan);
      return reply
        .type('application/json; charset=utf-8')
        .serializer(() => json)
        .send(scan);
    }
  );

  app.post(
    '/scans/:id/cancel',
    { schema: { ...ACTION_SCHEMA, summary: 'Cancel a scan that is not done yet' } },
    async ({ userId, params }, reply) => {
      const isCancelled = await cancelScan(database, userId, params.id);
      if (!isCancelled) throw new ApiError('scan_finished');
      return reply.code(204).send();
    }
  );

  app.patch(
    '/scans/:id',
    { schema: { ...ACTION_SCHEMA, summary: "Rename a scan's restaurant", body: scanUpdateSchema } },
    async ({ userId, params, body }, reply) => {
      await withUserLock(database, userId, (transaction) =>
        renameRestaurant(transaction, userId, { scanId: params.id, ...body })
      );
      return reply.code(204).send();
    }
  );

  app.delete(
    '/scans/:id',
    { schema: { ...ACTION_SCHEMA, summary: 'Delete a scan and its dishes' } },
    async ({ userId, params }, reply) => {
      const isDeleted = await withUserLock(database, userId, (transaction) =>
        deleteScan(transaction, userId, params.id)
      );
      if (!isDeleted) throw new ApiError('not_found');
      return reply.code(204).send();
    }
  );

  done();
};
