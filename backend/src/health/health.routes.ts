import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';
import { pingDatabase } from './health.repository';

const HEALTH_TIMEOUT_MS = 5000;

export const healthRoutes: RoutePlugin = (app, { database }, done) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      handlerTimeout: HEALTH_TIMEOUT_MS,
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await pingDatabase(database);
      return { status: 'ok' as const };
    }
  );

  done();
};
