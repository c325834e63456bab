import { groupSegments, predictRoles } from '../../src/layout/analyzePage';
import { findBoundaryCandidates } from '../../src/layout/features/boundaryFeatures';
import { findLinkCandidates } from '../../src/layout/features/linkFeatures';
import { findPriceCandidates } from '../../src/layout/features/priceFeatures';
import { describeSegments, type SegmentNode } from '../../src/layout/features/segmentFeatures';
import type { ItemBlock } from '../../src/layout/itemBlocks';
import type { LayoutModel } from '../../src/layout/layoutModel';
import { BOUNDARY_KINDS, type RoleProbabilities, ROLES } from '../../src/layout/roles';
import type { LabelledGraph } from './network/learnBatch';
import { FOLD_COUNT, type TrainingOptions, trainClassifiers } from './network/trainClassifiers';
import type { TrainingPage } from './trainingPage';

const STAGE_OPTIONS: Record<keyof LayoutModel, TrainingOptions> = {
  role: {
    classCount: ROLES.length,
    treeCount: 220,
    networkCount: 2,
    width: 64,
    blockCount: 3,
    dropout: 0.25,
    stepCount: 2200,
    tuningStepCount: 220,
  },
  link: {
    classCount: 2,
    networkCount: 1,
    width: 48,
    blockCount: 0,
    dropout: 0.1,
    stepCount: 1000,
    tuningStepCount: 60,
  },
  price: {
    classCount: 2,
    networkCount: 2,
    width: 32,
    blockCount: 2,
    dropout: 0.1,
    stepCount: 1500,
    tuningStepCount: 120,
  },
  boundary: {
    classCount: BOUNDARY_KINDS.length,
    treeCount: 160,
    networkCount: 2,
    width: 32,
    blockCount: 1,
    dropout: 0.25,
    stepCount: 900,
    tuningStepCount: 100,
  },
};
/** The stages after `role` are smaller, so they learn from one page in this many. */
const LATER_STAGE_STRIDE = 3;

/** All versions of one menu share a fold. */
export type FoldedPage = TrainingPage & Pick<LabelledGraph, 'fold'>;
type DescribedPage = FoldedPage & { nodes: SegmentNode[] };
type ClassifiedPage = DescribedPage & { probabilities: RoleProbabilities };
type GroupedPage = ClassifiedPage & { blocks: ItemBlock[] };

function hasBoundary({ labels }: TrainingPage): boolean {
  return [...labels.values()].some(({ boundaries }) => boundaries?.length);
}

function createRoleGraph({ nodes, labels, fold }: DescribedPage): LabelledGraph {
  const classes = nodes.map(({ segment }) =>
    labels.get(segment)?.roles.map((role) => ROLES.indexOf(role))
  );
  return { nodes, classes, fold };
}

function createLinkGraph({
  nodes,
  segments,
  probabilities,
  labels,
  fold,
}: ClassifiedPage): LabelledGraph {
  const candidates = nodes.flatMap(({ segment }) => {
    const { itemIndex, roles = [] } = labels.get(segment) ?? {};
    if (itemIndex === undefined || roles[0] === 'name') return [];
    return findLinkCandidates(segment, segments, probabilities).map((candidate) => ({
      ...candidate,
      isLinked: itemIndex !== null && labels.get(candidate.parent)?.itemIndex === itemIndex,
    }));
  });
  return { nodes: candidates, classes: candidates.map(({ isLinked }) => [Number(isLinked)]), fold };
}

function createPriceGraph({
  blocks,
  segments,
  probabilities,
  labels,
  prices,
  fold,
}: GroupedPage): LabelledGraph {
  const nodes = findPriceCandidates(blocks, segments, probabilities);
  const classes = nodes.map(({ block, segment }) => {
    const label = labels.get(block.name);
    const price = label?.roles[0] === 'name' ? prices.get(label.itemIndex ?? -1) : undefined;
    return price === undefined ? undefined : [Number(price === segment)];
  });
  return { nodes, classes, fold };
}

function createBoundaryGraph({ blocks, labels, fold }: GroupedPage): LabelledGraph {
  const nodes = findBoundaryCandidates(blocks);
  const classes = nodes.map(({ segment, offset }) => {
    const boundaries = labels.get(segment)?.boundaries;
    const kind = boundaries?.find((boundary) => boundary.offset === offset)?.kind ?? 'none';
    return boundaries && [BOUNDARY_KINDS.indexOf(kind)];
  });
  return { nodes, classes, fold };
}

/**
 * Trains every stage on the out-of-fold predictions of the stages before it, so that it learns
 * from realistic errors. Returns the model without each fold, followed by that of all pages.
 */
export async function fitLayoutModels(
  trainingPages: readonly FoldedPage[],
  reportProgress: (message: string) => void
): Promise<LayoutModel[]> {
  const fitStage = (stage: keyof LayoutModel, graphs: LabelledGraph[]) => {
    reportProgress(`Training ${stage} on ${graphs.length} pages`);
    return trainClassifiers(graphs, STAGE_OPTIONS[stage]);
  };
  const describedPages = trainingPages.map((page) => ({
    ...page,
    nodes: describeSegments(page.segments),
  }));
  const roleClassifiers = await fitStage('role', describedPages.map(createRoleGraph));
  const classifiedPages = describedPages
    .filter((page, index) => index % LATER_STAGE_STRIDE === 0 || hasBoundary(page))
    .map((page) => ({
      ...page,
      probabilities: predictRoles(roleClassifiers[page.fold ?? FOLD_COUNT]!, page.nodes),
    }));
  const linkClassifiers = await fitStage('link', classifiedPages.map(createLinkGraph));
  const groupedPages = classifiedPages.map((page) => ({
    ...page,
    blocks: groupSegments(
      linkClassifiers[page.fold ?? FOLD_COUNT]!,
      page.segments,
      page.probabilities
    ).blocks,
  }));
  const priceClassifiers = await fitStage('price', groupedPages.map(createPriceGraph));
  const boundaryClassifiers = await fitStage('boundary', groupedPages.map(createBoundaryGraph));
  return roleClassifiers.map((role, index) => ({
    role,
    link: linkClassifiers[index]!,
    price: priceClassifiers[index]!,
    boundary: boundaryClassifiers[index]!,
  }));
}
