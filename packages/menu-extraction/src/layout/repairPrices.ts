import { calculateMean, calculateMedian } from '../collections';
import { parsePriceValue, type PriceToken } from '../text/prices';

const MIN_REFERENCE_COUNT = 3;
const MIN_NOTATION_SHARE = 0.35;
const MAX_PLAUSIBLE_FACTOR = 4;
const DECIMALS_PATTERN = /\d([.,])(\d{1,2})(?!\d)/;
const REPEATED_DECIMAL_PATTERN = /(?<=\d[.,]\d)([1-9])\1(?!\d)/;

/**
 * Returns a function that corrects a misread price by the notation of the page's `prices`: a lost
 * decimal separator, a repeated last digit, a dollar sign read as a digit, or a leader dot read as
 * a decimal point.
 */
export function createPriceRepairer(
  prices: readonly PriceToken[]
): (price: PriceToken) => PriceToken {
  const decimalPrices = prices.filter(({ text }) => DECIMALS_PATTERN.test(text));
  const notations = decimalPrices.map(({ text }) => DECIMALS_PATTERN.exec(text) ?? []);
  const usesDecimals =
    decimalPrices.length >= Math.max(MIN_REFERENCE_COUNT, MIN_NOTATION_SHARE * prices.length);
  const usesDollars =
    calculateMean(prices, ({ text }) => text.startsWith('$')) >= MIN_NOTATION_SHARE;
  const separator = calculateMean(notations, (notation) => notation[1] === ',') > 0.5 ? ',' : '.';
  const decimalCount = calculateMedian(notations.map((notation) => notation[2]?.length ?? 0));
  const maxValue = MAX_PLAUSIBLE_FACTOR * calculateMedian(decimalPrices.map(({ value }) => value));

  const repairText = ({ text, value, hasSeparator }: PriceToken): string => {
    if (text.startsWith('.'))
      return usesDecimals && decimalCount === 2 && value >= 0.25 ? text : text.slice(1);
    if (!usesDecimals || value <= maxValue || /[^\d.,$€£ ]/.test(text)) return text;
    if (decimalCount === 2 && REPEATED_DECIMAL_PATTERN.test(text))
      return text.replace(REPEATED_DECIMAL_PATTERN, '$1');
    if (hasSeparator) return usesDollars ? text.replace(/^[58](?=[1-9])/, '$') : text;
    return text.replace(
      decimalCount === 2 ? /(?<=\d)\d\d(?!\d)/ : /(?<=\d\d)5(?!\d)/,
      (decimals) => separator + decimals
    );
  };
  return (price) => {
    const text = repairText(price);
    return text === price.text
      ? price
      : { ...price, text, value: parsePriceValue(text), hasSeparator: /[.,]/.test(text) };
  };
}
