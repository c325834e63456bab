import type { MenuItem } from '@dishvane/core';

import { createNameKey } from '../text/characters';

function isFurtherSize(item: MenuItem, first: MenuItem): boolean {
  const getMarks = ({ printedAllergens, dietMarks, hasUnreadText }: MenuItem) =>
    JSON.stringify([printedAllergens, dietMarks, hasUnreadText]);
  return (
    item.quantityText !== null &&
    item.quantityText !== first.quantityText &&
    item.section === first.section &&
    createNameKey(item.name) === createNameKey(first.name) &&
    createNameKey(first.description ?? '').startsWith(createNameKey(item.description ?? '')) &&
    getMarks(item) === getMarks(first)
  );
}

/** Keeps the first of consecutive `items` that differ only in quantity and price. */
export function mergeSizes(items: readonly MenuItem[]): MenuItem[] {
  return items.filter((item, index) => index === 0 || !isFurtherSize(item, items[index - 1]!));
}
