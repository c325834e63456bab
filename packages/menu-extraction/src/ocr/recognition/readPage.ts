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
import { decodePretrainedGlyphs } from './decodeGlyphs';
import { isAlphanumeric, type Reading, type RegionReader } from './readRegion';
import { splitStacks } from './splitStacks';
import { listPageScripts } from './resolveScripts';

const ORIENTATION_SAMPLE_COUNT = 16;
const MIN_SAMPLE_ASPECT_RATIO = 2;
/** An upright region that is narrower than this holds vertical text or one narrow glyph. */
const MAX_VERTICAL_ASPECT_RATIO = 0.7;
const MIN_GLYPH_ASPECT_RATIO = 0.4;
/** A line with a less probable glyph is read again. */
const MIN_SETTLED_PROBABILITY = 0.8;
/** A glyph of this probability makes a reading neither better nor worse. */
const NEUTRAL_PROBABILITY = 0.5;
/** Limits second readings, as a sum of aspect ratios. Each unit of text on the page lowers it. */
const RETRY_BUDGET = { max: 100, min: 15, decrease: 0.2 };

export interface PageReading {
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

/** Rises with each probable glyph and falls with each doubtful one. */
function scoreReading({ glyphs }: Reading): number {
  return calculateSum(
    glyphs.filter(isAlphanumeric),
    ({ probability }) => probability - NEUTRAL_PROBABILITY
  );
}

function isDoubtful({ glyphs }: Reading): boolean {
  return glyphs.some(
    (glyph) => isAlphanumeric(glyph) && glyph.probability < MIN_SETTLED_PROBABILITY
  );
}

/** Reads doubtful lines again at a higher resolution, shortest first: names and prices are short. */
function retryDoubtfulReadings(readings: Reading[], readRegion: RegionReader): Promise<Reading[]> {
  const isLatinPage = listPageScripts(readings).size === 1;
  const textLength = calculateSum(readings, ({ region }) => getAspectRatio(region));
  let remainingBudget = Math.max(
    RETRY_BUDGET.min,
    RETRY_BUDGET.max - RETRY_BUDGET.decrease * textLength
  );
  return Promise.all(
    readings
      .toSorted((left, right) => left.crop.width - right.crop.width)
      .map(async (reading) => {
        if (remainingBudget <= 0 || !isDoubtful(reading)) return reading;
        remainingBudget -= getAspectRatio(reading.region);
        const retry = await readRegion(reading.region, 'precise');
        const options = [retry, reading];
        if (isLatinPage)
          options.push({ ...retry, glyphs: decodePretrainedGlyphs(retry.output, retry.glyphs) });
        return findMaximum(options, scoreReading)!;
      })
  );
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
  const readRegions = (subset: TextRegion[], angle: number): Promise<Reading[]> =>
    Promise.all(
      subset.map(async (region) => {
        const readings = listDirections(region, angle).map((directed) =>
          readRegion(directed, 'fast')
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
  const otherRegions = regions.filter((region) => !sampleRegions.includes(region));
  const readings =
    pageAngle === skewAngle
      ? [...samples, ...(await readRegions(otherRegions, pageAngle))]
      : await readRegions(
          await detectTurnedRegions(Math.round((pageAngle - skewAngle) / QUARTER_TURN)),
          pageAngle
        );
  const lineReadings = await splitStacks(readings, pageAngle, readRegion);
  return { pageAngle, readings: await retryDoubtfulReadings(lineReadings, readRegion) };
}
