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

/** Scores a menu whose items are lines of "name | description | section | price". */
function scoreMenu(language, lines, profileFields = {}) {
  const items = lines.map((line) => {
    const [name, description, section, price] = line.split('|').map((field) => field.trim());
    return { name, description, section, price };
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
    ['en', 'Lemon chicken'],
    ['en', 'Special | zxqorb tuna | Salads'],
    ['en', 'Carnitas dinner'],
    ['en', 'Blackened mahi | lettuce, tomato, remoulade'],
    ['en', 'Salmon & avocado'],
    ['en', 'Baked stuffed flounder'],
    ['en', 'Smoked chicken | with your choice of two sides'],
    ['en', 'Salmon zxqorb | asparagus, fennel, lemon'],
    ['en', 'Smoked brisket by the pound'],
    ['zh', '白切雞每斤'],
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
    'Filet mignon',
    'Zxqorb salmon | asparagus, fennel, lemon',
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

describe('an item that is no meal', () => {
  it.each([
    'Grilled shrimp | | Add to any steak',
    'Grilled shrimp | | Add-ons',
    'Grilled chicken | | Choose your protein',
    'Grilled chicken | | Salad toppers',
    'Grilled chicken and broccoli | | Kids',
    'Mini cheeseburger',
    'Braised chicken feet',
  ])('is no top pick beside a main: %s', (line) => {
    const dishes = scoreMenu('en', ['Grilled salmon', line]);
    expect(selectTopPicks(dishes)).toEqual(dishes.slice(0, 1));
  });

  it.each(['Grilled chicken | | Choose your main', 'Chicken | rice, broccoli | Protein bowls'])(
    'differs from %s',
    (line) => {
      expect(scoreLine('en', line).analysis.course).toBe('main');
    }
  );
});

describe('the price of a main beside mains of about 18', () => {
  const mains = ['16', '17,50 €', '18', '21.00'].map((price) => `Fish and chips | | | ${price}`);

  it.each([
    ['2,50 €', false],
    ['9', true],
    ['$42', true],
    ['$95', false],
    ['', true],
    ['market price', true],
  ])('decides whether it is one meal: "%s"', (price, isExpected) => {
    const dishes = scoreMenu('en', [`Grilled salmon | | | ${price}`, ...mains], KETO);
    expect(selectTopPicks(dishes).includes(dishes[0])).toBe(isExpected);
  });
});

it.each([
  ['$3.50', 0],
  ['$9.50', 1],
])('takes meat for a filling only at the price of a taco: %s', (price, expectedCount) => {
  const lines = [
    `Carnitas | braised pork | | ${price}`,
    'Fish taco | | | $3.50',
    'Bean burrito',
    'Torta',
  ];
  expect(selectTopPicks(scoreMenu('en', lines, KETO))).toHaveLength(expectedCount);
});

it('offers no rich small plate as a nearest dish for losing weight', () => {
  const lines = ['Meat lovers pizza', 'Breadsticks | | Appetizers', 'Minestrone | | Appetizers'];
  const dishes = selectNearestDishes(scoreMenu('en', lines, { goal: 'lose_weight' }), 'balanced');
  const names = dishes.map(({ name }) => name);
  expect(names).toContain('Minestrone');
  expect(names).not.toContain('Breadsticks');
});

describe('a diner with a peanut allergy', () => {
  it('has to ask where OCR split the word', () => {
    const scoreSide = (side) =>
      scoreLine('es', `Pechuga a la plancha | con arroz, ${side}`, { allergens: ['peanuts'] });
    expect(scoreSide('man í').uncertainties).toEqual(["We didn't understand “man í”."]);
    expect(scoreSide('tomate').uncertainties).toEqual([]);
  });

  it('has to ask about the wok dishes of a Chinese menu in English', () => {
    const lines = ['Chicken with broccoli', 'Mongolian beef', 'Moo goo gai pan'];
    const dishes = scoreMenu('en', lines, { allergens: ['peanuts'] });
    expect(dishes.map(getVerdictLabel)).toEqual(lines.map(() => 'Ask staff'));
  });
});

describe('someone losing weight', () => {
  it.each([
    ['Hähnchen-Hotdog', 'served with fries'],
    ['Garnelen-Vindaloo', 'not counting rice or bread'],
    ['Bisque', 'of its calories are fat'],
  ])('gets %s only with a caveat', (line, expectedReason) => {
    const dish = scoreLine('de', line, { goal: 'lose_weight' });
    expect(getVerdictLabel(dish)).toBe('May fit');
    expect(dish.reason.toLowerCase()).toContain(expectedReason);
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
    ['en', 'Chicken Alfredo'],
    ['en', 'Fried pork chop'],
    ['de', 'Karpfen gebacken'],
    ['fr', 'Poulet rôti, purée'],
    ['en', 'Lamb gyro'],
    ['en', 'Pulled pork | slaw | Handhelds'],
    ['es', 'Merluza | | Fritos'],
    ['it', 'Bufala | pomodoro, mozzarella | Pizza gusto'],
    ['en', 'BBQ chicken & coleslaw | | Sandwiches'],
    ['en', 'Chicken sandwich | brioche bun, mayo, lettuce. 400 cal'],
    ['de', 'Hähnchen Tasche | Zaziki | Im Brot & Gerollt'],
  ])('counts the starch of %s %s', (language, line) => {
    expect(scoreLine(language, line, KETO).conflicts).toContain('Over 20 g of carbs');
  });

  it('counts no rice in a bowl of cauliflower rice', () => {
    const dish = scoreLine('en', 'Chicken bowl | cauliflower rice, avocado, spinach', KETO);
    expect(dish.conflicts).toEqual([]);
  });

  it('is told to replace the side only where the menu prints none', () => {
    const [bareSteak, steakWithSide] = scoreMenu('en', ['Ribeye', 'Ribeye | broccoli'], KETO);
    const expectedTip = expect.stringContaining('If it comes with fries');
    expect(bareSteak.tips).toContainEqual(expectedTip);
    expect(steakWithSide.tips).not.toContainEqual(expectedTip);
  });

  it('recognizes a list of pizzas by its mozzarella', () => {
    const lines = ['Salami', 'Prosciutto', 'Tuna'].map(
      (name) => `${name} | tomato, mozzarella, basil | Mains`
    );
    expect(selectTopPicks(scoreMenu('en', lines, KETO))).toEqual([]);
  });

  it('takes a special for a galette where most mains are galettes', () => {
    const galetteLines = ['Jambon | | Galettes', 'Fromage | | Galettes'];
    const specialLine = 'Saint-Jacques | poireaux | Nos spécialités';
    expect(selectTopPicks(scoreMenu('fr', [specialLine], KETO))).toHaveLength(1);
    expect(selectTopPicks(scoreMenu('fr', [...galetteLines, specialLine], KETO))).toEqual([]);
  });

  it('doubts a bare steak among steaks that come with fries', () => {
    const lines = ['Sirloin | with fries', 'Rump steak | with fries', 'Ribeye'];
    expect(getVerdictLabel(scoreMenu('en', lines, KETO)[2])).toBe('May fit');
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
    ['en', 'Zucchini bacon'],
    ['fr', 'Lentilles | carottes, oignons'],
    ['en', 'Charred cauliflower | carrot purée'],
    ['en', 'Grilled cauliflower with herb sauce'],
  ])('has to ask about %s %s', (language, line) => {
    expect(getVerdictLabel(scoreLine(language, line, VEGAN))).toBe('Ask staff');
  });

  it.each([
    ['ja', 'えだまめ'],
    ['en', 'Vegan Japanese mushroom soup'],
    ['en', 'Club sandwich (vegan) | zucchini bacon, tomato'],
  ])('need not ask about %s %s', (language, line) => {
    expect(scoreLine(language, line, VEGAN).verdict).toBe('top_pick');
  });

  it('has to ask about an unmarked dish on a menu that marks its vegan dishes', () => {
    const lines = ['Falafel bowl | rice, cucumber', 'Lentil curry (VG)', 'Bean chili (VG)'];
    const listLabels = (itemLines) => scoreMenu('en', itemLines, VEGAN).map(getVerdictLabel);
    expect(listLabels(lines)).toEqual(['Ask staff', 'Top pick', 'Top pick']);
    expect(listLabels(lines.slice(0, 1))).toEqual(['Top pick']);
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
      expect.objectContaining({ id: 'vegetable_oil', weightG: 25 })
    );
  });

  it.each([
    ['Pollo', 'petto di pollo'],
    ['Pasta al pesto', 'rigatoni'],
    ['Insalata mista', 'insalata verde'],
  ])('does not count %s again where its description is %s', (name, description) => {
    const getPortionG = (line) => scoreLine('it', line).analysis.nutrition.portionG;
    expect(getPortionG(`${name} | ${description}`)).toBe(getPortionG(name));
  });

  it('does not replace the protein of a dish with the soup beside it', () => {
    const getSalmonG = (line) =>
      scoreLine('en', line).analysis.ingredients.find(({ id }) => id === 'salmon').weightG;
    expect(getSalmonG('Salmon teriyaki | with miso soup')).toBe(getSalmonG('Salmon teriyaki'));
  });

  it('gives a mezze nothing of the others under its heading', () => {
    expect(scoreLine('en', 'Hummus | | Cold mezze').allergens).toEqual(['sesame']);
  });

  it('counts the cream of a pasta as its sauce', () => {
    expect(scoreLine('it', 'Tagliatelle panna e funghi').fatG).toBeGreaterThan(45);
  });

  it('does not take the calories of an addition for those of the dish', () => {
    const { analysis } = scoreLine('en', 'Caesar salad | Add grilled chicken 130 Cal');
    expect(analysis.nutrition.isKcalPrinted).toBe(false);
  });

  it('reads calories whose unit starts the description', () => {
    expect(scoreLine('en', 'Beef bowl 360 | Cal Add cheese 90 Cal').kcalMax).toBe(360);
  });

  it('gives a stew with its own recipe no potatoes from its heading', () => {
    expect(scoreLine('en', 'Ghormeh sabzi | | Stews').analysis.mainIngredientIds).toEqual(
      scoreLine('en', 'Ghormeh sabzi').analysis.mainIngredientIds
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

describe('deep-frying', () => {
  it('stays when only the filling is grilled', () => {
    const { analysis } = scoreLine('en', 'Chicken taquitos | filled with grilled chicken');
    expect(analysis.methods).toContain('deep_fried');
  });

  it('in a coating keeps a small plate out of the keto picks', () => {
    const dish = scoreLine('en', 'Dynamite shrimp | crispy tempura shrimp | Snacks', KETO);
    expect(getVerdictLabel(dish)).not.toBe('Top pick');
  });
});
