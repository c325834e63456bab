import { z } from 'zod';

import { allergenIdSchema, findingLevelSchema } from './allergen';
import { dishAnalysisSchema, type DishAnalysis } from './analysis';
import type { ExtractedMenu, MenuItem } from './menu';

/** The part of a dish that does not depend on the profile. */
const analyzedDishSchema = z.object({
  name: z.string(),
  alternateName: z.string().nullable(),
  translatedName: z.string().nullable(),
  description: z.string(),
  section: z.string().nullable(),
  price: z.string().nullable(),
  analysis: dishAnalysisSchema,
});
export type AnalyzedDish = z.infer<typeof analyzedDishSchema>;

export interface AnalyzedMenu extends Omit<ExtractedMenu, 'items'> {
  dishes: AnalyzedDish[];
}

export function createAnalyzedDish(item: MenuItem, analysis: DishAnalysis): AnalyzedDish {
  return {
    name: item.name,
    alternateName: item.alternateName ?? null,
    translatedName: analysis.englishName,
    description: item.description ?? '',
    section: item.section ?? null,
    price: item.price ?? null,
    analysis,
  };
}

export const verdictSchema = z.enum(['top_pick', 'ok', 'avoid']);
export type Verdict = z.infer<typeof verdictSchema>;

/** One summand of the score. */
const scoreTermSchema = z.object({
  kind: z.enum([
    'base',
    'exclusion',
    'diet_conflict',
    'calories',
    'dislike',
    'like',
    'maximum',
    'uncertainty',
    'soft_dislike',
    'minimum',
  ]),
  label: z.string(),
  points: z.int(),
});
export type ScoreTerm = z.infer<typeof scoreTermSchema>;

/** A match between the dish and one of the diner's allergies or restrictions. */
const exclusionSchema = z.object({
  /** Null for a free-text restriction. */
  allergen: allergenIdSchema.nullable(),
  /** The restriction as typed; null for an allergy. */
  restriction: z.string().nullable(),
  /** What the dish has, as it reads inside a sentence: "peanuts", "bacon". */
  foodName: z.string(),
  level: findingLevelSchema,
  menuText: z.string(),
  explanation: z.string(),
});
export type Exclusion = z.infer<typeof exclusionSchema>;

const dishScoreSchema = z.object({
  score: z.int().min(0).max(100),
  verdict: verdictSchema,
  /** The points add up to `score`. */
  terms: z.array(scoreTermSchema),
  exclusions: z.array(exclusionSchema),
  /** Sentences that say why the diner must ask the staff. Any entry caps the score at 60. */
  uncertainties: z.array(z.string()),
  conflicts: z.array(z.string()),
  /** True if the dish meets the diet's calorie or carb limit only narrowly. Absent in version 1.0.0. */
  isBorderline: z.boolean().optional(),
  /** One line for the card. */
  reason: z.string(),
  /** The sentences of the full explanation. */
  explanation: z.array(z.string()),
  tips: z.array(z.string()),
  isRecognized: z.boolean(),
  /** Every stated or typical allergen, whether or not the diner has that allergy. */
  allergens: z.array(allergenIdSchema),
  possibleAllergens: z.array(allergenIdSchema),
  kcalMin: z.int(),
  kcalMax: z.int(),
  proteinG: z.int(),
  carbsG: z.int(),
  fatG: z.int(),
});
export type DishScore = z.infer<typeof dishScoreSchema>;
export type ScoredDish = AnalyzedDish & DishScore;

export const dishSchema = z.object({
  id: z.string(),
  scanId: z.string(),
  /** One-based position in the diner's ranking of the menu. */
  rank: z.int().min(1),
  ...analyzedDishSchema.shape,
  ...dishScoreSchema.shape,
});
export type Dish = z.infer<typeof dishSchema>;
