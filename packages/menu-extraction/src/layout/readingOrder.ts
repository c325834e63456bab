import { calculateMedian, findMinimum } from '../collections';
import type { Box } from '../textPage';
import { getCenterX, getHeight, getUnionBox, getWidth } from './geometry';

const MAX_CENTRE_OFFSET_SHARE = 0.08;
/** Fewer gaps do not show a column's usual spacing. */
const MIN_GAP_COUNT = 3;

interface Region {
  box: Box;
  isHeading: boolean;
}

interface Cut<T> {
  gap: number;
  /** The regions along the cut's axis; the cut lies before `index`. */
  sortedRegions: T[];
  index: number;
}

function findCuts<T extends Region>(
  regions: readonly T[],
  start: 'left' | 'top',
  end: 'right' | 'bottom',
  tolerance: number
): Cut<T>[] {
  const sortedRegions = regions.toSorted((first, second) => first.box[start] - second.box[start]);
  const cuts: Cut<T>[] = [];
  let reach = -Infinity;
  sortedRegions.forEach(({ box }, index) => {
    if (index > 0 && box[start] > reach - tolerance)
      cuts.push({ gap: box[start] - reach, sortedRegions, index });
    reach = Math.max(reach, box[end]);
  });
  return cuts;
}

/** Returns whether `heading` has its row to itself only by chance, and belongs to one column. */
function isColumnHeading<T extends Region>(heading: T, { sortedRegions, index }: Cut<T>): boolean {
  const { box } = heading;
  const pageBox = getUnionBox(sortedRegions.map((region) => region.box));
  const isInFirstColumn = sortedRegions.indexOf(heading) < index;
  const isCentred =
    Math.abs(getCenterX(box) - getCenterX(pageBox)) < MAX_CENTRE_OFFSET_SHARE * getWidth(pageBox);
  if (!isInFirstColumn && !isCentred) return true;

  const otherRegions = isInFirstColumn ? sortedRegions.slice(index) : sortedRegions.slice(0, index);
  const otherCuts = findCuts(otherRegions, 'top', 'bottom', 0);
  const crossing = otherCuts.find((cut) => cut.sortedRegions[cut.index]!.box.top > box.top);
  if (!crossing || crossing.sortedRegions[0]!.box.top > box.top) return false;
  return (
    crossing.gap < calculateMedian(otherCuts.map(({ gap }) => gap)) + getHeight(box) / 2 &&
    otherCuts.length >= MIN_GAP_COUNT
  );
}

/** Returns the cut above or below a heading that has its row to itself and spans all columns. */
function findHeadingCut<T extends Region>(
  rowCuts: Cut<T>[],
  columnCut: Cut<T> | undefined
): Cut<T> | undefined {
  const isSpanning = (region: T | undefined) =>
    region?.isHeading === true && !(columnCut && isColumnHeading(region, columnCut));
  return rowCuts.find(
    ({ sortedRegions, index }, cutIndex) =>
      (index === 1 && isSpanning(sortedRegions[0])) ||
      (rowCuts[cutIndex + 1]?.index === index + 1 && isSpanning(sortedRegions[index]))
  );
}

/**
 * Sorts `regions` by recursive XY-cut: first at headings that span the columns, then between
 * columns, then at the widest gap between rows. Boxes may overlap a cut by `tolerance` pixels.
 */
export function sortRegions<T extends Region>(regions: readonly T[], tolerance: number): T[] {
  const rowCuts = findCuts(regions, 'top', 'bottom', tolerance);
  // A centred heading stands beside short names without being a column of its own.
  const columnCut = findCuts(regions, 'left', 'right', tolerance).find(
    ({ sortedRegions, index }) =>
      ![sortedRegions.slice(0, index), sortedRegions.slice(index)].some((side) =>
        side.every((region) => region.isHeading)
      )
  );
  const cut =
    findHeadingCut(rowCuts, columnCut) ?? columnCut ?? findMinimum(rowCuts, ({ gap }) => -gap);
  if (cut) {
    const { sortedRegions, index } = cut;
    return [sortedRegions.slice(0, index), sortedRegions.slice(index)].flatMap((side) =>
      sortRegions(side, tolerance)
    );
  }
  return regions.length > 1 ? sortRegions(regions, 2 * tolerance + 1) : [...regions];
}
