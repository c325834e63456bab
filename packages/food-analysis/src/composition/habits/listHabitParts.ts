import { isPresent } from '@dishvane/core';

import { removeDuplicates } from '../../collections';
import { getFood, hasRole, isKindOf } from '../../knowledge/foods';
import { hasTerm } from '../../parsing/words';
import type { Mention } from '../mentions';
import { createPart, flattenParts, type Part } from '../parts';
import { ASIAN_HABITS } from './asianHabits';
import type { Preparation } from './kitchenHabit';
import { WESTERN_HABITS } from './westernHabits';

const KITCHEN_HABITS = [...ASIAN_HABITS, ...WESTERN_HABITS];

/** Returns the foods of each matching `KitchenHabit` that `parts` lack, as possible parts. */
export function listHabitParts(
  head: Mention | undefined,
  parts: readonly Part[],
  context: Pick<Preparation, 'methods' | 'printedMethods' | 'cuisines' | 'menuCuisine' | 'language'>
): Part[] {
  if (!head) return [];
  const allParts = flattenParts(parts);
  const foods = allParts.filter(isPresent).map(({ food }) => food);
  const hasVeganProtein = allParts.some(
    ({ mention }) =>
      mention?.role === 'protein' && mention.phrase.exclusions.some(({ diet }) => diet === 'vegan')
  );
  const preparation = {
    ...context,
    head: head.food,
    foods,
    hasVeganProtein,
    hasFlavouredSauce: allParts.some(
      ({ food, mention }) =>
        mention?.role === 'sauce' && hasRole(food, 'seasoning', 'vegetable', 'drink')
    ),
    hasVegetablePuree: allParts.some(
      ({ food, mention }) =>
        mention &&
        hasRole(food, 'vegetable', 'starch') &&
        !isKindOf(food, 'tomato', 'avocado', 'cucumber') &&
        hasTerm(mention.phrase.words, 'puree', 'mashed', 'cream_form')
    ),
    isFilling: head.phrase.field === 'section',
  };
  const habits = KITCHEN_HABITS.filter(({ appliesTo }) => appliesTo(preparation));
  return removeDuplicates(habits.flatMap(({ foodIds }) => foodIds))
    .flatMap((foodId) => getFood(foodId) ?? [])
    .filter((food) => !allParts.some((part) => part.food === food))
    .map((food) =>
      createPart(food, 0, { level: 'possible', source: 'cuisine', menuText: head.word.text })
    );
}
