/** Sparse inputs: the value of each feature that a dish has. */
export type Features = Map<string, number>;

/**
 * A linear model plus one hidden layer of rectified units. A feature's row holds its
 * `outputWeights.length` linear weights, followed by one weight per hidden unit.
 */
export interface Network {
  inputWeights: Partial<Record<string, ArrayLike<number>>>;
  /** Per output, one weight per hidden unit. */
  outputWeights: ArrayLike<number>[];
}

/** Returns the outputs of `network`, followed by the activations of its hidden units. */
export function computeActivations(
  { inputWeights, outputWeights }: Network,
  features: Iterable<[string, number]>
): Float64Array {
  const outputCount = outputWeights.length;
  const activations = new Float64Array(outputCount + (outputWeights[0]?.length ?? 0));
  for (const [name, value] of features) {
    const row = inputWeights[name];
    if (!row) continue;
    for (let unit = 0; unit < activations.length; unit++) {
      activations[unit] = (activations[unit] ?? 0) + (row[unit] ?? 0) * value;
    }
  }
  for (let unit = outputCount; unit < activations.length; unit++) {
    activations[unit] = Math.max(0, activations[unit] ?? 0);
  }
  outputWeights.forEach((row, output) => {
    let sum = activations[output] ?? 0;
    for (let unit = 0; unit < row.length; unit++)
      sum += (row[unit] ?? 0) * (activations[outputCount + unit] ?? 0);
    activations[output] = sum;
  });
  return activations;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
