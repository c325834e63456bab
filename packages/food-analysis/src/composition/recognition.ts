import { removeDuplicates } from '../collections';
import { hasRole, isRecipe } from '../knowledge/foods';
import type { ParsedItem } from '../parsing/parseItem';
import type { Field } from '../parsing/phrases';
import { isUnknownWord, type Word } from '../parsing/words';
import type { Mention } from './mentions';

/** A shorter word one edit away from a food may well be another word. */
const MIN_TRUSTED_APPROXIMATION_LENGTH = 8;

function listWords({ phrases }: ParsedItem, ...fields: Field[]): Word[] {
  return phrases
    .filter(({ field, status }) => fields.includes(field) && status !== 'offered')
    .flatMap((phrase) => phrase.words);
}

function isDoubtfulWord(word: Word): boolean {
  return (
    isUnknownWord(word) ||
    (word.isApproximate &&
      Math.max(word.key.length, word.senses[0]?.name.length ?? 0) <
        MIN_TRUSTED_APPROXIMATION_LENGTH)
  );
}

/** Returns the printed words that may name a food and were not understood. */
export function findUnknownWords(parsed: ParsedItem, head: Mention | undefined): string[] {
  const names = [listWords(parsed, 'name'), listWords(parsed, 'alternateName')];
  // The two names of a bilingual menu say the same, so one that is understood is enough.
  const isNameUnderstood = names.some(
    (words) => words.some(({ food }) => food) && !words.some(isDoubtfulWord)
  );
  const otherWords = listWords(parsed, 'description', 'statement');
  const words = [...(isNameUnderstood ? [] : names.flat()), ...otherWords];
  const unknownWords = removeDuplicates(words.filter(isDoubtfulWord).map(({ text }) => text));
  // "Chef's special" under "Pizza" is a pizza whose toppings are unknown.
  const isUninformative =
    head !== undefined && ![...names.flat(), ...otherWords].some(({ food }) => food);
  return unknownWords.length === 0 && isUninformative ? [parsed.nameWords.text] : unknownWords;
}

/** Returns whether `head` says what the dish is, rather than what seasons an unknown dish. */
export function isRecognizedDish(parsed: ParsedItem, head: Mention | undefined): boolean {
  if (!head || !parsed.nameWords.words.some(({ kind }) => kind !== 'punctuation')) return false;
  const { food, phrase, word } = head;
  if (phrase.field === 'section')
    return food.kind === 'dish' || hasRole(food, 'drink', 'bread', 'starch');
  const nameWords = listWords(parsed, 'name');
  const foodCount = listWords(parsed, 'name', 'alternateName', 'description').filter(
    (other) => other.food
  ).length;
  if (foodCount > 1) return true;
  const unknownCount = nameWords.filter(isUnknownWord).length;
  if (word.isApproximate) return unknownCount === 0 && !isDoubtfulWord(word);
  return unknownCount === 0 || isRecipe(food) || !hasRole(food, 'seasoning', 'fat');
}
