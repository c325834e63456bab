import type { FeatureVector } from './graph';

/** Gradient-boosted decision trees. Nodes are stored in preorder, so a left child follows its parent. */
export interface TreeEnsemble {
  classCount: number;
  /** The index of each tree's root node. */
  roots: number[];
  /** Per node: the index of the tested feature, or -1 for a leaf. */
  features: number[];
  /** Per node: the greatest feature value that goes to the left child. */
  thresholds: number[];
  /** Per node: the distance to the right child, or for a leaf its ordinal in `leafLogits`. */
  targets: number[];
  /** `classCount` values per leaf, multiplied by `LOGIT_SCALE`. */
  leafLogits: number[];
}

export const LOGIT_SCALE = 200;

export function predictTreeLogits(ensemble: TreeEnsemble, vector: FeatureVector): Float32Array {
  const { classCount, roots, features, thresholds, targets, leafLogits } = ensemble;
  const logits = new Float32Array(classCount);
  for (let node of roots) {
    for (let feature; (feature = features[node] ?? -1) >= 0;) {
      node += (vector[feature] ?? 0) <= (thresholds[node] ?? 0) ? 1 : (targets[node] ?? 1);
    }
    const offset = (targets[node] ?? 0) * classCount;
    for (let index = 0; index < classCount; index += 1) {
      logits[index] = (logits[index] ?? 0) + (leafLogits[offset + index] ?? 0);
    }
  }
  return logits.map((logit) => logit / LOGIT_SCALE);
}
