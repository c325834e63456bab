import type { CookingMethod, CuisineId, LanguageCode } from '@dishvane/core';

import { hasRole, isKindOf } from '../../knowledge/foods';
import { SOUTHEAST_ASIAN_CUISINES, type KitchenHabit, type Preparation } from './kitchenHabit';

/** These kitchens grill and fry with oil, not butter. */
const OIL_CUISINES: CuisineId[] = [
  ...SOUTHEAST_ASIAN_CUISINES,
  'chinese',
  'japanese',
  'korean',
  'spanish',
  'greek',
];
/** These kitchens start a stew and finish a roast with butter. */
const BUTTER_CUISINES: CuisineId[] = ['french', 'german', 'dutch', 'eastern_european', 'turkish'];
const OIL_LANGUAGES: LanguageCode[] = ['es', 'it', 'el', 'zh', 'ja', 'ko', 'th', 'vi'];
const BASTING_METHODS: CookingMethod[] = ['grilled', 'pan_fried', 'roasted', 'baked'];
/** Vegetables that a menu lists by name alone and serves cooked. */
const COOKED_VEGETABLE_IDS =
  'spinach broccoli asparagus green_bean pea carrot mushroom cauliflower brussels_sprout'.split(
    ' '
  );
const SIMMERED_PLANT_IDS = ['lentil', 'bean', 'black_eyed_pea', 'collard_green', 'sauerkraut'];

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
  const hasCookedSide =
    !methods.includes('steamed') && foods.some((food) => ['vegetable', 'potato'].includes(food.id));
  const isGrilledPoultry =
    isKindOf(head, 'poultry') && methods.includes('grilled') && !hasCookedSide;
  const mayBeBasted =
    methods.length > 0
      ? methods.some((method) => BASTING_METHODS.includes(method))
      : !isColdSeafood;
  return isFreshCut && mayBeBasted && !isGrilledPoultry && cooksWithButter(preparation);
}

function hasWesternSauce(preparation: Preparation): boolean {
  const { head, foods, hasFlavouredSauce } = preparation;
  const isCookedInWine = hasRole(head, 'protein') && foods.some((food) => isKindOf(food, 'wine'));
  return (hasFlavouredSauce || isCookedInWine) && cooksWithButter(preparation);
}

function isFilledBread({ head, foods, isFilling }: Preparation): boolean {
  return isKindOf(head, 'bread') && (isFilling || foods.some((food) => hasRole(food, 'protein')));
}

function isMexicanBeansOrRice({ head, cuisines }: Preparation): boolean {
  return cuisines.includes('mexican') && isKindOf(head, 'bean', 'rice');
}

function isButterCuisineMeatDish({ cuisines, foods, methods }: Preparation): boolean {
  return (
    cuisines.some((cuisine) => BUTTER_CUISINES.includes(cuisine)) &&
    methods.some((method) => method === 'braised' || BASTING_METHODS.includes(method)) &&
    foods.some((food) => isKindOf(food, 'meat'))
  );
}

/** Pulses and hard greens are simmered with pork, and a plain stew with meat stock. */
function isSimmeredPlantDish({ head, methods }: Preparation): boolean {
  const isSimmered = methods.every((method) => method === 'braised' || method === 'boiled');
  return head.id === 'stew' || (isSimmered && isKindOf(head, ...SIMMERED_PLANT_IDS));
}

function isMeatSausage({ head, hasVeganProtein }: Preparation): boolean {
  return isKindOf(head, 'sausage') && !hasVeganProtein;
}

export const WESTERN_HABITS: KitchenHabit[] = [
  { foodIds: ['butter'], appliesTo: isWesternGrillOrPanDish },
  { foodIds: ['butter'], appliesTo: isWesternEggsOrVegetables },
  { foodIds: ['butter'], appliesTo: hasWesternSauce },
  { foodIds: ['butter'], appliesTo: isButterCuisineMeatDish },
  { foodIds: ['butter', 'mayonnaise'], appliesTo: isFilledBread },
  { foodIds: ['lard', 'chicken_stock'], appliesTo: isMexicanBeansOrRice },
  { foodIds: ['butter', 'cream'], appliesTo: ({ hasVegetablePuree }) => hasVegetablePuree },
  { foodIds: ['lard', 'chicken_stock'], appliesTo: isSimmeredPlantDish },
  { foodIds: ['milk_powder'], appliesTo: isMeatSausage },
];
