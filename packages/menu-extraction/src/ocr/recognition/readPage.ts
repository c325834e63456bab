import { calculateSum } from '../../collections';
import {
  alignRegion,
  getAspectRatio,
  QUARTER_TURN,
  type TextRegion,
  turnRegion,
  wrapAngle,
} from '../geometry/textRegion';
import { calculateWeightedQuantile, findMaximum } from '../statistics';
import { addMissedPrices } from './addMissedPrices';
import { readGridColumns } from './readGridColumns';
import {
  MAX_PRICE_ASPECT_RATIO,
  type Reading,
  type ReadingMode,
  type RegionReader,
  scoreReading,
} from './readRegion';
import { splitStacks } from './splitStacks';
import { isVietnamesePage, listPageScripts } from './resolveScripts';

const ORIENTATION_SAMPLE_COUNT = 16;
const MIN_SAMPLE_ASPECT_RATIO = 2;
/** An upright region that is narrower than this holds vertical text or one narrow glyph. */
const MAX_VERTICAL_ASPECT_RATIO = 0.7;
const MIN_GLYPH_ASPECT_RATIO = 0.4;
const MIN_UPSIDE_DOWN_PROBABILITY = 0.95;

interface PageReading {
  /** The direction of the page's x axis in the image, in radians. */
  pageAngle: number;
  readings: Reading[];
}

/** Returns the page angle, a multiple of 90° from `skewAngle`, that makes most glyphs upright. */
function choosePageAngle(samples: readonly Reading[], skewAngle: number): number {
  const angles = [0, 1, 2, 3].map((turnCount) => skewAngle + turnCount * QUARTER_TURN);
  return findMaximum(angles, (angle) =>
    calculateSum(samples, ({ region, output }) =>
      output.orientations.at(Math.round((region.angle - angle) / QUARTER_TURN) % 4)!
    )
  )!;
}

/** Returns the directions in which `region` can be read: rightwards, downwards or both. */
function listDirections(region: TextRegion, pageAngle: number): TextRegion[] {
  const horizontal = alignRegion(region, pageAngle);
  const aspectRatio = getAspectRatio(horizontal);
  return [
    ...(aspectRatio >= MIN_GLYPH_ASPECT_RATIO ? [horizontal] : []),
    ...(aspectRatio <= MAX_VERTICAL_ASPECT_RATIO ? [turnRegion(horizontal, 1)] : []),
  ];
}

/**
 * The Latin model takes Cyrillic "ОРЕХ" for "OPEX", and can overlook a Vietnamese tone mark or a
 * small "円" after a price. Returns a function that omits it where `readings` make that likely.
 */
function createModeSelector(readings: readonly Reading[]): (region: TextRegion) => ReadingMode {
  const scripts = listPageScripts(readings);
  if (scripts.has('cyrillic') || scripts.has('greek') || isVietnamesePage(readings))
    return () => 'multilingual';
  return (region) =>
    scripts.size > 1 && getAspectRatio(region) <= MAX_PRICE_ASPECT_RATIO ? 'multilingual' : 'fast';
}

/** Repeats those `readings` for which the whole page rules out the Latin model. */
function replaceLatinReadings(readings: Reading[], readRegion: RegionReader): Promise<Reading[]> {
  const selectMode = createModeSelector(readings);
  return Promise.all(
    readings.map(async (reading) => {
      const mode = selectMode(reading.region);
      return reading.assumesLatin && mode !== 'fast' ? readRegion(reading.region, mode) : reading;
    })
  );
}

/** The recognizer reads a panel that is printed upside down as confident nonsense. */
function discardUpsideDownText(reading: Reading): Reading {
  const { output, region, glyphs } = reading;
  const isUpsideDown =
    output.orientations[2]! > MIN_UPSIDE_DOWN_PROBABILITY &&
    getAspectRatio(region) > MAX_PRICE_ASPECT_RATIO;
  if (!isUpsideDown) return reading;
  return {
    ...reading,
    glyphs: glyphs.map((glyph) => ({
      ...glyph,
      probability: output.orientations[0]! + Number.EPSILON,
      candidates: [],
    })),
  };
}

/** Returns up to `ORIENTATION_SAMPLE_COUNT` elongated regions from all over the page. */
function selectSamples(regions: readonly TextRegion[]): TextRegion[] {
  const candidates = regions.filter((region) => getAspectRatio(region) >= MIN_SAMPLE_ASPECT_RATIO);
  const stride = Math.ceil(candidates.length / ORIENTATION_SAMPLE_COUNT);
  return candidates.filter((_, index) => index % stride === 0);
}

/**
 * Determines which way up the page is, and reads its `regions`. The detector misses more on a turned
 * page, so its regions are replaced by those of `detectTurnedRegions`.
 */
export async function readPage(
  regions: TextRegion[],
  readRegion: RegionReader,
  detectTurnedRegions: (turnCount: number) => Promise<TextRegion[]>
): Promise<PageReading> {
  let selectMode = createModeSelector([]);
  const readRegions = (subset: TextRegion[], angle: number): Promise<Reading[]> =>
    Promise.all(
      subset.map(async (region) => {
        const readings = listDirections(region, angle).map((directed) =>
          readRegion(directed, selectMode(directed))
        );
        return findMaximum(await Promise.all(readings), scoreReading)!;
      })
    );
  const skewAngle = calculateWeightedQuantile(
    regions,
    0.5,
    ({ angle }) => wrapAngle(angle, QUARTER_TURN),
    getAspectRatio
  );
  const sampleRegions = selectSamples(regions);
  const samples = await readRegions(sampleRegions, skewAngle);
  const pageAngle = choosePageAngle(samples, skewAngle);
  if (pageAngle === skewAngle) selectMode = createModeSelector(samples);
  const otherRegions = regions.filter((region) => !sampleRegions.includes(region));
  const readings =
    pageAngle === skewAngle
      ? [...samples, ...(await readRegions(otherRegions, pageAngle))]
      : await readRegions(
          await detectTurnedRegions(Math.round((pageAngle - skewAngle) / QUARTER_TURN)),
          pageAngle
        );
  let lines = readings.map(discardUpsideDownText);
  for (const correctLines of [splitStacks, readGridColumns, addMissedPrices])
    lines = await correctLines(lines, pageAngle, readRegion);
  return { pageAngle, readings: await replaceLatinReadings(lines, readRegion) };
}
