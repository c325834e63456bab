import { calculateSum, findMinimum } from '../collections';

/** Returns the value at which the cumulative weight reaches `fraction`; 0 for no items. */
export function calculateWeightedQuantile<Item>(
  items: readonly Item[],
  fraction: number,
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number
): number {
  let remainingWeight = fraction * calculateSum(items, getWeight);
  for (const item of items.toSorted((left, right) => getValue(left) - getValue(right))) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}

/** Returns the first item with the highest finite value. */
export function findMaximum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): Item | undefined {
  return findMinimum(items, (item) => -getValue(item));
}
