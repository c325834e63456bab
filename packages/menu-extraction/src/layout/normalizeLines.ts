import { calculateMedian } from '../collections';
import type { TextLine } from '../textPage';
import { getHeight, getOverlapX, getRowOverlap, getWidth } from './geometry';
import type { WordStyle } from './spanStyle';

const MAX_LINE_LENGTH = 400;
const MIN_FONT_SIZE_SHARE = 0.55;
/** The first price of "7.998.99", where OCR lost the space between two size columns. */
const ADJOINING_PRICE_PATTERN = /\d([.,])\d\d(?=\d{1,2}\1\d\d(?!\d))/g;
/** A separator that OCR read twice, as in "7.,50". */
const DOUBLE_SEPARATOR_PATTERN = /(?<=\d)(?:\.,|,\.)(?=[2-9]\d(?!\d)|00(?!\d))/g;
/** A price on its own with one digit misread as a superscript: "23.⁵", "1⁴" or "2¹0". */
const RAISED_DIGIT_PATTERN = /^[$€£]?(?:(?:1|\d{1,3}[.,])[⁰¹²³⁴-⁹]|\d{1,3}[⁰¹²³⁴-⁹]\d{1,3})$/;
/** A lost separator: before the cents of "12 95" at the end of a line, or in "3 40 €" on its own. */
const SPACED_CENTS_PATTERN =
  /(?<=(?<![\d.,] ?)[1-3]?\d) (?=9[59]$)|(?<=^[$£]?1?\d) (?=\d[059] ?€$)|(?<=^[$£€] ?\d\d?) (?=\d[059]$)/;
/** A space beside a lone letter of a CJK name that is spread out. */
const LETTER_SPACE_PATTERN =
  /(?<=(?<!\p{L})[\u3041-\ud7af]) (?=[\u3041-\ud7af])|(?<=[\u3041-\ud7af]) (?=[\u3041-\ud7af](?![\p{L}\d]))|(?<=^\p{sc=Han}{2}) (?=\p{sc=Han}{2}$)/gu;
const MISREAD_ZERO_PATTERN = /(?<=\d[.,])[\doO][oO](?![\p{L}\d])/gu;
const RAISED_LAST_DIGIT_PATTERN = /(?<=\d[.,]\d)[⁰⁵⁹](?= |$)/g;
/** An icon before an item number, as in "d 41. Panang curry". */
const LEADING_ICON_PATTERN = /^(?![#№]|\p{Lu} \d\.)\S (?=\d{1,3}\. \p{Lu})/u;
const MISREAD_LEADER_PATTERN = /^(?:[0oce.·]{5,}|000+)$/;
const MAX_STROKE_RATIO = 0.35;
const MIN_GLYPH_SIZE_SHARE = 0.35;

function normalizeLine(line: TextLine): TextLine {
  const text = line.text
    .slice(0, MAX_LINE_LENGTH)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(LETTER_SPACE_PATTERN, '')
    .replace(DOUBLE_SEPARATOR_PATTERN, (separators) => separators.charAt(0))
    .replace(MISREAD_ZERO_PATTERN, (cents) => cents.replace(/o/gi, '0'))
    .replace(RAISED_LAST_DIGIT_PATTERN, (digit) => digit.normalize('NFKC'))
    .replace(ADJOINING_PRICE_PATTERN, '$& ')
    .trim()
    .replace(LEADING_ICON_PATTERN, '• ')
    .replace(SPACED_CENTS_PATTERN, '.')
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

/** Returns whether `line` is one glyph that OCR found in a speck, or again inside another line. */
function isStrayGlyph(line: TextLine, lines: readonly TextLine[], typicalHeight: number): boolean {
  const { text, box } = line;
  if (text.length !== 1 || !line.sourceCorners) return false;
  return (
    Math.max(getWidth(box), getHeight(box)) < MIN_GLYPH_SIZE_SHARE * typicalHeight ||
    lines.some(
      (other) =>
        other.text.length > 1 &&
        other.text.includes(text) &&
        getOverlapX(box, other.box) > 0.7 * getWidth(box) &&
        getRowOverlap(box, other.box) > 0.7
    )
  );
}

/** Corrects the typical OCR errors in the text and measurements of `lines`, and drops noise. */
export function normalizeLines(lines: readonly TextLine[]): TextLine[] {
  const typicalHeight = calculateMedian(
    lines.map(({ box }) => Math.min(getWidth(box), getHeight(box)))
  );
  return lines
    .map(normalizeLine)
    .filter(
      (line) => !MISREAD_LEADER_PATTERN.test(line.text) && !isStrayGlyph(line, lines, typicalHeight)
    );
}
