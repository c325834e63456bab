import { clampValue } from '@dishvane/core';

import { calculateSum } from '../../collections';
import { getAspectRatio, type TextRegion } from '../geometry/textRegion';
import type { GrayCrop, Recognizer } from '../inference/recognizerPool';
import { cropRegion, type GrayImage } from './cropRegion';
import { decodeGlyphs, FRAME_WIDTH_PX, type Glyph } from './decodeGlyphs';
import { type CascadeResult, createSingleResult, runCascade } from './runCascade';

const CROP_HEIGHT_PX = 32;
const TALL_CROP_HEIGHT_PX = 48;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 500;
/** Crop pixels per unit of aspect ratio. Digits, and the lower case of long lines, need more. */
const UNIT_WIDTH_PX = { price: 38, name: 31, long: 36, precise: 48 };
export const MAX_PRICE_ASPECT_RATIO = 4;
const MIN_LONG_ASPECT_RATIO = 9;
/** A glyph of this probability makes a reading neither better nor worse. */
const NEUTRAL_PROBABILITY = 0.5;

export interface Reading extends CascadeResult {
  region: TextRegion;
  crop: GrayCrop;
  glyphs: Glyph[];
}

/**
 * `latin` runs only the Latin model, `fast` starts with it, and `multilingual` omits it. `precise` is `multilingual` at a
 * higher resolution, for almost four times its cost.
 */
export type ReadingMode = 'latin' | 'fast' | 'multilingual' | 'precise';

export type RegionReader = (region: TextRegion, mode: ReadingMode) => Promise<Reading>;

function getUnitWidthPx(aspectRatio: number, mode: ReadingMode): number {
  if (mode === 'precise') return UNIT_WIDTH_PX.precise;
  if (aspectRatio <= MAX_PRICE_ASPECT_RATIO) return UNIT_WIDTH_PX.price;
  return aspectRatio < MIN_LONG_ASPECT_RATIO ? UNIT_WIDTH_PX.name : UNIT_WIDTH_PX.long;
}

export function createRegionReader(image: GrayImage, runRecognizer: Recognizer): RegionReader {
  return async (region, mode) => {
    const aspectRatio = getAspectRatio(region);
    const unitWidth = getUnitWidthPx(aspectRatio, mode);
    const frameCount = Math.ceil((aspectRatio * unitWidth) / FRAME_WIDTH_PX);
    const width = FRAME_WIDTH_PX * clampValue(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT);
    const crop = cropRegion(image, region, width, CROP_HEIGHT_PX);
    const tallCrop =
      mode === 'precise' ? cropRegion(image, region, width, TALL_CROP_HEIGHT_PX) : undefined;
    const result =
      mode === 'fast'
        ? await runCascade(crop, runRecognizer)
        : createSingleResult(
            await runRecognizer({ model: mode === 'latin' ? mode : 'multilingual', crop, tallCrop })
          );
    return { ...result, region, crop, glyphs: decodeGlyphs(result.output, width / aspectRatio) };
  };
}

/** Converts a column of the crop to an offset from the center of the region, in image pixels. */
export function getColumnOffset({ region, crop }: Reading, column: number): number {
  return (column / crop.width - 0.5) * region.length;
}

export function isAlphanumeric({ text }: Glyph): boolean {
  return /[\p{L}\p{N}\p{Sc}]/u.test(text);
}

/** Rises with each probable glyph and falls with each doubtful one. */
export function scoreReading({ glyphs }: Reading): number {
  return calculateSum(
    glyphs.filter(isAlphanumeric),
    ({ probability }) => probability - NEUTRAL_PROBABILITY
  );
}

/** Returns the mean probability of the letters, digits and currency signs; 0 if there are none. */
export function calculateConfidence(glyphs: readonly Glyph[]): number {
  const scoredGlyphs = glyphs.filter(isAlphanumeric);
  return (
    calculateSum(scoredGlyphs, ({ probability }) => probability) / Math.max(1, scoredGlyphs.length)
  );
}
