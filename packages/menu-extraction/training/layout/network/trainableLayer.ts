import type { LinearLayer } from '../../../src/layout/inference/linearLayer';
import { addScaledRange } from '../../../src/layout/inference/network';
import type { Random } from '../random';
import {
  multiplyFirstTransposed,
  multiplyMatrices,
  multiplySecondTransposed,
} from './multiplyMatrices';

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.98;
const WEIGHT_DECAY = 0.1;
const MAX_SIGNED_BYTE = 127;

/** Values, and AdamW's moving averages of their gradients and squared gradients. */
type Parameters = Record<'values' | 'means' | 'variances', Float32Array>;
export type TrainableLayer = Record<'weights' | 'biases', Parameters>;

export function createLayer(inputCount: number, unitCount: number, random: Random): TrainableLayer {
  const createParameters = (length: number): Parameters => ({
    values: Float32Array.from({ length }, () => random.getNumber(-1, 1) / Math.sqrt(inputCount)),
    means: new Float32Array(length),
    variances: new Float32Array(length),
  });
  return { weights: createParameters(unitCount * inputCount), biases: createParameters(unitCount) };
}

function updateParameters(
  { values, means, variances }: Parameters,
  gradients: Float32Array,
  learningRate: number
): void {
  const retention = 1 - learningRate * WEIGHT_DECAY;
  for (let index = 0; index < values.length; index += 1) {
    const gradient = gradients[index]!;
    const mean = MEAN_DECAY * means[index]! + (1 - MEAN_DECAY) * gradient;
    const variance =
      VARIANCE_DECAY * variances[index]! + (1 - VARIANCE_DECAY) * gradient * gradient;
    means[index] = mean;
    variances[index] = variance;
    values[index] =
      retention * values[index]! - (learningRate * mean) / (Math.sqrt(variance) + 1e-8);
  }
}

/**
 * Applies `layer` to the `rowCount` rows of `inputs`. Given the gradients of the outputs, `applyGradients`
 * updates the layer, and `backpropagate` also returns the gradients of the inputs.
 */
export async function runLayer(
  { weights, biases }: TrainableLayer,
  inputs: Float32Array,
  rowCount: number,
  learningRate: number
) {
  const unitCount = biases.values.length;
  const outputs = await multiplySecondTransposed([inputs, rowCount], [weights.values, unitCount]);
  for (let start = 0; start < outputs.length; start += unitCount)
    addScaledRange(outputs, start, biases.values, 0, unitCount, 1);
  const applyGradients = async (gradients: Float32Array) => {
    const biasGradients = new Float32Array(unitCount);
    for (let start = 0; start < gradients.length; start += unitCount)
      addScaledRange(biasGradients, 0, gradients, start, unitCount, 1);
    updateParameters(biases, biasGradients, learningRate);
    updateParameters(
      weights,
      await multiplyFirstTransposed([gradients, rowCount], [inputs, rowCount]),
      learningRate
    );
  };
  const backpropagate = async (gradients: Float32Array) => {
    const inputGradients = await multiplyMatrices(
      [gradients, rowCount],
      [weights.values, unitCount]
    );
    await applyGradients(gradients);
    return inputGradients;
  };
  return { outputs, applyGradients, backpropagate };
}

export function quantizeLayer({ weights, biases }: TrainableLayer): LinearLayer {
  const inputCount = weights.values.length / biases.values.length;
  const scales = Array.from(biases.values, (_, unit) => {
    const row = weights.values.subarray(unit * inputCount, (unit + 1) * inputCount);
    return Math.max(...row.map(Math.abs)) / MAX_SIGNED_BYTE;
  });
  const bytes = Int8Array.from(weights.values, (weight, index) =>
    Math.round(weight / scales[Math.floor(index / inputCount)]!)
  );
  return {
    weights: Buffer.from(bytes.buffer).toString('base64'),
    scales: scales.map((scale) => Number(scale.toPrecision(3))),
    biases: Array.from(biases.values, (bias) => Number(bias.toFixed(3))),
  };
}
