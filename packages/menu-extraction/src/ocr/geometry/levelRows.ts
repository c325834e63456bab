import { calculateSum } from '../../collections';
import { findMaximum } from '../statistics';
import type { Point } from './textRegion';

/** The prior standard deviation of each coefficient of `listTerms`. */
const COEFFICIENT_DEVIATIONS = [0.1, 0.15, 0.02, 0.05, 0.03];
const REWEIGHTING_COUNT = 5;
const SWEEP_COUNT = 20;
/** The expected difference in y between the ends of a level line, as a share of its thickness. */
const RISE_DEVIATION = 0.12;
const MAX_PAIR_OFFSET = 0.4;
const MAX_PRICE_ASPECT_RATIO = 4;

/** The center line of a text line. Coordinates span about -0.5 to 0.5 over the text. */
export interface Midline {
  start: Point;
  end: Point;
  thickness: number;
}

export type PointTransform = (point: Point) => Point;

export function getMidpoint({ start, end }: Midline): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** The vertical displacement is a sum of skew, convergence and three curvature terms. */
function listTerms({ x, y }: Point): number[] {
  return [x, x * y, x * x, x * x * y, x * y * y];
}

function calculateDotProduct(left: readonly number[], right: readonly number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index]!, 0);
}

/** Fits the displacement that levels `midlines`: ridge regression with a Cauchy loss. */
function fitDisplacement(midlines: readonly Midline[]): PointTransform {
  const coefficients = COEFFICIENT_DEVIATIONS.map(() => 0);
  const rows = midlines.map(({ start, end, thickness }) => {
    const startTerms = listTerms(start);
    const terms = listTerms(end).map((term, index) => term - startTerms[index]!);
    return {
      terms,
      residual: end.y - start.y,
      variance: (RISE_DEVIATION * thickness) ** 2,
      weight: 0,
    };
  });
  for (let iteration = 0; iteration < REWEIGHTING_COUNT * SWEEP_COUNT; iteration++) {
    if (iteration % SWEEP_COUNT === 0) {
      for (const row of rows) row.weight = 1 / (row.variance + row.residual ** 2);
    }
    COEFFICIENT_DEVIATIONS.forEach((deviation, index) => {
      const precision = deviation ** -2;
      const change =
        (calculateSum(rows, (row) => row.weight * row.terms[index]! * row.residual) -
          precision * coefficients[index]!) /
        (calculateSum(rows, (row) => row.weight * row.terms[index]! ** 2) + precision);
      coefficients[index]! += change;
      for (const row of rows) row.residual -= change * row.terms[index]!;
    });
  }
  return (point) => ({
    x: point.x,
    y: point.y - calculateDotProduct(coefficients, listTerms(point)),
  });
}

/** Connects each short line, such as a price, to the nearest line on its left in the same row. */
function connectRowNeighbors(midlines: readonly Midline[], levelPoint: PointTransform): Midline[] {
  const lines = midlines.map((line) => ({ ...line, y: levelPoint(getMidpoint(line)).y }));
  return lines
    .filter(({ start, end, thickness }) => end.x - start.x < MAX_PRICE_ASPECT_RATIO * thickness)
    .flatMap((line) => {
      const neighbor = findMaximum(
        lines.filter(
          ({ end, y }) =>
            end.x < line.start.x && Math.abs(y - line.y) < MAX_PAIR_OFFSET * line.thickness
        ),
        ({ end }) => end.x
      );
      return neighbor
        ? [{ start: getMidpoint(neighbor), end: getMidpoint(line), thickness: line.thickness }]
        : [];
    });
}

/** Returns the transform after which each printed row has one y. */
export function fitRowTransform(midlines: readonly Midline[]): PointTransform {
  return fitDisplacement([
    ...midlines,
    ...connectRowNeighbors(midlines, fitDisplacement(midlines)),
  ]);
}
