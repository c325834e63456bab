import { describe, expect, it } from 'vitest';

import {
  buildAllergenFinding,
  buildAnalysis,
  buildAnalyzedDish,
  buildIngredient,
  buildNutrition,
  buildResolvedProfile,
  buildTerm,
} from '../../__tests__/factories';
import { DEFAULT_PROFILE, getEffectiveProfile, getVerdictLabel, scoreDish } from '../../index';

const scoreAnalysis = (analysis, profile = {}, dish = {}) =>
  scoreDish(
    buildAnalyzedDish({ analysis: buildAnalysis(analysis), ...dish }),
    buildResolvedProfile(profile)
  );
const buildRange = (value) => ({ min: value, max: value });
const buildOmission = (id, savedKcal = 0) => ({
  kind: 'omit',
  text: `Ask for no ${id}.`,
  removedIngredientIds: [id],
  savedKcal,
  savedCarbsG: 0,
});

const BEEF = buildIngredient('beef', { ancestorIds: ['meat'], dietClass: 'omnivore' });
const BACON = buildIngredient('bacon', { ancestorIds: ['pork', 'meat'], dietClass: 'omnivore' });
const FETA = buildIngredient('feta', { ancestorIds: ['cheese'], dietClass: 'vegetarian' });
const ONION = buildIngredient('onion');

describe('allergies and restrictions', () => {
  it.each(['stated', 'typical'])('gives 0 for a %s allergen, in flexible mode too', (level) => {
    const result = scoreAnalysis(
      { allergens: [buildAllergenFinding('peanuts', level)] },
      { allergens: ['peanuts'], strictness: 'flexible' }
    );
    expect(result).toMatchObject({ score: 0, verdict: 'avoid', allergens: ['peanuts'] });
    expect(result.reason).toContain("peanuts, which you're allergic to");
  });

  it('caps a possible allergen at 60 with "Ask staff"', () => {
    const result = scoreAnalysis(
      { allergens: [buildAllergenFinding('tree_nuts', 'possible')] },
      { allergens: ['tree_nuts'] }
    );
    expect(result).toMatchObject({
      score: 60,
      possibleAllergens: ['tree_nuts'],
      reason: 'May have tree nuts.',
    });
    expect(getVerdictLabel(result)).toBe('Ask staff');
  });

  it.each([{ unknownWords: ['zhoug'] }, { hasUnreadText: true }])(
    'caps %o only for a diner who excludes foods',
    (analysis) => {
      const vegetables = { ...analysis, ingredients: [ONION] };
      expect(scoreAnalysis(vegetables).score).toBe(100);
      expect(scoreAnalysis(vegetables, { allergens: ['milk'] }).score).toBe(60);
      expect(scoreAnalysis(vegetables, { restrictions: ['pork'] }).score).toBe(60);
      expect(scoreAnalysis(vegetables, { dietStyle: 'vegetarian' }).score).toBe(60);
    }
  );

  it('follows the ingredient hierarchy for a restriction', () => {
    const profile = { restrictionTerms: [buildTerm('pork')] };
    expect(scoreAnalysis({ ingredients: [BACON] }, profile)).toMatchObject({
      score: 0,
      reason: "Contains bacon, which you don't eat.",
    });
    expect(scoreAnalysis({ ingredients: [{ ...BACON, level: 'possible' }] }, profile).score).toBe(
      60
    );
    expect(scoreAnalysis({ ingredients: [BEEF] }, profile).score).toBe(100);
  });

  it.each([
    ['açaí', { description: 'with ACAI purée' }, 0],
    ['quince', { name: 'Membrillo', translatedName: 'Quince paste' }, 0],
    ['ube', { description: 'diced in cubes' }, 100],
  ])('matches the literal %s against %o', (literal, dish, expectedScore) => {
    const restrictionTerms = [buildTerm(literal, { foodIds: [], literals: [literal] })];
    expect(scoreAnalysis({}, { restrictionTerms }, dish).score).toBe(expectedScore);
  });

  it.each(['stated', 'possible'])('suggests no omission for a %s allergen', (level) => {
    const { tips } = scoreAnalysis(
      {
        ingredients: [FETA],
        allergens: [buildAllergenFinding('milk', level)],
        modifications: [buildOmission('feta', 120)],
      },
      { allergens: ['milk'] }
    );
    expect(tips.join()).not.toContain('no feta');
  });
});

describe('diet styles', () => {
  it.each([
    [{ dietStyle: 'vegetarian' }, { ingredients: [BEEF] }, 20],
    [{ dietStyle: 'vegetarian', strictness: 'flexible' }, { ingredients: [BEEF] }, 60],
    [{ dietStyle: 'vegetarian', strictness: 'flexible' }, { ingredients: [BEEF, BACON] }, 40],
    [{ dietStyle: 'vegetarian' }, { ingredients: [FETA] }, 100],
    [{ dietStyle: 'vegan' }, { ingredients: [FETA] }, 20],
    [{ dietStyle: 'vegan' }, { ingredients: [{ ...FETA, level: 'possible' }] }, 60],
    [{ dietStyle: 'vegan' }, { ingredients: [], allergens: [buildAllergenFinding('milk')] }, 20],
    [{ dietStyle: 'balanced' }, { methods: ['deep_fried'] }, 60],
  ])('scores %o on %#', (profile, analysis, expectedScore) => {
    expect(scoreAnalysis(analysis, profile).score).toBe(expectedScore);
  });

  it.each([
    [{ dietStyle: 'keto' }, { carbsG: buildRange(20) }, 100],
    [{ dietStyle: 'keto' }, { carbsG: buildRange(21) }, 60],
    [{ dietStyle: 'keto' }, { carbsG: buildRange(51) }, 20],
    [{ dietStyle: 'low_calorie' }, { kcal: { min: 600, max: 601 } }, 60],
    [{ dietStyle: 'low_calorie' }, { kcal: buildRange(901) }, 20],
    [{}, { sugarG: 26 }, 60],
    [{}, { kcal: buildRange(1000) }, 100],
    [{}, { kcal: buildRange(1001) }, 60],
    [{ goal: 'lose_weight' }, { kcal: buildRange(701) }, 60],
    [{ goal: 'lose_weight' }, { kcal: buildRange(1001) }, 20],
    [{ calorieTarget: 1800 }, { kcal: buildRange(600) }, 100],
    [{ calorieTarget: 1800 }, { kcal: buildRange(601) }, 85],
  ])('scores %o on %o as %i', (profile, nutrition, expectedScore) => {
    expect(scoreAnalysis({ nutrition: buildNutrition(nutrition) }, profile).score).toBe(
      expectedScore
    );
  });

  it('draws no conclusion from the nutrition of an unrecognized dish', () => {
    const result = scoreAnalysis(
      {
        isRecognized: false,
        ingredients: [],
        nutrition: buildNutrition({ kcal: buildRange(950) }),
      },
      { dietStyle: 'low_calorie', calorieTarget: 1500 }
    );
    expect(result).toMatchObject({ score: 60, conflicts: [] });
    expect(result.explanation.join()).not.toContain('kcal');
  });

  it('suggests changes only when they bring the whole dish inside the diet', () => {
    const modifications = [buildOmission('feta')];
    const profile = { dietStyle: 'vegan' };
    expect(scoreAnalysis({ ingredients: [FETA, ONION], modifications }, profile).tips).toEqual([
      'Ask for no feta.',
    ]);
    expect(scoreAnalysis({ ingredients: [FETA, BEEF], modifications }, profile).tips).toEqual([]);
  });
});

describe('tastes', () => {
  it('counts a food once, however many terms name it', () => {
    const dislikeTerms = [buildTerm('pork'), buildTerm('bacon')];
    const likeTerms = [buildTerm('onion')];
    expect(scoreAnalysis({ ingredients: [BACON, ONION] }, { dislikeTerms, likeTerms }).score).toBe(
      95
    );
  });

  it('applies soft dislikes after both caps', () => {
    const profile = { likeTerms: [buildTerm('onion')], dislikes: ['soft:cheese'] };
    expect(scoreAnalysis({ ingredients: [FETA, ONION] }, profile).score).toBe(95);
    expect(scoreAnalysis({ ingredients: [FETA], isRecognized: false }, profile).score).toBe(55);
  });

  it('applies cuisine dislikes only for premium', () => {
    const profile = { ...DEFAULT_PROFILE, cuisineDislikes: ['thai'] };
    expect(scoreAnalysis({ cuisine: 'thai' }, getEffectiveProfile(profile, 'premium')).score).toBe(
      90
    );
    expect(scoreAnalysis({ cuisine: 'thai' }, getEffectiveProfile(profile, 'free')).score).toBe(
      100
    );
  });
});
