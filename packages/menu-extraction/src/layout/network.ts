import { MISSING } from './features/relations';
import type { FeatureVector } from './treeEnsemble';

export const HIDDEN_UNIT_COUNT = 32;
export const WEIGHT_SCALE = 100;
const MAX_DEVIATION_COUNT = 3;

/** The distribution of each compressed feature in the training data. */
export interface InputScaling {
  means: number[];
  deviations: number[];
}

/**
 * A network with one hidden layer. Both matrices have a row per unit, which ends with its
 * bias, and are multiplied by `WEIGHT_SCALE`.
 */
export interface Network {
  hiddenWeights: number[];
  outputWeights: number[];
}

/** Shortens the long tails of counts and distances. */
export function compressFeature(value: number): number {
  return Math.sign(value) * Math.log1p(Math.abs(value));
}

/** Returns the standardized `vector`, followed by a constant 1 for the bias. */
export function scaleInputs(
  { means, deviations }: InputScaling,
  vector: FeatureVector
): Float32Array {
  const inputs = new Float32Array(vector.length + 1);
  for (let index = 0; index < vector.length; index += 1) {
    const value = vector[index] ?? MISSING;
    if (value === MISSING) continue;
    const score = (compressFeature(value) - (means[index] ?? 0)) / (deviations[index] ?? 1);
    inputs[index] = Math.max(-MAX_DEVIATION_COUNT, Math.min(MAX_DEVIATION_COUNT, score));
  }
  inputs[vector.length] = 1;
  return inputs;
}

export function predictNetworkLogits(
  { hiddenWeights, outputWeights }: Network,
  inputs: Float32Array
): number[] {
  const hidden = new Float32Array(HIDDEN_UNIT_COUNT + 1).fill(1);
  multiplyWeights(hiddenWeights, inputs).forEach((sum, unit) => (hidden[unit] = Math.max(0, sum)));
  return multiplyWeights(outputWeights, hidden);
}

function multiplyWeights(weights: number[], inputs: Float32Array): number[] {
  const sums: number[] = [];
  for (let start = 0; start < weights.length; start += inputs.length) {
    let sum = 0;
    for (let index = 0; index < inputs.length; index += 1)
      sum += (weights[start + index] ?? 0) * (inputs[index] ?? 0);
    sums.push(sum / WEIGHT_SCALE);
  }
  return sums;
}
