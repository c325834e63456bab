import { z } from 'zod';

/** The 14 allergens of EU Regulation 1169/2011, in display order. */
export const ALLERGEN_IDS = [
  'peanuts',
  'tree_nuts',
  'milk',
  'eggs',
  'gluten',
  'soy',
  'fish',
  'crustaceans',
  'molluscs',
  'sesame',
  'mustard',
  'celery',
  'lupin',
  'sulphites',
] as const;
export const allergenIdSchema = z.enum(ALLERGEN_IDS);
export type AllergenId = z.infer<typeof allergenIdSchema>;

/** Returns the lower-case English name of `allergen`, such as "tree nuts". */
export function getAllergenName(allergen: AllergenId): string {
  return allergen.replace('_', ' ');
}

/**
 * Strongest first. `stated`: the menu names it. `typical`: the usual recipe has it.
 * `possible`: common variants have it, or the menu says "may contain".
 */
export const FINDING_LEVELS = ['stated', 'typical', 'possible'] as const;
export const findingLevelSchema = z.enum(FINDING_LEVELS);
export type FindingLevel = z.infer<typeof findingLevelSchema>;

export function isPresent(finding: { level: FindingLevel }): boolean {
  return finding.level !== 'possible';
}
