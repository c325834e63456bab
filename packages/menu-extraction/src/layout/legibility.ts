import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean, calculateSum } from '../collections';
import { countLetters } from '../text/characters';
import type { TextWord } from '../textPage';
import type { PageLayout } from './analyzePage';
import { getHeight, getWidth } from './geometry';
import { getRowPrice, MAX_SEGMENT_COUNT, type Segment } from './segments';

const MIN_READABLE_CONFIDENCE = 0.6;
const MIN_RELIABLE_CONFIDENCE = 0.8;
/** Icons, logos and ornaments are seldom this many times wider than high. */
const MIN_TEXT_ASPECT_RATIO = 3.5;
/** A leader is much lower than the name to its left. */
const MIN_TEXT_SIZE_SHARE = 0.45;
/** The character model turns blurred print into known words, so those can be misread too. */
const MIN_WORD_CONFIDENCES = { known: 0.65, unknown: 0.88 };
const MIN_KNOWN_COVERAGE = 0.6;
const MIN_WORD_LETTER_COUNT = 3;
/** Matches "69gs" and "€999", which OCR makes of "eggs", but no price with decimals. */
const WORD_SHAPE_PATTERN = /^[^.,]{4}/;
const MAX_UNREAD_SHARE = 0.15;

type ReadWord = Pick<TextWord, 'text' | 'confidence'>;

/** Returns whether `segment` has the shape of a line of text but could not be recognized. */
export function isUnreadText({ line, box, profile, prices, left }: Segment): boolean {
  const isRecognized =
    line.text !== '' &&
    (line.confidence >= MIN_READABLE_CONFIDENCE || profile.food.foodCoverage > 0.8);
  const isPrice = prices.length > 0 && profile.letterCount < 2;
  return (
    !isRecognized &&
    !isPrice &&
    line.fontSize >= MIN_TEXT_SIZE_SHARE * (left?.line.fontSize ?? 0) &&
    getWidth(box) > MIN_TEXT_ASPECT_RATIO * getHeight(box)
  );
}

function isMisreadWord({ text, confidence = 1 }: ReadWord): boolean {
  if (confidence >= MIN_WORD_CONFIDENCES.unknown || countLetters(text) < MIN_WORD_LETTER_COUNT)
    return false;
  return (
    confidence < MIN_WORD_CONFIDENCES.known ||
    getFoodTextFeatures(text).knownCoverage < MIN_KNOWN_COVERAGE
  );
}

function isMisreadAsNumber({ text, confidence = 1 }: ReadWord): boolean {
  return (
    confidence < MIN_WORD_CONFIDENCES.unknown &&
    countLetters(text) < MIN_WORD_LETTER_COUNT &&
    WORD_SHAPE_PATTERN.test(text)
  );
}

/** Returns whether a word of `segment` may be another one, which could name an allergen. */
export function hasMisreadWord({ line, text }: Segment): boolean {
  const words: ReadWord[] = line.words?.filter(
    (word) => text.includes(word.text) || word.text.includes(text)
  ) ?? [line];
  // Item numbers, prices and icons stand at the ends of a line.
  const innerWords = line.words?.slice(1, -1) ?? [];
  return text !== '' && (words.some(isMisreadWord) || innerWords.some(isMisreadAsNumber));
}

/** Returns whether `name` is so uncertain that listing it would only show the diner noise. */
export function isMisreadName({ line, profile }: Segment): boolean {
  const { foodCoverage, knownCoverage } = profile.food;
  if (foodCoverage === 0 && profile.letterCount <= Math.max(2, profile.digitCount)) return true;
  return (
    line.confidence < (knownCoverage > 0.5 ? MIN_READABLE_CONFIDENCE : MIN_RELIABLE_CONFIDENCE)
  );
}

/** Returns whether a retake would probably show items or text that `layout` lacks. */
export function isHardToRead({ segments, blocks, prices }: PageLayout): boolean {
  if (segments.length >= MAX_SEGMENT_COUNT || segments.every(({ line }) => line.text === ''))
    return true;
  if (blocks.some((block) => prices.has(block) && isMisreadName(block.name))) return true;
  if (
    blocks.length > 0 &&
    calculateMean(blocks, ({ name }) => name.line.confidence) < MIN_RELIABLE_CONFIDENCE
  )
    return true;
  const unreadSegments = segments.filter(isUnreadText);
  const assignedPrices = new Set(prices.values());
  const hasLostItem = unreadSegments
    .map(getRowPrice)
    .some((price) => price && !assignedPrices.has(price));
  const getLengthEm = ({ box, line }: Segment) => getWidth(box) / line.fontSize;
  return (
    hasLostItem ||
    calculateSum(unreadSegments, getLengthEm) >
      MAX_UNREAD_SHARE * calculateSum(segments, getLengthEm)
  );
}
