import type { CuisineId, LanguageCode } from '@dishvane/core';

import { getFood, hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { MODIFIERS } from '../lexicon/terms';
import type { ParsedItem } from '../parsing/parseItem';
import type { Mention } from './mentions';
import { createPart, markPossible, type Part } from './parts';

/** Cuisines whose staple sauces are in most dishes without being printed, by the menu's language. */
export const CUISINES_BY_LANGUAGE: Partial<Record<LanguageCode, CuisineId>> = {
  zh: 'chinese',
  ja: 'japanese',
  ko: 'korean',
  th: 'thai',
  vi: 'vietnamese',
};

const COMPANION_IDS = {
  pasta: 'parmesan',
  bread_roll: 'butter',
  noodle: 'soy_sauce',
  rice_noodle: 'soy_sauce',
};

/** Returns the cuisine that the language implies for a savoury dish without a known recipe. */
export function getImpliedCuisine(
  { nameWords }: ParsedItem,
  head: Mention | undefined
): CuisineId | undefined {
  const isComposed =
    head &&
    (isRecipe(head.food)
      ? ['soup', 'stew', 'skewer', 'stir_fry'].includes(head.food.id)
      : hasRole(head.food, 'protein', 'vegetable', 'starch')) &&
    !isKindOf(head.food, 'pasta') &&
    nameWords.words.some(
      (word) => word.start !== head.word.start && (word.food ?? word.modifier?.method)
    );
  return isComposed ? CUISINES_BY_LANGUAGE[nameWords.language] : undefined;
}

/** Returns the staples of `cuisine` as possible parts. */
export function listCuisineParts(cuisine: CuisineId | undefined, menuText: string): Part[] {
  return (MODIFIERS.get(cuisine ?? '')?.possible ?? [])
    .flatMap((foodId) => getFood(foodId) ?? [])
    .map((food) => createPart(food, 0, { level: 'possible', source: 'cuisine', menuText }));
}

/** Returns the unprinted foods that often come with `head`, such as grated cheese with pasta. */
export function listCompanionParts(head: Mention | undefined): Part[] {
  if (!head) return [];
  return Object.entries(COMPANION_IDS)
    .flatMap(([foodId, companionId]) =>
      head.phrase.words.some(({ food }) => food && isKindOf(food, foodId))
        ? (getFood(companionId) ?? [])
        : []
    )
    .map((food) =>
      createPart(food, 0, { level: 'possible', source: 'cuisine', menuText: head.word.text })
    );
}

/** Returns the other ingredients that an ambiguous word can name, if they have further allergens. */
export function listOtherSenseParts(mentions: readonly Mention[]): Part[] {
  return mentions.flatMap(({ food, word }) =>
    word.foods
      .filter(
        (other) =>
          !isRecipe(food) &&
          !isRecipe(other) &&
          other.allergens.some((allergen) => !food.allergens.includes(allergen))
      )
      .map((other) =>
        createPart(other, 0, { level: 'possible', source: 'modifier', menuText: word.text })
      )
  );
}

/** Returns the animal food that a probable imitation names, as a possible part. */
export function createLiteralSensePart({ food, word }: Mention): Part {
  // A part that is created as possible would omit the foods of its variants.
  const part = createPart(food, 0, { level: 'stated', source: 'uncertain', menuText: word.text });
  markPossible(part);
  return part;
}

/** Returns the unnamed animal product of a dish, which a vegan claim on the dish removes. */
export function listUnmarkedDishParts(menuText: string): Part[] {
  const food = getFood('animal_product');
  return food ? [createPart(food, 0, { level: 'possible', source: 'uncertain', menuText })] : [];
}

/** Returns the dish `food` without its default fillings, as a possible part. */
export function createPossibleBase(food: Food, source: Part['source'], menuText: string): Part {
  const part = createPart(food, 0, { level: 'possible', source, menuText });
  const isFilling = (child: Part) =>
    isRecipe(food) && food.replaceableIds.includes(child.food.id) && !hasRole(child.food, 'bread');
  return { ...part, parts: part.parts.filter((child) => !isFilling(child)) };
}
