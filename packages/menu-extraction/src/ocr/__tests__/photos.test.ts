import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { recognizePage } from '..';
import { createRun, groupRows, renderRuns } from './renderLines';

const EXPECTED_ROWS = [
  ['Lentil soup with bread', '6.50'],
  ['Chicken satay and peanut sauce', '8.90'],
  ['Prawn tempura', '11.00'],
  ['Mushroom risotto', '14.50'],
  ['Roast lamb with mint', '21.00'],
  ['Walnut and pear salad', '9.25'],
  ['Lemon tart', '7'],
  ['Sesame ice cream', '5.75'],
];

let photo;

/** Returns `photo` with each level replaced by `getLevel(readLevel, x, y)`; x and y span ±0.5. */
async function mapPixels(getLevel) {
  const { data, info } = await sharp(photo)
    .resize(1600)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = data.map((_, index) => {
    const readLevel = (x, y) =>
      Math.max(Math.abs(x), Math.abs(y)) < 0.5
        ? data[
            3 * (Math.floor((y + 0.5) * height) * width + Math.floor((x + 0.5) * width)) +
              (index % 3)
          ]
        : 90;
    const pixelIndex = Math.floor(index / 3);
    return getLevel(
      readLevel,
      ((pixelIndex % width) + 0.5) / width - 0.5,
      (Math.floor(pixelIndex / width) + 0.5) / height - 0.5
    );
  });
  return sharp(pixels, { raw: info }).resize(900).jpeg();
}

function applyPerspective(tiltX, tiltY) {
  return mapPixels((readLevel, x, y) => {
    const scale = 1.15 / (1 + tiltX * x + tiltY * y);
    return readLevel(x * scale, y * scale);
  });
}

function addGlare() {
  return mapPixels(
    (readLevel, x, y) =>
      255 - (255 - 0.7 * readLevel(x, y)) * (1 - 0.8 * Math.exp(-20 * ((x + 0.2) ** 2 + y ** 2)))
  );
}

beforeAll(async () => {
  photo = await renderRuns(
    EXPECTED_ROWS.flatMap(([name, price], row) => [
      createRun(name, row),
      createRun(price, row, 670),
    ])
  );
});

describe('recognizePage', () => {
  it.each([
    ['upright', () => sharp(photo)],
    ['turned 90° without EXIF', () => sharp(photo).rotate(90)],
    ['turned 180° without EXIF', () => sharp(photo).rotate(180)],
    ['turned 270° without EXIF', () => sharp(photo).rotate(270)],
    [
      'turned with a correct EXIF tag',
      () => sharp(photo).rotate(270).withMetadata({ orientation: 6 }),
    ],
    ['upright with a stale EXIF tag', () => sharp(photo).withMetadata({ orientation: 6 })],
    [
      'mirrored with a correct EXIF tag',
      () => sharp(photo).flop().withMetadata({ orientation: 2 }),
    ],
    ['skewed by 8°', () => sharp(photo).rotate(8)],
    ['skewed by 45°', () => sharp(photo).rotate(45)],
    ['skewed by 245°', () => sharp(photo).rotate(245)],
    ['taken from the side', () => applyPerspective(0.35, 0)],
    ['taken from a corner', () => applyPerspective(-0.25, 0.25)],
    ['dim', () => sharp(photo).linear(0.2, 10)],
    ['partly under glare', addGlare],
    ['light on dark', () => sharp(photo).negate()],
    ['a CMYK JPEG', () => sharp(photo).toColourspace('cmyk')],
    ['a PNG', () => sharp(photo).png()],
    ['a WebP', () => sharp(photo).webp()],
    ['of 11 megapixels', () => sharp(photo).resize(4000)],
  ])('reads the same rows when the photo is %s', async (_variant, createPipeline) => {
    const file = await (await createPipeline()).toBuffer();
    expect(groupRows(await recognizePage(file))).toEqual(EXPECTED_ROWS);
  });

  it.each([
    [1, 1],
    [2400, 1],
    [3, 2000],
    [640, 480],
  ])('finds no lines in a blank image of %i × %i pixels', async (width, height) => {
    const file = await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    expect(await recognizePage(file)).toEqual({ width, height, lines: [] });
  });

  it('refuses a photo with far more text than a menu page', async () => {
    const text =
      'Lentil soup with bread and butter, roast lamb with mint sauce and potatoes, lemon tart';
    const strip = sharp(await renderRuns([createRun(text, 0, 10, { fontSize: 18 })])).extract({
      left: 0,
      top: 60,
      width: 800,
      height: 26,
    });
    const file = await strip.extend({ right: 1600, bottom: 2374, extendWith: 'repeat' }).toBuffer();
    await expect(recognizePage(file)).rejects.toMatchObject({
      code: 'invalid_image',
      message: expect.stringContaining('too much text'),
    });
  });

  it('keeps the lines of concurrent pages apart', async () => {
    const otherPhoto = await renderRuns([createRun('Grilled octopus', 0)]);
    const pages = await Promise.all([photo, otherPhoto].map(recognizePage));
    expect(pages.map(groupRows)).toEqual([EXPECTED_ROWS, [['Grilled octopus']]]);
  });
});
