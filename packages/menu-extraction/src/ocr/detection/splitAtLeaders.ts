import { getAspectRatio, sliceRegion, type TextRegion } from '../geometry/textRegion';
import type { GrayCrop } from '../inference/recognizerPool';
import { cropRegion, type GrayImage } from '../recognition/cropRegion';
import { findRuns, type Span } from '../style/inkMask';

/** All lengths are in pixels of a crop of this height. */
const CROP_HEIGHT_PX = 16;
const MIN_CROP_WIDTH_PX = 48;
const MIN_LEADER_PX = 13;
const MIN_PIECE_PX = 3;
/** The foot of an L extends further from its stem than any glyph does to the left. */
const MARGINS_PX = { before: 3, after: 5 };
const TEXT_ROWS = { start: 3, end: 9 };
const DOT_ROWS = { start: 9, end: 14 };
/** Even faint ink is darker than this level. */
const MAX_INK_LEVEL = 0.4;
const MIN_DOT_COUNT = 3;

function hasInk({ levels, width }: GrayCrop, column: number, rows: Span): boolean {
  for (let row = rows.start; row < rows.end; row++) {
    if (levels[row * width + column]! < MAX_INK_LEVEL) return true;
  }
  return false;
}

/** Cuts runs of leader dots out of `region`: the recognizer loses letters of a line that has them. */
export function splitAtLeaders(image: GrayImage, region: TextRegion): TextRegion[] {
  const width = Math.round(CROP_HEIGHT_PX * getAspectRatio(region));
  if (width < MIN_CROP_WIDTH_PX) return [region];
  const crop = cropRegion(image, region, width, CROP_HEIGHT_PX);
  const leaders = findRuns(
    { start: 0, end: width },
    (column) => !hasInk(crop, column, TEXT_ROWS)
  ).filter(
    (gap) =>
      gap.end - gap.start >= MIN_LEADER_PX &&
      findRuns(gap, (column) => hasInk(crop, column, DOT_ROWS)).length >= MIN_DOT_COUNT
  );
  if (leaders.length === 0) return [region];
  const getOffset = (column: number): number => (column / width - 0.5) * region.length;
  return [0, ...leaders.map(({ end }) => end)]
    .map((start, index) => ({ start, end: leaders[index]?.start ?? width }))
    .filter(({ start, end }) => end - start >= MIN_PIECE_PX)
    .map(({ start, end }) =>
      sliceRegion(
        region,
        getOffset(Math.max(0, start - MARGINS_PX.before)),
        getOffset(Math.min(width, end + MARGINS_PX.after))
      )
    );
}
