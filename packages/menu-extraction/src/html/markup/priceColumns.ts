import { COHESION_PER_LEVEL, Spacing, type TextRun } from './textRuns';

const MIN_ROW_COUNT = 3;
const PRICE_PATTERN = /^\P{L}{0,2}\d[\d.,]*(?:\P{L}{0,2}|[円元])$/u;

/** Returns whether the runs from `startIndex` to before `endIndex` are the lines of one element. */
function isColumn(runs: readonly TextRun[], startIndex: number, endIndex: number): boolean {
  const edgeCohesion = Math.max(
    runs[startIndex]?.cohesion ?? Infinity,
    runs[endIndex]?.cohesion ?? 0
  );
  return runs
    .slice(startIndex + 1, endIndex)
    .every(
      ({ cohesion }) =>
        cohesion > edgeCohesion && cohesion % COHESION_PER_LEVEL !== Spacing.sameLine
    );
}

/** Where one element lists names and the next as many prices, moves each price to its name. */
export function interleavePriceColumns(runs: readonly TextRun[]): TextRun[] {
  const orderedRuns = [...runs];
  for (let startIndex = 0, endIndex = 0; startIndex < runs.length; startIndex = endIndex += 1) {
    while (PRICE_PATTERN.test(runs[endIndex]?.text.slice(0, 20) ?? '')) endIndex += 1;
    const rowCount = endIndex - startIndex;
    if (rowCount < MIN_ROW_COUNT || rowCount > startIndex) continue;
    if (!isColumn(runs, startIndex, endIndex) || !isColumn(runs, startIndex - rowCount, startIndex))
      continue;
    const rows = runs.slice(startIndex - rowCount, startIndex).flatMap((name, rowIndex) => [
      name,
      {
        ...(runs[startIndex + rowIndex] ?? name),
        cohesion: name.context.depth * COHESION_PER_LEVEL + Spacing.sameLine,
      },
    ]);
    orderedRuns.splice(startIndex - rowCount, rows.length, ...rows);
  }
  return orderedRuns;
}
