import { ScanError } from '@dishvane/core';

import { calculateSum } from '../../collections';
import { resizeImageArea, type RgbImage, rotateImage } from '../../image/rgbImage';
import type { Box } from '../../textPage';
import {
  getAspectRatio,
  getBounds,
  getCorners,
  QUARTER_TURN,
  rotatePoint,
  type TextRegion,
} from '../geometry/textRegion';
import type { Detector } from '../inference/models';
import { calculateWeightedQuantile } from '../statistics';
import { extractRegions } from './extractRegions';
import { hasLightText } from './hasLightText';
import { mergeRegions } from './mergeRegions';

const DETECTOR_STRIDE_PX = 32;
const FIRST_PASS_PIXEL_COUNT = 880 ** 2;
const SECOND_PASS_MAX_PIXEL_COUNT = 1400 ** 2;
const MAX_ZOOM = 2;
/** The most text on one page, as a sum of aspect ratios: about 15,000 Latin characters. */
const MAX_TEXT_LENGTH = 6000;
/** The detector merges or misses lines that are thinner than this in its input. */
const MIN_THICKNESS_PX = 13;
const TARGET_THICKNESS_PX = 18;
/** The margin around the text in the second pass, as a share of the image's longer side. */
const TEXT_AREA_MARGIN = 0.08;
/** The input normalization that the detector was trained with, in levels from 0 to 255. */
const CHANNEL_STATISTICS = [
  { mean: 123.7, deviation: 58.4 },
  { mean: 116.3, deviation: 57.1 },
  { mean: 103.5, deviation: 57.4 },
];

/** Inverts a page with light text, of which the detector misses more. */
function convertToBgrPlanes(image: RgbImage): Float32Array {
  const { pixels, width, height } = image;
  const isInverted = hasLightText(image);
  const pixelCount = width * height;
  const planes = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    const { mean, deviation } = CHANNEL_STATISTICS[channel]!;
    const valueByLevel = Float32Array.from(
      { length: 256 },
      (_, level) => (level - mean) / deviation
    );
    if (isInverted) valueByLevel.reverse();
    for (let index = 0; index < pixelCount; index++) {
      planes[channel * pixelCount + index] = valueByLevel[pixels[3 * index + 2 - channel]!]!;
    }
  }
  return planes;
}

function calculateZoom({ left, top, right, bottom }: Box, pixelCount: number): number {
  return Math.min(MAX_ZOOM, Math.sqrt(pixelCount / ((right - left) * (bottom - top))));
}

async function detectInArea(
  image: RgbImage,
  area: Box,
  zoom: number,
  runDetector: Detector
): Promise<TextRegion[]> {
  const roundSide = (side: number): number =>
    Math.max(1, Math.round((side * zoom) / DETECTOR_STRIDE_PX)) * DETECTOR_STRIDE_PX;
  const width = roundSide(area.right - area.left);
  const height = roundSide(area.bottom - area.top);
  const planes = convertToBgrPlanes(await resizeImageArea(image, area, width, height));
  return extractRegions({
    probabilities: await runDetector(planes, width, height),
    width,
    height,
    area,
  });
}

function getTextArea({ width, height }: RgbImage, regions: readonly TextRegion[]): Box {
  const { left, top, right, bottom } = getBounds(regions.flatMap(getCorners));
  const margin = TEXT_AREA_MARGIN * Math.max(width, height);
  return {
    left: Math.max(0, Math.floor(left - margin)),
    top: Math.max(0, Math.floor(top - margin)),
    right: Math.min(width, Math.ceil(right + margin)),
    bottom: Math.min(height, Math.ceil(bottom + margin)),
  };
}

/** Small print is detected again at a higher resolution. */
async function detectFragments(image: RgbImage, runDetector: Detector): Promise<TextRegion[]> {
  const imageArea = { left: 0, top: 0, right: image.width, bottom: image.height };
  const zoom = calculateZoom(imageArea, FIRST_PASS_PIXEL_COUNT);
  const regions = await detectInArea(image, imageArea, zoom, runDetector);
  const thickness = calculateWeightedQuantile(
    regions,
    0.3,
    (region) => region.thickness,
    ({ length }) => Math.sqrt(length)
  );
  if (regions.length === 0 || thickness * zoom >= MIN_THICKNESS_PX) return regions;
  const textArea = getTextArea(image, regions);
  const maxZoom = calculateZoom(textArea, SECOND_PASS_MAX_PIXEL_COUNT);
  return detectInArea(
    image,
    textArea,
    Math.min(maxZoom, TARGET_THICKNESS_PX / thickness),
    runDetector
  );
}

/**
 * Finds the text lines of `image`, in which the page is rotated clockwise by `turnCount` × 90°.
 *
 * @throws ScanError with the code `invalid_image` if they exceed `MAX_TEXT_LENGTH`.
 */
export async function detectRegions(
  image: RgbImage,
  turnCount: number,
  runDetector: Detector
): Promise<TextRegion[]> {
  const upright = turnCount === 0 ? image : await rotateImage(image, -90 * turnCount);
  const fragments = await detectFragments(upright, runDetector);
  if (calculateSum(fragments, getAspectRatio) > MAX_TEXT_LENGTH) {
    throw new ScanError(
      'invalid_image',
      'This photo has too much text. Take one photo of each page.'
    );
  }
  const rotation = turnCount * QUARTER_TURN;
  return mergeRegions(fragments).map(({ center, angle, ...size }) => {
    const { x, y } = rotatePoint(
      { x: center.x - upright.width / 2, y: center.y - upright.height / 2 },
      rotation
    );
    return {
      center: { x: x + image.width / 2, y: y + image.height / 2 },
      ...size,
      angle: angle + rotation,
    };
  });
}
