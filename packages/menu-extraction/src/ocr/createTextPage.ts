import type { RgbImage } from '../image/rgbImage';
import type { Box, TextLine, TextPage, TextStyle } from '../textPage';
import type { PointTransform } from './geometry/levelRows';
import { fitPageTransform } from './geometry/pageTransform';
import {
  alignRegion,
  getBounds,
  getCorners,
  getRegionPoint,
  isParallel,
  rotatePoint,
  sliceRegion,
  type TextRegion,
} from './geometry/textRegion';
import { isReadable, type Segment } from './readSegments';
import { calculateConfidence } from './recognition/readRegion';
import { calculateMedianStyle, type MeasuredWord } from './style/segmentReading';

/** Bounds the midpoints of the edges, so that residual skew does not inflate the box. */
function transformRegion(region: TextRegion, transform: PointTransform): Box {
  const [along, across] = [region.length / 2, region.thickness / 2];
  const ends = getBounds(
    [-along, along].map((offset) => transform(getRegionPoint(region, offset, 0)))
  );
  const sides = getBounds(
    [-across, across].map((offset) => transform(getRegionPoint(region, 0, offset)))
  );
  const [{ left, right }, { top, bottom }] =
    ends.right - ends.left > ends.bottom - ends.top ? [ends, sides] : [sides, ends];
  return { left, top, right, bottom };
}

function calculateLineStyle(words: readonly MeasuredWord[], scale: number): TextStyle {
  const calculateColor = (key: 'inkColor' | 'backgroundColor'): TextStyle['inkColor'] => [
    calculateMedianStyle(words, (style) => style[key][0]),
    calculateMedianStyle(words, (style) => style[key][1]),
    calculateMedianStyle(words, (style) => style[key][2]),
  ];
  return {
    fontSize: scale * calculateMedianStyle(words, ({ fontSize }) => fontSize),
    strokeRatio: calculateMedianStyle(words, ({ strokeRatio }) => strokeRatio),
    inkColor: calculateColor('inkColor'),
    backgroundColor: calculateColor('backgroundColor'),
    slant: calculateMedianStyle(words, ({ slant }) => slant),
  };
}

function createTextLine(segment: Segment, pageAngle: number, transform: PointTransform): TextLine {
  const { region, parentRegion, confidence } = segment;
  const box = transformRegion(region, transform);
  const isVertical = !isParallel(region, pageAngle);
  const scale = (isVertical ? box.right - box.left : box.bottom - box.top) / region.thickness;
  const words = (isReadable(segment) ? segment.words : []).map(
    ({ text, glyphs, extent, style }) => {
      const { left, right } = transformRegion(
        sliceRegion(parentRegion, extent.start, extent.end),
        transform
      );
      const { backgroundColor, fontSize, ...wordStyle } = style;
      return {
        text,
        confidence: calculateConfidence(glyphs),
        left,
        right,
        fontSize: scale * fontSize,
        ...wordStyle,
      };
    }
  );
  return {
    text: words.map(({ text }) => text).join(' '),
    box,
    confidence,
    ...calculateLineStyle(segment.words, scale),
    isVertical,
    words: isVertical ? undefined : words,
    sourceCorners: getCorners(alignRegion(region, pageAngle)),
  };
}

/** Returns the bounds of the upright photo, extended to contain all transformed `regions`. */
function calculatePageBounds(
  { width, height }: RgbImage,
  regions: readonly TextRegion[],
  pageAngle: number,
  transform: PointTransform
): Box {
  const center = rotatePoint({ x: width / 2, y: height / 2 }, -pageAngle);
  const frame = alignRegion({ center, length: width, thickness: height, angle: 0 }, pageAngle);
  return getBounds([
    ...getCorners({ ...frame, angle: 0 }),
    ...regions.flatMap(getCorners).map(transform),
  ]);
}

/** Converts the `segments` of `image` to styled lines on a rectified page, from top to bottom. */
export function createTextPage(
  image: RgbImage,
  segments: readonly Segment[],
  pageAngle: number
): TextPage {
  const regions = segments.map(({ region }) => region);
  const rectifyPoint = fitPageTransform(regions, pageAngle);
  const { left, top, right, bottom } = calculatePageBounds(image, regions, pageAngle, rectifyPoint);
  const transform: PointTransform = (point) => {
    const { x, y } = rectifyPoint(point);
    return { x: x - left, y: y - top };
  };
  const lines = segments.map((segment) => createTextLine(segment, pageAngle, transform));
  return {
    width: right - left,
    height: bottom - top,
    lines: lines.sort((first, second) => first.box.top - second.box.top),
  };
}
