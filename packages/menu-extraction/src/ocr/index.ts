import { channel } from 'node:diagnostics_channel';

import { decodeImage } from '../image/rgbImage';
import type { TextPage } from '../textPage';
import { createTextPage } from './createTextPage';
import { detectRegions } from './detection/detectRegions';
import { splitAtLeaders } from './detection/splitAtLeaders';
import { getModels } from './inference/models';
import { readSegments } from './readSegments';
import { convertToGray } from './recognition/cropRegion';
import { readPage } from './recognition/readPage';
import { createRegionReader } from './recognition/readRegion';

/** Publishes a `StageTiming` after each stage of `recognizePage`. */
export const stageTimingChannel = channel('dishvane:ocr:stage');

export interface StageTiming {
  stage: 'decoding' | 'detection' | 'recognition' | 'retries and styling' | 'rectification';
  durationMs: number;
}

async function runStage<Result>(
  stage: StageTiming['stage'],
  operation: () => Result | Promise<Result>
): Promise<Result> {
  const startedAtMs = performance.now();
  const result = await operation();
  stageTimingChannel.publish({
    stage,
    durationMs: performance.now() - startedAtMs,
  } satisfies StageTiming);
  return result;
}

/** Loads the networks ahead of the first `recognizePage` call. */
export async function loadOcrModels(): Promise<void> {
  await getModels();
}

/**
 * Returns the text lines of a JPEG, PNG or WebP photo on an upright, rectified page.
 *
 * @throws ScanError with the code `invalid_image`.
 */
export async function recognizePage(file: Buffer): Promise<TextPage> {
  const image = await runStage('decoding', () => decodeImage(file));
  const { runDetector, runRecognizer } = await getModels();
  const grayImage = convertToGray(image);
  const detectTurnedRegions = async (turnCount: number) =>
    (await detectRegions(image, turnCount, runDetector)).flatMap((region) =>
      splitAtLeaders(grayImage, region)
    );
  const regions = await runStage('detection', () => detectTurnedRegions(0));
  const readRegion = createRegionReader(grayImage, runRecognizer);
  const { readings, pageAngle } = await runStage('recognition', () =>
    readPage(regions, readRegion, detectTurnedRegions)
  );
  const segments = await runStage('retries and styling', () =>
    readSegments(image, readings, readRegion)
  );
  return runStage('rectification', () => createTextPage(image, segments, pageAngle));
}
