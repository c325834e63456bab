import type { CookingMethod, CuisineId } from '@dishvane/core';

import { hasRole, isKindOf } from '../../knowledge/foods';
import { getFoodCourse } from '../course';
import { SOUTHEAST_ASIAN_CUISINES, type KitchenHabit, type Preparation } from './kitchenHabit';

const WOK_METHODS: CookingMethod[] = ['stir_fried', 'deep_fried', 'pan_fried', 'braised'];
const PEANUT_DISH_IDS = [
  'curry',
  'thai_curry_paste',
  'fried_rice',
  'noodle',
  'rice_noodle',
  'glass_noodle',
];
/** Chinese kitchens make or finish these with peanut oil, paste or kernels. */
const CHINESE_PEANUT_CARRIER_IDS = [
  'vegetable_oil',
  'chili_oil',
  'hoisin_sauce',
  'noodle',
  'congee',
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

function isIndianStoveDish({ head, foods, cuisines: [cuisine], methods }: Preparation): boolean {
  return (
    cuisine === 'indian' &&
    ['main', 'side'].includes(getFoodCourse(head)) &&
    !methods.includes('deep_fried') &&
    !isKindOf(head, 'salad') &&
    (head.kind === 'dish' || foods.length > 1)
  );
}

/** Japan's Western-style stews and garlic grills are made with butter. */
function isJapaneseWesternDish({ head, foods, methods, language }: Preparation): boolean {
  const isGarlicGrill = methods.includes('grilled') && foods.some(({ id }) => id === 'garlic');
  return language === 'ja' && (head.id === 'stew' || (head.kind === 'ingredient' && isGarlicGrill));
}

function isChineseWokDish({ head, language, menuCuisine, methods, foods }: Preparation): boolean {
  const isUnsaidMethod =
    methods.length === 0 && head.kind === 'ingredient' && hasRole(head, 'protein', 'vegetable');
  return (
    (language === 'zh' || menuCuisine === 'chinese') &&
    (isUnsaidMethod ||
      methods.some((method) => WOK_METHODS.includes(method)) ||
      foods.some((food) => isKindOf(food, ...CHINESE_PEANUT_CARRIER_IDS)))
  );
}

/** Fried noodles without a known recipe may be of any Asian cuisine. */
function isUnspecifiedFriedNoodles({ head, methods }: Preparation): boolean {
  return (
    isKindOf(head, 'noodle', 'rice_noodle') &&
    (methods.includes('stir_fried') || methods.includes('pan_fried'))
  );
}

/** The chili and sesame sauces of noodles are often thickened with peanut paste. */
function isSpicyNoodleDish({ foods }: Preparation): boolean {
  return (
    foods.some((food) => isKindOf(food, 'noodle', 'rice_noodle')) &&
    foods.some((food) => isKindOf(food, 'chili_oil', 'hot_sauce', 'sesame_dressing', 'tahini'))
  );
}

/** Tofu with unnamed vegetables is a wok dish, whatever the menu's cuisine. */
function isTofuWokDish({ head, foods, methods }: Preparation): boolean {
  return (
    isKindOf(head, 'tofu') &&
    foods.some(({ id }) => id === 'vegetable') &&
    methods.every((method) => WOK_METHODS.includes(method))
  );
}

export const ASIAN_HABITS: KitchenHabit[] = [
  { foodIds: ['peanut', 'fish_sauce'], appliesTo: isSoutheastAsianWokDishOrSalad },
  { foodIds: ['peanut'], appliesTo: isUnspecifiedFriedNoodles },
  { foodIds: ['peanut'], appliesTo: isSpicyNoodleDish },
  { foodIds: ['oyster_sauce', 'peanut_oil'], appliesTo: isTofuWokDish },
  { foodIds: ['peanut_oil'], appliesTo: isChineseWokDish },
  { foodIds: ['peanut'], appliesTo: isChineseDressedDish },
  { foodIds: ['butter'], appliesTo: isSaltedEggDish },
  { foodIds: ['butter'], appliesTo: isJapaneseWesternDish },
  { foodIds: ['ghee'], appliesTo: isIndianStoveDish },
  { foodIds: ['dashi', 'soy_sauce'], appliesTo: createSeasonedDishTest('japanese') },
  { foodIds: ['anchovy_stock', 'soy_sauce'], appliesTo: createSeasonedDishTest('korean') },
  { foodIds: ['oyster_sauce', 'lard', 'soy_sauce'], appliesTo: createSeasonedDishTest('chinese') },
  {
    foodIds: ['fish_sauce', 'soy_sauce'],
    appliesTo: createSeasonedDishTest(...SOUTHEAST_ASIAN_CUISINES),
  },
];
