import { isPresent, type CuisineId } from '@dishvane/core';

import { containsFood, hasBase, listTypicalAllergens } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe, type Food, type Recipe } from '../knowledge/foods';
import { flattenParts, getWeightG, markPossible, setWeightG, type Part } from './parts';

/** Proteins that accompany a dish's own protein instead of replacing it. */
const GARNISH_PROTEIN_IDS = 'egg cured_pork anchovy fish_roe black_pudding foie_gras'.split(' ');
/** Foods that stand in for meat when they name the dish: "lentil bolognese". */
const MEAT_ALTERNATIVE_IDS = (
  'meat_substitute bean lentil chickpea soy lupin pea_protein jackfruit paneer halloumi quinoa ' +
  'seitan falafel'
).split(' ');
/** Dishes that keep their meat whatever tops them: a mushroom burger is usually beef. */
const MEAT_DISH_IDS = ['burger', 'hot_dog', 'steak', 'meatball', 'mixed_grill', 'cutlet'];
/** Vegetables that are cut and cooked like meat: "Sellerieschnitzel". */
export const MEAT_LIKE_VEGETABLE_IDS =
  'cauliflower celeriac celery kohlrabi eggplant beetroot'.split(' ');
/** Before the name of a meat dish, these may replace the meat or top it: "portobello burger". */
const OCCASIONAL_ALTERNATIVE_IDS =
  'sweet_potato squash zucchini carrot portobello watermelon spelt millet'.split(' ');
const AROMATIC_IDS = ['allium', 'tomato', 'bell_pepper', 'pickle', 'olive'];
/** In these cuisines, a dish that is named after a vegetable often still has some meat. */
const UNNAMED_MEAT_CUISINES: CuisineId[] = ['chinese', 'japanese', 'korean', 'thai', 'vietnamese'];

/** What the printed foods imply for a protein of the recipe. */
type Outcome = 'kept' | 'possible' | 'removed';

export function isMainProtein(food: Food): boolean {
  return hasRole(food, 'protein') && !isKindOf(food, ...GARNISH_PROTEIN_IDS);
}

export function isMeatAlternative({ food, mention }: Part): boolean {
  return (
    mention?.role === food.role &&
    !hasRole(food, 'sauce', 'seasoning', 'dairy', 'sweet') &&
    (food.id === 'vegetable' || isKindOf(food, ...MEAT_ALTERNATIVE_IDS))
  );
}

export function isMeatDish(food: Food): boolean {
  return isKindOf(food, ...MEAT_DISH_IDS) || hasRole(food, 'protein');
}

function mayHaveUnnamedMeat({ cuisine }: Recipe): boolean {
  return cuisine !== undefined && UNNAMED_MEAT_CUISINES.includes(cuisine);
}

function isFilling({ food, mention }: Part, recipe: Recipe): boolean {
  if (mention?.role !== food.role) return false;
  if (hasRole(food, 'fruit', 'sweet'))
    return (
      (!recipe.cuisine || isKindOf(recipe, 'carpaccio', 'tempura')) &&
      !isKindOf(recipe, 'curry', 'stew')
    );
  return (
    hasRole(food, 'protein', 'vegetable', 'cheese') ||
    (isKindOf(recipe, 'sandwich', 'wrap') &&
      mention?.isInTitle === true &&
      containsFood(food, 'cheese')) ||
    isKindOf(food, 'potato', 'sweet_potato', 'hummus', 'peanut_butter')
  );
}

/** Returns the outcome for a replaceable protein, where no printed protein has replaced it. */
function getDefaultOutcome(recipe: Recipe, printedParts: Part[], attributes: Part[]): Outcome {
  if (isMeatDish(recipe)) {
    const hasAttribute = (foodIds: string[]) =>
      attributes.some(({ food }) => isKindOf(food, ...foodIds));
    if (hasAttribute(MEAT_LIKE_VEGETABLE_IDS)) return 'removed';
    return hasAttribute(OCCASIONAL_ALTERNATIVE_IDS) ? 'possible' : 'kept';
  }
  const fillings = printedParts.filter((part) => isFilling(part, recipe));
  const mainFillings = fillings.filter(({ food }) => !isKindOf(food, ...AROMATIC_IDS));
  const isGeneric = !recipe.cuisine;
  if (
    isGeneric &&
    hasBase(recipe) &&
    (fillings.length > 1 || fillings.some((part) => attributes.includes(part)))
  ) {
    return 'removed';
  }
  const isContainer =
    isGeneric || hasBase(recipe) || isKindOf(recipe, 'curry', 'carpaccio', 'tartare');
  if (mainFillings.some((part) => attributes.includes(part))) {
    // A cheese enchilada has no meat, but a cheese kebab may.
    const mayBeTopping =
      !isGeneric &&
      recipe.cuisine !== 'mexican' &&
      mainFillings.every(({ food }) => hasRole(food, 'cheese') || isKindOf(food, 'egg', 'lettuce'));
    return isContainer && !mayBeTopping && !mayHaveUnnamedMeat(recipe) ? 'removed' : 'possible';
  }
  return isGeneric && mainFillings.length > 1 ? 'possible' : 'kept';
}

/** Returns the outcome for a meat that the recipe requires: "turkey goulash", "lentil moussaka". */
function getRequiredMeatOutcome(recipe: Recipe, newAttributes: Part[]): Outcome {
  const alternatives = newAttributes.filter(isMeatAlternative);
  if (alternatives.length > 0) {
    const isExplicit = alternatives.some(
      ({ food }) => food.id === 'vegetable' || isKindOf(food, 'meat_substitute', 'soy_protein')
    );
    return mayHaveUnnamedMeat(recipe) && !isExplicit ? 'possible' : 'removed';
  }
  const hasOtherMeat = newAttributes.some(
    ({ food }) => isKindOf(food, 'meat') && isMainProtein(food) && !isKindOf(food, 'sausage')
  );
  return hasOtherMeat ? 'possible' : 'kept';
}

/** Returns whether the name says that the dish is made of the vegetable: "tinga de zanahoria". */
function isVegetableSource({ food, mention }: Part): boolean {
  if (mention?.role !== 'vegetable' || isKindOf(food, 'allium')) return false;
  const { words } = mention.phrase;
  const connector = words[words.indexOf(mention.word) - 1];
  return connector?.operator === 'of' && connector.kind === 'word';
}

function applyOutcome(parent: Part, part: Part, outcome: Outcome): void {
  if (outcome === 'possible') markPossible(part);
  if (outcome === 'removed') parent.parts = parent.parts.filter((other) => other !== part);
}

/**
 * Removes or doubts the proteins of the recipe of `dish` that its printed foods displace: the ham
 * of a cheese sandwich. `attributes` are the printed foods that are part of the dish's name.
 */
export function resolveDefaultProteins(
  dish: Part,
  printedParts: Part[],
  attributes: Part[],
  isReplaced: boolean
): void {
  const recipe = dish.food;
  if (!isRecipe(recipe)) return;
  const recipeParts = flattenParts(dish.parts).filter(
    (part) => part.source === 'recipe' && isPresent(part)
  );
  const newAttributes = attributes.filter(
    ({ food }) =>
      !recipeParts.some(
        (part) =>
          part.food === food ||
          (food.id !== 'vegetable' && isKindOf(part.food, food.id) && part.food.role === food.role)
      )
  );
  const defaultOutcome = isReplaced
    ? 'removed'
    : getDefaultOutcome(recipe, printedParts, attributes);
  const requiredOutcome =
    isReplaced && !newAttributes.some(isMeatAlternative)
      ? 'kept'
      : getRequiredMeatOutcome(recipe, newAttributes);
  const mayBeMeatless =
    attributes.some(isVegetableSource) &&
    !printedParts.some(({ food }) => isKindOf(food, 'meat', 'seafood'));
  const filling = attributes.find((part) => isFilling(part, recipe));
  const isMeatless = defaultOutcome === 'removed' || requiredOutcome === 'removed';

  // The meatless version of a meat dish may or may not keep its meat stock.
  if ((requiredOutcome === 'removed' || mayBeMeatless) && !mayHaveUnnamedMeat(recipe)) {
    recipeParts
      .filter(({ food }) => hasRole(food, 'stock') && containsFood(food, 'meat'))
      .forEach(markPossible);
  }
  for (const parent of [dish, ...recipeParts].filter(({ food }) => !hasRole(food, 'stock'))) {
    for (const part of parent.parts) {
      const { food } = part;
      if (
        part.source !== 'recipe' ||
        part.isNamed ||
        !(hasRole(food, 'protein') || isKindOf(food, 'animal_fat')) ||
        isKindOf(food, 'egg')
      )
        continue;
      if (printedParts.some((printed) => isKindOf(food, printed.food.id))) continue;
      const hasAllergens = listTypicalAllergens(food).length > 0;
      let outcome: Outcome = isKindOf(food, 'meat') ? requiredOutcome : 'kept';
      if (!isPresent(part)) outcome = isMeatless && !hasAllergens ? 'removed' : 'kept';
      else if (part.isReplaceable && parent === dish && outcome !== 'removed') {
        outcome = isReplaced && hasAllergens ? 'possible' : defaultOutcome;
      }
      if (outcome === 'kept' && mayBeMeatless && isKindOf(food, 'meat', 'seafood'))
        outcome = 'possible';
      if (filling && !isReplaced && outcome !== 'kept') {
        setWeightG(filling, Math.max(getWeightG(filling), getWeightG(part) / 2));
      }
      applyOutcome(parent, part, outcome);
    }
  }
}
