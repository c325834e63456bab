import { MAX_IMAGE_BYTES } from '@dishvane/core';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { validateImage } from '..';
import { decodeImage } from '../rgbImage';

const ORANGE = [200, 100, 40];

function createImage(width = 60, height = 40, alpha = 1) {
  const [r, g, b] = ORANGE;
  return sharp({ create: { width, height, channels: 4, background: { r, g, b, alpha } } });
}

function createNoise() {
  const pixels = Uint8Array.from({ length: 3 * 200 * 200 }, (_, index) => (index * index) % 251);
  return sharp(pixels, { raw: { width: 200, height: 200, channels: 3 } });
}

function createExpectedError(message) {
  return { name: 'ScanError', code: 'invalid_image', message: expect.stringMatching(message) };
}

describe('validateImage', () => {
  it.each([
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['AVIF', () => createImage().avif().toBuffer()],
    ['GIF', () => createImage().gif().toBuffer()],
    ['TIFF', () => createImage().tiff().toBuffer()],
    ['SVG', () => Buffer.from('<svg width="10" height="10"/>')],
    ['PDF', () => Buffer.from('%PDF-1.7\n')],
    ['empty', () => Buffer.alloc(0)],
    ['not a JPEG, PNG or WebP', () => Buffer.from('Lentil soup 6.50')],
    ['10 MB', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ])('rejects a file with a message that says "%s"', async (cause, createFile) => {
    await expect(validateImage(await createFile())).rejects.toMatchObject(
      createExpectedError(cause)
    );
  });

  it('rejects too many pixels from the header alone', async () => {
    const file = await createImage().jpeg().toBuffer();
    const frameOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(30_000, frameOffset + 5);
    file.writeUInt16BE(30_000, frameOffset + 7);
    await expect(validateImage(file)).rejects.toMatchObject(createExpectedError('50 megapixels'));
  });
});

describe('decodeImage', () => {
  it.each([
    ['JPEG', () => createImage().jpeg(), ORANGE],
    ['progressive JPEG', () => createImage().jpeg({ progressive: true }), ORANGE],
    ['CMYK JPEG', () => createImage().toColourspace('cmyk').jpeg(), ORANGE],
    ['16-bit PNG', () => createImage().toColourspace('rgb16').png(), ORANGE],
    ['palette PNG', () => createImage().png({ palette: true }), ORANGE],
    ['gray PNG', () => createImage().toColourspace('b-w').png(), [128, 128, 128]],
    ['transparent PNG', () => createImage(60, 40, 0).png(), [255, 255, 255]],
    ['WebP', () => createImage().webp(), ORANGE],
  ])('converts a %s to 8-bit sRGB', async (_format, createPipeline, expectedColor) => {
    const { pixels } = await decodeImage(await createPipeline().toBuffer());
    expect(pixels).toHaveLength(3 * 60 * 40);
    expectedColor.forEach((level, channel) =>
      expect(Math.abs(pixels[channel] - level)).toBeLessThan(20)
    );
  });

  it('applies the EXIF orientation and reduces a large photo', async () => {
    const file = await createImage(4800, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await decodeImage(file)).toMatchObject({ width: 50, height: 2400 });
  });

  it.each(['jpeg', 'png', 'webp'])('rejects a truncated %s file', async (format) => {
    const file = await createNoise().toFormat(format).toBuffer();
    await expect(decodeImage(file.subarray(0, file.length * 0.8))).rejects.toMatchObject(
      createExpectedError('damaged')
    );
  });

  it('returns whole pixels or invalid_image for any corrupted byte', async () => {
    const files = await Promise.all(
      ['jpeg', 'png', 'webp'].map((format) => createImage().toFormat(format).toBuffer())
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...files),
        fc.nat(),
        fc.nat(255),
        async (file, offset, value) => {
          const corruptedFile = Buffer.from(file);
          corruptedFile[offset % file.length] = value;
          await decodeImage(corruptedFile).then(
            ({ pixels, width, height }) => expect(pixels.length).toBe(3 * width * height),
            (error) => expect(error.code).toBe('invalid_image')
          );
        }
      ),
      { seed: 1 }
    );
  });
});
