import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractAnnotations } from '../annotations';
import { joinLines } from '../joinLines';
import { isLegendText, parseLegend } from '../legend';

describe('joinLines', () => {
  it.each([
    [['mit Erd-', 'nusssoße'], 'mit Erdnusssoße'],
    [['with pea-', 'nut sauce'], 'with peanut sauce'],
    [['grilled egg-', 'plant'], 'grilled eggplant'],
    [['stir-', 'fried'], 'stir-fried'],
    [['sesame-', 'crusted tuna'], 'sesame-crusted tuna'],
    [['honey-', 'mustard dressing'], 'honey-mustard dressing'],
    [['gluten-', 'free bun'], 'gluten-free bun'],
    [['Tomaten-', 'Sahne-Soße'], 'Tomaten-Sahne-Soße'],
    [['Zwiebel-', 'oder Pfeffersoße'], 'Zwiebel- oder Pfeffersoße'],
    [['ピーナ', 'ッツ'], 'ピーナッツ'],
  ])('joins %j', (lines, expectedText) => {
    expect(joinLines(lines)).toBe(expectedText);
  });
});

describe('extractAnnotations', () => {
  it.each([
    ['Spätzle (A, C, G)', 'Spätzle', ['A', 'C', 'G']],
    ['Spätzle a,c,g', 'Spätzle', ['a', 'c', 'g']],
    ['Suppe¹,³', 'Suppe', ['1', '3']],
    ['Daal [V] [GF]', 'Daal', ['V', 'GF']],
    ['Oysters DF, GF', 'Oysters', ['DF', 'GF']],
    ['Classic B.L.T.', 'Classic B.L.T.', []],
    ['Combo A', 'Combo A', []],
    ['Gyoza (pork)', 'Gyoza (pork)', []],
    ['Ramen (Ei)', 'Ramen (Ei)', []],
  ])('reads %s', (printedText, expectedText, expectedCodes) => {
    const { text, marks } = extractAnnotations(printedText);
    expect([text, marks.flatMap(({ codes }) => codes)]).toEqual([expectedText, expectedCodes]);
  });

  it('never removes a food word', () => {
    const arbitraryText = fc.string({
      unit: fc.constantFrom(...'AGV137 ,.()[]/*', 'GF', ' g', 'oz'),
      maxLength: 12,
    });
    fc.assert(
      fc.property(arbitraryText, arbitraryText, (before, after) => {
        expect(extractAnnotations(`${before} peanut ${after}`, () => true).text).toContain(
          'peanut'
        );
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('parseLegend', () => {
  it.each([
    'A = Gluten, C = Eier, H = Schalenfrüchte',
    'Allergene: A Gluten · C Ei · H Schalenfrüchte',
    '(a) cereals containing gluten (c) eggs (h) tree nuts',
    'A: Gluten | C: Eier | H: Schalenfrüchte',
    'A-Gluten,C-Eier,H-Schalenfrüchte',
  ])('reads %s', (text) => {
    const allergensByCode = Object.fromEntries(
      [...parseLegend([text])].map(([code, { allergens }]) => [code, allergens])
    );
    expect(allergensByCode).toEqual({ A: ['gluten'], C: ['eggs'], H: ['tree_nuts'] });
    expect(isLegendText(text)).toBe(true);
  });

  it('ends a diet mark, but no list of allergens, where upper case starts', () => {
    const legend = parseLegend([
      'G = contains MILK AND LACTOSE',
      'GF = Gluten free PLEASE ORDER NAAN SEPARATELY',
    ]);
    expect(legend.get('G').allergens).toEqual(['milk']);
    expect(legend.get('GF').meaning).toBe('Gluten free');
  });

  it('does not take counts for codes', () => {
    expect(parseLegend(['2 eggs, 3 pancakes and 1 sausage']).size).toBe(0);
  });
});
