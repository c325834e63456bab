import { isPresent } from '@dishvane/core';
import { analyzeMenu } from '@dishvane/food-analysis';
import { describe, expect, it } from 'vitest';

import { readMenu } from '../../html/__tests__/readPage';
import { buildTextPage } from '../../layout/__tests__/pages';
import { parseTextPages } from '../../layout/parseTextPages';

function renderCard({ name, description, extra = '', attributes = '' }) {
  return `<div class="item" ${attributes}><h3>${name}</h3><p>${description}</p><span>$12.50</span>${extra}</div>`;
}

function renderTable(...rows) {
  return `<table>${rows.map((row) => `<tr><td>${row.replace(',', '<td>')}`).join('')}</table>`;
}

/** Reads a web page whose last dish is a lasagna, unless `options` give another name. */
function readWebPage({ heading = 'Mains', introduction = '', end = '', footer = '', ...card }) {
  const cards = [
    { name: 'Tomato soup', description: 'With thyme' },
    { name: 'Bean chilli', description: 'With rice' },
    { name: 'Lasagna', description: 'With basil', ...card },
  ];
  const section = `<h2>${heading}</h2><p>${introduction}</p>${cards.map(renderCard).join('')}${end}`;
  return analyzeMenu(readMenu(`<section>${section}</section><footer>${footer}</footer>`));
}

function listAllergens({ dishes }, isIncluded = isPresent) {
  return dishes
    .at(-1)
    .analysis.allergens.filter(isIncluded)
    .map(({ allergen }) => allergen);
}

describe('a lasagna keeps its milk and gluten', () => {
  it.each([
    { name: 'Lasagna GF*' },
    { name: 'Lasagna (GF/O)' },
    { name: 'Lasagna (VG) on request' },
    { description: 'Can be made GF' },
    { description: 'With basil, not GF' },
    { description: 'With basil. (GF) (VG) available' },
    { description: 'With basil. Add salad (VG) 3' },
    { description: 'With garlic bread (V) or salad (VG, GF)' },
    { heading: 'Mains (GF +2)' },
  ])('beside the limited mark of %j', (options) => {
    expect(listAllergens(readWebPage(options))).toEqual(expect.arrayContaining(['milk', 'gluten']));
  });

  it.each([
    ['V', 'Vegetarian (V) Vegan (VG) Gluten free (GF)'],
    ['V', 'VEGETARIAN V VEGAN VG GLUTEN FREE GF'],
    ['V', 'v - vegetarian vg - vegan gf - gluten free'],
    ['V', renderTable('Vegetarian,V', 'Vegan,VG', 'Gluten free,GF', 'Spicy,S')],
    ['V', renderTable('Free-from key', 'VG,Vegan', 'V,Vegetarian', 'GF,Gluten free', 'H,House')],
    ['V', 'V = Vegetarian/Vegan'],
    ['v', 'v = vegetarian V = vegan'],
    ['VG', 'Vegetarian (VG), Vegan (V)'],
    ['N', 'Contains nuts (N) Gluten free (GF)'],
    ['GF', 'Gluten free option (GF)'],
    ['GF', 'GF = gluten free with modification'],
    ['GF', 'GF = gluten free (+$2)'],
    ['GF', 'Items marked GF can be made gluten free'],
    ['★', '★ Vegan friendly'],
  ])('with the mark %s and the legend "%s"', (mark, footer) => {
    const menu = readWebPage({ name: `Lasagna (${mark})`, footer });
    expect(listAllergens(menu)).toEqual(expect.arrayContaining(['milk', 'gluten']));
  });

  it.each([
    { extra: '<label><input type="checkbox"> Gluten free</label>' },
    { extra: '<span>Gluten free</span><span>+$2</span>' },
    { extra: '<p>Available as</p><ul><li>Vegan</li><li>Gluten free</li></ul>' },
    { extra: '<dl><dt>Vegan</dt><dd>No</dd></dl>' },
    { extra: '<span>❌ Gluten free</span>' },
    { extra: '<img src="allergens/gluten-free.png" alt="Gluten free option">' },
    { end: '<p><img alt="Vegan"> Vegan <img alt="Gluten free"> Gluten free</p>' },
  ])('beside the badge of %j', (options) => {
    expect(listAllergens(readWebPage(options))).toEqual(expect.arrayContaining(['milk', 'gluten']));
  });

  it.each([
    'Gluten free\t+2.00',
    'Vegan\t13.50',
    '= Gluten free',
    'GF without pasta',
    'Vegan\tGluten free',
  ])('above the line "%s" of a photo', (row) => {
    const rows = ['Tomato soup', 'Olives', 'Bean chilli', 'Lasagna'].flatMap((name) => [
      `* ${name}\t12.50`,
      '> With basil',
    ]);
    const menu = analyzeMenu(parseTextPages([buildTextPage(['# Mains', ...rows, `> ${row}`])]));
    expect(listAllergens(menu)).toEqual(expect.arrayContaining(['milk', 'gluten']));
  });

  it.each([
    { introduction: 'Our vegan cheese contains cashews' },
    { introduction: 'Gluten free pasta contains egg' },
    { footer: 'Dishes marked GF are made without gluten' },
  ])('with the statement of %j', (options) => {
    expect(listAllergens(readWebPage(options))).toEqual(expect.arrayContaining(['milk', 'gluten']));
  });
});

describe('a lasagna loses its gluten', () => {
  it.each([
    { name: 'Lasagna GF' },
    { description: 'With extra virgin olive oil (GF)' },
    { name: 'Lasagna (GF)', footer: 'Vegetarian (V) Gluten free (GF)' },
    { name: 'Lasagna (GF)', footer: '(V) Vegetarian (GF) Gluten free (GFO) Gluten free option' },
    { extra: '<span class="tag">Gluten free</span>' },
    { extra: '<p><img alt="Vegan"> Vegan <img alt="Gluten free"> Gluten free</p>' },
  ])('with the claim of %j', (options) => {
    expect(listAllergens(readWebPage(options))).not.toContain('gluten');
  });
});

describe('peanuts', () => {
  it.each([
    { name: 'Lasagna 🥜' },
    { name: 'Lasagna N' },
    { name: 'Lasagna (CN)', footer: 'CN - contains nuts' },
    { name: 'Lasagna ◆', footer: '◆ contains peanuts' },
    { name: 'Lasagna*', footer: '*Allergy warning: contains peanuts' },
    { extra: '<img src="icons/peanuts.svg">' },
    { extra: '<i class="icon-peanut"></i>' },
    { attributes: 'data-allergens="peanuts,soy"' },
    { footer: 'We only use 100% peanut oil.' },
    { footer: 'Peanut oil is used in all of our dishes.' },
    { footer: 'Allergy notice: we cook everything in peanut oil.' },
    { footer: 'Mains are topped with peanuts.' },
  ])('are flagged by %j', (options) => {
    expect(listAllergens(readWebPage(options), () => true)).toContain('peanuts');
  });

  it.each(['Some of our dishes contain peanuts', 'Allergy advice: many dishes contain peanuts'])(
    'are a notice in "%s"',
    (footer) => {
      const menu = readWebPage({ footer });
      expect(menu.notices).toEqual([footer]);
      expect(listAllergens(menu)).not.toContain('peanuts');
    }
  );
});

describe('the data of a web page', () => {
  function readDataPage(properties) {
    const items = ['Tomato soup', 'Bean chilli', 'Green salad', 'Lasagna'].map((name) => ({
      name,
      price: 9.5,
      ...(name === 'Lasagna' && properties),
    }));
    return analyzeMenu(
      readMenu(`<script type="application/json">${JSON.stringify({ items })}</script>`)
    );
  }

  it.each([
    { allergens: { peanuts: true, fish: false } },
    {
      allergens: [
        { id: 3, label: 'Peanuts' },
        { label: 'Fish', present: false },
      ],
    },
    { allergens: { contains: ['peanuts'] } },
    { nutrition: { allergens: ['PEANUTS'] } },
    { containsPeanuts: true, hasFish: false },
    { tags: ['contains-peanuts', 'popular'] },
  ])('gives peanuts and no fish for %j', (properties) => {
    const allergenIds = listAllergens(readDataPage(properties));
    expect(allergenIds).toContain('peanuts');
    expect(allergenIds).not.toContain('fish');
  });

  it.each([
    [{ dietary: ['vegan'] }, false],
    [{ dietary: { vegan: false } }, true],
    [{ dietary: [{ name: 'Vegan', value: false }] }, true],
    [{ suitableForDiet: 'https://schema.org/VeganDiet' }, false],
    [{ note: 'not GF/vegan' }, true],
    [{ dietaryOptions: ['vegan'] }, true],
  ])('with %j has milk: %s', (properties, expected) => {
    expect(listAllergens(readDataPage(properties)).includes('milk')).toBe(expected);
  });
});
