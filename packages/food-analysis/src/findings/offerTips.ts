import { formatList, isPresent, type Modification } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { violatesDiet } from '../composition/applyExclusions';
import type { Leaf } from '../composition/leaves';
import { hasRole, isKindOf, type Food } from '../knowledge/foods';
import { isAlternativeFood, isAlternativeTo } from '../lexicon/substitutes';
import type { Exclusion } from '../parsing/exclusions';
import type { Offer } from '../parsing/offers';

function isExcluded({ ingredient }: Leaf, exclusion: Exclusion): boolean {
  return (
    violatesDiet(ingredient, exclusion) ||
    isKindOf(ingredient, ...exclusion.foodIds) ||
    ingredient.allergens.some((allergen) => exclusion.allergens.includes(allergen))
  );
}

function isReplacedBy({ path, part }: Leaf, offeredFood: Food): boolean {
  return [...path, part].some(
    ({ food }) =>
      isAlternativeTo(offeredFood, food) ||
      isKindOf(food, offeredFood.id) ||
      (hasRole(food, 'bread') && hasRole(offeredFood, 'bread'))
  );
}

/** Returns the tip for an offered variant of the dish. A paid addition gives none. */
export function describeOffer({ phrases }: Offer, leaves: readonly Leaf[]): Modification[] {
  const exclusions = phrases.flatMap((phrase) => phrase.exclusions);
  const foods = phrases
    .filter(({ status }) => status !== 'stated')
    .flatMap(({ words }) => words.flatMap(({ food }) => food ?? []));
  if (exclusions.length === 0 && !foods.some(isAlternativeFood)) return [];

  const foodNames = removeDuplicates(foods.map(({ name }) => name));
  const labels = removeDuplicates(
    exclusions.map(({ label }) => label.replace(/ option$/, ''))
  ).filter((label) => !foodNames[0]?.includes(label));
  const article = /^[aeiou]/.test(labels[0] ?? '') ? 'an' : 'a';
  const subject =
    foods.length === 0
      ? `${article} ${formatList(labels, 'or')} version`
      : `${formatList(labels, 'or')} ${formatList(foodNames, 'or')}`.trim();
  const removedLeaves = leaves.filter(
    (leaf) =>
      isPresent(leaf) &&
      (exclusions.length === 0 || exclusions.some((exclusion) => isExcluded(leaf, exclusion))) &&
      (foods.length === 0 || foods.some((food) => isReplacedBy(leaf, food)))
  );
  return [
    {
      kind: 'offer',
      text: `The menu offers ${subject} on request.`,
      removedIngredientIds: removeDuplicates(removedLeaves.map(({ ingredient }) => ingredient.id)),
      savedKcal: 0,
      savedCarbsG: 0,
    },
  ];
}
