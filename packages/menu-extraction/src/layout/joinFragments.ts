import { findMinimum } from '../collections';
import { getUpperCaseShare } from '../text/characters';
import type { TextLine } from '../textPage';
import { getCenterY, getHeight, getRowOverlap, getUnionBox, getWidth } from './geometry';

const MIN_ROW_OVERLAP = 0.6;
const MAX_WORD_GAP_EM = 0.5;
const MAX_JUSTIFIED_GAP_EM = 1.5;
const MAX_AFFIX_GAP_EM = 3;
const MAX_LETTER_SPACING_EM = 6;
const NEARBY_DISTANCE_EM = 9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ITEM_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[a-z]?[.)]$/;
const CURRENCY_PATTERN = /^(?:[$€£¥₩₽₺₫฿円元원đ]\.?|R\$|TL)$/;
const WIDE_LETTER_PATTERN = /^[\u1100-\u11ff\u3041-\u30fc\u3400-\u9fff\uac00-\ud7af]$/;

/** Returns whether `line` is one CJK letter, or a few that are spread out to justify a name. */
function isLetterSpaced({ text, box }: TextLine): boolean {
  const letters = [...text.replaceAll(' ', '')];
  const isSpread =
    letters.length === 1 || (letters.length === 2 && getWidth(box) > 2 * getHeight(box));
  return isSpread && letters.every((letter) => WIDE_LETTER_PATTERN.test(letter));
}

/** Returns whether the nearby lines show that `right` starts a column after `left`. */
function isGutter(left: TextLine, right: TextLine, lines: readonly TextLine[]): boolean {
  const em = right.fontSize;
  let alignedCount = 0;
  let crossingCount = 0;
  for (const { box } of lines) {
    const distanceEm = Math.abs(getCenterY(box) - getCenterY(right.box)) / em;
    if (distanceEm < 0.5 || distanceEm > NEARBY_DISTANCE_EM) continue;
    if (Math.abs(box.left - right.box.left) < 0.4 * em) alignedCount += 1;
    else if (box.left < left.box.right - 0.4 * em && box.right > right.box.left + 0.4 * em)
      crossingCount += 1;
  }
  if (!isLetterSpaced(left) || !isLetterSpaced(right)) {
    const isWideGap =
      right.box.left - left.box.right > MAX_WORD_GAP_EM * em &&
      right.text.length > 1 &&
      left.text.length > 1;
    return isWideGap
      ? alignedCount > 1 || crossingCount < 1 + 3 * alignedCount
      : alignedCount > crossingCount;
  }
  return (
    crossingCount === 0 &&
    (right.box.left - left.box.right > 1.6 * em || left.text.length + right.text.length > 3)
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
  const isAffix =
    (ITEM_NUMBER_PATTERN.test(left.text) && /^\p{L}/u.test(right.text)) ||
    (CURRENCY_PATTERN.test(left.text) && /^\d/.test(right.text)) ||
    (CURRENCY_PATTERN.test(right.text) && /\d$/.test(left.text) && gapEm < 1);
  if (isAffix && gapEm < MAX_AFFIX_GAP_EM) return ` ${right.text}`;
  if (Math.abs(Math.log(getHeight(left.box) / getHeight(right.box))) > 0.3) return null;
  if (isLetterSpaced(left) && isLetterSpaced(right)) {
    return gapEm < MAX_LETTER_SPACING_EM && !isGutter(left, right, lines) ? right.text : null;
  }
  const hasWideLetter = WIDE_LETTER_PATTERN.test(left.text) || WIDE_LETTER_PATTERN.test(right.text);
  const isSameType =
    Math.abs(Math.log(left.strokeRatio / right.strokeRatio)) < 0.2 &&
    Math.abs(getUpperCaseShare(left.text) - getUpperCaseShare(right.text)) < 0.3;
  const isWordGap =
    gapEm < (hasWideLetter || isSameType ? MAX_JUSTIFIED_GAP_EM : MAX_WORD_GAP_EM) &&
    /[\p{L},&/]$/u.test(left.text) &&
    /^(?:[&/] ?)?\p{L}|^&/u.test(right.text);
  return isWordGap && !isGutter(left, right, lines)
    ? `${hasWideLetter ? '' : ' '}${right.text}`
    : null;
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
