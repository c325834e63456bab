import { foldText } from '@dishvane/core';

import { getUpperCaseShare } from '../../text/characters';
import { hasOnlyCues } from '../../text/cues';
import { isKnownText } from '../../text/knownText';
import { type Glyph, joinTexts } from '../recognition/decodeGlyphs';
import { findMaximum } from '../statistics';
import { MIXED_CASE_PATTERN } from './wordPrior';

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

/** The two cases of these letters differ only in size. */
export const SAME_SHAPE_LETTER = /[cosuvwxz]/i;

/** Gives letters such as the O and U of "hoUsemade" the case of the other letters of `word`. */
export function unifyLetterCase(word: Glyph[]): Glyph[] {
  const text = joinTexts(word);
  if (!MIXED_CASE_PATTERN.test(text) || !/^\P{L}*\p{L}+\P{L}*$/u.test(text) || !isKnownText(text))
    return word;
  const firstIndex = word.findIndex((glyph) => /\p{L}/u.test(glyph.text));
  const distinctText = joinTexts(
    word.slice(firstIndex + 1).filter((glyph) => !SAME_SHAPE_LETTER.test(glyph.text))
  );
  const isUpperCase = getUpperCaseShare(distinctText) > 0.5;
  return word.map((glyph, index) => {
    if (!SAME_SHAPE_LETTER.test(glyph.text) || glyph.isRaised) return glyph;
    if (isUpperCase) return { ...glyph, text: glyph.text.toUpperCase() };
    return index > firstIndex ? { ...glyph, text: glyph.text.toLowerCase() } : glyph;
  });
}

/** Lowers a doubtful capital of a connector such as "With" before a word in lower case. */
export function lowerConnectors(words: Glyph[][]): Glyph[][] {
  return words.map((word, index) => {
    const initial = word[0]!;
    const isLowerCase =
      index > 0 &&
      initial.probability <= MAX_DOUBTFUL_PROBABILITY &&
      SAME_SHAPE_LETTER.test(initial.text) &&
      /\p{Ll}/u.test(words[index + 1]?.[0]?.text ?? '') &&
      hasOnlyCues(foldText(joinTexts(word)), 'connector');
    return isLowerCase ? word.with(0, { ...initial, text: initial.text.toLowerCase() }) : word;
  });
}
