import type { LanguageCode } from '@dishvane/core';

import neutralSuffixData from '../../data/lexicon/neutral-suffixes.json' with { type: 'json' };
import { getMenuTermIndex } from '../lexicon/terms';
import type { Names } from '../matching/termIndex';
import { getSpelling } from '../matching/tokenize';
import type { Word } from './words';

/** Endings of verbs, adverbs, adjectives and abstract nouns. */
const NEUTRAL_SUFFIXES: Names = neutralSuffixData;
const MIN_STEM_LENGTH = 3;
/**
 * Katakana, and the Han characters that Unicode lists under the radicals of food names: tree, cow,
 * dog, melon, grain, bamboo, rice, sheep, meat, grass, insect, bean, pig, wine, food, fish, bird,
 * deer and wheat.
 */
const FOOD_CHARACTER_PATTERN =
  /[\u30a1-\u30fa\u6728-\u6b1f\u725b-\u7383\u74dc-\u74e5\u79be-\u7a73\u7af9-\u7cf7\u7f8a-\u7fbc\u8089-\u81e2\u8278-\u864c\u866b-\u883f\u8c46-\u8c77\u9149-\u91c5\u98df-\u9995\u9b5a-\u9eba]/;

function startsWithFood({ key }: Word, stemLength: number): boolean {
  return [
    key.slice(0, stemLength),
    `${key.slice(0, stemLength)}e`,
    `${key.slice(0, stemLength - 1)}y`,
  ].some((stem) =>
    getMenuTermIndex()
      .senses.get(stem)
      ?.some(({ value }) => value.kind === 'food')
  );
}

/** Returns whether the form of an unknown word in a sentence shows that it names no food. */
export function isProseWord(word: Word, language: LanguageCode, isPhraseStart: boolean): boolean {
  if (word.senses.length > 0 || word.isCompoundPart || word.isApproximate) return false;
  if (word.kind === 'character' && (language === 'zh' || language === 'ja')) {
    const mayBeKanaName = isPhraseStart && /^[\u3041-\u3096]+$/.test(word.text);
    return !mayBeKanaName && !FOOD_CHARACTER_PATTERN.test(word.text);
  }
  const spelling = getSpelling(word.text);
  const minStemLength = word.kind === 'character' ? 0 : MIN_STEM_LENGTH;
  return (NEUTRAL_SUFFIXES[language] ?? []).some((suffix) => {
    const stemLength = spelling.length - suffix.length;
    return (
      stemLength >= minStemLength && spelling.endsWith(suffix) && !startsWithFood(word, stemLength)
    );
  });
}
