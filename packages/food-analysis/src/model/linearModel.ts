import { memoizeByKey } from '../memoize';

/** Sparse inputs: the value of each feature that a dish has. */
export type Features = Map<string, number>;

/** Per feature, one weight for each output. */
export type LinearModel = Partial<Record<string, number[]>>;

/** A map finds a freshly built feature name faster than an object does. */
const getWeightMap = memoizeByKey((model: LinearModel) => new Map(Object.entries(model)));

/** Returns the outputs of `model`. Features that it was not trained on have no effect. */
export function predictOutputs(model: LinearModel, features: Features): number[] {
  const outputs: number[] = [];
  const weightMap = getWeightMap(model);
  features.forEach((value, name) => {
    const weights = weightMap.get(name) ?? [];
    for (let outputIndex = 0; outputIndex < weights.length; outputIndex++) {
      outputs[outputIndex] = (outputs[outputIndex] ?? 0) + (weights[outputIndex] ?? 0) * value;
    }
  });
  return outputs;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
