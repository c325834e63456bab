import { resizeImage, type RgbImage } from '../image/rgbImage';
import { extractRegions } from './extractRegions';
import type { OcrModels } from './models';
import type { TextRegion } from './textRegion';

const DETECTOR_STRIDE_PX = 32;
const DETECTOR_SIDE_PX = 1120;

export async function detectRegions(image: RgbImage, models: OcrModels): Promise<TextRegion[]> {
  const zoom = DETECTOR_SIDE_PX / Math.max(image.width, image.height);
  const roundSide = (side: number): number =>
    Math.max(1, Math.round((side * zoom) / DETECTOR_STRIDE_PX)) * DETECTOR_STRIDE_PX;
  const { pixels, width, height } = await resizeImage(
    image,
    roundSide(image.width),
    roundSide(image.height)
  );
  const pixelCount = width * height;
  const data = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      data[channel * pixelCount + index] = pixels[3 * index + 2 - channel]! / 127.5 - 1;
    }
  }
  const output = await models.runDetector({ data, dims: [1, 3, height, width] });
  const scale = { x: image.width / width, y: image.height / height };
  return extractRegions({ probabilities: output.data, width, height, scale });
}
