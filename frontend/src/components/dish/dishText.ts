import { foldText, formatInteger, type Dish, type Range } from '@dishvane/core';

import { formatMenuName } from './formatMenuName';

export function formatRange({ min, max }: Range): string {
  return min === max ? formatInteger(min) : `${formatInteger(min)}–${formatInteger(max)}`;
}

export function formatCalories({ analysis: { nutrition } }: Dish): string {
  return `≈ ${formatRange(nutrition.kcal)} kcal`;
}

/**
 * Returns the English name, unless the printed one contains it, and the price. Without an English
 * name, `section` takes its place, because "Ham" under "Subs" is a sandwich.
 */
export function formatSubtitle(dish: Dish, section = dish.section): string {
  const { name, translatedName, alternateName, price } = dish;
  const label = [translatedName ?? alternateName, section].find(
    (text) => text !== null && !` ${foldText(name)} `.includes(` ${foldText(text)} `)
  );
  return [label && formatMenuName(label), price].filter(Boolean).join(' · ');
}
