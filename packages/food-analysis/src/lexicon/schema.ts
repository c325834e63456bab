import {
  allergenIdSchema,
  cookingMethodSchema,
  courseSchema,
  cuisineIdSchema,
} from '@dishvane/core';
import { z } from 'zod';

import { foodIdSchema, namesSchema, roleSchema } from '../knowledge/schema';

/** Grammar words. A `_postfix` operator follows the words that it applies to. */
export const operatorIdSchema = z.enum([
  'with',
  'with_postfix',
  'and',
  'or',
  'in',
  'on',
  'of',
  'a_la',
  'article',
  'but',
  'except',
  'also',
  'without',
  'without_postfix',
  'not',
  'hedge',
  'instead_of',
  'add_on',
  'offer',
  'offer_postfix',
  'choice',
  'contains',
  'trace',
  'trace_postfix',
  'warning',
  'made_from',
  'made_from_postfix',
]);
export type OperatorId = z.infer<typeof operatorIdSchema>;

/** A word that says what a dish is free from: "vegan", "GF". */
export const claimSchema = z.strictObject({
  diet: z.enum(['vegan', 'vegetarian']).optional(),
  allergens: z.array(allergenIdSchema).optional(),
  foodIds: z.array(foodIdSchema).optional(),
  /** True for a mark that offers a variant of the dish, such as "GFO". */
  isOffer: z.boolean().optional(),
  /** True for a word that is a claim only beside the food that it modifies, such as "mock". */
  needsFood: z.boolean().optional(),
  names: namesSchema,
});
export type ClaimRecord = z.infer<typeof claimSchema>;

/** A word that names an allergen in "contains …", "… free" or a legend. */
export const allergenWordSchema = z.strictObject({
  allergens: z.array(allergenIdSchema),
  /** Allergens that the word may or may not include: "nuts" and peanuts. */
  possibleAllergens: z.array(allergenIdSchema).optional(),
  /** Foods whose names are further names of this word. */
  foodIds: z.array(foodIdSchema).optional(),
  /** True where a dish without it can still have the allergen: lactose-free milk is milk. */
  isPartial: z.boolean().optional(),
  names: namesSchema,
});
export type AllergenWordRecord = z.infer<typeof allergenWordSchema>;

/** A cooking method, size, cut, origin, quality or section heading. */
export const modifierSchema = z.strictObject({
  method: cookingMethodSchema.optional(),
  /** Grams of each food that the word adds to one portion. */
  typical: z.record(foodIdSchema, z.number().positive()).optional(),
  possible: z.array(foodIdSchema).optional(),
  sizeFactor: z.number().positive().optional(),
  /** Multiplies only the protein: a double burger has one bun. */
  proteinFactor: z.number().positive().optional(),
  /** The number that a numeral stands for. */
  count: z.int().positive().optional(),
  cuisine: cuisineIdSchema.optional(),
  course: courseSchema.optional(),
  /** The role that the word gives to the food beside it: the crab of "crab sauce" is a sauce. */
  role: roleSchema.optional(),
  /** True for a word that follows the food in an English name, such as "fillet". */
  isNoun: z.boolean().optional(),
  /** True for a part of an animal that the word does not name, such as "chop". */
  isCut: z.boolean().optional(),
  names: namesSchema,
});
export type ModifierRecord = z.infer<typeof modifierSchema>;

/** What replaces a food under a claim, and the plants that name such a replacement. */
export const substituteSchema = z.strictObject({
  /** The replaced foods, with their descendants. */
  foodIds: z.array(foodIdSchema),
  /** Omitted where a claim removes the food without a replacement. */
  substituteId: foodIdSchema.optional(),
  /** Printed foods that take the place of a recipe's default, as oat milk does. */
  alternativeIds: z.array(foodIdSchema),
  /** "Cashew cheese" is a substitute because cashew is a base of cheese. */
  baseIds: z.array(foodIdSchema),
});
export type SubstituteRecord = z.infer<typeof substituteSchema>;

/** A word that names another food when it is the head noun of a dish's name: "bacon roll". */
export const headNounSchema = z.strictObject({
  /** The id of the word's usual meaning: a food, a form or a heading. */
  termId: z.string(),
  languages: z.array(z.string()),
  /** The name or the heading must also have one of these foods, unless the list is empty. */
  contextIds: z.array(foodIdSchema),
  /** Headings that also count as context, for a name that has no other noun. */
  headingIds: z.array(z.string()).optional(),
  foodId: foodIdSchema,
});
export type HeadNounRecord = z.infer<typeof headNounSchema>;

/** A word of a restriction, like or dislike that expands to foods, allergens or methods. */
export const preferenceSchema = z.strictObject({
  foodIds: z.array(foodIdSchema).optional(),
  allergens: z.array(allergenIdSchema).optional(),
  methods: z.array(cookingMethodSchema).optional(),
  names: namesSchema,
});
export type PreferenceRecord = z.infer<typeof preferenceSchema>;
