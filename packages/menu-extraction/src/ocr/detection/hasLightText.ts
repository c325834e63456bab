import type { RgbImage } from '../../image/rgbImage';

const BLOCK_SIDE_PX = 32;

/**
 * Estimates whether most text is lighter than its background. Ink is the minority in a block, so it
 * skews the block's levels; blocks vote by their density of edges. Both sides are multiples of 32.
 */
export function hasLightText({ pixels, width, height }: RgbImage): boolean {
  let vote = 0;
  for (let top = 0; top < height; top += BLOCK_SIDE_PX) {
    for (let left = 0; left < width; left += BLOCK_SIDE_PX) {
      vote += calculateBlockVote(pixels, 3 * (top * width + left) + 1, 3 * width);
    }
  }
  return vote > 0;
}

function calculateBlockVote(pixels: Uint8Array, firstIndex: number, rowStride: number): number {
  let count = 0;
  let sum = 0;
  let squareSum = 0;
  let cubeSum = 0;
  let edgeSum = 0;
  for (let row = 0; row < BLOCK_SIDE_PX; row += 2) {
    for (let column = 1; column < BLOCK_SIDE_PX; column++) {
      const index = firstIndex + row * rowStride + 3 * column;
      const level = pixels[index]!;
      count++;
      sum += level;
      squareSum += level * level;
      cubeSum += level * level * level;
      edgeSum += Math.abs(level - pixels[index - 3]!);
    }
  }
  const mean = sum / count;
  return Math.sign(cubeSum - 3 * mean * squareSum + 2 * mean * mean * sum) * edgeSum ** 2;
}
