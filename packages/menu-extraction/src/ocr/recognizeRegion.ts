import type { RgbImage } from '../image/rgbImage';
import { cropRegion } from './cropRegion';
import type { OcrModels } from './models';
import { clampValue } from './statistics';
import { getAspectRatio, type TextRegion } from './textRegion';

const CROP_HEIGHT_PX = 48;
const FRAME_WIDTH_PX = 8;

export interface Glyph {
  text: string;
  confidence: number;
  /** The center's distance from the left edge of the crop, in crop pixels. */
  x: number;
}

export interface Reading {
  region: TextRegion;
  crop: RgbImage;
  glyphs: Glyph[];
}

export async function recognizeRegion(
  image: RgbImage,
  region: TextRegion,
  { runRecognizer, alphabet }: OcrModels
): Promise<Reading> {
  const frameCount = clampValue(
    Math.round((getAspectRatio(region) * CROP_HEIGHT_PX) / FRAME_WIDTH_PX),
    3,
    400
  );
  const crop = cropRegion(image, region, frameCount * FRAME_WIDTH_PX, CROP_HEIGHT_PX);
  const pixelCount = crop.width * crop.height;
  const data = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      data[channel * pixelCount + index] = crop.pixels[3 * index + 2 - channel]! / 127.5 - 1;
    }
  }
  const output = await runRecognizer({ data, dims: [1, 3, crop.height, crop.width] });
  const glyphs: Glyph[] = [];
  let previousClass = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const scores = output.data.subarray(frame * alphabet.length, (frame + 1) * alphabet.length);
    let bestClass = 0;
    for (let index = 1; index < scores.length; index++) {
      if (scores[index]! > scores[bestClass]!) bestClass = index;
    }
    if (bestClass !== 0 && bestClass !== previousClass) {
      const x = (frame + 0.5) * FRAME_WIDTH_PX;
      glyphs.push({ text: alphabet[bestClass]!, confidence: scores[bestClass]!, x });
    }
    previousClass = bestClass;
  }
  return { region, crop, glyphs };
}
