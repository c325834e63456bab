import { memoizeByKey } from '../memoize';

/** Sparse inputs: the value of each feature that a dish has, in groups that share no name. */
export type Features = readonly ReadonlyMap<string, number>[];

/** A neural network with one hidden layer of rectified linear units. */
export interface Network {
  featureNames: string[];
  /** Base64 of one signed byte per feature and hidden unit, in the order of `featureNames`. */
  inputWeights: string;
  /** Per output, one weight for each hidden unit. It includes the scale of `inputWeights`. */
  outputWeights: number[][];
}

interface NetworkInput {
  /** The byte offset of the feature's row in the input weights. */
  offset: number;
  value: number;
}

/** The number of hidden units must be a multiple of this, as each block is summed in one pass. */
const UNITS_PER_BLOCK = 4;

const compileNetwork = memoizeByKey((network: Network) => {
  const hiddenCount = network.outputWeights[0]?.length ?? 0;
  const bytes = atob(network.inputWeights);
  const inputWeights = new DataView(new ArrayBuffer(bytes.length));
  for (let index = 0; index < bytes.length; index++) {
    inputWeights.setUint8(index, bytes.charCodeAt(index));
  }
  return {
    offsetsByFeature: new Map(
      network.featureNames.map((name, index) => [name, index * hiddenCount])
    ),
    inputWeights,
    outputWeights: network.outputWeights.map((weights) => new Float64Array(weights)),
    hiddenSums: new Float64Array(hiddenCount),
  };
});

/** Sets `hiddenSums` to the weighted sum of the rows of `inputWeights` that `inputs` select. */
function sumInputs(
  hiddenSums: Float64Array,
  inputWeights: DataView,
  inputs: readonly NetworkInput[]
): void {
  for (let unit = 0; unit < hiddenSums.length; unit += UNITS_PER_BLOCK) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (const { offset, value } of inputs) {
      // One read gives four weights; the shifts extract each byte with its sign.
      const block = inputWeights.getInt32(offset + unit, true);
      sum0 += ((block << 24) >> 24) * value;
      sum1 += ((block << 16) >> 24) * value;
      sum2 += ((block << 8) >> 24) * value;
      sum3 += (block >> 24) * value;
    }
    hiddenSums[unit] = sum0;
    hiddenSums[unit + 1] = sum1;
    hiddenSums[unit + 2] = sum2;
    hiddenSums[unit + 3] = sum3;
  }
}

/** Returns the output that has `weights`, given the weighted input sums of the hidden units. */
export function computeOutput(weights: Float64Array, hiddenSums: Float64Array): number {
  let output = 0;
  for (let unit = 0; unit < hiddenSums.length; unit++) {
    const sum = hiddenSums[unit] ?? 0;
    // Twice max(0, sum), without a branch that the processor would mispredict.
    output += (weights[unit] ?? 0) * (sum + Math.abs(sum));
  }
  return output / 2;
}

/** Returns the outputs of `network`. Features that it was not trained on have no effect. */
export function predictOutputs(network: Network, features: Features): number[] {
  const { offsetsByFeature, inputWeights, outputWeights, hiddenSums } = compileNetwork(network);
  const inputs: NetworkInput[] = [];
  for (const group of features) {
    group.forEach((value, name) => {
      const offset = offsetsByFeature.get(name);
      if (offset !== undefined) inputs.push({ offset, value });
    });
  }
  sumInputs(hiddenSums, inputWeights, inputs);
  return outputWeights.map((weights) => computeOutput(weights, hiddenSums));
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
