import { getCenterX, getOverlapX, getRowOverlap, isSameRow } from './geometry';
import type { Segment } from './segments';

/** Residual skew shifts a distant price by this fraction of a line without moving it to another row. */
const MIN_ROW_OVERLAP = 0.35;

/** Returns the nearest segment with words in direction `step`, and a price passed on the way. */
function findVerticalNeighbors(segments: readonly Segment[], segment: Segment, step: 1 | -1) {
  let price: Segment | undefined;
  for (let index = segment.index + step, other; (other = segments[index]); index += step) {
    if (getOverlapX(segment.box, other.box) < 0.3 * segment.line.fontSize) continue;
    if (isSameRow(segment.box, other.box) && getRowOverlap(segment.box, other.box) > 0.7) continue;
    if (other.profile.letterCount >= 2) return [other, price];
    if (other.prices.length > 0) price ??= other;
  }
  return [undefined, price];
}

function linkRowNeighbors(segments: readonly Segment[], segment: Segment): void {
  const { box } = segment;
  const em = segment.line.fontSize;
  let [leftCost, rightCost] = [Infinity, Infinity];
  for (const other of segments) {
    if (other.box.top > box.bottom || other.box.bottom < box.top || other === segment) continue;
    const overlap = getRowOverlap(box, other.box);
    if (overlap < MIN_ROW_OVERLAP || getOverlapX(box, other.box) > 1.5 * em) continue;
    if (other.line.isVertical !== segment.line.isVertical) continue;
    const cost = -getOverlapX(box, other.box) + 4 * em * (1 - overlap);
    const offsetX = getCenterX(other.box) - getCenterX(box);
    if (offsetX > 0 && cost < rightCost) [segment.right, rightCost] = [other, cost];
    if (offsetX < 0 && cost < leftCost) [segment.left, leftCost] = [other, cost];
  }
}

/** Sets the neighbour fields of `segments`, which are ordered from top to bottom. */
export function linkNeighbors(segments: readonly Segment[]): void {
  for (const segment of segments) {
    [segment.above, segment.priceAbove] = findVerticalNeighbors(segments, segment, -1);
    [segment.below, segment.priceBelow] = findVerticalNeighbors(segments, segment, 1);
    segment.left = segment.right = undefined;
    linkRowNeighbors(segments, segment);
  }
}
