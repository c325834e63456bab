import { getMidpoint, type DishAnalysis, type Nutrition } from '../model/analysis';
import type { ProfileFields } from '../model/profile';

export const MEALS_PER_DAY = 3;
export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 } as const;
export type Macro = keyof typeof KCAL_PER_GRAM;
export const MACROS = Object.keys(KCAL_PER_GRAM) as Macro[];

/** A dish above this density is under a calorie limit only because its portion is small. */
const MAX_KCAL_PER_GRAM = 2.25;
/** Plain meat and fish are as dense, but filling. */
const FILLING_PROTEIN_KCAL_SHARE = 0.3;
/** Recipes omit the water of soups and porridges, so density alone does not show richness. */
const RICH_FAT_KCAL_SHARE = 0.35;

/** The point estimates that the diet rules and the targets apply to. */
export type Intake = Record<Macro | 'kcal' | 'sugarG', number>;

export function getIntake(nutrition: Nutrition): Intake {
  return {
    kcal: getMidpoint(nutrition.kcal),
    proteinG: Math.round(getMidpoint(nutrition.proteinG)),
    carbsG: Math.round(getMidpoint(nutrition.carbsG)),
    fatG: Math.round(getMidpoint(nutrition.fatG)),
    sugarG: nutrition.sugarG,
  };
}

export function isEnergyDense(nutrition: Nutrition): boolean {
  const { kcal, proteinG, fatG } = getIntake(nutrition);
  return (
    kcal > nutrition.portionG * MAX_KCAL_PER_GRAM &&
    fatG * KCAL_PER_GRAM.fatG > kcal * RICH_FAT_KCAL_SHARE &&
    proteinG * KCAL_PER_GRAM.proteinG < kcal * FILLING_PROTEIN_KCAL_SHARE
  );
}

export function isKcalKnown(analysis: DishAnalysis): boolean {
  return analysis.isRecognized || analysis.nutrition.isKcalPrinted;
}

export function getMealKcalTarget({ calorieTarget }: ProfileFields): number | null {
  return calorieTarget === null ? null : calorieTarget / MEALS_PER_DAY;
}

/** Returns the distance of `intake` from one meal's share of the targets; 0 is an exact match. */
export function calculateMacroDistance(
  intake: Intake,
  dailyTargets: Record<Macro, number>
): number {
  let differenceKcal = 0;
  let targetKcal = 0;
  for (const macro of MACROS) {
    const targetG = dailyTargets[macro] / MEALS_PER_DAY;
    differenceKcal += Math.abs(intake[macro] - targetG) * KCAL_PER_GRAM[macro];
    targetKcal += targetG * KCAL_PER_GRAM[macro];
  }
  return differenceKcal / Math.max(1, targetKcal);
}
