import type { Course } from '../model/analysis';
import type { Dish } from '../model/dish';
import type { ProfileFields } from '../model/profile';
import { findExceededLimits } from './dietConflicts';
import {
  calculateMacroDistance,
  getIntake,
  getMealKcalTarget,
  type Intake,
} from './nutritionFigures';
import { isReliableDish } from './reliability';
import { hasConflictOrUncertainty } from './scoreDish';
import { sortByRank } from './topPicks';

export interface Combination {
  dishes: Dish[];
  intake: Intake;
}

const MAX_COMBINATION_COUNT = 3;
/** Bounds the search at a few hundred combinations, whatever the size of the menu. */
const MAX_CANDIDATE_COUNT = 8;
/** One meal's calories for a diner who has set neither a calorie target nor macro targets. */
const DEFAULT_MEAL_KCAL = 700;

function createCombination(dishes: Dish[]): Combination {
  const intakes = dishes.map(({ analysis }) => getIntake(analysis.nutrition));
  const sumNutrient = (key: keyof Intake) => intakes.reduce((sum, intake) => sum + intake[key], 0);
  return {
    dishes,
    intake: {
      kcal: sumNutrient('kcal'),
      proteinG: sumNutrient('proteinG'),
      carbsG: sumNutrient('carbsG'),
      fatG: sumNutrient('fatG'),
      sugarG: sumNutrient('sugarG'),
    },
  };
}

/** Returns every set of two or three suitable dishes that has at most one main. */
function listCombinations(dishes: readonly Dish[]): Combination[] {
  const suitableDishes = sortByRank(dishes).filter(
    (dish) => dish.verdict === 'top_pick' && isReliableDish(dish) && !hasConflictOrUncertainty(dish)
  );
  const selectCandidates = (courses: Course[]) =>
    suitableDishes
      .filter(({ analysis }) => courses.includes(analysis.course))
      .slice(0, MAX_CANDIDATE_COUNT);
  const mains = selectCandidates(['main']);
  const smallPlates = selectCandidates(['starter', 'side']);
  const pairs = smallPlates.flatMap((first, index) =>
    smallPlates.slice(index + 1).map((second) => [first, second])
  );
  const additions = [...smallPlates.map((dish) => [dish]), ...pairs];
  return [
    ...mains.flatMap((main) => additions.map((addition) => [main, ...addition])),
    ...pairs,
  ].map(createCombination);
}

function calculateCost({ dishes, intake }: Combination, profile: ProfileFields): number {
  const { macroTargets } = profile;
  const targetKcal = getMealKcalTarget(profile) ?? (macroTargets ? null : DEFAULT_MEAL_KCAL);
  const meanScore = dishes.reduce((sum, { score }) => sum + score, 0) / dishes.length;
  return (
    (targetKcal === null ? 0 : Math.abs(intake.kcal - targetKcal) / targetKcal) +
    (macroTargets ? calculateMacroDistance(intake, macroTargets) : 0) -
    meanScore / 100
  );
}

/**
 * Returns up to three orders of two or three dishes that come closest to one meal's share of the
 * diner's targets. Each total stays within the calorie target and the limits of the diet style.
 */
export function selectCombinations(dishes: readonly Dish[], profile: ProfileFields): Combination[] {
  const maxKcal = getMealKcalTarget(profile) ?? Infinity;
  const combinations = listCombinations(dishes)
    .filter(
      ({ intake }) => intake.kcal <= maxKcal && findExceededLimits(intake, profile).length === 0
    )
    .sort((left, right) => calculateCost(left, profile) - calculateCost(right, profile));
  const bestByFirstDish = new Map<Dish | undefined, Combination>();
  for (const combination of combinations) {
    const [firstDish] = combination.dishes;
    if (!bestByFirstDish.has(firstDish)) bestByFirstDish.set(firstDish, combination);
  }
  return [...bestByFirstDish.values()].slice(0, MAX_COMBINATION_COUNT);
}
