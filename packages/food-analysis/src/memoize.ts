/** Bounds the memory of a cache whose keys come from menu text. */
const MAX_CACHE_SIZE = 50_000;

/** Returns a function that calls `createValue` on its first call and then returns that value. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/**
 * Caches `computeValue` by its argument; an undefined result is recomputed. The cache is cleared
 * at `MAX_CACHE_SIZE` entries.
 */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(key, value);
    return value;
  };
}
