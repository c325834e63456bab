import { BIN_COUNT, type BinnedFeature } from './binFeatures';

export const L2_PENALTY = 6;
/** Splits are chosen by the gradient and Hessian of two classes: class 1 and one in rotation. */
export const STATISTIC_COUNT = 4;
const MIN_GAIN = 1.5;
const HISTOGRAM_LENGTH = BIN_COUNT * STATISTIC_COUNT;

interface Split {
  feature: BinnedFeature;
  bin: number;
}

/** Sums the `statistics` of `rows` by bin, with one histogram after another for `features`. */
export function buildHistograms(
  rows: Int32Array,
  statistics: Float32Array,
  features: BinnedFeature[]
): Float32Array {
  const histograms = new Float32Array(features.length * HISTOGRAM_LENGTH);
  const stride = STATISTIC_COUNT;
  let start = 0;
  for (const { bins } of features) {
    for (let index = 0; index < rows.length; index += 1) {
      const row = rows[index] ?? 0;
      const source = row * stride;
      const target = start + (bins[row] ?? 0) * stride;
      histograms[target] = (histograms[target] ?? 0) + (statistics[source] ?? 0);
      histograms[target + 1] = (histograms[target + 1] ?? 0) + (statistics[source + 1] ?? 0);
      histograms[target + 2] = (histograms[target + 2] ?? 0) + (statistics[source + 2] ?? 0);
      histograms[target + 3] = (histograms[target + 3] ?? 0) + (statistics[source + 3] ?? 0);
    }
    start += HISTOGRAM_LENGTH;
  }
  return histograms;
}

/** Returns the histograms of both children. The larger child's overwrite `histograms`. */
export function splitHistograms(
  histograms: Float32Array,
  [leftRows, rightRows]: [Int32Array, Int32Array],
  statistics: Float32Array,
  features: BinnedFeature[]
): Float32Array[] {
  const isLeftSmaller = leftRows.length < rightRows.length;
  const smaller = buildHistograms(isLeftSmaller ? leftRows : rightRows, statistics, features);
  for (let index = 0; index < smaller.length; index += 1)
    histograms[index] = (histograms[index] ?? 0) - (smaller[index] ?? 0);
  return isLeftSmaller ? [smaller, histograms] : [histograms, smaller];
}

const gains = new Float64Array(BIN_COUNT);

/** Adds to `gains` the loss reduction of each split for the class whose statistics begin at `start`. */
function addClassGains(histograms: Float32Array, start: number, splitCount: number): void {
  const [stride, penalty] = [STATISTIC_COUNT, L2_PENALTY];
  let rightGradient = 0;
  let rightHessian = penalty;
  for (let bin = 0; bin <= splitCount; bin += 1) {
    rightGradient += histograms[start + bin * stride] ?? 0;
    rightHessian += histograms[start + bin * stride + 1] ?? 0;
  }
  const parentScore = (rightGradient * rightGradient) / rightHessian;
  let leftGradient = 0;
  let leftHessian = penalty;
  for (let bin = 0; bin < splitCount; bin += 1) {
    const gradient = histograms[start + bin * stride] ?? 0;
    const hessian = histograms[start + bin * stride + 1] ?? 0;
    leftGradient += gradient;
    leftHessian += hessian;
    rightGradient -= gradient;
    rightHessian -= hessian;
    gains[bin] =
      (gains[bin] ?? 0) +
      (leftGradient * leftGradient) / leftHessian +
      (rightGradient * rightGradient) / rightHessian -
      parentScore;
  }
}

export function findBestSplit(
  histograms: Float32Array,
  features: BinnedFeature[]
): Split | undefined {
  let bestSplit: Split | undefined;
  let bestGain = MIN_GAIN;
  let start = 0;
  for (const feature of features) {
    const splitCount = feature.thresholds.length;
    addClassGains(histograms, start, splitCount);
    addClassGains(histograms, start + 2, splitCount);
    for (let bin = 0; bin < splitCount; bin += 1) {
      const gain = gains[bin] ?? 0;
      gains[bin] = 0;
      if (gain <= bestGain) continue;
      bestSplit = { feature, bin };
      bestGain = gain;
    }
    start += HISTOGRAM_LENGTH;
  }
  return bestSplit;
}

/** Reorders `rows` in place and returns the views that go to the left and the right child. */
export function partitionRows(
  rows: Int32Array,
  { feature: { bins }, bin }: Split
): [Int32Array, Int32Array] {
  let leftCount = 0;
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] ?? 0;
    if ((bins[row] ?? 0) > bin) continue;
    rows[index] = rows[leftCount] ?? 0;
    rows[leftCount++] = row;
  }
  return [rows.subarray(0, leftCount), rows.subarray(leftCount)];
}
