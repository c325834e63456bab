import type { Nutrition } from '../model/analysis';
import type { ScoredDish } from '../model/dish';
import type { EatOutFrequency, Goal, ProfileFields } from '../model/profile';
import { foldText } from '../text/foldText';
import { calculateMacroDistance, getIntake, KCAL_PER_GRAM } from './nutritionFigures';
import { isReliableDish } from './reliability';

/** A dish with a thumbs-up, in Favorites or in My Orders. */
export interface LikedDish {
  name: string;
  /** Empty for an order that was added by hand. */
  mainIngredientIds: string[];
}

const QUALITY_WEIGHTS: Record<EatOutFrequency, number> = {
  rarely: 0.1,
  weekly: 0.25,
  several_weekly: 0.5,
  daily: 0.8,
};
const MACRO_WEIGHT = 2;
const SIMILARITY_WEIGHT = 2;

/** Daily reference intakes (EU Regulation 1169/2011, Annex XIII; 6 g of salt is 2,400 mg sodium). */
const REFERENCE_INTAKE = {
  kcal: 2000,
  proteinG: 50,
  sugarG: 90,
  saturatedFatG: 20,
  sodiumMg: 2400,
};
/** The amounts in one meal at which each benefit counts in full. */
const FULL_BENEFIT = { produceG: 250, fibreG: 10, proteinG: 35 };

/** Returns the summed shares of the reference intakes of sodium, sugar and saturated fat. */
function calculateLimitedNutrientShare(nutrition: Nutrition): number {
  return (
    nutrition.sodiumMg / REFERENCE_INTAKE.sodiumMg +
    nutrition.sugarG / REFERENCE_INTAKE.sugarG +
    nutrition.saturatedFatG / REFERENCE_INTAKE.saturatedFatG
  );
}

/** Returns overall nutritional quality, roughly from -1 to 1. */
function calculateQuality(nutrition: Nutrition): number {
  const { kcal, proteinG } = getIntake(nutrition);
  const benefit =
    Math.min(1, nutrition.produceG / FULL_BENEFIT.produceG) +
    Math.min(1, nutrition.fibreG / FULL_BENEFIT.fibreG) / 2 +
    Math.min(1, proteinG / FULL_BENEFIT.proteinG);
  return (benefit - calculateLimitedNutrientShare(nutrition) - kcal / REFERENCE_INTAKE.kcal) / 2.5;
}

function calculateGoalFit(nutrition: Nutrition, goal: Goal): number {
  const { kcal, proteinG } = getIntake(nutrition);
  switch (goal) {
    case 'lose_weight':
      return (
        (proteinG * KCAL_PER_GRAM.proteinG) / Math.max(1, kcal) - (4 * kcal) / REFERENCE_INTAKE.kcal
      );
    case 'gain_muscle':
      return (2 * proteinG) / REFERENCE_INTAKE.proteinG;
    case 'manage_condition':
      return -calculateLimitedNutrientShare(nutrition);
    default:
      return calculateQuality(nutrition) / 2;
  }
}

/** Returns a function that gives 1 for a liked name, plus the share of liked main ingredients. */
function createSimilarityMeasure(likedDishes: readonly LikedDish[]) {
  const likedNames = new Set(likedDishes.map(({ name }) => foldText(name)));
  const likedIds = new Set(likedDishes.flatMap(({ mainIngredientIds }) => mainIngredientIds));
  return ({ name, translatedName, analysis: { mainIngredientIds } }: ScoredDish): number => {
    const isLiked = [name, translatedName].some((text) => text && likedNames.has(foldText(text)));
    const sharedCount = mainIngredientIds.filter((id) => likedIds.has(id)).length;
    return Number(isLiked) + sharedCount / Math.max(1, mainIngredientIds.length);
  };
}

function getUncertaintyLevel(dish: ScoredDish): number {
  if (!dish.isRecognized) return 4;
  if (dish.uncertainties.length > 0) return 3;
  if (!isReliableDish(dish)) return 2;
  return dish.isBorderline ? 1 : 0;
}

/** Returns `dishes` best first: by score, then certainty, then fit with goal, macros and habits. */
export function rankDishes<T extends ScoredDish>(
  dishes: readonly T[],
  profile: ProfileFields,
  likedDishes: readonly LikedDish[] = []
): T[] {
  const measureSimilarity = createSimilarityMeasure(likedDishes);
  const calculateFit = (dish: T): number => {
    const { nutrition } = dish.analysis;
    const macroDistance = profile.macroTargets
      ? calculateMacroDistance(getIntake(nutrition), profile.macroTargets)
      : 0;
    return (
      calculateGoalFit(nutrition, profile.goal) +
      QUALITY_WEIGHTS[profile.eatOutFrequency] * calculateQuality(nutrition) +
      SIMILARITY_WEIGHT * measureSimilarity(dish) -
      MACRO_WEIGHT * macroDistance
    );
  };
  return dishes
    .map((dish) => ({
      dish,
      uncertaintyLevel: getUncertaintyLevel(dish),
      fit: calculateFit(dish),
    }))
    .sort(
      (left, right) =>
        right.dish.score - left.dish.score ||
        left.uncertaintyLevel - right.uncertaintyLevel ||
        right.fit - left.fit
    )
    .map(({ dish }) => dish);
}
