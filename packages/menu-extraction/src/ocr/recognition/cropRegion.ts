import { clampValue } from '@dishvane/core';

import type { RgbImage } from '../../image/rgbImage';
import { getRegionPoint, type Point, rotatePoint, type TextRegion } from '../geometry/textRegion';
import type { GrayCrop } from '../inference/recognizerPool';

const MAX_OVERSAMPLING = 4;

/** 8-bit luma in row-major order. */
export interface GrayImage {
  levels: Uint8Array;
  width: number;
  height: number;
}

export function convertToGray({ pixels, width, height }: RgbImage): GrayImage {
  // The padding lets bilinear sampling read one row and column past the last pixel.
  const levels = new Uint8Array(width * (height + 1) + 1);
  for (let index = 0; index < width * height; index++) {
    levels[index] =
      (77 * pixels[3 * index]! + 150 * pixels[3 * index + 1]! + 29 * pixels[3 * index + 2]!) >> 8;
  }
  return { levels, width, height };
}

/** Adds `sampleCount` bilinear samples to each element of `sums`, along a line through `image`. */
function addRowSamples(
  sums: Float32Array,
  { levels, width, height }: GrayImage,
  start: Point,
  step: Point,
  sampleCount: number
): void {
  let x = start.x + step.x / 2 - 0.5;
  let y = start.y + step.y / 2 - 0.5;
  for (let outputIndex = 0; outputIndex < sums.length; outputIndex++) {
    for (let sample = 0; sample < sampleCount; sample++, x += step.x, y += step.y) {
      const column = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
      const row = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
      const fraction = column - (column | 0);
      const index = (row | 0) * width + (column | 0);
      const top = levels[index]! * (1 - fraction) + levels[index + 1]! * fraction;
      const bottom =
        levels[index + width]! * (1 - fraction) + levels[index + width + 1]! * fraction;
      sums[outputIndex]! += top + (bottom - top) * (row - (row | 0));
    }
  }
}

/** Stretches the levels to [-1, 1], and inverts them if the border is darker than the interior. */
function normalizeLevels({ levels, width }: GrayCrop): void {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let borderSum = 0;
  for (let index = 0; index < levels.length; index++) {
    const level = levels[index]!;
    if (level < min) min = level;
    if (level > max) max = level;
    sum += level;
    if (index < width || index >= levels.length - width) borderSum += level;
  }
  const polarity = borderSum / (2 * width) < sum / levels.length ? -1 : 1;
  const gain = (2 * polarity) / Math.max(1, max - min);
  for (let index = 0; index < levels.length; index++) {
    levels[index] = (levels[index]! - (min + max) / 2) * gain;
  }
}

/** Resamples `region` of `image` to `width` × `height`, as dark text that reads left to right. */
export function cropRegion(
  image: GrayImage,
  region: TextRegion,
  width: number,
  height: number
): GrayCrop {
  const oversampling = clampValue(Math.round(region.thickness / height), 1, MAX_OVERSAMPLING);
  const step = rotatePoint({ x: region.length / width / oversampling, y: 0 }, region.angle);
  const levels = new Float32Array(width * height);
  for (let row = 0; row < height * oversampling; row++) {
    const offset = Math.floor(row / oversampling) * width;
    const across = ((row + 0.5) / (height * oversampling) - 0.5) * region.thickness;
    addRowSamples(
      levels.subarray(offset, offset + width),
      image,
      getRegionPoint(region, -region.length / 2, across),
      step,
      oversampling
    );
  }
  const crop = { levels, width, height };
  normalizeLevels(crop);
  return crop;
}

/** Returns the columns of `crop` from `start` up to `end` or its right edge. */
export function sliceCrop(crop: GrayCrop, start: number, end: number): GrayCrop {
  const { height } = crop;
  const width = Math.min(end, crop.width) - start;
  const levels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const offset = row * crop.width + start;
    levels.set(crop.levels.subarray(offset, offset + width), row * width);
  }
  return { levels, width, height };
}
