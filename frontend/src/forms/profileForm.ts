import { macroTargetSchema, profileFieldsSchema, type ProfileFields } from '@dishvane/core';
import { z } from 'zod';

import { getFieldErrors } from './getFieldErrors';
import { parseWholeNumber } from './parseWholeNumber';
import { createTermListSchema, type TermList, type TermListName } from './termList';

const MACRO_FIELD_NAMES = ['proteinG', 'carbsG', 'fatG'] as const;
export type NumberFieldName = 'calorieTarget' | (typeof MACRO_FIELD_NAMES)[number];

export interface ProfileFormValues
  extends
    Omit<ProfileFields, TermListName | 'calorieTarget' | 'macroTargets'>,
    Record<TermListName, TermList>,
    Record<NumberFieldName, string> {
  /** The explicit "None" of the allergy question. */
  hasNoAllergies: boolean;
}

export function createFormValues(profile: ProfileFields, isOnboarded: boolean): ProfileFormValues {
  const { macroTargets, ...fields } = profile;
  return {
    ...fields,
    hasNoAllergies: isOnboarded && profile.allergens.length === 0,
    restrictions: { terms: profile.restrictions, draft: '' },
    likes: { terms: profile.likes, draft: '' },
    dislikes: { terms: profile.dislikes, draft: '' },
    calorieTarget: String(profile.calorieTarget ?? ''),
    proteinG: String(macroTargets?.proteinG ?? ''),
    carbsG: String(macroTargets?.carbsG ?? ''),
    fatG: String(macroTargets?.fatG ?? ''),
  };
}

/** Only the allergy question demands an explicit answer: an allergen or "None". */
export function isSectionAnswered(sectionId: ProfileSectionId, values: ProfileFormValues): boolean {
  return sectionId !== 'allergies' || values.hasNoAllergies || values.allergens.length > 0;
}

const { shape } = profileFieldsSchema;
const typedNumberSchema = z.string().transform(parseWholeNumber);
const typedMacroSchema = typedNumberSchema.pipe(macroTargetSchema.nullable());

const macrosSchema = z
  .object({ proteinG: typedMacroSchema, carbsG: typedMacroSchema, fatG: typedMacroSchema })
  .superRefine((macros, context) => {
    const blankNames = MACRO_FIELD_NAMES.filter((name) => macros[name] === null);
    if (blankNames.length === MACRO_FIELD_NAMES.length) return;
    for (const name of blankNames) {
      const message = 'Fill in all three targets, or leave all three empty.';
      context.addIssue({ code: 'custom', path: [name], message });
    }
  })
  .transform(({ proteinG, carbsG, fatG }) => ({
    macroTargets:
      proteinG === null || carbsG === null || fatG === null ? null : { proteinG, carbsG, fatG },
  }));

/** Each schema converts the form values of one section to profile fields. */
const SECTION_SCHEMAS = {
  diet: z.object({ dietStyle: shape.dietStyle }),
  allergies: z.object({
    allergens: shape.allergens,
    restrictions: createTermListSchema('restrictions'),
  }),
  goal: z.object({ goal: shape.goal, calorieTarget: typedNumberSchema.pipe(shape.calorieTarget) }),
  tastes: z.object({
    likes: createTermListSchema('likes'),
    dislikes: createTermListSchema('dislikes'),
  }),
  frequency: z.object({ eatOutFrequency: shape.eatOutFrequency }),
  macros: macrosSchema,
  cuisines: z.object({ cuisineDislikes: shape.cuisineDislikes }),
  strictness: z.object({ strictness: shape.strictness }),
} satisfies Record<string, z.ZodType<Partial<ProfileFields>>>;
export type ProfileSectionId = keyof typeof SECTION_SCHEMAS;

export function validateSections(
  sectionIds: readonly ProfileSectionId[],
  values: ProfileFormValues
): Record<string, string> {
  return sectionIds.reduce(
    (errors, sectionId) => ({ ...errors, ...getFieldErrors(SECTION_SCHEMAS[sectionId], values) }),
    {}
  );
}

/** Returns the profile fields of `sectionIds`. Throws unless `validateSections` finds no error. */
export function parseSections(
  sectionIds: readonly ProfileSectionId[],
  values: ProfileFormValues
): Partial<ProfileFields> {
  return sectionIds.reduce(
    (fields, sectionId) => ({ ...fields, ...SECTION_SCHEMAS[sectionId].parse(values) }),
    {}
  );
}

export function getSectionFieldNames(sectionId: ProfileSectionId): string[] {
  const schema = SECTION_SCHEMAS[sectionId];
  return Object.keys('shape' in schema ? schema.shape : schema.in.shape);
}
