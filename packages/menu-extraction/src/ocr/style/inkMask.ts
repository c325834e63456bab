import type { GrayCrop } from '../inference/recognizerPool';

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
      if (level < threshold) {
        inkSum += level;
        inkCount++;
      } else backgroundSum += level;
    }
    threshold = (inkSum / (inkCount || 1) + backgroundSum / (levels.length - inkCount || 1)) / 2;
  }
  const isInk = new Uint8Array(levels.length);
  for (let index = 0; index < levels.length; index++)
    isInk[index] = levels[index]! < threshold ? 1 : 0;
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

/** Returns the longest run in `range` whose indices satisfy `predicate`, or its empty midpoint. */
export function findLongestRun(range: Span, predicate: (index: number) => boolean): Span {
  const midpoint = Math.round((range.start + range.end) / 2);
  let longestRun = { start: midpoint, end: midpoint };
  let start = range.start;
  for (let index = range.start; index < range.end; index++) {
    if (!predicate(index)) start = index + 1;
    else if (index + 1 - start > longestRun.end - longestRun.start)
      longestRun = { start, end: index + 1 };
  }
  return longestRun;
}
