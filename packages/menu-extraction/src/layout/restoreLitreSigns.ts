import { calculateSum } from '../collections';
import type { TextLine } from '../textPage';

const SMALL_VOLUME = String.raw`(?<![\d.,$€£] ?)[0O][.,](?:[13]?[27]5|33|[1-57]0?)`;
const LARGE_VOLUME = String.raw`(?<![\d.,$€£] ?)(?:1[.,][05]|2[.,]0)`;
/** What OCR makes of the litre sign. */
const STROKE = String.raw`[1lI|![\]]`;
const DECIMAL_PRICE = String.raw`€? ?[1-9]\d?[.,]\d\d(?!\d)`;
const PRICE = String.raw`€? ?[1-9]\d{0,3}(?:[.,]\d\d?)?(?!\d)`;

const SMALL_VOLUME_PATTERN = new RegExp(
  `(${SMALL_VOLUME}) ?(?:${STROKE}|/)(?: ?(?=${PRICE})|(?![\\p{L}\\d.,]| 0))`,
  'gu'
);
const LARGE_VOLUME_PATTERN = new RegExp(
  `(${LARGE_VOLUME}) ?${STROKE}(?:(?=${DECIMAL_PRICE})| (?=${PRICE})|$)`,
  'g'
);
/** "1 l" looks like 11, so it counts only on a page that has other litres. */
const ONE_LITRE_PATTERN = new RegExp(
  String.raw`(?<=\p{L} )(1) ?${STROKE}(?: (?=${PRICE})|(?=[1-9][.,][1-9]\d(?!\d)))`,
  'gu'
);
const LOST_SIGN_PATTERN = new RegExp(`(${LARGE_VOLUME}) (?=${DECIMAL_PRICE})`, 'g');
const UNITLESS_VOLUME_PATTERN = new RegExp(`${SMALL_VOLUME} (?:[2-9]|1[.,0])`);
/** The 1 of "0,5 14,50" is either the sign or a digit of the price. */
const AMBIGUOUS_SIGN_PATTERN = new RegExp(String.raw`${SMALL_VOLUME} 1[1-9](?!\d)`);

/**
 * Restores the litre sign where OCR read it as a digit, as in "0,51 4,50" and "0,514,50". On a page
 * that prints volumes without a unit, "0,75 14,50" is kept.
 */
export function restoreLitreSigns(lines: readonly TextLine[]): TextLine[] {
  const countLines = (pattern: RegExp) =>
    calculateSum(lines, ({ text }) => text.search(pattern) >= 0);
  const signCount = countLines(SMALL_VOLUME_PATTERN) - countLines(AMBIGUOUS_SIGN_PATTERN);
  const isUnitless = signCount === 0 || 2 * countLines(UNITLESS_VOLUME_PATTERN) > signCount;
  const patterns = [
    SMALL_VOLUME_PATTERN,
    LARGE_VOLUME_PATTERN,
    ...(signCount > 0 ? [ONE_LITRE_PATTERN, LOST_SIGN_PATTERN] : []),
  ];
  const restoreSign = (match: string, volume: string) =>
    isUnitless && match === `${volume} 1` ? match : `${volume.replace('O', '0')} l `;
  return lines.map((line) => ({
    ...line,
    text: patterns.reduce((text, pattern) => text.replace(pattern, restoreSign), line.text),
  }));
}
