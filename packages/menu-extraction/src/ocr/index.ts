import { decodeImage } from '../image/rgbImage';
import type { Box, TextLine, TextPage } from '../textPage';
import { detectRegions } from './detectRegions';
import { measureStyle } from './measureStyle';
import { getModels } from './models';
import { recognizeRegion } from './recognizeRegion';
import { calculateWeightedQuantile, sumBy } from './statistics';
import {
  alignRegion,
  getAspectRatio,
  getRegionPoint,
  QUARTER_TURN,
  rotatePoint,
  type TextRegion,
  turnRegion,
  wrapAngle,
} from './textRegion';

/** Loads the networks ahead of the first `recognizePage` call. */
export async function loadOcrModels(): Promise<void> {
  await getModels();
}

function getCorners(region: TextRegion): TextLine['sourceCorners'] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along = 0, across = 0]) =>
    getRegionPoint(region, (along * region.length) / 2, (across * region.thickness) / 2)
  );
}

/**
 * Returns the text lines of a JPEG, PNG or WebP photo in deskewed page coordinates.
 *
 * @throws ScanError with the code `invalid_image`.
 */
export async function recognizePage(file: Buffer): Promise<TextPage> {
  const image = await decodeImage(file);
  const models = await getModels();
  const regions = await detectRegions(image, models);
  const pageAngle = calculateWeightedQuantile(
    regions,
    0.5,
    ({ angle }) => wrapAngle(angle, QUARTER_TURN),
    ({ length }) => length
  );
  const { width, height } = image;
  const lines: TextLine[] = [];
  for (const detectedRegion of regions) {
    const aligned = alignRegion(detectedRegion, pageAngle);
    const isVertical = getAspectRatio(aligned) < 0.6;
    const region = isVertical ? turnRegion(aligned, 1) : aligned;
    const { crop, glyphs } = await recognizeRegion(image, region, models);
    const { x, y } = rotatePoint(
      { x: region.center.x - width / 2, y: region.center.y - height / 2 },
      -pageAngle
    );
    const box: Box = {
      left: x + (width - aligned.length) / 2,
      right: x + (width + aligned.length) / 2,
      top: y + (height - aligned.thickness) / 2,
      bottom: y + (height + aligned.thickness) / 2,
    };
    lines.push({
      text: glyphs
        .map(({ text }) => text)
        .join('')
        .trim(),
      confidence: sumBy(glyphs, ({ confidence }) => confidence) / Math.max(1, glyphs.length),
      box,
      isVertical,
      sourceCorners: getCorners(aligned),
      ...measureStyle(crop, region),
    });
  }
  return { width, height, lines };
}
