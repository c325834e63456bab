import { parsePriceValue } from '@dishvane/core';

import { calculateMean, calculateMedian } from '../collections';
import type { PriceToken } from '../text/prices';

const MIN_REFERENCE_COUNT = 3;
const MIN_NOTATION_SHARE = 0.35;
const MIN_INTEGER_SHARE = 0.75;
const MAX_PLAUSIBLE_FACTOR = 4;
/** Higher prices are whole amounts. */
const MAX_HALVED_VALUE = 30;
const DECIMALS_PATTERN = /\d([.,])(\d{1,2})(?!\d)/;
const REPEATED_DECIMAL_PATTERN = /(?<=\d[.,]\d)(\d)\1(?!\d)/;
/** Raised cents that OCR read as plain digits: whole amounts seldom end like "1295" and "$799". */
const UNSEPARATED_CENTS_PATTERN = /(?<=^[$€£]? ?\d{1,2})(?:[2-9]9|95)(?= ?[$€]?$)/;

type Repairer = (price: PriceToken) => string;

/** Repairs a lost separator, a lost or repeated digit, and a dollar sign that was read as a digit. */
function createDecimalRepairer(
  prices: readonly PriceToken[],
  references: readonly string[]
): Repairer {
  const notations = references.map((text) => DECIMALS_PATTERN.exec(text) ?? []);
  const usesDollars =
    calculateMean(prices, ({ text }) => text.startsWith('$')) >= MIN_NOTATION_SHARE;
  const separator = calculateMean(notations, (notation) => notation[1] === ',') > 0.5 ? ',' : '.';
  const hasCents = calculateMedian(notations.map((notation) => notation[2]?.length ?? 0)) === 2;
  const has99Cents = references.some((text) => /[.,]99/.test(text));
  const maxValue = MAX_PLAUSIBLE_FACTOR * calculateMedian(references.map(parsePriceValue));
  return ({ text, value, hasSeparator }) => {
    // A leader dot can pass for a decimal point.
    if (text.startsWith('.')) return hasCents && value >= 0.25 ? text : text.slice(1);
    if (value <= maxValue)
      return hasCents && has99Cents ? text.replace(/(?<=\d[.,])9$/, '99') : text;
    if (/[^\d.,$€£ ]/.test(text)) return text;
    const isThousands = /00(?!\d)/.test(text) && !text.includes(separator);
    if (hasCents && !isThousands && REPEATED_DECIMAL_PATTERN.test(text))
      return text.replace(REPEATED_DECIMAL_PATTERN, '$1');
    if (hasSeparator) return usesDollars ? text.replace(/^[58](?=[1-9])/, '$') : text;
    return text.replace(
      hasCents ? /(?<=\d)\d\d(?!\d)/ : /(?<=\d\d)5(?!\d)/,
      (decimals) => separator + decimals
    );
  };
}

/**
 * Removes the point that OCR sees between widely spaced digits: "1.4" among 12, 16 and 21.
 * Restores that of "215" among 12, 16 and 9.5.
 */
function createIntegerRepairer(prices: readonly PriceToken[]): Repairer {
  const integers = prices.filter(({ hasSeparator }) => !hasSeparator);
  const usesIntegers =
    integers.length >= Math.max(MIN_REFERENCE_COUNT, MIN_INTEGER_SHARE * prices.length);
  const typicalValue = calculateMedian(integers.map(({ value }) => value));
  const halfSeparator = prices.map(({ text }) => /\d([.,])5$/.exec(text)?.[1]).find(Boolean);
  return ({ text, value }) => {
    if (
      halfSeparator &&
      typicalValue < MAX_HALVED_VALUE &&
      value > (MAX_PLAUSIBLE_FACTOR + 1) * typicalValue
    )
      return text.replace(/(?<=^\d{1,2})5$/, `${halfSeparator}5`);
    const isTooLow = usesIntegers && value < typicalValue / (MAX_PLAUSIBLE_FACTOR - 1);
    return text.replace(isTooLow ? /^\.|(?<=^[1-9]\d?)\.(?=[0-46-9]$)/ : /^\./, '');
  };
}

/** Returns a function that corrects a misread price by the notation of the page's `prices`. */
export function createPriceRepairer(
  prices: readonly PriceToken[]
): (price: PriceToken) => PriceToken {
  const texts = prices.map(({ text }) => text);
  const hasRaisedCents =
    calculateMean(texts, (text) => UNSEPARATED_CENTS_PATTERN.test(text)) >= MIN_NOTATION_SHARE &&
    // Pesos, roubles and rupees end in 99 too, but have no cents anywhere on the page.
    texts.some((text) => /[€£]|\d[.,](?:\d9|95)(?!\d)/.test(text));
  const references = texts
    .map((text) => (hasRaisedCents ? text.replace(UNSEPARATED_CENTS_PATTERN, '.$&') : text))
    .filter((text) => DECIMALS_PATTERN.test(text));
  const repairText =
    references.length >= Math.max(MIN_REFERENCE_COUNT, MIN_NOTATION_SHARE * prices.length)
      ? createDecimalRepairer(prices, references)
      : createIntegerRepairer(prices);
  return (price) => {
    const text = repairText(price);
    return text === price.text
      ? price
      : { ...price, text, value: parsePriceValue(text), hasSeparator: /[.,]/.test(text) };
  };
}
