import { calculateMedian, calculateSum } from '../../collections';
import { getAspectRatio } from '../geometry/textRegion';
import { UNSPACED_SCRIPTS } from '../spelling/chooseGlyphs';
import { findMaximum } from '../statistics';
import { type Glyph, joinTexts } from './decodeGlyphs';
import {
  getColumnOffset,
  isAlphanumeric,
  type Reading,
  type RegionReader,
  scoreReading,
} from './readRegion';
import { ACCENTED_LETTER, hasLetters, listPageScripts } from './resolveScripts';

/** A line with a less probable glyph is read again. */
const MIN_SETTLED_PROBABILITY = 0.8;
/** Limits second readings, as a sum of aspect ratios. Each unit of text on the page lowers it. */
const RETRY_BUDGET = { max: 100, min: 15, decrease: 0.2 };
/** The head omits some Han characters of a line in which they are this close in the crop. */
const MAX_CONDENSED_PITCH_PX = 16;
/** The distance between two readings of one glyph, as a share of the line's thickness. */
const MAX_GLYPH_SHIFT = 0.3;

function hasCondensedHan({ glyphs }: Reading): boolean {
  const positions = glyphs.filter(({ text }) => /\p{sc=Han}/u.test(text)).map(({ x }) => x);
  const pitches = positions.slice(1).map((x, index) => x - positions[index]!);
  return pitches.length > 1 && calculateMedian(pitches) <= MAX_CONDENSED_PITCH_PX;
}

/** The spelling search settles alphabetic words and numbers, but less so accents. */
function isDoubtful({ glyphs }: Reading, hasOtherScript: boolean, hasAccents: boolean): boolean {
  const doubtfulGlyphs = glyphs.filter(
    (glyph) => isAlphanumeric(glyph) && glyph.probability < MIN_SETTLED_PROBABILITY
  );
  const mayHaveAccent = ({ candidates }: Glyph) =>
    candidates.slice(0, 2).some(({ text }) => ACCENTED_LETTER.test(text));
  return (
    doubtfulGlyphs.length > 0 &&
    ((hasOtherScript && !/[\p{Lu}\p{Ll}]{3}/u.test(joinTexts(glyphs))) ||
      (hasAccents && doubtfulGlyphs.every(mayHaveAccent)))
  );
}

/** Selects the shortest doubtful `readings`, as names and prices are short. */
function selectRetries(readings: readonly Reading[]): Reading[] {
  const textLength = calculateSum(readings, ({ region }) => getAspectRatio(region));
  const hasAccents = hasLetters(readings, ACCENTED_LETTER);
  const hasOtherScript = listPageScripts(readings).size > 1;
  let remainingBudget = Math.max(
    RETRY_BUDGET.min,
    RETRY_BUDGET.max - RETRY_BUDGET.decrease * textLength
  );
  return readings
    .toSorted((left, right) => left.crop.width - right.crop.width)
    .filter((reading) => {
      if (
        remainingBudget <= 0 ||
        !(isDoubtful(reading, hasOtherScript, hasAccents) || hasCondensedHan(reading))
      )
        return false;
      remainingBudget -= getAspectRatio(reading.region);
      return true;
    });
}

/** Mixes the candidates of `glyph`, in `reading`, with those at its position in `other`. */
function addCandidates(glyph: Glyph, reading: Reading, other: Reading): Glyph {
  if (!UNSPACED_SCRIPTS.test(glyph.text)) return glyph;
  const counterpart = findMaximum(other.glyphs, ({ text, x }) => {
    const distance = Math.abs(getColumnOffset(other, x) - getColumnOffset(reading, glyph.x));
    return text !== ' ' && distance < MAX_GLYPH_SHIFT * reading.region.thickness
      ? -distance
      : -Infinity;
  });
  if (!counterpart) return glyph;
  const probabilities = new Map<string, number>();
  for (const { text, probability } of [...glyph.candidates, ...counterpart.candidates])
    probabilities.set(text, (probabilities.get(text) ?? 0) + probability / 2);
  const candidates = Array.from(probabilities, ([text, probability]) => ({
    text,
    probability,
  })).sort((first, second) => second.probability - first.probability);
  return { ...glyph, ...candidates[0], candidates };
}

/** Reads doubtful lines again at a higher resolution. The other `readings` resolve at once. */
export function retryReadings(
  readings: readonly Reading[],
  readRegion: RegionReader
): Promise<Reading>[] {
  const retries = new Set(selectRetries(readings));
  // Starting with the longest lines balances the recognizer's threads.
  return readings
    .toSorted((left, right) => right.crop.width - left.crop.width)
    .map(async (reading) => {
      if (!retries.has(reading)) return reading;
      const retry = await readRegion(reading.region, 'precise');
      const [best, other] =
        scoreReading(retry) >= scoreReading(reading) ? [retry, reading] : [reading, retry];
      return { ...best, glyphs: best.glyphs.map((glyph) => addCandidates(glyph, best, other)) };
    });
}
