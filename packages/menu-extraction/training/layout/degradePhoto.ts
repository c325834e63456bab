import { clampValue } from '@dishvane/core';
import sharp from 'sharp';

import { calculateMedian } from '../../src/collections';
import type { TextPage } from '../../src/textPage';
import { createRandom } from './random';

const FONT_SIZE_RANGE_PX = [13, 19] as const;
const SCALE_RANGE = [0.45, 0.95] as const;
const MAX_SHEAR = 0.06;

/** Returns the photo `file`, whose text is `page`, smaller, sheared, blurred and in low contrast. */
export async function degradePhoto(file: Buffer, page: TextPage): Promise<Buffer> {
  const { getNumber, getInteger } = createRandom(file.length);
  const fontSize = calculateMedian(
    page.lines.filter(({ text }) => text.length > 2).map((line) => line.fontSize)
  );
  const scale = clampValue(getNumber(...FONT_SIZE_RANGE_PX) / fontSize, ...SCALE_RANGE);
  const getShear = () => scale * getNumber(-MAX_SHEAR, MAX_SHEAR);
  const { data, info } = await sharp(file)
    .autoOrient()
    .affine([scale * getNumber(0.88, 1.05), getShear(), getShear(), scale], {
      background: '#776655',
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info })
    .blur(getNumber(0.4, 0.7))
    .linear(getNumber(0.65, 0.95), getNumber(0, 30))
    .jpeg({ quality: getInteger(45, 70) })
    .toBuffer();
}
