import { getAlignmentOffset } from './geometry';
import { getOwnPrice, getWordNeighbor, type Segment } from './segments';

const MIN_ROW_COUNT = 4;
const MIN_PAIRED_SHARE = 0.7;
const COLUMN_TOLERANCE_EM = 1;

/**
 * Finds tables with two columns of words and one price per row: a name beside its translation, or
 * a wine beside its region. Returns the left partner of each of `names` in such a right column.
 */
export function findRowPartners(names: readonly Segment[]): Map<Segment, Segment> {
  const nameSet = new Set(names);
  const hasPriceBelow = ({ priceBelow, below }: Segment) =>
    Boolean(priceBelow ?? (below && !nameSet.has(below) && getOwnPrice(below)));
  const pairs = names.flatMap((right) => {
    const left = getWordNeighbor(right, 'left');
    if (
      !left ||
      !nameSet.has(left) ||
      left.marginEm < 0.5 ||
      left.line === right.line ||
      getWordNeighbor(left, 'right') !== right
    )
      return [];
    return Boolean(getOwnPrice(left)) === Boolean(getOwnPrice(right)) ||
      hasPriceBelow(getOwnPrice(left) ? right : left)
      ? []
      : [{ left, right }];
  });
  const isAligned = (first: Segment, second: Segment) =>
    getAlignmentOffset(first.box, second.box) < COLUMN_TOLERANCE_EM * first.line.fontSize;
  const tablePairs = pairs.filter(({ left, right }) => {
    const rowCount = pairs.filter(
      (pair) => isAligned(pair.left, left) && isAligned(pair.right, right)
    ).length;
    const unpricedSegment = getOwnPrice(left) ? right : left;
    const columnLength = names.filter((name) => isAligned(name, unpricedSegment)).length;
    return rowCount >= Math.max(MIN_ROW_COUNT, MIN_PAIRED_SHARE * columnLength);
  });
  return new Map(tablePairs.map(({ left, right }) => [right, left]));
}
