import { foldText, formatInteger, type Dish, type Range } from '@dishvane/core';

import { formatMenuName } from './formatMenuName';

export function formatRange({ min, max }: Range): string {
  return min === max ? formatInteger(min) : `${formatInteger(min)}–${formatInteger(max)}`;
}

export function formatCalories({ analysis: { nutrition } }: Dish): string {
  return `≈ ${formatRange(nutrition.kcal)} kcal`;
}

/** Returns the English name, unless the printed one contains it, and the price. */
export function formatSubtitle({ name, translatedName, alternateName, price }: Dish): string {
  const secondName = translatedName ?? alternateName;
  const isDistinct =
    secondName !== null && !` ${foldText(name)} `.includes(` ${foldText(secondName)} `);
  return [isDistinct && formatMenuName(secondName), price].filter(Boolean).join(' · ');
}
