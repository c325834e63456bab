import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Returns the distributions that training draws from, all determined by `seed`. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getFraction = () => uniformFloat32(generator);
  const getNumber = (min: number, max: number) => min + (max - min) * getFraction();
  const getInteger = (min: number, max: number) => Math.floor(getNumber(min, max + 1));
  const pickElement = <T>(elements: readonly T[]): T => {
    const element = elements[getInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  };
  return {
    getNumber,
    getInteger,
    pickElement,
    getBoolean: (probability: number) => getFraction() < probability,
    /** Returns an approximately normal value with mean 0 and standard deviation `deviation`. */
    getNoise: (deviation: number) =>
      2 * deviation * (getFraction() + getFraction() + getFraction() - 1.5),
    /** Picks a key of `weights`, whose values are integers. */
    pickWeighted: <Key extends string>(weights: Record<Key, number>): Key =>
      // Object.keys loses the key type.
      pickElement(
        (Object.keys(weights) as Key[]).flatMap((key) => new Array<Key>(weights[key]).fill(key))
      ),
  };
}
