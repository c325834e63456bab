import { listTypicalAllergens } from '../knowledge/contents';
import { getFood } from '../knowledge/foods';
import { getMenuTermIndex } from '../lexicon/terms';
import type { WordList } from './words';

/** Matching rejoins the halves of a longer word. */
const MAX_KEY_LENGTH = 7;
/** The letters that OCR reads as the digits 0 to 9. A 1 stands for either l or i. */
const DIGIT_LOOKALIKES = ['olzeasbtbg', 'oizeasbtbg'];

function isAllergenKey(key: string, { language }: WordList): boolean {
  const senses = getMenuTermIndex().senses.get(key) ?? [];
  return senses.some((sense) => {
    const food = sense.language === language ? getFood(sense.value.id) : undefined;
    return food && food.kind !== 'dish' && listTypicalAllergens(food).length > 0;
  });
}

/** Returns the pairs of words that may be one allergenic food, which OCR split: "cr ab". */
function listSpacedWords(wordList: WordList): string[] {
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

/** Returns the words that may be an allergenic food with a letter read as a digit: "e9g". */
function listWordsWithDigits(wordList: WordList): string[] {
  return (wordList.text.match(/\b[a-z]{0,12}\d[a-z]{0,12}\b/gi) ?? []).filter(
    (text) =>
      text.length > 2 &&
      DIGIT_LOOKALIKES.some((letters) =>
        isAllergenKey(
          text.toLowerCase().replace(/\d/, (digit) => letters.charAt(Number(digit))),
          wordList
        )
      )
  );
}

/** Returns the allergenic foods that a space or a digit may have split. */
export function listSplitWords(wordList: WordList): string[] {
  return [...listSpacedWords(wordList), ...listWordsWithDigits(wordList)];
}
