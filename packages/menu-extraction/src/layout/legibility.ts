import { calculateMean, calculateSum } from '../collections';
import type { PageLayout } from './analyzePage';
import { getHeight, getWidth } from './geometry';
import { getRowPrice, MAX_SEGMENT_COUNT, type Segment } from './segments';

const MIN_READABLE_CONFIDENCE = 0.6;
const MIN_RELIABLE_CONFIDENCE = 0.8;
/** Icons, logos and ornaments are seldom this many times wider than high. */
const MIN_TEXT_ASPECT_RATIO = 3.5;
/** A leader is much lower than the name to its left. */
const MIN_TEXT_SIZE_SHARE = 0.45;
const MAX_UNREAD_SHARE = 0.15;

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
