// The entry point of a recognizer thread. It is plain JavaScript so that Node loads this file
// directly, whether the calling code is bundled or not. recognizerPool.ts declares its messages.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { InferenceSession, Tensor } from 'onnxruntime-node';

const backbone = await InferenceSession.create(workerData.backbone, workerData.sessionOptions);
const head = await InferenceSession.create(workerData.head, workerData.sessionOptions);

function extractFeatures({ levels, width, height }) {
  return backbone.run({ x: new Tensor('float32', levels, [1, 1, height, width]) });
}

for await (const [{ crop, tallCrop }] of on(parentPort, 'message')) {
  const features = await extractFeatures(crop);
  const { embedding } = tallCrop ? await extractFeatures(tallCrop) : features;
  const outputs = Object.entries(await head.run({ ...features, embedding }));
  parentPort.postMessage(Object.fromEntries(outputs.map(([name, { data }]) => [name, data])));
}
