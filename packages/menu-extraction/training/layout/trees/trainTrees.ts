import type { FeatureVector } from '../../../src/layout/inference/graph';
import { LOGIT_SCALE, type TreeEnsemble } from '../../../src/layout/inference/treeEnsemble';
import { createRandom } from '../random';
import { type BinnedFeature, binFeatures } from './binFeatures';
import {
  buildHistograms,
  findBestSplit,
  L2_PENALTY,
  partitionRows,
  splitHistograms,
  STATISTIC_COUNT,
} from './splitSearch';

interface Example {
  features: FeatureVector;
  /** The classes that the label allows. Several stand for a label that is only partly known. */
  classes: readonly number[];
  weight: number;
}

interface TreeOptions {
  classCount: number;
  treeCount: number;
  maxDepth: number;
  learningRate: number;
}

const FEATURE_SHARE = 0.2;
const SAMPLE_SIZE = 4000;
const MAX_LEAF_LOGIT = 3;

/** The derivatives of the softmax loss, with a row per example and a column per class. */
function createLossState(examples: readonly Example[], classCount: number) {
  const size = examples.length * classCount;
  const state = {
    odds: new Float64Array(size).fill(1),
    gradients: new Float32Array(size),
    hessians: new Float32Array(size),
    magnitudes: new Float32Array(examples.length),
  };
  const allowedClasses = new Uint8Array(size);
  const weights = Float32Array.from(examples, (example) => example.weight);
  examples.forEach(({ classes }, row) =>
    classes.forEach((label) => (allowedClasses[row * classCount + label] = 1))
  );
  const updateDerivatives = () => {
    const { odds, gradients, hessians, magnitudes } = state;
    for (let row = 0; row < weights.length; row += 1) {
      const [start, weight] = [row * classCount, weights[row] ?? 0];
      let total = 0;
      let allowedTotal = 0;
      let magnitude = 0;
      for (let index = start; index < start + classCount; index += 1) {
        total += odds[index] ?? 0;
        allowedTotal += (odds[index] ?? 0) * (allowedClasses[index] ?? 0);
      }
      for (let index = start; index < start + classCount; index += 1) {
        const probability = (odds[index] ?? 0) / total;
        const gradient =
          weight * probability * (1 - ((allowedClasses[index] ?? 0) * total) / allowedTotal);
        gradients[index] = gradient;
        hessians[index] = weight * probability * (1 - probability);
        magnitude += Math.abs(gradient);
      }
      magnitudes[row] = magnitude;
    }
  };
  return { ...state, updateDerivatives };
}

function sumColumns(
  matrix: Float32Array,
  columnCount: number,
  rows: Int32Array,
  rowWeights: Float32Array
): Float64Array {
  const sums = new Float64Array(columnCount);
  for (const row of rows) {
    for (let column = 0; column < columnCount; column += 1) {
      sums[column] =
        (sums[column] ?? 0) + (matrix[row * columnCount + column] ?? 0) * (rowWeights[row] ?? 0);
    }
  }
  return sums;
}

function multiplyColumns(matrix: Float64Array, rows: Int32Array, factors: Float64Array): void {
  for (const row of rows) {
    for (
      let column = 0, index = row * factors.length;
      column < factors.length;
      column += 1, index += 1
    ) {
      matrix[index] = (matrix[index] ?? 0) * (factors[column] ?? 1);
    }
  }
}

/** Fits gradient-boosted trees whose leaves hold a logit for every class. */
export function trainTrees(examples: readonly Example[], options: TreeOptions): TreeEnsemble {
  const { classCount, treeCount, maxDepth, learningRate } = options;
  const random = createRandom(examples.length);
  const allFeatures = binFeatures(examples.map((example) => example.features));
  const ensemble: TreeEnsemble = {
    classCount,
    roots: [],
    features: [],
    thresholds: [],
    targets: [],
    leafLogits: [],
  };
  const { odds, gradients, hessians, magnitudes, updateDerivatives } = createLossState(
    examples,
    classCount
  );
  const statistics = new Float32Array(examples.length * STATISTIC_COUNT);
  const sampleWeights = new Float32Array(examples.length);
  const allRows = Int32Array.from(examples.keys());

  const addLeaf = (sampledRows: Int32Array, rows: Int32Array) => {
    const hessianSums = sumColumns(hessians, classCount, sampledRows, sampleWeights);
    const logits = sumColumns(gradients, classCount, sampledRows, sampleWeights).map(
      (gradient, label) => {
        const step = -gradient / ((hessianSums[label] ?? 0) + L2_PENALTY);
        return Math.round(
          LOGIT_SCALE * learningRate * Math.max(-MAX_LEAF_LOGIT, Math.min(MAX_LEAF_LOGIT, step))
        );
      }
    );
    ensemble.targets.push(ensemble.leafLogits.length / classCount);
    ensemble.leafLogits.push(...Int32Array.from(logits));
    multiplyColumns(
      odds,
      rows,
      logits.map((logit) => Math.exp(logit / LOGIT_SCALE))
    );
  };

  const addNode = (
    sampledRows: Int32Array,
    rows: Int32Array,
    features: BinnedFeature[],
    depth: number,
    histograms?: Float32Array
  ) => {
    const split = histograms && findBestSplit(histograms, features);
    const node = ensemble.features.push(split?.feature.index ?? -1) - 1;
    ensemble.thresholds.push(split?.feature.thresholds[split.bin] ?? 0);
    if (!split) return addLeaf(sampledRows, rows);
    const [sampledParts, parts] = [partitionRows(sampledRows, split), partitionRows(rows, split)];
    const childHistograms =
      depth + 1 < maxDepth ? splitHistograms(histograms, sampledParts, statistics, features) : [];
    ensemble.targets.push(0);
    addNode(sampledParts[0], parts[0], features, depth + 1, childHistograms[0]);
    ensemble.targets[node] = ensemble.features.length - node;
    addNode(sampledParts[1], parts[1], features, depth + 1, childHistograms[1]);
  };

  for (let treeIndex = 0; treeIndex < treeCount; treeIndex += 1) {
    updateDerivatives();
    // Sampling in proportion to the gradient skips most examples that are already classified well.
    const samplingRate = SAMPLE_SIZE / magnitudes.reduce((sum, magnitude) => sum + magnitude, 0);
    const getProbability = (row: number) => Math.min(1, samplingRate * (magnitudes[row] ?? 0));
    const sampledRows = allRows.filter((row) => random.getBoolean(getProbability(row)));
    const splitClasses = [1, (2 + (treeIndex % (classCount - 1))) % classCount];
    for (const row of sampledRows) {
      const weight = 1 / getProbability(row);
      sampleWeights[row] = weight;
      splitClasses.forEach((label, index) => {
        statistics[row * STATISTIC_COUNT + 2 * index] =
          weight * (gradients[row * classCount + label] ?? 0);
        statistics[row * STATISTIC_COUNT + 2 * index + 1] =
          weight * (hessians[row * classCount + label] ?? 0);
      });
    }
    ensemble.roots.push(ensemble.features.length);
    const features = allFeatures.filter(() => random.getBoolean(FEATURE_SHARE));
    addNode(
      sampledRows,
      allRows.slice(),
      features,
      0,
      buildHistograms(sampledRows, statistics, features)
    );
  }
  return ensemble;
}
