import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, ScanError } from '@dishvane/core';
import sharp from 'sharp';

// libvips also parses SVG, TIFF, GIF and HEIF; uploads must not reach those loaders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each image is decoded once, so the operation cache would only retain diners' photos in memory.
sharp.cache(false);

const SIGNATURE_BYTE_COUNT = 256;

/** Signatures of the unsupported formats that error messages name. */
const UNSUPPORTED_SIGNATURES: Record<string, RegExp> = {
  AVIF: /^.{4}ftypavi[fs]/s,
  HEIC: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  GIF: /^GIF8[79]a/,
  TIFF: /^(II\*\0|MM\0\*)/,
  BMP: /^BM.{4}\0{4}/s,
  SVG: /<svg[\s>]/,
  PDF: /^%PDF-/,
};

export function createDamagedImageError(cause: unknown): ScanError {
  const message = 'This photo is damaged or incomplete. Take it again.';
  return new ScanError('invalid_image', message, { cause });
}

function createFormatError(image: Buffer, cause: unknown): ScanError {
  const header = image.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  const [format] =
    Object.entries(UNSUPPORTED_SIGNATURES).find(([, signature]) => signature.test(header)) ?? [];
  const message = format
    ? `We can't read ${format} files as photos. Use JPEG, PNG or WebP.`
    : 'This file is damaged or is not a JPEG, PNG or WebP photo.';
  return new ScanError('invalid_image', message, { cause });
}

/**
 * Checks the byte count, format and pixel count of `image` from its header, without decoding it.
 *
 * @throws ScanError with the code `invalid_image`.
 */
export async function validateImage(image: Buffer): Promise<void> {
  if (image.length === 0) throw new ScanError('invalid_image', 'This file is empty.');
  if (image.length > MAX_IMAGE_BYTES) {
    const message = `This photo is larger than ${MAX_IMAGE_BYTES / 2 ** 20} MB.`;
    throw new ScanError('invalid_image', message);
  }
  const { width, height } = await sharp(image, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch((cause: unknown) => {
      throw createFormatError(image, cause);
    });
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `This photo is larger than ${MAX_IMAGE_PIXELS / 1e6} megapixels.`;
    throw new ScanError('invalid_image', message);
  }
}
