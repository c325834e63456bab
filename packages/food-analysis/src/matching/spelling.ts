import { distance } from 'fastest-levenshtein';

import { findMaxBy } from '../collections';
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
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщыьэюя',
  'αβγδεζηθικλμνξοπρστυφχψω',
];
/** A word in this many names is common enough to be the likeliest reading of a short misprint. */
const MIN_COMMON_NAME_COUNT = 6;
/** Per kind of slip, the shortest misprint that is read as a common word and as any word. */
const MIN_LENGTHS = {
  doubledLetter: { common: 3, any: 5 },
  missingLetter: { common: 3, any: 6 },
  otherEdit: { common: 5, any: 7 },
};
const MIN_CONFUSED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 10;
/** A shorter word one edit away from a term may well be another word. */
const MIN_CERTAIN_LENGTH = 8;

interface Correction {
  word: string;
  isCertain: boolean;
}

function replaceLetters(word: string, sourceLetters: string, targetLetters: string): string {
  return Array.from(word, (letter) => targetLetters[sourceLetters.indexOf(letter)] ?? letter).join(
    ''
  );
}

/** Returns the spellings that differ from `word` by one systematic confusion of letters. */
function listConfusedSpellings(word: string): string[] {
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

function removeDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function addToGroup(groups: Map<string, string[]>, key: string, word: string): void {
  const group = groups.get(key);
  if (group) group.push(word);
  else groups.set(key, [word]);
}

/** Groups the vocabulary by its spelling without double letters, and by first letter and length. */
const getSpellingIndex = memoizeByKey((index: TermIndex) => {
  const wordsBySkeleton = new Map<string, string[]>();
  const longWordsByShape = new Map<string, string[]>();
  for (const word of index.vocabulary.keys()) {
    addToGroup(wordsBySkeleton, removeDoubleLetters(word), word);
    if (word.length >= MIN_TWO_EDIT_LENGTH)
      addToGroup(longWordsByShape, word.charAt(0) + word.length, word);
  }
  return { wordsBySkeleton, longWordsByShape };
});

/** Returns `word` with each letter of its alphabet in place of `removedCount` letters, anywhere. */
function listSplices(word: string, removedCount: number): string[] {
  const alphabet = ALPHABETS.find((letters) => letters.includes(word.charAt(1))) ?? '';
  const splices: string[] = [];
  for (let at = 0; at <= word.length - removedCount; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at + removedCount)];
    for (const letter of alphabet) splices.push(before + letter + after);
    if (removedCount > 0)
      splices.push(before + after, before + after.charAt(0) + word.charAt(at) + after.slice(1));
  }
  return splices;
}

function getNameCount(index: TermIndex, word: string, languageMask: LanguageMask): number {
  const usage = index.vocabulary.get(word);
  return usage && usage.languageMask & languageMask ? usage.nameCount : 0;
}

/** Returns the word that `word` is apart from confused or doubled letters. */
export function findRespelling(
  index: TermIndex,
  word: string,
  languageMask: LanguageMask
): string | undefined {
  const confusedSpellings = listConfusedSpellings(word).filter(
    (spelling) =>
      /\d/.test(word) ||
      spelling.length >=
        Math.min(Math.max(word.length, MIN_CONFUSED_LENGTH), MIN_LENGTHS.doubledLetter.any)
  );
  return (
    confusedSpellings.find((spelling) => getNameCount(index, spelling, languageMask) > 0) ??
    selectWord(index, [removeDoubleLetters(word)], word, languageMask, MIN_LENGTHS.doubledLetter) ??
    confusedSpellings.find(
      (spelling) => getNameCount(index, spelling.replace(/(?:e?s|n)$/, ''), languageMask) > 0
    )
  );
}

/** Returns the commonest word that has one of `skeletons` and that `word` is long enough for. */
function selectWord(
  index: TermIndex,
  skeletons: readonly string[],
  word: string,
  languageMask: LanguageMask,
  minLengths: { common: number; any: number }
): string | undefined {
  if (word.length < minLengths.common) return undefined;
  const { wordsBySkeleton } = getSpellingIndex(index);
  const minNameCount = word.length >= minLengths.any ? 1 : MIN_COMMON_NAME_COUNT;
  const candidates = skeletons
    .filter((skeleton) => wordsBySkeleton.has(skeleton))
    .flatMap((skeleton) => wordsBySkeleton.get(skeleton) ?? [])
    .filter((candidate) => getNameCount(index, candidate, languageMask) >= minNameCount);
  return findMaxBy(candidates, (candidate) => getNameCount(index, candidate, languageMask));
}

function findTwoEditWord(
  index: TermIndex,
  word: string,
  languageMask: LanguageMask
): string | undefined {
  if (word.length < MIN_TWO_EDIT_LENGTH) return undefined;
  return [1, 2, 0, -1]
    .flatMap(
      (extraLength) =>
        getSpellingIndex(index).longWordsByShape.get(
          word.charAt(0) + (word.length + extraLength)
        ) ?? []
    )
    .find(
      (candidate) =>
        getNameCount(index, candidate, languageMask) > 0 && distance(word, candidate) <= 2
    );
}

/** Returns the likeliest word of `languageMask` within one edit of `word`, or two if it is long. */
export function findNearestWord(
  index: TermIndex,
  word: string,
  languageMask: LanguageMask
): Correction | undefined {
  const skeleton = removeDoubleLetters(word);
  const completedWord = selectWord(
    index,
    listSplices(skeleton, 0),
    word,
    languageMask,
    MIN_LENGTHS.missingLetter
  );
  const nearestWord =
    completedWord ??
    selectWord(index, listSplices(skeleton, 1), word, languageMask, MIN_LENGTHS.otherEdit) ??
    findTwoEditWord(index, word, languageMask);
  if (!nearestWord) return undefined;
  const isCommonCompletion =
    completedWord !== undefined &&
    word.length > MIN_LENGTHS.missingLetter.common &&
    getNameCount(index, completedWord, languageMask) >= MIN_COMMON_NAME_COUNT;
  return {
    word: nearestWord,
    isCertain: isCommonCompletion || nearestWord.length >= MIN_CERTAIN_LENGTH,
  };
}
