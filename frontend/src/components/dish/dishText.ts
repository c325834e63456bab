import { foldText, formatInteger, type Dish, type Range } from '@dishvane/core';

export function formatRange({ min, max }: Range): string {
  return min === max ? formatInteger(min) : `${formatInteger(min)}–${formatInteger(max)}`;
}

export function formatCalories({ analysis: { nutrition } }: Dish): string {
  return `≈ ${formatRange(nutrition.kcal)} kcal`;
}

/** Returns the English name, where it differs from the printed one, and the price. */
export function formatSubtitle({ name, translatedName, alternateName, price }: Dish): string {
  const secondName = translatedName ?? alternateName;
  const isDistinct = secondName !== null && foldText(secondName) !== foldText(name);
  return [isDistinct && secondName, price].filter(Boolean).join(' · ');
}
