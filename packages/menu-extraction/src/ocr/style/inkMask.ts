import type { GrayCrop } from '../inference/recognizerPool';
import { findMaximum } from '../statistics';

const THRESHOLD_ITERATION_COUNT = 2;

/** A binarized line crop in row-major order: 1 for ink and 0 for background. */
export interface InkMask {
  isInk: Uint8Array;
  width: number;
  height: number;
}

/** Indices from `start` up to, but excluding, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Binarizes `crop` at the midpoint of its mean ink and background levels. */
export function createInkMask({ levels, width, height }: GrayCrop): InkMask {
  let threshold = 0;
  for (let iteration = 0; iteration < THRESHOLD_ITERATION_COUNT; iteration++) {
    let inkSum = 0;
    let inkCount = 0;
    let backgroundSum = 0;
    for (let index = 0; index < levels.length; index++) {
      const level = levels[index]!;
      // A branch here is mispredicted at every edge of a glyph.
      const inkWeight = Number(level < threshold);
      inkCount += inkWeight;
      inkSum += inkWeight * level;
      backgroundSum += (1 - inkWeight) * level;
    }
    threshold = (inkSum / (inkCount || 1) + backgroundSum / (levels.length - inkCount || 1)) / 2;
  }
  const isInk = new Uint8Array(levels.length);
  for (let index = 0; index < levels.length; index++)
    isInk[index] = Number(levels[index]! < threshold);
  return { isInk, width, height };
}

export function countInk({ isInk, width }: InkMask, columns: Span, rows: Span): number {
  let inkCount = 0;
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = columns.start; column < columns.end; column++)
      inkCount += isInk[row * width + column]!;
  }
  return inkCount;
}

/** Returns the maximal runs in `range` whose indices satisfy `predicate`. */
export function findRuns(range: Span, predicate: (index: number) => boolean): Span[] {
  const runs: Span[] = [];
  for (let index = range.start; index < range.end; index++) {
    if (!predicate(index)) continue;
    const run = runs.at(-1);
    if (run?.end === index) run.end++;
    else runs.push({ start: index, end: index + 1 });
  }
  return runs;
}

/** Returns the longest of `findRuns`, or the empty span at the midpoint of `range`. */
export function findLongestRun(range: Span, predicate: (index: number) => boolean): Span {
  const midpoint = Math.round((range.start + range.end) / 2);
  return (
    findMaximum(findRuns(range, predicate), ({ start, end }) => end - start) ?? {
      start: midpoint,
      end: midpoint,
    }
  );
}
