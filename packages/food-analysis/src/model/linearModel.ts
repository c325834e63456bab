import { memoizeByKey } from '../memoize';

/** Sparse inputs: the value of each feature that a dish has. */
export type Features = Map<string, number>;

/** Per feature, one weight for each output. */
export type LinearModel = Partial<Record<string, number[]>>;

/** A map of typed arrays is faster to read than the parsed JSON. */
const compileModel = memoizeByKey((model: LinearModel) => ({
  weightsByFeature: new Map(
    Object.entries(model).map(([name, weights = []]) => [name, new Float64Array(weights)])
  ),
  outputCount: Object.values(model)[0]?.length ?? 0,
}));

/** Returns the outputs of `model`. Features that it was not trained on have no effect. */
export function predictOutputs(model: LinearModel, features: Features): number[] {
  const { weightsByFeature, outputCount } = compileModel(model);
  const outputs = new Array<number>(outputCount).fill(0);
  for (const [name, value] of features) {
    const weights = weightsByFeature.get(name);
    if (!weights) continue;
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      outputs[outputIndex] = (outputs[outputIndex] ?? 0) + (weights[outputIndex] ?? 0) * value;
    }
  }
  return outputs;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
