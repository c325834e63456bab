import { groupSegments, predictRoles } from '../../src/layout/analyzePage';
import type { Classifier } from '../../src/layout/classifier';
import { findBoundaryCandidates } from '../../src/layout/features/boundaryFeatures';
import { describeContexts } from '../../src/layout/features/contextFeatures';
import { findLinkCandidates } from '../../src/layout/features/linkFeatures';
import { findPriceCandidates } from '../../src/layout/features/priceFeatures';
import { type DescribedSegment, describeSegments } from '../../src/layout/features/segmentFeatures';
import type { ItemBlock } from '../../src/layout/itemBlocks';
import type { LayoutModel } from '../../src/layout/layoutModel';
import { scaleInputs } from '../../src/layout/network';
import { BOUNDARY_KINDS, type RoleProbabilities, ROLES } from '../../src/layout/roles';
import type { FeatureVector } from '../../src/layout/treeEnsemble';
import type { TrainingPage } from './trainingPage';
import { fitInputScaling, trainNetwork } from './trainNetwork';
import { type Example, type TrainingOptions, trainTrees } from './trainTrees';

export const FOLD_COUNT = 4;

/** `epochCount` is that of the networks; with 0, the stage has only trees. */
type StageOptions = TrainingOptions & { epochCount: number };

const STAGE_OPTIONS: Record<keyof LayoutModel, StageOptions> = {
  initialRole: {
    classCount: ROLES.length,
    treeCount: 260,
    maxDepth: 6,
    learningRate: 0.1,
    epochCount: 0,
  },
  role: {
    classCount: ROLES.length,
    treeCount: 120,
    maxDepth: 6,
    learningRate: 0.08,
    epochCount: 5,
  },
  link: { classCount: 2, treeCount: 60, maxDepth: 5, learningRate: 0.1, epochCount: 0 },
  price: { classCount: 2, treeCount: 140, maxDepth: 6, learningRate: 0.08, epochCount: 0 },
  boundary: {
    classCount: BOUNDARY_KINDS.length,
    treeCount: 180,
    maxDepth: 6,
    learningRate: 0.1,
    epochCount: 8,
  },
};

export interface WeightedPage extends TrainingPage {
  weight: number;
  /** From 0 to `FOLD_COUNT` - 1. All versions of one menu share a fold. */
  fold: number;
}

interface PageState extends WeightedPage {
  describedSegments: DescribedSegment[];
  vectors: FeatureVector[];
  probabilities: RoleProbabilities;
  blocks: ItemBlock[];
}

function listRoleExamples({ describedSegments, vectors, labels, weight }: PageState): Example[] {
  return describedSegments.flatMap(({ segment }, index) => {
    const [features, roles = ROLES] = [vectors[index], labels.get(segment)?.roles];
    return features && roles.length < ROLES.length
      ? [{ features, classes: roles.map((role) => ROLES.indexOf(role)), weight }]
      : [];
  });
}

function listLinkExamples({
  describedSegments,
  segments,
  probabilities,
  labels,
  weight,
}: PageState): Example[] {
  return describedSegments.flatMap(({ segment }) => {
    const label = labels.get(segment);
    if (label?.itemIndex === undefined || label.roles[0] === 'name') return [];
    return findLinkCandidates(segment, segments, probabilities).map(({ parent, features }) => ({
      features,
      classes: [
        Number(label.itemIndex !== null && labels.get(parent)?.itemIndex === label.itemIndex),
      ],
      weight,
    }));
  });
}

function listPriceExamples({
  blocks,
  segments,
  probabilities,
  labels,
  prices,
  weight,
}: PageState): Example[] {
  return findPriceCandidates(blocks, segments, probabilities).flatMap(
    ({ block, segment, features }) => {
      const label = labels.get(block.name);
      const price = label?.roles[0] === 'name' ? prices.get(label.itemIndex ?? -1) : undefined;
      return price === undefined
        ? []
        : [{ features, classes: [Number(price === segment)], weight }];
    }
  );
}

function listBoundaryExamples({ blocks, labels, weight }: PageState): Example[] {
  return findBoundaryCandidates(blocks).flatMap(({ segment, offset, features }) => {
    const boundaries = labels.get(segment)?.boundaries;
    const kind = boundaries?.find((boundary) => boundary.offset === offset)?.kind ?? 'none';
    return boundaries ? [{ features, classes: [BOUNDARY_KINDS.indexOf(kind)], weight }] : [];
  });
}

/** Returns a getter of the classifier without one fold. The complete one has every fold's network. */
function fitClassifier(
  examples: (Example & { fold: number })[],
  options: StageOptions
): (excludedFold?: number) => Classifier {
  const scaling = fitInputScaling(examples);
  const scaledExamples = examples.map((example) => ({
    ...example,
    features: scaleInputs(scaling, example.features),
  }));
  const foldClassifiers = Array.from({ length: FOLD_COUNT }, (_, excludedFold) => {
    const isIncluded = ({ fold }: { fold: number }) => fold !== excludedFold;
    const networks =
      options.epochCount > 0
        ? [trainNetwork(scaledExamples.filter(isIncluded), options.classCount, options.epochCount)]
        : [];
    return { trees: trainTrees(examples.filter(isIncluded), options), scaling, networks };
  });
  return (excludedFold = FOLD_COUNT) =>
    foldClassifiers[excludedFold] ?? {
      trees: trainTrees(examples, options),
      scaling,
      networks: foldClassifiers.flatMap(({ networks }) => networks),
    };
}

/**
 * Trains every stage on the out-of-fold predictions of the stages before it, so that it learns
 * from realistic errors. The returned function gives the model that was trained without
 * `excludedFold`, or on all pages when that is omitted.
 */
export function fitLayoutModel(
  trainingPages: readonly WeightedPage[],
  reportProgress: (message: string) => void
): (excludedFold?: number) => LayoutModel {
  const pages = trainingPages.map((page): PageState => {
    const describedSegments = describeSegments(page.segments);
    return {
      ...page,
      describedSegments,
      vectors: describedSegments.map(({ features }) => features),
      probabilities: [],
      blocks: [],
    };
  });
  const fitStage = (stage: keyof LayoutModel, listExamples: (page: PageState) => Example[]) => {
    const examples = pages.flatMap((page) =>
      listExamples(page).map((example) => ({ ...example, fold: page.fold }))
    );
    reportProgress(`Training ${stage} on ${examples.length} examples`);
    return fitClassifier(examples, STAGE_OPTIONS[stage]);
  };

  const getInitialRoleClassifier = fitStage('initialRole', listRoleExamples);
  for (const page of pages) {
    const probabilities = predictRoles(
      getInitialRoleClassifier(page.fold),
      page.describedSegments,
      page.vectors
    );
    page.vectors = describeContexts(page.segments, page.describedSegments, probabilities);
  }
  const getRoleClassifier = fitStage('role', listRoleExamples);
  for (const page of pages)
    page.probabilities = predictRoles(
      getRoleClassifier(page.fold),
      page.describedSegments,
      page.vectors
    );
  const getLinkClassifier = fitStage('link', listLinkExamples);
  for (const page of pages)
    page.blocks = groupSegments(
      getLinkClassifier(page.fold),
      page.segments,
      page.probabilities
    ).blocks;
  const getPriceClassifier = fitStage('price', listPriceExamples);
  const getBoundaryClassifier = fitStage('boundary', listBoundaryExamples);

  return (excludedFold) => ({
    initialRole: getInitialRoleClassifier(excludedFold),
    role: getRoleClassifier(excludedFold),
    link: getLinkClassifier(excludedFold),
    price: getPriceClassifier(excludedFold),
    boundary: getBoundaryClassifier(excludedFold),
  });
}
