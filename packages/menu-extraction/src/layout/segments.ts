import { type LinePart, splitLine } from '../text/splitLine';
import { createTextProfile, type TextProfile } from '../text/textProfile';
import type { Box, TextLine, TextPage } from '../textPage';
import { removeFalsePrices } from './falsePrices';
import { getCenterY } from './geometry';
import { joinFragments } from './joinFragments';
import { linkNeighbors } from './neighbors';
import { normalizeLines } from './normalizeLines';
import { createPriceRepairer } from './repairPrices';
import { restoreLitreSigns } from './restoreLitreSigns';
import { measureSpan, type SpanStyle } from './spanStyle';
import { splitAtGutters } from './splitAtGutters';
import { rotateVerticalText } from './verticalText';

/** Neighbour search is quadratic in a page's segments. A dense menu page has about 400. */
export const MAX_SEGMENT_COUNT = 900;

/** The unit of classification: a run of words, the prices after it, or both. */
export interface Segment extends LinePart {
  index: number;
  line: TextLine;
  /** Includes the item number and the prices. */
  box: Box;
  /** The style of `text` alone. */
  style: SpanStyle;
  /** The style of the first words, which is the name's when a description follows on the line. */
  leadingStyle: SpanStyle;
  profile: TextProfile;
  /** The distance to the nearer side of the page. Text that touches a side may be cut off. */
  marginEm: number;
  /** The nearest segments with words that overlap this one horizontally. */
  above?: Segment;
  below?: Segment;
  /** The nearest segments of any kind on the same row. */
  left?: Segment;
  right?: Segment;
  /** A price on a line of its own between this segment and `above` or `below`. */
  priceAbove?: Segment;
  priceBelow?: Segment;
}

export function isPriceOnly(segment: Segment): boolean {
  return segment.prices.length > 0 && segment.profile.letterCount < 2;
}

/** Returns the segment that holds the price at the end of `segment`'s row, if any. */
export function getRowPrice(segment: Segment): Segment | undefined {
  if (segment.prices.length > 0) return segment;
  let next = segment.right;
  while (next && next.prices.length === 0 && next.profile.letterCount < 2) next = next.right;
  return next && isPriceOnly(next) ? next : undefined;
}

/** Returns the nearest segment with words on `segment`'s row, skipping prices and marks. */
export function getWordNeighbor(segment: Segment, side: 'left' | 'right'): Segment | undefined {
  let next = segment[side];
  while (next && next.profile.letterCount < 2) next = next[side];
  return next;
}

/** Returns the price on `segment`'s row, unless other words are nearer to it. */
export function getOwnPrice(segment: Segment | undefined): Segment | undefined {
  const price = segment && getRowPrice(segment);
  return price && (price === segment || getWordNeighbor(price, 'left') === segment)
    ? price
    : undefined;
}

const LEADING_CHARACTER_COUNT = 10;

function createSegment(line: TextLine, part: LinePart, index: number, pageWidth: number): Segment {
  const wholeStyle = measureSpan(line, part.start, part.end);
  const measureText = (length: number) =>
    part.text === ''
      ? wholeStyle
      : measureSpan(line, part.textStart, part.textStart + Math.min(length, part.text.length));
  return {
    ...part,
    index,
    line,
    box: wholeStyle.box,
    style: measureText(Infinity),
    leadingStyle: measureText(LEADING_CHARACTER_COUNT),
    profile: createTextProfile(part.text),
    marginEm: Math.min(line.box.left, pageWidth - line.box.right) / line.fontSize,
  };
}

/** Splits the lines of `page` into segments, ordered from top to bottom, and links neighbours. */
export function createSegments(page: TextPage): Segment[] {
  const isTextLayer = page.lines.every(
    ({ confidence, sourceCorners }) => confidence === 1 && !sourceCorners
  );
  const pageLines = page.lines.slice(0, 2 * MAX_SEGMENT_COUNT);
  const lines = normalizeLines(isTextLayer ? pageLines : restoreLitreSigns(pageLines));
  const segments = joinFragments(splitAtGutters(rotateVerticalText({ ...page, lines })))
    .sort((first, second) => getCenterY(first.box) - getCenterY(second.box))
    .flatMap((line) => splitLine(line.text).map((part) => ({ line, part })))
    .slice(0, MAX_SEGMENT_COUNT)
    .map(({ line, part }, index) => createSegment(line, part, index, page.width));
  const repairPrice = createPriceRepairer(segments.flatMap(({ prices }) => prices));
  if (!isTextLayer)
    for (const segment of segments) segment.prices = segment.prices.map(repairPrice);
  linkNeighbors(segments);
  removeFalsePrices(segments);
  return segments;
}
