import { isPresent } from '../model/allergen';
import { getMidpoint, type DishAnalysis } from '../model/analysis';
import { CUISINE_NAMES } from '../model/cuisine';
import type { AnalyzedDish } from '../model/dish';
import {
  SOFT_DISLIKE_PREFIX,
  type ProfileFields,
  type ResolvedProfile,
  type ResolvedTerm,
} from '../model/profile';
import { formatInteger, formatList } from '../text/sentences';
import type { Factor } from './factor';
import { getMealKcalTarget, isKcalKnown } from './nutritionFigures';
import { isKindOf, matchTerm } from './termMatching';

const CALORIE_POINTS = -15;
const DISLIKE_POINTS = -10;
const LIKE_POINTS = 5;
const SOFT_DISLIKE_POINTS = -5;
const SLIGHT_EXCESS_RATIO = 1.15;

export function findCalorieFactors(analysis: DishAnalysis, profile: ProfileFields): Factor[] {
  const targetKcal = getMealKcalTarget(profile);
  const kcal = getMidpoint(analysis.nutrition.kcal);
  if (targetKcal === null || !isKcalKnown(analysis) || kcal <= targetKcal) return [];
  const target = `your ${formatInteger(targetKcal)} kcal a meal`;
  const excess = `${kcal < targetKcal * SLIGHT_EXCESS_RATIO ? 'a little over' : 'over'} ${target}`;
  return [
    {
      kind: 'calories',
      points: CALORIE_POINTS,
      label: `Over ${target}`,
      clause: excess,
      sentence: `It is ${excess}, a third of your daily target.`,
    },
  ];
}

/** Two terms that match the same food, such as "mushroom" and "Mushrooms", give one name. */
function findPresentFoodNames(dish: AnalyzedDish, terms: ResolvedTerm[]): string[] {
  const matches = terms.flatMap((term) => matchTerm(dish, term) ?? []).filter(isPresent);
  return [...new Set(matches.map(({ foodName }) => foodName))];
}

export function findTasteFactors(dish: AnalyzedDish, profile: ResolvedProfile): Factor[] {
  const { cuisine } = dish.analysis;
  const dislikedCuisineNames =
    cuisine && profile.cuisineDislikes.includes(cuisine) ? [CUISINE_NAMES[cuisine]] : [];
  return [
    ...findPresentFoodNames(dish, profile.dislikeTerms).map((name): Factor => ({
      kind: 'dislike',
      points: DISLIKE_POINTS,
      label: `You dislike ${name}`,
      clause: `has ${name}`,
      sentence: `It has ${name}, which you dislike.`,
    })),
    ...dislikedCuisineNames.map((name): Factor => ({
      kind: 'dislike',
      points: DISLIKE_POINTS,
      label: `You dislike ${name} food`,
      clause: `you dislike ${name} food`,
      sentence: `It is ${name}, a cuisine that you dislike.`,
    })),
    ...findPresentFoodNames(dish, profile.likeTerms).map((name): Factor => ({
      kind: 'like',
      points: LIKE_POINTS,
      label: `You like ${name}`,
      clause: `the ${name} you like`,
      sentence: `It has ${name}, which you like.`,
    })),
  ];
}

export function findSoftDislikeFactors(analysis: DishAnalysis, profile: ProfileFields): Factor[] {
  const ingredients = analysis.ingredients.filter(isPresent);
  const matchedNames = profile.dislikes
    .filter((dislike) => dislike.startsWith(SOFT_DISLIKE_PREFIX))
    .map((dislike) => dislike.slice(SOFT_DISLIKE_PREFIX.length))
    .flatMap(
      (foodId) => ingredients.find((ingredient) => isKindOf(ingredient, foodId))?.name ?? []
    );
  const names = [...new Set(matchedNames)];
  return names.map((name) => ({
    kind: 'soft_dislike',
    points: SOFT_DISLIKE_POINTS,
    label: `Thumbs-down before: ${name}`,
    clause: 'similar to a dish you gave a thumbs-down',
    sentence: `It has ${formatList(names)}, like a dish that you gave a thumbs-down.`,
  }));
}
