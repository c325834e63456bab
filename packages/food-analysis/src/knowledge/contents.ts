import { dietClassSchema, type AllergenId, type DietClass } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { memoizeByKey } from '../memoize';
import { getFood, hasRole, isKindOf, isRecipe, type Food } from './foods';
import type { Ingredient } from './ingredients';

/** Bounds the expansion of a recipe that contains itself. */
export const MAX_RECIPE_DEPTH = 6;
const MIN_BASE_WEIGHT_G = 40;

function expandFood(food: Food, depth: number): Ingredient[] {
  if (!isRecipe(food)) return [food];
  const parts = depth < MAX_RECIPE_DEPTH ? [...food.typical.keys()] : [];
  return parts.flatMap((id) => getFood(id) ?? []).flatMap((part) => expandFood(part, depth + 1));
}

export const listTypicalIngredients = memoizeByKey((food: Food) => expandFood(food, 0));

export function listTypicalAllergens(food: Food): AllergenId[] {
  return removeDuplicates(listTypicalIngredients(food).flatMap(({ allergens }) => allergens));
}

/** Returns 0 for vegan, 1 for vegetarian and 2 for omnivore. */
export function getDietRank(dietClass: DietClass): number {
  return dietClassSchema.options.indexOf(dietClass);
}

export function getTypicalDietRank(food: Food): number {
  return Math.max(
    0,
    ...listTypicalIngredients(food).map(({ dietClass }) => getDietRank(dietClass))
  );
}

/** Returns whether `food` is, or has as one of its own parts, a bread or a starch. */
export const hasBase = memoizeByKey((food: Food): boolean => {
  const parts = isRecipe(food)
    ? [...food.typical].filter(([, grams]) => grams >= MIN_BASE_WEIGHT_G)
    : [];
  return [food, ...parts.flatMap(([id]) => getFood(id) ?? [])].some((part) =>
    hasRole(part, 'bread', 'starch')
  );
});

export function containsFood(food: Food, foodId: string): boolean {
  return listTypicalIngredients(food).some((ingredient) => isKindOf(ingredient, foodId));
}
