/** Returns the element with the lowest finite cost. */
export function findMinimum<T>(
  elements: Iterable<T>,
  getCost: (element: T) => number
): T | undefined {
  let minimum: T | undefined;
  let minimumCost = Infinity;
  for (const element of elements) {
    const cost = getCost(element);
    if (cost < minimumCost) {
      minimum = element;
      minimumCost = cost;
    }
  }
  return minimum;
}

export function calculateSum<T>(
  elements: readonly T[],
  getValue: (element: T) => number | boolean
): number {
  let sum = 0;
  for (const element of elements) sum += Number(getValue(element));
  return sum;
}

/** Returns 0 for an empty `elements`. */
export function calculateMean<T>(
  elements: readonly T[],
  getValue: (element: T) => number | boolean
): number {
  return calculateSum(elements, getValue) / Math.max(1, elements.length);
}

/** Returns 0 for an empty `values`. */
export function calculateMedian(values: readonly number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Caches the results of `compute` without a limit, so its keys must come from a small set. */
export function memoizeByKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key)!;
  };
}
