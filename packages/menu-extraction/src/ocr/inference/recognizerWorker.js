// The entry point of a recognizer thread. It is plain JavaScript so that Node loads this file
// directly, whether the calling code is bundled or not. recognizerPool.ts declares its messages.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { InferenceSession, Tensor } from 'onnxruntime-node';

const [latin, backbone, head] = await Promise.all(
  [workerData.latin, workerData.backbone, workerData.head].map((model) =>
    InferenceSession.create(model, workerData.sessionOptions)
  )
);

function runSession(session, { levels, width, height }) {
  return session.run({ x: new Tensor('float32', levels, [1, 1, height, width]) });
}

async function runMultilingualModel(crop, tallCrop) {
  const features = await runSession(backbone, crop);
  const { embedding } = tallCrop ? await runSession(backbone, tallCrop) : features;
  return head.run({ ...features, embedding });
}

for await (const [{ model, crop, tallCrop }] of on(parentPort, 'message')) {
  const outputs = await (model === 'latin'
    ? runSession(latin, crop)
    : runMultilingualModel(crop, tallCrop));
  parentPort.postMessage({
    ...Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data])),
    frameCount: outputs.pretrainedClasses.dims[1],
  });
}
