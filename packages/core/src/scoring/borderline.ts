import type { DishAnalysis, Nutrition } from '../model/analysis';
import type { ProfileFields } from '../model/profile';
import { formatAmount, getNutrientLimits } from './dietConflicts';
import type { Factor } from './factor';
import { getIntake, isEnergyDense } from './nutritionFigures';

export type Caveat = Pick<Factor, 'clause' | 'sentence'>;

/** A dish that reaches none of these amounts is mostly refined starch and fat. */
const FILLING_AMOUNTS = { proteinG: 18, produceG: 80, fibreG: 4 };
/** A lighter dish leaves room for a second one. */
const MIN_MEAL_KCAL = 300;

const RICHNESS_CAVEAT: Caveat = {
  clause: 'rich for its size',
  sentence: 'It has a lot of calories for its size, so it may not fill you up.',
};
const LOW_SATIETY_CAVEAT: Caveat = {
  clause: 'low in protein and vegetables',
  sentence: 'It has little protein or fibre, so it may not fill you up.',
};

function findSatietyCaveat(nutrition: Nutrition): Caveat | undefined {
  if (isEnergyDense(nutrition)) return RICHNESS_CAVEAT;
  const { kcal, proteinG } = getIntake(nutrition);
  const isFilling =
    proteinG >= FILLING_AMOUNTS.proteinG ||
    nutrition.produceG >= FILLING_AMOUNTS.produceG ||
    nutrition.fibreG >= FILLING_AMOUNTS.fibreG;
  return isFilling || kcal < MIN_MEAL_KCAL ? undefined : LOW_SATIETY_CAVEAT;
}

/** Returns why a dish whose estimate is within the diet's primary limit may still not suit it. */
export function findBorderlineCaveat(
  { nutrition }: DishAnalysis,
  profile: ProfileFields
): Caveat | undefined {
  const limit = getNutrientLimits(profile).find(({ isPrimary }) => isPrimary);
  if (!limit) return undefined;
  const { nutrient, thresholds } = limit;
  const intake = getIntake(nutrition);
  if (intake[nutrient] > thresholds[0]) return undefined;

  const maxIntake = { ...intake, kcal: nutrition.kcal.max, carbsG: nutrition.carbsG.max };
  if (maxIntake[nutrient] > thresholds[0]) {
    const clause = `could be over ${formatAmount(thresholds[0], nutrient)}`;
    return { clause, sentence: `A large portion ${clause}.` };
  }
  return nutrient === 'kcal' ? findSatietyCaveat(nutrition) : undefined;
}
