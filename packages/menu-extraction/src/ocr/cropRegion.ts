import type { RgbImage } from '../image/rgbImage';
import { clampValue } from './statistics';
import { getRegionPoint, rotatePoint, type TextRegion } from './textRegion';

/** Resamples `region` of `image` bilinearly to `width` × `height`, reading left to right. */
export function cropRegion(
  image: RgbImage,
  region: TextRegion,
  width: number,
  height: number
): RgbImage {
  const source = image.pixels;
  const rowStride = 3 * image.width;
  const origin = getRegionPoint(region, -region.length / 2, -region.thickness / 2);
  const columnStep = rotatePoint({ x: region.length / width, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.thickness / height }, region.angle);
  const pixels = new Uint8Array(3 * width * height);
  let outputIndex = 0;
  for (let row = 0.5; row < height; row++) {
    for (let column = 0.5; column < width; column++) {
      const x = clampValue(
        origin.x + column * columnStep.x + row * rowStep.x - 0.5,
        0,
        image.width - 1.001
      );
      const y = clampValue(
        origin.y + column * columnStep.y + row * rowStep.y - 0.5,
        0,
        image.height - 1.001
      );
      const fractionX = x - (x | 0);
      const fractionY = y - (y | 0);
      const firstIndex = (y | 0) * rowStride + 3 * (x | 0);
      for (let index = firstIndex; index < firstIndex + 3; index++) {
        const top = source[index]! * (1 - fractionX) + source[index + 3]! * fractionX;
        const bottom =
          source[index + rowStride]! * (1 - fractionX) + source[index + rowStride + 3]! * fractionX;
        pixels[outputIndex++] = top + (bottom - top) * fractionY + 0.5;
      }
    }
  }
  return { pixels, width, height };
}
