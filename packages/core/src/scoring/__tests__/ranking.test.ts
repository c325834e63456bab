import { describe, expect, it } from 'vitest';

import {
  buildAllergenFinding,
  buildAnalysis,
  buildDish,
  buildNutrition,
  buildResolvedProfile,
} from '../../__tests__/factories';
import {
  DEFAULT_PROFILE,
  isSameProfile,
  rescoreDishes,
  selectCombinations,
  selectNearestDishes,
  selectTopPicks,
  sortByRank,
} from '../../index';

function buildMenuDish(
  name,
  { kcal = 500, proteinG = 30, carbsG = 10, sodiumMg = 800, produceG = 100, ...analysis } = {}
) {
  const ranges = Object.entries({ kcal, proteinG, carbsG }).map(([key, value]) => [
    key,
    { min: value, max: value },
  ]);
  const nutrition = buildNutrition({ ...Object.fromEntries(ranges), sodiumMg, produceG });
  return buildDish({ name, analysis: buildAnalysis({ nutrition, ...analysis }) });
}

const scoreMenu = (dishes, profile = {}, likedDishes = []) =>
  rescoreDishes(dishes, buildResolvedProfile(profile), likedDishes);
const listNames = (dishes) => dishes.map(({ name }) => name);
const getBestName = (...parameters) => sortByRank(scoreMenu(...parameters))[0].name;

describe('order among equal scores', () => {
  const dishes = [
    buildMenuDish('Steak', { kcal: 690, proteinG: 70, produceG: 0, mainIngredientIds: ['beef'] }),
    buildMenuDish('Cod', { kcal: 280, proteinG: 35, mainIngredientIds: ['cod'] }),
    buildMenuDish('Grain bowl', { carbsG: 70, produceG: 300, mainIngredientIds: ['quinoa'] }),
    buildMenuDish('Omelette', { sodiumMg: 100, mainIngredientIds: ['egg'] }),
  ];

  it.each([
    ['gain_muscle', 'Steak'],
    ['lose_weight', 'Cod'],
    ['general_health', 'Grain bowl'],
    ['manage_condition', 'Omelette'],
  ])('follows the goal %s', (goal, expectedName) => {
    expect(getBestName(dishes, { goal })).toBe(expectedName);
  });

  it('weighs quality more for a diner who eats out daily', () => {
    const closeDishes = [
      buildMenuDish('Salty', { proteinG: 50, sodiumMg: 2000, produceG: 0 }),
      buildMenuDish('Green', { proteinG: 44, produceG: 250 }),
    ];
    expect(getBestName(closeDishes, { goal: 'gain_muscle', eatOutFrequency: 'rarely' })).toBe(
      'Salty'
    );
    expect(getBestName(closeDishes, { goal: 'gain_muscle', eatOutFrequency: 'daily' })).toBe(
      'Green'
    );
  });

  it('follows macro targets without changing a score or the menu order', () => {
    const profile = { macroTargets: { proteinG: 210, carbsG: 30, fatG: 70 } };
    expect(getBestName(dishes, profile)).toBe('Steak');
    expect(scoreMenu(dishes, profile)).toMatchObject(
      dishes.map(({ name, score }) => ({ name, score }))
    );
  });

  it('raises dishes that resemble liked ones, by ingredient or by name', () => {
    expect(getBestName(dishes, {}, [{ name: 'Brisket', mainIngredientIds: ['beef'] }])).toBe(
      'Steak'
    );
    expect(getBestName(dishes, {}, [{ name: ' OMELETTE', mainIngredientIds: [] }])).toBe(
      'Omelette'
    );
  });
});

describe('top picks', () => {
  const cola = buildMenuDish('Diet cola', { course: 'drink' });
  const salsa = buildMenuDish('Salsa', { course: 'sauce' });
  const olives = buildMenuDish('Olives', { course: 'starter' });

  it('lists at most five mains', () => {
    const mains = [1, 2, 3, 4, 5, 6].map((index) => buildMenuDish(`Main ${index}`));
    expect(listNames(selectTopPicks(scoreMenu([cola, olives, ...mains])))).toEqual(
      listNames(mains.slice(0, 5))
    );
  });

  it('omits incomplete dishes, and judges older analyses by their unknown words', () => {
    const dishes = [
      buildMenuDish('Combo', { isIncomplete: true }),
      buildMenuDish('Zxq cod', { unknownWords: ['Zxq'] }),
      buildMenuDish('Zxq salad', { unknownWords: ['Zxq'], isIncomplete: false }),
    ];
    expect(listNames(selectTopPicks(scoreMenu([...dishes, olives])))).toEqual(['Zxq salad']);
  });

  it('lists a repeated dish once, unlike one name for two dishes', () => {
    const dishes = ['taco', 'taco', 'burrito'].map((id) =>
      buildMenuDish('Chicken', { recipeIds: [id] })
    );
    const picks = selectTopPicks(scoreMenu(dishes));
    expect(picks.map(({ analysis }) => analysis.recipeIds)).toEqual([['taco'], ['burrito']]);
  });

  it('lists small plates and drinks only where nothing is more substantial', () => {
    expect(listNames(selectTopPicks(scoreMenu([cola, salsa, olives])))).toEqual(['Olives']);
    expect(listNames(selectTopPicks(scoreMenu([cola, salsa])))).toEqual(['Diet cola']);
    expect(selectTopPicks(scoreMenu([salsa]))).toEqual([]);
  });

  it("offers only nearest dishes that cannot have the diner's allergen", () => {
    const curry = buildMenuDish('Curry', {
      allergens: [buildAllergenFinding('peanuts', 'possible')],
    });
    const schnitzel = buildMenuDish('Schnitzel', { methods: ['deep_fried'] });
    const special = buildMenuDish('Special', { isRecognized: false });
    const dishes = scoreMenu([curry, schnitzel, special, cola], { allergens: ['peanuts'] });
    expect(selectTopPicks(dishes)).toEqual([]);
    expect(listNames(selectNearestDishes(dishes, 'balanced'))).toEqual(['Schnitzel']);
  });
});

describe('selectCombinations', () => {
  const menu = [
    buildMenuDish('Salmon', { kcal: 450, carbsG: 8 }),
    buildMenuDish('Spinach', { kcal: 80, carbsG: 5, course: 'side' }),
    buildMenuDish('Carrots', { kcal: 140, carbsG: 18, course: 'side' }),
    buildMenuDish('Slaw', {
      kcal: 150,
      course: 'side',
      allergens: [buildAllergenFinding('eggs', 'possible')],
    }),
  ];
  const listCombinationNames = (overrides) => {
    const profile = { ...DEFAULT_PROFILE, allergens: ['eggs'], calorieTarget: 1800, ...overrides };
    return selectCombinations(scoreMenu(menu, profile), profile).map(({ dishes }) =>
      listNames(dishes)
    );
  };

  it('fills the calorie target without an uncertain dish', () => {
    expect(listCombinationNames()[0]).toEqual(['Salmon', 'Carrots']);
    expect(listCombinationNames().flat()).not.toContain('Slaw');
  });

  it("keeps the total within the diet's limits", () => {
    expect(listCombinationNames({ dietStyle: 'keto' })).toEqual([['Salmon', 'Spinach']]);
  });
});

it('compares profiles regardless of list order and metadata', () => {
  const profile = { ...DEFAULT_PROFILE, allergens: ['milk', 'soy'] };
  expect(isSameProfile(profile, { userId: 'a', ...profile, allergens: ['soy', 'milk'] })).toBe(
    true
  );
  expect(isSameProfile(profile, { ...profile, allergens: ['soy'] })).toBe(false);
});
