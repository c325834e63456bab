import type { RgbImage } from '../image/rgbImage';
import type { TextLine } from '../textPage';
import { createInkMask, type InkMask } from './inkMask';
import type { TextRegion } from './textRegion';

const SLANT_CANDIDATES = [0, -0.1, 0.1, 0.2, 0.3, 0.4];
const EM_PER_REGION_THICKNESS = 0.85;

type Color = TextLine['inkColor'];
type TextStyle = Pick<
  TextLine,
  'fontSize' | 'strokeRatio' | 'inkColor' | 'backgroundColor' | 'slant'
>;

function calculateMeanColor({ pixels }: RgbImage, { isInk }: InkMask, maskValue: number): Color {
  let [red, green, blue, pixelCount] = [0, 0, 0, 0];
  for (let index = 0; index < isInk.length; index++) {
    if (isInk[index] !== maskValue) continue;
    red += pixels[3 * index]!;
    green += pixels[3 * index + 1]!;
    blue += pixels[3 * index + 2]!;
    pixelCount++;
  }
  const getMean = (sum: number): number => Math.round(sum / Math.max(1, pixelCount));
  return [getMean(red), getMean(green), getMean(blue)];
}

/** Returns twice the ink area divided by its perimeter, in mask pixels. */
function measureStrokeWidth({ isInk, width }: InkMask): number {
  let area = 0;
  let perimeter = 0;
  for (let index = width; index < isInk.length; index++) {
    area += isInk[index]!;
    perimeter += (isInk[index]! ^ isInk[index - 1]!) + (isInk[index]! ^ isInk[index - width]!);
  }
  return (2 * area) / Math.max(1, perimeter);
}

/** Returns the shear that concentrates the ink in the fewest columns. */
function measureSlant({ isInk, width, height }: InkMask): number {
  const energies = SLANT_CANDIDATES.map((slant) => {
    const columnCounts = new Uint16Array(width + 2 * height);
    for (let row = 0; row < height; row++) {
      const offset = height + Math.round(slant * row);
      for (let column = 0; column < width; column++) {
        columnCounts[column + offset]! += isInk[row * width + column]!;
      }
    }
    return columnCounts.reduce((sum, count) => sum + count * count, 0);
  });
  return SLANT_CANDIDATES[energies.indexOf(Math.max(...energies))]!;
}

export function measureStyle(crop: RgbImage, region: TextRegion): TextStyle {
  const mask = createInkMask(crop);
  return {
    fontSize: EM_PER_REGION_THICKNESS * region.thickness,
    strokeRatio: measureStrokeWidth(mask) / (EM_PER_REGION_THICKNESS * crop.height),
    inkColor: calculateMeanColor(crop, mask, 1),
    backgroundColor: calculateMeanColor(crop, mask, 0),
    slant: measureSlant(mask),
  };
}
