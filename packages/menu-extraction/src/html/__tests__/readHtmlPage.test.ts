import { ScanError } from '@dishvane/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readHtmlPage } from '../readHtmlPage';
import {
  LIST_TEMPLATES,
  MENUS,
  PAGE_TEMPLATES,
  renderMenuPage,
  SECTION_TEMPLATES,
} from './pageTemplates';
import { readItems, readMenu } from './readPage';

const SEED = 7;
const pickKey = (table) => fc.constantFrom(...Object.keys(table));
const removeFinalPeriod = (item) => ({ ...item, description: item.description.replace(/\.$/, '') });

function expectPageItems(options) {
  const { html, expectedItems } = renderMenuPage(options);
  expect(readHtmlPage(Buffer.from(html)).menu?.items.map(removeFinalPeriod)).toMatchObject(
    expectedItems.map(removeFinalPeriod)
  );
}

describe.each(Object.keys(LIST_TEMPLATES))('a menu as %s', (listTemplate) => {
  it('gives each dish its own price, description and section', () => {
    const options = fc.record({
      menu: pickKey(MENUS),
      sectionTemplate: pickKey(SECTION_TEMPLATES),
      pageTemplate: pickKey(PAGE_TEMPLATES),
      priceFormat: fc.constantFrom('dollars', 'euros', 'integers', 'yen'),
    });
    fc.assert(
      fc.property(options, (option) => expectPageItems({ ...option, listTemplate })),
      { seed: SEED + listTemplate.length, numRuns: 12 }
    );
  });

  // Without prices or structure, a short description cannot be told from a name.
  if (listTemplate === 'plain paragraphs') return;
  it('is read without prices', () => expectPageItems({ listTemplate, priceFormat: 'none' }));
});

describe('encodings', () => {
  const FRENCH_PAGE =
    '<p>Crème brûlée 7,50 EUR<p>Pâté de campagne 9,00 EUR<p>Salade niçoise 12,00 EUR';
  const readNames = (file, charset) =>
    readHtmlPage(file, charset).menu.items.map(({ name }) => name);

  it.each([
    ['undeclared UTF-8', Buffer.from(FRENCH_PAGE)],
    ['decomposed accents', Buffer.from(FRENCH_PAGE.normalize('NFD'))],
    ['UTF-16', Buffer.from(`\ufeff${FRENCH_PAGE}`, 'utf16le')],
    [
      'windows-1252 in a meta tag',
      Buffer.from(
        `<meta charset="windows-1252">${FRENCH_PAGE.replaceAll('EUR', '\x80')}`,
        'latin1'
      ),
    ],
    ['windows-1252 in the header', Buffer.from(FRENCH_PAGE, 'latin1'), 'ISO-8859-1'],
    [
      'entities',
      Buffer.from(FRENCH_PAGE.replace('Crème brûlée', 'Cr&egrave;me br&#251;&shy;l&eacute;e')),
    ],
  ])('reads %s', (_, file, charset) => {
    expect(readNames(file, charset)).toEqual([
      'Crème brûlée',
      'Pâté de campagne',
      'Salade niçoise',
    ]);
  });

  it('reads Shift_JIS', () => {
    const rows = [
      '\x82\xa4\x82\xc7\x82\xf1',
      '\x82\xbb\x82\xce',
      '\x83\x89\x81\x5b\x83\x81\x83\x93',
    ].map((name) => `<p>${name} 800\x89\x7e`);
    const file = Buffer.from(
      `<meta http-equiv="Content-Type" content="text/html; charset=Shift_JIS">${rows.join('')}`,
      'latin1'
    );
    expect(readNames(file)).toEqual(['うどん', 'そば', 'ラーメン']);
  });
});

describe('limits', () => {
  const MENU = '<p>Pad Thai $13<p>Green Curry $14<p>Tom Yum $9';

  it('reads a menu that is nested 500 levels deep', () => {
    expect(readItems('<div>'.repeat(500) + MENU)).toHaveLength(3);
  });

  it.each([
    ['512 levels of nesting', '<div>'.repeat(100_000)],
    ['200,000 elements', '<br>'.repeat(200_001)],
    ['50,000 pieces of text', '<p>a'.repeat(50_001)],
    [
      '5,000 items',
      `<script type="application/json">${JSON.stringify(Array.from({ length: 5001 }, (_, index) => ({ name: `Pizza ${index}`, price: 9 })))}</script>`,
    ],
  ])('refuses a page with more than %s', (limit, filler) => {
    expect(() => readMenu(MENU + filler)).toThrow(`This page has more than ${limit}`);
  });

  it('reads the markup beside data that is nested without limit', () => {
    const data = `${'{"price":['.repeat(20_000)}${']}'.repeat(20_000)}`;
    expect(
      readItems(
        `${MENU}<script type="application/json">${data}</script><script>x = ${data}</script>`
      )
    ).toHaveLength(3);
  });

  it('returns a menu, no menu or a ScanError for a damaged page', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.constantFrom(
        '<',
        '</div>',
        '<table>',
        '<sup>',
        '<b>',
        '<svg>',
        '<constructor>',
        '<pre>',
        '<br>',
        '$',
        '&#0;',
        '<a href="//[">',
        '<base href="%">',
        '<script>[{name:1,price:[[]]}]</script>'
      )
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(40), fragment), {
      minLength: 5,
      maxLength: 30,
    });
    const property = fc.property(pickKey(LIST_TEMPLATES), edits, (listTemplate, editList) => {
      const html = editList.reduce(
        (text, [offset, length, insertion]) =>
          text.slice(0, offset % text.length) +
          insertion +
          text.slice((offset % text.length) + length),
        renderMenuPage({ listTemplate }).html
      );
      try {
        const page = readHtmlPage(Buffer.from(html));
        page.findLinks('https://restaurant.test/');
        for (const { name } of page.menu?.items ?? []) expect(name).toMatch(/^\P{Cc}{1,200}$/u);
      } catch (error) {
        if (!(error instanceof ScanError)) throw error;
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 100 });
  });
});
