import { isPresent, type CookingMethod, type CuisineId, type LanguageCode } from '@dishvane/core';

import { removeDuplicates } from '../collections';
import { getFood, hasRole, isKindOf, type Food } from '../knowledge/foods';
import { getFoodCourse } from './course';
import type { Mention } from './mentions';
import { createPart, flattenParts, type Part } from './parts';

interface Preparation {
  head: Food;
  /** Every stated or typical food of the dish, recipes included. */
  foods: Food[];
  /** True when a claim makes a printed protein a substitute: "plant-based sausage". */
  hasVeganProtein: boolean;
  /** True when only the heading names `head`, so that the item is its filling. */
  isFilling: boolean;
  methods: CookingMethod[];
  /** Includes the methods of small parts and of choices. */
  printedMethods: CookingMethod[];
  /** The cuisines of the dish, of its menu and of its language, in that order. */
  cuisines: CuisineId[];
  language: LanguageCode;
}

/** Foods that kitchens add to a kind of dish without printing them. */
interface KitchenHabit {
  foodIds: string[];
  appliesTo: (preparation: Preparation) => boolean;
}

export const SOUTHEAST_ASIAN_CUISINES: CuisineId[] = ['thai', 'vietnamese', 'southeast_asian'];
/** These kitchens grill and fry with oil, not butter. */
const OIL_CUISINES: CuisineId[] = [
  ...SOUTHEAST_ASIAN_CUISINES,
  'chinese',
  'japanese',
  'korean',
  'spanish',
  'greek',
];
const OIL_LANGUAGES: LanguageCode[] = ['es', 'it', 'el', 'zh', 'ja', 'ko', 'th', 'vi'];
const BASTING_METHODS: CookingMethod[] = ['grilled', 'pan_fried', 'roasted', 'baked'];
/** Vegetables that a menu lists by name alone and serves cooked. */
const COOKED_VEGETABLE_IDS =
  'spinach broccoli asparagus green_bean pea carrot mushroom cauliflower brussels_sprout'.split(
    ' '
  );
const WOK_METHODS: CookingMethod[] = ['stir_fried', 'deep_fried'];
const PEANUT_DISH_IDS = [
  'curry',
  'thai_curry_paste',
  'fried_rice',
  'noodle',
  'rice_noodle',
  'glass_noodle',
];
const UNSEASONED_DISH_IDS = ['sushi', 'maki', 'sashimi', 'edamame', 'fries'];
/** Plant foods besides vegetables that are not served without a sauce or broth. */
const SEASONED_FOOD_IDS = [
  'tofu',
  'seitan',
  'noodle',
  'rice_noodle',
  'glass_noodle',
  'potato',
  'fried_rice',
];

function isSoutheastAsianWokDishOrSalad({
  head,
  foods,
  methods,
  printedMethods,
  cuisines,
}: Preparation): boolean {
  return (
    cuisines.some((cuisine) => SOUTHEAST_ASIAN_CUISINES.includes(cuisine)) &&
    ([...methods, ...printedMethods].includes('stir_fried') ||
      isKindOf(head, 'salad', 'spring_roll', 'dumpling') ||
      foods.some((food) => isKindOf(food, ...PEANUT_DISH_IDS)))
  );
}

/** Returns a test for the dishes that the kitchens of `cuisineIds` season with a stock or sauce. */
function createSeasonedDishTest(...cuisineIds: CuisineId[]): KitchenHabit['appliesTo'] {
  return ({ head, foods, cuisines: [cuisine] }) =>
    cuisine !== undefined &&
    cuisineIds.includes(cuisine) &&
    !isKindOf(head, ...UNSEASONED_DISH_IDS) &&
    !['dessert', 'drink'].includes(getFoodCourse(head)) &&
    foods.some(
      (food) => hasRole(food, 'vegetable', 'stock') || isKindOf(food, ...SEASONED_FOOD_IDS)
    );
}

/** Cold dressed dishes and those with Sichuan pepper are often topped with peanuts. */
function isChineseDressedDish({ cuisines, foods, methods }: Preparation): boolean {
  const hasFood = (foodId: string) => foods.some((food) => isKindOf(food, foodId));
  return (
    cuisines.includes('chinese') &&
    (hasFood('sichuan_pepper') || (methods.length === 0 && hasFood('sesame_oil')))
  );
}

/** Salted egg yolk is fried in butter to coat seafood and vegetables. */
function isSaltedEggDish({ head, foods }: Preparation): boolean {
  return (
    head.kind === 'ingredient' &&
    foods.some((food) => food !== head && isKindOf(food, 'salted_egg'))
  );
}

function isChineseWokDish({ language, methods, foods }: Preparation): boolean {
  return (
    language === 'zh' &&
    (methods.some((method) => WOK_METHODS.includes(method)) ||
      foods.some((food) => isKindOf(food, 'chili_oil')))
  );
}

/** Fried noodles without a known recipe may be of any Asian cuisine. */
function isUnspecifiedFriedNoodles({ head, methods }: Preparation): boolean {
  return (
    isKindOf(head, 'noodle', 'rice_noodle') &&
    (methods.includes('stir_fried') || methods.includes('pan_fried'))
  );
}

function cooksWithButter({ cuisines, language }: Preparation): boolean {
  return (
    !OIL_LANGUAGES.includes(language) && !cuisines.some((cuisine) => OIL_CUISINES.includes(cuisine))
  );
}

function isWesternEggsOrVegetables(preparation: Preparation): boolean {
  const { head, methods } = preparation;
  const isBasted = methods.some((method) => BASTING_METHODS.includes(method));
  const isEggDish = head.id === 'egg' && (isBasted || methods.length === 0);
  const isVegetableSide =
    head.kind === 'ingredient' &&
    hasRole(head, 'vegetable') &&
    (isBasted || (methods.length === 0 && isKindOf(head, ...COOKED_VEGETABLE_IDS))) &&
    !methods.includes('grilled');
  return cooksWithButter(preparation) && (isEggDish || isVegetableSide);
}

function isWesternGrillOrPanDish(preparation: Preparation): boolean {
  const { head, foods, methods } = preparation;
  const isFreshCut =
    isKindOf(head, 'steak', 'meat', 'seafood') &&
    hasRole(head, 'protein') &&
    !isKindOf(head, 'cured_pork', 'cold_cut', 'sausage', 'oyster', 'anchovy', 'fish_roe');
  const isColdSeafood =
    isKindOf(head, 'shellfish') && foods.some((food) => isKindOf(food, 'mayonnaise'));
  const isGrilledPoultry = isKindOf(head, 'poultry') && methods.includes('grilled');
  const mayBeBasted =
    methods.length > 0
      ? methods.some((method) => BASTING_METHODS.includes(method))
      : !isColdSeafood;
  return isFreshCut && mayBeBasted && !isGrilledPoultry && cooksWithButter(preparation);
}

function isFilledBread({ head, foods, isFilling }: Preparation): boolean {
  return isKindOf(head, 'bread') && (isFilling || foods.some((food) => hasRole(food, 'protein')));
}

function isMexicanBeansOrRice({ head, cuisines }: Preparation): boolean {
  return cuisines.includes('mexican') && isKindOf(head, 'bean', 'rice');
}

function isMeatSausage({ head, hasVeganProtein }: Preparation): boolean {
  return isKindOf(head, 'sausage') && !hasVeganProtein;
}

const KITCHEN_HABITS: KitchenHabit[] = [
  { foodIds: ['peanut', 'fish_sauce'], appliesTo: isSoutheastAsianWokDishOrSalad },
  { foodIds: ['peanut'], appliesTo: isUnspecifiedFriedNoodles },
  { foodIds: ['peanut_oil'], appliesTo: isChineseWokDish },
  { foodIds: ['peanut'], appliesTo: isChineseDressedDish },
  { foodIds: ['butter'], appliesTo: isSaltedEggDish },
  { foodIds: ['dashi', 'soy_sauce'], appliesTo: createSeasonedDishTest('japanese') },
  { foodIds: ['anchovy_stock', 'soy_sauce'], appliesTo: createSeasonedDishTest('korean') },
  { foodIds: ['oyster_sauce', 'lard', 'soy_sauce'], appliesTo: createSeasonedDishTest('chinese') },
  {
    foodIds: ['fish_sauce', 'soy_sauce'],
    appliesTo: createSeasonedDishTest(...SOUTHEAST_ASIAN_CUISINES),
  },
  { foodIds: ['butter'], appliesTo: isWesternGrillOrPanDish },
  { foodIds: ['butter'], appliesTo: isWesternEggsOrVegetables },
  { foodIds: ['butter', 'mayonnaise'], appliesTo: isFilledBread },
  { foodIds: ['lard', 'chicken_stock'], appliesTo: isMexicanBeansOrRice },
  { foodIds: ['milk_powder'], appliesTo: isMeatSausage },
];

/** Returns the foods of each matching `KitchenHabit` that `parts` lack, as possible parts. */
export function listHabitParts(
  head: Mention | undefined,
  parts: readonly Part[],
  context: Pick<Preparation, 'methods' | 'printedMethods' | 'cuisines' | 'language'>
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
