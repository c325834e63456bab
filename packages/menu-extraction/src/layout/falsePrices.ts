import { calculateMean, calculateMedian } from '../collections';
import { isExplicitPrice, type PriceToken } from '../text/prices';
import { createTextProfile } from '../text/textProfile';
import type { Segment } from './segments';

/** One or two allergen codes, the number of "Chicken 65", or litres without a unit. */
const NAME_NUMBER_PATTERN =
  /^(?:(?:1[0-4]|[1-9]),(?:1[0-4]|[1-9])|\d{1,2}|0[.,]\d\d?|1[.,][05]0?)$/;
const MIN_UNITLESS_QUANTITY = 100;
const MIN_EXPLICIT_SHARE = 0.7;
const MIN_CERTAIN_CONFIDENCE = 0.97;
const MAX_PRICE_FACTOR = 60;
const MIN_COLUMN_LENGTH = 3;
const MAX_SIZE_PRICE_FACTOR = 4;

function getNextPrice({ right }: Segment): PriceToken | undefined {
  return right && right.profile.letterCount < 2 ? right.prices[0] : undefined;
}

/** Returns whether the number of `segment` is no price, as in "Soup 2,9" beside a separate "4,50 €". */
function endsWithNameNumber(segment: Segment): boolean {
  const { prices, profile, hasLeader } = segment;
  const rowPrice = getNextPrice(segment);
  const numberText = prices.map(({ text }) => text).join(' ');
  return (
    rowPrice !== undefined &&
    (rowPrice.hasCurrency || /[.,]\d\d/.test(rowPrice.text)) &&
    profile.letterCount >= 2 &&
    !hasLeader &&
    NAME_NUMBER_PATTERN.test(numberText) &&
    // "Tea 1.50" beside "2.00" has two sizes.
    (rowPrice.hasCurrency || !/^1[.,]\d0$/.test(numberText))
  );
}

/** Returns the segments whose numbers are grams or calories in a column before the prices. */
function findUnitlessQuantities(segments: readonly Segment[]): Segment[] {
  const pairs = segments.flatMap((segment) => {
    const [[number], price] = [segment.prices, getNextPrice(segment)];
    return number && price && !segment.prices.some(isExplicitPrice)
      ? [{ segment, number, price }]
      : [];
  });
  // Russian menus state each portion's weight. The prices of sizes would always ascend.
  const isWeightColumn =
    calculateMean(segments, ({ profile }) => profile.script === 'cyrillic') > 0.15 &&
    pairs.some(
      ({ segment, number, price }) => number.value >= price.value || segment.line.text.includes('/')
    );
  const quantityPairs = pairs.filter(
    ({ number, price }) =>
      isWeightColumn ||
      (number.value >= MIN_UNITLESS_QUANTITY &&
        (price.hasCurrency || number.value > MAX_SIZE_PRICE_FACTOR * price.value))
  );
  return quantityPairs.length >= MIN_COLUMN_LENGTH
    ? quantityPairs.map(({ segment }) => segment)
    : [];
}

/** Returns the numbers that OCR finds in icons, pictures and leaders. */
function findStrayNumbers(segments: readonly Segment[]): Segment[] {
  const pricedSegments = segments.filter(({ prices }) => prices.length > 0);
  const isExplicit = ({ prices }: Segment) => prices.some(isExplicitPrice);
  const explicitShare = calculateMean(pricedSegments, isExplicit);
  const typicalValue = calculateMedian(pricedSegments.map(({ prices }) => prices[0]!.value));
  const isIcon = ({ line }: Segment) =>
    /^\D?\d\D?$/.test(line.text) &&
    (typicalValue >= MIN_UNITLESS_QUANTITY ||
      (explicitShare >= MIN_EXPLICIT_SHARE && line.confidence < MIN_CERTAIN_CONFIDENCE));
  const isNoise = ({ line, prices }: Segment) =>
    line.confidence < MIN_CERTAIN_CONFIDENCE && prices[0]!.value > MAX_PRICE_FACTOR * typicalValue;
  return pricedSegments.filter(
    (segment) =>
      segment.line.sourceCorners && (isNoise(segment) || (isIcon(segment) && !isExplicit(segment)))
  );
}

/** Removes from the `prices` of `segments` the numbers that precede the real price of their row. */
export function removeFalsePrices(segments: readonly Segment[]): void {
  for (const segment of segments.filter(endsWithNameNumber)) {
    segment.text = segment.line.text.slice(segment.textStart, segment.prices[0]?.end);
    segment.profile = createTextProfile(segment.text);
    segment.prices = [];
  }
  for (const segment of [...findUnitlessQuantities(segments), ...findStrayNumbers(segments)])
    segment.prices = [];
}
