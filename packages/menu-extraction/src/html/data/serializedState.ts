import { isDataObject } from './dataObject';

const MAX_DEPTH = 32;
/** Enough for the prices and allergens of an item that is referenced again. It also ends cycles. */
const MAX_REPEATED_DEPTH = 2;
const MAX_VALUE_COUNT = 500_000;

/**
 * Returns a copy of `root` in which `resolveValue` has replaced every value, or undefined if the
 * copy would exceed MAX_VALUE_COUNT.
 */
function expandValues(root: unknown, resolveValue: (value: unknown) => unknown): unknown {
  const visitedTargets = new Set<object>();
  let valueCount = 0;

  function expandValue(value: unknown, maxDepth: number): unknown {
    const target = resolveValue(value);
    valueCount += 1;
    if (typeof target !== 'object' || target === null) return target;
    if (maxDepth === 0 || valueCount > MAX_VALUE_COUNT) return undefined;
    const depth = Math.min(
      maxDepth - 1,
      visitedTargets.has(target) ? MAX_REPEATED_DEPTH : Infinity
    );
    visitedTargets.add(target);
    if (Array.isArray(target)) return target.map((element) => expandValue(element, depth));
    return Object.fromEntries(
      Object.entries(target).map(([key, child]) => [key, expandValue(child, depth)])
    );
  }

  const copy = expandValue(root, MAX_DEPTH);
  return valueCount > MAX_VALUE_COUNT ? undefined : copy;
}

/** Nuxt lists every value once and refers to it by index. `["Reactive", index]` is a wrapper. */
export function decodeNuxtPayload(payload: unknown): unknown {
  const getEntry = (index: unknown): unknown =>
    Array.isArray(payload) && typeof index === 'number' ? payload[index] : index;
  return expandValues(0, (index) => {
    let entry = getEntry(index);
    for (let depth = 0; depth < MAX_DEPTH; depth += 1) {
      if (!Array.isArray(entry) || typeof entry[0] !== 'string') return entry;
      entry = getEntry(entry[1]);
    }
    return undefined;
  });
}

/** Astro wraps each value of an island's properties as `[type, value]`. */
export function decodeAstroProps(props: unknown): unknown {
  return expandValues(props, (value) => (Array.isArray(value) ? value[1] : value));
}

/** Apollo stores objects under "Type:id" and refers to them as `{__ref}`. Other values are kept. */
export function decodeApolloCache(cache: unknown): unknown {
  if (!isDataObject(cache)) return cache;
  const isCache = Object.entries(cache).some(
    ([key, entry]) => key.includes(':') && isDataObject(entry) && '__typename' in entry
  );
  const resolveReference = (value: unknown) =>
    isDataObject(value) && typeof value.__ref === 'string' ? cache[value.__ref] : value;
  return (isCache && expandValues(cache, resolveReference)) || cache;
}
