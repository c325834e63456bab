import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';

import type { ApiErrorBody } from '@dishvane/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/database';
import { ApiError } from './apiError';

const BODY_DISCARD_TIMEOUT_MS = 1000;
const MAX_VALIDATION_MESSAGE_LENGTH = 300;

function convertToApiError(error: FastifyError): ApiError {
  const { validation, statusCode = 500 } = error;
  if (validation?.[0]) {
    const { instancePath, message } = validation[0];
    const fieldName = instancePath.slice(1) || error.validationContext;
    // A malformed id names no resource.
    if (error.validationContext === 'params') return new ApiError('not_found');
    return new ApiError('invalid_request', {
      message: `${fieldName}: ${message}`.slice(0, MAX_VALIDATION_MESSAGE_LENGTH),
    });
  }
  if (statusCode === 413) return new ApiError('payload_too_large');
  if (statusCode === 414) return new ApiError('not_found');
  if (statusCode === 415) return new ApiError('unsupported_media_type');
  if (statusCode < 500) return new ApiError('invalid_request', { message: error.message });
  const isTransient = statusCode === 503 || isDatabaseUnavailableError(error);
  return new ApiError(isTransient ? 'service_unavailable' : 'internal_error', { cause: error });
}

/** A client that is still sending when the socket closes sees a reset instead of the response. */
async function discardBody(request: IncomingMessage): Promise<void> {
  if (request.complete) return;
  request.unpipe().resume();
  const signal = AbortSignal.timeout(BODY_DISCARD_TIMEOUT_MS);
  await finished(request, { signal }).catch(() => undefined);
}

/** Answers every failure as `{code, message}`, without details of unexpected errors. */
export async function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): Promise<void> {
  const apiError = error instanceof ApiError ? error : convertToApiError(error);
  const { code, message, statusCode, retryAfterMs, cause } = apiError;
  if (statusCode >= 500) request.log.error({ code, err: cause }, 'request failed');

  await discardBody(request.raw);
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / 1000)));
  }
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  await reply.code(statusCode).send({ code, message } satisfies ApiErrorBody);
}
