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
const INFLECTED_VOTE_FACTOR = 0.8;

const listLanguages = memoizeByKey((mask: LanguageMask) =>
  LANGUAGE_CODES.filter((language) => mask & getLanguageMask(language))
);

function getScriptMask(character: string): LanguageMask {
  if (/[\u0e00-\u0e7f]/.test(character)) return getLanguageMask('th');
  if (/[\uac00-\ud7af]/.test(character)) return getLanguageMask('ko');
  if (/[\u3040-\u30ff]/.test(character)) return getLanguageMask('ja');
  return getLanguageMask('zh') | getLanguageMask('ja');
}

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
  for (const { kind, key } of tokens) {
    if (kind === 'character') addVotes(getScriptMask(key), CHARACTER_VOTE);
    if (kind !== 'word') continue;
    const weight = key.length > 2 ? 1 : SHORT_WORD_VOTE;
    const exactMask = index.vocabulary.get(key) ?? 0;
    const inflectedMask = getWordFormFinder(index)(key).reduce(
      (mask, form) => (form.isInflected ? mask | form.languageMask : mask),
      0
    );
    addVotes(exactMask, weight);
    addVotes(inflectedMask & ~exactMask, weight * INFLECTED_VOTE_FACTOR);
  }
  return votes;
}

/** Returns the language with the most votes; a tie goes to the earlier of `LANGUAGE_CODES`. */
export function getTopLanguage(votes: LanguageVotes): LanguageCode {
  return LANGUAGE_CODES.reduce((top, language) =>
    (votes[language] ?? 0) > (votes[top] ?? 0) ? language : top
  );
}
