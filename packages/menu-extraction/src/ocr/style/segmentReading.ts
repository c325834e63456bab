import { clampValue } from '@dishvane/core';

import type { RgbImage } from '../../image/rgbImage';
import type { TextStyle } from '../../textPage';
import { getRegionPoint, rotatePoint, type TextRegion } from '../geometry/textRegion';
import { CJK_CHARACTER } from '../recognition/candidates';
import type { Glyph } from '../recognition/decodeGlyphs';
import { formatWord } from '../recognition/formatWord';
import { getColumnOffset, isAlphanumeric, type Reading } from '../recognition/readRegion';
import { calculateWeightedQuantile } from '../statistics';
import { countInk, createInkMask, findLongestRun, type InkMask, type Span } from './inkMask';
import { type ColorSampler, measureStyle } from './measureStyle';

const MIN_WIDE_GAP_EM = 0.9;
/** How far a glyph's ink can extend from its CTC position, as a share of the region's thickness. */
const MAX_GLYPH_REACH = 0.6;
/** Leader dots and underlines lie below this share of the crop's height. */
const CORE_ROW_SHARES = { start: 0.22, end: 0.6 };

export interface MeasuredWord {
  text: string;
  glyphs: Glyph[];
  /** Offsets from the center of the reading's region along its direction, in image pixels. */
  extent: Span;
  /** `fontSize` is in image pixels. */
  style: TextStyle;
}

function createColorSampler(
  { pixels, width, height }: RgbImage,
  { region, crop }: Reading
): ColorSampler {
  const origin = getRegionPoint(region, -region.length / 2, -region.thickness / 2);
  const columnStep = rotatePoint({ x: region.length / crop.width, y: 0 }, region.angle);
  const rowStep = rotatePoint({ x: 0, y: region.thickness / crop.height }, region.angle);
  return (column, row) => {
    const x = origin.x + (column + 0.5) * columnStep.x + (row + 0.5) * rowStep.x;
    const y = origin.y + (column + 0.5) * columnStep.y + (row + 0.5) * rowStep.y;
    const index = 3 * (clampValue(y | 0, 0, height - 1) * width + clampValue(x | 0, 0, width - 1));
    return [pixels[index]!, pixels[index + 1]!, pixels[index + 2]!];
  };
}

/** Returns the columns of each word: CTC positions are coarse, so the gaps are found in the ink. */
function locateWords(words: readonly Glyph[][], mask: InkMask, region: TextRegion): Span[] {
  const reach = Math.ceil((MAX_GLYPH_REACH * region.thickness * mask.width) / region.length);
  const rows = {
    start: Math.round(CORE_ROW_SHARES.start * mask.height),
    end: Math.round(CORE_ROW_SHARES.end * mask.height),
  };
  const findGap = (nextWordIndex: number): Span =>
    findLongestRun(
      {
        start: words[nextWordIndex - 1]?.at(-1)?.x ?? 0,
        end: words[nextWordIndex]?.[0]?.x ?? mask.width,
      },
      (column) => countInk(mask, { start: column, end: column + 1 }, rows) === 0
    );
  /** A letter under glare is missing from `mask`, and is assumed to have a typical width. */
  const getMinReach = (glyph: Glyph): number => {
    const radius = Math.round(reach / 2);
    const columns = {
      start: Math.max(0, glyph.x - radius),
      end: Math.min(mask.width, glyph.x + radius),
    };
    return countInk(mask, columns, rows) === 0 && isAlphanumeric(glyph) ? radius : 1;
  };
  return words.map((glyphs, index) => {
    const [first, last] = [glyphs[0]!, glyphs.at(-1)!];
    return {
      start: clampValue(findGap(index).end, first.x - reach, first.x - getMinReach(first)),
      end: clampValue(findGap(index + 1).start, last.x + getMinReach(last), last.x + reach),
    };
  });
}

/** Returns the median of a style property over the glyphs of `words`. */
export function calculateMedianStyle(
  words: readonly MeasuredWord[],
  getValue: (style: TextStyle) => number
): number {
  return calculateWeightedQuantile(
    words,
    0.5,
    ({ style }) => getValue(style),
    ({ glyphs }) => glyphs.length
  );
}

function splitAtWideGaps(words: readonly MeasuredWord[]): MeasuredWord[][] {
  const minWideGap = MIN_WIDE_GAP_EM * calculateMedianStyle(words, ({ fontSize }) => fontSize);
  const segments: MeasuredWord[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isContinuation =
      previous &&
      (word.extent.start - previous.extent.end < minWideGap ||
        // Short CJK names are letter-spaced to the width of the longest one.
        [previous, word].every(({ text }) => text.length === 1 && CJK_CHARACTER.test(text)));
    if (isContinuation) segments.at(-1)!.push(word);
    else segments.push([word]);
  });
  return segments;
}

/** Measures the `words` of `reading` and groups them into runs without a wide gap or leader dots. */
export function segmentReading(
  image: RgbImage,
  reading: Reading,
  words: readonly Glyph[][]
): MeasuredWord[][] {
  const { region, crop } = reading;
  const mask = createInkMask(crop);
  const sampleColor = createColorSampler(image, reading);
  return splitAtWideGaps(
    locateWords(words, mask, region).map((columns, index) => {
      const glyphs = words[index]!;
      const text = formatWord(glyphs);
      const style = measureStyle(text, mask, columns, sampleColor);
      return {
        text,
        glyphs,
        extent: {
          start: getColumnOffset(reading, columns.start),
          end: getColumnOffset(reading, columns.end),
        },
        style: { ...style, fontSize: (style.fontSize * region.thickness) / crop.height },
      };
    })
  );
}
