import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { allergenIdSchema } from '@dishvane/core';
import { z } from 'zod';

const dishRowSchema = z.object({
  language: z.string(),
  name: z.string(),
  description: z.string().optional(),
  section: z.string().nullish(),
});
export type DishRow = z.infer<typeof dishRowSchema>;

const allergenListSchema = z.array(allergenIdSchema);

export const allergenRowSchema = dishRowSchema.extend({
  restaurant: z.string(),
  allergens: allergenListSchema,
  assessedAllergens: allergenListSchema,
});
export type AllergenRow = z.infer<typeof allergenRowSchema>;

export const nutritionRowSchema = dishRowSchema.extend({
  restaurant: z.string(),
  kcal: z.number(),
  proteinG: z.number().nullish(),
  carbsG: z.number().nullish(),
  fatG: z.number().nullish(),
});
export type NutritionRow = z.infer<typeof nutritionRowSchema>;

export const translationRowSchema = dishRowSchema.extend({ englishName: z.string() });

export const caseRowSchema = dishRowSchema.extend({
  kind: z.string(),
  expected: z.object({
    present: allergenListSchema.default([]),
    notPresent: allergenListSchema.default([]),
    flagged: allergenListSchema.default([]),
    vegetarian: z.boolean().optional(),
    vegan: z.boolean().optional(),
  }),
});
export type CaseRow = z.infer<typeof caseRowSchema>;

const menuLabelSchema = z.object({
  language: z.string(),
  dishes: z.array(z.object({ name: z.string() })),
});

/** Returns the rows of `food/<name>.jsonl` in `dataDirectory`; none where the file is missing. */
export function readRows<Row>(dataDirectory: string, name: string, schema: z.ZodType<Row>): Row[] {
  const path = join(dataDirectory, 'food', `${name}.jsonl`);
  if (!existsSync(path)) return [];
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => schema.parse(JSON.parse(line)));
}

/** Returns the labelled item names of the menus in `menuDirectory`. */
export function readItemNames(menuDirectory: string): DishRow[] {
  const fileNames = existsSync(menuDirectory) ? readdirSync(menuDirectory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) =>
      menuLabelSchema.parse(JSON.parse(readFileSync(join(menuDirectory, fileName), 'utf8')))
    )
    .flatMap(({ language, dishes }) => dishes.map(({ name }) => ({ language, name })));
}
