import { describe, expect, it } from 'vitest';

import { finalizeMenu } from '../finalizeMenu';
import { mergePageItems } from '../mergePageItems';

function finalizeItems(items, noteTexts = []) {
  const notes = noteTexts.map((text) => ({ text, section: null }));
  return finalizeMenu({ restaurantName: null, items, notes, hardToReadPages: [] });
}
const finalizeNames = (names, noteTexts = []) =>
  finalizeItems(
    names.map((name) => ({ name })),
    noteTexts
  );

describe('marks', () => {
  it("prefers the legend's meaning to the conventional one", () => {
    const { items } = finalizeNames(['Soup (1, 7)'], ['1 = peanuts, 2 = fish']);
    expect(items[0].printedAllergens).toEqual([
      { allergen: 'peanuts', level: 'stated', menuText: '(1, 7)' },
      { allergen: 'milk', level: 'possible', menuText: '(1, 7)' },
    ]);
  });

  it('does not report an allergen for a mark that excludes it', () => {
    const { items } = finalizeNames(
      ['Brownie (GF) (N)'],
      ['GF = gluten free, N = contains tree nuts']
    );
    expect(items[0]).toMatchObject({
      name: 'Brownie',
      dietMarks: ['gluten free'],
      printedAllergens: [{ allergen: 'tree_nuts' }],
    });
  });

  it('resolves an asterisk that a footnote explains', () => {
    const { items } = finalizeNames(['House salad*', 'Fries'], ['* contains peanuts']);
    expect(items).toMatchObject([
      { name: 'House salad', printedAllergens: [{ allergen: 'peanuts', level: 'stated' }] },
      { printedAllergens: [], sharedStatements: [] },
    ]);
  });

  it('takes a lone bracketed number for a count', () => {
    expect(finalizeNames(['Spring rolls (4)']).items[0]).toMatchObject({
      name: 'Spring rolls',
      quantityText: '4 pcs',
      printedAllergens: [],
    });
  });

  it('removes leading numbers only where they form a sequence', () => {
    const listNames = (names) => finalizeNames(names).items.map(({ name }) => name);
    expect(listNames(['10 Margherita', '11 Funghi', '12 Diavola'])).toEqual([
      'Margherita',
      'Funghi',
      'Diavola',
    ]);
    expect(listNames(['1 taco', '2 tacos', '3 tacos'])).toEqual(['1 taco', '2 tacos', '3 tacos']);
  });
});

describe('notes', () => {
  it('applies a statement to the dishes that it names, or else to all', () => {
    const statements = ['All curries come with naan.', 'Everything is fried in peanut oil.'];
    const { items, notices } = finalizeNames(['Lamb curry', 'Samosa'], [statements.join(' ')]);
    expect(items.map((item) => item.sharedStatements)).toEqual([statements, [statements[1]]]);
    expect(notices).toEqual([]);
  });

  it('shows a repeated warning once and applies it to no dish', () => {
    const warning = 'All dishes may contain traces of nuts';
    expect(finalizeNames(['Samosa'], [warning, warning])).toMatchObject({
      notices: [warning],
      items: [{ sharedStatements: [] }],
    });
  });
});

describe('language', () => {
  it.each([
    ['es', ['Pollo al ajillo', 'Sopa de pescado']],
    ['fr', ['Soupe à l’oignon', 'Poulet rôti et frites']],
    ['de', ['Schweinebraten mit Knödel', 'Gemischter Salat']],
    ['it', ['Spaghetti alle vongole', 'Pollo alla griglia']],
    ['pt', ['Frango grelhado com arroz', 'Sopa de feijão']],
    ['nl', ['Broodje kaas', 'Kip met friet']],
    ['tr', ['Mercimek çorbası', 'Izgara tavuk']],
    ['vi', ['Phở bò', 'Cơm chiên hải sản']],
    ['ru', ['Борщ', 'Coca-Cola']],
    ['el', ['Μουσακάς']],
    ['th', ['ผัดไทย']],
    ['zh', ['麻婆豆腐', '牛肉麵']],
    ['ja', ['枝豆', '醤油ラーメン']],
    ['ko', ['비빔밥']],
  ])('detects %s', (expectedLanguage, names) => {
    expect(finalizeNames(names).language).toBe(expectedLanguage);
  });

  it.each([
    ['zh', { name: '宫保鸡丁 Kung pao chicken', price: '38' }],
    ['en', { name: '宫保鸡丁 Kung pao chicken', price: '12.95' }],
    ['ko', { name: 'Cafe latte', alternateName: '카페라떼', price: '4,500' }],
    ['en', { name: 'Kimchi stew', alternateName: '김치찌개', price: '$14' }],
    ['ru', { name: 'Coca-Cola', section: 'Напитки', price: '150' }],
  ])('detects %s in the bilingual item %j', (expectedLanguage, item) => {
    expect(finalizeItems([item]).language).toBe(expectedLanguage);
  });

  it('takes Italian names with English descriptions for English', () => {
    const menu = finalizeItems([
      {
        name: 'Spaghetti alle vongole',
        description: 'clams, white wine and parsley',
        price: '18.50',
      },
      { name: 'Pollo alla griglia', description: 'grilled chicken with lemon', price: '18.00' },
    ]);
    expect(menu.language).toBe('en');
  });
});

describe('mergePageItems', () => {
  it.each([
    [{ section: 'Curries' }, { section: 'Noodles' }],
    [{ price: '9.00' }, { price: '14.00' }],
    [{ description: 'with peanut sauce' }, { description: 'lemon and herbs' }],
  ])('keeps namesakes with %j and %j apart', (first, second) => {
    expect(
      mergePageItems([[{ name: 'Chicken', ...first }], [{ name: 'Chicken', ...second }]])
    ).toHaveLength(2);
  });

  it('continues a section on the next page, unless it makes a diet claim', () => {
    const getNextSection = (section) =>
      mergePageItems([[{ name: 'Marinara', section }], [{ name: 'Funghi' }]])[1].section;
    expect(getNextSection('Pizza')).toBe('Pizza');
    expect(getNextSection('Vegan pizza')).toBeNull();
  });
});

describe('stray symbols in names', () => {
  it.each([
    ['Beef salad «', 'Beef salad'],
    ['Green curry € /$', 'Green curry'],
    ['Fried squid〆', 'Fried squid'],
    ['¾ 12. Chicken wings', 'Chicken wings'],
    ['Waffles.', 'Waffles'],
    ['Lentil soup [(VG]', 'Lentil soup'],
  ])('cleans %s', (name, expected) => {
    expect(finalizeNames([name]).items[0].name).toBe(expected);
  });

  it.each(['B.L.T.', '〆さば', '½ chicken', 'Salade «Maison»'])('keeps %s', (name) => {
    expect(finalizeNames([name]).items[0].name).toBe(name);
  });

  it('reads the allergen codes before a misread icon', () => {
    const [item] = finalizeNames(['Soup 1,2 @'], ['1 = peanuts, 2 = fish']).items;
    expect(item.printedAllergens.map(({ allergen }) => allergen)).toEqual(['peanuts', 'fish']);
  });
});

describe('two readings of one description', () => {
  it('keeps a sauce with an allergen that only the shorter reading spells correctly', () => {
    const items = mergePageItems(
      [
        'grilled chicken with rice and peanut sauce',
        'grilled chicken with rice and qxzrvvt sauce',
      ].map((description) => [{ name: 'Skewers', price: '8.50', description }])
    );
    expect(items).toHaveLength(1);
    expect(items[0].description).toContain('peanut sauce');
  });
});
