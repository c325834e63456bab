/**
 * Writes data/nutrients.json: the nutrients per 100 g of each FNDDS code that an ingredient uses.
 * Source: USDA Food and Nutrient Database for Dietary Studies 2021-2023 (public domain).
 *
 * Usage: npx tsx packages/food-analysis/training/importNutrients.ts USDA_DIRECTORY
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { INGREDIENT_FILES } from '../data/ingredients';
import { ingredientFileSchema } from '../src/knowledge/schema';

const FOODS_FILE_NAME = 'fndds_foods.csv';
const OUTPUT_URL = new URL('../data/nutrients.json', import.meta.url);

/** CSV columns in the order of the output tuples. */
const NUTRIENT_COLUMNS = [
  'kcal_per_100g',
  'protein_g_per_100g',
  'carbs_g_per_100g',
  'fat_g_per_100g',
  'sugar_g_per_100g',
  'fibre_g_per_100g',
  'sodium_mg_per_100g',
  'saturated_fat_g_per_100g',
];
const nutrientValuesSchema = z.array(z.string().min(1).transform(Number).pipe(z.number().min(0)));

type FoodRow = Record<string, string>;

function listUsedCodes(): Set<number> {
  const ingredients = INGREDIENT_FILES.flatMap((file) =>
    Object.values(ingredientFileSchema.parse(file))
  );
  return new Set(ingredients.flatMap((ingredient) => ingredient.usdaCode ?? []));
}

function getNutrients(rows: FoodRow[], usdaCode: number): number[] {
  const row = rows.find((candidate) => Number(candidate.food_code) === usdaCode);
  const values = nutrientValuesSchema.safeParse(NUTRIENT_COLUMNS.map((column) => row?.[column]));
  if (!values.success) {
    throw new Error(`${FOODS_FILE_NAME} has no complete row for usdaCode ${usdaCode}`);
  }
  return values.data;
}

function importNutrients(usdaDirectory: string): void {
  const rows = parse<FoodRow>(readFileSync(join(usdaDirectory, FOODS_FILE_NAME)), {
    bom: true,
    columns: true,
  });
  const entries = [...listUsedCodes()].map((usdaCode) => [usdaCode, getNutrients(rows, usdaCode)]);
  writeFileSync(OUTPUT_URL, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
  process.stdout.write(`Wrote the nutrients of ${entries.length} foods.\n`);
}

const [usdaDirectory] = process.argv.slice(2);
if (usdaDirectory === undefined) {
  process.stderr.write('Usage: importNutrients.ts USDA_DIRECTORY\n');
  process.exitCode = 2;
} else {
  importNutrients(usdaDirectory);
}
