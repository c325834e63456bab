import { clampValue, isPresent, type CookingMethod } from '@dishvane/core';

import { removeDuplicates, sumBy } from '../collections';
import { getFood, isKindOf, isRecipe } from '../knowledge/foods';
import { hasConnector, type Phrase } from '../parsing/phrases';
import type { Word } from '../parsing/words';
import { createPart, flattenParts, getWeightG, markPossible, type Part } from './parts';

/** The weight of food for which a modifier's `typical` grams are given. */
const REFERENCE_WEIGHT_G = 180;
const MIN_ADDITION_SCALE = 0.15;
const MAX_ADDITION_SCALE = 1.2;
/** The method of a lighter part, such as crispy onions, is not a method of the dish. */
const MIN_METHOD_WEIGHT_G = 70;

function createAdditions({ modifier, text: menuText }: Word, targets: readonly Part[]): Part[] {
  const presentParts = flattenParts(targets).filter(isPresent);
  const isCooked = targets.some(
    ({ food }) => modifier?.method && isRecipe(food) && food.methods.length > 0
  );
  const scale = clampValue(
    sumBy(targets, getWeightG) / REFERENCE_WEIGHT_G,
    MIN_ADDITION_SCALE,
    MAX_ADDITION_SCALE
  );
  const typicalParts = Object.entries(modifier?.typical ?? {}).flatMap(([foodId, grams]) => {
    const food = getFood(foodId);
    if (!food || presentParts.some((part) => isKindOf(part.food, foodId))) return [];
    const weightG = grams * (isCooked ? MIN_ADDITION_SCALE : scale);
    return createPart(food, weightG, { level: 'typical', source: 'modifier', menuText });
  });
  const possibleParts = (isCooked ? [] : (modifier?.possible ?? []))
    .flatMap((foodId) => getFood(foodId) ?? [])
    .map((food) => createPart(food, 0, { level: 'possible', source: 'modifier', menuText }));
  return [...typicalParts, ...possibleParts];
}

/** Returns the parts that the modifiers of `phrases` add, and the cooking methods of the dish. */
export function applyModifiers(
  parts: readonly Part[],
  phrases: readonly Phrase[]
): { additions: Part[]; methods: CookingMethod[] } {
  const allParts = flattenParts(parts).filter(isPresent);
  const printedParts = allParts.filter((part) => part.mention);
  const additions: Part[] = [];
  const methods: CookingMethod[] = [];
  const appliedModifiers = new Set();
  let hasPrintedHeadMethod = false;
  const alternativeWords = phrases
    .filter(({ status }) => status === 'alternative')
    .flatMap(({ words }) => words);
  additions.push(...alternativeWords.flatMap((word) => createAdditions(word, [])));
  additions.forEach(markPossible);
  for (const phrase of phrases.filter(({ status }) => status === 'stated')) {
    const phraseParts = printedParts.filter(({ mention }) => mention?.phrase === phrase);
    const targets = phraseParts.length > 0 ? phraseParts : parts.slice(0, 1);
    const isHead = targets.some((part) => part === parts[0]);
    // Taquitos that are "filled with grilled chicken" are still fried.
    const describesFilling = phrase.field === 'description' && hasConnector(phrase, 'with');
    for (const word of phrase.words) {
      if (!word.modifier || appliedModifiers.has(word.modifier)) continue;
      appliedModifiers.add(word.modifier);
      additions.push(...createAdditions(word, targets));
      const { method } = word.modifier;
      if (method && (isHead || sumBy(targets, getWeightG) >= MIN_METHOD_WEIGHT_G))
        methods.push(method);
      hasPrintedHeadMethod ||=
        isHead && !describesFilling && ['grilled', 'baked', 'steamed'].includes(method ?? '');
    }
  }
  const recipeMethods = allParts.flatMap((part) => {
    const counts =
      part === parts[0] ? !hasPrintedHeadMethod : getWeightG(part) >= MIN_METHOD_WEIGHT_G;
    return isRecipe(part.food) && counts ? part.food.methods : [];
  });
  return { additions, methods: removeDuplicates([...methods, ...recipeMethods]) };
}
