import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTextPages } from '../parseTextPages';
import { buildTextPage } from './pages';
import { PRINTED_CASES } from './printedCases';

const STARTER_ROWS = [
  '# Starters',
  '* Chicken satay\t8.50',
  '> grilled skewers with peanut sauce',
  '* Spring rolls\t6.50',
  '> cabbage, carrot and sweet chilli sauce',
  '* Tom yum\t8.90',
  '> hot and sour soup with prawns',
];
const CURRY_ROWS = [
  '# Curries',
  '* Green curry\t14.90',
  '> chicken, coconut milk and basil',
  '* Massaman curry\t15.90',
  '> beef, potato and cashews',
];
const DISH_NAMES = ['Chicken satay', 'Spring rolls', 'Tom yum', 'Green curry', 'Massaman curry'];

const parseRows = (...pageRows) => parseTextPages(pageRows.map((rows) => buildTextPage(rows)));
const listValues = (menu, key) => menu.items.map((item) => item[key]);

describe('layout', () => {
  it('lists no item for an extra, unlike for an extra large dish', () => {
    const menu = parseRows([
      ...CURRY_ROWS,
      '* Extra large pad thai\t16.90',
      '* Extra shrimp\t4.00',
    ]);
    expect(listValues(menu, 'name').slice(2)).toEqual(['Extra large pad thai']);
  });

  it('lists both Korean dishes that share a row and a price', () => {
    const { items } = parseRows(['감자전/김치전\t10,000', '제육볶음\t9,000', '된장찌개\t8,000']);
    expect(items.slice(0, 2)).toMatchObject([
      { name: '감자전', price: '10,000' },
      { name: '김치전', price: '10,000' },
    ]);
  });

  it('finds the restaurant name, sections, descriptions and prices', () => {
    const menu = parseRows(['! Baan Thai', ...STARTER_ROWS, ...CURRY_ROWS]);
    expect(menu).toMatchObject({
      restaurantName: 'Baan Thai',
      language: 'en',
      hardToReadPages: [],
    });
    expect(listValues(menu, 'name')).toEqual(DISH_NAMES);
    expect(menu.items[4]).toMatchObject({
      section: 'Curries',
      description: 'beef, potato and cashews',
      price: '15.90',
    });
  });

  it('reads a menu without prices', () => {
    const menu = parseRows([...STARTER_ROWS, ...CURRY_ROWS].map((row) => row.split('\t')[0]));
    expect(listValues(menu, 'name')).toEqual(DISH_NAMES);
  });

  it('applies a heading to every column below it', () => {
    const menu = parseRows([
      '# Starters',
      'Tomato soup 5.50\tGarlic bread 4.00',
      'Bruschetta 6.00\tOnion rings 4.50',
      '# Desserts',
      'Apple pie 5.00\tTiramisu 6.50',
    ]);
    expect(menu.items.map(({ section, name }) => `${section}: ${name}`)).toEqual([
      'Starters: Tomato soup',
      'Starters: Bruschetta',
      'Starters: Garlic bread',
      'Starters: Onion rings',
      'Desserts: Apple pie',
      'Desserts: Tiramisu',
    ]);
  });

  it('splits a line that OCR merged across the gutter', () => {
    const { rows, tabStopsEm, expectedItems } = PRINTED_CASES.find(
      ({ kind }) => kind === 'tight columns'
    );
    const page = buildTextPage(rows, { tabStopsEm });
    const [left, right] = page.lines.slice(2, 4);
    const words = [left, right].map((line) => ({ ...line, ...line.box }));
    const mergedLine = {
      ...left,
      text: `${left.text} ${right.text}`,
      box: { ...left.box, right: right.box.right },
      words,
    };
    expect(
      parseTextPages([{ ...page, lines: page.lines.toSpliced(2, 2, mergedLine) }]).items
    ).toMatchObject(expectedItems);
  });

  it('makes one item of a bilingual pair', () => {
    const menu = parseRows([
      '* 宫保鸡丁\t38元',
      '> Kung Pao Chicken',
      '* 麻婆豆腐\t22元',
      '> Mapo Tofu',
      '* 蛋炒饭\t15元',
      '> Egg Fried Rice',
    ]);
    expect(menu.language).toBe('zh');
    expect(listValues(menu, 'alternateName')).toEqual([
      'Kung Pao Chicken',
      'Mapo Tofu',
      'Egg Fried Rice',
    ]);
  });

  it('reads vertical text from right to left', () => {
    const page = buildTextPage(['肉じゃが\t六五〇円', '焼き鳥\t四八〇円', '天ぷら\t千二百円'], {
      tabStopsEm: [8],
    });
    const lines = page.lines.map(({ box, ...line }) => ({
      ...line,
      box: {
        left: page.height - box.bottom,
        right: page.height - box.top,
        top: box.left,
        bottom: box.right,
      },
      isVertical: true,
    }));
    expect(parseTextPages([{ width: page.height, height: page.width, lines }]).items).toMatchObject(
      [
        { name: '肉じゃが', price: '650円' },
        { name: '焼き鳥', price: '480円' },
        { name: '天ぷら', price: '1200円' },
      ]
    );
  });

  it('does not list add-ons as dishes', () => {
    const menu = parseRows([
      ...STARTER_ROWS,
      '> Add chicken\t2.00',
      ...CURRY_ROWS,
      '# Add-ons',
      'Fried egg\t1.50',
    ]);
    expect(listValues(menu, 'name')).toEqual(DISH_NAMES);
  });

  it('does not list unpriced toppings as dishes', () => {
    const menu = parseRows([
      ...STARTER_ROWS,
      ...CURRY_ROWS,
      '# Sauces',
      '> Sweet chilli',
      '> Soy',
      '> Plum',
    ]);
    expect(listValues(menu, 'name')).toEqual(DISH_NAMES);
  });

  it('makes one item of the sizes of a drink', () => {
    const menu = parseRows([
      'Cola 0,2 l\t2,50 €',
      'Cola 0,4 l\t3,90 €',
      'Apfelsaft 0,2 l\t2,80 €',
      'Espresso\t2,20 €',
    ]);
    expect(menu.items).toMatchObject([
      { name: 'Cola', price: '2,50 €' },
      { name: 'Apfelsaft' },
      { name: 'Espresso' },
    ]);
  });

  it('reports English for Chinese names with translations and prices in cents', () => {
    const menu = parseRows([
      '* 宫保鸡丁\t9.75',
      '> Kung Pao Chicken',
      '* 蛋炒饭\t6.50',
      '> Egg Fried Rice',
      '* 酸辣汤\t3.95',
      '> Hot and Sour Soup',
    ]);
    expect(menu.language).toBe('en');
  });

  it('gives a statement under a heading to that section only', () => {
    const menu = parseRows([
      ...STARTER_ROWS,
      ...CURRY_ROWS.toSpliced(1, 0, '> All served with naan'),
    ]);
    expect(listValues(menu, 'sharedStatements')).toEqual([
      [],
      [],
      [],
      ['All served with naan'],
      ['All served with naan'],
    ]);
  });

  it('gives a statement below the last dish to every dish', () => {
    const statement = 'All dishes are cooked in peanut oil';
    const menu = parseRows(['Tomato soup 5.50', 'Green salad 6.00', statement]);
    expect(listValues(menu, 'sharedStatements')).toEqual([[statement], [statement]]);
  });

  it('keeps a warning between two dishes with the first', () => {
    const menu = parseRows([
      '* Brownie 5.50',
      '> Not suitable for nut allergy sufferers',
      '* Sorbet 4.00',
    ]);
    expect(listValues(menu, 'description')).toEqual(['Not suitable for nut allergy sufferers', '']);
  });

  it.each([[['1 Gluten 3 Ei 7 Milch 9 Sellerie']], [['1 Gluten', '3 Ei', '7 Milch']]])(
    'reads the legend %j',
    (legendRows) => {
      const menu = parseRows(['Spätzle 1,3,7 9,50', ...legendRows]);
      expect(menu.items).toMatchObject([
        { name: 'Spätzle', printedAllergens: Array(3).fill({ level: 'stated' }) },
      ]);
    }
  );

  it('restores a decimal separator that OCR lost', () => {
    const menu = parseRows(
      [...STARTER_ROWS, ...CURRY_ROWS].map((row) => row.replace('6.50', '650'))
    );
    expect(menu.items[1].price).toBe('6.50');
  });
});

describe('pages', () => {
  it('keeps the dishes of overlapping photos once, with the complete description', () => {
    const menu = parseRows(STARTER_ROWS.slice(0, -1), [...STARTER_ROWS.slice(3), ...CURRY_ROWS]);
    expect(listValues(menu, 'name')).toEqual(DISH_NAMES);
    expect(menu.items[2]).toMatchObject({
      section: 'Starters',
      description: 'hot and sour soup with prawns',
    });
  });

  it('applies a legend on one page to the others', () => {
    const menu = parseRows(
      ['Wiener Schnitzel (A,C) 18,50', 'Gulasch (L) 14,00'],
      ['# Allergene', 'A = Gluten', 'C = Eier', 'L = Sellerie']
    );
    expect(listValues(menu, 'printedAllergens')).toMatchObject([
      [
        { allergen: 'gluten', level: 'stated' },
        { allergen: 'eggs', level: 'stated' },
      ],
      [{ allergen: 'celery', level: 'stated' }],
    ]);
  });
});

describe('doubt', () => {
  it('marks the dish whose description could not be read', () => {
    const page = buildTextPage([...STARTER_ROWS, ...CURRY_ROWS]);
    const lines = page.lines.map((line) =>
      line.text.includes('peanut') ? { ...line, text: '', confidence: 0 } : line
    );
    expect(listValues(parseTextPages([{ ...page, lines }]), 'hasUnreadText')).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  it('keeps a detached piece of a description with its dish', () => {
    const page = buildTextPage([...STARTER_ROWS, ...CURRY_ROWS]);
    const line = page.lines[6];
    const fragment = {
      ...line,
      text: 'MUSTARD',
      box: { ...line.box, left: line.box.right + 60, right: line.box.right + 180 },
    };
    expect(
      parseTextPages([{ ...page, lines: [...page.lines, fragment] }]).items[1].description
    ).toContain('MUSTARD');
  });

  it('ignores an unread icon', () => {
    const page = buildTextPage(STARTER_ROWS);
    const { box, ...nameLine } = page.lines[1];
    const icon = {
      ...nameLine,
      text: '',
      confidence: 0,
      box: { ...box, left: box.right + 30, right: box.right + 65 },
    };
    const menu = parseTextPages([{ ...page, lines: [...page.lines, icon] }]);
    expect(listValues(menu, 'hasUnreadText')).toEqual([false, false, false]);
    expect(menu.hardToReadPages).toEqual([]);
  });

  it('reports a page without readable text', () => {
    const menu = parseTextPages([
      buildTextPage(STARTER_ROWS),
      { width: 800, height: 600, lines: [] },
    ]);
    expect(menu.hardToReadPages).toEqual([2]);
  });

  it.each([
    [
      'a receipt',
      [
        '! Corner Cafe',
        'Cappuccino\t3.50',
        'Club sandwich\t9.00',
        'Apple pie\t4.50',
        'Total\t17.00',
        'Cash\t20.00',
      ],
    ],
    ['a bill', ['2 x Pils\t7,80', '1 x Schnitzel\t15,90', '1 x Salat\t6,50', 'Summe EUR\t30,20']],
    [
      'a receipt with displaced totals',
      ['Bacon\t4.99', 'Heavy cream\t3.39', 'Almond butter\t9.99', '\t18.37', 'TAX', 'BAL'],
    ],
    ['a slogan with a house number', ['! Never Duplicated 99', 'The best cafe on Walnut Street']],
    [
      'a recipe',
      [
        '! Pancakes',
        '# Ingredients',
        '2 eggs',
        '200 g flour',
        '1 tbsp sugar',
        '# Method',
        'Whisk and fry for 2 minutes.',
      ],
    ],
    [
      'a package label',
      [
        '! Tomato soup',
        'Ingredients: tomatoes, cream, salt',
        '# Nutrition',
        'Energy\t54 kcal',
        'Carbohydrate\t6.4 g',
      ],
    ],
    ['a shopping list', ['milk', 'eggs', 'onions', 'washing powder', 'apples']],
    [
      "a barber's price list",
      [
        '! Sharp Cuts',
        'Haircut\t18.00',
        'Beard trim\t9.00',
        'Hot towel shave\t15.00',
        'Kids cut\t10.00',
      ],
    ],
    ['a shop sign', ['! Pizza Roma', 'Open 11.30-22.00', 'Tel. 555 0100']],
  ])('rejects %s', (_, rows) => {
    expect(parseRows(rows)).toBeNull();
  });
});

describe('properties', () => {
  const page = buildTextPage([...STARTER_ROWS, ...CURRY_ROWS]);

  it('does not depend on the order of lines or the scale of the page', () => {
    const shuffledLines = fc.shuffledSubarray(page.lines, { minLength: page.lines.length });
    fc.assert(
      fc.property(shuffledLines, fc.constantFrom(0.5, 2, 4), (lines, scale) => {
        const scaleBox = (box) =>
          Object.fromEntries(Object.entries(box).map(([side, value]) => [side, scale * value]));
        const scaledLines = lines.map((line) => ({
          ...line,
          box: scaleBox(line.box),
          fontSize: scale * line.fontSize,
        }));
        expect(
          parseTextPages([
            { width: scale * page.width, height: scale * page.height, lines: scaledLines },
          ])
        ).toEqual(parseTextPages([page]));
      }),
      { seed: 1, numRuns: 20 }
    );
  });

  it('returns null or well-formed items for arbitrary lines', () => {
    const arbitraryText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...page.lines.map(({ text }) => text), 'Erd-', '(A,C)', '€')
    );
    const arbitraryLine = fc
      .tuple(arbitraryText, fc.nat(500), fc.nat(500), fc.nat(300), fc.nat(60), fc.boolean())
      .map(([text, left, top, width, fontSize, isVertical]) => ({
        ...page.lines[1],
        text,
        fontSize,
        isVertical,
        box: { left, top, right: left + width, bottom: top + fontSize },
      }));
    fc.assert(
      fc.property(fc.array(arbitraryLine, { maxLength: 40, size: 'max' }), (lines) => {
        for (const { name } of parseTextPages([{ ...page, lines }])?.items ?? [])
          expect(name).toMatch(/^[^\p{Cc}\p{Cs}]+$/u);
      }),
      { seed: 1, numRuns: 150 }
    );
  });
});

describe('numbers that look like prices', () => {
  const ROWS = ['Tomatensuppe\t5,50 €', 'Wiener Schnitzel\t18,90 €', 'Apfelstrudel\t6,20 €'];

  it.each(['Gulasch (1,7) 14,50 €', 'Gulasch (1,7)\t14,50 €', 'Gulasch 1,7\t14,50 €'])(
    'reads two allergen codes in %j',
    (row) => {
      const item = parseRows([...ROWS, row]).items[3];
      expect(item).toMatchObject({ name: 'Gulasch', price: '14,50 €' });
      expect(item.printedAllergens.map(({ allergen }) => allergen)).toEqual(['gluten', 'milk']);
    }
  );

  it('does not take litres with a misread unit for the price', () => {
    expect(parseRows([...ROWS, 'Apfelsaft 0,51\t3,80 €']).items[3].price).toBe('3,80 €');
  });
});
