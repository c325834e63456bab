import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { recognizePage } from '..';
import { parseTextPages } from '../../layout/parseTextPages';
import { createRun, FONT_SIZE_PX, groupRows, renderRuns } from './renderLines';

async function recognizeRuns(runs, fontFamily) {
  return recognizePage(await renderRuns(runs, fontFamily));
}

describe('scripts', () => {
  it.each([
    ['English', ['Fish & chips £12.50', "Shepherd's pie $14"]],
    ['Spanish', ['Champiñones al ajillo', 'Jamón ibérico 18,50 €']],
    ['French', ['Crème brûlée', 'Salade niçoise', 'Bœuf bourguignon']],
    ['German', ['Käsespätzle (A,C,G)', 'Gemüse mit Erdnusssoße']],
    ['Italian', ['Tiramisù al caffè', 'Baccalà mantecato']],
    ['Portuguese', ['Camarão com limão', 'Pão de queijo', 'Açaí com granola']],
    ['Dutch', ['Kipsaté met pindasaus', 'Broodje kroket']],
    ['Turkish', ['Mercimek çorbası', 'Kuzu şiş', 'Yoğurtlu köfte']],
    ['Vietnamese', ['Phở bò tái 45.000đ', 'Gỏi cuốn tôm thịt', 'Cơm sườn nướng']],
    ['Russian', ['Борщ со сметаной', 'Салат с орехами', 'ПЕЛЬМЕНИ']],
    ['Greek', ['Χωριάτικη σαλάτα', 'Γαρίδες σαγανάκι', 'ΜΟΥΣΑΚΑΣ']],
    ['Thai', ['ต้มยำกุ้ง', 'ข้าวผัดปู', 'แกงเขียวหวานไก่']],
    ['simplified Chinese', ['宫保鸡丁 38元', '鱼香肉丝', '虾仁炒饭']],
    ['traditional Chinese', ['紅燒牛肉麵', '滷肉飯', '蝦仁水餃']],
    ['Japanese', ['味噌ラーメン 850円', '鶏の唐揚げ', 'えびの天ぷら']],
    ['Korean', ['김치찌개 9,000원', '해물파전', '돌솥비빔밥']],
    ['double letters and digits', ['Grilled mozzarella 11.99', 'Pollo alla griglia 22.00']],
    ['Cyrillic that resembles Latin', ['Салат с креветками', 'Жареный цыплёнок', 'ОРЕХ']],
    [
      'two scripts on one page',
      ['불고기 Grilled beef', '비빔밥 Mixed rice', '물냉면 Cold noodles'],
    ],
  ])('reads %s', async (_language, expectedLines) => {
    const { lines } = await recognizeRuns(expectedLines.map((text, row) => createRun(text, row)));
    expect(lines.map(({ text }) => text)).toEqual(expectedLines);
  });

  it.each([0, 90, 270])('reads vertical Japanese in a photo turned by %i°', async (angle) => {
    const expectedColumns = ['だし巻き玉子', '刺身盛り合わせ', '焼きおにぎり', '豚の角煮'];
    const runs = expectedColumns.flatMap((text, column) =>
      Array.from(text, (character, index) => createRun(character, 0.54 * index, 600 - 90 * column))
    );
    const photo = sharp(await renderRuns(runs, 'Noto Sans CJK JP')).rotate(angle);
    const { lines } = await recognizePage(await photo.toBuffer());
    expect(lines.toSorted((first, second) => second.box.left - first.box.left)).toMatchObject(
      expectedColumns.map((text) => ({ text, isVertical: true }))
    );
  });
});

describe('grids and columns', () => {
  it('reads an even grid of Han characters downwards to its prices', async () => {
    const expectedItems = [
      '叉燒飯',
      '燒鴨飯',
      '排骨麵',
      '牛肉麵',
      '油雞飯',
      '魚丸湯',
      '滷肉飯',
      '酸辣湯',
    ].map((name, column) => ({ name, price: String(60 + 5 * column) }));
    const runs = expectedItems.flatMap(({ name, price }, column) =>
      [...name, price].map((text, index) =>
        createRun(text, 0.8 * index, 100 + 36 * column, text === price ? { fontSize: 22 } : {})
      )
    );
    const { items } = parseTextPages([await recognizeRuns(runs, 'Noto Sans CJK TC')]);
    expect(items).toMatchObject(expectedItems.toReversed());
  });

  it.each(['Liberation Sans', 'Liberation Serif'])(
    'keeps a litre sign out of the price in %s',
    async (fontFamily) => {
      const expectedItems = [
        { name: 'Weizenbier', quantityText: '0,5 l', price: '4,50' },
        { name: 'Apfelschorle', quantityText: '0,2 l', price: '2,90' },
        { name: 'Riesling', quantityText: '0,75 l', price: '24,00' },
        { name: 'Mineralwasser', quantityText: '1,5 l', price: '6,20' },
      ];
      const runs = expectedItems.map((item, row) => createRun(Object.values(item).join(' '), row));
      expect(parseTextPages([await recognizeRuns(runs, fontFamily)]).items).toMatchObject(
        expectedItems
      );
    }
  );
});

describe('lines', () => {
  it.each(['Noto Sans', 'Noto Serif', 'Liberation Sans', 'Liberation Serif'])(
    'splits a name from its price at leader dots in %s',
    async (fontFamily) => {
      const page = await recognizeRuns(
        [createRun('Lentil soup..........6.50', 0), createRun(`Falafel${'.'.repeat(50)}12.00`, 1)],
        fontFamily
      );
      expect(groupRows(page)).toEqual([
        ['Lentil soup', '6.50'],
        ['Falafel', '12.00'],
      ]);
      expect(parseTextPages([page]).items).toMatchObject([
        { name: 'Lentil soup', price: '6.50' },
        { name: 'Falafel', price: '12.00' },
      ]);
    }
  );

  it('splits columns that are one em apart', async () => {
    const expectedRows = [
      ['Tomato and basil soup', 'Steak with pepper sauce'],
      ['Bread with herb butter', 'Salmon and asparagus'],
    ];
    const page = await recognizeRuns(
      expectedRows.flatMap(([leftText, rightText], row) => [
        { ...createRun(leftText, row), right: 360 },
        createRun(rightText, row, 360 + FONT_SIZE_PX),
      ])
    );
    expect(groupRows(page)).toEqual(expectedRows);
  });

  it('reports a line that is printed upside down as unread', async () => {
    const expectedLines = [
      'Tomato and basil soup',
      'Bread with herb butter',
      'Salmon and asparagus',
    ];
    const panel = await sharp(await renderRuns([createRun('Walnut cake with cream', 0)]))
      .rotate(180)
      .toBuffer();
    const photo = sharp(await renderRuns(expectedLines.map((text, row) => createRun(text, row))));
    const { lines } = await recognizePage(
      await photo.composite([{ input: panel, blend: 'darken' }]).toBuffer()
    );
    expect([...new Set(lines.map(({ text }) => text))]).toEqual([...expectedLines, '']);
  });

  it('writes raised cents as superscripts', async () => {
    const page = await recognizeRuns([
      createRun('Club sandwich', 1),
      createRun('9', 1, 500),
      createRun('95', 0.85, 517, { fontSize: 17 }),
    ]);
    expect(groupRows(page)).toEqual([['Club sandwich', '9⁹⁵']]);
  });

  it('measures size, weight, slant and color', async () => {
    const { lines } = await recognizeRuns([
      createRun('Roasted duck breast', 0),
      createRun('ROASTED DUCK BREAST', 1, 60, { isBold: true, color: [180, 20, 20] }),
      createRun('with plum and ginger', 2, 60, { isItalic: true, fontSize: 20 }),
    ]);
    const [regular, bold, italic] = lines;
    [FONT_SIZE_PX, FONT_SIZE_PX, 20].forEach((expectedSize, index) =>
      expect(Math.abs(lines[index].fontSize / expectedSize - 1)).toBeLessThan(0.15)
    );
    expect(bold.strokeRatio).toBeGreaterThan(1.3 * regular.strokeRatio);
    expect(bold.inkColor[0] - bold.inkColor[1]).toBeGreaterThan(80);
    expect(regular.backgroundColor[0]).toBeGreaterThan(220);
    expect([regular.slant, italic.slant]).toEqual([0, 0.2]);
    expect(regular.words.map(({ text }) => text)).toEqual(['Roasted', 'duck', 'breast']);
  });
});
