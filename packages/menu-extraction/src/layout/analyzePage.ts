import { findMinimum } from '../collections';
import { isExplicitPrice } from '../text/prices';
import { type BoundaryCandidate, findBoundaryCandidates } from './features/boundaryFeatures';
import { describeContexts } from './features/contextFeatures';
import { findLinkCandidates } from './features/linkFeatures';
import { findPriceCandidates, type PriceCandidate } from './features/priceFeatures';
import { describeSegments } from './features/segmentFeatures';
import { buildItemBlocks, type ItemBlock } from './itemBlocks';
import type { LayoutModel } from './layoutModel';
import { BOUNDARY_KINDS, type BoundaryKind, type Role, type RoleProbabilities } from './roles';
import type { Segment } from './segments';
import { type FeatureVector, predictClasses, type TreeEnsemble } from './treeEnsemble';

const MIN_PRICE_PROBABILITY = 0.04;
const MIN_SHARED_PRICE_PROBABILITY = 0.5;
const MIN_BOUNDARY_PROBABILITY = 0.5;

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
}

/** Classifies `vectors`, which describe `wordSegments`, and returns the results by segment index. */
export function predictRoles(
  ensemble: TreeEnsemble,
  wordSegments: readonly { segment: Segment }[],
  vectors: readonly FeatureVector[]
): RoleProbabilities {
  const probabilities: number[][] = [];
  vectors.forEach((vector, index) => {
    probabilities[wordSegments[index]?.segment.index ?? 0] = predictClasses(ensemble, vector);
  });
  return probabilities;
}

export function groupSegments(
  ensemble: TreeEnsemble,
  segments: readonly Segment[],
  probabilities: RoleProbabilities
) {
  return buildItemBlocks(segments, probabilities, (segment) => {
    const links = findLinkCandidates(segment, segments, probabilities).map(
      ({ parent, features }) => ({
        parent,
        probability: predictClasses(ensemble, features)[1] ?? 0,
      })
    );
    return findMinimum(links, (link) => -link.probability);
  });
}

/** Assigns the most probable pairs first. Two items share a price only on strong evidence. */
function assignPrices(ensemble: TreeEnsemble, candidates: PriceCandidate[]): PageLayout['prices'] {
  const prices: PageLayout['prices'] = new Map();
  const usedSegments = new Set<Segment>();
  const scoredCandidates = candidates
    .map((candidate) => ({
      ...candidate,
      probability: predictClasses(ensemble, candidate.features)[1] ?? 0,
    }))
    .sort((first, second) => second.probability - first.probability);
  for (const { block, segment, probability } of scoredCandidates) {
    const minProbability = usedSegments.has(segment)
      ? MIN_SHARED_PRICE_PROBABILITY
      : MIN_PRICE_PROBABILITY;
    const isInsideItem =
      block.name === segment ||
      (block.members.includes(segment) &&
        segment.prices.some(isExplicitPrice) &&
        !segment.profile.hasAddOn &&
        !segment.prices[0]?.isSurcharge);
    if (prices.has(block) || (probability < minProbability && !isInsideItem)) continue;
    prices.set(block, segment);
    usedSegments.add(segment);
  }
  return prices;
}

function selectBoundaries(ensemble: TreeEnsemble, candidates: BoundaryCandidate[]): Boundary[] {
  const boundaries = candidates.map(({ offset, features }) => {
    const [noneProbability = 1, ...kindProbabilities] = predictClasses(ensemble, features);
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
  const { blocks, roles } = groupSegments(model.link, segments, probabilities);
  const prices = assignPrices(model.price, findPriceCandidates(blocks, segments, probabilities));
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
  return { segments, probabilities, roles, blocks, prices, boundaries };
}
