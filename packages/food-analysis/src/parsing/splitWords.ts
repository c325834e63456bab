import { getIngredient } from '../knowledge/ingredients';
import { getMenuTermIndex } from '../lexicon/terms';
import type { WordList } from './words';

/** Matching rejoins the halves of a longer word. */
const MAX_KEY_LENGTH = 7;

function isAllergenKey(key: string, { language }: WordList): boolean {
  const senses = getMenuTermIndex().senses.get(key) ?? [];
  return senses.some(
    (sense) => sense.language === language && getIngredient(sense.value.id)?.allergens.length
  );
}

/** Returns the pairs of words that may be one allergenic food, which OCR split: "cr ab". */
export function listSplitWords(wordList: WordList): string[] {
  const { words, text } = wordList;
  return words.flatMap((word, wordIndex) => {
    const next = words[wordIndex + 1];
    if (word.kind !== 'word' || next?.kind !== 'word' || next.start !== word.end + 1) return [];
    const key = word.key + next.key;
    const isSplit =
      key.length <= MAX_KEY_LENGTH &&
      !(word.operator && next.operator) &&
      !isAllergenKey(word.key, wordList) &&
      [key, key.replace(/[sn]$/, '')].some((candidate) => isAllergenKey(candidate, wordList));
    return isSplit ? text.slice(word.start, next.end) : [];
  });
}
