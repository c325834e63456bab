import { parsePriceValue } from '@dishvane/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { splitLine } from '../splitLine';

const listParts = (line) =>
  splitLine(line).map(({ text, prices }) => [text, ...prices.map((price) => price.text)]);

describe('splitLine', () => {
  it.each([
    ['12,50 €', 12.5],
    ['€ 12.5', 12.5],
    ['12,-', 12],
    ['1.200 ₽', 1200],
    ['1 200 руб.', 1200],
    ['¥1,280', 1280],
    ['45.000đ', 45000],
    ['45k', 45],
    ['８５０円', 850],
    ['R$ 19,00', 19],
    ['13,000원', 13000],
    ['$.75', 0.75],
  ])('keeps %s as one printed price', (price, expectedValue) => {
    expect(listParts(`Soup ${price}`)).toEqual([['Soup', price]]);
    expect(parsePriceValue(price)).toBe(expectedValue);
  });

  it.each([
    ['Burger 9⁹⁵', [['Burger', '9.95']]],
    ['Tarte 6€50', [['Tarte', '6,50 €']]],
    ['Chicken 65 12.50', [['Chicken 65', '12.50']]],
    ['Rioja 2019 32', [['Rioja 2019', '32']]],
    ['Margherita $8 $11', [['Margherita', '$8', '$11']]],
    ['Fries small 3.50 / large 5.00', [['Fries', '3.50', '5.00']]],
    ['Pils 0,3 3,20', [['Pils 0,3', '3,20']]],
    ['Tagessuppe 1,7 4,50', [['Tagessuppe 1,7', '4,50']]],
    ['• A12. Wonton soup 6', [['Wonton soup', '6']]],
    ['Salad (add tuna $3) 9', [['Salad (add tuna $3)', '9']]],
    [
      'Tea $2.29 Juice $2.39',
      [
        ['Tea', '$2.29'],
        ['Juice', '$2.39'],
      ],
    ],
  ])('splits %s', (line, expectedParts) => {
    expect(listParts(line)).toEqual(expectedParts);
  });

  it.each([
    'Lunch 12.03.',
    'Open 11.30-14.00',
    'Mon-Fri 7am - 9:30pm',
    'Tel. 555 0100',
    '(212) 555-0123',
    'Tagessuppe 1,3,7',
    'Est. 1987',
    'Service 12.5%',
    'Salad 540 kcal',
  ])('finds no price in %s', (line) => {
    expect(splitLine(line).flatMap(({ prices }) => prices)).toEqual([]);
  });

  it('covers any line with consecutive parts', () => {
    const unit = fc.constantFrom(...'0123456789 .,-/()€$+円⁹', 'soup', ' g', 'each', 'small');
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit, maxLength: 40, size: 'max' }), fc.string({ unit: 'binary' })),
        (line) => {
          const parts = splitLine(line);
          expect(parts.map(({ start, end }) => line.slice(start, end)).join('')).toBe(line);
          for (const { value } of parts.flatMap(({ prices }) => prices))
            expect(value).toBeGreaterThanOrEqual(0);
        }
      ),
      { seed: 1, numRuns: 2000 }
    );
  });
});
