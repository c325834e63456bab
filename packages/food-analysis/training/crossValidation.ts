import { createHash } from 'node:crypto';

const FOLD_COUNT = 5;

/** Branches of one chain in several countries, "Taco Bell (UK)" and "(US)", share a fold. */
function getFoldIndex(restaurant: string): number {
  const chain = restaurant.replace(/ \(\w+\)$/, '');
  return createHash('sha256').update(chain).digest().readUInt32BE() % FOLD_COUNT;
}

/** Pairs each of `examples` with a model that was trained without the example's restaurant. */
export function trainHeldOutModels<Example extends { restaurant: string }, Model>(
  examples: readonly Example[],
  trainModel: (examples: Example[]) => Model
): { example: Example; model: Model }[] {
  const foldIndexes = examples.map(({ restaurant }) => getFoldIndex(restaurant));
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const model = trainModel(examples.filter((_, at) => foldIndexes[at] !== foldIndex));
    return examples
      .filter((_, at) => foldIndexes[at] === foldIndex)
      .map((example) => ({ example, model }));
  }).flat();
}
