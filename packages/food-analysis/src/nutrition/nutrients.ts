import nutrientData from '../../data/nutrients.json' with { type: 'json' };
import { flattenParts, type Part } from '../composition/parts';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';

/** The order of the values per 100 g in data/nutrients.json. */
const NUTRIENT_IDS = [
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
  'sugarG',
  'fibreG',
  'sodiumMg',
  'saturatedFatG',
] as const;
const NUTRIENTS_BY_USDA_CODE: Partial<Record<string, number[]>> = nutrientData;

export type Nutrients = Record<(typeof NUTRIENT_IDS)[number] | 'produceG' | 'portionG', number>;

/** Returns the nutrients of `parts` as the recipes give them, without any correction. */
export function sumNutrients(parts: readonly Part[]): Nutrients {
  const totals: Nutrients = {
    kcal: 0,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    sugarG: 0,
    fibreG: 0,
    sodiumMg: 0,
    saturatedFatG: 0,
    produceG: 0,
    portionG: 0,
  };
  for (const { food, weightG } of flattenParts(parts)) {
    if (isRecipe(food) || weightG === 0) continue;
    const values = NUTRIENTS_BY_USDA_CODE[food.usdaCode ?? ''] ?? [];
    NUTRIENT_IDS.forEach((nutrientId, valueIndex) => {
      totals[nutrientId] += ((values[valueIndex] ?? 0) * weightG) / 100;
    });
    totals.portionG += weightG;
    if (hasRole(food, 'vegetable', 'fruit') && !isKindOf(food, 'potato'))
      totals.produceG += weightG;
  }
  return totals;
}
