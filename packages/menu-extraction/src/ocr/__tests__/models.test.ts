import { InferenceSession, Tensor } from 'onnxruntime-node';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { decodeImage, resizeImageArea } from '../../image/rgbImage';
import { getModels, getPretrainedModelPath } from '../inference/models';
import { createRun, renderRuns } from './renderLines';

afterEach(() => vi.unstubAllEnvs());

describe('getModels', () => {
  it.each([
    ['OCR_THREAD_COUNT', 'many'],
    ['OCR_MODEL_DIRECTORY', '/nonexistent'],
  ])('names the invalid value of %s', async (name, value) => {
    vi.stubEnv(name, value);
    vi.resetModules();
    const models = await import('../inference/models');
    await expect(models.getModels()).rejects.toThrow(value);
  });

  it('computes the same probabilities as the unmodified detector', async () => {
    const { pixels, width, height } = await resizeImageArea(
      await decodeImage(await renderRuns([createRun('Lentil soup', 0)])),
      { left: 0, top: 0, right: 256, bottom: 128 },
      256,
      128
    );
    const pixelCount = width * height;
    const planes = Float32Array.from(
      pixels,
      (_, index) => pixels[3 * (index % pixelCount)] / 64 - 2
    );
    const session = await InferenceSession.create(
      getPretrainedModelPath('ch_PP-OCRv4_det_infer.onnx')
    );
    const [expected] = Object.values(
      await session.run({ x: new Tensor('float32', planes, [1, 3, height, width]) })
    );
    const actual = await (await getModels()).runDetector(planes, width, height);
    expect(Math.max(...actual)).toBeGreaterThan(0.9);
    expect(
      Math.max(...actual.map((value, index) => Math.abs(value - expected.data[index])))
    ).toBeLessThan(0.01);
  });

  it('rejects the request that fails a worker, and restarts the worker', async () => {
    const { runRecognizer } = await getModels();
    const levels = new Float32Array(32 * 32);
    await expect(
      runRecognizer({ model: 'latin', crop: { levels, width: 64, height: 32 } })
    ).rejects.toThrow(/size/);
    const { orientations } = await runRecognizer({
      model: 'latin',
      crop: { levels, width: 32, height: 32 },
    });
    expect(orientations).toHaveLength(4);
  });
});
