import { expect, it } from 'vitest';

import {
  buildAnalysis,
  buildDish,
  buildNutrition,
  buildResolvedProfile,
} from '../../__tests__/factories';
import { getVerdictLabel, rescoreDishes, selectNearestDishes, selectTopPicks } from '../../index';

const KETO = { dietStyle: 'keto' };
const LOW_CALORIE = { dietStyle: 'low_calorie' };
const LOSE_WEIGHT = { goal: 'lose_weight' };
const LOW_PROTEIN = { proteinG: { min: 8, max: 14 } };

function scoreDishes(nutritionOverrides, profileFields) {
  const dishes = nutritionOverrides.map((overrides) =>
    buildDish({ analysis: buildAnalysis({ nutrition: buildNutrition(overrides) }) })
  );
  return rescoreDishes(dishes, buildResolvedProfile(profileFields), []);
}

it.each([
  [/could be over 700 kcal/i, LOSE_WEIGHT, { kcal: { min: 450, max: 880 } }],
  [/could be over 600 kcal/i, LOW_CALORIE, { kcal: { min: 350, max: 650 } }],
  [/could be over 20 g of carbs/i, KETO, { carbsG: { min: 12, max: 24 } }],
  [/rich for its size/i, LOSE_WEIGHT, { ...LOW_PROTEIN, portionG: 150 }],
  [/low in protein and vegetables/i, LOSE_WEIGHT, { ...LOW_PROTEIN, produceG: 0, fibreG: 1 }],
])(
  'keeps the score of a dish that is no top pick because of %s',
  (expectedReason, profileFields, overrides) => {
    const [dish, otherDish] = scoreDishes([overrides, {}], profileFields);
    expect([dish.score, dish.rank, getVerdictLabel(dish)]).toEqual([100, 2, 'May fit']);
    expect(dish.reason).toMatch(expectedReason);
    expect(selectTopPicks([dish, otherDish])).toEqual([otherDish]);
    expect(selectNearestDishes([dish], 'balanced')).toEqual([dish]);
    expect(scoreDishes([overrides], {}).map(getVerdictLabel)).toEqual(['Top pick']);
  }
);

it.each([
  ['plain meat', { portionG: 190, proteinG: { min: 45, max: 60 }, produceG: 0, fibreG: 0 }],
  [
    'lean meat with vegetables',
    { kcal: { min: 400, max: 760 }, proteinG: { min: 45, max: 60 }, produceG: 150 },
  ],
  ['a light soup', { ...LOW_PROTEIN, kcal: { min: 150, max: 290 }, produceG: 0, fibreG: 1 }],
  ['printed calories at the limit', { kcal: { min: 700, max: 700 }, isKcalPrinted: true }],
])('recommends %s for losing weight', (_description, overrides) => {
  expect(selectTopPicks(scoreDishes([overrides], LOSE_WEIGHT))).toHaveLength(1);
});
