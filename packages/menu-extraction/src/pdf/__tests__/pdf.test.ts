import { readFile } from 'node:fs/promises';

import { ScanError } from '@dishvane/core';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createPdf, drawImage, drawSection, drawText } from '../../../../../dev/links/createPdf';
import { extractMenu } from '../../extractMenu';
import { readPageContent } from '../pageContent';
import { usePdfDocument } from '../pdfDocument';
import { needsRecognition } from '../scannedPages';
import { createTextPage } from '../textLayer';

const DESSERTS = [
  ['Apple Crumble', '6.50', 'Oats, cinnamon and warm vanilla custard'],
  ['Lemon Tart', '7.00', 'Sweet pastry, raspberries and clotted cream'],
  ['Chocolate Brownie', '7.50', 'Walnuts, salted caramel and ice cream'],
  ['Rice Pudding', '5.50', 'Coconut milk, mango and toasted almonds'],
];
const DRINKS = [
  ['Espresso', '2.50', ''],
  ['Cappuccino', '3.50', ''],
  ['Orange Juice', '4.00', ''],
];
const DESSERT_SECTION = drawSection('Desserts', DESSERTS);

const readFileMenu = (file) => extractMenu({ kind: 'file', file });
const readPdf = (...pages) => readFileMenu(createPdf(pages));
const listRows = ({ items }) =>
  items.map(({ name, price, description }) => [name, price, description]);
const readContent = (page) =>
  usePdfDocument(createPdf([page]), 0, async (document) =>
    readPageContent(await document.getPage(1))
  );
const readLines = async (content) => createTextPage(await readContent({ content })).lines;

const data = await readFile(
  new URL('../../../../../dev/sample-menus/thai-kitchen.jpg', import.meta.url)
);
const image = { data, info: await sharp(data).metadata() };

describe('the text layer', () => {
  it('gives the items of all pages, and reports a page that yields nothing', async () => {
    const menu = await readPdf(
      { content: DESSERT_SECTION },
      { content: '' },
      { content: drawSection('Drinks', DRINKS) }
    );
    expect(listRows(menu)).toEqual([...DESSERTS, ...DRINKS]);
    expect(menu.hardToReadPages).toEqual([2]);
  });

  it.each([90, 180, 270])('is read on a page that is rotated by %i degrees', async (rotation) => {
    expect(listRows(await readPdf({ content: DESSERT_SECTION, rotation }))).toEqual(DESSERTS);
  });

  it('keeps weight, slant and colours per word', async () => {
    const [line] = await readLines(
      '0 0 0.2 rg 0 0 595 842 re f ' +
        drawText('Soup', 60, 100, { font: 'bold', state: '1 0 0 rg' }) +
        drawText('leek', 90, 100, { font: 'italic', state: '1 g' })
    );
    expect(line).toMatchObject({
      text: 'Soup leek',
      backgroundColor: [0, 0, 51],
      words: [
        { inkColor: [255, 0, 0], slant: 0 },
        { inkColor: [255, 255, 255], slant: 0.2 },
      ],
    });
    expect(line.words[0].strokeRatio).toBeGreaterThan(line.words[1].strokeRatio);
  });

  it.each([
    ['letter spacing', drawText('SMALL PLATES', 60, 100, { state: '4 Tc' }), ['SMALL PLATES']],
    ['typed letter spacing', drawText('S M A L L  P L A T E S', 60, 100), ['SMALL PLATES']],
    ['spaced codes', drawText('A C G L', 60, 100), ['A C G L']],
    ['a shadow', drawText('Grill', 60.6, 100.6) + drawText('Grill', 60, 100), ['Grill']],
    ['columns made of spaces', drawText('Soup          Salad', 60, 100), ['Soup', 'Salad']],
    [
      'parts painted out of order',
      drawText('nut', 79.6, 100) + drawText('Other', 60, 200) + drawText('Pea', 60, 100),
      ['Other', 'Peanut'],
    ],
    ['raised cents', drawText('9', 60, 100) + drawText('95', 66.2, 96, { size: 7 }), ['9⁹⁵']],
    [
      'raised codes',
      drawText('Soup', 60, 100) + drawText('A,G', 85.8, 96, { size: 7 }),
      ['Soup(A,G)'],
    ],
    ['text beside the page', drawText('Old price', 700, 100), []],
    ['vertical Japanese', drawText('天ぷら定食', 300, 100, { font: 'vertical' }), ['天ぷら定食']],
  ])('handles %s', async (_, content, expectedTexts) => {
    expect((await readLines(content)).map(({ text }) => text)).toEqual(expectedTexts);
  });
});

describe('OCR', () => {
  const outlines = Array.from(
    { length: 200 },
    (_, index) => `${index} 500 m ${'1 501 2 502 3 503 c '.repeat(15)} f `
  ).join('');
  const footer = drawText('Prices include tax. '.repeat(14), 5, 830, { size: 4 });

  it.each([
    ['text with a logo', DESSERT_SECTION + drawImage(700, 80, 80), false],
    [
      'text on a background picture',
      drawImage() + DESSERT_SECTION + drawSection('Drinks', DRINKS, 400),
      false,
    ],
    ['a scan with a typed footer', drawImage() + footer, true],
    [
      "a scan with the scanner's hidden text",
      `${drawImage()} 3 Tr ${DESSERT_SECTION}${drawSection('Drinks', DRINKS, 400)}`,
      true,
    ],
    ['text converted to outlines', outlines, true],
    ['text that is partly outlines', DESSERT_SECTION + outlines, true],
  ])('decides whether to run on %s', async (_, content, isExpected) => {
    const pageContent = await readContent({ content, image });
    expect(needsRecognition(pageContent, [pageContent])).toBe(isExpected);
  });

  it.each([
    [
      'a scanned page after a typed one',
      [{ content: DESSERT_SECTION }, { content: drawImage(), image }],
    ],
    [
      'a page that is partly scanned',
      [{ content: DESSERT_SECTION + drawImage(250, 590, 520), image }],
    ],
  ])('reads %s', async (_, pages) => {
    const rows = listRows(await readPdf(...pages));
    expect(rows.filter(([name]) => DESSERTS.some(([dessert]) => dessert === name))).toHaveLength(
      DESSERTS.length
    );
    expect(rows.find(([name]) => /satay/i.test(name))?.[2]).toMatch(/peanut/);
  });
});

describe('unreadable files', () => {
  const file = createPdf([{ content: DESSERT_SECTION }]);
  const key = `<${'00'.repeat(32)}>`;

  it('reads 12 pages', async () => {
    expect(
      listRows(await readPdf(...Array(11).fill({ content: '' }), { content: DESSERT_SECTION }))
    ).toEqual(DESSERTS);
  });

  it.each([
    ['more than 12 pages', createPdf(Array(13).fill({ content: DESSERT_SECTION }))],
    [
      'more than 60,000 characters',
      createPdf([{ content: drawText('a'.repeat(61), 9, 99).repeat(1000) }]),
    ],
    ['damaged or incomplete', file.subarray(0, file.length / 2)],

    [
      'password',
      createPdf(
        [{ content: DESSERT_SECTION }],
        `/ID [${key} ${key}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`
      ),
    ],
    [
      "couldn't find a menu",
      createPdf([
        {
          content: drawSection('Invoice', [
            ['Web design', '900.00'],
            ['Hosting', '120.00'],
            ['Total', '1020.00'],
          ]),
        },
      ]),
    ],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    [
      'not a JPEG, PNG or WebP photo, a PDF or a web page',
      Buffer.from('PK\x03\x04word/document.xml'),
    ],
    ['empty', Buffer.alloc(0)],
  ])('names the cause: %s', async (expectedMessage, input) => {
    await expect(readFileMenu(input)).rejects.toThrow(expectedMessage);
  });

  it('returns a menu or a ScanError when bytes are changed', async () => {
    const edits = fc.array(fc.tuple(fc.integer({ min: 8, max: file.length - 1 }), fc.nat(255)), {
      minLength: 1,
      maxLength: 12,
    });
    const property = fc.asyncProperty(fc.noBias(edits), async (editList) => {
      const damagedFile = Buffer.from(file);
      for (const [offset, value] of editList) damagedFile[offset] = value;
      const result = await readFileMenu(damagedFile).catch((error) => error);
      expect(result).toSatisfy((value) => value instanceof ScanError || value.items?.length > 0);
    });
    await fc.assert(property, { seed: 7, numRuns: 80 });
  });
});
