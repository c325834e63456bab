import { cancelledUploadSchema, createdScanSchema, linkScanRequestSchema } from '@dishvane/core';
import multipart from '@fastify/multipart';
import { z } from 'zod';

import { withUserLock } from '../account/account.service';
import type { AnalysisInput } from '../analysis/analyzer';
import { ApiError } from '../http/apiError';
import type { RoutePlugin } from '../http/routePlugin';
import { photoFormSchema, readPhotoUpload, UPLOAD_TIMEOUT_MS } from './photoUpload';
import { cancelScan, createScan, precheckScan, reserveIdempotencyKey } from './scan.service';
import { UploadMemoryBudget } from './uploadMemoryBudget';

const LINK_BODY_MESSAGE = 'Send photos as multipart/form-data, or {"source": "link", "url": "…"}.';

const headersSchema = z.looseObject({ 'idempotency-key': z.string().min(1).max(255) });

function parseLinkInput(body: unknown): AnalysisInput {
  const result = linkScanRequestSchema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = issue?.path[0] === 'url' ? issue.message : LINK_BODY_MESSAGE;
  throw new ApiError('invalid_request', { message });
}

export const scanUploadRoutes: RoutePlugin = (app, context, done) => {
  const { config, database, clock, startedAt } = context;
  const memoryBudget = new UploadMemoryBudget(config.UPLOAD_MEMORY_MB * 2 ** 20);
  app.register(multipart);

  app.post(
    '/scans',
    {
      handlerTimeout: UPLOAD_TIMEOUT_MS,
      config: {
        rateLimits: { user: 'scansPerUser', client: 'scansPerClient' },
        bodySchemas: {
          'multipart/form-data': photoFormSchema,
          'application/json': linkScanRequestSchema,
        },
      },
      schema: {
        summary: 'Start the analysis of menu photos or a link',
        headers: headersSchema.partial(),
        response: { 202: createdScanSchema },
      },
    },
    async (request, reply) => {
      const { userId, headers } = request;
      const scanRequest = { userId, startedAt, idempotencyKey: headers['idempotency-key'] };
      if (request.isMultipart()) {
        await precheckScan(database, { ...scanRequest, source: 'photo', now: clock.now() });
      }

      const id = await memoryBudget.withReservation(async (reserveBytes) => {
        const input: AnalysisInput = request.isMultipart()
          ? { source: 'photo', images: await readPhotoUpload(request, reserveBytes) }
          : parseLinkInput(request.body);
        const admissionRequest = { ...scanRequest, source: input.source, now: clock.now() };
        return withUserLock(database, userId, (transaction) =>
          createScan(transaction, admissionRequest, input)
        );
      });
      return reply.code(202).send({ id });
    }
  );

  app.post(
    '/scans/cancel',
    {
      config: { rateLimits: { user: 'cancellationsPerUser' } },
      schema: {
        summary: 'Cancel the scan with an Idempotency-Key, even before its upload has ended',
        headers: headersSchema,
        response: { 200: cancelledUploadSchema },
      },
    },
    async ({ userId, headers }) => {
      const key = headers['idempotency-key'];
      const scanId = await withUserLock(database, userId, (transaction) =>
        reserveIdempotencyKey(transaction, userId, key, clock.now())
      );
      return { scanId: (await cancelScan(database, userId, scanId)) ? null : scanId };
    }
  );

  done();
};
