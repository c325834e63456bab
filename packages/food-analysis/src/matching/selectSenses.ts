import type { LanguageCode } from '@dishvane/core';

import type { LanguageVotes } from './languageVotes';
import { getLanguageMask, type LanguageMask, type Sense } from './termIndex';
import { getSpelling } from './tokenize';

export interface LanguageContext {
  language: LanguageCode;
  votes: LanguageVotes;
  /** Votes of the words that are not words of `language`. */
  foreignVotes: LanguageVotes;
}

/** A run of tokens whose joined key is in the index. */
interface Candidate {
  key: string;
  printedText: string;
  unitCount: number;
  isUnspaced: boolean;
  /** False for an inflected or corrected word and for a part of a compound. */
  isVerbatim: boolean;
  /** True when a word of the run has one or two letters. */
  hasShortWord: boolean;
  languageMask: LanguageMask;
}

/** Shorter words of another language are too often false friends: "pan", "tom", "bar". */
const MIN_FOREIGN_KEY_LENGTH = 5;
const MIN_FOREIGN_VOTE_COUNT = 1.5;
const MIN_FOREIGN_VOTE_SHARE = 0.6;
/** Shorter keys arise by chance when words are joined: "at un" is not "atún". */
const MIN_REJOINED_KEY_LENGTH = 8;
const ENGLISH_COST = 0.15;
const FOREIGN_COST = 0.35;
const FALLBACK_COST = 0.45;
const TIE_BREAK_COST = 0.01;
const MAX_VOTE_BONUS = 0.1;
const ACCENT_MISMATCH_COST = 0.12;
/** Printed accents outweigh the language: "thé" is tea on an English menu too. */
const PRINTED_ACCENT_MISMATCH_COST = 0.45;

/** More than a further term costs, so that two exact syllables beat one inexact name. */
const TONE_MISMATCH_COST = 1.2;

function getLanguageCost(sense: Sense<unknown>, candidate: Candidate, context: LanguageContext) {
  if (sense.language === context.language)
    return sense.isFallback && !candidate.isVerbatim ? TIE_BREAK_COST : 0;
  const fallbackCost = sense.isFallback ? FALLBACK_COST : 0;
  if (sense.language === 'en') return ENGLISH_COST + fallbackCost;
  const voteShare = (context.votes[sense.language] ?? 0) / (context.votes[context.language] ?? 1);
  const minLength = MIN_FOREIGN_KEY_LENGTH + (candidate.isVerbatim ? 0 : 1);
  const isPlausible =
    candidate.key.length >= minLength ||
    (candidate.printedText.length >= MIN_FOREIGN_KEY_LENGTH &&
      candidate.printedText.toLowerCase() === `${candidate.key}s`) ||
    /[^ -~]/.test(candidate.printedText) ||
    voteShare >= MIN_FOREIGN_VOTE_SHARE ||
    (context.foreignVotes[sense.language] ?? 0) >= MIN_FOREIGN_VOTE_COUNT;
  return isPlausible ? FOREIGN_COST + fallbackCost - MAX_VOTE_BONUS * voteShare : Infinity;
}

/** Returns whether folding loses something of `text`: an accent, a stroke or katakana. */
function hasDistinctiveMark(text: string): boolean {
  return /[\u0300-\u036f]|[đĐ\u30a1-\u30f6\uff66-\uff9d]/.test(text.normalize('NFD'));
}

function getSpellingCost(sense: Sense<unknown>, candidate: Candidate): number {
  if (!candidate.isVerbatim || sense.name === candidate.printedText) return 0;
  if (!hasDistinctiveMark(candidate.printedText))
    return hasDistinctiveMark(sense.name) ? ACCENT_MISMATCH_COST : 0;
  if (getSpelling(sense.name) === getSpelling(candidate.printedText)) return 0;
  // Other tone marks make another Vietnamese word, and a single katakana is no particle.
  const isOtherWord = candidate.unitCount === 1 && ['vi', 'ja'].includes(sense.language);
  if (isOtherWord || (sense.language === 'en' && candidate.key.length <= 2)) return Infinity;
  return sense.language === 'vi' ? TONE_MISMATCH_COST : PRINTED_ACCENT_MISMATCH_COST;
}

function getSenseCost(sense: Sense<unknown>, candidate: Candidate, context: LanguageContext) {
  if (!(candidate.languageMask & getLanguageMask(sense.language))) return Infinity;
  const hasOtherSpacing = !candidate.isUnspaced && candidate.unitCount !== sense.wordCount;
  const isChanceJoin =
    hasOtherSpacing &&
    candidate.key.length < MIN_REJOINED_KEY_LENGTH &&
    (candidate.hasShortWord ||
      /(?:^| )\S{1,2}(?: |$)/.test(sense.name) ||
      ![context.language, 'en'].includes(sense.language));
  if (isChanceJoin) return Infinity;
  return getLanguageCost(sense, candidate, context) + getSpellingCost(sense, candidate);
}

/** Returns the `senses` that fit the language and accents of `candidate` best, and their cost. */
export function selectSenses<Value>(
  senses: readonly Sense<Value>[],
  candidate: Candidate,
  context: LanguageContext
): { senses: Sense<Value>[]; cost: number } {
  const costs = senses.map((sense) => getSenseCost(sense, candidate, context));
  const cost = Math.min(...costs);
  return { senses: senses.filter((_, senseIndex) => costs[senseIndex] === cost), cost };
}
