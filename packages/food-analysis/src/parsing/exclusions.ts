import type { AllergenId } from '@dishvane/core';

import type { Word } from './words';

/** What a claim ("vegan") or a negation ("no nuts") says that a dish or a part of it lacks. */
export interface Exclusion {
  menuText: string;
  /** English wording, such as "gluten-free". */
  label: string;
  diet?: 'vegan' | 'vegetarian';
  allergens: AllergenId[];
  /** Allergens that the wording may or may not exclude. They become possible. */
  uncertainAllergens: AllergenId[];
  foodIds: string[];
  /** Offset of the wording in its field. */
  start: number;
  /** True for an abbreviation, which OCR can invent and which never overrides a printed food. */
  isMark: boolean;
  /** True for wording that says nothing of the rest of the dish, such as "mock". */
  needsFood: boolean;
  /** True where the words around the claim may restrict it: "vegan on Fridays". */
  isDoubtful?: boolean;
}

export const MARK_PATTERN = /^(?:[a-z]{1,3}|ngci|[a-z]{2}oa)$/;

export function createClaimExclusion({ claim, key, text, start }: Word): Exclusion {
  return {
    menuText: text,
    label: claim?.names.en?.[0] ?? text,
    diet: claim?.diet,
    allergens: claim?.allergens ?? [],
    uncertainAllergens: [],
    foodIds: claim?.foodIds ?? [],
    start,
    isMark: MARK_PATTERN.test(key),
    needsFood: claim?.needsFood ?? false,
  };
}

/** Returns the exclusion that "without `word`" states. */
export function createNegatedExclusion({ allergenWord, food, text, start }: Word): Exclusion {
  return {
    menuText: text,
    label: `${allergenWord?.names.en?.[0] ?? food?.name ?? text}-free`,
    allergens: allergenWord && !allergenWord.isPartial ? allergenWord.allergens : [],
    uncertainAllergens: allergenWord?.possibleAllergens ?? [],
    foodIds: food ? [food.id] : [],
    start,
    isMark: false,
    needsFood: false,
  };
}
