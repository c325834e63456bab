import { findAllergensInText, isKnownWord } from '@dishvane/food-analysis';

import { calculateMean } from '../../collections';
import { getMainScript } from '../../text/characters';
import { isKnownText } from '../../text/knownText';
import type { RecognizerOutput } from '../inference/recognizerPool';
import { decodeGlyph, getStep, type Glyph, hasBase, joinTexts } from '../recognition/decodeGlyphs';
import { calculateConfidence, type Reading } from '../recognition/readRegion';
import { findMaximum } from '../statistics';
import type { Span } from '../style/inkMask';
import { UNSPACED_SCRIPTS } from './chooseGlyphs';
import { isPrice } from './pricePrior';
import { type Prior, searchSpellings, type Spelling } from './searchSpellings';
import {
  type CharacterWeigher,
  createWordPrior,
  isWordLike,
  MIXED_CASE_PATTERN,
} from './wordPrior';

const MAX_GLYPH_SHIFT_STEP_COUNT = 2;
const MIN_CERTAIN_PROBABILITY = 0.97;
const MIN_GARBLED_LENGTH = 4;
const MAX_GARBLED_CONFIDENCE = 0.75;
const NUMBER_OR_CODES_PATTERN = /^\W?\d\d|\w,\w|^\W?[A-R]+\W?$/;
const MIN_PROPER_NAME_CONFIDENCE = 0.94;
/** Greedy decoding also uses the line's pitch, so it stands unless the context prefers a change. */
const MIN_PRIOR_GAIN = 0.5;
/** The multilingual model can emit a glyph twice when it is unsure of its position. */
const MIN_INSERTION_GAIN = 1.5;
/** The vocabulary knows inflections that the character model lacks, above all Russian ones. */
const KNOWN_WORD_REWARDS = { latin: 1.5, other: 4 };

function getKnownWordReward(text: string): number {
  if (!isWordLike(text) || !isKnownText(text)) return 0;
  return KNOWN_WORD_REWARDS[getMainScript(text) === 'latin' ? 'latin' : 'other'];
}

function isCertain(word: readonly Glyph[]): boolean {
  return word.every(({ probability }) => probability >= MIN_CERTAIN_PROBABILITY);
}

/** The head reads some handwritten letters as digits or as glyphs of other scripts. */
function isGarbled(word: readonly Glyph[]): boolean {
  const text = joinTexts(word);
  return (
    word.length >= MIN_GARBLED_LENGTH &&
    !NUMBER_OR_CODES_PATTERN.test(text) &&
    getMainScript(text) === 'latin' &&
    calculateConfidence(word) < MAX_GARBLED_CONFIDENCE
  );
}

function scoreGlyphs(glyphs: readonly Glyph[], prior: Prior): number {
  return glyphs
    .reduce((parent, { text }) => parent.append(text.normalize('NFD').charAt(0)), prior)
    .append('').score;
}

/** Returns the glyphs of `spelling`. They keep the accents and the confidence of `word`. */
function decodeSpelling(
  { text, steps, output }: Spelling,
  word: readonly Glyph[],
  getWeight: CharacterWeigher
): Glyph[] {
  const probability = calculateMean(word, (glyph) => glyph.probability);
  return Array.from(text, (base, index) => {
    const getDistance = (glyph: Glyph) => Math.abs(getStep(glyph) - steps[index]!);
    const kept = findMaximum(word, (glyph) =>
      getDistance(glyph) <= MAX_GLYPH_SHIFT_STEP_COUNT && hasBase(glyph, base)
        ? -getDistance(glyph)
        : -Infinity
    );
    if (kept) return { ...kept, probability };
    const glyph = decodeGlyph(output, steps[index]!);
    const candidate = findMaximum(
      glyph.candidates.filter((option) => hasBase(option, base)),
      (option) => option.probability * getWeight(option.text)
    );
    return { ...glyph, text: candidate?.text ?? base, probability, isRaised: false };
  });
}

function findRevision(
  word: Glyph[],
  span: Span,
  outputs: readonly RecognizerOutput[],
  prior: Prior,
  getWeight: CharacterWeigher = () => 1
): Glyph[] {
  if (word.some(({ isRaised }) => isRaised)) return word;
  const spelling = findMaximum(
    searchSpellings(outputs, span, prior),
    ({ text, score }) => score + getKnownWordReward(text)
  );
  if (!spelling?.text || spelling.text === joinTexts(word)) return word;
  const glyphs = decodeSpelling(spelling, word, getWeight);
  const minGain =
    outputs.length === 1 && glyphs.length > word.length ? MIN_INSERTION_GAIN : MIN_PRIOR_GAIN;
  const getScore = (option: Glyph[]) =>
    scoreGlyphs(option, prior) + getKnownWordReward(joinTexts(option));
  return getScore(glyphs) > getScore(word) + minGain ? glyphs : word;
}

/** Returns the best price that `outputs` allow in place of the doubtful `word`, or else `word`. */
export function respellPrice(
  word: Glyph[],
  span: Span,
  outputs: readonly RecognizerOutput[],
  prior: Prior | undefined
): Glyph[] {
  if (!prior || isCertain(word)) return word;
  const revision = findRevision(word, span, outputs, prior);
  const losesSeparator = joinTexts(word).replace(/(?<=\d)[.,·-](?=\d)/, '') === joinTexts(revision);
  return isPrice(joinTexts(revision)) && !losesSeparator ? revision : word;
}

/**
 * Returns the best spelling of the alphabetic `word` that `sources` allow after `precedingText`.
 * A known or confident word does not become an unknown one, and none loses an allergen.
 */
export function respellWord(
  word: Glyph[],
  span: Span,
  { sources, pretrainedOutput }: Reading,
  precedingText: string,
  getWeight?: CharacterWeigher
): Glyph[] {
  const text = joinTexts(word);
  const isSettled = isCertain(word) && isKnownText(text) && !MIXED_CASE_PATTERN.test(text);
  const isAlphabetic = isWordLike(text) && !UNSPACED_SCRIPTS.test(text);
  if (isSettled || !(isAlphabetic || (pretrainedOutput && isGarbled(word)))) return word;
  const prior = createWordPrior(precedingText, getWeight);
  const outputs =
    pretrainedOutput && getMainScript(text) === 'latin' ? [...sources, pretrainedOutput] : sources;
  const revision = findRevision(word, span, outputs, prior, getWeight);
  const revisedText = joinTexts(revision);
  if (revision === word || UNSPACED_SCRIPTS.test(revisedText)) return word;
  const knownText = (text.match(/\p{L}{3,}/gu) ?? []).filter(isKnownWord).join(' ');
  const losesAllergen = findAllergensInText(knownText).some(
    (allergen) => !findAllergensInText(revisedText).includes(allergen)
  );
  const isPlausible = isKnownText(text) || calculateConfidence(word) >= MIN_PROPER_NAME_CONFIDENCE;
  return losesAllergen ||
    (!isAlphabetic && getKnownWordReward(revisedText) === 0) ||
    (isPlausible && !isKnownText(revisedText))
    ? word
    : revision;
}
