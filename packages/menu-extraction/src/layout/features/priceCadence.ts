import { getRowPrice, isPriceOnly, type Segment } from '../segments';
import type { FeatureList } from '../inference/graph';

const MAX_STEP_COUNT = 12;

function hasPrice(segment: Segment): boolean {
  const { left, box, line } = segment;
  const hasLeadingPrice =
    left !== undefined &&
    isPriceOnly(left) &&
    !left.left &&
    box.left - left.box.right < 3 * line.fontSize;
  return hasLeadingPrice || (getRowPrice(segment) ?? segment.priceBelow) !== undefined;
}

/** Follows `direction` from `segment` to the first segment for which `isTarget` holds. */
export function findInColumn(
  segment: Segment,
  direction: 'above' | 'below',
  isTarget: (other: Segment) => boolean
) {
  let pricedCount = 0;
  let other = segment[direction];
  for (let stepCount = 1; other && stepCount < MAX_STEP_COUNT; stepCount += 1) {
    if (isTarget(other)) return { other, stepCount, pricedCount };
    if (hasPrice(other)) pricedCount += 1;
    other = other[direction];
  }
  return { other: undefined, stepCount: MAX_STEP_COUNT, pricedCount };
}

/**
 * Most menus have one price between consecutive names. Returns whether there is one from `segment`
 * to its next peer, and from its previous peer to it: a missing price suggests a wrapped name.
 */
export function describePriceCadence(
  segment: Segment,
  isPeer: (other: Segment) => boolean
): FeatureList {
  const previous = findInColumn(segment, 'above', isPeer);
  const next = findInColumn(segment, 'below', isPeer);
  const isPriced = hasPrice(segment) || next.pricedCount > 0;
  const isPreviousPriced = !previous.other || hasPrice(previous.other) || previous.pricedCount > 0;
  return [
    isPriced,
    isPreviousPriced,
    isPriced && !isPreviousPriced && previous.stepCount === 1,
    !isPriced && next.stepCount === 1 && next.other !== undefined && hasPrice(next.other),
    previous.stepCount,
    next.stepCount,
  ];
}
