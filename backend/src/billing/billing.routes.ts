import { purchaseReceiptSchema, storePlatformSchema, userSchema } from '@dishvane/core';
import { z } from 'zod';

import { NO_CONTENT_RESPONSE, type RoutePlugin } from '../http/routePlugin';
import { applyStoreNotification, verifyPurchase } from './billing.service';

export const billingRoutes: RoutePlugin = (app, context, done) => {
  app.post(
    '/billing/verify',
    {
      config: { rateLimits: { user: 'receiptsPerUser' } },
      schema: {
        summary: "Verify a store's receipt and grant premium",
        body: purchaseReceiptSchema,
        response: { 200: userSchema },
      },
    },
    ({ userId, body }) => verifyPurchase(context, userId, body)
  );

  app.post(
    '/billing/notifications/:platform',
    {
      config: { isPublic: true, rateLimits: { client: 'storeNotificationsPerClient' } },
      schema: {
        summary: "Receive a store's notification of a renewal, expiry or refund",
        params: z.object({ platform: storePlatformSchema }),
        body: z.looseObject({}),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, body }, reply) => {
      await applyStoreNotification(context, params.platform, body);
      return reply.code(204).send();
    }
  );

  done();
};
