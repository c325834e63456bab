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
import { type Component, findComponents, type ProbabilityMap } from './findComponents';

/** The detector marks a shrunken core; the margin is this ratio × area / perimeter. */
const UNCLIP_RATIO = 1.6;
/** The principal axis of a shorter component does not show the direction of its text. */
const MIN_DIRECTED_ASPECT_RATIO = 5;
/** The detector marks a lone digit with a few pixels; its region is at least this many lines thick. */
const MIN_GLYPH_SIDE = 1.15;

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
  { outline, pixelCount }: Component,
  lines: readonly TextRegion[],
  pixelSize: number
): TextRegion {
  const angle = calculateLocalMedian(outline[0]!, lines, (line) =>
    wrapAngle(line.angle, QUARTER_TURN)
  );
  const region = unclipRegion(fitRectangle(outline, angle, pixelSize), pixelCount * pixelSize ** 2);
  const side =
    MIN_GLYPH_SIDE * calculateLocalMedian(region.center, lines, ({ thickness }) => thickness);
  return region.length < side ? { ...region, length: side, thickness: side } : region;
}

/** Converts the detector's output to rectangles, each directed along its longer side. */
export function extractRegions(map: ProbabilityMap): TextRegion[] {
  const pixelSize = (map.area.right - map.area.left) / map.width;
  const components = findComponents(map);
  const longRegions = components.map(({ outline, pixelCount, principalAngle }) => {
    const core = fitRectangle(outline, principalAngle, pixelSize);
    return getAspectRatio(core) >= MIN_DIRECTED_ASPECT_RATIO
      ? unclipRegion(core, pixelCount * pixelSize ** 2)
      : undefined;
  });
  const lines = longRegions.filter((region) => region !== undefined);
  return components.map(
    (component, index) => longRegions[index] ?? fitShortRegion(component, lines, pixelSize)
  );
}
