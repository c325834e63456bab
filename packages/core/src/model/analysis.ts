import { z } from 'zod';

import { allergenIdSchema, findingLevelSchema } from './allergen';
import { cuisineIdSchema } from './cuisine';

export const courseSchema = z.enum(['main', 'starter', 'side', 'dessert', 'drink', 'sauce']);
export type Course = z.infer<typeof courseSchema>;

export const cookingMethodSchema = z.enum([
  'deep_fried',
  'pan_fried',
  'stir_fried',
  'grilled',
  'roasted',
  'baked',
  'steamed',
  'boiled',
  'braised',
  'smoked',
  'raw',
]);
export type CookingMethod = z.infer<typeof cookingMethodSchema>;

/** The strictest diet that admits a food. `omnivore` covers meat, seafood, lard and gelatine. */
export const dietClassSchema = z.enum(['vegan', 'vegetarian', 'omnivore']);
export type DietClass = z.infer<typeof dietClassSchema>;

const rangeSchema = z.object({ min: z.int().min(0), max: z.int().min(0) });
export type Range = z.infer<typeof rangeSchema>;

export function getMidpoint(range: Range): number {
  return (range.min + range.max) / 2;
}

const ingredientFindingSchema = z.object({
  id: z.string(),
  /** English name as it reads inside a sentence, such as "fish sauce". */
  name: z.string(),
  /** Ids of the broader foods, nearest first: chorizo has pork and meat. */
  ancestorIds: z.array(z.string()),
  dietClass: dietClassSchema,
  level: findingLevelSchema,
  /** The printed words that triggered the finding. */
  menuText: z.string(),
  /** English name of the component that contributes the ingredient, such as "Caesar dressing". */
  componentName: z.string().nullable(),
  /** Estimated weight in one portion. */
  weightG: z.int().min(0),
});
export type IngredientFinding = z.infer<typeof ingredientFindingSchema>;

const allergenFindingSchema = z.object({
  allergen: allergenIdSchema,
  level: findingLevelSchema,
  /** The printed words that triggered the finding, verbatim so that they can be highlighted. */
  menuText: z.string(),
  /** One sentence from `menuText` to the allergen: "Caesar dressing usually has anchovy." */
  explanation: z.string(),
});
export type AllergenFinding = z.infer<typeof allergenFindingSchema>;

/** Estimates for one portion. For an unrecognized dish they are a prior that no screen shows. */
const nutritionSchema = z.object({
  kcal: rangeSchema,
  proteinG: rangeSchema,
  carbsG: rangeSchema,
  fatG: rangeSchema,
  sugarG: z.int().min(0),
  fibreG: z.int().min(0),
  saturatedFatG: z.int().min(0),
  sodiumMg: z.int().min(0),
  /** Weight of vegetables, pulses and fruit, excluding potatoes. */
  produceG: z.int().min(0),
  portionG: z.int().min(0),
  isKcalPrinted: z.boolean(),
});
export type Nutrition = z.infer<typeof nutritionSchema>;

/** A change that a kitchen can make to the dish, or (`offer`) one that the menu offers. */
const modificationSchema = z.object({
  kind: z.enum(['omit', 'on_side', 'swap', 'method', 'offer']),
  /** One sentence for the diner: "Ask for the dressing on the side." */
  text: z.string(),
  /** Ids of the ingredient findings that the change removes. */
  removedIngredientIds: z.array(z.string()),
  savedKcal: z.int(),
  savedCarbsG: z.int(),
});
export type Modification = z.infer<typeof modificationSchema>;

/** All that scoring needs to know of a dish. It does not depend on the profile. */
export const dishAnalysisSchema = z.object({
  isRecognized: z.boolean(),
  /** Null when the printed name is already English. */
  englishName: z.string().nullable(),
  /** One sentence that says what the dish is. */
  summary: z.string().nullable(),
  /** Ids of the stated or typical dishes and components, with their ancestors (carbonara, pasta). */
  recipeIds: z.array(z.string()),
  /** Ids of the components that only common variants have, with their ancestors. */
  possibleRecipeIds: z.array(z.string()),
  /** One finding per ingredient, with components expanded, at its strongest level. */
  ingredients: z.array(ingredientFindingSchema),
  /** Ids of up to three `ingredients` that characterize the dish, most important first. */
  mainIngredientIds: z.array(z.string()),
  /** One finding per allergen, at its strongest level. */
  allergens: z.array(allergenFindingSchema),
  /** Printed words that may name food and were not understood. */
  unknownWords: z.array(z.string()),
  hasUnreadText: z.boolean(),
  /** True when the estimate may omit a large part of the dish. Absent in analyses of version 1.0.0. */
  isIncomplete: z.boolean().optional(),
  cuisine: cuisineIdSchema.nullable(),
  course: courseSchema,
  methods: z.array(cookingMethodSchema),
  nutrition: nutritionSchema,
  modifications: z.array(modificationSchema),
});
export type DishAnalysis = z.infer<typeof dishAnalysisSchema>;
