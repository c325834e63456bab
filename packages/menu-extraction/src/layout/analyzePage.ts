import { findMinimum } from '../collections';
import { isExplicitPrice } from '../text/prices';
import { type Classifier, predictClasses } from './classifier';
import { type BoundaryCandidate, findBoundaryCandidates } from './features/boundaryFeatures';
import { describeContexts } from './features/contextFeatures';
import { findLinkCandidates } from './features/linkFeatures';
import { findPriceCandidates, type PriceCandidate } from './features/priceFeatures';
import { describeSegments } from './features/segmentFeatures';
import { getOverlapY, getRowOverlap } from './geometry';
import { buildItemBlocks, type ItemBlock, type Link } from './itemBlocks';
import type { LayoutModel } from './layoutModel';
import { BOUNDARY_KINDS, type BoundaryKind, type Role, type RoleProbabilities } from './roles';
import { getOwnPrice, type Segment } from './segments';
import type { FeatureVector } from './treeEnsemble';

const MIN_PRICE_PROBABILITY = 0.04;
const MIN_SHARED_PRICE_PROBABILITY = 0.5;
const SAME_ROW_BONUS = 0.3;
const MIN_BOUNDARY_PROBABILITY = 0.35;

export interface Boundary {
  /** An offset in the segment's `text`. */
  offset: number;
  kind: BoundaryKind;
}

export interface PageLayout {
  segments: readonly Segment[];
  probabilities: RoleProbabilities;
  /** By segment index. */
  roles: Role[];
  blocks: ItemBlock[];
  prices: Map<ItemBlock, Segment>;
  boundaries: Map<Segment, Boundary[]>;
  /** Returns the neighbour that a segment most probably shares an item with. */
  findLink: (segment: Segment) => Link | undefined;
}

/** Classifies `vectors`, which describe `wordSegments`, and returns the results by segment index. */
export function predictRoles(
  classifier: Classifier,
  wordSegments: readonly { segment: Segment }[],
  vectors: readonly FeatureVector[]
): RoleProbabilities {
  const probabilities: number[][] = [];
  vectors.forEach((vector, index) => {
    probabilities[wordSegments[index]?.segment.index ?? 0] = predictClasses(classifier, vector);
  });
  return probabilities;
}

export function groupSegments(
  classifier: Classifier,
  segments: readonly Segment[],
  probabilities: RoleProbabilities
) {
  const findLink = (segment: Segment) => {
    const links = findLinkCandidates(segment, segments, probabilities).map(
      ({ parent, features }) => ({
        parent,
        probability: predictClasses(classifier, features)[1] ?? 0,
      })
    );
    return findMinimum(links, (link) => -link.probability);
  };
  return { ...buildItemBlocks(segments, probabilities, findLink), findLink };
}

function isOnNameRow({ block, segment }: PriceCandidate): boolean {
  return getOwnPrice(block.name) === segment && getRowOverlap(block.name.box, segment.box) > 0.8;
}

/** Assigns the most probable pairs first. Two items share a price only on strong evidence. */
function assignPrices(classifier: Classifier, candidates: PriceCandidate[]): PageLayout['prices'] {
  const prices: PageLayout['prices'] = new Map();
  const names = new Set(candidates.map(({ block }) => block.name));
  const usedSegments = new Set<Segment>();
  const scoredCandidates = candidates
    .map((candidate) => ({
      ...candidate,
      probability:
        (predictClasses(classifier, candidate.features)[1] ?? 0) +
        (isOnNameRow(candidate) ? SAME_ROW_BONUS : 0),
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

function selectBoundaries(classifier: Classifier, candidates: BoundaryCandidate[]): Boundary[] {
  const boundaries = candidates.map(({ offset, features }) => {
    const [noneProbability = 1, ...kindProbabilities] = predictClasses(classifier, features);
    const kind =
      BOUNDARY_KINDS[1 + kindProbabilities.indexOf(Math.max(...kindProbabilities))] ?? 'none';
    return { offset, kind, probability: 1 - noneProbability };
  });
  const best = findMinimum(boundaries, ({ probability }) => -probability);
  // A line can clearly hold a description while its start is uncertain.
  const unsplitProbability = boundaries.reduce(
    (product, { probability }) => product * (1 - probability),
    1
  );
  if (!best || 1 - unsplitProbability < MIN_BOUNDARY_PROBABILITY) return [];
  if (best.kind !== 'item') return [best];
  // "Coffee / Tea 3.50" is one item.
  if (candidates.some(({ segment }) => getOwnPrice(segment))) return [];
  return boundaries.filter(
    ({ kind, probability }) => kind === 'item' && probability >= MIN_BOUNDARY_PROBABILITY
  );
}

/** Finds the items, prices and headings among the `segments` of one page. */
export function analyzePage(segments: readonly Segment[], model: LayoutModel): PageLayout {
  const describedSegments = describeSegments(segments);
  const initialProbabilities = predictRoles(
    model.initialRole,
    describedSegments,
    describedSegments.map(({ features }) => features)
  );
  const probabilities = predictRoles(
    model.role,
    describedSegments,
    describeContexts(segments, describedSegments, initialProbabilities)
  );
  const { blocks, roles, findLink } = groupSegments(model.link, segments, probabilities);
  const prices = assignPrices(model.price, findPriceCandidates(blocks, segments, probabilities));
  const unitPrices = segments.filter((segment) => segment.isPricePerUnit && segment.text === '');
  const unpricedBlocks = blocks.filter((block) => !prices.has(block));
  // A picture menu prints "300 each" once among the dishes that it applies to.
  for (const block of unpricedBlocks.length > blocks.length / 2 ? unpricedBlocks : []) {
    const price = findMinimum(unitPrices, ({ box }) => -getOverlapY(box, block.box));
    if (price) prices.set(block, price);
  }
  const boundaryCandidates = findBoundaryCandidates(blocks);
  const boundaries = new Map(
    blocks
      .flatMap((block) => block.nameLines)
      .map((nameLine) => [
        nameLine,
        selectBoundaries(
          model.boundary,
          boundaryCandidates.filter(({ segment }) => segment === nameLine)
        ),
      ])
  );
  return { segments, probabilities, roles, blocks, prices, boundaries, findLink };
}
