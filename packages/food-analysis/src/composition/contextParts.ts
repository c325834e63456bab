import type { CuisineId, LanguageCode } from '@dishvane/core';

import { getFood, hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import { MODIFIERS } from '../lexicon/terms';
import type { ParsedItem } from '../parsing/parseItem';
import type { Phrase } from '../parsing/phrases';
import type { Mention } from './mentions';
import { createPart, type Part } from './parts';

/** Cuisines whose staple sauces are in most dishes without being printed, by the menu's language. */
const CUISINES_BY_LANGUAGE: Partial<Record<LanguageCode, CuisineId>> = {
  zh: 'chinese',
  ja: 'japanese',
  ko: 'korean',
  th: 'thai',
  vi: 'vietnamese',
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

/** Returns the dishes of a mixed heading as possible parts: "Tuna" under "Sandwiches & wraps". */
export function listSectionParts(
  { phrases }: ParsedItem,
  appliedPhrases: readonly Phrase[],
  head: Mention | undefined
): Part[] {
  if (head && (head.food.kind === 'dish' || hasRole(head.food, 'bread', 'starch', 'drink')))
    return [];
  return phrases
    .filter((phrase) => phrase.status === 'stated' && !appliedPhrases.includes(phrase))
    .flatMap(({ words }) => words)
    .flatMap(({ food, text: menuText }) => {
      if (food?.kind !== 'dish') return [];
      const part = createPart(food, 0, { level: 'possible', source: 'section', menuText });
      const isFilling = (child: Part) =>
        food.replaceableIds.includes(child.food.id) && !hasRole(child.food, 'bread');
      return { ...part, parts: part.parts.filter((child) => !isFilling(child)) };
    });
}
