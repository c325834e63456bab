import { findMinimum } from '../collections';
import type { Box } from '../textPage';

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

/** Returns the cut above or below a heading that has its row to itself and so spans all columns. */
function findHeadingCut<T extends Region>(rowCuts: Cut<T>[]): Cut<T> | undefined {
  return rowCuts.find(({ sortedRegions, index }, cutIndex) => {
    const startsWithHeading = index === 1 && sortedRegions[0]?.isHeading;
    return (
      startsWithHeading ||
      (sortedRegions[index]?.isHeading && rowCuts[cutIndex + 1]?.index === index + 1)
    );
  });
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
  const cut = findHeadingCut(rowCuts) ?? columnCut ?? findMinimum(rowCuts, ({ gap }) => -gap);
  if (cut) {
    const { sortedRegions, index } = cut;
    return [sortedRegions.slice(0, index), sortedRegions.slice(index)].flatMap((side) =>
      sortRegions(side, tolerance)
    );
  }
  return regions.length > 1 ? sortRegions(regions, 2 * tolerance + 1) : [...regions];
}
