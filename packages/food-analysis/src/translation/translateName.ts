import { capitalize, foldText } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import type { OperatorId } from '../lexicon/schema';
import { isHeadInitial, isUnknownWord, type Word, type WordList } from '../parsing/words';
import { findProperNameIndex, isStrayWord, removeReplacedAnimal } from './nameWords';
import { translatePhrase } from './translatePhrase';

/** A longer name is running text, which a word-for-word translation would garble. */
const MAX_NAME_WORD_COUNT = 60;
const OPERATOR_GLOSSES: Partial<Record<OperatorId, string>> = {
  with: 'with',
  with_postfix: 'and',
  and: 'and',
  or: 'or',
  in: 'in',
  on: 'on',
  without: 'without',
  instead_of: 'instead of',
  made_from: 'of',
  choice: 'with a choice of',
};
const PUNCTUATION_GLOSSES: Partial<Record<string, string>> = {
  '、': ',',
  '・': '',
  '【': '(',
  '】': ')',
  '。': '.',
};

function getConnectorGloss(words: readonly Word[], wordIndex: number): string | undefined {
  const { kind, key = '', operator } = words[wordIndex] ?? {};
  if (kind === 'punctuation') return PUNCTUATION_GLOSSES[key] ?? key;
  if (operator !== 'a_la') return operator && OPERATOR_GLOSSES[operator];
  const food = words.slice(wordIndex + 1, wordIndex + 3).find((word) => !word.operator)?.food;
  return food && food.kind !== 'dish' && wordIndex > 0 ? 'with' : undefined;
}

function translateWords({ words, language }: WordList): string {
  const segments: string[] = [];
  let phraseStart = 0;
  for (let wordIndex = 0; wordIndex <= words.length; wordIndex++) {
    const connector = wordIndex < words.length ? getConnectorGloss(words, wordIndex) : '';
    if (connector === undefined) continue;
    segments.push(translatePhrase(words.slice(phraseStart, wordIndex), language), connector);
    phraseStart = wordIndex + 1;
  }
  return capitalize(
    segments
      .filter(Boolean)
      .join(' ')
      .replace(/ (?=[,.:;!?)\]])|(?<=[([]) | ?\( ?\)|^(?:and|or) | (?:with|and|or|in|on)$/g, '')
  );
}

function isEnglish({ words, language }: WordList): boolean {
  return (
    language === 'en' &&
    words.every(
      ({ senses, food, operator }) =>
        !(food ?? operator) ||
        senses.length === 0 ||
        senses.some((sense) => sense.language === 'en')
    )
  );
}

/** Returns the English name of the dish, or null where the printed name is English or unknown. */
export function translateName({ item, parsed, head, leaves }: ComposedDish): string | null {
  const { nameWords, phrases } = parsed;
  const hasEnglishAlternate = phrases.some(
    ({ field, language, words }) =>
      field === 'alternateName' && language === 'en' && words.some(({ food }) => food)
  );
  if (hasEnglishAlternate && nameWords.language !== 'en') return item.alternateName ?? null;
  const { words } = nameWords;
  const knownCount = words.filter(({ food, modifier, claim }) => food ?? modifier ?? claim).length;
  const isUnderstood =
    words.some(({ food }) => food) &&
    words.filter(isUnknownWord).length <= Math.ceil(knownCount / 3);
  if (words.length > MAX_NAME_WORD_COUNT || isEnglish(nameWords) || !isUnderstood) return null;
  // "De jamón" under "Croquetas" is "Ham croquettes".
  const isFilling =
    head?.phrase.field === 'section' &&
    head.food.kind === 'dish' &&
    words.every(({ food, operator }) => food ?? operator === 'of');
  const sectionWords = isFilling ? [head.word] : [];
  const properNameIndex = findProperNameIndex(words);
  const dishWords = words
    .filter(
      (word, wordIndex) => wordIndex < properNameIndex && !isStrayWord(word, wordIndex, words)
    )
    .map((word) => (knownCount > 1 ? removeReplacedAnimal(word, leaves) : word));
  const translation = translateWords({
    ...nameWords,
    words: isHeadInitial(nameWords.language)
      ? [...sectionWords, ...dishWords]
      : [...dishWords, ...sectionWords],
  });
  const properName = words.slice(properNameIndex).map(({ text }) => capitalize(text.toLowerCase()));
  const englishName = [translation, ...properName].join(' ');
  return englishName && foldText(englishName) !== foldText(item.name) ? englishName : null;
}
