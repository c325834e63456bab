import { describe, expect, it } from 'vitest';

import { computeSigmoid, predictOutputs } from '../../src/model/network';
import { computeLogisticGradient, trainNetwork } from '../trainNetwork';

const OPTIONS = {
  hiddenCount: 16,
  epochCount: 300,
  learningRate: 0.1,
  weightDecay: 0.01,
  dropout: { input: 0, hidden: 0.1 },
  hasRestaurantInput: true,
  getGradient: computeLogisticGradient,
};
/** The target is the exclusive or of two features, which no linear model fits. */
const CASES = [
  { names: [], target: 0 },
  { names: ['left'], target: 1 },
  { names: ['right'], target: 1 },
  { names: ['left', 'right'], target: 0 },
];

function createFeatures(names: string[]) {
  return [new Map(['bias', ...names].map((name) => [name, 1]))];
}

const EXAMPLES = ['A', 'B', 'C', 'D', 'E'].flatMap((restaurant) =>
  CASES.map(({ names, target }) => ({
    restaurant,
    features: createFeatures([...names, `signature of ${restaurant}`]),
    targets: [target],
  }))
);

describe('trainNetwork', () => {
  const network = trainNetwork(EXAMPLES, OPTIONS);

  it.each(CASES)('predicts $target for $names after quantization', ({ names, target }) => {
    const [logit = NaN] = predictOutputs(network, createFeatures(names));
    expect(Math.abs(computeSigmoid(logit) - target)).toBeLessThan(0.2);
  });

  it('stores no restaurant and no feature of a single restaurant', () => {
    expect(network.featureNames).toEqual(['bias', 'left', 'right']);
  });

  it('is deterministic', () => {
    expect(trainNetwork(EXAMPLES, OPTIONS)).toEqual(network);
  });
});

describe('predictOutputs', () => {
  it('reads signed weights, rectifies the sums and ignores unknown features', () => {
    const network = {
      featureNames: ['first', 'second'],
      inputWeights: Buffer.from([1, -128, 127, -2, -1, 3, 4, -5]).toString('base64'),
      outputWeights: [[1, 10, 100, 1000]],
    };
    const features = [new Map(Object.entries({ first: 1, second: -1, unknown: 9 }))];
    expect(predictOutputs(network, features)).toEqual([2 + 123 * 100 + 3 * 1000]);
  });
});
