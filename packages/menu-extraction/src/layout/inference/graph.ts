/** The value of a feature that describes something absent. */
export const MISSING = 99;

export type FeatureVector = Float32Array;
export type FeatureList = readonly (number | boolean)[];

/** Weighted edges from a node to other nodes of its page. */
export interface Edges {
  indexes: number[];
  weights: number[];
}

/** One thing to classify. All nodes of a graph have the same features and kinds of relation. */
export interface GraphNode {
  features: FeatureVector;
  relations: Edges[];
}

export function createFeatureVector(...lists: (FeatureList | FeatureVector)[]): FeatureVector {
  const vector = new Float32Array(lists.reduce((length, list) => length + list.length, 0));
  let offset = 0;
  for (const list of lists) {
    if (list instanceof Float32Array) {
      vector.set(list, offset);
      offset += list.length;
    } else for (const value of list) vector[offset++] = value === true ? 1 : value || 0;
  }
  return vector;
}

/** Returns edges that average the nodes at `indexes`. An undefined index is skipped. */
export function createEdges(...indexes: (number | undefined)[]): Edges {
  const presentIndexes = indexes.filter((index) => index !== undefined);
  return { indexes: presentIndexes, weights: presentIndexes.map(() => 1 / presentIndexes.length) };
}

/** Returns, for each of `keys`, edges to the other nodes that have the same key. */
export function connectEqualKeys(keys: readonly unknown[]): Edges[] {
  const groups = new Map<unknown, number[]>(keys.map((key) => [key, []]));
  keys.forEach((key, index) => groups.get(key)?.push(index));
  return keys.map((key, index) =>
    createEdges(...(groups.get(key) ?? []).filter((other) => other !== index))
  );
}
