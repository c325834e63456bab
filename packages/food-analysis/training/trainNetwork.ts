import { computeActivations, type Features, type Network } from '../src/model/network';

export interface Example {
  restaurant: string;
  features: Features;
  /** One value per output; undefined where the restaurant publishes none. */
  targets: (number | undefined)[];
}

export interface TrainingOptions {
  hiddenUnitCount: number;
  epochCount: number;
  learningRate: number;
  /** Shrinks a feature's weights at each use, divided by the number of restaurants that have it. */
  weightDecay: number;
  /** The probability that a feature is left out of an update. */
  dropoutRate: number;
  /** Returns the derivative of the loss with respect to `output`. */
  getGradient: (output: number, target: number) => number;
}

/** A feature of fewer restaurants describes those restaurants rather than the food. */
const MIN_RESTAURANT_COUNT = 3;
const INITIAL_INPUT_WEIGHT = 0.05;
const INITIAL_OUTPUT_WEIGHT = 0.3;
const RANDOM_SEED = 20_270_107;

/** Returns a seeded Lehmer generator of numbers between 0 and 1, so that training is repeatable. */
function createRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = RANDOM_SEED;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function countRestaurantsByFeature(examples: readonly Example[]): Map<string, number> {
  const restaurantsByFeature = new Map<string, Set<string>>();
  for (const { features, restaurant } of examples) {
    for (const name of features.keys()) {
      restaurantsByFeature.set(
        name,
        (restaurantsByFeature.get(name) ?? new Set<string>()).add(restaurant)
      );
    }
  }
  const counts = Array.from(restaurantsByFeature, ([name, { size }]) => [name, size] as const);
  return new Map(counts.filter(([, count]) => count >= MIN_RESTAURANT_COUNT));
}

/** Weighs each example by the inverse root of its restaurant's size, so that no chain dominates. */
function weighExamples(examples: readonly Example[]) {
  const sizes = new Map<string, number>();
  for (const { restaurant } of examples) sizes.set(restaurant, (sizes.get(restaurant) ?? 0) + 1);
  const meanSize = examples.length / sizes.size;
  return examples.map(({ restaurant, features, targets }) => ({
    features: [...features],
    targets,
    weight: Math.min(1.5, Math.sqrt(meanSize / (sizes.get(restaurant) ?? 1))),
  }));
}

/** Fits a network by stochastic gradient descent with a linearly decreasing learning rate. */
export function trainNetwork(examples: readonly Example[], options: TrainingOptions): Network {
  const { hiddenUnitCount, epochCount, learningRate, weightDecay, dropoutRate, getGradient } =
    options;
  const getRandom = createRandom();
  const outputCount = examples[0]?.targets.length ?? 0;
  const unitCount = outputCount + hiddenUnitCount;
  const restaurantCounts = countRestaurantsByFeature(examples);
  const createRow = (length: number, zeroCount: number, scale: number) =>
    Float64Array.from({ length }, (_, unit) =>
      unit < zeroCount ? 0 : (getRandom() * 2 - 1) * scale
    );
  const inputWeights = Object.fromEntries(
    Array.from(restaurantCounts.keys(), (name) => [
      name,
      createRow(unitCount, outputCount, INITIAL_INPUT_WEIGHT),
    ])
  );
  const outputWeights = Array.from({ length: outputCount }, () =>
    createRow(hiddenUnitCount, 0, INITIAL_OUTPUT_WEIGHT)
  );

  const updateWeights = (
    features: [string, number][],
    targets: Example['targets'],
    stepSize: number
  ) => {
    const activations = computeActivations({ inputWeights, outputWeights }, features);
    const gradients = new Float64Array(unitCount);
    outputWeights.forEach((row, output) => {
      const target = targets[output];
      const gradient = target === undefined ? 0 : getGradient(activations[output] ?? 0, target);
      gradients[output] = gradient;
      for (let unit = outputCount; unit < unitCount; unit++) {
        const activation = activations[unit] ?? 0;
        if (activation === 0) continue;
        const weight = row[unit - outputCount] ?? 0;
        gradients[unit] = (gradients[unit] ?? 0) + gradient * weight;
        row[unit - outputCount] = weight - stepSize * gradient * activation;
      }
    });
    for (const [name, value] of features) {
      const row = inputWeights[name];
      if (!row) continue;
      const retention = 1 - (stepSize * weightDecay) / (restaurantCounts.get(name) ?? 1);
      for (let unit = 0; unit < unitCount; unit++) {
        row[unit] = (row[unit] ?? 0) * retention - stepSize * value * (gradients[unit] ?? 0);
      }
    }
  };

  const weightedExamples = weighExamples(examples);
  const stepCount = epochCount * examples.length;
  let remainingStepCount = stepCount;
  for (let epoch = 0; epoch < epochCount; epoch++) {
    const shuffledExamples = weightedExamples
      .map((example) => ({ example, sortKey: getRandom() }))
      .sort((left, right) => left.sortKey - right.sortKey);
    for (const { example } of shuffledExamples) {
      const keptFeatures = example.features
        .filter(() => getRandom() >= dropoutRate)
        .map(([name, value]): [string, number] => [name, value / (1 - dropoutRate)]);
      updateWeights(
        keptFeatures,
        example.targets,
        (learningRate * example.weight * remainingStepCount--) / stepCount
      );
    }
  }
  return { inputWeights, outputWeights };
}
