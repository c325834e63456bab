import { foldText } from '@dishvane/core';
import { findAllergensInText, getFoodTextFeatures } from '@dishvane/food-analysis';

import { memoizeByKey } from '../../collections';
import { countMatches } from '../../text/characters';
import type { Candidate } from '../recognition/candidates';
import type { Glyph } from '../recognition/decodeGlyphs';
import { findMaximum } from '../statistics';
import { convertToAccentedText, createState, extendState, type ModelState } from './characterModel';

export const UNSPACED_SCRIPTS =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const BEAM_WIDTH = 8;
const MAX_SCORE_DEFICIT = 4;
const KNOWN_GLYPH_REWARD = 0.8;
const MODEL_WEIGHT = 0.7;
/** The model's cost of a typical Han character or Hangul syllable, and of a Thai mark. */
const TYPICAL_COSTS = { glyph: 6, mark: 2 };
const MAX_DOUBTFUL_PROBABILITY = 0.99;
/** The recognizer is often certain of the wrong one of these. */
const HOMOGLYPH_GROUPS =
  '十ナ 入ス 八ハ 口ロ 工エ 力カ 二ニこ 三ミ りリ へヘ べベ ぺペ 井丼并 一ー 夕タ 卜ト 才オ 千チ やゃ ゆゅ よょ つっ ヤャ ユュコ ヨョ ツッシ アァ イィ エェ オォ ソン'.split(
    ' '
  );
const HOMOGLYPH_SHARE = 0.02;
/** The model knows no prices. */
const PRICE_PATTERN = /[\d〇一二三四五六七八九十百千]+[\d〇円元]|\d/g;
const MIN_ACCENT_PROBABILITY = 0.005;
/** Offsets the unaccented copy that the model has of each phrase. */
const ACCENT_WEIGHT = 3;
const SPACE = { text: ' ', probability: 1 };

interface Hypothesis {
  texts: string[];
  state: ModelState;
  score: number;
}

function listOptions(glyph: Glyph): Candidate[] {
  const { text, probability, candidates } = glyph;
  const options = probability > MAX_DOUBTFUL_PROBABILITY ? [glyph] : candidates;
  const homoglyphs = HOMOGLYPH_GROUPS.filter((group) => group.includes(text)).join('');
  const probabilities = new Map(
    Array.from(homoglyphs, (other) => [other, HOMOGLYPH_SHARE * probability])
  );
  for (const option of options)
    probabilities.set(option.text, (probabilities.get(option.text) ?? 0) + option.probability);
  return Array.from(probabilities, (entry) => ({ text: entry[0], probability: entry[1] }));
}

function appendOption({ texts, state, score }: Hypothesis, option: Candidate): Hypothesis {
  const modelText = convertToAccentedText(option.text);
  const next = extendState(state, modelText);
  const lengthCorrection =
    modelText === ' ' ? TYPICAL_COSTS.glyph : TYPICAL_COSTS.mark * (1 - modelText.length);
  const cost = next.cost - state.cost + lengthCorrection;
  return {
    texts: [...texts, option.text],
    state: next,
    score: score + Math.log(option.probability) - MODEL_WEIGHT * cost,
  };
}

function countKnownGlyphs(text: string): number {
  return getFoodTextFeatures(text).knownCoverage * countMatches(text, /\p{L}/gu);
}

/** Returns the plausible choices of one of the `options` of each glyph of a line, from the best. */
function searchOptions(options: readonly Candidate[][]): Hypothesis[] {
  let beam: Hypothesis[] = [{ texts: [], state: createState(''), score: 0 }];
  for (const candidates of [...options, [SPACE]]) {
    beam = beam
      .flatMap((parent) => candidates.map((candidate) => appendOption(parent, candidate)))
      .sort((first, second) => second.score - first.score)
      .slice(0, BEAM_WIDTH);
  }
  return beam.filter(({ score }) => score >= beam[0]!.score - MAX_SCORE_DEFICIT);
}

function replaceTexts(words: Glyph[][], { texts }: Pick<Hypothesis, 'texts'>): Glyph[][] {
  let index = 0;
  return words.map((word) => word.map((glyph) => ({ ...glyph, text: texts[index++]! })));
}

const getUnaccentedLetter = memoizeByKey((text: string) =>
  text === text.toLowerCase() ? foldText(text) : foldText(text).toUpperCase()
);

/**
 * Chooses among the candidates of each glyph by the character model, in a line of `words` in a
 * script without spaces. A Han character that names an allergen by itself is kept.
 */
export function chooseGlyphs(words: Glyph[][]): Glyph[][] {
  const glyphs = words.flat();
  if (glyphs.filter(({ text }) => UNSPACED_SCRIPTS.test(text)).length < 2) return words;
  const priceMask = glyphs
    .map(({ text }) => text.charAt(0) || ' ')
    .join('')
    .replace(PRICE_PATTERN, (price) => '0'.repeat(price.length));
  const beam = searchOptions(
    glyphs.map((glyph, index) => {
      const options = priceMask[index] === '0' ? [] : listOptions(glyph);
      const isKept =
        options.length < 2 ||
        (/\p{sc=Han}/u.test(glyph.text) && findAllergensInText(glyph.text).length > 0);
      return isKept ? [glyph] : options;
    })
  );
  const best = findMaximum(
    beam.length > 1 ? beam : [],
    ({ texts, score }) => score + KNOWN_GLYPH_REWARD * countKnownGlyphs(texts.join(''))
  );
  return replaceTexts(words, best ?? beam[0]!);
}

/** Chooses among the accents that each letter in a line of `words` may have. */
export function chooseAccents(words: Glyph[][]): Glyph[][] {
  const options = words.map((word) =>
    word.map((glyph) => {
      const variants = glyph.candidates.filter(
        ({ text, probability }) =>
          probability >= MIN_ACCENT_PROBABILITY &&
          getUnaccentedLetter(text) === getUnaccentedLetter(glyph.text)
      );
      return variants.length > 1 && !UNSPACED_SCRIPTS.test(glyph.text)
        ? variants.map(({ text, probability }) => ({
            text,
            probability: probability * (text === getUnaccentedLetter(text) ? 1 : ACCENT_WEIGHT),
          }))
        : [glyph];
    })
  );
  if (options.flat().every(({ length }) => length === 1)) return words;
  const { texts } = searchOptions(options.flatMap((word) => [...word, [SPACE]]))[0]!;
  return replaceTexts(words, { texts: texts.filter((text) => text !== SPACE.text) });
}
