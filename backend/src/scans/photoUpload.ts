import { MAX_IMAGE_BYTES, MAX_IMAGE_COUNT, ScanError } from '@dishvane/core';
import { validateImage } from '@dishvane/menu-extraction/image';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/apiError';
import type { ReserveBytes } from './uploadMemoryBudget';

/** Allows for four photos over a slow mobile connection. */
export const UPLOAD_TIMEOUT_MS = 120_000;

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = MAX_IMAGE_COUNT * MAX_IMAGE_BYTES + MAX_FORM_OVERHEAD_BYTES;
const FORM_LIMITS = {
  files: MAX_IMAGE_COUNT,
  fileSize: MAX_IMAGE_BYTES,
  fields: 8,
  fieldSize: 1024,
};
const FORM_MESSAGE = `Send a form with source=photo and 1 to ${MAX_IMAGE_COUNT} files named images.`;

/** Describes the form in the OpenAPI document; `readPhotoUpload` checks it while it streams. */
export const photoFormSchema = z.object({
  source: z.literal('photo'),
  images: z.array(z.file().max(MAX_IMAGE_BYTES)).min(1).max(MAX_IMAGE_COUNT),
});

function createFormError(): ApiError {
  return new ApiError('invalid_request', { message: FORM_MESSAGE });
}

async function readImages(request: FastifyRequest, reserveBytes: ReserveBytes): Promise<Buffer[]> {
  const images: Buffer[] = [];
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === 'field') {
      if (part.fieldname === 'source' && part.value !== 'photo') throw createFormError();
      continue;
    }
    if (part.fieldname !== 'images') throw createFormError();
    const chunks: Buffer[] = [];
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if (part.file.truncated) throw new ApiError('image_too_large');
      reserveBytes(chunk.length);
      chunks.push(chunk);
    }
    images.push(Buffer.concat(chunks));
  }
  if (images.length === 0) throw createFormError();
  return images;
}

function convertFormError(request: FastifyRequest, error: unknown): ApiError {
  const { FilesLimitError, RequestFileTooLargeError } = request.server.multipartErrors;
  if (error instanceof ApiError) return error;
  if (error instanceof FilesLimitError) return new ApiError('too_many_images');
  if (error instanceof RequestFileTooLargeError) return new ApiError('image_too_large');
  return createFormError();
}

async function validateImages(images: Buffer[]): Promise<void> {
  for (const [index, image] of images.entries()) {
    try {
      await validateImage(image);
    } catch (error) {
      if (!(error instanceof ScanError)) throw error;
      const prefix = images.length > 1 ? `Photo ${index + 1}: ` : '';
      throw new ApiError('invalid_image', { message: prefix + error.message });
    }
  }
}

/** Returns the images of a multipart `request`, checked by content rather than by name or type. */
export async function readPhotoUpload(
  request: FastifyRequest,
  reserveBytes: ReserveBytes
): Promise<Buffer[]> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
    throw new ApiError('image_too_large');
  }
  const images = await readImages(request, reserveBytes).catch((error: unknown) => {
    throw convertFormError(request, error);
  });
  await validateImages(images);
  return images;
}
