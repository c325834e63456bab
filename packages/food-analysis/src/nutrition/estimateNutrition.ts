import { clampValue, KCAL_PER_GRAM, type Nutrition, type Range } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';

import { getNutritionFeatures } from '../model/features';
import { computeSigmoid, predictOutputs, type Features, type Network } from '../model/network';
import { sumNutrients, type Nutrients } from './nutrients';

interface NutritionModel {
  /** One output per entry of `CORRECTED_NUTRIENTS`: log((actual + offset) / (recipe + offset)). */
  correction: Network;
  /** One output: the logit of the probability that the calories are outside the usual range. */
  error: Network;
  /** The probability of `error` above which the range is wider than usual. */
  wideningThreshold: number;
}

/** The offset keeps the logarithm of a small amount from dominating the correction. */
export const CORRECTED_NUTRIENTS = [
  { id: 'kcal', offset: 40 },
  { id: 'proteinG', offset: 4 },
  { id: 'carbsG', offset: 12 },
  { id: 'fatG', offset: 4 },
] as const;

/** Stands in for the recipe of a dish in which no food was found. */
const PRIOR_NUTRIENTS: Nutrients = {
  kcal: 480,
  proteinG: 20,
  carbsG: 45,
  fatG: 23,
  sugarG: 8,
  fibreG: 4,
  sodiumMg: 900,
  saturatedFatG: 7,
  produceG: 50,
  portionG: 280,
};
/** Half-widths of the calorie range, relative to its midpoint. `usual` gives a ratio under 2. */
export const MARGINS = { min: 0.25, usual: 0.32, maxOfMain: 0.48, max: 0.55 };
/** The probability of a miss below which the narrowest range is enough. */
const NARROWING_THRESHOLD = 0.2;
/** The excess over `wideningThreshold` at which the range is widest. */
const WIDENING_INTERVALS = { likeTrainingRow: 0.03, other: 0.45 };
const PRINTED_KCAL_MACRO_MARGIN = 0.2;
const CORRECTION_SHARES = { likeTrainingRow: 0.9, other: 0.45 };
/** Bounds the correction of an item that is unlike every training row. */
const MAX_LOG_RATIO = 2;
const MIN_MAIN_LOG_RATIO = -0.3;
/** The correction adds at most `addedG` of carbs to a recipe that has under `recipeG`. */
const LOW_CARB_LIMITS = {
  withoutSides: { recipeG: 10, addedG: 10 },
  withSides: { recipeG: 15, addedG: 2 },
};
const MIN_SIDE_PRODUCE_G = 60;
/** Above the keto limit of 20 g. */
const STARCHY_MAIN_CARBS_G = 22;
const MAX_CARBS_KCAL_SHARE = 0.6;
const MIN_CORRECTED_SHARE = 0.2;
const MAX_PORTION_SCALE = 1.5;
const FINE_STEP_LIMIT_KCAL = 100;

export function getRecipeNutrients(dish: ComposedDish): Nutrients {
  const nutrients = sumNutrients(dish.parts);
  return dish.isRecognized && nutrients.portionG > 0 ? nutrients : PRIOR_NUTRIENTS;
}

function createRange(midpoint: number, margin: number, step = 1): Range {
  const roundToStep = (value: number) => Math.round(value / step) * step;
  return { min: roundToStep(midpoint * (1 - margin)), max: roundToStep(midpoint * (1 + margin)) };
}

/**
 * Returns the share of the model's correction that applies. The model knows bare names under the
 * headings of English chain menus, which omit the sides; elsewhere the recipe counts for more.
 */
function getCorrectionShare({ course, parsed, isDescribed, item }: ComposedDish): number {
  if (course === 'drink' || parsed.language !== 'en') return 0;
  return item.section && !isDescribed ? CORRECTION_SHARES.likeTrainingRow : CORRECTION_SHARES.other;
}

function getMargin(model: NutritionModel, dish: ComposedDish, features: Features): number {
  if (!dish.isRecognized) return MARGINS.max;
  const [logit = 0] = predictOutputs(model.error, features);
  const missProbability = computeSigmoid(logit);
  if (missProbability < NARROWING_THRESHOLD) return MARGINS.min;
  const isLikeTrainingRow = getCorrectionShare(dish) === CORRECTION_SHARES.likeTrainingRow;
  const interval = WIDENING_INTERVALS[isLikeTrainingRow ? 'likeTrainingRow' : 'other'];
  const widening = clampValue((missProbability - model.wideningThreshold) / interval, 0, 1);
  const maxMargin = dish.course === 'main' ? MARGINS.maxOfMain : MARGINS.max;
  return MARGINS.usual + (maxMargin - MARGINS.usual) * widening;
}

/** Chains list tacos and fried food by the piece, which must not make a main look light. */
function getMinLogRatio({ course, methods }: ComposedDish): number {
  if (course !== 'main') return -MAX_LOG_RATIO;
  return methods.includes('deep_fried') ? 0 : MIN_MAIN_LOG_RATIO;
}

export function correctNutrients(
  correction: Network,
  dish: ComposedDish,
  recipe: Nutrients,
  features: Features
): Nutrients {
  const share = getCorrectionShare(dish);
  if (share === 0) return recipe;
  const logRatios = predictOutputs(correction, features);
  const corrected = { ...recipe };
  const minLogRatio = getMinLogRatio(dish);
  CORRECTED_NUTRIENTS.forEach(({ id, offset }, outputIndex) => {
    const logRatio = clampValue(logRatios[outputIndex] ?? 0, minLogRatio, MAX_LOG_RATIO);
    const amount = (recipe[id] + offset) * Math.exp(share * logRatio) - offset;
    corrected[id] = Math.max(recipe[id] * MIN_CORRECTED_SHARE, amount);
  });
  // A steak must not fail keto because chains serve it with fries that this menu does not print.
  const hasPrintedSides = dish.isDescribed || recipe.produceG >= MIN_SIDE_PRODUCE_G;
  const { recipeG, addedG } = LOW_CARB_LIMITS[hasPrintedSides ? 'withSides' : 'withoutSides'];
  if (recipe.carbsG < recipeG)
    corrected.carbsG = Math.min(corrected.carbsG, recipe.carbsG + addedG);
  // Nor may a sandwich pass keto because chains serve a smaller one.
  if (dish.course === 'main' && recipe.carbsG > STARCHY_MAIN_CARBS_G)
    corrected.carbsG = Math.max(corrected.carbsG, STARCHY_MAIN_CARBS_G);
  return corrected;
}

/** A dish with fewer calories than its recipe has less fat before it has less bread or rice. */
function scaleCarbs({ kcal, carbsG }: Nutrients, kcalScale: number): number {
  const maxCarbsG = (kcal * kcalScale * MAX_CARBS_KCAL_SHARE) / KCAL_PER_GRAM.carbsG;
  return Math.max(carbsG * kcalScale, Math.min(carbsG * Math.sqrt(kcalScale), maxCarbsG));
}

/** Returns the nutrition of one portion: the recipe's, corrected by `model` or by printed calories. */
export function estimateNutrition(model: NutritionModel, dish: ComposedDish): Nutrition {
  const recipe = getRecipeNutrients(dish);
  const features = getNutritionFeatures(dish, recipe);
  const corrected = correctNutrients(model.correction, dish, recipe, features);
  const { kcal, proteinG, carbsG, fatG } = corrected;
  const margin = getMargin(model, dish, features);
  const printedKcal = dish.quantity.kcal;
  const printedScale = printedKcal ? printedKcal / Math.max(1, kcal) : 1;
  const macroMargin = printedKcal ? PRINTED_KCAL_MACRO_MARGIN : margin;
  const createMacroRange = (grams: number) => createRange(grams * printedScale, macroMargin);
  // Added calories are mostly sides and fat, so they scale the lesser nutrients only up to a limit.
  const portionScale = Math.min(MAX_PORTION_SCALE, (kcal * printedScale + 1) / (recipe.kcal + 1));
  const scaleAmount = (amount: number, limit = Infinity) =>
    Math.round(Math.min(amount * portionScale, limit * printedScale));
  return {
    kcal: printedKcal
      ? createRange(printedKcal, 0)
      : createRange(kcal, margin, kcal < FINE_STEP_LIMIT_KCAL ? 5 : 10),
    proteinG: createMacroRange(proteinG),
    carbsG: createRange(scaleCarbs(corrected, printedScale), macroMargin),
    fatG: createMacroRange(fatG),
    sugarG: scaleAmount(recipe.sugarG, carbsG),
    fibreG: scaleAmount(recipe.fibreG, carbsG),
    saturatedFatG: scaleAmount(recipe.saturatedFatG, fatG),
    sodiumMg: scaleAmount(recipe.sodiumMg),
    produceG: Math.round(recipe.produceG),
    portionG: scaleAmount(recipe.portionG),
    isKcalPrinted: printedKcal !== undefined,
  };
}
