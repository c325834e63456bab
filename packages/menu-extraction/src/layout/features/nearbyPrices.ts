import { calculateMedian, findMinimum } from '../../collections';
import { isExplicitPrice } from '../../text/prices';
import { getCenterY, getOverlapX, getOverlapY } from '../geometry';
import { type FeatureList, MISSING } from '../inference/graph';
import { getOwnPrice, getRowPrice, getWordNeighbor, isPriceOnly, type Segment } from '../segments';
import { getGapEm } from './relations';

const MAX_DISTANCE_EM = 4;
const HORIZONTAL_DISTANCE_FACTOR = 0.08;

function getDistanceEm({ box, line }: Segment, price: Segment): number {
  const gapX = Math.max(0, -getOverlapX(box, price.box)) * (price.box.right < box.left ? 4 : 1);
  const offsetY = Math.abs(getCenterY(price.box) - getCenterY(box));
  return (offsetY + HORIZONTAL_DISTANCE_FACTOR * gapX) / line.fontSize;
}

/** Returns a function that describes the prices around one of `wordSegments`. */
export function createPriceDescriber(
  segments: readonly Segment[],
  wordSegments: readonly Segment[]
): (segment: Segment) => FeatureList {
  const medianValue = calculateMedian(segments.flatMap(({ prices }) => prices[0]?.value ?? []));
  const separatePrices = segments.filter(isPriceOnly);
  const nearestWords = new Map(
    separatePrices.map((price) => [
      price,
      findMinimum(wordSegments, (segment) => getDistanceEm(segment, price) * segment.line.fontSize),
    ])
  );
  return (segment) => {
    const { box, left, line, style } = segment;
    const em = line.fontSize;
    const rowPrice = getRowPrice(segment);
    const price = (rowPrice ?? segment.priceBelow)?.prices[0];
    const nearestPrice = findMinimum(separatePrices, (other) => {
      const distanceEm = getDistanceEm(segment, other);
      return distanceEm < MAX_DISTANCE_EM ? distanceEm : Infinity;
    });
    return [
      rowPrice ? (rowPrice.box.right - style.box.right) / em : MISSING,
      rowPrice ? (getCenterY(rowPrice.box) - getCenterY(box)) / em : MISSING,
      rowPrice ? rowPrice.style.logFontSize - style.logFontSize : MISSING,
      getOwnPrice(segment) !== undefined,
      // Add-ons are cheap.
      price ? Math.log((0.1 + price.value) / (0.1 + medianValue)) : MISSING,
      price ? isExplicitPrice(price) : MISSING,
      left !== undefined && isPriceOnly(left),
      left && isPriceOnly(left) ? (box.left - left.box.right) / em : MISSING,
      left !== undefined &&
        left.profile.letterCount < 2 &&
        !getOwnPrice(getWordNeighbor(segment, 'left')),
      Math.min(MAX_DISTANCE_EM, getGapEm(segment, segment.priceAbove)),
      Math.min(MAX_DISTANCE_EM, getGapEm(segment, segment.priceBelow)),
      nearestPrice !== undefined && nearestWords.get(nearestPrice) === segment,
      nearestPrice ? -getOverlapY(box, nearestPrice.box) / em : MAX_DISTANCE_EM,
      nearestPrice ? (getCenterY(nearestPrice.box) - getCenterY(box)) / em : MISSING,
    ];
  };
}
