import { calculateWeightedQuantile } from '../statistics';
import { getMidpoint, type Midline, type PointTransform } from './levelRows';
import type { Point } from './textRegion';

const MAX_SHEAR = 0.2;
const MAX_KEYSTONE = 0.5;
const GRID_STEP_COUNT = 20;
const MIN_LINE_COUNT = 6;
/** The width of a histogram bin as a share of the median line thickness. */
const BIN_SHARE = 0.5;
/** The share by which the largest correction must improve the alignment to be chosen. */
const CORRECTION_PENALTY = 0.2;

/** Returns the number of pairs of `points` with about the same x after the correction. */
function countAlignedPairs(
  points: readonly Point[],
  shear: number,
  keystone: number,
  bins: Float32Array
): number {
  let pairCount = 0;
  bins.fill(0);
  for (const { x, y } of points) {
    const position = (((x - shear * y) / (1 + keystone * y) + 1) / 2) * bins.length;
    const index = Math.floor(position);
    if (index < 0 || index + 1 >= bins.length) continue;
    const fraction = position - index;
    pairCount += bins[index]! * (1 - fraction) + bins[index + 1]! * fraction;
    bins[index]! += 1 - fraction;
    bins[index + 1]! += fraction;
  }
  return pairCount;
}

/** Returns the shear and keystone correction that best aligns the edges and centers of level lines. */
export function fitColumnTransform(midlines: readonly Midline[]): PointTransform {
  if (midlines.length < MIN_LINE_COUNT) return (point) => point;
  const medianThickness = calculateWeightedQuantile(
    midlines,
    0.5,
    ({ thickness }) => thickness,
    () => 1
  );
  const bins = new Float32Array(Math.ceil(2 / (BIN_SHARE * medianThickness)));
  const anchors = [
    midlines.map(({ start }) => start),
    midlines.map(getMidpoint),
    midlines.map(({ end }) => end),
  ];
  let best = { shear: 0, keystone: 0, score: 0 };
  for (let shearStep = -GRID_STEP_COUNT; shearStep <= GRID_STEP_COUNT; shearStep++) {
    for (let keystoneStep = -GRID_STEP_COUNT; keystoneStep <= GRID_STEP_COUNT; keystoneStep++) {
      const shear = (MAX_SHEAR * shearStep) / GRID_STEP_COUNT;
      const keystone = (MAX_KEYSTONE * keystoneStep) / GRID_STEP_COUNT;
      let score = midlines.length;
      for (const points of anchors) score += countAlignedPairs(points, shear, keystone, bins);
      score /= 1 + (CORRECTION_PENALTY * Math.hypot(shearStep, keystoneStep)) / GRID_STEP_COUNT;
      if (score > best.score) best = { shear, keystone, score };
    }
  }
  return ({ x, y }) => {
    const depth = 1 + best.keystone * y;
    return { x: (x - best.shear * y) / depth, y: y / depth };
  };
}
