import {
  allergenIdSchema,
  cookingMethodSchema,
  courseSchema,
  cuisineIdSchema,
  dietClassSchema,
  LANGUAGE_CODES,
} from '@dishvane/core';
import { z } from 'zod';

/** Ingredients and recipes share one namespace of singular snake_case ids. */
export const foodIdSchema = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/);

/**
 * Names as menus print them, in lower case except for proper nouns. The first English name is the
 * one that the app displays; romanizations are further English names. `zh` holds both scripts.
 */
export const namesSchema = z
  .partialRecord(z.enum(LANGUAGE_CODES), z.array(z.string().min(1)).min(1))
  .refine((names) => names.en !== undefined, 'names.en is required');

/** The function of a food in a dish. A printed food replaces a default one of the same role. */
export const roleSchema = z.enum([
  'protein',
  'starch',
  'bread',
  'vegetable',
  'fruit',
  'cheese',
  'dairy',
  'sauce',
  'stock',
  'fat',
  'topping',
  'seasoning',
  'sweet',
  'drink',
]);
export type Role = z.infer<typeof roleSchema>;

/** An omitted field is inherited from the first parent; allergens accumulate over all ancestors. */
const ingredientSchema = z.strictObject({
  /** Broader foods, or the food that this one is made from: chorizo has cured_pork. */
  parents: z.array(foodIdSchema).optional(),
  /** FNDDS food code of the food as served. */
  usdaCode: z.int().optional(),
  dietClass: dietClassSchema.optional(),
  role: roleSchema.optional(),
  /** Weight when the food is one part of a dish. */
  portionG: z.number().positive().optional(),
  /** Weight when the food is the dish or its centre. */
  mainPortionG: z.number().positive().optional(),
  allergens: z.array(allergenIdSchema).optional(),
  possibleAllergens: z.array(allergenIdSchema).optional(),
  names: namesSchema,
});
export type IngredientRecord = z.infer<typeof ingredientSchema>;

/** A component (sauce, dough, stock), dish or drink. An omitted field is inherited from `parent`. */
const recipeSchema = z.strictObject({
  /** The recipe that this one is a kind of. Its `typical` and `possible` foods are inherited. */
  parent: foodIdSchema.optional(),
  course: courseSchema.optional(),
  cuisine: cuisineIdSchema.optional(),
  /** The role of the recipe when it is a part of another dish. */
  role: roleSchema.optional(),
  methods: z.array(cookingMethodSchema).optional(),
  /** Grams as served of each food in one restaurant portion. 0 removes an inherited food. */
  typical: z.record(foodIdSchema, z.number().min(0)).optional(),
  /** Foods that common variants have. */
  possible: z.array(foodIdSchema).optional(),
  /** The `typical` foods that are only defaults: a printed food of the same role replaces them. */
  replaceable: z.array(foodIdSchema).optional(),
  /** Pieces in one portion, for foods that menus count (wings, dumplings). */
  pieceCount: z.int().positive().optional(),
  /** One English sentence that says what the dish is. Not inherited. */
  summary: z.string().min(1),
  names: namesSchema,
});
export type RecipeRecord = z.infer<typeof recipeSchema>;

export const ingredientFileSchema = z.record(foodIdSchema, ingredientSchema);
export const recipeFileSchema = z.record(foodIdSchema, recipeSchema);
