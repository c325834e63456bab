import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import { memoizeByKey } from '../memoize';
import { getWordFormFinder } from './resolveWord';
import { getLanguageMask, type LanguageMask, type TermIndex } from './termIndex';
import type { Token } from './tokenize';

export type LanguageVotes = Partial<Record<LanguageCode, number>>;

/** A word of an unspaced script has about two characters. */
const CHARACTER_VOTE = 0.5;
/** Words of one or two letters occur in most languages. */
const SHORT_WORD_VOTE = 0.5;
const PART_VOTE_FACTOR = 0.6;

const listLanguages = memoizeByKey((mask: LanguageMask) =>
  LANGUAGE_CODES.filter((language) => mask & getLanguageMask(language))
);

function getScriptMask(character: string): LanguageMask {
  if (/[\u0e00-\u0e7f]/.test(character)) return getLanguageMask('th');
  if (/[\uac00-\ud7af]/.test(character)) return getLanguageMask('ko');
  if (/[\u3040-\u30ff]/.test(character)) return getLanguageMask('ja');
  return getLanguageMask('zh') | getLanguageMask('ja');
}

/**
 * Finds the languages in which a word is a term, and those in which it is only a part of one, as
 * "con" is in the English "chili con carne".
 */
export const getWordLanguageFinder = memoizeByKey((index: TermIndex) =>
  memoizeByKey((word: string) => {
    let termMask = 0;
    let wordMask = 0;
    for (const { key, languageMask } of getWordFormFinder(index)(word)) {
      const formMask = (index.vocabulary.get(key)?.languageMask ?? 0) & languageMask;
      for (const sense of index.senses.get(key) ?? [])
        termMask |= getLanguageMask(sense.language) & formMask;
      wordMask |= formMask;
    }
    return { termMask, partMask: wordMask & ~termMask };
  })
);

/** A start value with every key, so that counting never changes the shape of the object. */
export const ZERO_VOTES: LanguageVotes = Object.fromEntries(
  LANGUAGE_CODES.map((language) => [language, 0])
);

/** Returns `priorVotes` plus, per language, the number of `tokens` that are words of it. */
export function countLanguageVotes(
  index: TermIndex,
  tokens: readonly Token[],
  priorVotes: LanguageVotes = {}
): LanguageVotes {
  const votes = { ...priorVotes };
  const addVotes = (mask: LanguageMask, weight: number) => {
    for (const language of listLanguages(mask)) votes[language] = (votes[language] ?? 0) + weight;
  };
  const findWordLanguages = getWordLanguageFinder(index);
  for (const { kind, key } of tokens) {
    if (kind === 'character') addVotes(getScriptMask(key), CHARACTER_VOTE);
    if (kind !== 'word') continue;
    const weight = key.length > 2 ? 1 : SHORT_WORD_VOTE;
    const { termMask, partMask } = findWordLanguages(key);
    addVotes(termMask, weight);
    addVotes(partMask, weight * PART_VOTE_FACTOR);
  }
  return votes;
}

/** Returns the language with the most votes; a tie goes to the earlier of `LANGUAGE_CODES`. */
export function getTopLanguage(votes: LanguageVotes): LanguageCode {
  return LANGUAGE_CODES.reduce((top, language) =>
    (votes[language] ?? 0) > (votes[top] ?? 0) ? language : top
  );
}
