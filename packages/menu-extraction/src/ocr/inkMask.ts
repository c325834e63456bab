import type { RgbImage } from '../image/rgbImage';

/** A binarized line crop in row-major order: 1 for ink and 0 for background. */
export interface InkMask {
  isInk: Uint8Array;
  width: number;
  height: number;
}

/** Returns the highest level of the darker class by Otsu's method. */
function calculateOtsuThreshold(levels: Uint8Array): number {
  const histogram = new Uint32Array(256);
  let levelSum = 0;
  for (let index = 0; index < levels.length; index++) {
    histogram[levels[index]!]!++;
    levelSum += levels[index]!;
  }
  let [darkCount, darkSum, maxVariance, threshold] = [0, 0, 0, 0];
  for (let level = 0; level < 255; level++) {
    darkCount += histogram[level]!;
    darkSum += level * histogram[level]!;
    const lightCount = levels.length - darkCount;
    const meanDifference = darkSum / darkCount - (levelSum - darkSum) / lightCount;
    const variance = darkCount * lightCount * meanDifference ** 2;
    if (variance > maxVariance) [maxVariance, threshold] = [variance, level];
  }
  return threshold;
}

/** Binarizes `crop`. The background is the class that is commoner at the border than overall. */
export function createInkMask({ pixels, width, height }: RgbImage): InkMask {
  const levels = new Uint8Array(width * height);
  for (let index = 0; index < levels.length; index++) {
    levels[index] =
      (2 * pixels[3 * index]! + 5 * pixels[3 * index + 1]! + pixels[3 * index + 2]!) >> 3;
  }
  const threshold = calculateOtsuThreshold(levels);
  const isInk = new Uint8Array(levels.length);
  let darkCount = 0;
  for (let index = 0; index < levels.length; index++) {
    darkCount += isInk[index] = Number(levels[index]! <= threshold);
  }
  let darkBorderCount = 0;
  for (let column = 0; column < width; column++) {
    darkBorderCount += isInk[column]! + isInk[isInk.length - 1 - column]!;
  }
  if (darkBorderCount / (2 * width) > darkCount / isInk.length) {
    for (let index = 0; index < isInk.length; index++) isInk[index]! ^= 1;
  }
  return { isInk, width, height };
}
