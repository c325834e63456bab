import { getWidth } from '../geometry';
import {
  createEdges,
  createFeatureVector,
  type FeatureList,
  type GraphNode,
  MISSING,
} from '../inference/graph';
import { getRowPrice, getWordNeighbor, type Segment } from '../segments';
import { createPriceDescriber } from './nearbyPrices';
import { createPageDescriber } from './pageFeatures';
import { describePriceCadence, findInColumn } from './priceCadence';
import {
  allowMissing,
  compareSegments,
  compareStyles,
  getColorDistance,
  getGapEm,
  getStyleDistance,
  MAX_GAP_EM,
} from './relations';
import { averageOverGroup, findStyleGroups } from './styleGroups';
import { describeWording, summarizeSegment } from './wordingFeatures';

const SAME_STYLE_DISTANCE = 4;

export interface SegmentNode extends GraphNode {
  segment: Segment;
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

/** Returns the nearest larger line above `segment`, which is usually its name or its heading. */
function findLargerSegment(segment: Segment): Segment | undefined {
  const getSize = ({ style }: Segment) =>
    style.logAdvance + style.logFontSize + style.logStrokeWidth;
  return findInColumn(segment, 'above', (other) => getSize(other) > getSize(segment) + 0.4).other;
}

/** Describes each segment with words by its wording, style, prices, neighbours and style groups. */
export function describeSegments(segments: readonly Segment[]): SegmentNode[] {
  const wordSegments = segments.filter(({ profile }) => profile.letterCount >= 2);
  if (wordSegments.length === 0) return [];
  const nodeIndexes = new Map<Segment | undefined, number>(
    wordSegments.map((segment, index) => [segment, index])
  );
  const describeOnPage = createPageDescriber(wordSegments);
  const describePrices = createPriceDescriber(segments, wordSegments);
  const summaries = wordSegments.map((segment) =>
    createFeatureVector(describeSurroundings(segment), summarizeSegment(segment))
  );
  return findStyleGroups(wordSegments).map(({ page, column }, index) => {
    const segment = wordSegments[index]!;
    const { above, below } = segment;
    const [left, right] = [getWordNeighbor(segment, 'left'), getWordNeighbor(segment, 'right')];
    const features = createFeatureVector(
      summaries[index]!,
      describeWording(segment),
      describePrices(segment),
      describeOnPage(segment),
      compareStyles(segment.style, segment.leadingStyle),
      describeVerticalNeighbor(segment, above),
      describeVerticalNeighbor(segment, below),
      ...[above?.above, below?.below, left, right].map((other) =>
        describeFurtherNeighbor(segment, other)
      ),
      averageOverGroup(page, summaries),
      [
        page.totalSimilarity,
        page.totalSimilarity / wordSegments.length,
        column.totalSimilarity,
        getWrapSlackEm(segment),
        above?.above
          ? getGapEm(segment, above) -
            (getGapEm(above, above.above) * above.line.fontSize) / segment.line.fontSize
          : MISSING,
      ]
    );
    const neighborEdges = [above, below, left, right, findLargerSegment(segment)].map((other) =>
      createEdges(nodeIndexes.get(other))
    );
    return { segment, features, relations: [...neighborEdges, page, column] };
  });
}
