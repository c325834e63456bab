import { isPresent } from '../model/allergen';
import type { DishAnalysis, IngredientFinding, Modification } from '../model/analysis';
import type { AnalyzedDish, Exclusion, ScoredDish } from '../model/dish';
import type { DietStyle, ResolvedProfile } from '../model/profile';
import { formatInteger, formatList } from '../text/sentences';
import { findExcludedFoodNames, findExcludedIngredients, isPlantBasedDiet } from './dietConflicts';
import { findTermIngredients } from './termMatching';

const MAX_OPTIONAL_TIP_COUNT = 3;
/** More changes than this would make it another dish. */
const MAX_DIET_CHANGE_COUNT = 2;
const MIN_SAVED_KCAL = 50;
const MIN_SAVED_CARBS_G = 8;
/** A dish to avoid on keto is worth changing only if one change removes this share of its carbs. */
const MIN_HELPFUL_CARBS_SHARE = 0.5;
/** A main below both amounts is printed without a side. */
const SIDELESS_LIMITS = { carbsG: 15, produceG: 60 };
const KETO_SIDE_TIP =
  'If it comes with fries, rice or bread, ask for vegetables or a salad instead.';

function findRemovals(changes: Modification[], ingredients: IngredientFinding[]) {
  return ingredients
    .filter(isPresent)
    .map(({ id }) => changes.find(({ removedIngredientIds }) => removedIngredientIds.includes(id)));
}

/** Returns the changes that bring the dish inside a vegetarian or vegan diet, if a few do. */
function buildDietTips(analysis: DishAnalysis, dietStyle: DietStyle): string[] {
  const offersFirst = [...analysis.modifications].sort(
    (left, right) => Number(right.kind === 'offer') - Number(left.kind === 'offer')
  );
  const removals = [
    ...new Set(findRemovals(offersFirst, findExcludedIngredients(analysis, dietStyle))),
  ];
  return removals.length <= MAX_DIET_CHANGE_COUNT &&
    removals.every((removal) => removal !== undefined)
    ? removals.map(({ text }) => text)
    : [];
}

function buildSavingTips(changes: Modification[], profile: ResolvedProfile): string[] {
  if (profile.dietStyle === 'keto') {
    return changes
      .filter(({ savedCarbsG }) => savedCarbsG >= MIN_SAVED_CARBS_G)
      .sort((left, right) => right.savedCarbsG - left.savedCarbsG)
      .map(({ text, savedCarbsG }) => `${text} That saves about ${savedCarbsG} g of carbs.`);
  }
  return changes
    .filter(({ savedKcal }) => savedKcal >= MIN_SAVED_KCAL)
    .sort((left, right) => right.savedKcal - left.savedKcal)
    .map(
      ({ text, savedKcal }) =>
        `${text} That saves about ${formatInteger(Math.round(savedKcal / 10) * 10)} kcal.`
    );
}

function mayHaveUnprintedSide({ course, nutrition }: DishAnalysis): boolean {
  return (
    course === 'main' &&
    nutrition.carbsG.min < SIDELESS_LIMITS.carbsG &&
    nutrition.produceG < SIDELESS_LIMITS.produceG
  );
}

function buildChangeTips(dish: AnalyzedDish, profile: ResolvedProfile): string[] {
  const changes = dish.analysis.modifications.filter(({ kind }) => kind !== 'offer');
  const dislikedIngredients = profile.dislikeTerms.flatMap((term) =>
    findTermIngredients(dish, term)
  );
  const removals = findRemovals(changes, dislikedIngredients);
  const otherChanges = changes.filter((change) => !removals.includes(change));
  return [
    ...removals.flatMap((removal) => removal?.text ?? []),
    ...buildSavingTips(otherChanges, profile),
    ...(profile.dietStyle === 'keto' && mayHaveUnprintedSide(dish.analysis) ? [KETO_SIDE_TIP] : []),
  ].slice(0, MAX_OPTIONAL_TIP_COUNT);
}

/**
 * A dish with any of `exclusions` gets no change of ours, only the menu's own offers: omitting an
 * ingredient does not remove it from the sauce, the pan or the fryer.
 */
export function buildTips(
  dish: AnalyzedDish,
  profile: ResolvedProfile,
  exclusions: Exclusion[],
  possibleFoodNames: string[]
): string[] {
  const { analysis } = dish;
  const offers = analysis.modifications
    .filter(({ kind }) => kind === 'offer')
    .map(({ text }) => text);
  if (exclusions.some(isPresent)) return offers;
  if (!analysis.isRecognized) return ['Ask what is in it and how it is cooked.', ...offers];

  const questions =
    possibleFoodNames.length > 0
      ? [`Ask whether it has ${formatList(possibleFoodNames, 'or')}.`]
      : [];
  if (exclusions.length > 0) return [...questions, ...offers];
  if (findExcludedFoodNames(analysis, profile.dietStyle).present.length === 0) {
    return [...new Set([...questions, ...offers, ...buildChangeTips(dish, profile)])];
  }
  const dietTips = buildDietTips(analysis, profile.dietStyle);
  return dietTips.length > 0 ? [...dietTips, ...questions] : offers;
}

/** True if a tip of `dish` addresses the reason for its verdict. */
export function hasHelpfulChange(dish: ScoredDish, dietStyle: DietStyle): boolean {
  if (isPlantBasedDiet(dietStyle)) return buildDietTips(dish.analysis, dietStyle).length > 0;
  if (dietStyle !== 'keto') return dish.tips.length > 0;
  return dish.analysis.modifications.some(
    ({ savedCarbsG }) => savedCarbsG >= dish.carbsG * MIN_HELPFUL_CARBS_SHARE
  );
}
