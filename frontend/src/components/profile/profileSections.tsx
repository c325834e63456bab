import type { ReactNode } from 'react';

import type { ProfileSectionId } from '@/forms/profileForm';

import { AllergyFields } from './AllergyFields';
import { CuisineField } from './CuisineField';
import { NumberField } from './NumberField';
import { OptionField } from './OptionField';
import {
  DIET_OPTIONS,
  FREQUENCY_OPTIONS,
  GOAL_OPTIONS,
  STRICTNESS_OPTIONS,
} from './profileOptions';
import { TasteField } from './TasteField';

export const ONBOARDING_SECTION_IDS: readonly ProfileSectionId[] = [
  'diet',
  'allergies',
  'goal',
  'tastes',
  'frequency',
];

export const PREMIUM_SECTION_IDS: readonly ProfileSectionId[] = [
  'macros',
  'cuisines',
  'strictness',
];

interface ProfileSection {
  question: string;
  description: string;
  fields: ReactNode;
}

/** The pages of the profile form, which onboarding and the profile editor share. */
export const PROFILE_SECTIONS: Record<ProfileSectionId, ProfileSection> = {
  diet: {
    question: 'How do you eat?',
    description: 'Dishes that fit your diet score higher.',
    fields: <OptionField name="dietStyle" label="Diet style" options={DIET_OPTIONS} />,
  },
  allergies: {
    question: 'Any allergies?',
    description: 'Dishes that contain these always go to Avoid.',
    fields: <AllergyFields />,
  },
  goal: {
    question: "What's your goal?",
    description: 'It decides which good dishes come first.',
    fields: (
      <>
        <OptionField name="goal" label="Goal" options={GOAL_OPTIONS} />
        <NumberField
          name="calorieTarget"
          label="Daily calorie target (optional)"
          unit="kcal"
          hint="A dish with more than a third of this scores lower."
        />
      </>
    ),
  },
  tastes: {
    question: "What's your taste?",
    description: 'Likes raise a score a little, and dislikes lower it.',
    fields: (
      <>
        <TasteField name="likes" />
        <TasteField name="dislikes" />
      </>
    ),
  },
  frequency: {
    question: 'How often do you eat out?',
    description: 'The more often, the more nutrition counts.',
    fields: <OptionField name="eatOutFrequency" label="Eating out" options={FREQUENCY_OPTIONS} />,
  },
  macros: {
    question: 'Any macro targets?',
    description: 'Dishes close to a third of your daily targets come first.',
    fields: (
      <>
        <NumberField name="proteinG" label="Protein" unit="g a day" />
        <NumberField name="carbsG" label="Carbs" unit="g a day" />
        <NumberField name="fatG" label="Fat" unit="g a day" />
      </>
    ),
  },
  cuisines: {
    question: 'Any cuisines you dislike?',
    description: 'Their dishes score a little lower.',
    fields: <CuisineField />,
  },
  strictness: {
    question: 'How strict is your diet?',
    description: 'Either way, your allergens always go to Avoid.',
    fields: <OptionField name="strictness" label="Strictness" options={STRICTNESS_OPTIONS} />,
  },
};
