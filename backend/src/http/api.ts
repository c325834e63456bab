import { randomUUID } from 'node:crypto';

import compress, { type FastifyCompressOptions } from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { registerAuthentication } from '../auth/authentication';
import { registerRateLimits } from '../rateLimits/routeRateLimits';
import { UPLOAD_TIMEOUT_MS } from '../scans/photoUpload';
import { ApiError } from './apiError';
import { registerBodyParsers } from './bodyParsers';
import { registerConnectionDraining } from './connectionDraining';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';
import type { RouteContext } from './routePlugin';
import { ROUTE_PLUGINS } from './routes';

const HANDLER_TIMEOUT_MS = 25_000;
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  globalDecompression: false,
  // On a large scan, the default level takes longer than its smaller output saves in transfer.
  zlibOptions: { level: 2 },
};

export type ApiExtension = (app: FastifyInstance) => unknown;

/** The type provider's serializer calls `z.encode`, which is several times slower than `parse`. */
function createSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  return (body) => JSON.stringify(schema.parse(body));
}

function registerResponseHooks(app: FastifyInstance): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  // Replaces Fastify's request log, which has the URL and the client's address.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const durationMs = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'request completed');
    done();
  });
}

export async function createApi(
  context: RouteContext,
  logger: FastifyBaseLogger,
  extendApi?: ApiExtension
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    handlerTimeout: HANDLER_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  registerConnectionDraining(app);
  registerBodyParsers(app);
  registerResponseHooks(app);
  await app.register(compress, COMPRESSION_OPTIONS);
  await extendApi?.(app);
  registerAuthentication(app, context);
  registerRateLimits(app, context.rateLimiter);
  await registerOpenApi(app);
  for (const routePlugin of ROUTE_PLUGINS) await app.register(routePlugin, context);
  return app;
}
