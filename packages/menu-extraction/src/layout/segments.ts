import { calculateSum } from '../collections';
import { estimateTextWidthEm } from '../text/characters';
import { type LinePart, splitLine } from '../text/splitLine';
import { createTextProfile, type TextProfile } from '../text/textProfile';
import type { Box, TextLine, TextPage } from '../textPage';
import { getCenterY, getHeight, getWidth } from './geometry';
import { joinFragments } from './joinFragments';
import { linkNeighbors } from './neighbors';
import { createPriceRepairer } from './repairPrices';
import { splitAtGutters } from './splitAtGutters';
import { rotateVerticalText } from './verticalText';

/** Neighbour search is quadratic in a page's segments. A dense menu page has about 400. */
export const MAX_SEGMENT_COUNT = 900;
const MAX_LINE_LENGTH = 400;
const MIN_FONT_SIZE_SHARE = 0.55;
/** The first price of "7.998.99", where OCR lost the space between two size columns. */
const ADJOINING_PRICE_PATTERN = /\d([.,])\d\d(?=\d{1,2}\1\d\d(?!\d))/g;
/** A separator that OCR read twice, as in "7.,50". */
const DOUBLE_SEPARATOR_PATTERN = /(?<=\d)(?:\.,|,\.)(?=[2-9]\d(?!\d)|00(?!\d))/g;
/** A price on its own with one digit misread as a superscript: "23.⁵", "1⁴" or "2¹0". */
const RAISED_DIGIT_PATTERN = /^[$€£]?(?:(?:1|\d{1,3}[.,])[⁰¹²³⁴-⁹]|\d{1,3}[⁰¹²³⁴-⁹]\d{1,3})$/;
const ALLERGEN_CODES_PATTERN = /^(?:1[0-4]|[1-9])(?:,(?:1[0-4]|[1-9]))?$/;
const MISREAD_LEADER_PATTERN = /^(?:[0oce.·]{5,}|000+)$/;
const MAX_STROKE_RATIO = 0.35;

/** The extent and type style of a range of characters in a line. Sizes are natural logarithms. */
export interface SpanStyle {
  box: Box;
  logFontSize: number;
  /** The em size that the span's width implies; it tells narrow typefaces from wide ones. */
  logAdvance: number;
  logStrokeWidth: number;
  inkColor: TextLine['inkColor'];
  slant: number;
}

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

const countVisibleCharacters = (text: string) => text.replace(/\s/g, '').length;

/** Measures the characters of `line` from offset `start` to offset `end`. */
export function measureSpan(line: TextLine, start: number, end: number): SpanStyle {
  const words = line.words?.length ? line.words : [{ ...line, ...line.box }];
  const getOffset = (offset: number) =>
    line.words?.length ? countVisibleCharacters(line.text.slice(0, offset)) : offset;
  let [spanStart, spanEnd] = [getOffset(start), getOffset(end)];
  const pieces = [];
  for (const word of words) {
    const text = line.words?.length ? word.text.replace(/\s/g, '') : word.text;
    if (spanStart < text.length && spanEnd > 0) {
      const scale = (word.right - word.left) / (estimateTextWidthEm(text) || 1);
      const left = word.left + scale * estimateTextWidthEm(text.slice(0, Math.max(0, spanStart)));
      const right = word.right - scale * estimateTextWidthEm(text.slice(spanEnd));
      pieces.push({ word, left, right, width: Math.max(1, right - left) });
    }
    spanStart -= text.length;
    spanEnd -= text.length;
  }
  return averagePieces(line, pieces, estimateTextWidthEm(line.text.slice(start, end)));
}

type WordStyle = Pick<TextLine, 'fontSize' | 'strokeRatio' | 'inkColor' | 'slant'>;

function averagePieces(
  line: TextLine,
  pieces: { word: WordStyle; left: number; right: number; width: number }[],
  widthEm: number
): SpanStyle {
  const totalWidth = calculateSum(pieces, (piece) => piece.width);
  const getMean = (getValue: (word: WordStyle) => number) =>
    totalWidth === 0
      ? getValue(line)
      : calculateSum(pieces, (piece) => piece.width * getValue(piece.word)) / totalWidth;
  const box = {
    ...line.box,
    left: pieces[0]?.left ?? line.box.left,
    right: pieces.at(-1)?.right ?? line.box.right,
  };
  const advance =
    widthEm > 0 ? (line.isVertical ? getHeight(box) : getWidth(box)) / widthEm : line.fontSize;
  return {
    box,
    logFontSize: Math.log(
      Math.max(
        1,
        getMean((word) => word.fontSize)
      )
    ),
    logAdvance: Math.log(Math.max(1, advance)),
    logStrokeWidth: Math.log(
      Math.max(
        0.1,
        getMean((word) => word.strokeRatio * word.fontSize)
      )
    ),
    inkColor: [
      getMean((word) => word.inkColor[0]),
      getMean((word) => word.inkColor[1]),
      getMean((word) => word.inkColor[2]),
    ],
    slant: getMean((word) => word.slant),
  };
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

function normalizeLine(line: TextLine): TextLine {
  const text = line.text
    .slice(0, MAX_LINE_LENGTH)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(DOUBLE_SEPARATOR_PATTERN, (separators) => separators.charAt(0))
    .replace(ADJOINING_PRICE_PATTERN, '$& ')
    .trim()
    .replace(RAISED_DIGIT_PATTERN, (price) => price.normalize('NFKC'));
  // The ink of a few letters, or of stacked Hangul, can measure far smaller than their type.
  const minFontSize = Math.max(
    1,
    MIN_FONT_SIZE_SHARE * (line.isVertical ? getWidth(line.box) : getHeight(line.box))
  );
  const limitStyle = <Style extends WordStyle>(style: Style): Style => {
    const fontSize = Math.max(minFontSize, style.fontSize);
    return {
      ...style,
      fontSize,
      strokeRatio: Math.min(MAX_STROKE_RATIO, (style.strokeRatio * style.fontSize) / fontSize),
    };
  };
  return { ...limitStyle(line), text, words: line.words?.map(limitStyle) };
}

/** Returns whether the price of `segment` is codes, as in "Soup 2,9" beside a separate "4,50 €". */
function hasCodesAsPrice({ prices, profile, right, hasLeader }: Segment): boolean {
  const rowPrice = right && isPriceOnly(right) ? right.prices[0] : undefined;
  return (
    rowPrice !== undefined &&
    (rowPrice.hasCurrency || /[.,]\d\d/.test(rowPrice.text)) &&
    profile.letterCount >= 2 &&
    !hasLeader &&
    ALLERGEN_CODES_PATTERN.test(prices.map(({ text }) => text).join(' '))
  );
}

/** Splits the lines of `page` into segments, ordered from top to bottom, and links neighbours. */
export function createSegments(page: TextPage): Segment[] {
  const lines = page.lines
    .slice(0, 2 * MAX_SEGMENT_COUNT)
    .map(normalizeLine)
    .filter(({ text }) => !MISREAD_LEADER_PATTERN.test(text));
  const segments = joinFragments(splitAtGutters(rotateVerticalText({ ...page, lines })))
    .sort((first, second) => getCenterY(first.box) - getCenterY(second.box))
    .flatMap((line) => splitLine(line.text).map((part) => ({ line, part })))
    .slice(0, MAX_SEGMENT_COUNT)
    .map(({ line, part }, index) => createSegment(line, part, index, page.width));
  const repairPrice = createPriceRepairer(segments.flatMap(({ prices }) => prices));
  const isTextLayer = lines.every(
    ({ confidence, sourceCorners }) => confidence === 1 && !sourceCorners
  );
  if (!isTextLayer)
    for (const segment of segments) segment.prices = segment.prices.map(repairPrice);
  linkNeighbors(segments);
  for (const segment of segments.filter(hasCodesAsPrice)) {
    segment.text = segment.line.text.slice(segment.textStart, segment.prices[0]?.end);
    segment.profile = createTextProfile(segment.text);
    segment.prices = [];
  }
  return segments;
}
