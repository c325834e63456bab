import { getMidpoint, isPresent } from '@dishvane/core';
import { describe, expect, it } from 'vitest';

import { analyzeDish, analyzeMenu } from '..';

const analyzeItem = (name, fields = {}, language = 'en') =>
  analyzeDish({ name, ...fields }, language);
const findAllergen = ({ allergens }, id) => allergens.find(({ allergen }) => allergen === id);
const getKcal = ({ nutrition }) => getMidpoint(nutrition.kcal);
const listMeatIds = ({ ingredients }, expectedPresence = true) =>
  ingredients
    .filter(
      (finding) => finding.dietClass === 'omnivore' && isPresent(finding) === expectedPresence
    )
    .map(({ id }) => id);

describe('evidence', () => {
  it('quotes the printed word and translates it', () => {
    expect(findAllergen(analyzeItem('Ensalada con GAMBAS', {}, 'es'), 'crustaceans')).toEqual({
      allergen: 'crustaceans',
      level: 'stated',
      menuText: 'GAMBAS',
      explanation: '“GAMBAS” are prawns.',
    });
  });

  it('names the component that hides an allergen', () => {
    expect(findAllergen(analyzeItem('Chicken Caesar salad'), 'fish')).toMatchObject({
      level: 'typical',
      menuText: 'Caesar salad',
      explanation: 'Caesar dressing usually has anchovy.',
    });
  });

  it('counts an ingredient in the name of a sauce as stated', () => {
    expect(
      findAllergen(analyzeItem('Reisnudeln mit Erdnusssoße', {}, 'de'), 'peanuts')
    ).toMatchObject({ level: 'stated', menuText: 'Erdnusssoße' });
  });

  it.each(['Steak', 'Ribeye steak', 'Beef sirloin'])('finds exactly one meat in %s', (name) => {
    expect(listMeatIds(analyzeItem(name))).toHaveLength(1);
  });

  it('makes gluten possible in deep-fried food', () => {
    expect(findAllergen(analyzeItem('Fries'), 'gluten').level).toBe('possible');
  });
});

describe('fields of the item', () => {
  it('reads a filling as the dish of its heading', () => {
    const analysis = analyzeItem('Shrimp', { section: 'Tacos' });
    expect(analysis.recipeIds).toContain('taco');
    expect(listMeatIds(analysis)).toEqual(['shrimp']);
  });

  it('takes neither a dish nor a claim from a mixed heading', () => {
    expect(analyzeItem('Tuna', { section: 'Sandwiches & salads' }).recipeIds).toEqual([]);
    expect(
      findAllergen(analyzeItem('Pad thai', { section: 'Vegan and classic' }), 'fish').level
    ).toBe('typical');
  });

  it.each(['Panini / Wraps', 'Burgers & sandwiches', 'Panini / Wxqps'])(
    'takes the bread that all of "%s" share',
    (section) => {
      const analysis = analyzeItem('Tuna', { section });
      expect(findAllergen(analysis, 'gluten').level).toBe('typical');
      expect(analysis.nutrition.carbsG.min).toBeGreaterThan(20);
      expect(listMeatIds(analysis)).toEqual(['tuna']);
    }
  );

  it('keeps a side or a drink apart from the dish of its heading', () => {
    expect(analyzeItem('Fries', { section: 'Burgers' }).recipeIds).not.toContain('burger');
    expect(listMeatIds(analyzeItem('Extra white rice', { section: 'Pork' }))).toEqual([]);
    expect(analyzeItem('Cola', { section: 'Pizza' }).course).toBe('drink');
  });

  it('understands a dish from its second name', () => {
    const analysis = analyzeItem('Ryba zapiekana', { alternateName: 'Baked cod' });
    expect(analysis).toMatchObject({ isRecognized: true, unknownWords: [] });
    expect(findAllergen(analysis, 'fish').level).toBe('stated');
  });

  it('keeps printed allergen codes against any claim', () => {
    const printedAllergens = [{ allergen: 'milk', level: 'stated', menuText: '(G)' }];
    expect(findAllergen(analyzeItem('Vegan curry', { printedAllergens }), 'milk')).toMatchObject(
      printedAllergens[0]
    );
  });

  it('clears typical and possible findings by a diet mark', () => {
    const analysis = analyzeItem('Pad thai', { dietMarks: ['vegan', 'GF'] });
    for (const id of ['fish', 'eggs', 'milk', 'crustaceans', 'gluten'])
      expect(findAllergen(analysis, id)).toBeUndefined();
    expect(analysis.ingredients.filter(({ dietClass }) => dietClass !== 'vegan')).toEqual([]);
    expect(findAllergen(analysis, 'peanuts').level).toBe('typical');
  });

  it('applies a shared statement', () => {
    const analysis = analyzeItem('Chana masala', { sharedStatements: ['All served with naan'] });
    expect(findAllergen(analysis, 'gluten')).toMatchObject({ level: 'typical', menuText: 'naan' });
  });

  it('reports unread and overlong text', () => {
    expect(analyzeItem('Soup', { hasUnreadText: true }).hasUnreadText).toBe(true);
    expect(
      analyzeItem('Soup', { description: `${'fresh '.repeat(400)}peanuts` }).hasUnreadText
    ).toBe(true);
  });

  it('analyzes a menu in its language', () => {
    const menu = { restaurantName: 'Lola', language: 'es', notices: [], hardToReadPages: [] };
    const { dishes, ...rest } = analyzeMenu({ ...menu, items: [{ name: 'Pan', price: '2,00' }] });
    expect(rest).toEqual(menu);
    expect(dishes).toMatchObject([{ name: 'Pan', translatedName: 'Bread', price: '2,00' }]);
  });
});

describe('printed foods and recipes', () => {
  it.each([
    ['Cheese sandwich', []],
    ['Mushroom burger', ['beef_patty']],
    ['Chicken burger', ['chicken']],
    ['Steak and prawns', ['beef', 'shrimp']],
    ['Lamb ribs', ['lamb']],
  ])('finds the meats of %s', (name, expectedIds) => {
    const { ingredients } = analyzeItem(name);
    const meats = ingredients.filter(({ id }) => listMeatIds({ ingredients }).includes(id));
    expect(
      meats
        .map(({ id, ancestorIds }) =>
          expectedIds.find((expectedId) => [id, ...ancestorIds].includes(expectedId))
        )
        .sort()
    ).toEqual(expectedIds);
  });

  it.each([
    'choice of chicken, prawns or tofu',
    'chicken / prawns / tofu',
    'tofu, chicken or prawns (+2)',
  ])('makes the options of "%s" possible', (description) => {
    const analysis = analyzeItem('Rice bowl', { description });
    expect(listMeatIds(analysis)).toEqual([]);
    expect(listMeatIds(analysis, false)).toEqual(expect.arrayContaining(['chicken', 'shrimp']));
    expect(findAllergen(analysis, 'crustaceans').explanation).toBe('One of the choices is prawns.');
  });

  it('takes a list of allergens for no change to the recipe', () => {
    const analysis = analyzeItem('Burrito', { description: 'Contains: fish, milk' });
    expect(listMeatIds(analysis)).toEqual(
      expect.arrayContaining(listMeatIds(analyzeItem('Burrito')))
    );
    expect(findAllergen(analysis, 'fish').level).toBe('stated');
  });

  it('flags nothing on a plain, fully described dish', () => {
    const analysis = analyzeItem('Grilled chicken breast', {
      description: 'steamed rice, broccoli, lemon',
    });
    for (const id of ['peanuts', 'milk', 'tree_nuts', 'fish'])
      expect(findAllergen(analysis, id)).toBeUndefined();
  });

  it('makes the staples of a cuisine possible', () => {
    expect(findAllergen(analyzeItem('Gà nướng', {}, 'vi'), 'fish').level).toBe('possible');
  });
});

describe('what is not understood', () => {
  it.each(["Chef's special", 'Zorblax', 'The Big One', '', '12.50', 'constructor'])(
    'does not recognize "%s"',
    (name) => {
      expect(analyzeItem(name, { section: 'Mains' }).isRecognized).toBe(false);
    }
  );

  it('lists a word that may be a food, but no prose', () => {
    const description = 'Lovingly slow-cooked by our award-winning chefs and finished with zorblax';
    expect(analyzeItem('Lamb', { description }).unknownWords).toEqual(['zorblax']);
  });

  it.each([
    ['Soup of the day', {}, 'Soup of the day'],
    ["Chef's special", { section: 'Pizza' }, "Chef's special"],
    ['Chicken', { description: 'with secret sauce' }, 'secret sauce'],
  ])('says that the contents of "%s" are not given', (name, fields, expectedText) => {
    expect(analyzeItem(name, fields).unknownWords).toEqual([expectedText]);
  });
});

describe('languages', () => {
  it.each([undefined, 'en', 'ja', 'xx'])('reads German under the language %s', (language) => {
    const analysis = analyzeDish({ name: 'Lachsfilet mit Walnusssoße und Ei' }, language);
    for (const id of ['fish', 'tree_nuts', 'eggs'])
      expect(isPresent(findAllergen(analysis, id))).toBe(true);
  });

  it('separates foods by their accents', () => {
    expect(listMeatIds(analyzeItem('Bò nướng', {}, 'vi'))).toContain('beef');
    expect(listMeatIds(analyzeItem('Bắp nướng bơ', {}, 'vi'))).toEqual([]);
  });

  it('takes no short foreign word for a food on an English menu', () => {
    expect(listMeatIds(analyzeItem("Tom's salad bar"))).toEqual([]);
  });

  it.each([
    ['fr', 'Filet de cabillaud grillé aux amandes', 'Grilled cod fillet with almonds'],
    ['de', 'Hausgemachte Selleriesuppe', 'Homemade celery soup'],
    ['es', 'Pan sin gluten', 'Gluten-free bread'],
    ['zh', '猪肉白菜水饺', 'Pork and napa cabbage dumplings'],
    ['de', 'Reis mit Zorblax', 'Rice with Zorblax'],
    ['es', 'Lomo de bacalao', 'Cod loin'],
    ['es', 'Lomo con gambas', 'Pork loin with prawns'],
    ['pt', 'Estrogonofe de frango', 'Chicken stroganoff'],
    ['en', 'Insalata mista Red Door', 'Mixed salad Red Door'],
    ['it', 'Pizza tonno 2', 'Tuna pizza'],
    ['en', 'Grilled salmon', null],
  ])('translates the %s name %s', (language, name, expectedName) => {
    expect(analyzeItem(name, {}, language).englishName).toBe(expectedName);
  });

  it('marks a summary that describes the classic dish rather than this one', () => {
    expect(analyzeItem('Carbonara').summary).not.toMatch(/^Classic/);
    expect(analyzeItem('Vegan carbonara').summary).toMatch(/^Classic/);
  });
});

describe('course', () => {
  it.each([
    ['Chicken Caesar salad', null, 'main'],
    ['Greek salad with grilled chicken', 'Salads', 'main'],
    ['Calamari', 'Starters', 'starter'],
    ['Mac and cheese', 'Sides', 'side'],
    ['Roast cauliflower', 'Mains', 'main'],
    ['Fries', 'Mains', 'side'],
    ['Peppercorn sauce', 'Mains', 'sauce'],
    ['Blueberry pie', null, 'dessert'],
    ['Mango lassi', 'Desserts', 'drink'],
    ['Orange', 'Soft drinks', 'drink'],
  ])('takes %s under %s for a %s', (name, section, expectedCourse) => {
    expect(analyzeItem(name, { section }).course).toBe(expectedCourse);
  });
});

describe('nutrition', () => {
  it.each([
    [{ quantityText: '640 kcal' }, 640],
    [{ description: 'with fries (1,240 Cal)' }, 1240],
  ])('takes printed calories from %o', (fields, kcal) => {
    expect(analyzeItem('Burger', fields).nutrition).toMatchObject({
      kcal: { min: kcal, max: kcal },
      isKcalPrinted: true,
    });
  });

  it.each(['Adults need around 2000 kcal a day', '250 kcal per 100 g'])(
    'ignores "%s"',
    (description) => {
      expect(analyzeItem('Burger', { description }).nutrition.isKcalPrinted).toBe(false);
    }
  );

  it.each([
    ['Ribeye', '200 g', '400 g'],
    ['Chicken wings', '6', '12 pcs'],
    ['Cola', '0,2 l', '0,5 l'],
    ['Margherita pizza', '9"', '40 cm'],
  ])('estimates more for %s as its quantity grows', (name, smaller, larger) => {
    expect(getKcal(analyzeItem(name, { quantityText: larger }))).toBeGreaterThan(
      getKcal(analyzeItem(name, { quantityText: smaller })) * 1.25
    );
  });

  it.each([
    ['Kids cheeseburger', 'Double cheeseburger'],
    ['Steamed cod', 'Battered cod'],
  ])('estimates less for %s than for %s', (lighter, heavier) => {
    for (const section of [null, 'Mains']) {
      expect(getKcal(analyzeItem(lighter, { section }))).toBeLessThan(
        getKcal(analyzeItem(heavier, { section }))
      );
    }
  });

  it('keeps a plain steak within the carb limit of keto', () => {
    expect(analyzeItem('Ribeye steak', { section: 'Mains' }).nutrition.carbsG.max).toBeLessThan(20);
  });
});

describe('modifications', () => {
  it('swaps a side and omits a topping, but never the centre of the dish', () => {
    const { modifications } = analyzeItem('Sirloin', {
      description: 'with fries, fried egg and béarnaise',
    });
    expect(modifications.find(({ kind }) => kind === 'swap').savedCarbsG).toBeGreaterThan(15);
    expect(modifications.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['omit', 'on_side'])
    );
    const removedIds = modifications.flatMap(({ removedIngredientIds }) => removedIngredientIds);
    expect(removedIds).toContain('fried_egg');
    expect(removedIds).not.toContain('sirloin');
  });

  it.each([
    [{ description: 'vegan cheese on request' }, 'The menu offers vegan cheese on request.'],
    [{ dietMarks: ['GFO'] }, 'The menu offers a gluten-free version on request.'],
  ])('turns %o into a tip', (fields, text) => {
    expect(analyzeItem('Margherita', fields).modifications).toMatchObject([
      { kind: 'offer', text },
    ]);
  });

  it.each([
    ['vegan cheese on request', ['mozzarella']],
    ['can be made vegan', ['mozzarella', 'pepperoni']],
    ['gluten-free base +2', ['wheat_flour']],
    ['add chicken +3', []],
  ])('knows what "%s" removes', (description, expectedIds) => {
    const offers = analyzeItem('Pepperoni pizza', { description }).modifications.filter(
      ({ kind }) => kind === 'offer'
    );
    expect(offers.flatMap(({ removedIngredientIds }) => removedIngredientIds).sort()).toEqual(
      expectedIds
    );
  });

  it('does not omit what defines the dish', () => {
    const removedIds = analyzeItem('BLT', {
      description: 'bacon, lettuce, tomato',
    }).modifications.flatMap(({ removedIngredientIds }) => removedIngredientIds);
    expect(removedIds).not.toContain('bacon');
  });

  it('names main ingredients by their everyday food', () => {
    expect(
      analyzeItem('Fettuccine with chicken breast and cream').mainIngredientIds.sort()
    ).toEqual(['chicken', 'cream', 'pasta']);
  });
});
