import { isPresent } from '@dishvane/core';

import type { Leaf } from '../composition/leaves';
import { containsFood } from '../knowledge/contents';
import { getFood, hasRole, isKindOf } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';
import type { Word } from '../parsing/words';

const ANIMAL_PATTERN = /\b(beef|veal|pork|lamb|chicken) (?!(?:and|in|on|with|stock|broth)\b)/;
const MIN_PROPER_NAME_WORD_COUNT = 2;

/** Drops the usual animal from the name of a cut that another supplies: "lomo de bacalao". */
export function removeReplacedAnimal(word: Word, leaves: readonly Leaf[]): Word {
  const { food } = word;
  const [sense] = word.senses;
  const animal = getFood(ANIMAL_PATTERN.exec(food?.name ?? '')?.[1] ?? '');
  if (!food || !sense || !animal || !containsFood(food, animal.id)) return word;
  if (isNamedIn(animal, sense.name, sense.language)) return word;
  const hasAnimal = leaves.some(
    (leaf) =>
      isPresent(leaf) &&
      isKindOf(leaf.ingredient, animal.id) &&
      !leaf.path.some((part) => hasRole(part.food, 'stock'))
  );
  return hasAnimal
    ? word
    : { ...word, food: { ...food, name: food.name.replace(ANIMAL_PATTERN, '') } };
}

/** Returns whether the word is a lone letter, or a number that counts nothing. */
export function isStrayWord(word: Word, wordIndex: number, words: readonly Word[]): boolean {
  const [previous, next] = [words[wordIndex - 1], words[wordIndex + 1]];
  if ([previous, next].some((other) => other?.kind === 'punctuation')) return false;
  if (word.kind === 'number') return !next || (word.key === '1' && next.food !== undefined);
  return /^[a-z]$/.test(word.key) && word.senses.length === 0 && previous?.kind !== 'number';
}

/** Returns the index of the proper name that ends `words`: "Insalata caprese Pink Door". */
export function findProperNameIndex(words: readonly Word[]): number {
  const startIndex =
    words.findLastIndex(
      ({ text, food, claim, operator, modifier, isCompoundPart }) =>
        !/^[A-Z]/.test(text) ||
        isCompoundPart ||
        (food ?? claim ?? operator ?? modifier?.method ?? modifier?.isNoun)
    ) + 1;
  const nameWords = words.slice(startIndex);
  const isProperName =
    nameWords.length >= MIN_PROPER_NAME_WORD_COUNT && nameWords.some(({ modifier }) => !modifier);
  return isProperName ? startIndex : words.length;
}
