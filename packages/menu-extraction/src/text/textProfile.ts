import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { extractAnnotations } from './annotations';
import {
  countLetters,
  countMatches,
  getBracketDepth,
  getMainScript,
  getUpperCaseShare,
} from './characters';
import { endsWithCue, hasCue, hasOnlyCues, startsWithCue } from './cues';
import { parseLegendEntries } from './legend';

/** Punctuation that may separate a name from a description on the same line. */
const DELIMITER_PATTERN = /[(（:：|•·–—]| -|- /;
const CONTACT_PATTERN =
  /www\.|\.(?:com|net|org|co\.|de\b|fr\b|es\b|nl\b)|\w@\w|@\w{4}|\d{3}[-. ]\d{4}|\d{7}/;
const CLOCK_PATTERN =
  /\d ?[ap]\.?m\b|\d:[0-5]\d|\d\.[03]0 ?[-–] ?\d{1,2}\.[03]0|\d\.[01]\d\.(?:\d\d|$)/;

export type TextProfile = ReturnType<typeof createTextProfile>;

/** Describes the wording and punctuation of `text`, without regard to its position or type style. */
export function createTextProfile(text: string) {
  const foldedText = foldText(text);
  const annotations = extractAnnotations(text);
  const words = annotations.text.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? [];
  const longWords = words.filter((word) => word.length > 3);
  const delimiterOffset = annotations.text.slice(2).search(DELIMITER_PATTERN);
  const head =
    delimiterOffset < 0 ? annotations.text : annotations.text.slice(0, delimiterOffset + 2);
  const startsUpperCase = (word = '') => word.charAt(0) !== word.charAt(0).toLowerCase();
  const firstLetter = words[0]?.charAt(0) ?? '';
  const food = getFoodTextFeatures(annotations.text);
  return {
    foldedText,
    food,
    script: getMainScript(text),
    letterCount: countLetters(annotations.text),
    headLetterCount: countLetters(head),
    wordCount: words.length,
    digitCount: countMatches(annotations.text, /\d/g),
    commaCount: countMatches(annotations.text, /[,，、;]/g),
    headCommaCount: countMatches(head, /[,，、;]/g),
    slashCount: countMatches(text, /[/|•·+]/g),
    bracketDepth: getBracketDepth(text),
    upperCaseShare: getUpperCaseShare(annotations.text),
    leadingUpperCaseShare: getUpperCaseShare(words.join('').slice(1, 6)),
    titleCaseShare:
      longWords.length < 2 ? -1 : longWords.filter(startsUpperCase).length / longWords.length,
    startsLowerCase: firstLetter !== firstLetter.toUpperCase(),
    startsWithBracket: /^[(（[]/.test(text),
    startsWithDigit: /^\d/.test(text),
    startsWithConnector: startsWithCue(foldedText, 'connector'),
    startsWithAddOn: startsWithCue(foldedText, 'addOn') || text.startsWith('+'),
    endsWithConnector: endsWithCue(foldedText, 'connector') || /[-/+]$/.test(text),
    endsWithComma: /[,，、]$/.test(text),
    endsWithPeriod: /[.。!！]$/.test(text),
    endsWithColon: /[:：]$/.test(text),
    endsWithPlural: /[^su'’]s$/i.test(words.at(-1) ?? ''),
    endsWithAddOn: endsWithCue(foldedText, 'addOn'),
    hasPossessive: /['’]s\b|s['’]$/.test(foldedText),
    hasProse: hasCue(foldedText, 'prose'),
    hasDelimiter: delimiterOffset >= 0,
    hasMarks: annotations.marks.length > 0,
    hasQuantity: annotations.quantities.length > 0,
    hasConnector: hasCue(foldedText, 'connector'),
    isHeadingTerm:
      (food.headingTermCount > 0 &&
        food.headingTermCount >= longWords.length &&
        countLetters(text) <= 12 * food.headingTermCount) ||
      (countLetters(text) > 3 && hasOnlyCues(foldedText, 'heading')),
    hasAddOn: hasCue(foldedText, 'addOn'),
    hasChoice: hasCue(foldedText, 'choice'),
    hasHours: hasCue(foldedText, 'hours'),
    hasClockTime: CLOCK_PATTERN.test(foldedText),
    hasContact: hasCue(foldedText, 'phone') || CONTACT_PATTERN.test(foldedText),
    hasBusiness: hasCue(foldedText, 'business'),
    hasVenue: hasCue(foldedText, 'venue'),
    hasMenuWord: hasCue(foldedText, 'menu'),
    hasWarning: hasCue(foldedText, 'warning'),
    hasUniversal: hasCue(foldedText, 'universal'),
    hasServing: hasCue(foldedText, 'serving'),
    isSizeLabel: words.length > 0 && hasOnlyCues(foldText(annotations.text), 'size'),
    legendEntryCount: parseLegendEntries(text).filter((entry) => entry.isCategory).length,
  };
}
