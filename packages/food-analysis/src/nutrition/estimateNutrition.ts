import type { Nutrition, Range } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { sumNutrients } from './nutrients';

const RELATIVE_MARGIN = 0.3;

function createRange(midpoint: number, relativeMargin: number): Range {
  return {
    min: Math.round(midpoint * (1 - relativeMargin)),
    max: Math.round(midpoint * (1 + relativeMargin)),
  };
}

export function estimateNutrition(dish: ComposedDish): Nutrition {
  const nutrients = sumNutrients(dish.parts);
  const printedKcal = dish.quantity.kcal;
  return {
    kcal: createRange(printedKcal ?? nutrients.kcal, printedKcal ? 0 : RELATIVE_MARGIN),
    proteinG: createRange(nutrients.proteinG, RELATIVE_MARGIN),
    carbsG: createRange(nutrients.carbsG, RELATIVE_MARGIN),
    fatG: createRange(nutrients.fatG, RELATIVE_MARGIN),
    sugarG: Math.round(nutrients.sugarG),
    fibreG: Math.round(nutrients.fibreG),
    saturatedFatG: Math.round(nutrients.saturatedFatG),
    sodiumMg: Math.round(nutrients.sodiumMg),
    produceG: Math.round(nutrients.produceG),
    portionG: Math.round(nutrients.portionG),
    isKcalPrinted: printedKcal !== undefined,
  };
}
