export type Random = ReturnType<typeof createRandom>;

/** Returns a deterministic generator: a counter passed through an integer hash. */
export function createRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x2c9277b5);
  const getFraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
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
