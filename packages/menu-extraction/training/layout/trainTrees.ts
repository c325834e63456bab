import { type FeatureVector, LOGIT_SCALE, type TreeEnsemble } from '../../src/layout/treeEnsemble';
import { BIN_COUNT, type BinnedFeature, binFeatures } from './binFeatures';
import { createRandom } from './random';

export interface Example {
  features: FeatureVector;
  /** The classes that the label allows. Several stand for a label that is only partly known. */
  classes: readonly number[];
  weight: number;
}

export interface TrainingOptions {
  classCount: number;
  treeCount: number;
  maxDepth: number;
  learningRate: number;
}

const FEATURE_SHARE = 0.2;
const SAMPLE_SIZE = 6000;
const L2_PENALTY = 6;
const MIN_GAIN = 1.5;
const MAX_LEAF_LOGIT = 3;
/** Splits are chosen by the gradient and Hessian of two classes: class 1 and one in rotation. */
const STATISTIC_COUNT = 4;

interface Split {
  feature: BinnedFeature;
  bin: number;
}

const getScore = (gradient: number, hessian: number) =>
  (gradient * gradient) / (hessian + L2_PENALTY);
const histogram = new Float64Array(BIN_COUNT * STATISTIC_COUNT);

function findBestSplit(
  rows: Int32Array,
  statistics: Float32Array,
  features: BinnedFeature[]
): Split | undefined {
  let bestSplit: Split | undefined;
  let bestGain = MIN_GAIN;
  for (const feature of features) {
    const { bins, thresholds } = feature;
    histogram.fill(0);
    for (let index = 0; index < rows.length; index += 1) {
      const row = rows[index] ?? 0;
      const source = row * STATISTIC_COUNT;
      const target = (bins[row] ?? 0) * STATISTIC_COUNT;
      histogram[target] = (histogram[target] ?? 0) + (statistics[source] ?? 0);
      histogram[target + 1] = (histogram[target + 1] ?? 0) + (statistics[source + 1] ?? 0);
      histogram[target + 2] = (histogram[target + 2] ?? 0) + (statistics[source + 2] ?? 0);
      histogram[target + 3] = (histogram[target + 3] ?? 0) + (statistics[source + 3] ?? 0);
    }
    const total = thresholds.length * STATISTIC_COUNT;
    for (let index = 0; index < total; index += 1) {
      histogram[index + STATISTIC_COUNT] =
        (histogram[index + STATISTIC_COUNT] ?? 0) + (histogram[index] ?? 0);
    }
    for (let bin = 0; bin < thresholds.length; bin += 1) {
      let gain = 0;
      for (let offset = 0; offset < STATISTIC_COUNT; offset += 2) {
        const gradient = histogram[bin * STATISTIC_COUNT + offset] ?? 0;
        const hessian = histogram[bin * STATISTIC_COUNT + offset + 1] ?? 0;
        const totalGradient = histogram[total + offset] ?? 0;
        const totalHessian = histogram[total + offset + 1] ?? 0;
        gain +=
          getScore(gradient, hessian) +
          getScore(totalGradient - gradient, totalHessian - hessian) -
          getScore(totalGradient, totalHessian);
      }
      if (gain > bestGain) [bestSplit, bestGain] = [{ feature, bin }, gain];
    }
  }
  return bestSplit;
}

/** Reorders `rows` in place and returns the views that go to the left and the right child. */
function partitionRows(rows: Int32Array, { feature, bin }: Split): [Int32Array, Int32Array] {
  let leftCount = 0;
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] ?? 0;
    if ((feature.bins[row] ?? 0) > bin) continue;
    rows[index] = rows[leftCount] ?? 0;
    rows[leftCount++] = row;
  }
  return [rows.subarray(0, leftCount), rows.subarray(leftCount)];
}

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

/** Fits gradient-boosted trees whose leaves hold a logit for every class. */
export function trainTrees(examples: readonly Example[], options: TrainingOptions): TreeEnsemble {
  const { classCount, treeCount, maxDepth, learningRate } = options;
  const random = createRandom(examples.length);
  const allFeatures = binFeatures(examples.map((example) => example.features));
  const ensemble: TreeEnsemble = {
    featureCount: allFeatures.length,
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
    ensemble.targets.push(ensemble.leafLogits.length / classCount);
    for (let label = 0; label < classCount; label += 1) {
      const sumSample = (values: Float32Array) =>
        sampledRows.reduce(
          (sum, row) => sum + (values[row * classCount + label] ?? 0) * (sampleWeights[row] ?? 0),
          0
        );
      const step = -sumSample(gradients) / (sumSample(hessians) + L2_PENALTY);
      const logit = Math.round(
        LOGIT_SCALE * learningRate * Math.max(-MAX_LEAF_LOGIT, Math.min(MAX_LEAF_LOGIT, step))
      );
      const factor = Math.exp(logit / LOGIT_SCALE);
      ensemble.leafLogits.push(logit);
      for (let index = 0; logit !== 0 && index < rows.length; index += 1) {
        const offset = (rows[index] ?? 0) * classCount + label;
        odds[offset] = (odds[offset] ?? 0) * factor;
      }
    }
  };

  const addNode = (
    sampledRows: Int32Array,
    rows: Int32Array,
    features: BinnedFeature[],
    depth: number
  ) => {
    const split = depth < maxDepth ? findBestSplit(sampledRows, statistics, features) : undefined;
    const node = ensemble.features.push(split?.feature.index ?? -1) - 1;
    ensemble.thresholds.push(split?.feature.thresholds[split.bin] ?? 0);
    if (!split) return addLeaf(sampledRows, rows);
    const [sampledParts, parts] = [partitionRows(sampledRows, split), partitionRows(rows, split)];
    ensemble.targets.push(0);
    addNode(sampledParts[0], parts[0], features, depth + 1);
    ensemble.targets[node] = ensemble.features.length - node;
    addNode(sampledParts[1], parts[1], features, depth + 1);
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
    addNode(
      sampledRows,
      allRows.slice(),
      allFeatures.filter(() => random.getBoolean(FEATURE_SHARE)),
      0
    );
  }
  return ensemble;
}
