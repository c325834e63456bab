import { calculateMedian, calculateSum } from '../../collections';
import { getAspectRatio } from '../geometry/textRegion';
import { findMaximum } from '../statistics';
import { decodePretrainedGlyphs } from './decodeGlyphs';
import { isAlphanumeric, type Reading, type RegionReader, scoreReading } from './readRegion';
import { listPageScripts } from './resolveScripts';

/** A line with a less probable glyph is read again. */
const MIN_SETTLED_PROBABILITY = 0.8;
/** Limits second readings, as a sum of aspect ratios. Each unit of text on the page lowers it. */
const RETRY_BUDGET = { max: 100, min: 15, decrease: 0.2 };
/** The head omits some Han characters of a line in which they are this close in the crop. */
const MAX_CONDENSED_PITCH_PX = 16;

function hasCondensedHan({ glyphs }: Reading): boolean {
  const positions = glyphs.filter(({ text }) => /\p{sc=Han}/u.test(text)).map(({ x }) => x);
  const pitches = positions.slice(1).map((x, index) => x - positions[index]!);
  return pitches.length > 1 && calculateMedian(pitches) <= MAX_CONDENSED_PITCH_PX;
}

function isDoubtful({ glyphs }: Reading): boolean {
  return glyphs.some(
    (glyph) => isAlphanumeric(glyph) && glyph.probability < MIN_SETTLED_PROBABILITY
  );
}

/** Selects the shortest doubtful `readings`, as names and prices are short. */
function selectRetries(readings: readonly Reading[]): Reading[] {
  const textLength = calculateSum(readings, ({ region }) => getAspectRatio(region));
  let remainingBudget = Math.max(
    RETRY_BUDGET.min,
    RETRY_BUDGET.max - RETRY_BUDGET.decrease * textLength
  );
  return readings
    .toSorted((left, right) => left.crop.width - right.crop.width)
    .filter((reading) => {
      if (remainingBudget <= 0 || !(isDoubtful(reading) || hasCondensedHan(reading))) return false;
      remainingBudget -= getAspectRatio(reading.region);
      return true;
    });
}

/** Reads doubtful lines again at a higher resolution. The other `readings` resolve at once. */
export function retryReadings(
  readings: readonly Reading[],
  readRegion: RegionReader
): Promise<Reading>[] {
  const isLatinPage = listPageScripts(readings).size === 1;
  const retries = new Set(selectRetries(readings));
  // Starting with the longest lines balances the recognizer's threads.
  return readings
    .toSorted((left, right) => right.crop.width - left.crop.width)
    .map(async (reading) => {
      if (!retries.has(reading)) return reading;
      const retry = await readRegion(reading.region, 'precise');
      const options = [retry, reading];
      if (isLatinPage)
        options.push({ ...retry, glyphs: decodePretrainedGlyphs(retry.output, retry.glyphs) });
      return findMaximum(options, scoreReading)!;
    });
}
