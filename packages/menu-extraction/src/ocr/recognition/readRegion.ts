import { clampValue } from '@dishvane/core';

import { calculateSum } from '../../collections';
import { getAspectRatio, type TextRegion } from '../geometry/textRegion';
import type { GrayCrop, Recognizer, RecognizerOutput } from '../inference/recognizerPool';
import { cropRegion, type GrayImage } from './cropRegion';
import { decodeGlyphs, FRAME_WIDTH_PX, type Glyph } from './decodeGlyphs';

const CROP_HEIGHT_PX = 32;
const TALL_CROP_HEIGHT_PX = 48;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 500;
/** Crop pixels per unit of aspect ratio. Long lines are mostly narrow lower case and need more. */
const UNIT_WIDTH_PX = { short: 31, long: 36, precise: 48 };
const MIN_LONG_ASPECT_RATIO = 9;

export interface Reading {
  region: TextRegion;
  crop: GrayCrop;
  output: RecognizerOutput;
  glyphs: Glyph[];
}

/** A `precise` reading costs almost four times as much as a `fast` one. */
export type RegionReader = (region: TextRegion, mode: 'fast' | 'precise') => Promise<Reading>;

export function createRegionReader(image: GrayImage, runRecognizer: Recognizer): RegionReader {
  return async (region, mode) => {
    const aspectRatio = getAspectRatio(region);
    const lengthClass = aspectRatio < MIN_LONG_ASPECT_RATIO ? 'short' : 'long';
    const unitWidth = UNIT_WIDTH_PX[mode === 'precise' ? mode : lengthClass];
    const frameCount = Math.ceil((aspectRatio * unitWidth) / FRAME_WIDTH_PX);
    const width = FRAME_WIDTH_PX * clampValue(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT);
    const crop = cropRegion(image, region, width, CROP_HEIGHT_PX);
    const tallCrop =
      mode === 'precise' ? cropRegion(image, region, width, TALL_CROP_HEIGHT_PX) : undefined;
    const output = await runRecognizer({ crop, tallCrop });
    return { region, crop, output, glyphs: decodeGlyphs(output, width / aspectRatio) };
  };
}

/** Converts a column of the crop to an offset from the center of the region, in image pixels. */
export function getColumnOffset({ region, crop }: Reading, column: number): number {
  return (column / crop.width - 0.5) * region.length;
}

export function isAlphanumeric({ text }: Glyph): boolean {
  return /[\p{L}\p{N}\p{Sc}]/u.test(text);
}

/** Returns the mean probability of the letters, digits and currency signs; 0 if there are none. */
export function calculateConfidence(glyphs: readonly Glyph[]): number {
  const scoredGlyphs = glyphs.filter(isAlphanumeric);
  return (
    calculateSum(scoredGlyphs, ({ probability }) => probability) / Math.max(1, scoredGlyphs.length)
  );
}
