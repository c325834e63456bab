import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { findMaximum } from '../statistics';
import { type Glyph, joinTexts } from './decodeGlyphs';

/** Food analysis corrects spelling itself in the scripts that have spaces between words. */
const UNSPACED_SCRIPTS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const MAX_DOUBTFUL_PROBABILITY = 0.97;
const CONTEXT_GLYPH_COUNT = 6;
/** The log probability that a candidate gains for each token that it merges into a term. */
const TOKEN_REWARD = 2.5;
/** A Han character that occurs in no term. */
const PLACEHOLDER = '龘';

/** Counts the unknown characters of `text`, and its tokens: those characters and its foods. */
function measureText(text: string): { unknownCount: number; tokenCount: number } {
  const { knownCoverage, dishTermCount, ingredientTermCount } = getFoodTextFeatures(text);
  const unknownCount = Math.round((1 - knownCoverage) * text.replace(/[^\p{L}\p{M}]/gu, '').length);
  return { unknownCount, tokenCount: unknownCount + dishTermCount + ingredientTermCount };
}

function correctGlyph(glyph: Glyph, prefix: string, suffix: string): Glyph {
  const original = measureText(prefix + glyph.text + suffix);
  const masked = measureText(prefix + PLACEHOLDER.repeat(glyph.text.length) + suffix);
  if (masked.unknownCount > original.unknownCount) return glyph;
  const candidate = findMaximum([glyph, ...glyph.candidates], ({ text, probability }) => {
    const { unknownCount, tokenCount } = measureText(prefix + text + suffix);
    const lengthChange = text.length - glyph.text.length;
    const completesTerm =
      UNSPACED_SCRIPTS.test(text) && unknownCount - lengthChange < original.unknownCount;
    return (
      Math.log(probability) +
      (completesTerm ? TOKEN_REWARD * (original.tokenCount + lengthChange - tokenCount) : 0)
    );
  });
  return { ...glyph, text: candidate?.text ?? glyph.text };
}

/**
 * Replaces a doubtful glyph of `word` with another of its candidates if that completes a known term
 * of several characters. A glyph that is part of a known term is kept, so no food becomes another.
 */
export function applyVocabulary(word: readonly Glyph[]): Glyph[] {
  const glyphs = [...word];
  word.forEach((glyph, index) => {
    if (glyph.probability > MAX_DOUBTFUL_PROBABILITY || !UNSPACED_SCRIPTS.test(glyph.text)) return;
    const prefix = joinTexts(glyphs.slice(Math.max(0, index - CONTEXT_GLYPH_COUNT), index));
    const suffix = joinTexts(glyphs.slice(index + 1, index + 1 + CONTEXT_GLYPH_COUNT));
    glyphs[index] = correctGlyph(glyph, prefix, suffix);
  });
  return glyphs;
}
