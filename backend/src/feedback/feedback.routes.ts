import { createFeedbackEdit, feedbackValueSchema } from '@dishvane/core';
import { z } from 'zod';

import { idParamsSchema, NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { commitDishEdit } from '../sync/dishEdit.service';

export const feedbackRoutes: RoutePlugin = (app, context, done) => {
  app.put(
    '/dishes/:id/feedback',
    {
      schema: {
        summary: 'Set the vote on a dish; a null value clears it',
        params: idParamsSchema,
        body: z.object({ value: feedbackValueSchema.nullable() }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ userId, params, body }, reply) => {
      await commitDishEdit(context, userId, params.id, ({ dish }) =>
        createFeedbackEdit(dish, body.value)
      );
      return reply.code(204).send();
    }
  );

  done();
};
