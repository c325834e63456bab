import { describe, expect, it } from 'vitest';

import { buildItemBlocks } from '../itemBlocks';
import { createPageDraft } from '../pageDraft';
import { ROLES } from '../roles';
import { createSegments } from '../segments';
import { buildTextPage } from './pages';

/**
 * Runs the stages after the classifiers on scripted predictions. A line is a description if it starts
 * in lower case and a name otherwise, unless `roles` lists it. Every line links to its `linkSide`.
 */
function draftRows(
  rows,
  { roles = {}, probability = 1, confidence = 0.98, linkSide = 'above' } = {}
) {
  const page = buildTextPage(rows, { tabStopsEm: [14, 34] });
  const segments = createSegments({
    ...page,
    lines: page.lines.map((line) => ({ ...line, confidence })),
  });
  const probabilities = segments.map(({ text, profile }) => {
    const predictedRole = roles[text] ?? (profile.startsLowerCase ? 'description' : 'name');
    return ROLES.map((role) => (role === predictedRole && text !== '' ? probability : 0));
  });
  const findLink = ({ [linkSide]: parent }) => parent && { parent, probability: 0.9 };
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

  it('keeps a description below its name when the classifier links it to another column', () => {
    const { items } = draftRows(
      ['Green salad\tChicken skewers', 'Steamed rice\twith peanut sauce'],
      { linkSide: 'left' }
    );
    expect(items.find(({ name }) => name === 'Chicken skewers').description).toBe(
      'with peanut sauce'
    );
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

  it('keeps a priced dish that is set like the one above as an item', () => {
    const roles = { 'Fish and chips': 'description' };
    expect(draftRows(['Tomato soup 5.50', 'Fish and chips 12.00'], { roles }).items).toHaveLength(
      2
    );
  });

  it('starts an item at a continuation that follows no line', () => {
    const roles = { 'Pork sandwich': 'continuation' };
    expect(draftRows(['Tomato soup', '', '', 'Pork sandwich'], { roles }).items).toHaveLength(2);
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

  it.each([
    [['! Asian Fusion Food'], null],
    [['Welcome to Baan Thai!'], 'Baan Thai'],
    [['Baan Thai', 'www.baanthai.com'], 'Baan Thai'],
    [['Facebook', 'www.facebook.com'], null],
  ])('from %j is %j', (rows, expected) => {
    const roles = Object.fromEntries(
      rows.map((row) => (row.startsWith('! ') ? [row.slice(2), 'title'] : [row, 'other']))
    );
    expect(draftRows([...rows, 'Tom yum\t\t8.90'], { roles }).title).toBe(expected);
  });
});

describe('group prices', () => {
  it('gives a section the first price of the fillings below its heading', () => {
    const roles = { Curries: 'heading', Tofu: 'other', Beef: 'other' };
    const { items } = draftRows(
      ['# Curries', 'Tofu 11.95, Beef 13.95', 'Green curry', 'Red curry'],
      { roles }
    );
    expect(items.map(({ price }) => price)).toEqual(['11.95', '11.95']);
  });

  it.each([
    [['Small\t9.00', 'Large\t12.00'], '9.00'],
    [['45.00 per person'], null],
  ])('prices the unpriced items above %j at %j', (rows, expected) => {
    const roles = { Small: 'heading', Large: 'heading' };
    const { items } = draftRows(['Green curry', 'Red curry', '', '', ...rows], { roles });
    expect(items.map(({ price }) => price)).toEqual([expected, expected]);
  });
});
