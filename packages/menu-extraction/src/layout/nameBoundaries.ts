import { findMinimum } from '../collections';
import { type BoundaryCandidate, findBoundaryCandidates } from './features/boundaryFeatures';
import type { ItemBlock } from './itemBlocks';
import { type Classifier, predictClasses } from './inference/classifier';
import { BOUNDARY_KINDS, type BoundaryKind } from './roles';
import { getOwnPrice, type Segment } from './segments';

const MIN_BOUNDARY_PROBABILITY = 0.38;
/** A name in capitals before at least three words in lower case. */
const CAPITALS_PATTERN = /^\P{Ll}{5,}\p{Lu}{3} (?=\p{L}\p{Ll}+(?:,? \p{L}\p{Ll}[\p{Ll}'’]*){2})/u;
/** The first of two Korean dishes that share a row and a price, as in 감자전/김치전. */
const DISH_PAIR_PATTERN = /^[가-힣]{2,} ?\/ ?(?=[가-힣]{2,}$)/;

export interface Boundary {
  /** An offset in the segment's `text`. */
  offset: number;
  kind: BoundaryKind;
}

function selectBoundaries(
  candidates: (BoundaryCandidate & { probabilities: number[] })[]
): Boundary[] {
  const boundaries = candidates.map(({ offset, probabilities }) => {
    const [noneProbability = 1, ...kindProbabilities] = probabilities;
    const kind =
      BOUNDARY_KINDS[1 + kindProbabilities.indexOf(Math.max(...kindProbabilities))] ?? 'none';
    return { offset, kind, probability: 1 - noneProbability };
  });
  const pairOffset = DISH_PAIR_PATTERN.exec(candidates[0]?.segment.text ?? '')?.[0].length;
  if (pairOffset) return [{ offset: pairOffset, kind: 'item' }];
  const best = findMinimum(boundaries, ({ probability }) => -probability);
  // A line can clearly hold a description while its start is uncertain.
  const unsplitProbability = boundaries.reduce(
    (product, { probability }) => product * (1 - probability),
    1
  );
  if (!best) return [];
  const capitalsLength = CAPITALS_PATTERN.exec(candidates[0]!.segment.text)?.[0].length;
  if (1 - unsplitProbability < MIN_BOUNDARY_PROBABILITY)
    return capitalsLength ? [{ offset: capitalsLength, kind: 'description' }] : [];
  if (best.kind !== 'item') return [best];
  // "Coffee / Tea 3.50" is one item.
  if (candidates.some(({ segment }) => getOwnPrice(segment))) return [];
  return boundaries.filter(
    ({ kind, probability }) => kind === 'item' && probability >= MIN_BOUNDARY_PROBABILITY
  );
}

/** Returns the positions at which a name ends inside each name line of `blocks`. */
export function findNameBoundaries(
  classifier: Classifier,
  blocks: readonly ItemBlock[]
): Map<Segment, Boundary[]> {
  const nodes = findBoundaryCandidates(blocks);
  const candidates = predictClasses(classifier, nodes).map((probabilities, index) => ({
    probabilities,
    ...nodes[index]!,
  }));
  return new Map(
    blocks
      .flatMap((block) => block.nameLines)
      .map((line) => [line, selectBoundaries(candidates.filter(({ segment }) => segment === line))])
  );
}
