import type { DishAnalysis, Nutrition } from '../model/analysis';
import type { ProfileFields } from '../model/profile';
import { formatAmount, getNutrientLimits } from './dietConflicts';
import type { Factor } from './factor';
import { getIntake, isEnergyDense, KCAL_PER_GRAM } from './nutritionFigures';
import { isKindOf } from './termMatching';

export type Caveat = Pick<Factor, 'clause' | 'sentence'>;

/** A dish that reaches none of these amounts is mostly refined starch and fat. */
const FILLING_AMOUNTS = { proteinG: 18, produceG: 80, fibreG: 4 };
/** A lighter dish leaves room for a second one. */
const MIN_MEAL_KCAL = 300;
/** A dish over this share of fat, and under both other amounts, is mostly dressing or cream. */
const FATTY_DISH_LIMITS = { fatKcalShare: 0.6, proteinKcalShare: 0.18, produceG: 200 };
const LEAN_DISH_LIMITS = { proteinKcalShare: 0.3, produceG: 50 };
const FAST_FOOD_IDS = ['burger', 'hot_dog', 'doner_kebab', 'burrito'];
const STARCH_IDS = ['bread', 'tortilla', 'rice', 'noodle'];
/** One side portion. */
const RICE_KCAL = 220;

const RICHNESS_CAVEAT: Caveat = {
  clause: 'rich for its size',
  sentence: 'It has a lot of calories for its size, so it may not fill you up.',
};
const LOW_SATIETY_CAVEAT: Caveat = {
  clause: 'low in protein and vegetables',
  sentence: 'It has little protein or fibre, so it may not fill you up.',
};
const FAT_CAVEAT: Caveat = {
  clause: 'most of its calories are fat',
  sentence: 'Most of its calories come from fat, such as dressing, cream or oil.',
};
const FAST_FOOD_CAVEAT: Caveat = {
  clause: 'often larger or served with fries',
  sentence: 'Dishes like this are often larger than we assume, or come with fries.',
};
const UNCOUNTED_RICE_CAVEAT: Caveat = {
  clause: 'not counting rice or bread',
  sentence: 'Rice or bread on the side could make it a lot for one meal.',
};
const FLOUR_CAVEAT: Caveat = {
  clause: 'its flour adds carbs',
  sentence: 'Its flour or breadcrumbs can add more carbs than we assume.',
};

function isFriedWithFlour({ methods, ingredients }: DishAnalysis): boolean {
  return (
    methods.includes('deep_fried') &&
    ingredients.some((ingredient) => ingredient.weightG > 0 && isKindOf(ingredient, 'grain'))
  );
}

/** Meat or fish with its vegetables hides few calories, so only half of its margin counts. */
function getLikelyMaxKcal(nutrition: Nutrition): number {
  const { kcal, proteinG } = getIntake(nutrition);
  const isLean =
    proteinG * KCAL_PER_GRAM.proteinG >= kcal * LEAN_DISH_LIMITS.proteinKcalShare &&
    nutrition.produceG >= LEAN_DISH_LIMITS.produceG;
  return isLean ? (kcal + nutrition.kcal.max) / 2 : nutrition.kcal.max;
}

function isMostlyFat(nutrition: Nutrition): boolean {
  const { kcal, proteinG, fatG } = getIntake(nutrition);
  return (
    kcal >= MIN_MEAL_KCAL &&
    fatG * KCAL_PER_GRAM.fatG > kcal * FATTY_DISH_LIMITS.fatKcalShare &&
    proteinG * KCAL_PER_GRAM.proteinG < kcal * FATTY_DISH_LIMITS.proteinKcalShare &&
    nutrition.produceG < FATTY_DISH_LIMITS.produceG
  );
}

/** Returns why the meal may have more than `maxKcal`, although the dish as printed does not. */
function findServingCaveat(
  { recipeIds, ingredients, nutrition, course }: DishAnalysis,
  maxKcal: number
): Caveat | undefined {
  if (nutrition.isKcalPrinted || course !== 'main') return undefined;
  const hasStarch = ingredients.some(
    (ingredient) => ingredient.weightG > 0 && STARCH_IDS.some((id) => isKindOf(ingredient, id))
  );
  if (hasStarch)
    return FAST_FOOD_IDS.some((id) => recipeIds.includes(id)) ? FAST_FOOD_CAVEAT : undefined;
  const exceedsWithRice = recipeIds.includes('curry') && nutrition.kcal.max + RICE_KCAL > maxKcal;
  return exceedsWithRice ? UNCOUNTED_RICE_CAVEAT : undefined;
}

function findSatietyCaveat(nutrition: Nutrition): Caveat | undefined {
  if (isEnergyDense(nutrition)) return RICHNESS_CAVEAT;
  if (isMostlyFat(nutrition)) return FAT_CAVEAT;
  const { kcal, proteinG } = getIntake(nutrition);
  const isFilling =
    proteinG >= FILLING_AMOUNTS.proteinG ||
    nutrition.produceG >= FILLING_AMOUNTS.produceG ||
    nutrition.fibreG >= FILLING_AMOUNTS.fibreG;
  return isFilling || kcal < MIN_MEAL_KCAL ? undefined : LOW_SATIETY_CAVEAT;
}

/** Returns why a dish whose estimate is within the diet's primary limit may still not suit it. */
export function findBorderlineCaveat(
  analysis: DishAnalysis,
  profile: ProfileFields
): Caveat | undefined {
  const { nutrition } = analysis;
  const limit = getNutrientLimits(profile).find(({ isPrimary }) => isPrimary);
  if (!limit) return undefined;
  const { nutrient, thresholds } = limit;
  const intake = getIntake(nutrition);
  if (intake[nutrient] > thresholds[0]) return undefined;

  const maxIntake = { ...intake, kcal: getLikelyMaxKcal(nutrition), carbsG: nutrition.carbsG.max };
  if (maxIntake[nutrient] > thresholds[0]) {
    const clause = `could be over ${formatAmount(thresholds[0], nutrient)}`;
    return { clause, sentence: `A large portion ${clause}.` };
  }
  if (nutrient !== 'kcal') return isFriedWithFlour(analysis) ? FLOUR_CAVEAT : undefined;
  return findSatietyCaveat(nutrition) ?? findServingCaveat(analysis, thresholds[0]);
}
