import type { Course } from '../model/analysis';
import type { Dish } from '../model/dish';
import type { DietStyle } from '../model/profile';
import { isEnergyDense } from './nutritionFigures';
import { isRecommendable, isReliableDish } from './reliability';
import { hasHelpfulChange } from './tips';

const MAX_TOP_PICK_COUNT = 5;
const MAX_NEAREST_DISH_COUNT = 4;

/** From most to least substantial. Sauces never make a meal. */
const COURSE_GROUPS: Course[][] = [['main'], ['starter'], ['side'], ['dessert'], ['drink']];

export function sortByRank(dishes: readonly Dish[]): Dish[] {
  return [...dishes].sort((left, right) => left.rank - right.rank);
}

/** Returns the best `count` of `dishes`. One that a takeaway section repeats counts once. */
function selectBestDishes(dishes: readonly Dish[], count: number): Dish[] {
  const bestDishes = new Map<string, Dish>();
  for (const dish of sortByRank(dishes)) {
    const key = JSON.stringify([dish.name, dish.description, dish.analysis.recipeIds]);
    if (!bestDishes.has(key)) bestDishes.set(key, dish);
    if (bestDishes.size === count) break;
  }
  return [...bestDishes.values()];
}

/** Returns the courses of the most substantial group that the menu has. */
function findMealCourses(dishes: readonly Dish[]): Course[] {
  const courses = new Set(
    dishes.filter(({ isRecognized }) => isRecognized).map(({ analysis }) => analysis.course)
  );
  return COURSE_GROUPS.find((group) => group.some((course) => courses.has(course))) ?? [];
}

/**
 * Returns up to five recommendable dishes that make a meal, best first. `dishes` is the whole
 * menu; `isEligible` applies the diner's filter before the cut to five.
 */
export function selectTopPicks(
  dishes: readonly Dish[],
  isEligible: (dish: Dish) => boolean = () => true
): Dish[] {
  const courses = findMealCourses(dishes);
  const candidates = dishes.filter(
    (dish) => isRecommendable(dish) && courses.includes(dish.analysis.course)
  );
  return selectBestDishes(candidates.filter(isEligible), MAX_TOP_PICK_COUNT);
}

/** Only its size keeps such a dish within the diet's limit. */
function isRichSmallPlate({ isBorderline = false, analysis }: Dish): boolean {
  return isBorderline && analysis.course !== 'main' && isEnergyDense(analysis.nutrition);
}

/**
 * Returns what to show when there is no top pick: the best mains and small plates that have no
 * possible allergen or restriction of the diner's, and that are acceptable or can be changed.
 */
export function selectNearestDishes(
  dishes: readonly Dish[],
  dietStyle: DietStyle,
  isEligible: (dish: Dish) => boolean = () => true
): Dish[] {
  const courses: Course[] = [...findMealCourses(dishes), 'starter', 'side'];
  const candidates = dishes.filter(
    (dish) =>
      isReliableDish(dish) &&
      !isRichSmallPlate(dish) &&
      dish.exclusions.length === 0 &&
      courses.includes(dish.analysis.course) &&
      (dish.verdict !== 'avoid' || hasHelpfulChange(dish, dietStyle))
  );
  return selectBestDishes(candidates.filter(isEligible), MAX_NEAREST_DISH_COUNT);
}
