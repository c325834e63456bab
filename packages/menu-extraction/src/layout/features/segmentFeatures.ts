import { calculateMean, calculateMedian, calculateSum } from '../../collections';
import { isExplicitPrice } from '../../text/prices';
import { getCenterX, getCenterY, getHeight, getUnionBox, getWidth } from '../geometry';
import { getRowPrice, getWordNeighbor, isPriceOnly, type Segment } from '../segments';
import { createFeatureVector, type FeatureList, type FeatureVector } from '../treeEnsemble';
import { describePriceCadence } from './priceCadence';
import {
  allowMissing,
  compareSegments,
  compareStyles,
  getColorDistance,
  getGapEm,
  getStyleDistance,
  MISSING,
} from './relations';
import { averageOverGroup, findStyleGroups, type StyleGroups } from './styleGroups';

const MAX_GAP_EM = 4;
const SAME_STYLE_DISTANCE = 4;
/** The leading features of a summary, which concern position and prices. */
const POSITION_FEATURE_COUNT = 23;

/** A segment with words and the inputs of its first classification. */
export interface DescribedSegment {
  segment: Segment;
  groups: StyleGroups;
  features: FeatureVector;
}

function describeWording({ profile, line, ...segment }: Segment): FeatureList {
  return [
    line.confidence,
    line.isVertical,
    Math.min(1.5, segment.marginEm),
    profile.food.headingTermCount,
    profile.food.dishTermCount + profile.food.ingredientTermCount - profile.food.headingTermCount,
    segment.start > 0,
    segment.end < line.text.length,
    segment.hasLeader,
    segment.isPricePerUnit,
    segment.prices.length,
    segment.prices.some(isExplicitPrice),
    profile.script === 'han' || profile.script === 'hangul' || profile.script === 'thai',
    profile.headLetterCount,
    profile.wordCount,
    profile.digitCount,
    profile.headCommaCount,
    profile.slashCount,
    profile.upperCaseShare,
    profile.leadingUpperCaseShare - profile.upperCaseShare,
    profile.startsWithAddOn,
    profile.endsWithComma,
    profile.hasConnector,
    profile.hasHours,
    profile.hasClockTime,
    profile.hasContact,
    profile.hasVenue,
    profile.isHeadingTerm,
    profile.hasMenuWord,
    profile.hasWarning,
    profile.hasUniversal,
    profile.hasServing,
    profile.food.ingredientTermCount,
    profile.food.knownCoverage,
    profile.food.connectorTermCount,
  ];
}

/** The features that also describe a segment as a neighbour and as a member of a style group. */
export function summarizeSegment(segment: Segment): FeatureList {
  const { profile } = segment;
  const rowPrice = getRowPrice(segment);
  return [
    rowPrice !== undefined,
    getGapEm(segment, segment.priceBelow) < 2,
    segment.hasItemNumber,
    segment.hasBullet,
    profile.startsWithDigit,
    profile.letterCount,
    profile.commaCount,
    profile.bracketDepth,
    profile.leadingUpperCaseShare,
    profile.titleCaseShare,
    profile.startsLowerCase,
    profile.startsWithBracket,
    profile.startsWithConnector,
    profile.endsWithConnector || profile.endsWithComma,
    profile.endsWithPeriod,
    profile.endsWithColon || profile.hasChoice,
    profile.hasDelimiter,
    profile.hasMarks,
    profile.hasQuantity,
    profile.isSizeLabel,
    profile.hasAddOn || Boolean(rowPrice?.prices[0]?.isSurcharge),
    profile.hasBusiness ||
      profile.hasContact ||
      profile.hasHours ||
      profile.hasClockTime ||
      profile.hasWarning,
    profile.legendEntryCount,
    profile.food.foodCoverage,
    profile.food.dishTermCount,
    profile.food.headingTermCount / Math.max(1, profile.wordCount),
  ];
}

function describeSurroundings(segment: Segment): FeatureList {
  const { above, below, style } = segment;
  const gapAbove = Math.min(MAX_GAP_EM, getGapEm(segment, segment.priceAbove ?? above));
  const gapBelow = Math.min(MAX_GAP_EM, getGapEm(segment, segment.priceBelow ?? below));
  const describeNeighbor = (other = segment) => [
    other !== segment && getStyleDistance(segment, other) < SAME_STYLE_DISTANCE,
    other !== segment && getRowPrice(other) !== undefined,
    other.style.logAdvance - style.logAdvance,
    other.style.logStrokeWidth - style.logStrokeWidth,
    Math.log((other.profile.letterCount + 1) / (segment.profile.letterCount + 1)),
  ];
  return [
    ...describePriceCadence(
      segment,
      (other) => getStyleDistance(segment, other) < SAME_STYLE_DISTANCE
    ),
    gapAbove,
    gapBelow,
    gapAbove - gapBelow,
    ...describeNeighbor(above),
    ...describeNeighbor(below),
  ];
}

function describePrices(segment: Segment): FeatureList {
  const { box, left, line } = segment;
  const rowPrice = getRowPrice(segment);
  return [
    rowPrice ? (rowPrice.box.right - segment.style.box.right) / line.fontSize : MISSING,
    rowPrice ? (getCenterY(rowPrice.box) - getCenterY(box)) / line.fontSize : MISSING,
    rowPrice !== undefined && rowPrice !== segment && getWordNeighbor(rowPrice, 'left') === segment,
    left && isPriceOnly(left) ? (box.left - left.box.right) / line.fontSize : MISSING,
    getGapEm(segment, segment.priceAbove),
    getGapEm(segment, segment.priceBelow),
  ];
}

/** Returns the ems that the first word of `segment` would have left free on the line above. */
function getWrapSlackEm(segment: Segment): number {
  const { above, below, text, style } = segment;
  if (!above) return MISSING;
  const nearbySegments = [above.above?.above, above.above, above, segment, below, below?.below];
  const columnWidth = Math.max(
    ...nearbySegments.map((other) => (other ? getWidth(other.style.box) : 0))
  );
  const firstWordWidth =
    (getWidth(style.box) * (text.split(' ')[0] ?? '').length) / Math.max(1, text.length);
  return (columnWidth - getWidth(above.style.box) - firstWordWidth) / segment.line.fontSize;
}

const describeVerticalNeighbor = allowMissing((segment, other) => [
  ...compareSegments(segment, other),
  ...summarizeSegment(other),
  getColorDistance(segment.line.backgroundColor, other.line.backgroundColor),
]);

const describeFurtherNeighbor = allowMissing((segment, other) => [
  ...compareSegments(segment, other),
  getRowPrice(other) !== undefined,
  other.profile.letterCount,
]);

function createPageDescriber(wordSegments: Segment[]): (segment: Segment) => FeatureList {
  const textBox = getUnionBox(wordSegments.map(({ box }) => box));
  const pricedSegments = wordSegments.filter(getRowPrice);
  const measures = [
    ({ style }: Segment) => style.logFontSize,
    ({ style }: Segment) => style.logAdvance,
    ({ leadingStyle }: Segment) => leadingStyle.logStrokeWidth,
    ({ style }: Segment) => style.logStrokeWidth - style.logAdvance,
    ({ style, line }: Segment) =>
      Math.log(1 + getColorDistance(style.inkColor, line.backgroundColor)),
    (segment: Segment) => Math.min(MAX_GAP_EM, getGapEm(segment, segment.above)),
  ].map((getValue) => {
    const values = wordSegments.map(getValue);
    const pricedMedian = calculateMedian(
      pricedSegments.length > 0 ? pricedSegments.map(getValue) : values
    );
    return { getValue, values, median: calculateMedian(values), pricedMedian };
  });
  const maxLogFontSize = Math.max(...wordSegments.map(({ style }) => style.logFontSize));
  const meanConfidence = calculateMean(wordSegments, ({ line }) => line.confidence);
  return (segment) => [
    ...measures.flatMap(({ getValue, values, median, pricedMedian }) => {
      const value = getValue(segment);
      return [
        value - median,
        value - pricedMedian,
        calculateMean(values, (other) => other < value - 0.1),
      ];
    }),
    segment.style.logFontSize - maxLogFontSize,
    segment.line.confidence - meanConfidence,
    (segment.box.top - textBox.top) / getHeight(textBox),
    Math.abs(getCenterX(segment.box) - getCenterX(textBox)) / getWidth(textBox),
    getWidth(segment.style.box) / getWidth(textBox),
    calculateMean(pricedSegments, (other) => other.index < segment.index),
    pricedSegments.length / wordSegments.length - Number(getRowPrice(segment) !== undefined),
    Math.min(12, wordSegments.length),
    calculateSum(wordSegments, ({ profile }) => profile.foldedText === segment.profile.foldedText),
  ];
}

/** Describes each segment with words by its wording, style, prices, neighbours and style groups. */
export function describeSegments(segments: readonly Segment[]): DescribedSegment[] {
  const wordSegments = segments.filter(({ profile }) => profile.letterCount >= 2);
  if (wordSegments.length === 0) return [];
  const describeOnPage = createPageDescriber(wordSegments);
  const summaries = segments.map((segment) =>
    createFeatureVector(describeSurroundings(segment), summarizeSegment(segment))
  );
  return wordSegments.map((segment) => {
    const { above, below } = segment;
    const groups = findStyleGroups(segment, wordSegments);
    const summary = summaries[segment.index] ?? [];
    const columnMeans = averageOverGroup(groups.column, summaries).slice(0, POSITION_FEATURE_COUNT);
    const features = createFeatureVector(
      summary,
      describeWording(segment),
      describePrices(segment),
      describeOnPage(segment),
      compareStyles(segment.style, segment.leadingStyle),
      describeVerticalNeighbor(segment, above),
      describeVerticalNeighbor(segment, below),
      describeFurtherNeighbor(segment, above?.above),
      describeFurtherNeighbor(segment, below?.below),
      describeFurtherNeighbor(segment, getWordNeighbor(segment, 'left')),
      describeFurtherNeighbor(segment, getWordNeighbor(segment, 'right')),
      averageOverGroup(groups.page, summaries),
      columnMeans.map((mean, index) => Number(mean) - (summary[index] ?? 0)),
      [
        groups.page.totalWeight,
        groups.page.totalWeight / wordSegments.length,
        groups.column.totalWeight,
        getWrapSlackEm(segment),
        above?.above
          ? getGapEm(segment, above) -
            (getGapEm(above, above.above) * above.line.fontSize) / segment.line.fontSize
          : MISSING,
      ]
    );
    return { segment, groups, features };
  });
}
