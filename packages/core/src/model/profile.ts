import { z } from 'zod';

import { createUserTextSchema } from '../text/userText';
import { allergenIdSchema, type AllergenId } from './allergen';
import type { CookingMethod } from './analysis';
import { cuisineIdSchema } from './cuisine';
import type { Tier } from './user';

export const dietStyleSchema = z.enum(['balanced', 'low_calorie', 'keto', 'vegetarian', 'vegan']);
export type DietStyle = z.infer<typeof dietStyleSchema>;

export const goalSchema = z.enum([
  'lose_weight',
  'maintain',
  'gain_muscle',
  'general_health',
  'manage_condition',
]);
export type Goal = z.infer<typeof goalSchema>;

export const eatOutFrequencySchema = z.enum(['rarely', 'weekly', 'several_weekly', 'daily']);
export type EatOutFrequency = z.infer<typeof eatOutFrequencySchema>;

export const strictnessSchema = z.enum(['strict', 'flexible']);
export type Strictness = z.infer<typeof strictnessSchema>;

/** Prefix of the entries in `Profile.dislikes` that a thumbs-down adds; an ingredient id follows. */
export const SOFT_DISLIKE_PREFIX = 'soft:';
export const MAX_TERM_LENGTH = 80;
const MAX_TERM_COUNT = 100;
/** Soft dislikes share the list, and there can be one per ingredient of the knowledge base. */
const MAX_DISLIKE_COUNT = 3000;

const termSchema = createUserTextSchema(MAX_TERM_LENGTH).min(1);

const CALORIE_TARGET_MESSAGE = 'Enter a whole number from 800 to 5,000.';
const calorieTargetSchema = z
  .int(CALORIE_TARGET_MESSAGE)
  .min(800, CALORIE_TARGET_MESSAGE)
  .max(5000, CALORIE_TARGET_MESSAGE);

const MACRO_TARGET_MESSAGE = 'Enter a whole number from 0 to 1,000.';
export const macroTargetSchema = z
  .int(MACRO_TARGET_MESSAGE)
  .min(0, MACRO_TARGET_MESSAGE)
  .max(1000, MACRO_TARGET_MESSAGE);

/** The fields of a profile that the diner edits. Calorie and macro targets are per day. */
export const profileFieldsSchema = z.object({
  dietStyle: dietStyleSchema,
  allergens: z.array(allergenIdSchema).max(MAX_TERM_COUNT),
  restrictions: z.array(termSchema).max(MAX_TERM_COUNT),
  goal: goalSchema,
  calorieTarget: calorieTargetSchema.nullable(),
  likes: z.array(termSchema).max(MAX_TERM_COUNT),
  dislikes: z.array(termSchema).max(MAX_DISLIKE_COUNT),
  eatOutFrequency: eatOutFrequencySchema,
  macroTargets: z
    .object({ proteinG: macroTargetSchema, carbsG: macroTargetSchema, fatG: macroTargetSchema })
    .nullable(),
  cuisineDislikes: z.array(cuisineIdSchema).max(MAX_TERM_COUNT),
  strictness: strictnessSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({
  userId: z.string(),
  updatedAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

const DEFAULT_PREMIUM_OPTIONS: Pick<
  ProfileFields,
  'macroTargets' | 'cuisineDislikes' | 'strictness'
> = { macroTargets: null, cuisineDislikes: [], strictness: 'strict' };

export const DEFAULT_PROFILE: ProfileFields = {
  dietStyle: 'balanced',
  allergens: [],
  restrictions: [],
  goal: 'general_health',
  calorieTarget: null,
  likes: [],
  dislikes: [],
  eatOutFrequency: 'weekly',
  ...DEFAULT_PREMIUM_OPTIONS,
};

/** Returns the fields that scoring uses: the premium options apply only while `tier` is premium. */
export function getEffectiveProfile(profile: ProfileFields, tier: Tier): ProfileFields {
  const fields = profileFieldsSchema.parse(profile);
  return tier === 'premium' ? fields : { ...fields, ...DEFAULT_PREMIUM_OPTIONS };
}

/** What one free-text restriction, like or dislike means. */
export interface ResolvedTerm {
  /** As the diner typed it. */
  text: string;
  /** Ingredient and recipe ids. Each covers its descendants. */
  foodIds: string[];
  /** Descendants of `foodIds` that the text exempts: the chicken of "no meat except chicken". */
  exemptFoodIds?: string[];
  allergens: AllergenId[];
  methods: CookingMethod[];
  /** Parts of `text` that name no known food; they are matched against the dish's text. */
  literals: string[];
}

/** The output of `resolveProfile`. `dislikeTerms` excludes the soft dislikes. */
export interface ResolvedProfile extends ProfileFields {
  restrictionTerms: ResolvedTerm[];
  likeTerms: ResolvedTerm[];
  dislikeTerms: ResolvedTerm[];
}
