import type { RgbImage } from '../../image/rgbImage';
import { getRegionPoint, rotatePoint, type TextRegion } from '../geometry/textRegion';
import type { GrayCrop } from '../inference/recognizerPool';
import { clampValue } from '../statistics';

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

function sampleBilinear({ levels, width, height }: GrayImage, x: number, y: number): number {
  const column = clampValue(x - 0.5, 0, width - 1);
  const row = clampValue(y - 0.5, 0, height - 1);
  const fraction = column - (column | 0);
  const index = (row | 0) * width + (column | 0);
  const top = levels[index]! * (1 - fraction) + levels[index + 1]! * fraction;
  const bottom = levels[index + width]! * (1 - fraction) + levels[index + width + 1]! * fraction;
  return top + (bottom - top) * (row - (row | 0));
}

/** Stretches the levels to [-1, 1], and inverts them if the border is darker than the interior. */
function normalizeLevels({ levels, width }: GrayCrop): void {
  let [min, max, sum, borderSum] = [Infinity, -Infinity, 0, 0];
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
  const origin = getRegionPoint(region, -region.length / 2, -region.thickness / 2);
  const columnStep = rotatePoint({ x: region.length / width / oversampling, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.thickness / height / oversampling }, region.angle);
  const levels = new Float32Array(width * height);
  for (let row = 0; row < height * oversampling; row++) {
    const rowOffset = Math.floor(row / oversampling) * width;
    let x = origin.x + (row + 0.5) * rowStep.x + columnStep.x / 2;
    let y = origin.y + (row + 0.5) * rowStep.y + columnStep.y / 2;
    for (let index = rowOffset; index < rowOffset + width; index++) {
      for (let sample = 0; sample < oversampling; sample++) {
        levels[index]! += sampleBilinear(image, x, y);
        x += columnStep.x;
        y += columnStep.y;
      }
    }
  }
  const crop = { levels, width, height };
  normalizeLevels(crop);
  return crop;
}
