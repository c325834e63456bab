import { convertToHalfWidth, foldText } from '@dishvane/core';

import { extractAnnotations } from './annotations';
import { countLetters, getBracketDepth } from './characters';
import { endsWithCue, hasOnlyCues, removeFinalCue } from './cues';
import { isLegendText } from './legend';
import { findPriceTokens, isExplicitPrice, type PriceToken } from './prices';
import { QUANTITY_PATTERN } from './quantities';

/** A run of words and the prices that follow it. Offsets refer to the line. */
export interface LinePart {
  start: number;
  end: number;
  /** Without bullet, item number, leader and prices. Empty when the part has only prices. */
  text: string;
  textStart: number;
  prices: PriceToken[];
  hasItemNumber: boolean;
  hasBullet: boolean;
  hasLeader: boolean;
  /** True for "4.00 each", which may price a group of items. */
  isPricePerUnit: boolean;
}

interface PriceGroup {
  start: number;
  end: number;
  prices: PriceToken[];
}

const ITEM_NUMBER_PATTERN =
  /^(?:(?:#|№|N[or]\.) ?\d{1,3}[.:)]?|[A-Z]{0,2}\d{1,3}[a-zA-Z]? ?(?:[.):、](?!\d{1,2}(?!\d)|\.)|[-–] )|[A-Z]\d{1,2} (?=\p{Lu})|[①-⑳])\s*(?=.{0,6}\p{L}|$)/u;
const LEADING_ORNAMENT_PATTERN = /^[^\p{L}\p{N}(（[【「"“'‘«¿¡&+#№]+/u;
const TRAILING_ORNAMENTS = ' .…·•・_-–—―~=|/:：*+@';
/** The price with tax that Japanese menus add in brackets. */
const TAXED_PRICE_PATTERN = /^ ?\(.{0,3}\d[\d,]{2,5}円\)?$/;
const PRICE_UNIT_PATTERN =
  /^ ?(?:\/ ?\d{0,3} ?\p{L}[\p{L}\p{M}]{0,6}\.?|\([SML]\)|\+ ?(?:tax|税))(?= *$| *[$€£(])/iu;

/** Returns whether `text` has only separators, quantities and size labels. */
function isPriceLabel(text: string): boolean {
  return hasOnlyCues(foldText(text.replace(QUANTITY_PATTERN, '')), 'size');
}

/** Groups the prices of several sizes, as in "small 8 / large 11". */
function groupPrices(line: string, tokens: PriceToken[]): PriceGroup[] {
  const groups: PriceGroup[] = [];
  tokens.forEach((token, index) => {
    const nextToken = tokens[index + 1];
    const before = line.slice(0, token.start);
    const isBracketed = getBracketDepth(before) > 0 && /^[^(]*[)\]]/.test(line.slice(token.end));
    // "(add tuna $3)" is a remark; "($8)" and "(large $11)" are prices.
    if (
      isBracketed &&
      !(isExplicitPrice(token) && isPriceLabel(before.slice(before.search(/[([][^([]*$/))))
    )
      return;
    if (!isExplicitPrice(token)) {
      // The 65 of "Chicken 65 12.50" belongs to the name.
      const precedesPrice = nextToken && (nextToken.hasCurrency || /[.,]\d\d/.test(nextToken.text));
      if (precedesPrice && !/^ ?[/|] ?$|^[-–]$/.test(line.slice(token.end, nextToken.start)))
        return;
      if (nextToken && /^(?:19|20)\d\d$/.test(token.text) && nextToken.value < 1000) return;
    }
    const group = groups.at(-1);
    if (group && isPriceLabel(line.slice(group.end, token.start))) {
      group.end = token.end;
      group.prices.push(token);
    } else groups.push({ start: token.start, end: token.end, prices: [token] });
  });
  return groups;
}

/** Returns whether a plain integer between `before` and `after` ends an item. */
function isInnerPrice(before: string, after: string): boolean {
  if (countLetters(before) < 3 || !/[\p{L})*] ?[-–.|·]* ?$/u.test(before.slice(-40))) return false;
  if (endsWithCue(foldText(before), 'connector')) return false;
  if (/^ ?[/|•·] ?\p{L}|^ [-–(]|^ (?:GF|DF|VG?|v|gf|vg)\b/u.test(after)) return true;
  if (/\p{Lu}{3} $/u.test(before.slice(-4)) && /^ \p{L}\p{Ll}+,? \p{L}/u.test(after)) return true;
  return /^ \p{Lu}\D{3,}\d{1,3}(?:[.,]\d)?(?: |$)/u.test(after);
}

/** Returns whether `after`, the rest of a line, belongs to the price before it. */
function isPriceSuffix(after: string, isExplicit: boolean): boolean {
  if (extractAnnotations(after).marks.some(({ codes }) => codes.length > 1)) return false;
  // A single attached letter is a misread currency sign.
  if (
    after.length === 1 ||
    TAXED_PRICE_PATTERN.test(after) ||
    hasOnlyCues(foldText(after), 'perUnit')
  )
    return true;
  const endsWithMark = /[( ,]\p{L}\)?$/u.test(after);
  return (
    isExplicit && !endsWithMark && (countLetters(after) < 2 || hasOnlyCues(foldText(after), 'size'))
  );
}

function createPart(line: string, start: number, end: number, group?: PriceGroup): LinePart {
  const head = convertToHalfWidth(line.slice(start, group?.start ?? end));
  const bullet = LEADING_ORNAMENT_PATTERN.exec(head)?.[0] ?? '';
  const itemNumber = ITEM_NUMBER_PATTERN.exec(head.slice(bullet.length))?.[0] ?? '';
  const textOffset = bullet.length + itemNumber.length;
  const ornaments = group
    ? `${TRAILING_ORNAMENTS},([$€£¥`
    : /[.…·_]{2} ?$/.test(head.slice(-3))
      ? ' .…·_'
      : ' ';
  let textEnd = head.length;
  while (textEnd > textOffset && ornaments.includes(head.charAt(textEnd - 1))) textEnd -= 1;
  const text = line.slice(start + textOffset, start + textEnd);
  const tail = foldText(line.slice(group?.end ?? end, end));
  const isLabel = group && (isPriceLabel(text) || hasOnlyCues(foldText(text), 'perUnit'));
  return {
    start,
    end,
    text:
      isLabel && text.search(QUANTITY_PATTERN) < 0
        ? ''
        : group
          ? removeFinalCue(
              text,
              group.prices.length > 1 &&
                /\p{L}/u.test(line.slice(group.prices[0]?.end, group.prices[1]?.start))
                ? 'size'
                : 'perUnit'
            )
          : text,
    textStart: start + textOffset,
    prices: group?.prices ?? [],
    hasItemNumber: itemNumber !== '',
    hasBullet: bullet.trim() !== '',
    hasLeader: /[._·-]{2}|…/.test(head.slice(textEnd) + bullet),
    isPricePerUnit:
      Boolean(group) && (endsWithCue(tail, 'perUnit') || endsWithCue(foldText(text), 'perUnit')),
  };
}

/** Splits `line` after each price, so that every part has one run of words at most. */
export function splitLine(line: string): LinePart[] {
  const plainLine = convertToHalfWidth(line);
  const parts: LinePart[] = [];
  let start = 0;
  for (const group of groupPrices(plainLine, findPriceTokens(line))) {
    if (group.start < start) continue;
    const before = plainLine.slice(start, group.start);
    const isExplicit = group.prices.some(isExplicitPrice);
    const end = group.end + (PRICE_UNIT_PATTERN.exec(plainLine.slice(group.end))?.[0].length ?? 0);
    const after = plainLine.slice(end);
    const isLast = isPriceSuffix(after, isExplicit);
    if (!(isLast || isExplicit || (isInnerPrice(before, after) && !isLegendText(line)))) continue;
    parts.push(createPart(line, start, isLast ? line.length : end, group));
    start = isLast ? line.length : end;
  }
  if (start < line.length || parts.length === 0) parts.push(createPart(line, start, line.length));
  return parts;
}
