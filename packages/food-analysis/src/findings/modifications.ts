import { isPresent, type Modification } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import type { ComposedDish } from '../composition/composeDish';
import { flattenParts, getWeightG, type Part } from '../composition/parts';
import { containsFood } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import { sumNutrients } from '../nutrition/nutrients';

import { hasConnector } from '../parsing/phrases';
import { hasTerm } from '../parsing/words';
import { describeOffer } from './offerTips';

/** Dishes that are put together to order, so that a kitchen can leave out one of their parts. */
const ASSEMBLED_DISH_IDS = [
  'salad',
  'burger',
  'sandwich',
  'wrap',
  'bowl',
  'taco',
  'burrito',
  'hot_dog',
  'nachos',
  'doner_kebab',
];
/** The vegetables or undressed salad that replace a starchy side. */
const VEGETABLE_SIDE = { kcal: 60, carbsG: 9 };
const MIN_SWAPPED_WEIGHT_G = 50;
const MIN_ON_SIDE_KCAL = 50;
/** The share of a sauce that a diner leaves when it comes on the side. */
const UNUSED_SAUCE_SHARE = 0.5;
const MAX_CHANGE_COUNT = 10;

function createChange(
  dish: ComposedDish,
  kind: Modification['kind'],
  text: string,
  removedParts: Part[]
): Modification {
  const removedSet = new Set(flattenParts(removedParts));
  const presentLeaves = dish.leaves.filter(isPresent);
  const keptIds = presentLeaves
    .filter(({ part }) => !removedSet.has(part))
    .map(({ ingredient }) => ingredient.id);
  const { kcal, carbsG } = sumNutrients(removedParts);
  const replacement = kind === 'swap' ? VEGETABLE_SIDE : { kcal: 0, carbsG: 0 };
  const share = kind === 'on_side' ? UNUSED_SAUCE_SHARE : 1;
  const removedIds = presentLeaves
    .map(({ ingredient }) => ingredient.id)
    .filter((id) => !keptIds.includes(id));
  return {
    kind,
    text,
    removedIngredientIds: kind === 'on_side' ? [] : removeDuplicates(removedIds),
    savedKcal: Math.max(0, Math.round(kcal * share - replacement.kcal)),
    savedCarbsG: Math.max(0, Math.round(carbsG * share - replacement.carbsG)),
  };
}

/** Returns the parts that are served beside or on top of the dish, not cooked into it. */
function listSeparableParts({ parts: [head, ...additions] }: ComposedDish): Part[] {
  if (!head) return [];
  const isAssembled = isKindOf(head.food, ...ASSEMBLED_DISH_IDS);
  const isCookedTogether = isKindOf(head.food, 'soup', 'stew', 'curry', 'pie', 'dumpling', 'cake');
  const recipeParts = head.parts.filter(
    (part) =>
      isAssembled && !part.isNamed && !hasRole(part.food, 'protein') && !part.mention?.isInTitle
  );
  const printedParts = additions.filter(
    ({ food, mention }) =>
      mention &&
      !mention.isInTitle &&
      (!isCookedTogether || hasRole(food, 'bread') || isKindOf(food, 'rice')) &&
      !containsFood(head.food, food.id) &&
      !containsFood(food, head.food.id) &&
      !hasTerm(mention.phrase.words, 'stuffed', 'filling') &&
      !(mention.phrase.field === 'name' && hasRole(food, 'protein')) &&
      !hasConnector(mention.phrase, 'in', 'made_from', 'contains')
  );
  return [...recipeParts, ...printedParts].filter(
    (part) => isPresent(part) && getWeightG(part) > 0
  );
}

function listPartChanges(dish: ComposedDish, part: Part): Modification[] {
  const { food } = part;
  const omission = createChange(dish, 'omit', `Ask for it without the ${food.name}.`, [part]);
  if (hasRole(food, 'sauce')) {
    const onSide = createChange(dish, 'on_side', `Ask for the ${food.name} on the side.`, [part]);
    // The omission serves a diner who avoids an ingredient; the saving is the other tip's.
    return omission.savedKcal >= MIN_ON_SIDE_KCAL
      ? [onSide, { ...omission, savedKcal: 0, savedCarbsG: 0 }]
      : [omission];
  }
  if (hasRole(food, 'vegetable', 'fruit', 'seasoning')) {
    return isKindOf(food, 'spice', 'salt') ? [] : [{ ...omission, savedKcal: 0, savedCarbsG: 0 }];
  }
  const isSide = dish.parts.includes(part) && getWeightG(part) >= MIN_SWAPPED_WEIGHT_G;
  if (isSide && hasRole(food, 'starch') && dish.course === 'main') {
    return [
      createChange(
        dish,
        'swap',
        `Ask for vegetables or a side salad instead of the ${food.name}.`,
        [part]
      ),
    ];
  }
  const isCentre = hasRole(food, 'protein') && !isKindOf(food, 'egg', 'bacon', 'anchovy');
  const isBase =
    hasRole(food, 'starch', 'bread', 'fat') && !isSide && !isKindOf(food, 'burger_bun', 'crouton');
  return isCentre || isBase || part.mention?.role === 'sauce' ? [] : [omission];
}

function listMethodChanges(dish: ComposedDish): Modification[] {
  const [head] = dish.parts;
  const isFriedProtein = head && !isRecipe(head.food) && isKindOf(head.food, 'meat', 'seafood');
  const coatings = dish.parts.filter(
    (part) =>
      part.source === 'modifier' &&
      isPresent(part) &&
      head?.mention?.phrase.words.some(
        ({ text, modifier }) => text === part.menuText && modifier?.method === 'deep_fried'
      )
  );
  return isFriedProtein && coatings.length > 0
    ? [createChange(dish, 'method', 'Ask for it grilled instead of fried.', coatings)]
    : [];
}

/** Returns the menu's offers and the changes that a kitchen can usually make. */
export function findModifications(dish: ComposedDish): Modification[] {
  const isChangeable = dish.isRecognized && !['drink', 'sauce'].includes(dish.course);
  const parts = isChangeable ? listSeparableParts(dish).slice(0, MAX_CHANGE_COUNT) : [];
  return [
    ...dish.parsed.offers
      .slice(0, MAX_CHANGE_COUNT)
      .flatMap((offer) => describeOffer(offer, dish.leaves)),
    ...(isChangeable ? listMethodChanges(dish) : []),
    ...parts.flatMap((part) => listPartChanges(dish, part)),
  ];
}
