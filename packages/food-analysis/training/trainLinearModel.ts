import { sumBy } from '../src/collections';
import type { Features, LinearModel } from '../src/model/linearModel';

interface Example {
  restaurant: string;
  features: Features;
  /** One value per output; undefined where the restaurant publishes none. */
  targets: (number | undefined)[];
}

export interface TrainingOptions {
  learningRate: number;
  /** Shrinks a feature's weights at each use, divided by the number of restaurants that have it. */
  weightDecay: number;
  /** Returns the derivative of the loss with respect to `output`. */
  getGradient: (output: number, target: number) => number;
}

/** A feature of fewer restaurants describes those restaurants rather than the food. */
const MIN_RESTAURANT_COUNT = 4;
const MAX_EXAMPLE_WEIGHT = 1.5;
const EPOCH_COUNT = 10;
const RANDOM_SEED = 1;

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

/** Fits a model by stochastic gradient descent with a linearly decreasing learning rate. */
export function trainLinearModel(
  examples: readonly Example[],
  { learningRate, weightDecay, getGradient }: TrainingOptions
): LinearModel {
  const getRandom = createRandom();
  const restaurantCounts = countRestaurantsByFeature(examples);
  const restaurantWeights = getRestaurantWeights(examples);
  const model = Object.fromEntries(
    Array.from(restaurantCounts.keys(), (name) => [name, examples[0]?.targets.map(() => 0)])
  );
  const samples = examples.map(({ restaurant, features, targets }) => ({
    targets,
    sampleWeight: restaurantWeights.get(restaurant) ?? 1,
    sortKey: 0,
    inputs: [...features].flatMap(([name, value]) => {
      const weights = model[name];
      return weights
        ? { weights, value, decay: weightDecay / (restaurantCounts.get(name) ?? 1) }
        : [];
    }),
  }));

  const stepCount = EPOCH_COUNT * samples.length;
  let remainingStepCount = stepCount;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const sample of samples) sample.sortKey = getRandom();
    samples.sort((left, right) => left.sortKey - right.sortKey);
    for (const { inputs, targets, sampleWeight } of samples) {
      const stepSize = (learningRate * sampleWeight * remainingStepCount--) / stepCount;
      targets.forEach((target, outputIndex) => {
        if (target === undefined) return;
        const output = sumBy(inputs, ({ weights, value }) => (weights[outputIndex] ?? 0) * value);
        const gradient = getGradient(output, target);
        for (const { weights, value, decay } of inputs) {
          const weight = weights[outputIndex] ?? 0;
          weights[outputIndex] = weight - stepSize * (gradient * value + decay * weight);
        }
      });
    }
  }
  return model;
}
