import type { RgbImage } from '../image/rgbImage';
import { getAspectRatio, sliceRegion, type TextRegion } from './geometry/textRegion';
import { calculateConfidence, type Reading, type RegionReader } from './recognition/readRegion';
import { retryReadings } from './recognition/retryReadings';
import { createSpeller } from './spelling/createSpeller';
import { type MeasuredWord, segmentReading } from './style/segmentReading';

/** A line with a lower confidence is reported without text. */
const MIN_READABLE_CONFIDENCE = 0.5;
/** A shorter unreadable region is usually an icon or part of a picture, and is omitted. */
const MIN_UNREADABLE_ASPECT_RATIO = 2.5;

export interface Segment {
  words: MeasuredWord[];
  confidence: number;
  /** The detected region, to which the extents of `words` refer. */
  parentRegion: TextRegion;
  region: TextRegion;
}

function createSegment(words: MeasuredWord[], parentRegion: TextRegion): Segment {
  const region = sliceRegion(parentRegion, words[0]!.extent.start, words.at(-1)!.extent.end);
  const confidence = calculateConfidence(words.flatMap(({ glyphs }) => glyphs));
  return { words, confidence, parentRegion, region };
}

export function isReadable({ confidence }: Segment): boolean {
  return confidence >= MIN_READABLE_CONFIDENCE;
}

/**
 * Settles the text of `readings` and measures their words. The main thread does this for the
 * certain lines while the recognizer's threads read the doubtful ones again.
 */
export async function readSegments(
  image: RgbImage,
  readings: readonly Reading[],
  readRegion: RegionReader
): Promise<Segment[]> {
  const pendingReadings = retryReadings(readings, readRegion);
  const spellWords = createSpeller(readings);
  const groups = pendingReadings.map(async (pendingReading) => {
    const reading = await pendingReading;
    const words = spellWords(reading);
    return segmentReading(image, reading, words).map((run) => createSegment(run, reading.region));
  });
  return (await Promise.all(groups))
    .flat()
    .filter(
      (segment) =>
        isReadable(segment) ||
        (segment.confidence > 0 && getAspectRatio(segment.region) >= MIN_UNREADABLE_ASPECT_RATIO)
    );
}
