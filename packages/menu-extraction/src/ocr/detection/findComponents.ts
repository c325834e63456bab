import type { Box } from '../../textPage';
import type { Point } from '../geometry/textRegion';
import type { Span } from '../style/inkMask';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.45;
const MIN_PIXEL_COUNT = 3;

/** The detector's output: for each pixel, the probability that it is in the core of a line. */
export interface ProbabilityMap {
  probabilities: Float32Array;
  width: number;
  height: number;
  /** The part of the image that the map covers. */
  area: Box;
}

/** A 4-connected set of probable pixels, in image coordinates. */
export interface Component {
  /** The centers of the first and last pixel of each horizontal run. */
  outline: Point[];
  pixelCount: number;
  principalAngle: number;
}

/** Returns the horizontal runs that are connected to `seedIndex`, and sets their pixels to 0. */
function removeRuns(
  { probabilities, width }: ProbabilityMap,
  seedIndex: number
): { runs: Span[]; probabilitySum: number } {
  const runs: Span[] = [];
  const seeds = [seedIndex];
  let probabilitySum = 0;
  for (let start = seeds.pop(); start !== undefined; start = seeds.pop()) {
    if (probabilities[start] === 0) continue;
    const rowStart = start - (start % width);
    while (start > rowStart && probabilities[start - 1]! >= MIN_PIXEL_PROBABILITY) start--;
    let end = start;
    for (; end < rowStart + width && probabilities[end]! >= MIN_PIXEL_PROBABILITY; end++) {
      probabilitySum += probabilities[end]!;
      probabilities[end] = 0;
    }
    runs.push({ start, end });
    for (const offset of [-width, width]) {
      const limit = Math.min(probabilities.length, end + offset);
      let wasInside = false;
      for (let index = Math.max(0, start + offset); index < limit; index++) {
        const isInside = probabilities[index]! >= MIN_PIXEL_PROBABILITY;
        if (isInside && !wasInside) seeds.push(index);
        wasInside = isInside;
      }
    }
  }
  return { runs, probabilitySum };
}

function createComponent({ width, height, area }: ProbabilityMap, runs: Span[]): Component {
  const scale = { x: (area.right - area.left) / width, y: (area.bottom - area.top) / height };
  const outline: Point[] = [];
  const sums = { x: 0, y: 0, product: 0, squareDifference: 0 };
  let pixelCount = 0;
  for (const { start, end } of runs) {
    const length = end - start;
    const x = area.left + ((start % width) + length / 2) * scale.x;
    const y = area.top + (Math.floor(start / width) + 0.5) * scale.y;
    const radius = ((length - 1) / 2) * scale.x;
    outline.push({ x: x - radius, y }, { x: x + radius, y });
    pixelCount += length;
    sums.x += length * x;
    sums.y += length * y;
    sums.product += length * x * y;
    sums.squareDifference += length * (x * x - y * y + (radius * (radius + scale.x)) / 3);
  }
  const covariance = sums.product - (sums.x * sums.y) / pixelCount;
  const varianceDifference = sums.squareDifference - (sums.x ** 2 - sums.y ** 2) / pixelCount;
  return {
    outline,
    pixelCount,
    principalAngle: Math.atan2(2 * covariance, varianceDifference) / 2,
  };
}

/** Returns the components that probably are text. Overwrites the probabilities of `map`. */
export function findComponents(map: ProbabilityMap): Component[] {
  const { probabilities } = map;
  const components: Component[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (probabilities[index]! < MIN_PIXEL_PROBABILITY) continue;
    const { runs, probabilitySum } = removeRuns(map, index);
    const component = createComponent(map, runs);
    const { pixelCount } = component;
    if (pixelCount >= MIN_PIXEL_COUNT && probabilitySum / pixelCount >= MIN_MEAN_PROBABILITY)
      components.push(component);
  }
  return components;
}
