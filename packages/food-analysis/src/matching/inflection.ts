import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import inflectionData from '../../data/lexicon/inflections.json' with { type: 'json' };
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
export const ALL_LANGUAGES: LanguageMask = -1;

function listInflections(word: string, endings: readonly string[]): string[] {
  return endings
    .filter((ending) => word.length - ending.length >= MIN_STEM_LENGTH && word.endsWith(ending))
    .flatMap((ending) => {
      const stem = word.slice(0, word.length - ending.length);
      return endings.filter((other) => other !== ending).map((other) => stem + other);
    });
}

/** Returns the words of `index` that `word` equals or inflects; the equal word comes first. */
export function findWordForms(index: TermIndex, word: string): WordForm[] {
  const masksByKey = new Map<string, LanguageMask>();
  for (const language of LANGUAGE_CODES) {
    const languageMask = getLanguageMask(language);
    for (const endings of ENDING_GROUPS[language] ?? []) {
      for (const key of listInflections(word, endings)) {
        if ((index.vocabulary.get(key) ?? 0) & languageMask) {
          masksByKey.set(key, (masksByKey.get(key) ?? 0) | languageMask);
        }
      }
    }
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
