import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildAllergenFinding,
  buildAnalysis,
  buildAnalyzedDish,
  buildIngredient,
  buildNutrition,
  buildResolvedProfile,
  buildTerm,
} from '../../__tests__/factories';
import {
  ALLERGEN_IDS,
  dietClassSchema,
  dietStyleSchema,
  dishSchema,
  FINDING_LEVELS,
  goalSchema,
  scoreDish,
  strictnessSchema,
} from '../../index';

const FOOD_IDS = ['beef', 'cream', 'onion', 'garlic', 'pasta', 'shrimp', 'mushroom'];
const allergenArbitrary = fc.constantFrom(...ALLERGEN_IDS);
const levelArbitrary = fc.constantFrom(...FINDING_LEVELS);
const termsArbitrary = fc
  .subarray(FOOD_IDS, { maxLength: 3 })
  .map((ids) => ids.map((id) => buildTerm(id)));
const createRangeArbitrary = (max) =>
  fc.nat(max).map((min) => ({ min, max: Math.round(min * 1.5) }));

const ingredientArbitrary = fc
  .tuple(fc.constantFrom(...FOOD_IDS), levelArbitrary, fc.constantFrom(...dietClassSchema.options))
  .map(([id, level, dietClass]) => buildIngredient(id, { level, dietClass }));

const dishArbitrary = fc
  .record({
    isRecognized: fc.boolean(),
    ingredients: fc.uniqueArray(ingredientArbitrary, { selector: ({ id }) => id, maxLength: 4 }),
    allergens: fc.uniqueArray(
      fc
        .tuple(allergenArbitrary, levelArbitrary)
        .map(([id, level]) => buildAllergenFinding(id, level)),
      { selector: ({ allergen }) => allergen, maxLength: 4 }
    ),
    unknownWords: fc.subarray(['zhoug']),
    methods: fc.subarray(['deep_fried', 'grilled']),
    nutrition: fc
      .record({
        kcal: createRangeArbitrary(1500),
        carbsG: createRangeArbitrary(90),
        sugarG: fc.nat(50),
      })
      .map(buildNutrition),
  })
  .map((analysis) => buildAnalyzedDish({ analysis: buildAnalysis(analysis) }));

const profileArbitrary = fc
  .record({
    dietStyle: fc.constantFrom(...dietStyleSchema.options),
    goal: fc.constantFrom(...goalSchema.options),
    strictness: fc.constantFrom(...strictnessSchema.options),
    allergens: fc.uniqueArray(allergenArbitrary, { maxLength: 2 }),
    calorieTarget: fc.option(fc.integer({ min: 800, max: 5000 })),
    likeTerms: termsArbitrary,
    dislikeTerms: termsArbitrary,
    dislikes: fc.subarray(FOOD_IDS.map((id) => `soft:${id}`)),
  })
  .map(buildResolvedProfile);

function assertProperty(predicate) {
  fc.assert(fc.property(dishArbitrary, profileArbitrary, allergenArbitrary, predicate), {
    seed: 20270107,
    numRuns: 500,
  });
}

const addAllergy = (profile, allergen) => ({
  ...profile,
  allergens: [...profile.allergens, allergen],
});

it("gives 0 and avoid for any of the profile's allergens", () => {
  assertProperty((dish, profile) => {
    for (const allergen of scoreDish(dish, profile).allergens) {
      expect(scoreDish(dish, addAllergy(profile, allergen))).toMatchObject({
        score: 0,
        verdict: 'avoid',
      });
    }
  });
});

it('never raises a score when an allergy is added', () => {
  assertProperty((dish, profile, allergen) => {
    expect(scoreDish(dish, addAllergy(profile, allergen)).score).toBeLessThanOrEqual(
      scoreDish(dish, profile).score
    );
  });
});

it('never makes an unrecognized or possibly allergenic dish a top pick', () => {
  assertProperty((dish, profile) => {
    const { isRecognized, allergens } = dish.analysis;
    fc.pre(!isRecognized || allergens.some(({ allergen }) => profile.allergens.includes(allergen)));
    expect(scoreDish(dish, profile).score).toBeLessThanOrEqual(60);
  });
});

it('returns a valid dish whose terms add up to the score', () => {
  assertProperty((dish, profile) => {
    const result = dishSchema.parse({
      id: 'a',
      scanId: 'b',
      rank: 1,
      ...dish,
      ...scoreDish(dish, profile),
    });
    expect(result.terms.reduce((sum, { points }) => sum + points, 0)).toBe(result.score);
    expect(result.reason).toMatch(/^[A-Z].+\.$/);
  });
});
