import { MAX_IMAGE_PIXELS } from '@dishvane/core';
import sharp, { type Sharp } from 'sharp';

import type { Box } from '../textPage';
import { createDamagedImageError, validateImage } from './validateImage';

/** Larger images are reduced while decoding. The app uploads at most 1,600 pixels. */
const MAX_SIDE_PX = 2400;

/** Interleaved 8-bit sRGB pixels in row-major order. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function createPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Decodes a JPEG, PNG or WebP file, applies its EXIF orientation and composites it on white.
 *
 * @throws ScanError with the code `invalid_image`.
 */
export async function decodeImage(image: Buffer): Promise<RgbImage> {
  await validateImage(image);
  const pipeline = sharp(image, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return readPixels(pipeline).catch((cause: unknown) => {
    throw createDamagedImageError(cause);
  });
}

/** Resizes a box of `image` with integer bounds to exactly `width` × `height`. */
export function resizeImageArea(
  image: RgbImage,
  { left, top, right, bottom }: Box,
  width: number,
  height: number
): Promise<RgbImage> {
  return readPixels(
    createPipeline(image)
      .extract({ left, top, width: right - left, height: bottom - top })
      .resize(width, height, { fit: 'fill' })
  );
}

export function rotateImage(image: RgbImage, clockwiseDegrees: number): Promise<RgbImage> {
  return readPixels(createPipeline(image).rotate(clockwiseDegrees));
}
