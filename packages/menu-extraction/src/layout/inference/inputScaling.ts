import { type GraphNode, MISSING } from './graph';

const MAX_DEVIATION_COUNT = 3;

/** The distribution of each compressed feature in the training data. */
export interface InputScaling {
  means: number[];
  deviations: number[];
}

/** Shortens the long tails of counts and distances. */
export function compressFeature(value: number): number {
  if (Math.abs(value) <= 1) return value;
  return Math.sign(value) * (1 + Math.log(Math.abs(value)));
}

/** Returns a row per node with the standard score of each feature, or 0 for a missing one. */
export function scaleInputs(
  { means, deviations }: InputScaling,
  nodes: readonly GraphNode[]
): Float32Array {
  const inputs = new Float32Array(nodes.length * means.length);
  let offset = 0;
  for (const { features } of nodes) {
    if (features.length !== means.length) {
      throw new Error(
        `The layout weights expect ${means.length} features but got ${features.length}; retrain them.`
      );
    }
    for (let index = 0; index < features.length; index += 1, offset += 1) {
      if (features[index] === MISSING) continue;
      const score = (compressFeature(features[index]!) - means[index]!) / deviations[index]!;
      inputs[offset] = Math.max(-MAX_DEVIATION_COUNT, Math.min(MAX_DEVIATION_COUNT, score));
    }
  }
  return inputs;
}
