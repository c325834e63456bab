export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first of `items` that has the highest value. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
