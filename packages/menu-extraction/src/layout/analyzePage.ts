import { findMinimum } from '../collections';
import { assignPrices } from './assignPrices';
import { findFalseNames } from './falseNames';
import { findLinkCandidates } from './features/linkFeatures';
import { findPriceCandidates } from './features/priceFeatures';
import { describeSegments, type SegmentNode } from './features/segmentFeatures';
import { buildItemBlocks, type ItemBlock, type Link } from './itemBlocks';
import type { LayoutModel } from './layoutModel';
import { type Boundary, findNameBoundaries } from './nameBoundaries';
import { type Classifier, predictClasses, scoreCandidates } from './inference/classifier';
import { excludeRole, type Role, type RoleProbabilities } from './roles';
import type { Segment } from './segments';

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

/** Classifies `nodes` and returns the results by segment index. */
export function predictRoles(
  classifier: Classifier,
  nodes: readonly SegmentNode[]
): RoleProbabilities {
  const probabilities: number[][] = [];
  predictClasses(classifier, nodes).forEach((row, index) => {
    probabilities[nodes[index]!.segment.index] = row;
  });
  return probabilities;
}

export function groupSegments(
  classifier: Classifier,
  segments: readonly Segment[],
  probabilities: RoleProbabilities
) {
  const links = new Map<Segment, Link | undefined>();
  const findLink = (segment: Segment) => {
    if (!links.has(segment)) {
      const candidates = findLinkCandidates(segment, segments, probabilities);
      links.set(
        segment,
        findMinimum(scoreCandidates(classifier, candidates), (link) => -link.probability)
      );
    }
    return links.get(segment);
  };
  return { ...buildItemBlocks(segments, probabilities, findLink), findLink };
}

function findItems(
  segments: readonly Segment[],
  probabilities: RoleProbabilities,
  model: LayoutModel
) {
  const grouping = groupSegments(model.link, segments, probabilities);
  const prices = assignPrices(
    model.price,
    findPriceCandidates(grouping.blocks, segments, probabilities)
  );
  return { segments, probabilities, prices, ...grouping };
}

/** Finds the items, prices and headings among the `segments` of one page. */
export function analyzePage(segments: readonly Segment[], model: LayoutModel): PageLayout {
  const probabilities = predictRoles(model.role, describeSegments(segments));
  let layout = findItems(segments, probabilities, model);
  const falseNames = findFalseNames(layout);
  if (falseNames.length > 0)
    layout = findItems(segments, excludeRole(probabilities, falseNames, 'name'), model);
  return { ...layout, boundaries: findNameBoundaries(model.boundary, layout.blocks) };
}
