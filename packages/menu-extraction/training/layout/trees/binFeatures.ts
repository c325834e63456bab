import type { FeatureVector } from '../../../src/layout/inference/graph';

export const BIN_COUNT = 32;
const QUANTILE_SAMPLE_SIZE = 3000;
const THRESHOLD_DIGIT_COUNT = 3;

export interface BinnedFeature {
  index: number;
  /** Ascending. A value's bin is the number of thresholds below it. */
  thresholds: number[];
  /** The bin of each example. */
  bins: Uint8Array;
}

function findThresholds(sortedValues: Float32Array): number[] {
  const thresholds = Array.from({ length: BIN_COUNT - 1 }, (_, bin) => {
    const value =
      sortedValues[Math.floor(((bin + 0.5) * sortedValues.length) / (BIN_COUNT - 1))] ?? 0;
    return Number(Number(value.toFixed(4)).toPrecision(THRESHOLD_DIGIT_COUNT));
  });
  return [...new Set(thresholds)];
}

/** Quantizes every feature of `vectors` at its quantiles. */
export function binFeatures(vectors: readonly FeatureVector[]): BinnedFeature[] {
  const stride = Math.ceil(vectors.length / QUANTILE_SAMPLE_SIZE);
  const sample = vectors.filter((_, row) => row % stride === 0);
  const features = Array.from(vectors[0] ?? [], (_, index) => ({
    index,
    thresholds: findThresholds(new Float32Array(sample.map((vector) => vector[index] ?? 0)).sort()),
    bins: new Uint8Array(vectors.length),
  }));
  vectors.forEach((vector, row) => {
    for (const { index, thresholds, bins } of features) {
      const value = vector[index] ?? 0;
      let low = 0;
      for (let high = thresholds.length; low < high;) {
        const middle = (low + high) >> 1;
        if (value > (thresholds[middle] ?? 0)) low = middle + 1;
        else high = middle;
      }
      bins[row] = low;
    }
  });
  return features;
}
