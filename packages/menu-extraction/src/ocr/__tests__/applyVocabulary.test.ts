import { describe, expect, it } from 'vitest';

import { applyVocabulary } from '../recognition/applyVocabulary';
import { joinTexts } from '../recognition/decodeGlyphs';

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

describe('applyVocabulary', () => {
  it.each([
    ['completes a Chinese name', '麻[姿婆]豆腐', 0.7, '麻婆豆腐'],
    ['completes a Japanese name', '天[ぶぷ]ら', 0.7, '天ぷら'],
    ['completes a Korean name', '김치[쩌찌]개', 0.7, '김치찌개'],
    ['keeps a certain glyph', '麻[姿婆]豆腐', 0.999, '麻姿豆腐'],
    ['keeps one food although another forms a longer name', '宫保[鸭鸡]丁', 0.55, '宫保鸭丁'],
    ['does not turn a lone unknown glyph into a food', '[虹虾]', 0.55, '虹'],
  ])('%s', (_behavior, pattern, probability, expectedText) => {
    expect(joinTexts(applyVocabulary(parseGlyphs(pattern, probability)))).toBe(expectedText);
  });
});
