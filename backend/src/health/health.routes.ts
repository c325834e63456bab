import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';
import { countWorkers } from '../scans/workerCapacity.repository';

const HEALTH_TIMEOUT_MS = 5000;

export const healthRoutes: RoutePlugin = (app, { database }, done) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      handlerTimeout: HEALTH_TIMEOUT_MS,
      schema: {
        summary: 'Check that the server can reach its database, and count the running workers',
        response: { 200: z.object({ status: z.literal('ok'), workerCount: z.int() }) },
      },
    },
    async () => ({ status: 'ok' as const, workerCount: await countWorkers(database) })
  );

  done();
};
