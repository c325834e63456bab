/**
 * Writes src/model/*.weights.json and prints each model's accuracy on held-out restaurants.
 *
 * Usage: npx tsx packages/food-analysis/training/trainModels.ts DATA_DIRECTORY
 */
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { trainAllergenModel } from './trainAllergenModel';
import { trainNutritionModel } from './trainNutritionModel';

const TRAINERS = { allergens: trainAllergenModel, nutrition: trainNutritionModel };
const SIGNIFICANT_DIGIT_COUNT = 4;

function serializeModel(model: object): string {
  return JSON.stringify(model, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value
  );
}

const [dataDirectory = ''] = process.argv.slice(2);
const hasData = Object.keys(TRAINERS).every((name) =>
  existsSync(join(dataDirectory, 'food', `${name}.jsonl`))
);
if (hasData) {
  for (const [name, trainModel] of Object.entries(TRAINERS)) {
    const { model, metrics } = trainModel(dataDirectory);
    writeFileSync(
      new URL(`../src/model/${name}.weights.json`, import.meta.url),
      `${serializeModel(model)}\n`
    );
    const figures = Object.entries(metrics).map(([metric, value]) => `${metric} ${value}`);
    process.stdout.write(`${name}, on held-out restaurants: ${figures.join(', ')}\n`);
  }
} else {
  process.stderr.write(
    'Usage: trainModels.ts DATA_DIRECTORY, which holds food/allergens.jsonl and food/nutrition.jsonl\n'
  );
  process.exitCode = 2;
}
