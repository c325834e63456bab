import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGE_CODES } from '@dishvane/core';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { getFood, getRecipeRecords } from '../knowledge/foods';
import { getIngredient, getIngredientRecords } from '../knowledge/ingredients';
import { ingredientFileSchema, recipeFileSchema } from '../knowledge/schema';
import {
  allergenWordSchema,
  claimSchema,
  headNounSchema,
  modifierSchema,
  operatorIdSchema,
  preferenceSchema,
  substituteSchema,
} from '../lexicon/schema';

const DATA_URL = new URL('../../data/', import.meta.url);
const wordListsSchema = z.partialRecord(z.enum(LANGUAGE_CODES), z.array(z.string().min(1)));
const namedSchema = z.strictObject({ names: wordListsSchema });
const createFileSchema = (schema) => z.record(z.string(), schema);

const LEXICON_SCHEMAS = {
  'allergens.json': createFileSchema(allergenWordSchema),
  'claims.json': createFileSchema(claimSchema),
  'fixed-phrases.json': createFileSchema(namedSchema),
  'forms.json': createFileSchema(modifierSchema),
  'head-nouns.json': z.array(headNounSchema),
  'headings.json': createFileSchema(modifierSchema),
  'inflections.json': z.partialRecord(z.enum(LANGUAGE_CODES), z.array(z.array(z.string()))),
  'methods.json': createFileSchema(modifierSchema),
  'neutral-suffixes.json': wordListsSchema,
  'neutral.json': wordListsSchema,
  'operators.json': z.record(operatorIdSchema, namedSchema),
  'origins.json': createFileSchema(modifierSchema),
  'preferences.json': createFileSchema(preferenceSchema),
  'profile-words.json': createFileSchema(namedSchema),
  'qualities.json': createFileSchema(modifierSchema),
  'short-forms.json': createFileSchema(namedSchema),
  'sizes.json': createFileSchema(modifierSchema),
  'substitutes.json': z.array(substituteSchema),
};
const FOOD_SCHEMAS = {
  ingredients: ingredientFileSchema,
  components: recipeFileSchema,
  dishes: recipeFileSchema,
};
const FOOD_ID_FIELDS =
  'parent parents possible replaceable foodIds foodId substituteId alternativeIds baseIds contextIds'.split(
    ' '
  );

function readFiles(directory) {
  return readdirSync(new URL(directory, DATA_URL), { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      path: `${directory}/${fileName}`,
      schema: FOOD_SCHEMAS[directory] ?? LEXICON_SCHEMAS[fileName],
      content: JSON.parse(readFileSync(new URL(`${directory}/${fileName}`, DATA_URL), 'utf8')),
    }));
}

function listReferencedIds({ path, content }) {
  if (/fixed-phrases|short-forms/.test(path)) return Object.keys(content);
  return Object.values(content).flatMap((record) => [
    ...Object.keys(record.typical ?? {}),
    ...FOOD_ID_FIELDS.flatMap((field) => record[field] ?? []),
  ]);
}

const foodFiles = Object.keys(FOOD_SCHEMAS).flatMap(readFiles);
const files = [...foodFiles, ...readFiles('lexicon')];
const records = new Map([...getIngredientRecords(), ...getRecipeRecords()]);

describe('food data', () => {
  it.each(files)('$path matches its schema and refers only to known foods', (file) => {
    expect(file.schema.safeParse(file.content).error).toBeUndefined();
    expect(listReferencedIds(file).filter((id) => !records.has(id))).toEqual([]);
  });

  it('loads every food of every file, each under an id of its own', () => {
    const ids = foodFiles.flatMap(({ content }) => Object.keys(content));
    expect(ids.sort()).toEqual([...records.keys()].sort());
  });

  it('has no food that descends from or contains itself', () => {
    const findCycle = (id, path) => {
      if (path.includes(id)) return [...path, id].join(' > ');
      const { parent, parents = [], typical = {} } = records.get(id);
      return [...(parent ? [parent] : parents), ...Object.keys(typical)]
        .map((next) => findCycle(next, [...path, id]))
        .find(Boolean);
    };
    expect([...records.keys()].flatMap((id) => findCycle(id, []) ?? [])).toEqual([]);
  });

  it('gives no name to two foods in one language', () => {
    const idsByName = new Map();
    const conflicts = [];
    for (const [id, { names }] of records) {
      for (const key of Object.entries(names).flatMap(([language, list]) =>
        list.map((name) => `${language}: ${name.toLowerCase()}`)
      )) {
        if ((idsByName.get(key) ?? id) !== id)
          conflicts.push(`${key} (${idsByName.get(key)}, ${id})`);
        idsByName.set(key, id);
      }
    }
    expect(conflicts).toEqual([]);
  });

  it('has nutrients and a role for every ingredient', () => {
    const nutrients = JSON.parse(readFileSync(new URL('nutrients.json', DATA_URL), 'utf8'));
    const ingredients = [...getIngredientRecords().keys()].map(getIngredient);
    expect(
      ingredients.filter(({ usdaCode, role }) => !nutrients[usdaCode] || !role).map(({ id }) => id)
    ).toEqual([]);
  });

  it('classes no ingredient with an animal allergen as vegan', () => {
    const animalAllergens = ['milk', 'eggs', 'fish', 'crustaceans', 'molluscs'];
    const ingredients = [...getIngredientRecords().keys()].map(getIngredient);
    const misclassified = ingredients.filter(
      ({ dietClass, allergens }) =>
        dietClass === 'vegan' && allergens.some((id) => animalAllergens.includes(id))
    );
    expect(misclassified.map(({ id }) => id)).toEqual([]);
  });

  it('has a portion for every recipe', () => {
    expect([...getRecipeRecords().keys()].filter((id) => getFood(id).portionG <= 0)).toEqual([]);
  });
});
