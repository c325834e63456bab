import { isPresent } from '@dishvane/core';
import { describe, expect, it } from 'vitest';

import { analyzeDish, analyzeMenu } from '..';

const getLevel = ({ allergens }, id) => allergens.find(({ allergen }) => allergen === id)?.level;
const findIngredient = ({ ingredients }, foodId) =>
  ingredients.find(({ id, ancestorIds }) => [id, ...ancestorIds].includes(foodId));
const analyzeLastItem = (items) => analyzeMenu({ items, language: 'en' }).dishes.at(-1).analysis;

describe('an unknown base', () => {
  it.each([
    ['Asparagus roll', ['roll']],
    ['Potato balls', ['balls']],
    ['Rolled oats', []],
    ['Bacon roll', []],
  ])('reports the unresolved head noun of %s', (name, expectedWords) => {
    expect(analyzeDish({ name }, 'en').unknownWords).toEqual(expectedWords);
  });

  it.each([
    ['Grilled chicken', ['Zxqorbs']],
    ['Chicken curry', []],
  ])('reports an unknown heading only if %s names no dish', (name, expectedWords) => {
    expect(analyzeDish({ name, section: 'Zxqorbs' }, 'en').unknownWords).toEqual(expectedWords);
  });

  it.each([
    ['', true],
    ['Kräuterquark', false],
  ])(
    'reports a name that ends in a connector before the description "%s"',
    (description, expected) => {
      expect(analyzeDish({ name: 'Kartoffeln mit', description }, 'de').hasUnreadText).toBe(
        expected
      );
    }
  );

  const analyzeAmongPizzas = (item, section) =>
    analyzeLastItem(
      [{ name: 'Margherita' }, { name: 'Hawaiian pizza' }, item].map((other) => ({
        ...other,
        section,
      }))
    );

  it('gives a topping list the base of the other items', () => {
    const item = { name: 'The Bronx', description: 'sausage, onion, peppers' };
    const analysis = analyzeAmongPizzas(item, 'Zxqorbs');
    expect(getLevel(analysis, 'gluten')).toBe('typical');
    expect(analysis.recipeIds).toContain('pizza');
    expect(analysis.unknownWords).toContain('Zxqorbs');
  });

  it('makes that base possible for a bare ingredient', () => {
    expect(analyzeAmongPizzas({ name: 'Artichoke' }).allergens).toContainEqual(
      expect.objectContaining({
        allergen: 'milk',
        level: 'possible',
        explanation: expect.stringContaining('among pizza dishes'),
      })
    );
  });

  it('infers no base under a heading that it understands', () => {
    expect(analyzeAmongPizzas({ name: 'Spinach' }, 'Sides').possibleRecipeIds).toEqual([]);
  });
});

describe('kitchen habits', () => {
  it.each([
    ['Pad see ew', 'en', 'peanut'],
    ['Green curry', 'en', 'peanut'],
    ['Mì xào bò', 'vi', 'peanut'],
    ['酸辣土豆丝', 'zh', 'peanut'],
    ['Herbed lamb chops', 'en', 'butter'],
    ['Roasted asparagus', 'en', 'butter'],
    ['Three eggs', 'en', 'butter'],
    ['紅油水餃', 'zh', 'peanut'],
    ['Fried seafood noodles', 'en', 'peanut'],
    ['Italian sausage', 'en', 'milk_powder'],
    ['Tuna baguette', 'en', 'butter'],
  ])('%s (%s) may have %s', (name, language, foodId) => {
    expect(findIngredient(analyzeDish({ name }, language), foodId)?.level).toBe('possible');
  });

  it.each([
    ['Peanut-free green curry', 'en', 'peanut'],
    ['Vegan green curry', 'en', 'fish_sauce'],
    ['Lamb chops (dairy-free)', 'en', 'butter'],
    ['Grilled asparagus', 'en', 'butter'],
    ['Steamed cod', 'en', 'butter'],
    ['Chuletas de cordero a la brasa', 'es', 'butter'],
  ])('%s (%s) has no %s', (name, language, foodId) => {
    expect(findIngredient(analyzeDish({ name }, language), foodId)).toBeUndefined();
  });

  it.each([
    ['Fried rice', 'possible'],
    ['Grilled sea bass', undefined],
  ])('applies the cuisine of the menu to %s', (name, expectedLevel) => {
    const analysis = analyzeLastItem([{ name: 'Pad thai' }, { name: 'Tom yum' }, { name }]);
    expect(findIngredient(analysis, 'peanut')?.level).toBe(expectedLevel);
  });
});

describe('text that is not the dish', () => {
  it('gives a described weight to the protein, not to its sides', () => {
    const analysis = analyzeDish({
      name: 'Sirloin mashed potatoes & salad',
      description: 'Grilled 12oz sirloin served with mashed potatoes and a salad',
    });
    expect(findIngredient(analysis, 'beef').weightG).toBeGreaterThan(250);
    expect(analysis.course).toBe('main');
  });

  it('takes no course from a negated part of the heading', () => {
    const item = { name: 'Cheeseburger', section: 'Burgers without side fries' };
    expect(analyzeDish(item, 'en').course).toBe('main');
  });

  it('ignores the weight of a paid addition', () => {
    const analyzeSalad = (description) => analyzeDish({ name: 'Greek salad', description });
    expect(analyzeSalad('Feta, olives. Add 4oz salmon $8').ingredients).toEqual(
      analyzeSalad('Feta, olives.').ingredients
    );
  });

  it.each([
    'Consuming raw or undercooked meats, poultry, seafood, shellfish or eggs may cause illness',
    'poultry. seafood, shellfish, and eggs may',
  ])('ignores the advisory "%s"', (advisory) => {
    const { ingredients } = analyzeDish({ name: 'Green salad', dietMarks: [advisory] }, 'en');
    const dietClasses = ingredients.filter(isPresent).map(({ dietClass }) => dietClass);
    expect(dietClasses).not.toContain('omnivore');
  });

  it.each([
    'poultry, shellfish and eggs',
    'Two eggs. Undercooked meats, poultry or seafood may cause illness',
  ])('keeps the eggs of "%s"', (description) => {
    expect(getLevel(analyzeDish({ name: 'Rice', description }, 'en'), 'eggs')).toBe('stated');
  });

  it('invents no second protein from a similar word', () => {
    const analysis = analyzeDish({ name: 'Calamar de platja' }, 'es');
    expect(findIngredient(analysis, 'plaice')).toBeUndefined();
    expect(analysis.unknownWords).toEqual(['platja']);
  });
});

describe('a heading', () => {
  it.each([
    ['es', 'Tortilla de patatas', 'Bocadillos', 'gluten', 'possible'],
    ['es', 'Setas', 'Revueltos', 'eggs', 'possible'],
    ['en', 'Ratatouille', 'Crêpes', 'eggs', 'possible'],
    ['en', 'Mushroom', 'Cashew nut dishes', 'tree_nuts', 'possible'],
    ['de', 'Ente', 'Erdnuss-Soße', 'peanuts', 'possible'],
    ['en', 'Risotto', 'Fish & shellfish', 'crustaceans', 'possible'],
    ['en', 'Ribeye', 'Fish & shellfish', 'crustaceans', undefined],
    ['en', 'Olives', 'Olives & nuts', 'peanuts', undefined],
  ])('in %s: %s under %s has %s at the level %s', (language, name, section, allergen, level) => {
    expect(getLevel(analyzeDish({ name, section }, language), allergen)).toBe(level);
  });
});

describe('unsaid contents', () => {
  it.each([
    ['Garlic chop with rice', ['chop']],
    ['Lamb chop with rice', []],
    ['Tofu fillet', []],
    ['Rice with e9g', ['e9g']],
    ['Rice with ma yo', ['ma yo']],
    ['Assorted sandwiches', ['Assorted sandwiches']],
  ])('of %s are reported as %j', (name, expectedWords) => {
    expect(analyzeDish({ name }, 'en').unknownWords).toEqual(expectedWords);
  });
});

it('lets a shared statement add an allergen, but remove none', () => {
  const sharedStatements = ['Cauliflower crust contains egg'];
  const analysis = analyzeDish({ name: 'Margherita pizza', sharedStatements }, 'en');
  expect(['eggs', 'gluten'].map((id) => getLevel(analysis, id))).toEqual(['stated', 'typical']);
});

it.each([
  ['Halloumi salad', true],
  ['Lentil salad', false],
])('reads VG beside "%s (VG)" as vegetarian: %s', (name, expected) => {
  const { allergens } = analyzeLastItem(
    [name, 'Lasagna'].map((text) => ({ name: text, dietMarks: ['VG'] }))
  );
  expect(allergens.some(({ allergen }) => allergen === 'milk')).toBe(expected);
});

it('makes a pizza base possible for a salad between two pizzas', () => {
  const items = ['Roma', 'Salad', 'Milano', 'Torino'].map((name) => ({
    name,
    description: name === 'Salad' ? 'lettuce, onion' : 'ham, mozzarella',
  }));
  const { analysis } = analyzeMenu({ items, language: 'en' }).dishes[1];
  expect(analysis.possibleRecipeIds).toContain('pizza');
});
