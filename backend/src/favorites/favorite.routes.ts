import { favoriteSchema } from '@dishvane/core';
import { z } from 'zod';

import { idParamsSchema, NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { commitDishEdit } from '../sync/dishEdit.service';
import { listFavorites } from './favorite.repository';

const params = z.object({ dishId: idParamsSchema.shape.id });

export const favoriteRoutes: RoutePlugin = (app, context, done) => {
  app.get(
    '/favorites',
    {
      schema: {
        summary: 'List the favorites, newest first',
        response: { 200: z.object({ items: z.array(favoriteSchema) }) },
      },
    },
    async ({ userId }) => ({ items: await listFavorites(context.database, userId) })
  );

  app.put(
    '/favorites/:dishId',
    {
      schema: {
        summary: 'Save a copy of a dish as a favorite',
        params,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ userId, params: { dishId } }, reply) => {
      await commitDishEdit(context, userId, dishId, (snapshot) => ({
        kind: 'add_favorite',
        dishId,
        snapshot,
      }));
      return reply.code(204).send();
    }
  );

  app.delete(
    '/favorites/:dishId',
    { schema: { summary: 'Remove a favorite', params, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params: { dishId } }, reply) => {
      await commitDishEdit(context, userId, dishId, () => ({ kind: 'remove_favorite', dishId }));
      return reply.code(204).send();
    }
  );

  done();
};
