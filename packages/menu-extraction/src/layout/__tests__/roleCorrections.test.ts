import { describe, expect, it } from 'vitest';

import { buildItemBlocks } from '../itemBlocks';
import { createPageDraft } from '../pageDraft';
import { ROLES } from '../roles';
import { createSegments } from '../segments';
import { buildTextPage } from './pages';

/**
 * Runs the stages after the classifiers on scripted predictions. A line is a description if it starts
 * in lower case and a name otherwise, unless `roles` lists it. Every line links to the one above.
 */
function draftRows(rows, { roles = {}, probability = 1, confidence = 0.98 } = {}) {
  const page = buildTextPage(rows, { tabStopsEm: [14, 34] });
  const segments = createSegments({
    ...page,
    lines: page.lines.map((line) => ({ ...line, confidence })),
  });
  const probabilities = segments.map(({ text, profile }) => {
    const predictedRole = roles[text] ?? (profile.startsLowerCase ? 'description' : 'name');
    return ROLES.map((role) => (role === predictedRole && text !== '' ? probability : 0));
  });
  const findLink = ({ above }) => above && { parent: above, probability: 0.9 };
  return createPageDraft({
    ...buildItemBlocks(segments, probabilities, findLink),
    segments,
    probabilities,
    findLink,
    prices: new Map(),
    boundaries: new Map(),
  });
}

describe('descriptions beside names', () => {
  it('starts a new description on the row of each name', () => {
    const { items } = draftRows([
      'Chicken satay\tgrilled skewers with\t8.50',
      '\tpeanut sauce',
      'Tom yum\tsour soup with prawns\t8.90',
    ]);
    expect(items).toMatchObject([
      { description: 'grilled skewers with peanut sauce', hasUnreadText: false },
      { description: 'sour soup with prawns', hasUnreadText: false },
    ]);
  });

  it('keeps the start of a description that begins above a vertically centred name', () => {
    const { items } = draftRows([
      'Tom yum\tsour soup with prawns\t8.90',
      '\troasted cashews,',
      'Massaman curry\tbeef, potato and\t15.90',
      '\tonion',
    ]);
    expect(items[1].description).toContain('cashews');
    expect(items[1].description).not.toContain('prawns');
  });

  it('marks an item when an unassigned description with an allergen follows its price', () => {
    const { items } = draftRows([
      'Chicken skewers 8.50\tgrilled over charcoal',
      '\tpeanut sauce',
      'Rice 3.00',
    ]);
    expect(items.map((item) => item.hasUnreadText)).toEqual([true, false]);
  });

  it("leaves the descriptions of a second column with that column's items", () => {
    const { items } = draftRows([
      'Green salad\tChicken skewers',
      'Steamed rice\twith peanut sauce',
    ]);
    expect(items.filter((item) => item.description || item.hasUnreadText)).toMatchObject([
      { name: 'Chicken skewers' },
    ]);
  });
});

describe('translations below names', () => {
  const ROWS = [
    'Sopa de ajo\t\t6,50',
    'Garlic soup',
    'Pollo asado\t\t12,50',
    'Roast chicken',
    'Arroz con leche\t\t5,50',
    'Rice pudding',
    'Cordero al horno\t\t18,50',
  ];
  const roles = {
    'Garlic soup': 'alternate',
    'Roast chicken': 'alternate',
    'Rice pudding': 'alternate',
  };

  it.each(['name', 'alternate'])(
    'merges a translation predicted as a name below a predicted %s',
    (role) => {
      const { items } = draftRows([...ROWS, 'Baked lamb', 'con almendras'], {
        roles: { ...roles, 'Cordero al horno': role },
      });
      expect(items.slice(3)).toMatchObject([
        { name: 'Cordero al horno', alternateName: 'Baked lamb', description: 'con almendras' },
      ]);
    }
  );

  it.each(['Baked lamb\t\t9,50', 'Huevos con patatas'])('keeps %j as an item', (row) => {
    expect(draftRows([...ROWS, row], { roles }).items).toHaveLength(5);
  });
});

describe('names', () => {
  it('continues a name that ends with a connector', () => {
    const { items } = draftRows(['Grilled Salmon with', 'Almond Butter\t\t18.50']);
    expect(items).toMatchObject([{ name: 'Grilled Salmon with Almond Butter' }]);
  });

  it('does not take a final allergen code for a connector', () => {
    expect(draftRows(['Apple pie A', 'Tiramisu\t\t6.50']).items).toHaveLength(2);
  });

  it('turns an unpriced heading word above a priced item into its section', () => {
    const { items } = draftRows(['Desserts', 'Tiramisu\t\t6.50']);
    expect(items).toMatchObject([{ name: 'Tiramisu', section: 'Desserts' }]);
  });
});

describe('restaurant name', () => {
  it.each([
    [{}, 'Baan Thai'],
    [{ probability: 0.6 }, null],
    [{ confidence: 0.9 }, null],
  ])('with %j is %j', (options, expected) => {
    const { title } = draftRows(['! Baan Thai', 'Tom yum\t\t8.90'], {
      roles: { 'Baan Thai': 'title' },
      ...options,
    });
    expect(title).toBe(expected);
  });
});

describe('misread prices', () => {
  it.each([
    ['9.999', '9.99'],
    ['7.,50', '7.50'],
    ['23.⁵', '23.5'],
    ['1⁴', '14'],
    ['9⁹⁵', '9.95'],
    ['1,200', '1,200'],
  ])('reads %s as %s among prices with cents', (printed, expected) => {
    const page = buildTextPage(['Soup\t5.99', 'Salad\t8.99', 'Pasta\t12.99', `Wine\t${printed}`]);
    expect(
      createSegments(page)
        .flatMap(({ prices }) => prices)
        .at(-1).text
    ).toBe(expected);
  });
});
