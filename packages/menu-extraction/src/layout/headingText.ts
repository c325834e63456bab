import { capitalize, foldText } from '@dishvane/core';
import { getFoodTextFeatures, isKnownWord } from '@dishvane/food-analysis';
import { distance } from 'fastest-levenshtein';

import { countLetters, getUpperCaseShare } from '../text/characters';
import { hasCue, listCueWords } from '../text/cues';
import type { Segment } from './segments';

/** Headings are often in display type, which OCR misreads at a high confidence. */
const MIN_UNKNOWN_WORD_CONFIDENCE = 0.97;
const MIN_KNOWN_COVERAGE = 0.6;
const MIN_LETTER_COUNT = 4;
const MIN_MISSPELLED_LENGTH = 7;
const MAX_LOST_LETTER_COUNT = 3;
const INITIALS = 'abcdefghijklmnopqrstuvwxyz';

const HEADING_WORDS = listCueWords('heading').map((text) => ({ text, key: foldText(text) }));

/** Returns the common heading that `word` is, except for one letter or its decorated first ones. */
function findCommonHeading(word: string): string | undefined {
  const wordKey = foldText(word);
  if (wordKey.length < MIN_LETTER_COUNT || isKnownWord(word)) return undefined;
  const completions = Array.from(INITIALS, (initial) => initial + word.toLowerCase()).filter(
    isKnownWord
  );
  const heading =
    HEADING_WORDS.find(
      ({ key }) =>
        (key.endsWith(wordKey) &&
          key.length - wordKey.length <= Math.min(MAX_LOST_LETTER_COUNT, key.length / 3)) ||
        (key.length >= MIN_MISSPELLED_LENGTH && distance(key, wordKey) <= key.length / 5)
    )?.text ?? (completions.length === 1 && /^\p{Ll}/u.test(word) ? completions[0] : undefined);
  return heading && (getUpperCaseShare(word) > 0.5 ? heading.toUpperCase() : capitalize(heading));
}

/** Returns the text of `heading` with its misread words repaired or omitted. It can be empty. */
export function readHeading({ text, line }: Segment): { text: string; isPartial: boolean } {
  if (!line.sourceCorners) return { text, isPartial: false };
  const isKnownPhrase = getFoodTextFeatures(text).knownCoverage === 1;
  const words = text.split(' ').flatMap((word) => {
    const repairedWord = word.replace(/\p{L}+/gu, (run) => findCommonHeading(run) ?? run);
    const { confidence = line.confidence } = line.words?.find((other) => other.text === word) ?? {};
    const isFragment =
      word === text && (countLetters(word) < MIN_LETTER_COUNT - 1 || /^\p{Ll}/u.test(word));
    const isRead =
      (confidence >= MIN_UNKNOWN_WORD_CONFIDENCE && !isFragment) ||
      countLetters(word) === 0 ||
      isKnownPhrase ||
      (word !== text && word.length > 2 && isKnownWord(word)) ||
      getFoodTextFeatures(repairedWord).knownCoverage >= MIN_KNOWN_COVERAGE;
    return isRead ? [repairedWord] : [];
  });
  const heading = words.join(' ').replace(/^& | &$/g, '');
  const isMostlyRead = countLetters(heading) > countLetters(text) / 2;
  const isPartial = words.length < text.split(' ').length;
  // The omitted word may limit a claim, as in "Vegan options".
  const isDoubtfulClaim = isPartial && hasCue(foldText(heading), 'diet');
  const isInformative = isMostlyRead || getFoodTextFeatures(heading).foodCoverage > 0;
  return { text: isInformative && !isDoubtfulClaim ? heading : '', isPartial };
}
