import type { Nutrition, Range } from '@dishvane/core';

import { clampValue } from '../collections';
import type { ComposedDish } from '../composition/composeDish';

import { getNutritionFeatures } from '../model/features';
import { predictOutputs, type LinearModel } from '../model/linearModel';
import { sumNutrients, type Nutrients } from './nutrients';

interface NutritionModel {
  /** One output per entry of `CORRECTED_NUTRIENTS`: log((actual + offset) / (recipe + offset)). */
  correction: LinearModel;
  /** One output: the likely relative error of the calorie estimate. */
  error: LinearModel;
  /** The median output of `error` over the training rows. */
  medianError: number;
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
const MARGINS = { min: 0.25, usual: 0.315, max: 0.55 };
/** How fast the range widens where the likely error exceeds its median. */
const MARGIN_SLOPE = 5;
const PRINTED_KCAL_MACRO_MARGIN = 0.2;
const CORRECTION_SHARES = { bareName: 0.9, described: 0.45 };
const LOW_CARB_LIMIT_G = 10;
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
 * Returns the share of the model's correction that applies. The model knows the bare names of
 * English chain menus, which omit the sides; on other rows the recipe alone is more accurate.
 */
function getCorrectionShare({ course, parsed, isDescribed }: ComposedDish): number {
  if (course === 'drink' || parsed.language !== 'en') return 0;
  return isDescribed ? CORRECTION_SHARES.described : CORRECTION_SHARES.bareName;
}

function correctNutrients(model: NutritionModel, dish: ComposedDish, recipe: Nutrients) {
  const features = getNutritionFeatures(dish, recipe);
  const logRatios = predictOutputs(model.correction, features);
  const [error = MARGINS.usual] = predictOutputs(model.error, features);
  const share = getCorrectionShare(dish);
  // Where the sides are known or not included, less of the error remains.
  const slope = Math.max(1, MARGIN_SLOPE * share ** 2);
  const margin = Math.min(error, MARGINS.usual) + slope * Math.max(0, error - model.medianError);
  const corrected = { ...recipe, margin: clampValue(margin, MARGINS.min, MARGINS.max) };
  CORRECTED_NUTRIENTS.forEach(({ id, offset }, outputIndex) => {
    const amount = (recipe[id] + offset) * Math.exp(share * (logRatios[outputIndex] ?? 0)) - offset;
    corrected[id] = Math.max(recipe[id] * MIN_CORRECTED_SHARE, amount);
  });
  // A steak must not fail keto because chains serve it with fries that this menu does not print.
  if (recipe.carbsG < LOW_CARB_LIMIT_G)
    corrected.carbsG = Math.min(corrected.carbsG, recipe.carbsG + LOW_CARB_LIMIT_G);
  return corrected;
}

/** Returns the nutrition of one portion: the recipe's, corrected by `model` or by printed calories. */
export function estimateNutrition(model: NutritionModel, dish: ComposedDish): Nutrition {
  const recipe = getRecipeNutrients(dish);
  const { kcal, proteinG, carbsG, fatG, margin } = correctNutrients(model, dish, recipe);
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
    carbsG: createMacroRange(carbsG),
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
