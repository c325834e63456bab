import { isPresent } from '@dishvane/core';

import { sumBy } from '../collections';
import { listTypicalAllergens } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';
import type { Role } from '../knowledge/schema';
import type { Mention } from './mentions';
import { createPart, flattenParts, getWeightG, markPossible, setWeightG, type Part } from './parts';
import { hasBase } from './selectHead';

const SIDE_DISH_SHARE = 0.7;
const MAX_SIDE_DISH_G = 180;
const MAX_SAUCE_G = 60;
const MAX_FLAVOURING_G = 20;
/** A printed food takes the weight of the default that it replaces, up to this many portions. */
const MAX_REPLACEMENT_PORTIONS = 2.5;
/** Proteins that accompany a dish's own protein instead of replacing it. */
const GARNISH_PROTEIN_IDS = [
  'egg',
  'cured_pork',
  'anchovy',
  'fish_roe',
  'black_pudding',
  'foie_gras',
];
/** Foods of other roles that stand in for meat when they name the dish: "lentil bolognese". */
const MEAT_ALTERNATIVE_IDS = [
  'bean',
  'lentil',
  'chickpea',
  'soy',
  'jackfruit',
  'paneer',
  'halloumi',
  'quinoa',
  'seitan',
  'falafel',
];
/** Dishes that keep their meat whatever tops them: a mushroom burger is usually beef. */
const MEAT_DISH_IDS = ['burger', 'hot_dog', 'steak', 'meatball', 'mixed_grill', 'cutlet'];
const FILLING_ROLES: Role[] = ['protein', 'vegetable', 'fruit', 'cheese', 'sweet', 'topping'];

function getAddedWeightG({ food, role }: Mention): number {
  if (role !== food.role) return Math.min(food.portionG, MAX_FLAVOURING_G);
  if (food.kind === 'dish') return Math.min(food.portionG * SIDE_DISH_SHARE, MAX_SIDE_DISH_G);
  return role === 'sauce' ? Math.min(food.portionG, MAX_SAUCE_G) : food.portionG;
}

export function createPrintedPart(mention: Mention, weightG = getAddedWeightG(mention)): Part {
  const { food, word, phrase } = mention;
  const { status } = phrase;
  const isDoubtful = status === 'alternative' || status === 'uncertain' || status === 'trace';
  const part = createPart(food, weightG, {
    level: isDoubtful ? 'possible' : 'stated',
    source: isDoubtful ? status : 'printed',
    menuText: word.text,
  });
  part.mention = mention;
  const sense = word.senses.find(({ value }) => value.id === food.id);
  for (const child of flattenParts(part.parts).reverse()) {
    child.isNamed =
      sense !== undefined && isPresent(child) && isNamedIn(child.food, sense.name, sense.language);
    if (child.isNamed) child.isReplaceable = false;
  }
  return part;
}

function isMainProtein(food: Food): boolean {
  return hasRole(food, 'protein') && !isKindOf(food, ...GARNISH_PROTEIN_IDS);
}

/** Returns the role of the defaults that `printed` replaces. */
function getReplacedRole({ food, parts, mention }: Part): Role | undefined {
  if (!mention || mention.role !== food.role) return undefined;
  const { isInTitle, phrase } = mention;
  if (isInTitle && (food.id === 'vegetable' || isKindOf(food, ...MEAT_ALTERNATIVE_IDS))) {
    return hasRole(food, 'sauce', 'seasoning') ? food.role : 'protein';
  }
  if (food.kind === 'dish') {
    const hasProtein = parts.some((part) => isPresent(part) && isMainProtein(part.food));
    return hasProtein && (isInTitle || !hasBase(food)) ? 'protein' : undefined;
  }
  if (hasRole(food, 'protein')) return isMainProtein(food) ? 'protein' : undefined;
  const isSide = hasRole(food, 'starch', 'vegetable') && !isInTitle && !isKindOf(food, 'grain');
  return isSide || phrase.field === 'statement' ? undefined : food.role;
}

/** Returns the default of `dish` that `printed` specifies or replaces. */
function findCounterpart(dish: Part, printed: Part): Part | undefined {
  const defaults = dish.parts.filter((part) => part.source === 'recipe' && isPresent(part));
  const role = getReplacedRole(printed);
  const isOwnRole = printed.mention?.role === printed.food.role;
  const sameRoleDefault = defaults.find(
    (part) => part.isReplaceable && role && hasRole(part.food, role)
  );
  const broaderDefault = defaults.find(
    (part) =>
      isOwnRole &&
      isKindOf(printed.food, part.food.id) &&
      part.food.role === printed.food.role &&
      part.food.id !== 'vegetable'
  );
  return broaderDefault ?? sameRoleDefault;
}

/** A dish that names its protein does not come with the other meats of its variants. */
function removeOtherMeats(dish: Part): void {
  dish.parts = dish.parts.filter(
    (part) =>
      isPresent(part) ||
      part.source !== 'recipe' ||
      !isMainProtein(part.food) ||
      listTypicalAllergens(part.food).length > 0
  );
}

function replaceDefault(dish: Part, counterpart: Part, replacements: Part[]): void {
  const shareG = getWeightG(counterpart) / replacements.length;
  for (const part of replacements) {
    const portionG = getWeightG(part);
    const isSameFood = isKindOf(part.food, counterpart.food.id);
    setWeightG(part, isSameFood ? shareG : Math.min(shareG, portionG * MAX_REPLACEMENT_PORTIONS));
  }
  dish.parts.splice(dish.parts.indexOf(counterpart), 1, ...replacements);
  if (hasRole(counterpart.food, 'protein')) removeOtherMeats(dish);
}

/** Drops the default protein of a dish whose printed filling has none: "cheese sandwich". */
function removeDefaultProtein(
  dish: Part,
  printedParts: readonly Part[],
  isReplaced: boolean
): void {
  if (!isRecipe(dish.food)) return;
  const fillings = printedParts.filter(
    ({ food, mention }) =>
      (mention?.role && FILLING_ROLES.includes(mention.role)) || isKindOf(food, 'vegetable')
  );
  const isGeneric = dish.food.cuisine === undefined;
  const hasTitleFilling = fillings.some(
    ({ food, mention }) => mention?.isInTitle && !hasRole(food, 'seasoning', 'topping')
  );
  const isFilled =
    !isKindOf(dish.food, ...MEAT_DISH_IDS) &&
    (hasTitleFilling || (isGeneric && fillings.length > 1));
  if (!isReplaced && !isFilled) return;
  const isConfirmed = (part: Part) => printedParts.some(({ food }) => isKindOf(part.food, food.id));
  const defaults = dish.parts.filter(
    (part) => part.isReplaceable && hasRole(part.food, 'protein') && !isConfirmed(part)
  );
  for (const part of defaults) {
    const filling = fillings.find((candidate) => candidate.mention?.isInTitle);
    if (filling && !isReplaced)
      setWeightG(filling, Math.max(getWeightG(filling), getWeightG(part) / 2));
    const hasAllergens = listTypicalAllergens(part.food).length > 0;
    if (isReplaced ? hasAllergens : !isGeneric) markPossible(part);
    else dish.parts.splice(dish.parts.indexOf(part), 1);
  }
}

/**
 * Moves each of `printedParts` that specifies or replaces a default of `dish` into its recipe.
 * Returns the others, which are additions. A food that the recipe already has adds no weight.
 */
export function mergePrintedParts(dish: Part, printedParts: readonly Part[]): Part[] {
  const recipeParts = flattenParts(dish.parts).filter(isPresent);
  const statedParts = printedParts.filter(isPresent);
  const replacementsByDefault = new Map<Part, Part[]>();
  const additions = printedParts.filter((printed) => {
    if (!isPresent(printed)) return true;
    const counterpart = findCounterpart(dish, printed);
    const isRepeated =
      printed.food.id !== 'vegetable' &&
      counterpart?.food !== printed.food &&
      recipeParts.some(
        ({ food }) => isKindOf(food, printed.food.id) && food.role === printed.food.role
      );
    const replacesProtein =
      counterpart &&
      printed.mention?.isInTitle &&
      hasRole(counterpart.food, 'protein') &&
      !isKindOf(counterpart.food, printed.food.id);
    if (isRepeated && !replacesProtein) setWeightG(printed, 0);
    if ((isRepeated && !replacesProtein) || !counterpart) return true;
    replacementsByDefault.set(counterpart, [
      ...(replacementsByDefault.get(counterpart) ?? []),
      printed,
    ]);
    return false;
  });
  let isProteinReplaced = false;
  for (const [counterpart, replacements] of replacementsByDefault) {
    isProteinReplaced ||= counterpart.isReplaceable && isMainProtein(counterpart.food);
    replaceDefault(dish, counterpart, replacements);
  }
  removeDefaultProtein(dish, statedParts, isProteinReplaced);
  return additions;
}
