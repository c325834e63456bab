import { calculateMean } from '../../src/collections';
import { applySoftmax } from '../../src/layout/classifier';
import { MISSING } from '../../src/layout/features/relations';
import {
  compressFeature,
  HIDDEN_UNIT_COUNT,
  type InputScaling,
  type Network,
  WEIGHT_SCALE,
} from '../../src/layout/network';
import { createRandom } from './random';
import type { Example } from './trainTrees';

const LEARNING_RATE = 0.006;
const DROPOUT_SHARE = 0.2;
const WEIGHT_DECAY = 0.001;
const DECAY_INTERVAL = 500;
const MIN_DEVIATION = 0.02;
const SCALING_SAMPLE_STRIDE = 7;
const DROPOUT_MASK_COUNT = 100_000;

export function fitInputScaling(examples: readonly Example[]): InputScaling {
  const sample = examples.filter((_, row) => row % SCALING_SAMPLE_STRIDE === 0);
  const scaling: InputScaling = { means: [], deviations: [] };
  sample[0]?.features.forEach((_, index) => {
    const values = sample
      .map(({ features }) => features[index] ?? MISSING)
      .filter((value) => value !== MISSING)
      .map(compressFeature);
    const mean = calculateMean(values, (value) => value);
    scaling.means.push(Number(mean.toFixed(3)));
    scaling.deviations.push(
      Number(
        (MIN_DEVIATION + Math.sqrt(calculateMean(values, (value) => (value - mean) ** 2))).toFixed(
          3
        )
      )
    );
  });
  return scaling;
}

function calculateDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1)
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

function addScaledVector(target: Float32Array, source: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index += 1)
    target[index] = (target[index] ?? 0) + factor * (source[index] ?? 0);
}

/** Fits a network to `examples`, whose features are scaled, by stochastic gradient descent. */
export function trainNetwork(
  examples: readonly Example[],
  classCount: number,
  epochCount: number
): Network {
  const random = createRandom(examples.length);
  const createRows = (rowCount: number, length: number) =>
    Array.from({ length: rowCount }, () =>
      Float32Array.from({ length }, () => random.getNoise(0.7 / Math.sqrt(length)))
    );
  const inputs = new Float32Array(examples[0]?.features.length ?? 0);
  const hidden = new Float32Array(HIDDEN_UNIT_COUNT + 1).fill(1);
  const hiddenSteps = new Float32Array(hidden.length);
  const [hiddenRows, outputRows] = [
    createRows(HIDDEN_UNIT_COUNT, inputs.length),
    createRows(classCount, hidden.length),
  ];
  const dropoutFactors = Float32Array.from({ length: DROPOUT_MASK_COUNT + inputs.length }, () =>
    random.getBoolean(DROPOUT_SHARE) ? 0 : 1 / (1 - DROPOUT_SHARE)
  );

  const learnExample = ({ features, classes, weight }: Example, learningRate: number) => {
    const maskStart = random.getInteger(0, DROPOUT_MASK_COUNT);
    for (let index = 0; index < inputs.length; index += 1)
      inputs[index] = (features[index] ?? 0) * (dropoutFactors[maskStart + index] ?? 0);
    hiddenRows.forEach(
      (row, unit) => (hidden[unit] = Math.max(0, calculateDotProduct(row, inputs)))
    );
    const logits = outputRows.map((row) => calculateDotProduct(row, hidden));
    const probabilities = applySoftmax(logits);
    const targets = applySoftmax(
      logits.map((logit, label) => (classes.includes(label) ? logit : -Infinity))
    );
    hiddenSteps.fill(0);
    outputRows.forEach((row, label) => {
      const step = learningRate * weight * ((targets[label] ?? 0) - (probabilities[label] ?? 0));
      addScaledVector(hiddenSteps, row, step);
      addScaledVector(row, hidden, step);
    });
    hiddenRows.forEach((row, unit) => {
      const step = hiddenSteps[unit] ?? 0;
      if (hidden[unit] && Math.abs(step) > 1e-3 * learningRate) addScaledVector(row, inputs, step);
    });
  };

  const stepCount = epochCount * examples.length;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const learningRate = LEARNING_RATE * (1 - stepIndex / stepCount);
    learnExample(random.pickElement(examples), learningRate);
    if (stepIndex % DECAY_INTERVAL > 0) continue;
    for (const row of [...hiddenRows, ...outputRows])
      addScaledVector(row, row, -learningRate * WEIGHT_DECAY * DECAY_INTERVAL);
  }
  const quantizeRows = (rows: Float32Array[]) =>
    rows.flatMap((row) => Array.from(row, (weight) => Math.round(WEIGHT_SCALE * weight) | 0));
  return { hiddenWeights: quantizeRows(hiddenRows), outputWeights: quantizeRows(outputRows) };
}
