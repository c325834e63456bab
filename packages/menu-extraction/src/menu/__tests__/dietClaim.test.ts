import { analyzeMenu } from '@dishvane/food-analysis';
import { describe, expect, it } from 'vitest';

import { readMenu } from '../../html/__tests__/readPage';
import { buildTextPage } from '../../layout/__tests__/pages';
import { parseTextPages } from '../../layout/parseTextPages';
import { readDietClaim } from '../../text/dietClaim';

const SECTIONS = {
  Mains: ['Mac and cheese\t12.50', 'Lasagna\t14.00', 'Mushroom risotto\t13.50'],
  Desserts: ['Tiramisu\t7.00', 'Apple crumble\t6.50'],
};

function buildPage(headerRows, sections = SECTIONS) {
  const rows = Object.entries(sections).flatMap(([heading, items]) => [`# ${heading}`, ...items]);
  return buildTextPage([...headerRows, ...rows]);
}

function renderPage(header, sections = SECTIONS) {
  const renderItem = (row) => `<li><h3>${row.replace('\t', '</h3><span>$')}</span></li>`;
  const lists = Object.entries(sections).map(
    ([heading, items]) => `<h2>${heading}</h2><ul>${items.map(renderItem).join('')}</ul>`
  );
  return header + lists.join('');
}

function listSections({ items }) {
  return [...new Set(items.map(({ section }) => section))];
}

describe('readDietClaim', () => {
  it.each([
    ['PLANT-BASED MENU', 'vegan'],
    ['All of our dishes are 100% vegan!', 'vegan'],
    ['Unsere vegane Speisekarte', 'vegan'],
    ['Menú vegetariano', 'vegetarian'],
    ['Pure Veg Restaurant', 'vegetarian'],
    ['Thực đơn chay', 'vegetarian'],
    ['ヴィーガンメニュー', 'vegan'],
    ['Menu senza glutine', 'gluten-free'],
  ])('reads %s as %s', (text, claim) => {
    expect(readDietClaim(text)).toBe(claim);
  });

  it.each([
    'Vegan',
    'Vegan menu*',
    'Vegan menu available',
    'Ask for our vegan menu',
    'Our menu is 90% vegan',
    'Not all dishes are vegan',
    'Almost everything is vegan',
    'Is the menu vegan?',
    'Non-vegetarian menu',
    'Vegan & vegetarian menu',
    'Vegan friendly restaurant',
    'Our kitchen is not gluten free',
  ])('finds no claim in %s', (text) => {
    expect(readDietClaim(text)).toBeUndefined();
  });
});

describe("a photo's title", () => {
  it.each(['! Vegan Menu', '> All our dishes are vegan'])('covers every section: %s', (row) => {
    const menu = parseTextPages([buildPage(['! The Green Door', row])]);
    expect(listSections(menu)).toEqual(['Mains (vegan)', 'Desserts (vegan)']);
  });

  it('replaces milk with the allergens of its substitutes', () => {
    const [dish] = analyzeMenu(parseTextPages([buildPage(['! Vegan Menu'])])).dishes;
    const allergenIds = dish.analysis.allergens.map(({ allergen }) => allergen);
    expect(allergenIds).toContain('tree_nuts');
    expect(allergenIds).not.toContain('milk');
  });

  it.each([
    ['an offer', ['! Vegan Menu', '> available on request'], SECTIONS],
    ['a second menu', ['! Vegan Menu'], { Mains: SECTIONS.Mains, 'Kids Menu': SECTIONS.Desserts }],
    ['a heading of its size', [], { 'Vegan Menu': SECTIONS.Mains, Desserts: SECTIONS.Desserts }],
    ['a cropped section', ['> All dishes are vegan', 'Falafel\t8.00', 'Hummus\t6.00'], SECTIONS],
  ])('does not cover the page beside %s', (_case, headerRows, sections) => {
    const { items } = parseTextPages([buildPage(headerRows, sections)]);
    expect(items.at(-1).section).toBe(Object.keys(sections).at(-1));
  });

  it('does not count beside an unread line', () => {
    const page = buildPage(['! Vegan Menu', '> coming soon']);
    page.lines[1].text = '';
    expect(listSections(parseTextPages([page]))).toEqual(['Mains', 'Desserts']);
  });

  it('covers only its own page of a spread', () => {
    const page = buildTextPage(
      [
        '! Vegan Menu',
        '# Mains\t\tDesserts',
        ...SECTIONS.Desserts.map((dessert, index) => `${SECTIONS.Mains[index]}\t${dessert}`),
      ],
      { tabStopsEm: [14, 24, 38] }
    );
    expect(listSections(parseTextPages([page]))).toEqual(['Mains (vegan)', 'Desserts']);
  });

  it('keeps the same dish of another page apart', () => {
    const { items } = parseTextPages([buildPage(['! Vegan Menu']), buildPage(['! Dinner Menu'])]);
    const lasagnas = items.filter(({ name }) => name === 'Lasagna');
    expect(listSections({ items: lasagnas })).toEqual(['Mains (vegan)', 'Mains']);
  });
});

describe("a heading's claim", () => {
  it.each([
    ['a gap', ['', '', 'Roast potatoes\t9.00']],
    ['its column', ['Olives\t4.00\tRoast potatoes\t9.00']],
  ])('ends with %s, where a heading may have been missed', (_case, rows) => {
    const page = buildTextPage(['# Vegan', ...SECTIONS.Mains, ...rows], {
      tabStopsEm: [14, 24, 38],
    });
    const { items } = parseTextPages([page]);
    expect(items.filter(({ section }) => section !== 'Vegan')).toMatchObject([
      { name: 'Roast potatoes' },
    ]);
  });
});

describe("a web page's title", () => {
  it('covers every section', () => {
    expect(listSections(readMenu(renderPage('<h1>Gluten Free Menu</h1>')))).toEqual([
      'Mains (gluten-free)',
      'Desserts (gluten-free)',
    ]);
  });

  it.each([
    '<h1>Vegan Menu</h1><p>Ask your server for it.</p>',
    '<h1>Vegan Menu</h1><h1>Dinner</h1>',
    '<h1>Dinner</h1><h2>Vegan Menu</h2>',
    '<a href="/vegan"><h1>Vegan Menu</h1></a>',
  ])('covers nothing in %s', (header) => {
    expect(listSections(readMenu(renderPage(header)))).toEqual(['Mains', 'Desserts']);
  });
});
