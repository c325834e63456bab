import { describe, expect, it } from 'vitest';

import { parseTextPages } from '../parseTextPages';
import { buildTextPage } from './pages';

const DISH_ROWS = [
  '* Chicken satay\t8.50',
  '> grilled skewers with rice',
  '* Spring rolls\t6.50',
  '> cabbage and carrot',
  '* Tom yum\t8.90',
];

/** Parses `rows` as a photo. `confidences` maps the text of a line to its confidence. */
function parsePhoto(rows, confidences = {}) {
  const page = buildTextPage(rows);
  const lines = page.lines.map((line) => ({
    ...line,
    sourceCorners: [],
    confidence: confidences[line.text] ?? line.confidence,
  }));
  return parseTextPages([{ ...page, lines }]);
}

describe('litre signs', () => {
  it.each([
    ['Pils 0,51 4,50', '0,5 l', '4,50'],
    ['Pils 0,5 14,50', '0,5 l', '4,50'],
    ['Pils 0,514,50', '0,5 l', '4,50'],
    ['Pils O,33 / 3,80 €', '0,33 l', '3,80 €'],
    ['Riesling 0,75 124,00', '0,75 l', '24,00'],
    ['Riesling 1,01 24,00', '1,0 l', '24,00'],
    ['Cola 11 5,20', '1 l', '5,20'],
    ['Cola 0,2 1,80', '0,2', '1,80'],
  ])('reads %s', (row, quantityText, price) => {
    const { items } = parsePhoto([
      row,
      'Apfelsaft 0,2 l 2,90',
      'Wasser 0,33 l 2,50',
      'Radler 0,5 l 4,20',
    ]);
    expect(items[0]).toMatchObject({ name: row.split(' ')[0], quantityText, price });
  });

  it.each([
    ['Apfelsaft 0,2 2,90', 'Pils 0,5 4,20'],
    ['Merlot 0,75 18,90', 'Prosecco 0,75 19,50'],
  ])('keeps a price from 10 to 19 on a page without units: %s', (...rows) => {
    const { items } = parsePhoto(['Riesling 0,75 14,50', ...rows]);
    expect(items[0].price).toBe('14,50');
  });
});

describe('headings', () => {
  it.each([
    ['opetizers', 0.95, 'Appetizers'],
    ['DESSEBTS', 0.8, 'DESSERTS'],
    ['Qzmlp Salads', 0.7, 'Salads'],
    ['Lrrzps', 0.9, null],
    ['Vegan Qzmlp', 0.7, null],
    ['Nqn Vegetarian', 0.7, null],
    ['Zorbanik', 0.99, 'Zorbanik'],
  ])('reads %s at a confidence of %d as %s', (text, confidence, expectedSection) => {
    const { items } = parsePhoto(
      ['# Starters', ...DISH_ROWS, '', `# ${text}`, '* Pad thai\t9.50', '* Fried rice\t9.00'],
      { [text]: confidence }
    );
    expect(items.at(-1).section).toBe(expectedSection);
  });

  it('marks the items that name no dish below a misread heading', () => {
    const { items } = parsePhoto(
      ['# Starters', ...DISH_ROWS, '', '# Lrrzps', '* Grilled chicken\t9.50', '* Pad thai\t9.00'],
      { Lrrzps: 0.9 }
    );
    expect(items.filter((item) => item.hasUnreadText)).toMatchObject([{ name: 'Grilled chicken' }]);
  });
});

describe('descriptions', () => {
  it.each([
    ['pcanvt sovce', 0.8, true],
    ['peas and basil', 0.62, true],
    ['peas and basil', 0.8, false],
  ])('sets hasUnreadText for "%s" at a confidence of %d to %s', (text, confidence, expected) => {
    const { items } = parsePhoto([...DISH_ROWS, `> ${text}`], { [text]: confidence });
    expect(items.map((item) => item.hasUnreadText)).toEqual([false, false, expected]);
  });

  it.each([
    ['€999', true],
    ['3.99', false],
  ])('sets hasUnreadText for a doubtful "%s" between words to %s', (doubtfulText, expected) => {
    const page = buildTextPage([...DISH_ROWS, `> beef with ${doubtfulText} and rice`]);
    const line = page.lines.at(-1);
    const wordWidth = (line.box.right - line.box.left) / 5;
    line.words = line.text.split(' ').map((text, index) => ({
      ...line,
      text,
      left: line.box.left + index * wordWidth,
      right: line.box.left + (index + 0.9) * wordWidth,
      confidence: text === doubtfulText ? 0.7 : 0.98,
    }));
    expect(parseTextPages([page]).items.some((item) => item.hasUnreadText)).toBe(expected);
  });
});

describe('restaurant names', () => {
  it.each([
    ['* Zorbanik burger\t9.50', 'Zorbanik'],
    ['* Cheeseburger\t9.50', null],
  ])('needs a dish such as "%s" to confirm a doubtful title', (row, expectedName) => {
    const menu = parsePhoto(['! Zorbanik', '# Starters', ...DISH_ROWS, row], { Zorbanik: 0.9 });
    expect(menu.restaurantName).toBe(expectedName);
  });
});
