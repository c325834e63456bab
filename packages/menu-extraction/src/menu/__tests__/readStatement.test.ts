import { isPresent } from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { describe, expect, it } from 'vitest';

import { readMenu } from '../../html/__tests__/readPage';
import { buildTextPage } from '../../layout/__tests__/pages';
import { parseTextPages } from '../../layout/parseTextPages';

const STARTERS = ['Tomato soup', 'Olives', 'Green salad'];
const MAINS = ['Chicken', 'Mushroom', 'Lamb'];

function readPhoto(heading, note) {
  const listRows = (names) => names.map((name, index) => `* ${name}\t${8 + index}.50`);
  const rows = ['# Starters', ...listRows(STARTERS), '', `# ${heading}`, `> ${note}`];
  return parseTextPages([buildTextPage([...rows, ...listRows(MAINS)])]);
}

function readWebPage(heading, note) {
  const renderList = (names) =>
    `<ul>${names.map((name) => `<li><h3>${name}</h3><span>$8.50</span></li>`).join('')}</ul>`;
  return readMenu(
    `<section><h2>Starters</h2>${renderList(STARTERS)}</section>
     <section><h2>${heading}</h2><p>${note}</p>${renderList(MAINS)}</section>`
  );
}

describe.each([
  ['a photo', readPhoto],
  ['a web page', readWebPage],
])('a note below a heading of %s', (_source, readSource) => {
  /** Returns the names of the dishes that have the allergen or ingredient `id`. */
  const findDishNames = (heading, note, id) =>
    analyzeMenu(readSource(heading, note))
      .dishes.filter(({ analysis }) =>
        [...analysis.allergens, ...analysis.ingredients].some(
          (finding) => (finding.allergen ?? finding.id) === id && isPresent(finding)
        )
      )
      .map(({ name }) => name);

  it.each([
    ['Finished with crushed peanuts', 'peanuts'],
    ['Tossed in sesame oil', 'sesame'],
    ['Wrapped in smoked bacon', 'bacon'],
    ['Mon-Fri, includes prawn crackers', 'crustaceans'],
    ['Served with egg fried rice, extra sauce 1.00', 'eggs'],
    ['Allergens: peanuts, soy', 'peanuts'],
    ['Eine milde Soße aus Cashewkernen und Sahne', 'tree_nuts'],
    ['Salteados con anacardos', 'tree_nuts'],
  ])('"%s" gives its dishes %s', (note, id) => {
    expect(findDishNames('House Specials', note, id)).toEqual(MAINS);
  });

  it.each([
    ['Our kitchen handles peanuts', 'peanuts'],
    ['Add prawns to any dish for 3.00', 'crustaceans'],
    ['Breakfast served until 11am', 'eggs'],
  ])('"%s" gives no dish %s', (note, id) => {
    expect(findDishNames('House Specials', note, id)).toEqual([]);
  });

  it.each([
    'All are vegan',
    'Try it with vegan cashew cheese',
    'Not suitable for people with a milk allergy',
  ])('"%s" leaves milk in the pizzas', (note) => {
    expect(findDishNames('Pizza', note, 'milk')).toEqual(expect.arrayContaining(MAINS));
  });

  it('"All are vegan" makes the nuts of a vegan cheese possible', () => {
    const { analysis } = analyzeMenu(readSource('Pizza', 'All are vegan')).dishes.find(
      ({ name }) => name === 'Mushroom'
    );
    expect(analysis.allergens.map(({ allergen }) => allergen)).toContain('tree_nuts');
  });
});
