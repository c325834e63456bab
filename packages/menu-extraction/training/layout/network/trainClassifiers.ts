import { calculateMean } from '../../../src/collections';
import type { Classifier } from '../../../src/layout/inference/classifier';
import { type GraphNode, MISSING } from '../../../src/layout/inference/graph';
import {
  compressFeature,
  type InputScaling,
  scaleInputs,
} from '../../../src/layout/inference/inputScaling';
import { createRandom, type Random } from '../random';
import { trainTrees } from '../trees/trainTrees';
import { createBatchSampler, type ScaledGraph } from './batchSampler';
import { type LabelledGraph, learnBatch, type TrainableNetwork } from './learnBatch';
import { createLayer, quantizeLayer } from './trainableLayer';

export const FOLD_COUNT = 4;
const MIN_DEVIATION = 0.02;
const SCALING_SAMPLE_SIZE = 5000;
const MESSAGE_WIDTH_SHARE = 0.25;
const PRETRAINING_RATE = 4e-3;
const TUNING_RATE = 1.2e-3;
const WARM_UP_STEP_COUNT = 30;
/** Trees learn from the photos and this many generated pages. */
const TREE_PAGE_COUNT = 1400;
const TREE_OPTIONS = { maxDepth: 6, learningRate: 0.1 };
const TREE_EXAMPLE_WEIGHT = 0.22;

export interface TrainingOptions {
  classCount: number;
  networkCount: number;
  treeCount?: number;
  /** The length of a node's state. */
  width: number;
  blockCount: number;
  /** The share of the inputs that a step omits. */
  dropout: number;
  /** Steps on generated pages alone. */
  stepCount: number;
  /** Further steps on generated pages and photos. */
  tuningStepCount: number;
}

function fitInputScaling(nodes: readonly GraphNode[]): InputScaling {
  const stride = Math.ceil(nodes.length / SCALING_SAMPLE_SIZE);
  const sample = nodes.filter((_, row) => row % stride === 0);
  const scaling: InputScaling = { means: [], deviations: [] };
  sample[0]?.features.forEach((_, index) => {
    const values = sample
      .map(({ features }) => features[index] ?? MISSING)
      .filter((value) => value !== MISSING)
      .map(compressFeature);
    const mean = calculateMean(values, (value) => value);
    const deviation = Math.sqrt(calculateMean(values, (value) => (value - mean) ** 2));
    scaling.means.push(Number(mean.toFixed(3)));
    scaling.deviations.push(Number((MIN_DEVIATION + deviation).toFixed(3)));
  });
  return scaling;
}

function fitTrees(graphs: readonly LabelledGraph[], { classCount, treeCount }: TrainingOptions) {
  if (!treeCount) return undefined;
  const examples = graphs.flatMap(({ nodes, classes }) =>
    nodes.flatMap(({ features }, row) =>
      classes[row] ? { features, classes: classes[row], weight: TREE_EXAMPLE_WEIGHT } : []
    )
  );
  return trainTrees(examples, { classCount, treeCount, ...TREE_OPTIONS });
}

function createNetwork(
  { features, relations }: GraphNode,
  options: TrainingOptions,
  random: Random
): TrainableNetwork {
  const { width, blockCount, classCount } = options;
  const messageWidth = MESSAGE_WIDTH_SHARE * width;
  return {
    input: createLayer(features.length, width, random),
    blocks: Array.from({ length: blockCount }, () => ({
      message: createLayer(width, messageWidth, random),
      update: createLayer(width + (relations.length + 1) * messageWidth, width, random),
    })),
    output: createLayer(width, classCount, random),
  };
}

/** Returns the classifier that was tuned without each fold, followed by the one tuned on all `graphs`. */
export async function trainClassifiers(
  graphs: readonly LabelledGraph[],
  options: TrainingOptions
): Promise<Classifier[]> {
  const random = createRandom(0);
  const nodes = graphs.flatMap((graph) => graph.nodes);
  const scaling = fitInputScaling(nodes);
  const scaledGraphs = graphs
    .filter(({ classes }) => classes.some(Boolean))
    .map((graph) => ({ ...graph, inputs: scaleInputs(scaling, graph.nodes) }));
  const sampleBatch = createBatchSampler(options.dropout, random);
  const fitNetwork = async (
    network: TrainableNetwork,
    sources: ScaledGraph[][],
    stepCount: number,
    learningRate: number
  ) => {
    for (let step = 0; step < stepCount; step += 1) {
      const schedule = Math.min((step + 1) / WARM_UP_STEP_COUNT, 1 - step / stepCount);
      const batch = sampleBatch(sources);
      await learnBatch(network, batch.graphs, batch.inputs, schedule * learningRate);
    }
  };

  const generated = scaledGraphs.filter(({ fold }) => fold === null);
  const listPhotos = (excludedFold: number) =>
    scaledGraphs.filter(({ fold }) => fold !== null && fold !== excludedFold);
  const classifiers = Array.from({ length: FOLD_COUNT + 1 }, (_, excludedFold): Classifier => ({
    scaling,
    networks: [],
    trees: fitTrees([...generated.slice(0, TREE_PAGE_COUNT), ...listPhotos(excludedFold)], options),
  }));
  for (let networkIndex = 0; networkIndex < options.networkCount; networkIndex += 1) {
    const pretrainedNetwork = createNetwork(nodes[0]!, options, random);
    await fitNetwork(pretrainedNetwork, [generated], options.stepCount, PRETRAINING_RATE);
    for (const [excludedFold, { networks }] of classifiers.entries()) {
      const network = structuredClone(pretrainedNetwork);
      await fitNetwork(
        network,
        [generated, listPhotos(excludedFold)],
        options.tuningStepCount,
        TUNING_RATE
      );
      networks.push({
        input: quantizeLayer(network.input),
        blocks: network.blocks.map(({ message, update }) => ({
          message: quantizeLayer(message),
          update: quantizeLayer(update),
        })),
        output: quantizeLayer(network.output),
      });
    }
  }
  return classifiers;
}
