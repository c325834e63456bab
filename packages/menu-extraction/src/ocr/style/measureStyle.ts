import type { TextStyle } from '../../textPage';
import { CJK_CHARACTER } from '../recognition/candidates';
import { findMaximum } from '../statistics';
import { countInk, findLongestRun, type InkMask, type Span } from './inkMask';

const SLANT_CANDIDATES = [0, -0.1, 0.1, 0.2, 0.3, 0.4];
const COLOR_SAMPLING_STRIDE_PX = 2;
/** The smallest em size, as a share of the crop's height. */
const MIN_EM_SHARE = 0.3;

/** Typical extents of the ink above and below the baseline in em; the first match applies. */
const ASCENTS: [RegExp, number][] = [
  [CJK_CHARACTER, 0.9],
  [/[\p{Lu}\p{N}\p{Sc}bdfhklßбфβδζθλξ()/&%!?โใไ]/u, 0.72],
  [/[t\p{sc=Thai}]/u, 0.64],
];
const X_HEIGHT_EM = 0.52;
const DESCENDERS = /[gjpqyçşруфβγζημξρςφχψ()]/;
const DESCENT_EM = 0.2;

type Color = TextStyle['inkColor'];

/** Returns the color of the photo at a pixel of the crop. */
export type ColorSampler = (column: number, row: number) => Color;

interface WordArea {
  mask: InkMask;
  columns: Span;
  rows: Span;
}

interface InkRun extends Span {
  row: number;
}

function estimateInkHeightEm(text: string): number {
  const ascent = ASCENTS.find(([pattern]) => pattern.test(text))?.[1] ?? X_HEIGHT_EM;
  return ascent + (DESCENDERS.test(text) ? DESCENT_EM : 0);
}

function measureColor(
  { mask, columns, rows }: WordArea,
  maskValue: number,
  sampleColor: ColorSampler
): Color {
  let red = 0;
  let green = 0;
  let blue = 0;
  let pixelCount = 0;
  for (let row = rows.start; row < rows.end; row += COLOR_SAMPLING_STRIDE_PX) {
    for (let column = columns.start; column < columns.end; column += COLOR_SAMPLING_STRIDE_PX) {
      if (mask.isInk[row * mask.width + column] !== maskValue) continue;
      const color = sampleColor(column, row);
      red += color[0];
      green += color[1];
      blue += color[2];
      pixelCount++;
    }
  }
  const getMean = (sum: number): number => Math.round(sum / Math.max(1, pixelCount));
  return [getMean(red), getMean(green), getMean(blue)];
}

/** Returns the horizontal runs of ink. */
function listInkRuns({ mask: { isInk, width }, columns, rows }: WordArea): InkRun[] {
  const runs: InkRun[] = [];
  for (let row = rows.start; row < rows.end; row++) {
    for (let end = columns.start; end < columns.end; end++) {
      const start = end;
      while (end < columns.end && isInk[row * width + end]) end++;
      if (end > start) runs.push({ row, start, end });
    }
  }
  return runs;
}

/** Returns twice the ink area divided by its perimeter. */
function measureStrokeWidth({ isInk, width }: InkMask, runs: readonly InkRun[]): number {
  let inkCount = 0;
  let halfPerimeter = 0;
  for (const { row, start, end } of runs) {
    inkCount += end - start;
    if (row === 0) continue;
    for (let index = row * width + start; index < row * width + end; index++)
      halfPerimeter += 2 - isInk[index - 1]! - isInk[index - width]!;
  }
  return inkCount / Math.max(1, halfPerimeter);
}

/** Returns the shear that concentrates the ink in the fewest columns. */
function measureSlant({ mask: { height }, columns }: WordArea, runs: readonly InkRun[]): number {
  const countChanges = new Array<number>(columns.end - columns.start + 2 * height);
  return findMaximum(SLANT_CANDIDATES, (slant) => {
    countChanges.fill(0);
    for (const { row, start, end } of runs) {
      const offset = ((height + slant * row + 0.5) | 0) - columns.start;
      countChanges[start + offset]!++;
      countChanges[end + offset]!--;
    }
    let inkCount = 0;
    let squareSum = 0;
    for (let index = 0; index < countChanges.length; index++) {
      inkCount += countChanges[index]!;
      squareSum += inkCount * inkCount;
    }
    return squareSum;
  })!;
}

/** Measures the word `text`, which occupies `columns` of `mask`. `fontSize` is in crop pixels. */
export function measureStyle(
  text: string,
  mask: InkMask,
  columns: Span,
  sampleColor: ColorSampler
): TextStyle {
  const rows = findLongestRun(
    { start: 0, end: mask.height },
    (row) => countInk(mask, columns, { start: row, end: row + 1 }) > 0
  );
  const area = { mask, columns, rows };
  const runs = listInkRuns(area);
  const fontSize = Math.max(
    MIN_EM_SHARE * mask.height,
    (rows.end - rows.start) / estimateInkHeightEm(text)
  );
  return {
    fontSize,
    strokeRatio: measureStrokeWidth(mask, runs) / fontSize,
    inkColor: measureColor(area, 1, sampleColor),
    backgroundColor: measureColor(area, 0, sampleColor),
    slant: measureSlant(area, runs),
  };
}
