import { distance } from 'fastest-levenshtein';

import { memoizeByKey } from '../memoize';
import type { LanguageMask, TermIndex } from './termIndex';

/** Printed and intended letters: OCR confusions, and umlauts typed as two letters. */
const CONFUSIONS = (
  'l:i i:l 1:l 1:i 0:o 5:s |:l |:i !:l !:i rn:m m:rn vv:w cl:d ii:u ae:a oe:o ue:u b:ss c:e ' +
  'ri:n l:t q:g 0: 1: 5:'
)
  .split(' ')
  .map((pair) => ({ printed: pair.replace(/:.*/, ''), intended: pair.replace(/.*:/, '') }));
/** Folded letters of equal shape in upper or lower case, position by position. */
const LATIN_HOMOGLYPHS = 'abcehkmoptxy';
const CYRILLIC_HOMOGLYPHS = 'авсенкмортху';
const MIN_EDIT_WORD_LENGTH = 6;
const MIN_ANY_EDIT_WORD_LENGTH = 7;
const MIN_TWO_EDIT_WORD_LENGTH = 11;

function replaceLetters(word: string, sourceLetters: string, targetLetters: string): string {
  return Array.from(word, (letter) => targetLetters[sourceLetters.indexOf(letter)] ?? letter).join(
    ''
  );
}

/** Returns the spellings that differ from `word` by one systematic confusion of letters. */
export function listConfusedSpellings(word: string): string[] {
  const spellings = new Set([
    replaceLetters(word, '015', 'ols'),
    replaceLetters(word, '015', 'ois'),
  ]);
  if (/[a-z]/.test(word) && /[а-я]/.test(word)) {
    spellings.add(replaceLetters(word, CYRILLIC_HOMOGLYPHS, LATIN_HOMOGLYPHS));
    spellings.add(replaceLetters(word, LATIN_HOMOGLYPHS, CYRILLIC_HOMOGLYPHS));
  }
  for (const { printed, intended } of CONFUSIONS) {
    for (let at = word.indexOf(printed); at >= 0; at = word.indexOf(printed, at + 1)) {
      spellings.add(word.slice(0, at) + intended + word.slice(at + printed.length));
      spellings.add(word.replaceAll(printed, intended));
    }
  }
  spellings.delete(word);
  return [...spellings];
}

function listDoublings(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at + 1) + letter + word.slice(at + 1)
  );
}

/** Returns the spellings with a double letter added, removed or moved, or two letters transposed. */
export function listTypingVariants(word: string): string[] {
  const singleSpellings = Array.from(
    word.matchAll(/(.)\1/g),
    ({ index }) => word.slice(0, index) + word.slice(index + 1)
  );
  const transpositions = Array.from(
    word.slice(2),
    (letter, at) => word.slice(0, at + 1) + letter + word.charAt(at + 1) + word.slice(at + 3)
  );
  return [
    ...singleSpellings,
    ...[word, ...singleSpellings].flatMap(listDoublings),
    ...transpositions,
  ];
}

const getWordBuckets = memoizeByKey((index: TermIndex) => {
  const buckets = new Map<string, [string, LanguageMask][]>();
  for (const entry of index.vocabulary) {
    const bucketKey = entry[0].charAt(0) + entry[0].length;
    const bucket = buckets.get(bucketKey);
    if (bucket) bucket.push(entry);
    else buckets.set(bucketKey, [entry]);
  }
  return buckets;
});

/** Returns the nearest word of `languageMask` with the same first letter, within one or two edits. */
export function findNearestWord(
  index: TermIndex,
  word: string,
  languageMask: LanguageMask
): string | undefined {
  if (word.length < MIN_EDIT_WORD_LENGTH) return undefined;
  let nearestWord: string | undefined;
  let maxDistance = word.length < MIN_TWO_EDIT_WORD_LENGTH ? 1 : 2;
  for (const length of [word.length + 1, word.length, word.length - 1]) {
    // In a short word, only a missing letter is likelier than another word.
    if (length <= word.length && word.length < MIN_ANY_EDIT_WORD_LENGTH) continue;
    for (const [candidate, mask] of getWordBuckets(index).get(word.charAt(0) + length) ?? []) {
      const editDistance = mask & languageMask ? distance(word, candidate) : Infinity;
      if (editDistance > maxDistance) continue;
      nearestWord = candidate;
      maxDistance = editDistance - 1;
    }
  }
  return nearestWord;
}
