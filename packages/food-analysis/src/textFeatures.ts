import type { AllergenId } from '@dishvane/core';

import { removeDuplicates } from './collections';
import { isRecipe } from './knowledge/foods';
import { getMenuTermIndex } from './lexicon/terms';
import { countLanguageVotes, type LanguageVotes } from './matching/languageVotes';
import { getWordFormFinder } from './matching/resolveWord';
import { createKey, tokenizeText } from './matching/tokenize';
import { memoizeByKey } from './memoize';
import { MAX_FIELD_LENGTH, readWords, type Word } from './parsing/words';

interface FoodTextFeatures {
  /** The share of the letters, from 0 to 1, in names of foods and in words that describe food. */
  foodCoverage: number;
  /** The share of the letters in any known word, ordinary menu prose included. */
  knownCoverage: number;
  /** Dishes and drinks. */
  dishTermCount: number;
  /** Ingredients, sauces and other components. */
  ingredientTermCount: number;
  headingTermCount: number;
  /** Words such as "with", "and" and "in". */
  connectorTermCount: number;
  /** Per language, the number of words that are words of it. A word can vote for several. */
  languageVotes: LanguageVotes;
}

function isDishTerm({ food }: Word): boolean {
  return food?.kind === 'dish' || food?.role === 'drink';
}

const computeFeatures = memoizeByKey((text: string): FoodTextFeatures => {
  const words = readWords(text).words.filter(({ kind }) => kind === 'word' || kind === 'character');
  const countLetters = (selectedWords: Word[]) =>
    selectedWords.reduce((sum, { key }) => sum + key.length, 0);
  const getCoverage = (isCovered: (word: Word) => unknown) =>
    countLetters(words.filter(isCovered)) / (countLetters(words) || 1);
  const countWords = (isCounted: (word: Word) => unknown) => words.filter(isCounted).length;
  return {
    foodCoverage: getCoverage((word) => word.food ?? word.modifier ?? word.claim),
    knownCoverage: getCoverage((word) => word.senses.length > 0),
    dishTermCount: countWords(isDishTerm),
    ingredientTermCount: countWords((word) => word.food && !isDishTerm(word)),
    headingTermCount: countWords(({ senses }) =>
      senses.some(({ value }) => value.kind === 'heading')
    ),
    connectorTermCount: countWords(({ operator }) =>
      ['with', 'and', 'or', 'in', 'on', 'a_la'].includes(operator ?? '')
    ),
    languageVotes: countLanguageVotes(getMenuTermIndex(), tokenizeText(text)),
  };
});

/** Measures the food vocabulary in the first 2,000 characters of `text`. Results are cached. */
export function getFoodTextFeatures(text: string): Readonly<FoodTextFeatures> {
  return computeFeatures(text.slice(0, MAX_FIELD_LENGTH));
}

/** Returns the allergens that `text` names, as in a legend. A negated word names none. */
export function findAllergensInText(text: string): AllergenId[] {
  const { words } = readWords(text);
  return removeDuplicates(
    words.flatMap(({ allergenWord, food }, wordIndex) => {
      const isNegated =
        words[wordIndex - 1]?.operator === 'without' ||
        words[wordIndex + 1]?.operator === 'without_postfix';
      if (isNegated) return [];
      return allergenWord?.allergens ?? (food && !isRecipe(food) ? food.allergens : []);
    })
  );
}

/** Returns whether `word`, or a word that it inflects, occurs in any language of the vocabulary. */
export function isKnownWord(word: string): boolean {
  return getWordFormFinder(getMenuTermIndex())(createKey(word)).length > 0;
}
