/** Bounds the memory of a cache whose keys come from menu text. */
const MAX_CACHE_SIZE = 50_000;

/** Returns a function that calls `createValue` on its first call and then returns that value. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Caches `computeValue` by its argument. The cache is cleared at `MAX_CACHE_SIZE` entries. */
export function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, { value: Value }>();
  return (key) => {
    let entry = cache.get(key);
    if (!entry) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      entry = { value: computeValue(key) };
      cache.set(key, entry);
    }
    return entry.value;
  };
}
