import { DEFAULT_PROFILE } from '@dishvane/core';

import { createFormValues, parseSections, validateSections } from '../profileForm';

const SECTION_IDS = [
  'diet',
  'allergies',
  'goal',
  'tastes',
  'frequency',
  'macros',
  'cuisines',
  'strictness',
];

function buildValues(overrides) {
  return { ...createFormValues(DEFAULT_PROFILE, true), ...overrides };
}

test('an unedited form yields its profile, including the soft dislikes', () => {
  const profile = {
    dietStyle: 'keto',
    allergens: ['sesame'],
    restrictions: ['pork, except on Sundays'],
    goal: 'gain_muscle',
    calorieTarget: 2400,
    likes: ['tofu'],
    dislikes: ['okra', 'soft:cream'],
    eatOutFrequency: 'daily',
    macroTargets: { proteinG: 150, carbsG: 0, fatG: 90 },
    cuisineDislikes: ['thai'],
    strictness: 'flexible',
  };
  expect(parseSections(SECTION_IDS, createFormValues(profile, true))).toEqual(profile);
});

test('a draft is split into terms, without duplicates that differ in case or accents', () => {
  const restrictions = { terms: ['Jalapeño'], draft: ' JALAPENO, red   meat;；豚肉、kiwi,' };
  expect(parseSections(['allergies'], buildValues({ restrictions })).restrictions).toEqual([
    'Jalapeño',
    'red meat',
    '豚肉',
    'kiwi',
  ]);
});

test.each([
  ['a long term', 'x'.repeat(81), 'Use 80 characters or fewer.'],
  [
    'too many terms',
    Array.from({ length: 101 }, (_, index) => `food ${index}`).join(),
    'This list holds up to 100 foods. Remove some first.',
  ],
])('a draft with %s is an error of its field', (_description, draft, expectedMessage) => {
  const values = buildValues({ restrictions: { terms: [], draft } });
  expect(validateSections(['allergies'], values)).toEqual({ restrictions: expectedMessage });
});

test('macro targets need all three values or none', () => {
  const errors = validateSections(['macros'], buildValues({ proteinG: '120' }));
  expect(Object.keys(errors)).toEqual(['carbsG', 'fatG']);
  expect(parseSections(['macros'], buildValues({}))).toEqual({ macroTargets: null });
});
