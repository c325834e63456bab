import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import inflectionData from '../../data/lexicon/inflections.json' with { type: 'json' };
import { createLazyGetter } from '../memoize';
import { getLanguageMask, type LanguageMask, type TermIndex } from './termIndex';

/** A vocabulary word that a printed word can stand for. */
export interface WordForm {
  key: string;
  /** The languages in which the printed word is a form of `key`. */
  languageMask: LanguageMask;
  isInflected: boolean;
}

/** Per language, groups of folded endings that replace each other. */
const ENDING_GROUPS: Partial<Record<LanguageCode, string[][]>> = inflectionData;
const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 5;
export const ALL_LANGUAGES: LanguageMask = -1;

/** Per ending, the endings that replace it and the language in which they do. */
const getReplacements = createLazyGetter(() => {
  const replacements = new Map<string, Map<string, LanguageMask>>();
  for (const language of LANGUAGE_CODES) {
    for (const endings of ENDING_GROUPS[language] ?? []) {
      for (const ending of endings) {
        const masks = replacements.get(ending) ?? new Map<string, LanguageMask>();
        for (const other of endings)
          masks.set(other, (masks.get(other) ?? 0) | getLanguageMask(language));
        masks.delete(ending);
        replacements.set(ending, masks);
      }
    }
  }
  return replacements;
});

/** Returns the words of `index` that `word` equals or inflects; the equal word comes first. */
export function findWordForms(index: TermIndex, word: string): WordForm[] {
  const masksByKey = new Map<string, LanguageMask>();
  const isForeignTerm =
    index.senses.has(word) &&
    !((index.vocabulary.get(word)?.languageMask ?? 0) & getLanguageMask('en'));
  for (
    let stemLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH);
    stemLength <= word.length;
    stemLength++
  ) {
    const stem = word.slice(0, stemLength);
    getReplacements()
      .get(word.slice(stemLength))
      ?.forEach((endingMask, ending) => {
        const key = stem + ending;
        // A term of another language is no English singular: the Italian "pepe" is not "pepes".
        const allowedMask =
          isForeignTerm && key === `${word}s` ? ~getLanguageMask('en') : ALL_LANGUAGES;
        const languageMask =
          (index.vocabulary.get(key)?.languageMask ?? 0) & endingMask & allowedMask;
        if (languageMask) masksByKey.set(key, (masksByKey.get(key) ?? 0) | languageMask);
      });
  }
  const forms = Array.from(masksByKey, ([key, languageMask]) => ({
    key,
    languageMask,
    isInflected: true,
  }));
  const isIndexed = index.vocabulary.has(word) || index.senses.has(word);
  return isIndexed
    ? [{ key: word, languageMask: ALL_LANGUAGES, isInflected: false }, ...forms]
    : forms;
}
