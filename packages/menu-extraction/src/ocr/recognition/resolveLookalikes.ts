import { findMaximum } from '../statistics';
import type { Glyph } from './decodeGlyphs';

/** The factor by which each neighbor of the same category raises a candidate's probability. */
const AGREEMENT_FACTOR = 4;
const MAX_DOUBTFUL_PROBABILITY = 0.95;
const CATEGORY_PATTERNS = [
  /[\d\p{Sc}円元원]/u,
  /\p{Lu}/u,
  /\p{Ll}/u,
  /[\p{sc=Katakana}ー]/u,
  /\p{sc=Hangul}/u,
  /\p{sc=Thai}/u,
  /[\p{sc=Han}\p{sc=Hiragana}]/u,
];

function getCategory(text = ''): number {
  return CATEGORY_PATTERNS.findIndex((pattern) => pattern.test(text));
}

/** Chooses among similar glyphs, such as O and 0, S and $, or 口 and ロ, by their neighbors. */
export function resolveLookalikes(word: readonly Glyph[]): Glyph[] {
  return word.map((glyph, index) => {
    if (
      glyph.probability > MAX_DOUBTFUL_PROBABILITY ||
      glyph.isRaised ||
      getCategory(glyph.text) < 0
    )
      return glyph;
    const neighbors = [word[index - 1], word[index + 1]];
    const candidate = findMaximum(glyph.candidates, ({ text, probability }) => {
      // A capital at the start of a word also agrees with lower case.
      const categories = [getCategory(text), getCategory(index === 0 ? text.toLowerCase() : text)];
      const agreementCount = neighbors.filter((neighbor) =>
        categories.includes(getCategory(neighbor?.text))
      ).length;
      return categories[0]! < 0 ? probability : probability * AGREEMENT_FACTOR ** agreementCount;
    });
    return { ...glyph, text: candidate?.text ?? glyph.text };
  });
}
