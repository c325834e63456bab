import { isPresent } from '@dishvane/core';

import { sumBy } from '../collections';
import { containsFood, hasBase } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import { PLAIN_PASTA_IDS } from './cookingFat';
import { isMeatAlternative, resolveDefaultProteins } from './defaultProtein';
import { isAttributeOf, isQualified, type Mention } from './mentions';
import { mergePrintedParts } from './mergePrintedParts';
import { getWeightG, scaleParts, setWeightG, type Part } from './parts';
import { createHeadPart, createPrintedPart } from './printedParts';

/** Headings too broad to add a protein to the items under them. */
const BROAD_SECTION_FOOD_IDS = ['egg', 'cold_cut'];

const PLAIN_SALAD_IDS = ['salad', 'garden_salad', 'green_salad'];
const MIN_FULL_LIST_LENGTH = 4;
/** The most that toppings add to a recipe, relative to its weight. */
const MAX_TOPPING_SHARE = 0.3;
const MAX_SPREAD_SHARE = 0.2;
const PASTA_SAUCE_G = 85;
export const HANDHELD_DISH_IDS = ['sandwich', 'burger', 'wrap', 'hot_dog', 'toastie'];

/** Drops repeated foods, the tasting notes of a wine, and headings that the name overrides. */
function selectFurtherMentions(mentions: readonly Mention[], head: Mention | undefined): Mention[] {
  const hasOwnProtein = mentions.some(
    ({ role, phrase }) => role === 'protein' && phrase.field !== 'section'
  );
  const isPlainSide =
    head?.food.kind === 'ingredient' &&
    isKindOf(head.food, 'rice', 'bread') &&
    !head.phrase.words.some(({ modifier }) => modifier?.method);
  const seenKeys = new Set<string>();
  return mentions.filter((mention) => {
    const { food, phrase } = mention;
    const key = `${food.id} ${phrase.status} ${isQualified(mention)}`;
    const repeatsHead =
      head &&
      phrase.status === 'stated' &&
      isKindOf(head.food, food.id) &&
      (isRecipe(food) || food.role === head.role);
    const isTastingNote =
      head &&
      isKindOf(head.food, 'wine') &&
      phrase.field === 'description' &&
      !mention.word.allergenWord;
    const isTableware = ['bowl', 'platter'].includes(food.id);
    if (mention === head || isTableware || isTastingNote || repeatsHead || seenKeys.has(key))
      return false;
    seenKeys.add(key);
    if (phrase.field !== 'section' || mention.isSectionSide) return true;
    return (
      hasRole(food, 'protein') &&
      !isRecipe(food) &&
      !BROAD_SECTION_FOOD_IDS.includes(food.id) &&
      !hasOwnProtein &&
      !(head && containsFood(head.food, food.id === 'mixed_seafood' ? 'seafood' : food.id)) &&
      !isPlainSide &&
      head?.role !== 'drink'
    );
  });
}

/** A plain salad is nothing but its listed ingredients, so a full list rules out visible others. */
function removeUnlistedToppings(head: Part, printedParts: readonly Part[]): void {
  if (!PLAIN_SALAD_IDS.includes(head.food.id) || printedParts.length < MIN_FULL_LIST_LENGTH) return;
  head.parts = head.parts.filter(
    (part) => isPresent(part) || !hasRole(part.food, 'cheese', 'protein')
  );
}

function limitWeight(parts: readonly Part[], maxWeightG: number): void {
  scaleParts(parts, Math.min(1, maxWeightG / (sumBy(parts, getWeightG) || 1)));
}

/** Limits the weight of flavours and toppings: a long list of them does not make a larger dish. */
function limitToppings(head: Part, otherParts: readonly Part[]): void {
  const needsProtein =
    isKindOf(head.food, 'salad') || hasRole(head.food, 'bread', 'starch', 'vegetable');
  const toppings = otherParts.filter(({ food, mention }) => {
    const isMain = food.kind === 'dish' && food.course === 'main';
    if (needsProtein && (hasRole(food, 'protein') || isMain)) return false;
    const isBeforeHead =
      mention?.isInTitle && mention.phrase.start <= (head.mention?.phrase.start ?? 0);
    return isBeforeHead || !(food.kind === 'dish' || hasRole(food, 'starch', 'bread', 'sauce'));
  });
  const headWeightG = getWeightG(head);
  const maxWeightG = isRecipe(head.food)
    ? Math.max(0, head.food.portionG - headWeightG) + MAX_TOPPING_SHARE * head.food.portionG
    : headWeightG;
  limitWeight(toppings, maxWeightG);
}

/** A sandwich holds a spread of sauce and one portion of filling, however many are listed. */
function limitFillings(head: Part, otherParts: readonly Part[]): void {
  if (!isKindOf(head.food, ...HANDHELD_DISH_IDS)) return;
  const fillings = otherParts.filter(
    ({ food }) => food.kind === 'dish' && food.course === 'main' && !hasBase(food)
  );
  const sauces = [...head.parts, ...otherParts].filter(({ mention }) => mention?.role === 'sauce');
  limitWeight(fillings, MAX_TOPPING_SHARE * head.food.portionG);
  limitWeight(sauces, MAX_SPREAD_SHARE * head.food.portionG);
}

/** The cream or the cheese that pasta is named after is its sauce, not a garnish. */
function enlargePastaSauce(head: Part, otherParts: readonly Part[]): void {
  if (!isKindOf(head.food, ...PLAIN_PASTA_IDS, 'ravioli')) return;
  const sauce = otherParts.find(
    ({ food, mention }) =>
      isKindOf(food, 'cream') || (isKindOf(food, 'blue_cheese') && mention?.phrase.field === 'name')
  );
  if (sauce && !otherParts.some(({ food }) => hasRole(food, 'sauce')))
    setWeightG(sauce, PASTA_SAUCE_G);
}

/** Returns the printed parts with the head first, each recipe adapted to the foods beside it. */
export function assembleParts(head: Mention | undefined, mentions: readonly Mention[]): Part[] {
  const headParts = head ? [createHeadPart(head)] : [];
  const otherParts = new Set(
    selectFurtherMentions(mentions, head).map((mention) => createPrintedPart(mention))
  );
  const mergeInto = (dish: Part, printedParts: Part[], attributes: Part[]) => {
    for (const part of mergePrintedParts(dish, printedParts, attributes)) otherParts.delete(part);
  };

  // Fillings and sides come first: in "tofu katsu wrap", tofu replaces the meat of the katsu.
  for (const part of otherParts) {
    if (!isRecipe(part.food) || !isPresent(part)) continue;
    const isNeighbour = (other: Part) =>
      !isRecipe(other.food) && other.mention?.phrase === part.mention?.phrase;
    if (head && hasBase(head.food) && part.mention?.phrase === head.phrase) {
      part.parts = part.parts.filter(
        (child) => !(child.isReplaceable && hasRole(child.food, 'bread', 'starch'))
      );
    }
    const attributes = [...otherParts].filter(isNeighbour);
    if (attributes.length > 0) mergeInto(part, attributes, attributes);
    // "Curry" before another food is a flavour, without the meat of a curry.
    if (isKindOf(part.food, 'curry'))
      part.parts = part.parts.filter((child) => !child.isReplaceable);
    const meatAlternatives = headParts.filter(
      (other) => isNeighbour(other) && isMeatAlternative(other)
    );
    if (meatAlternatives.length > 0)
      resolveDefaultProteins(part, meatAlternatives, meatAlternatives, true);
  }
  for (const headPart of headParts) {
    const printedParts = [...otherParts].filter(isPresent);
    const attributes = printedParts.filter(
      ({ mention }) => mention && head && isAttributeOf(mention, head)
    );
    mergeInto(headPart, printedParts, attributes);
    removeUnlistedToppings(headPart, printedParts);
    limitToppings(headPart, [...otherParts]);
    limitFillings(headPart, [...otherParts]);
    enlargePastaSauce(headPart, [...otherParts]);
  }
  return [...headParts, ...otherParts];
}
