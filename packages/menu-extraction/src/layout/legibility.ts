import { calculateSum } from '../collections';
import type { PageLayout } from './analyzePage';
import { getHeight, getWidth } from './geometry';
import { getRowPrice, type Segment } from './segments';

const MIN_READABLE_CONFIDENCE = 0.6;
/** Icons, logos and ornaments are seldom this many times wider than high. */
const MIN_TEXT_ASPECT_RATIO = 3.5;
const MAX_UNREAD_SHARE = 0.15;

/** Returns whether `segment` has the shape of a line of text but could not be recognized. */
export function isUnreadText({ line, box, profile, prices }: Segment): boolean {
  const isRecognized =
    line.text !== '' &&
    (line.confidence >= MIN_READABLE_CONFIDENCE || profile.food.foodCoverage > 0.8);
  const isPrice = prices.length > 0 && profile.letterCount < 2;
  return !isRecognized && !isPrice && getWidth(box) > MIN_TEXT_ASPECT_RATIO * getHeight(box);
}

/** Returns whether a retake would probably show items or text that `layout` lacks. */
export function isHardToRead({ segments, prices }: PageLayout): boolean {
  if (segments.every(({ line }) => line.text === '')) return true;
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
