import { calculateSum } from '../../collections';
import {
  getAspectRatio,
  isParallel,
  sliceRegion,
  type TextRegion,
  turnRegion,
} from '../geometry/textRegion';
import { countInk, createInkMask, findRuns } from '../style/inkMask';
import { CJK_CHARACTER } from './candidates';
import {
  calculateConfidence,
  getColumnOffset,
  type Reading,
  type RegionReader,
} from './readRegion';

/** Rows of ink that are thinner than this share of the thickest are rules or noise. */
const MIN_ROW_SHARE = 0.4;
const ROW_PADDING = 1.35;
/** Vertical CJK text covers more of its length with ink than a stack of separate rows. */
const MIN_VERTICAL_INK_SHARE = 0.6;
const MIN_SIDEWAYS_CONFIDENCE = 0.8;

function findStackedRows(reading: Reading): TextRegion[] {
  const { region, crop, glyphs, output } = reading;
  const isSideways =
    output.orientations[1]! < 0.5 && calculateConfidence(glyphs) >= MIN_SIDEWAYS_CONFIDENCE;
  const mask = createInkMask(crop);
  const runs = findRuns(
    { start: 0, end: mask.width },
    (column) =>
      countInk(mask, { start: column, end: column + 1 }, { start: 0, end: mask.height }) > 1
  );
  const lengths = runs.map(({ start, end }) => end - start);
  const rows = runs.filter((_, index) => lengths[index]! >= MIN_ROW_SHARE * Math.max(...lengths));
  const isCjk = glyphs.some(
    ({ text, probability }) => CJK_CHARACTER.test(text) && probability > 0.5
  );
  const isVerticalText =
    isCjk && calculateSum(lengths, Number) >= MIN_VERTICAL_INK_SHARE * mask.width;
  if (isSideways || isVerticalText) return [];
  return rows.map(({ start, end }) => {
    const row = turnRegion(
      sliceRegion(region, getColumnOffset(reading, start), getColumnOffset(reading, end)),
      -1
    );
    return { ...row, thickness: ROW_PADDING * row.thickness };
  });
}

/** On a horizontal page, reads a column of short prices that was detected as one region row by row. */
export async function splitStacks(
  readings: Reading[],
  pageAngle: number,
  readRegion: RegionReader
): Promise<Reading[]> {
  const isVertical = ({ region }: Reading): boolean => !isParallel(region, pageAngle);
  const verticalExcess = calculateSum(
    readings,
    (reading) => (isVertical(reading) ? 1 : -1) * getAspectRatio(reading.region)
  );
  if (verticalExcess > 0) return readings;
  const groups = readings.map(async (reading) => {
    const rows = isVertical(reading) ? findStackedRows(reading) : [];
    return rows.length > 1 ? Promise.all(rows.map((row) => readRegion(row, 'fast'))) : [reading];
  });
  return (await Promise.all(groups)).flat();
}
