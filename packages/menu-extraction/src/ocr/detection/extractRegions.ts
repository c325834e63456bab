import { calculateSum } from '../../collections';
import type { Box } from '../../textPage';
import { calculateWeightedQuantile } from '../statistics';
import {
  getAspectRatio,
  type Point,
  QUARTER_TURN,
  rotatePoint,
  type TextRegion,
  turnRegion,
  wrapAngle,
} from '../geometry/textRegion';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.45;
const MIN_PIXEL_COUNT = 3;
/** The detector marks a shrunken core; the margin is this ratio × area / perimeter. */
const UNCLIP_RATIO = 1.6;
/** The principal axis of a shorter component does not show the direction of its text. */
const MIN_DIRECTED_ASPECT_RATIO = 5;
/** The detector marks a lone digit with a few pixels; its region is at least this many lines thick. */
const MIN_GLYPH_SIDE = 1.15;

/** The detector's output: for each pixel, the probability that it is in the core of a line. */
interface ProbabilityMap {
  probabilities: Float32Array;
  width: number;
  height: number;
  /** The part of the image that the map covers. */
  area: Box;
}

/** Returns the 4-connected components of `map`, each as pixel centers in image coordinates. */
function findComponents({ probabilities, width, height, area }: ProbabilityMap): Point[][] {
  const scale = { x: (area.right - area.left) / width, y: (area.bottom - area.top) / height };
  const isVisited = new Uint8Array(probabilities.length);
  const components: Point[][] = [];
  const stack: number[] = [];
  const visitPixel = (index: number): void => {
    if (isVisited[index] !== 0 || probabilities[index]! < MIN_PIXEL_PROBABILITY) return;
    isVisited[index] = 1;
    stack.push(index);
  };
  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    if (probabilities[seedIndex]! < MIN_PIXEL_PROBABILITY || isVisited[seedIndex]) continue;
    visitPixel(seedIndex);
    const points: Point[] = [];
    let probabilitySum = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const column = index % width;
      points.push({
        x: area.left + (column + 0.5) * scale.x,
        y: area.top + ((index - column) / width + 0.5) * scale.y,
      });
      probabilitySum += probabilities[index]!;
      if (column > 0) visitPixel(index - 1);
      if (column < width - 1) visitPixel(index + 1);
      if (index >= width) visitPixel(index - width);
      if (index + width < probabilities.length) visitPixel(index + width);
    }
    const isConfident = probabilitySum / points.length >= MIN_MEAN_PROBABILITY;
    if (isConfident && points.length >= MIN_PIXEL_COUNT) components.push(points);
  }
  return components;
}

function calculatePrincipalAngle(points: readonly Point[]): number {
  const meanX = calculateSum(points, ({ x }) => x) / points.length;
  const meanY = calculateSum(points, ({ y }) => y) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the bounding rectangle of `points` at `angle`, directed along its longer side. */
function fitRectangle(points: readonly Point[], angle: number, pixelSize: number): TextRegion {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let start = Infinity;
  let end = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    start = Math.min(start, x * cosine + y * sine);
    end = Math.max(end, x * cosine + y * sine);
    top = Math.min(top, y * cosine - x * sine);
    bottom = Math.max(bottom, y * cosine - x * sine);
  }
  const region = {
    center: rotatePoint({ x: (start + end) / 2, y: (top + bottom) / 2 }, angle),
    length: end - start + pixelSize,
    thickness: Math.max(pixelSize, bottom - top),
    angle,
  };
  return getAspectRatio(region) >= 1 ? region : turnRegion(region, 1);
}

/** Returns the median of a property over the `regions` that are nearest to `center`. */
function calculateLocalMedian(
  center: Point,
  regions: readonly TextRegion[],
  getValue: (region: TextRegion) => number
): number {
  return calculateWeightedQuantile(
    regions,
    0.5,
    getValue,
    (region) =>
      region.length /
      (region.length + Math.hypot(region.center.x - center.x, region.center.y - center.y)) ** 2
  );
}

/** The padding follows the mean thickness, as curvature inflates the bounding rectangle's. */
function unclipRegion(core: TextRegion, coreArea: number): TextRegion {
  const { length, thickness } = core;
  const meanThickness = Math.min(thickness, coreArea / length);
  const padding = (UNCLIP_RATIO * length * meanThickness) / (length + meanThickness);
  return { ...core, length: length + padding + meanThickness / 2, thickness: thickness + padding };
}

/** Fits a short component at the angle of the nearby `lines`, and enlarges a speck to their size. */
function fitShortRegion(
  points: readonly Point[],
  lines: readonly TextRegion[],
  pixelSize: number
): TextRegion {
  const angle = calculateLocalMedian(points[0]!, lines, (line) =>
    wrapAngle(line.angle, QUARTER_TURN)
  );
  const region = unclipRegion(
    fitRectangle(points, angle, pixelSize),
    points.length * pixelSize ** 2
  );
  const side =
    MIN_GLYPH_SIDE * calculateLocalMedian(region.center, lines, ({ thickness }) => thickness);
  return region.length < side ? { ...region, length: side, thickness: side } : region;
}

/** Converts the detector's output to rectangles, each directed along its longer side. */
export function extractRegions(map: ProbabilityMap): TextRegion[] {
  const pixelSize = (map.area.right - map.area.left) / map.width;
  const components = findComponents(map);
  const longRegions = components.map((points) => {
    const core = fitRectangle(points, calculatePrincipalAngle(points), pixelSize);
    return getAspectRatio(core) >= MIN_DIRECTED_ASPECT_RATIO
      ? unclipRegion(core, points.length * pixelSize ** 2)
      : undefined;
  });
  const lines = longRegions.filter((region) => region !== undefined);
  return components.map(
    (points, index) => longRegions[index] ?? fitShortRegion(points, lines, pixelSize)
  );
}
