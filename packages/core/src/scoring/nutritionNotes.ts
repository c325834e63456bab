import { isPresent } from '../model/allergen';
import type { DishAnalysis } from '../model/analysis';
import type { DietStyle, Goal, ProfileFields } from '../model/profile';
import { formatInteger, formatList } from '../text/sentences';
import {
  getIntake,
  isEnergyDense,
  KCAL_PER_GRAM,
  MACROS,
  MEALS_PER_DAY,
  type Macro,
} from './nutritionFigures';
import { isKindOf } from './termMatching';

type Strength = 'protein' | 'produce' | 'fibre' | 'lowKcal' | 'lowCarbs' | 'lowSodium';

export const MACRO_NAMES: Record<Macro, string> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
};

const HIGH_PROTEIN_G = 25;
const LEAN_PROTEIN_KCAL_SHARE = 0.4;
const HIGH_PRODUCE_G = 150;
const HIGH_FIBRE_G = 8;
const LOW_KCAL = 500;
const LOW_CARBS_G = 20;
const LOW_SODIUM_MG = 600;
const HIGH_SODIUM_MG = 1800;
const HIGH_SATURATED_FAT_G = 15;
const HIGH_SUGAR_G = 25;

/** The strengths to mention, most relevant first. */
const STRENGTHS_BY_GOAL: Record<Goal, Strength[]> = {
  lose_weight: ['lowKcal', 'protein', 'produce', 'fibre'],
  gain_muscle: ['protein', 'produce', 'fibre'],
  manage_condition: ['lowSodium', 'produce', 'fibre', 'protein', 'lowKcal'],
  maintain: ['protein', 'produce', 'fibre', 'lowKcal'],
  general_health: ['produce', 'protein', 'fibre', 'lowKcal'],
};
const STRENGTHS_BY_DIET: Partial<Record<DietStyle, Strength[]>> = {
  keto: ['lowCarbs', 'protein'],
  low_calorie: ['lowKcal'],
};

/** Returns adjectives for the dish's nutritional strengths, such as "full of vegetables". */
export function describeStrengths(analysis: DishAnalysis, profile: ProfileFields): string[] {
  const { course, nutrition } = analysis;
  const { kcal, proteinG, carbsG } = getIntake(nutrition);
  const isLean = proteinG * KCAL_PER_GRAM.proteinG >= kcal * LEAN_PROTEIN_KCAL_SHARE;
  const isSavoury = course !== 'dessert' && course !== 'drink' && nutrition.sugarG <= HIGH_SUGAR_G;
  const phrases: Record<Strength, string | false> = {
    protein: proteinG >= HIGH_PROTEIN_G && `high in ${isLean ? 'lean ' : ''}protein`,
    produce: isSavoury && nutrition.produceG >= HIGH_PRODUCE_G && 'full of vegetables',
    fibre: nutrition.fibreG >= HIGH_FIBRE_G && 'high in fibre',
    lowKcal: course === 'main' && kcal <= LOW_KCAL && !isEnergyDense(nutrition) && 'light',
    lowCarbs: carbsG <= LOW_CARBS_G && 'low in carbs',
    lowSodium: course === 'main' && nutrition.sodiumMg <= LOW_SODIUM_MG && 'low in salt',
  };
  const strengths = new Set([
    ...(STRENGTHS_BY_DIET[profile.dietStyle] ?? []),
    ...STRENGTHS_BY_GOAL[profile.goal],
  ]);
  return [...strengths].flatMap((strength) => phrases[strength] || []);
}

/** Returns the nutrients that lower the dish among equal scores, such as "salt". */
export function listHighNutrients({ nutrition }: DishAnalysis): string[] {
  return [
    nutrition.saturatedFatG > HIGH_SATURATED_FAT_G && 'saturated fat',
    nutrition.sodiumMg > HIGH_SODIUM_MG && 'salt',
    nutrition.sugarG > HIGH_SUGAR_G && 'sugar',
  ].flatMap((name) => name || []);
}

export function listMainIngredientNames({
  ingredients,
  mainIngredientIds,
}: DishAnalysis): string[] {
  const presentIngredients = ingredients.filter(isPresent);
  const names = mainIngredientIds.flatMap(
    (foodId) => presentIngredients.find((ingredient) => isKindOf(ingredient, foodId))?.name ?? []
  );
  return [...new Set(names)];
}

export function describeMacroFit(
  analysis: DishAnalysis,
  dailyTargets: Record<Macro, number>
): string {
  const intake = getIntake(analysis.nutrition);
  const amounts = MACROS.map(
    (macro) =>
      `${intake[macro]} of ${formatInteger(dailyTargets[macro] / MEALS_PER_DAY)} g ${MACRO_NAMES[macro]}`
  );
  return `Towards your macros for one meal, it gives about ${formatList(amounts)}.`;
}
