import { SPARSE_VALUE } from '../src/model/features';
import { computeOutput, computeSigmoid, type Features, type Network } from '../src/model/network';

interface Example {
  restaurant: string;
  features: Features;
  /** One value per output; undefined where the restaurant publishes none. */
  targets: (number | undefined)[];
}

export interface TrainingOptions {
  /** A multiple of four; see `UNITS_PER_BLOCK`. */
  hiddenCount: number;
  epochCount: number;
  learningRate: number;
  /** Shrinks a feature's weights at each use, divided by the number of restaurants that have it. */
  weightDecay: number;
  /** The probabilities that a step omits a sparse feature and a hidden unit. */
  dropout: { input: number; hidden: number };
  /** Adds an input per restaurant, which absorbs its habits and is not part of the result. */
  hasRestaurantInput?: boolean;
  /** Returns the derivative of the loss with respect to `output`. */
  getGradient: (output: number, target: number) => number;
}

interface Sample {
  inputs: { weights: Float64Array; value: number; decay: number }[];
  targets: Example['targets'];
}

/** A feature of fewer restaurants describes those restaurants rather than the food. */
const MIN_RESTAURANT_COUNT = 4;
const MAX_EXAMPLE_WEIGHT = 1.5;
/** The output layer is updated at every step, so it needs a lower rate than a sparse feature. */
const OUTPUT_RATE_FACTOR = 0.07;
const INITIAL_INPUT_RANGE = 0.1;
const INITIAL_OUTPUT_GAIN = 4;
const MAX_SIGNED_BYTE = 127;
const RANDOM_SEED = 1;

export function computeLogisticGradient(logit: number, target: number): number {
  return computeSigmoid(logit) - target;
}

/** Returns a seeded linear congruential generator of numbers from 0 to 1. */
function createRandom(): () => number {
  const state = Uint32Array.of(RANDOM_SEED);
  return () => {
    state[0] = Math.imul(state[0] ?? 0, 1_664_525) + 1_013_904_223;
    return state[0] / 2 ** 32;
  };
}

function countRestaurantsByFeature(examples: readonly Example[]): Map<string, number> {
  const restaurantsByFeature = new Map<string, Set<string>>();
  for (const { features, restaurant } of examples) {
    for (const name of features.flatMap((group) => [...group.keys()])) {
      restaurantsByFeature.set(
        name,
        (restaurantsByFeature.get(name) ?? new Set<string>()).add(restaurant)
      );
    }
  }
  const counts = Array.from(restaurantsByFeature, ([name, { size }]) => [name, size] as const);
  return new Map(counts.filter(([, count]) => count >= MIN_RESTAURANT_COUNT));
}

/** Returns the inverse root of each restaurant's size, a weight that lets no chain dominate. */
function getRestaurantWeights(examples: readonly Example[]): Map<string, number> {
  const sizes = new Map<string, number>();
  for (const { restaurant } of examples) sizes.set(restaurant, (sizes.get(restaurant) ?? 0) + 1);
  const meanSize = examples.length / sizes.size;
  return new Map(
    Array.from(sizes, ([restaurant, size]) => [
      restaurant,
      Math.min(MAX_EXAMPLE_WEIGHT, Math.sqrt(meanSize / size)),
    ])
  );
}

/** Sets `target` to `targetScale * target + sourceScale * source`. */
function addScaledVector(
  target: Float64Array,
  source: Float64Array,
  sourceScale: number,
  targetScale = 1
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) * targetScale + (source[index] ?? 0) * sourceScale;
  }
}

/** Returns a function that updates `outputWeights` and a sample's input weights by one step. */
function createGradientStep(
  outputWeights: readonly Float64Array[],
  { hiddenCount, dropout, getGradient }: TrainingOptions,
  getRandom: () => number
) {
  const hiddenSums = new Float64Array(hiddenCount);
  const hiddenGradients = new Float64Array(hiddenCount);
  const hiddenScale = 1 / (1 - dropout.hidden);
  const scaleInput = (value: number) =>
    value === SPARSE_VALUE ? value / (1 - dropout.input) : value;

  return ({ inputs, targets }: Sample, stepSize: number): void => {
    const activeInputs = inputs.filter(
      ({ value }) => value !== SPARSE_VALUE || getRandom() >= dropout.input
    );
    hiddenSums.fill(0);
    for (const { weights, value } of activeInputs) {
      addScaledVector(hiddenSums, weights, scaleInput(value) * hiddenScale);
    }
    for (let unit = 0; unit < hiddenCount; unit++) {
      if (getRandom() < dropout.hidden) hiddenSums[unit] = 0;
      hiddenSums[unit] = Math.max(0, hiddenSums[unit] ?? 0);
    }

    hiddenGradients.fill(0);
    outputWeights.forEach((weights, outputIndex) => {
      const target = targets[outputIndex];
      if (target === undefined) return;
      const gradient = getGradient(computeOutput(weights, hiddenSums), target);
      addScaledVector(hiddenGradients, weights, gradient * hiddenScale);
      addScaledVector(weights, hiddenSums, -stepSize * OUTPUT_RATE_FACTOR * gradient);
    });
    for (let unit = 0; unit < hiddenCount; unit++) {
      if (hiddenSums[unit] === 0) hiddenGradients[unit] = 0;
    }
    for (const { weights, value, decay } of activeInputs) {
      addScaledVector(
        weights,
        hiddenGradients,
        -stepSize * scaleInput(value),
        1 - stepSize * decay
      );
    }
  };
}

function quantizeNetwork(
  weightsByFeature: ReadonlyMap<string, Float64Array>,
  outputWeights: readonly Float64Array[]
): Network {
  const inputWeights = [...weightsByFeature.values()].flatMap((weights) => [...weights]);
  const maxWeight = inputWeights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const scale = maxWeight / MAX_SIGNED_BYTE;
  const bytes = Int8Array.from(inputWeights, (weight) => Math.round(weight / scale));
  return {
    featureNames: [...weightsByFeature.keys()],
    inputWeights: Buffer.from(bytes.buffer).toString('base64'),
    outputWeights: outputWeights.map((weights) => Array.from(weights, (weight) => weight * scale)),
  };
}

/** Fits a network by seeded stochastic gradient descent with a linearly decreasing rate. */
export function trainNetwork(examples: readonly Example[], options: TrainingOptions): Network {
  const { hiddenCount, epochCount, learningRate, weightDecay, hasRestaurantInput } = options;
  const getRandom = createRandom();
  const createWeights = (range: number) =>
    Float64Array.from({ length: hiddenCount }, () => (getRandom() - 0.5) * range);
  const createInputWeights = (names: Iterable<string>) =>
    new Map(Array.from(names, (name) => [name, createWeights(INITIAL_INPUT_RANGE)]));

  const restaurantCounts = countRestaurantsByFeature(examples);
  const sampleWeights = getRestaurantWeights(examples);
  const weightsByFeature = createInputWeights(restaurantCounts.keys());
  const weightsByRestaurant = createInputWeights(hasRestaurantInput ? sampleWeights.keys() : []);
  const outputWeights = (examples[0]?.targets ?? []).map(() =>
    createWeights(INITIAL_OUTPUT_GAIN / Math.sqrt(hiddenCount))
  );
  const samples = examples.map(({ restaurant, features, targets }) => {
    const inputs: Sample['inputs'] = [];
    const addInput = (weights: Float64Array | undefined, value: number, count?: number) => {
      const decay = weightDecay / (count ?? MIN_RESTAURANT_COUNT);
      if (weights) inputs.push({ weights, value, decay });
    };
    for (const group of features) {
      for (const [name, value] of group) {
        addInput(weightsByFeature.get(name), value, restaurantCounts.get(name));
      }
    }
    addInput(weightsByRestaurant.get(restaurant), 1);
    return { inputs, targets, sampleWeight: sampleWeights.get(restaurant) ?? 1, sortKey: 0 };
  });

  const applyGradientStep = createGradientStep(outputWeights, options, getRandom);
  const stepCount = epochCount * samples.length;
  let remainingStepCount = stepCount;
  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const sample of samples) sample.sortKey = getRandom();
    samples.sort((left, right) => left.sortKey - right.sortKey);
    for (const sample of samples) {
      const stepSize = (learningRate * sample.sampleWeight * remainingStepCount--) / stepCount;
      applyGradientStep(sample, stepSize);
    }
  }
  return quantizeNetwork(weightsByFeature, outputWeights);
}
