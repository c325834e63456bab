import nutrientData from '../../data/nutrients.json' with { type: 'json' };
import { flattenParts, type Part } from '../composition/parts';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import type { Ingredient } from '../knowledge/ingredients';
import { memoizeByKey } from '../memoize';

/** Per 100 g, in the order of the fields of `Nutrients`. */
const NUTRIENTS_BY_USDA_CODE: Partial<Record<string, number[]>> = nutrientData;
const USDA_VALUE_COUNT = 8;

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  sugarG: number;
  fibreG: number;
  sodiumMg: number;
  saturatedFatG: number;
  produceG: number;
  portionG: number;
}

const getIngredientFacts = memoizeByKey((food: Ingredient) => ({
  valuesPerG: Float64Array.from(
    NUTRIENTS_BY_USDA_CODE[food.usdaCode ?? ''] ?? [],
    (value) => value / 100
  ),
  isProduce: hasRole(food, 'vegetable', 'fruit') && !isKindOf(food, 'potato'),
}));

/** Returns the nutrients of `parts` as the recipes give them, without any correction. */
export function sumNutrients(parts: readonly Part[]): Nutrients {
  const sums = new Float64Array(USDA_VALUE_COUNT);
  let produceG = 0;
  let portionG = 0;
  for (const { food, weightG } of flattenParts(parts)) {
    if (isRecipe(food) || weightG === 0) continue;
    const { valuesPerG, isProduce } = getIngredientFacts(food);
    for (let index = 0; index < valuesPerG.length; index++) {
      sums[index] = (sums[index] ?? 0) + (valuesPerG[index] ?? 0) * weightG;
    }
    portionG += weightG;
    if (isProduce) produceG += weightG;
  }
  return {
    kcal: sums[0] ?? 0,
    proteinG: sums[1] ?? 0,
    carbsG: sums[2] ?? 0,
    fatG: sums[3] ?? 0,
    sugarG: sums[4] ?? 0,
    fibreG: sums[5] ?? 0,
    sodiumMg: sums[6] ?? 0,
    saturatedFatG: sums[7] ?? 0,
    produceG,
    portionG,
  };
}
