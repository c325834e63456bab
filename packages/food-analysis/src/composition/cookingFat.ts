import type { CookingMethod } from '@dishvane/core';

import { sumBy } from '../collections';
import { getFood, hasRole, isKindOf } from '../knowledge/foods';
import { createPart, flattenParts, type Part } from './parts';

/** The least fat with which a restaurant cooks a main course in a pan, wok or pot. */
const MIN_COOKING_FAT_G = 15;
/** Pasta is finished with further oil or butter. */
const MIN_PASTA_FAT_G = 25;
/** Pasta whose record has no sauce. */
export const PLAIN_PASTA_IDS = ['pasta', 'gnocchi'];
const FATLESS_METHODS: CookingMethod[] = ['raw', 'steamed', 'boiled', 'grilled', 'smoked'];
/** Foods that are served as they are, or that cook in their own fat. */
const READY_FOOD_IDS = [
  'beef_steak',
  'lamb_chop',
  'bread',
  'cheese',
  'cured_pork',
  'cold_cut',
  'sausage',
  'smoked_salmon',
  'oat',
];

/** Returns the oil of a main that has no recipe, and whose printed foods omit what it is cooked in. */
export function listCookingFatParts(
  parts: readonly Part[],
  methods: readonly CookingMethod[]
): Part[] {
  const [head] = parts;
  const oil = getFood('vegetable_oil');
  const isCookedInFat =
    head?.food.kind === 'ingredient' &&
    hasRole(head.food, 'protein', 'vegetable', 'starch') &&
    !isKindOf(head.food, ...READY_FOOD_IDS) &&
    !methods.some((method) => FATLESS_METHODS.includes(method));
  const isPasta = head !== undefined && isKindOf(head.food, ...PLAIN_PASTA_IDS);
  if (!oil || !(isCookedInFat || isPasta)) return [];
  const fats = flattenParts(parts).filter(({ food }) => hasRole(food, 'fat'));
  const missingG =
    (isPasta ? MIN_PASTA_FAT_G : MIN_COOKING_FAT_G) - sumBy(fats, ({ weightG }) => weightG);
  const { menuText } = head;
  return missingG > 0
    ? [createPart(oil, missingG, { level: 'typical', source: 'cuisine', menuText })]
    : [];
}
