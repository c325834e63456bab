import type { LanguageCode } from '@dishvane/core';

import { memoizeByKey } from '../memoize';
import { isCompounding, splitCompound, type CompoundPart } from './compounds';
import { findWordForms, type WordForm } from './inflection';
import { findNearestWord, findRespelling } from './spelling';
import { getLanguageMask, type TermIndex } from './termIndex';

/** A printed word, or one part of a compound. `forms` is empty when it is unknown. */
export interface WordPart {
  key: string;
  forms: WordForm[];
  /** True when `forms` come from a similar word that may not be the printed one. */
  isApproximate: boolean;
}

const MAX_WORD_LENGTH = 60;

const MIN_COMPOUND_LENGTH = 5;
/** From this length, a word is tried as a German or Dutch compound on a menu in any language. */
const MIN_FOREIGN_COMPOUND_LENGTH = 9;
/** German adjectives of towns and vineyards, which are no compounds: "Niersteiner" has no kidney. */
const TOPONYM_PATTERN = /...(?:stein|heim|bach|berg|haus|hausen|dorf|thal|feld|hof|brunn|wald)er$/;

export const getWordFormFinder = memoizeByKey((index: TermIndex) =>
  memoizeByKey((word: string) => findWordForms(index, word))
);

function listCompoundSplits(index: TermIndex, word: string, language: LanguageCode) {
  if (word.length < MIN_COMPOUND_LENGTH || TOPONYM_PATTERN.test(word)) return [];
  const languages = new Set<LanguageCode>(
    word.length >= MIN_FOREIGN_COMPOUND_LENGTH ? [language, 'en', 'de', 'nl'] : [language]
  );
  const splits = Array.from(languages, (candidate) => splitCompound(index, word, candidate));
  const germanSpelling = word.replace(/([aou])e/g, '$1').replace(/(?<=so|klo|wei|spie)b/g, 'ss');
  return language === 'de' && germanSpelling !== word
    ? [...splits, splitCompound(index, germanSpelling, language)]
    : splits;
}

function resolveWord(index: TermIndex, word: string, language: LanguageCode): WordPart[] {
  const getForms = getWordFormFinder(index);
  const createWhole = (forms: WordForm[], isApproximate = false) => [
    { key: word, forms, isApproximate },
  ];
  const createParts = (parts: CompoundPart[]) =>
    parts.map(({ key, isKnown }) => ({
      key,
      forms: isKnown ? getForms(key) : [],
      isApproximate: false,
    }));
  if (word.length > MAX_WORD_LENGTH) return createWhole([]);

  const languageMask = getLanguageMask(language) | getLanguageMask('en');
  const forms = getForms(word);
  if (forms.some((form) => form.languageMask & languageMask && index.senses.has(form.key))) {
    return createWhole(forms);
  }
  const isVocabularyWord = forms.some((form) => form.languageMask & languageMask);
  const respelling =
    isVocabularyWord || index.senses.has(word)
      ? undefined
      : findRespelling(index, word, languageMask);
  if (respelling) return createWhole([...getForms(respelling), ...forms]);

  const nearestWord = forms.some(({ key }) => key === word || index.senses.has(key))
    ? undefined
    : findNearestWord(index, word, languageMask);
  const isForeignTerm = index.senses.has(word) && word.length > MIN_COMPOUND_LENGTH;
  const maySplit = isCompounding(language) || !(nearestWord ?? isForeignTerm);
  const splits = maySplit ? listCompoundSplits(index, word, language) : [];
  const fullSplit = splits.find((parts) => parts.length > 0 && parts.every((part) => part.isKnown));
  if (fullSplit) return createParts(fullSplit);
  if (nearestWord) return createWhole(getForms(nearestWord.word), !nearestWord.isCertain);
  if (isForeignTerm) return createWhole(forms);
  return splits[0]?.length ? createParts(splits[0]) : createWhole(forms);
}

/**
 * Returns, per index and language, a cached function that reads a folded word as the first of:
 * a term or its inflection, a misread term, a compound, the nearest word, a partly known compound.
 */
export const getWordResolver = memoizeByKey((index: TermIndex) =>
  memoizeByKey((language: LanguageCode) =>
    memoizeByKey((word: string) => resolveWord(index, word, language))
  )
);
