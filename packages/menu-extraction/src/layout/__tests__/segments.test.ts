import { describe, expect, it } from 'vitest';

import { createSegments } from '../segments';
import { buildTextPage } from './pages';

describe('misread prices', () => {
  it.each([
    ['9.999', '9.99'],
    ['7.,50', '7.50'],
    ['23.⁵', '23.5'],
    ['1⁴', '14'],
    ['9⁹⁵', '9.95'],
    ['1,200', '1,200'],
    ['12.9', '12.99'],
    ['12 95', '12.95'],
    ['8. 75', '8.75'],
    ['4 ,50', '4,50'],
    ['£3-50', '£3.50'],
    ['12.OO', '12.00'],
    ['7.9⁹', '7.99'],
  ])('reads %s as %s among prices with cents', (printed, expected) => {
    const page = buildTextPage(['Soup\t5.99', 'Salad\t8.99', 'Pasta\t12.99', `Wine\t${printed}`]);
    expect(
      createSegments(page)
        .flatMap(({ prices }) => prices)
        .at(-1).text
    ).toBe(expected);
  });

  it.each([
    ['12 16 21 1.4', '12 16 21 14'],
    ['12 16 21 1.5', '12 16 21 1.5'],
    ['£895 £1295 £750 £999', '£8.95 £12.95 £7.50 £9.99'],
    ['299 399 450 199', '299 399 450 199'],
  ])('reads the prices %s of one page as %s', (printed, expected) => {
    const page = buildTextPage(printed.split(' ').map((price) => `Soup\t${price}`));
    const texts = createSegments(page).flatMap(({ prices }) => prices.map(({ text }) => text));
    expect(texts.join(' ')).toBe(expected);
  });
});

describe('numbers before the price', () => {
  it.each([
    [['Борщ\t300/30\t250', 'Солянка\t300\t290', 'Оливье\t150\t220'], '250 290 220'],
    [['Burger\t650\t$9', 'Wrap\t480\t$8', 'Salad\t320\t$7'], '$9 $8 $7'],
    [['Margherita\t8\t11', 'Funghi\t9\t12', 'Diavola\t10\t13'], '8 11 9 12 10 13'],
  ])('finds the prices of %j', (rows, expected) => {
    const prices = createSegments(buildTextPage(rows)).flatMap((segment) => segment.prices);
    expect(prices.map(({ text }) => text).join(' ')).toBe(expected);
  });
});

describe('fragments', () => {
  const listTexts = (rows, tabStopsEm) =>
    createSegments(buildTextPage(rows, { tabStopsEm })).map(({ text }) => text);

  it('joins the letters of a name that is spread over its column', () => {
    expect(listTexts(['김치치즈볶음밥', '소\t주'], [5])).toEqual(['김치치즈볶음밥', '소주']);
  });

  it('joins words across a gap that the next line spans, but not across a gutter', () => {
    expect(listTexts(['Grilled\tsalmon', 'with lemon butter'], [3.9])[0]).toBe('Grilled salmon');
    expect(listTexts(['Grilled\tsalmon', 'Grilled\ttuna'], [3.9])).toHaveLength(4);
  });
});
