import { convertToHalfWidth, foldText, parsePriceValue } from '@dishvane/core';

import { hasCue } from './cues';
import { QUANTITY_PATTERN } from './quantities';

/** A number that may be a price. Its position in the line decides whether it is one. */
export interface PriceToken {
  start: number;
  end: number;
  /** As printed, except that superscript cents and kanji numerals become decimal digits. */
  text: string;
  value: number;
  hasCurrency: boolean;
  /** True with decimals, a thousands separator or the dash of "12,-". */
  hasSeparator: boolean;
  /** True after a plus sign. */
  isSurcharge: boolean;
}

const SUPERSCRIPT_CENTS = '[⁰¹²³⁴-⁹]{2}(?![⁰¹²³⁴-⁹])';
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const SIGN = '[$€£¥￥₩₽₺₫฿₹₸₱₪]';
const CODE = 'EUR|USD|GBP|CHF|AED|VN[DĐ]|THB|RMB|INR|SAR|TL';
// OCR reads "$" as "S".
const PREFIX = String.raw`(?:(?<!\p{L})(?:R|NT|HK|US))?${SIGN}|(?<!\p{L})(?:${CODE}|RM|R[sp]\.?|S?Fr\.|S/\.?|W(?=\d{1,2},\d{3})|S(?=\d))`;
const SUFFIX = String.raw`${SIGN}(?!\d)|[円元원块塊]|천원|บาท|(?:${CODE}|[Ee]uros?|EUROS?|tl|[kK]r?|[đĐ]|(?<=000 ?)d|vn[dđ]|[Rr]s|[Bb]aht|[Yy]en|zł|Kč|lei|Ft|kn|rb|SR|DH|лв|грн|с[оу]м|руб(?:лей)?\.?|[рР]\.?|тг)(?!\p{L})`;
const AMOUNT = [
  String.raw`\d{1,3}[.,]?${SUPERSCRIPT_CENTS}`,
  String.raw`[1-9]\d{0,2}(?:[.,']\d{3}){1,2}(?:[.,]\d{2})?(?!\d)`,
  String.raw`[1-9]\d{0,2}[.,]? 000(?!\d)|[1-9] \d{3}(?= ?[₽р₸])`,
  String.raw`\d{1,4} ?[.,/][-–—=]{1,2}(?!\d)`,
  String.raw`\d{1,4}(?:[.,·'’´]\d{1,2}|€\d{2}|(?: ?[.,] | [.,])(?:[059]0|9[59])|(?:\. | € )(?:[27]5|[59]0|49)(?=$| ?€))(?!\d)`,
  String.raw`(?<=£)\d{1,2}-(?:[059]0|[279]5|99)(?![\d.])`,
  String.raw`(?<![\d-])1?\d-(?:00|(?<!\d\d-)50)(?![\d.-])`,
  String.raw`(?<=^|[ $])\.\d{2}(?!\d|[.,]\d)`,
  String.raw`[1-9]\d{0,5}(?!\d)`,
  `[一二三四五六七八九][${KANJI_DIGITS}○0]{1,2}[〇○0]|[${KANJI_DIGITS}十百千]{1,6}(?=[円元])`,
].join('|');
const PRICE_PATTERN = new RegExp(
  String.raw`(?:(${PREFIX}) ?)?(?<!\d)(${AMOUNT})(?: ?(${SUFFIX}))?`,
  'gu'
);

const CLOCK_TIME = String.raw`(?:[01]?\d|2[0-4])(?:[.:h][0-5][05])?`;
const TIME_RANGE_PATTERN = new RegExp(
  String.raw`(?<![\d$€£.,])${CLOCK_TIME} ?(?:[-–—~〜]|to|bis|[aà]|tot) ?${CLOCK_TIME}(?![\d,]| ?€|\.\d)`,
  'gu'
);
const NON_PRICE_PATTERNS = [
  // Times, dates and years.
  /(?<!\d)\d{1,2}(?:[.:]\d{2})? ?(?:[ap]\.?m|uhr|h(?:rs?|\d\d)?)(?![\p{L}\d])|(?<!\d)[012]?\d:[0-5]\d/giu,
  /(?<![\d$€£])[0-3]?\d\.(?:0[1-9]|1[0-2])\.(?:\d{2,4}|(?!\.))|(?<!\d)\d{1,2}[/.-]\d{1,2}[/.-](?:19|20)\d\d|20\d\d-\d\d-\d\d/g,
  /\b(?:est|since|seit|desde|depuis|anno)\.? ?\d{4}|(?<!\d)\d{1,4}[年月日時时号號]/gi,
  // Phone numbers.
  /\(\d{2,4}\) ?\d{3}[\d -]{4,12}|(?<!\d)\d{2,5}[-.]\d{3,4}[-. ]\d{4}|\+\d{2}[\d ()-]{7,16}|(?<![\d.,] ?)0\d[\d ./-]{6,14}/g,
  // Percentages, ordinals, item references and fractions.
  /(?<!\d)\d{1,3}(?:[.,]\d{1,2})? ?[%°]|(?<!\d)\d{1,3}(?:st|nd|rd|th)\b|(?:#|\bN[or]\. ?|№ ?)\d{1,3}(?![\d.,])|(?<![\d.,/])[13]\/[2348](?![\d.,])/g,
  // Litres without a unit, as in "Pils 0,33", or with the unit read as 1.
  /(?<=\p{L} ?)0[.,](?:[1-5]|33)1?(?![\d€]| €)|(?<![\d.,])0[.,]\d\d?(?= +\D?[1-9]\d*[.,]\d\d)/gu,
  // Lists of allergen codes. Two codes look like a price, unless a price with cents follows.
  /(?<![\d.,])(?:1?\d[a-f]?, ?){2,14}1?\d(?!\d|[.,]\d\d)|(?<![\d.,])\d, ?(?:\d|1[1-4])(?= +\D?\d+[.,]\d\d)/g,
  // Two codes in brackets, as in "Soup (1,7) 4,50".
  /[([] ?(?:1[0-4]|[1-9]), ?(?:1[0-4]|[1-9]) ?[)\]]/g,
];

/** Replaces the digits of numbers that are not prices with "_". Offsets are preserved. */
function maskNonPrices(text: string): string {
  const maskDigits = (match: string) => match.replace(/\d/g, '_');
  const foldedText = foldText(text);
  const isAboutTime = hasCue(foldedText, 'hours') || hasCue(foldedText, 'meal');
  let maskedText = text
    .replace(TIME_RANGE_PATTERN, (range) =>
      isAboutTime || /\.30|:/.test(range) ? maskDigits(range) : range
    )
    // In "S 5.99 L 7.99", L is a size and not litres.
    .replace(QUANTITY_PATTERN, (quantity) =>
      /^(?:[3-9]|\d\d)[\d.,]* ?L/.test(quantity) ? quantity : maskDigits(quantity)
    );
  for (const pattern of NON_PRICE_PATTERNS) maskedText = maskedText.replace(pattern, maskDigits);
  return hasCue(foldedText, 'phone')
    ? maskedText.replace(/\d[\d ()./-]{5,}\d/g, maskDigits)
    : maskedText;
}

function parseKanjiNumber(numerals: string): number {
  let total = 0;
  let pendingValue = 0;
  for (const numeral of numerals) {
    const multiplier = KANJI_MULTIPLIERS[numeral];
    if (multiplier) total += (pendingValue || 1) * multiplier;
    pendingValue = multiplier ? 0 : pendingValue * 10 + Math.max(0, KANJI_DIGITS.indexOf(numeral));
  }
  return total + pendingValue;
}

/** Rewrites the notations of `amount` that do not read as a decimal number. */
function normalizeAmount(amount: string): string {
  if (/\p{Script=Han}/u.test(amount)) return String(parseKanjiNumber(amount));
  return amount
    .replace(
      new RegExp(`[.,]?(${SUPERSCRIPT_CENTS})`),
      (_, cents: string) => `.${cents.normalize('NFKC')}`
    )
    .replace(/[·'’´-](?=\d{1,2}$)/, '.')
    .replace(/ ?€ ?(\d\d)/, ',$1 €')
    .replace(/ ?([.,]) ?(?=\d)/, '$1');
}

/** Returns the numbers in `text` that are not quantities, codes, times, dates or phone numbers. */
export function findPriceTokens(text: string): PriceToken[] {
  if (!/[\d０-９〇○円元]/.test(text)) return [];
  const maskedText = maskNonPrices(convertToHalfWidth(text));
  const tokens: PriceToken[] = [];
  PRICE_PATTERN.lastIndex = 0;
  for (let match; (match = PRICE_PATTERN.exec(maskedText));) {
    const [matchedText, prefix, amount = '', suffix] = match;
    // In "$8 $11", the second sign belongs to the second price.
    const tokenText =
      prefix && prefix === suffix ? matchedText.slice(0, -suffix.length).trimEnd() : matchedText;
    const end = match.index + tokenText.length;
    PRICE_PATTERN.lastIndex = end;
    const normalizedText = tokenText
      .replace(amount, () => normalizeAmount(amount))
      .replace(/^S(?=\d)/, '$');
    tokens.push({
      start: match.index,
      end,
      text: normalizedText === tokenText ? text.slice(match.index, end) : normalizedText,
      value: parsePriceValue(normalizeAmount(amount)),
      hasCurrency: Boolean(prefix ?? suffix),
      hasSeparator: /\D/.test(amount),
      isSurcharge: /\+ ?$/.test(maskedText.slice(Math.max(0, match.index - 2), match.index)),
    });
  }
  return tokens;
}

/** Returns whether `token` is a price by its notation alone. */
export function isExplicitPrice(token: PriceToken): boolean {
  return token.hasCurrency || token.hasSeparator;
}
