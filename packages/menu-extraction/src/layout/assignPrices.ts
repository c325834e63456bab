import { isExplicitPrice } from '../text/prices';
import type { PriceCandidate } from './features/priceFeatures';
import { getRowOverlap } from './geometry';
import type { ItemBlock } from './itemBlocks';
import { type Classifier, scoreCandidates } from './inference/classifier';
import { getOwnPrice, isPriceOnly, type Segment } from './segments';

const MIN_PRICE_PROBABILITY = 0.04;
const MIN_SHARED_PRICE_PROBABILITY = 0.3;
const MAX_SIZE_GAP_EM = 5;
const SAME_ROW_BONUS = 0.3;

function isOnNameRow({ block, segment }: PriceCandidate): boolean {
  return getOwnPrice(block.name) === segment && getRowOverlap(block.name.box, segment.box) > 0.8;
}

/** Returns whether `segment` directly follows one of `usedSegments` in a row of prices. */
function isFurtherSize(segment: Segment, usedSegments: ReadonlySet<Segment>): boolean {
  const { left, box, line } = segment;
  return (
    left !== undefined &&
    usedSegments.has(left) &&
    box.left - left.box.right < MAX_SIZE_GAP_EM * line.fontSize
  );
}

/** Assigns the most probable pairs first. Two items share a price only on strong evidence. */
export function assignPrices(
  classifier: Classifier,
  candidates: PriceCandidate[]
): Map<ItemBlock, Segment> {
  const prices = new Map<ItemBlock, Segment>();
  const names = new Set(candidates.map(({ block }) => block.name));
  const usedSegments = new Set<Segment>();
  const scoredCandidates = scoreCandidates(classifier, candidates)
    .map((candidate) => ({
      ...candidate,
      probability: candidate.probability + (isOnNameRow(candidate) ? SAME_ROW_BONUS : 0),
    }))
    .sort((first, second) => second.probability - first.probability);
  for (const { block, segment, probability } of scoredCandidates) {
    const minProbability = usedSegments.has(segment)
      ? MIN_SHARED_PRICE_PROBABILITY
      : MIN_PRICE_PROBABILITY;
    const isInsideItem =
      block.name === segment ||
      (block.members.some(
        (member) => getOwnPrice(member) === segment && !member.profile.hasAddOn
      ) &&
        segment.prices.some(isExplicitPrice) &&
        !usedSegments.has(segment));
    if (segment !== block.name && names.has(segment)) continue;
    if (
      probability < MIN_SHARED_PRICE_PROBABILITY &&
      isPriceOnly(segment) &&
      isFurtherSize(segment, usedSegments)
    )
      continue;
    if (
      segment.prices[0]?.isSurcharge ||
      (segment !== block.name && segment.profile.startsWithAddOn)
    )
      continue;
    if (prices.has(block) || (probability < minProbability && !isInsideItem)) continue;
    prices.set(block, segment);
    usedSegments.add(segment);
  }
  return prices;
}
