import {
  createDishes,
  DEFAULT_PROFILE,
  getVerdictLabel,
  selectNearestDishes,
  selectTopPicks,
} from '@dishvane/core';
import { describe, expect, it } from 'vitest';

import { analyzeMenu } from '..';
import { resolveProfile } from '../profile';

/** Scores a menu whose items are lines of "name | description | section". */
function scoreMenu(language, lines, profileFields = {}) {
  const items = lines.map((line) => {
    const [name, description, section] = line.split('|').map((field) => field.trim());
    return { name, description, section };
  });
  const profile = resolveProfile({ ...DEFAULT_PROFILE, ...profileFields });
  const options = { scanId: 'scan', createId: () => crypto.randomUUID() };
  return createDishes(analyzeMenu({ items, language }).dishes, profile, options);
}

const scoreLine = (language, line, profileFields) => scoreMenu(language, [line], profileFields)[0];
const KETO = { dietStyle: 'keto' };
const VEGAN = { dietStyle: 'vegan' };

describe('a dish that is only partly understood', () => {
  it.each([
    ['en', 'Gniued cuttlefish'],
    ['en', 'Grilled chicken | | Zxqorbs'],
    ['en', 'Chicken'],
    ['es', 'Coliflor al pastor'],
    ['en', 'House favourite | served with coleslaw'],
    ['en', 'Jerk chicken meal'],
    ['en', 'Teriyaki chicken | | Lunch specials'],
    ['en', 'Marinated olives | | Mains'],
    ['en', 'Sushi restaurant'],
    ['en', 'Basil | onion, peppers and green beans in brown sauce | Mains'],
    ['en', 'Chicken duck'],
    ['zh', '麵麵麵'],
    ['zh', '牛肉鴨雞豬肉叉燒香腸'],
  ])('is no top pick: %s %s', (language, line) => {
    const dish = scoreLine(language, line);
    expect(getVerdictLabel(dish)).toBe('May fit');
    expect(dish.reason).toContain('We may be missing part of this dish');
    expect(selectTopPicks([dish])).toEqual([]);
  });

  it.each([
    'Grilled salmon',
    "Zorba's lasagne",
    'Zxqorb salad | chicken, avocado, tomato, lettuce',
  ])('differs from %s', (line) => {
    expect(selectTopPicks([scoreLine('en', line)])).toHaveLength(1);
  });

  it('includes a vegetable under the name of a meat dish', () => {
    expect(scoreLine('en', 'Collard greens | | Prime rib').analysis.isIncomplete).toBe(true);
  });

  it('keeps desserts from becoming the meal', () => {
    const dishes = scoreMenu('fr', ['Menu du midi | 1 produit et 1 eau', 'Glace']);
    expect(selectTopPicks(dishes)).toEqual([]);
  });
});

describe('keto', () => {
  it.each(['Pez espada', 'Mero', 'Pulpo', 'Rodaballo'])('counts no coating on %s', (name) => {
    expect(scoreLine('es', `${name} a la plancha`, KETO).carbsG).toBeLessThan(5);
  });

  it.each([
    ['en', 'Cheese omelet | | Omelets served with toast and home fries'],
    ['en', 'Ribeye | | Steaks with fries'],
    ['en', 'Plain steak | on an Italian roll'],
    ['en', 'Beef slider'],
    ['en', 'BBQ chicken & coleslaw | | Sandwiches'],
    ['en', 'Chicken sandwich | brioche bun, mayo, lettuce. 400 cal'],
    ['de', 'Hähnchen Tasche | Zaziki | Im Brot & Gerollt'],
  ])('counts the starch of %s %s', (language, line) => {
    expect(scoreLine(language, line, KETO).conflicts).toContain('Over 20 g of carbs');
  });

  it('recognizes a list of pizzas by its mozzarella', () => {
    const lines = ['Salami', 'Prosciutto', 'Tuna'].map(
      (name) => `${name} | tomato, mozzarella, basil | Mains`
    );
    expect(selectTopPicks(scoreMenu('en', lines, KETO))).toEqual([]);
  });

  it('offers no nearest dish that stays high in carbs', () => {
    const dishes = scoreMenu(
      'en',
      ['Spaghetti bolognese | with extra parmesan and garlic butter'],
      KETO
    );
    expect(selectNearestDishes(dishes, 'keto')).toEqual([]);
  });
});

describe('a vegan', () => {
  it.each([
    ['ja', '焼きなす'],
    ['ja', 'きのこ炒め'],
    ['ko', '야채죽'],
    ['zh', '蒜蓉西兰花'],
    ['vi', 'Rau luộc'],
    ['en', 'Spinach | | Sides'],
    ['en', 'Chana masala'],
    ['en', 'Grilled cauliflower with herb sauce'],
  ])('has to ask about %s %s', (language, line) => {
    expect(getVerdictLabel(scoreLine(language, line, VEGAN))).toBe('Ask staff');
  });

  it.each([
    ['ja', 'えだまめ'],
    ['en', 'Vegan Japanese mushroom soup'],
  ])('need not ask about %s %s', (language, line) => {
    expect(scoreLine(language, line, VEGAN).verdict).toBe('top_pick');
  });

  it('is not offered eggs without the eggs', () => {
    const dishes = scoreMenu('en', ['Country eggs | fried eggs, tomato'], VEGAN);
    expect(selectNearestDishes(dishes, 'vegan')).toEqual([]);
  });
});

describe('portions', () => {
  it('does not shrink a main to the weight of one of its parts', () => {
    expect(scoreLine('es', 'Quesadilla | 30 g').kcalMin).toBeGreaterThan(300);
  });

  it('counts the unprinted oil of a main without a recipe', () => {
    const { analysis } = scoreLine('it', 'Linguine | pomodoro, aglio');
    expect(analysis.ingredients).toContainEqual(
      expect.objectContaining({ id: 'vegetable_oil', weightG: 15 })
    );
  });

  it('scales a sandwich by its length', () => {
    const getPortionG = (length) =>
      scoreLine('de', `Sandwich | Salami, ${length} cm`).analysis.nutrition.portionG;
    expect(getPortionG(30) / getPortionG(15)).toBeCloseTo(2, 1);
  });

  it('gives plain rice nothing of its heading', () => {
    const { analysis } = scoreLine('en', 'Extra white rice | | Pork rice bowls');
    expect(analysis.ingredients.map(({ id }) => id)).toEqual(['rice']);
  });

  it('limits the sauce of a sandwich to a spread', () => {
    const { analysis } = scoreLine('en', 'Sausage sub | with tomato sauce');
    expect(analysis.ingredients.find(({ id }) => id === 'tomato_paste').weightG).toBeLessThan(60);
  });
});
