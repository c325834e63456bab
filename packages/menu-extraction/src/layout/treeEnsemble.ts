/** Gradient-boosted decision trees. Nodes are stored in preorder, so a left child follows its parent. */
export interface TreeEnsemble {
  featureCount: number;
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

export type FeatureVector = Float32Array;
export type FeatureList = (number | boolean)[];

export function createFeatureVector(...lists: ArrayLike<number | boolean>[]): FeatureVector {
  const vector = new Float32Array(lists.reduce((length, list) => length + list.length, 0));
  let offset = 0;
  for (const list of lists) {
    for (let index = 0; index < list.length; index += 1)
      vector[offset++] = Number(list[index]) || 0;
  }
  return vector;
}

export function predictTreeLogits(ensemble: TreeEnsemble, vector: FeatureVector): number[] {
  const { classCount, roots, features, thresholds, targets, leafLogits } = ensemble;
  const logits = new Array<number>(classCount).fill(0);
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
