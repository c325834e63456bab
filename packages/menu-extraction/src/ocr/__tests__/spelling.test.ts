import { describe, expect, it } from 'vitest';

import { decodeGlyphs, joinTexts } from '../recognition/decodeGlyphs';
import { chooseAccents, chooseGlyphs } from '../spelling/chooseGlyphs';
import { createSpeller } from '../spelling/createSpeller';
import { createOutput } from './createOutput';

/** Parses `[ab]` as a glyph that is `a` with `probability`, and otherwise `b`. */
function parseGlyphs(pattern, probability) {
  return Array.from(pattern.matchAll(/\[(.)(.)\]|./gu), ([text, first, second]) => {
    const candidates = first
      ? [
          { text: first, probability },
          { text: second, probability: 1 - probability },
        ]
      : [{ text, probability: 1 }];
    return { ...candidates[0], candidates, x: 0, isRaised: false };
  });
}

/** Returns the settled text of the first of a page's lines, which are patterns of `parseGlyphs`. */
function spellLine(patterns, probability) {
  const readings = patterns.map((pattern) => {
    const glyphs = parseGlyphs(pattern, probability);
    const alternatives = glyphs.flatMap(({ candidates: [, second] }) => [
      undefined,
      second && [second.text, second.probability],
    ]);
    const output = createOutput(glyphs.map(({ text }) => `_${text}`).join(''), alternatives);
    return { output, sources: [output], glyphs: decodeGlyphs(output, 32), assumesLatin: true };
  });
  return createSpeller(readings)(readings[0]).map(joinTexts).join(' ');
}

describe('createSpeller', () => {
  it.each([
    ['corrects several letters', 'sa[1l]m[ao]n f[li]llet', 0.9, 'salmon fillet'],
    ['restores an omitted letter', 'hazel[_n]ut', 0.95, 'hazelnut'],
    ['corrects a Cyrillic word', 'сы[г_]ром', 0.7, 'сыром'],
    ['uses the preceding word', 'olive [ao]il', 0.6, 'olive oil'],
    ['removes a doubtful space', 'CASHE[ _]WS', 0.7, 'CASHEWS'],
    ['unifies the letter case', 'hoUsemade SOup', 1, 'housemade Soup'],
    ['keeps an unknown word that is certain', 'Zorbanik', 1, 'Zorbanik'],
    ['keeps an allergen', 'cold [nc]uts', 0.55, 'cold nuts'],
    ['keeps allergen codes', 'A[CR][GE]', 0.6, 'ACG'],
    ['omits an icon', 'Grilled skewers 18 ฮ', 1, 'Grilled skewers 18'],
  ])('%s', (_behavior, pattern, probability, expectedText) => {
    expect(spellLine([pattern], probability)).toBe(expectedText);
  });

  it.each([
    ['[5$]7.95', '$7.95'],
    ['$7[,.]9[65]', '$7.95'],
    ['7[._]5', '7.5'],
  ])('reads the price %s by the notation of its page', (pattern, expectedText) => {
    expect(spellLine([pattern, '$8.95', '$6.95', '$9.50'], 0.7)).toBe(expectedText);
  });
});

describe('chooseAccents', () => {
  it.each([
    ['S[ũữ]a', 'Sữa'],
    ['ol[íi]ves', 'olives'],
    ['Gem[uü]se', 'Gemüse'],
  ])('reads %s as %s', (pattern, expectedText) => {
    expect(joinTexts(chooseAccents([parseGlyphs(pattern, 0.6)])[0])).toBe(expectedText);
  });
});

describe('chooseGlyphs', () => {
  it.each([
    ['completes a Chinese name', '麻[姿婆]豆腐', 0.7, '麻婆豆腐'],
    ['completes a Japanese name', '天[ぶぷ]ら', 0.7, '天ぷら'],
    ['completes a Korean name', '김치[쩌찌]개', 0.7, '김치찌개'],
    ['keeps a certain glyph', '麻[姿婆]豆腐', 0.999, '麻姿豆腐'],
    ['replaces a Han character with the katakana of its shape', 'ネギト口丼', 1, 'ネギトロ丼'],
    [
      'keeps an allergen although another food forms a known name',
      '宫保[虾鸡]丁',
      0.55,
      '宫保虾丁',
    ],
    ['does not turn a lone unknown glyph into a food', '[虹虾]', 0.55, '虹'],
  ])('%s', (_behavior, pattern, probability, expectedText) => {
    expect(joinTexts(chooseGlyphs([parseGlyphs(pattern, probability)])[0])).toBe(expectedText);
  });
});
