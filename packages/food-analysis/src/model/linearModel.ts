/** Sparse inputs: the value of each feature that a dish has. */
export type Features = Map<string, number>;

/** Per feature, one weight for each output. */
export type LinearModel = Partial<Record<string, number[]>>;

/** Returns the outputs of `model`. Features that it was not trained on have no effect. */
export function predictOutputs(model: LinearModel, features: Features): number[] {
  const outputs: number[] = [];
  for (const [name, value] of features) {
    model[name]?.forEach((weight, outputIndex) => {
      outputs[outputIndex] = (outputs[outputIndex] ?? 0) + weight * value;
    });
  }
  return outputs;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
