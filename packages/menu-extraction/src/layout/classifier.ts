import { calculateMean } from '../collections';
import { type InputScaling, type Network, predictNetworkLogits, scaleInputs } from './network';
import { type FeatureVector, predictTreeLogits, type TreeEnsemble } from './treeEnsemble';

/** Trees and networks make different errors, so their average beats either. */
export interface Classifier {
  trees: TreeEnsemble;
  scaling: InputScaling;
  networks: Network[];
}

export function applySoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns the probability of each class. */
export function predictClasses(
  { trees, scaling, networks }: Classifier,
  vector: FeatureVector
): number[] {
  if (vector.length !== trees.featureCount) {
    throw new Error(
      `The layout weights expect ${trees.featureCount} features but got ${vector.length}; retrain them.`
    );
  }
  const treeProbabilities = applySoftmax(predictTreeLogits(trees, vector));
  if (networks.length === 0) return treeProbabilities;
  const inputs = scaleInputs(scaling, vector);
  const predictions = networks.map((network) =>
    applySoftmax(predictNetworkLogits(network, inputs))
  );
  return treeProbabilities.map(
    (probability, label) =>
      (probability + calculateMean(predictions, (prediction) => prediction[label] ?? 0)) / 2
  );
}
