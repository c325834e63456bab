import { isPresent } from '@dishvane/core';

import { hasRole, isRecipe } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';
import { isWeakMatch, type Mention } from './mentions';
import { createPart, flattenParts, type Part } from './parts';

const SIDE_DISH_SHARE = 0.7;
const MAX_SIDE_DISH_G = 180;
const MAX_SAUCE_G = 120;
const MAX_FLAVOURING_G = 20;

function getAddedWeightG({ food, role }: Mention): number {
  if (role !== food.role) return Math.min(food.portionG, MAX_FLAVOURING_G);
  if (food.kind === 'dish') return Math.min(food.portionG * SIDE_DISH_SHARE, MAX_SIDE_DISH_G);
  return role === 'sauce' ? Math.min(food.portionG, MAX_SAUCE_G) : food.portionG;
}

/** Reduces a dish to its flavouring: "katsu sauce" has no cutlet, "pad thai sauce" no noodles. */
function removeBulk(dish: Part): void {
  dish.parts = dish.parts.filter(
    ({ food, isReplaceable }) =>
      !hasRole(food, 'bread', 'starch') && !(isReplaceable && hasRole(food, 'protein'))
  );
}

export function createPrintedPart(mention: Mention, weightG = getAddedWeightG(mention)): Part {
  const { food, word, phrase } = mention;
  const { status } = phrase;
  const isDoubtful = status === 'alternative' || status === 'uncertain' || status === 'trace';
  const part = createPart(food, weightG, {
    level: isDoubtful || isWeakMatch(mention) ? 'possible' : 'stated',
    source: isDoubtful ? status : 'printed',
    menuText: word.text,
  });
  part.mention = mention;
  const sense = word.senses.find(({ value }) => value.id === food.id);

  for (const child of flattenParts(part.parts)) {
    child.isNamed =
      sense !== undefined && isPresent(child) && isNamedIn(child.food, sense.name, sense.language);
    if (child.isNamed) child.isReplaceable = false;
  }
  if (
    food.kind === 'dish' &&
    mention.role !== food.role &&
    ['sauce', 'seasoning'].includes(mention.role ?? '')
  )
    removeBulk(part);
  return part;
}

export function createHeadPart(head: Mention): Part {
  const { food, role } = head;
  if (isRecipe(food)) return createPrintedPart(head, food.portionG);
  return createPrintedPart(head, role === food.role ? food.mainPortionG : undefined);
}
