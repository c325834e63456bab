import type { Nutrition, Range } from '@dishvane/core';

import { clampValue } from '../collections';
import type { ComposedDish } from '../composition/composeDish';
import { getNutritionFeatures } from '../model/features';
import { computeActivations, type Network } from '../model/network';
import { sumNutrients, type Nutrients } from './nutrients';

export interface NutritionModel {
  /** One output per entry of `CORRECTED_NUTRIENTS`: log((actual + offset) / (recipe + offset)). */
  correction: Network;
  /** One output: the half-width of the calorie range, relative to its midpoint. */
  margin: Network;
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
const MARGIN_LIMITS = { min: 0.15, max: 0.6 };
const MIN_MACRO_MARGIN = 0.2;
/** The restaurants' figures cover few drinks, so a drink keeps the figures of its recipe. */
const DRINK_MARGIN = 0.3;
const KCAL_STEP = 10;

export function getRecipeNutrients(dish: ComposedDish): Nutrients {
  const nutrients = sumNutrients(dish.parts);
  return dish.isRecognized && nutrients.portionG > 0 ? nutrients : PRIOR_NUTRIENTS;
}

function createRange(midpoint: number, margin: number, step = 1): Range {
  const roundToStep = (value: number) => Math.round(value / step) * step;
  return { min: roundToStep(midpoint * (1 - margin)), max: roundToStep(midpoint * (1 + margin)) };
}

function correctNutrients(model: NutritionModel, dish: ComposedDish, recipe: Nutrients) {
  if (dish.course === 'drink' && dish.isRecognized) return { ...recipe, margin: DRINK_MARGIN };
  const features = getNutritionFeatures(dish, recipe);
  const logRatios = computeActivations(model.correction, features);
  const [margin = MARGIN_LIMITS.max] = computeActivations(model.margin, features);
  const corrected = { ...recipe, margin: clampValue(margin, MARGIN_LIMITS.min, MARGIN_LIMITS.max) };
  CORRECTED_NUTRIENTS.forEach(({ id, offset }, outputIndex) => {
    const amount = (recipe[id] + offset) * Math.exp(logRatios[outputIndex] ?? 0) - offset;
    corrected[id] = Math.max(recipe[id] / 5, amount);
  });
  return corrected;
}

/** Returns the nutrition of one portion: the recipe's, corrected by `model` or by printed calories. */
export function estimateNutrition(model: NutritionModel, dish: ComposedDish): Nutrition {
  const recipe = getRecipeNutrients(dish);
  const { kcal, proteinG, carbsG, fatG, margin } = correctNutrients(model, dish, recipe);
  const printedKcal = dish.quantity.kcal;
  const printedScale = printedKcal ? printedKcal / Math.max(1, kcal) : 1;
  const macroMargin = printedKcal ? MIN_MACRO_MARGIN : Math.max(MIN_MACRO_MARGIN, margin);
  const createMacroRange = (grams: number) => createRange(grams * printedScale, macroMargin);
  // Added calories are mostly sides and fat, so they scale the lesser nutrients only up to a limit.
  const portionScale = Math.min(1.5, (kcal * printedScale + 1) / (recipe.kcal + 1));
  const scaleAmount = (amount: number, limit = Infinity) =>
    Math.round(Math.min(amount * portionScale, limit * printedScale));
  return {
    kcal: printedKcal ? createRange(printedKcal, 0) : createRange(kcal, margin, KCAL_STEP),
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
