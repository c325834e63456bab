import { findMinimum } from '../collections';
import { getUpperCaseShare } from '../text/characters';
import type { TextLine } from '../textPage';
import { getCenterY, getHeight, getRowOverlap, getUnionBox, getWidth } from './geometry';

const MIN_ROW_OVERLAP = 0.6;
const MAX_WORD_GAP_EM = 0.5;
const MAX_JUSTIFIED_GAP_EM = 1.5;
const MAX_PHRASE_GAP_EM = 1.8;
const MAX_AFFIX_GAP_EM = 3;
const MAX_LETTER_SPACING_EM = 6;
const NEARBY_DISTANCE_EM = 9;
const EDGE_TOLERANCE_EM = 0.4;
/** The natural logarithm of a ratio of heights. */
const MAX_HEIGHT_DIFFERENCE = 0.3;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ITEM_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[a-z]?[.)]$/;
const CURRENCY_PATTERN = /^(?:[$€£¥₩₽₺₫฿円元원đ]\.?|R\$|TL)$/;
const WIDE_LETTER_PATTERN = /^[\u1100-\u11ff\u3041-\u30fc\u3400-\u9fff\uac00-\ud7af]$/;

/** Returns whether `line` is one CJK letter, or a few that are spread out to justify a name. */
function isLetterSpaced({ text, box }: TextLine): boolean {
  const letters = [...text.replaceAll(' ', '')];
  const isSpread =
    letters.length === 1 || (letters.length === 2 && getWidth(box) > 2.4 * getHeight(box));
  return isSpread && letters.every((letter) => WIDE_LETTER_PATTERN.test(letter));
}

/**
 * Follows the gap between `left` and `right` up and down until a line crosses it. Returns the number
 * of such lines, and of lines before them that start or end at the gap as columns do.
 */
function traceGap(left: TextLine, right: TextLine, lines: readonly TextLine[]) {
  const em = Math.max(left.fontSize, right.fontSize);
  const tolerance = EDGE_TOLERANCE_EM * em;
  const counts = { crossingCount: 0, alignedCount: 0 };
  for (const direction of [-1, 1]) {
    const getDistanceEm = ({ box }: TextLine) =>
      (direction * (getCenterY(box) - getCenterY(right.box))) / em;
    const nearbyLines = lines
      .filter((line) => getDistanceEm(line) > 0.5 && getDistanceEm(line) < NEARBY_DISTANCE_EM)
      .sort((first, second) => getDistanceEm(first) - getDistanceEm(second));
    for (const { box, text } of nearbyLines) {
      if (box.left < left.box.right - tolerance && box.right > right.box.left + tolerance) {
        counts.crossingCount += 1;
        break;
      }
      if (Math.abs(box.left - right.box.left) < tolerance && /\p{L}/u.test(text))
        counts.alignedCount += 1;
    }
  }
  return counts;
}

/** Returns whether `left` and `right` are parts of a CJK name that is spread over its column. */
function isSpreadName(
  left: TextLine,
  right: TextLine,
  gapEm: number,
  lines: readonly TextLine[]
): boolean {
  const areBothSpread = isLetterSpaced(left) && isLetterSpaced(right);
  if (gapEm > (areBothSpread ? MAX_LETTER_SPACING_EM : MAX_AFFIX_GAP_EM)) return false;
  const { crossingCount, alignedCount } = traceGap(left, right, lines);
  if (crossingCount > 0) return areBothSpread || gapEm < MAX_JUSTIFIED_GAP_EM || alignedCount === 0;
  return (
    gapEm < MAX_JUSTIFIED_GAP_EM &&
    (areBothSpread ? left.text.length + right.text.length <= 3 : alignedCount === 0)
  );
}

/** Returns the text that `right` appends to `left`, or null when they are separate lines. */
function getJoinedSuffix(
  left: TextLine,
  right: TextLine,
  lines: readonly TextLine[]
): string | null {
  const gapEm = (right.box.left - left.box.right) / Math.max(left.fontSize, right.fontSize);
  const isRaised = left.box.bottom - right.box.bottom > 0.22 * getHeight(left.box);
  if (
    gapEm < MAX_WORD_GAP_EM &&
    isRaised &&
    /(?<![\d.,])\d{1,3}[.,]?$/.test(left.text) &&
    /^\d\d$/.test(right.text)
  ) {
    return right.text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  }
  if (
    gapEm < MAX_JUSTIFIED_GAP_EM &&
    /\b0[.,]\d\d?$/.test(left.text) &&
    /^[1lI|]$/.test(right.text)
  )
    return ' l';
  const isAffix =
    (ITEM_NUMBER_PATTERN.test(left.text) && /^\p{L}/u.test(right.text)) ||
    (CURRENCY_PATTERN.test(left.text) && /^\d/.test(right.text)) ||
    (CURRENCY_PATTERN.test(right.text) && /\d$/.test(left.text) && gapEm < 1);
  if (isAffix && gapEm < MAX_AFFIX_GAP_EM) return ` ${right.text}`;
  const heightDifference = Math.abs(Math.log(getHeight(left.box) / getHeight(right.box)));
  if (
    (isLetterSpaced(left) || isLetterSpaced(right)) &&
    WIDE_LETTER_PATTERN.test(left.text.slice(-1)) &&
    WIDE_LETTER_PATTERN.test(right.text.charAt(0))
  )
    return heightDifference < 2 * MAX_HEIGHT_DIFFERENCE && isSpreadName(left, right, gapEm, lines)
      ? right.text
      : null;
  if (
    heightDifference > MAX_HEIGHT_DIFFERENCE ||
    gapEm > MAX_PHRASE_GAP_EM ||
    !/[\p{L},&/]$/u.test(left.text) ||
    !/^(?:[&/] ?)?\p{L}|^&/u.test(right.text)
  )
    return null;
  const isSameType =
    Math.abs(Math.log((left.strokeRatio * left.fontSize) / (right.strokeRatio * right.fontSize))) <
      0.27 && Math.abs(getUpperCaseShare(left.text) - getUpperCaseShare(right.text)) < 0.3;
  if (!isSameType && gapEm > MAX_WORD_GAP_EM) return null;
  const { crossingCount, alignedCount } = traceGap(left, right, lines);
  const isGutter =
    gapEm > MAX_WORD_GAP_EM
      ? alignedCount > 0 || (crossingCount === 0 && gapEm > 1)
      : alignedCount > Math.max(1, crossingCount);
  return isGutter ? null : ` ${right.text}`;
}

/**
 * Rejoins what detection split on one baseline: an item number and its name, a currency sign and
 * its amount, superscript cents, letter-spaced CJK names, and the words of one phrase.
 */
export function joinFragments(lines: readonly TextLine[]): TextLine[] {
  const remainingLines = new Set(
    lines.toSorted((first, second) => first.box.left - second.box.left)
  );
  const joinedLines: TextLine[] = [];
  for (const firstLine of remainingLines) {
    remainingLines.delete(firstLine);
    let joinedLine = firstLine;
    let left = firstLine;
    for (;;) {
      const right = findMinimum(remainingLines, ({ box }) =>
        box.right > left.box.right && getRowOverlap(box, left.box) > MIN_ROW_OVERLAP
          ? box.left
          : Infinity
      );
      const suffix =
        right &&
        right.box.left > left.box.right - left.fontSize &&
        getJoinedSuffix(left, right, lines);
      if (!suffix) break;
      remainingLines.delete(right);
      joinedLine = {
        ...(right.text.length > joinedLine.text.length ? right : joinedLine),
        text: joinedLine.text + suffix,
        box: getUnionBox([joinedLine.box, right.box]),
        words: joinedLine.words && right.words && [...joinedLine.words, ...right.words],
      };
      left = right;
    }
    joinedLines.push(joinedLine);
  }
  return joinedLines;
}
