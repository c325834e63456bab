/** A matrix with a row per unit, quantized to signed bytes with one scale per row. */
export interface LinearLayer {
  /** Base64. */
  weights: string;
  scales: number[];
  biases: number[];
}

/** Several sums in one loop share each load of an input and of a weight. */
const UNITS_PER_PASS = 4;
const decodedWeights = new WeakMap<LinearLayer, Float64Array>();

/** Returns the weights of `layer`, followed by rows of zeros that complete the last pass. */
function getWeights(layer: LinearLayer, inputCount: number): Float64Array {
  let weights = decodedWeights.get(layer);
  if (!weights) {
    weights = new Float64Array((layer.biases.length + UNITS_PER_PASS) * inputCount);
    weights.set(new Int8Array(Buffer.from(layer.weights, 'base64')));
    decodedWeights.set(layer, weights);
  }
  return weights;
}

/** Applies `layer` to each of the `rowCount` rows of the matrix `inputs`. */
export function applyLayer(
  layer: LinearLayer,
  inputs: Float32Array,
  rowCount: number
): Float32Array {
  const { scales, biases } = layer;
  const inputCount = (inputs.length / rowCount) | 0;
  const unitCount = biases.length;
  const weights = getWeights(layer, inputCount);
  // V8 converts each single-precision value that it loads.
  const values = new Float64Array(inputs);
  const outputs = new Float32Array(rowCount * unitCount);
  const sums = new Float64Array(2 * (unitCount + UNITS_PER_PASS));
  for (let row = 0; row < rowCount; row += 2) {
    const nextRow = Math.min(row + 1, rowCount - 1);
    multiplyRowPair(
      weights,
      values,
      row * inputCount,
      nextRow * inputCount,
      inputCount,
      unitCount,
      sums
    );
    for (let unit = 0; unit < unitCount; unit += 1) {
      outputs[row * unitCount + unit] = biases[unit]! + scales[unit]! * sums[2 * unit]!;
      outputs[nextRow * unitCount + unit] = biases[unit]! + scales[unit]! * sums[2 * unit + 1]!;
    }
  }
  return outputs;
}

/** Writes the products of `weights` with two rows of `inputs` to `sums`, interleaved. */
function multiplyRowPair(
  weights: Float64Array,
  inputs: Float64Array,
  firstStart: number,
  secondStart: number,
  inputCount: number,
  unitCount: number,
  sums: Float64Array
): void {
  for (let unit = 0; unit < unitCount; unit += UNITS_PER_PASS) {
    let first0 = 0;
    let first1 = 0;
    let first2 = 0;
    let first3 = 0;
    let second0 = 0;
    let second1 = 0;
    let second2 = 0;
    let second3 = 0;
    for (let index = 0, offset = unit * inputCount; index < inputCount; index += 1, offset += 1) {
      const first = inputs[firstStart + index]!;
      const second = inputs[secondStart + index]!;
      let weight = weights[offset]!;
      first0 += weight * first;
      second0 += weight * second;
      weight = weights[offset + inputCount]!;
      first1 += weight * first;
      second1 += weight * second;
      weight = weights[offset + 2 * inputCount]!;
      first2 += weight * first;
      second2 += weight * second;
      weight = weights[offset + 3 * inputCount]!;
      first3 += weight * first;
      second3 += weight * second;
    }
    sums.set([first0, second0, first1, second1, first2, second2, first3, second3], 2 * unit);
  }
}
